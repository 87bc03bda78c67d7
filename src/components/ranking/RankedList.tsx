import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  memo,
  use,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';

import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useFetchError, useIsPending } from '@/hooks/useRequest';
import { useListKey, useTopTen } from '@/hooks/useTopTen';
import { RANKING_LENGTH } from '@/model/savedList';

import { RankedListEmpty } from './RankedListEmpty';
import { RankRow, SkeletonRow } from './RankRow';
import { TieFooter } from './TieFooter';
import { useRankRows, type RankRowText } from './useRankRows';
import { NO_ANCHORING } from '../ui/listAnchoring';
import { useGuardedScrollHandlers } from '../ui/useGuardedScrollHandlers';

/** Far enough for all ten at any text size, so that a screen reader finds them in order. */
const DRAW_DISTANCE = 3000;
const FIRST_DRAW = { initialDrawBatchSize: RANKING_LENGTH };
const SCROLLING = { scrollEventsHandlersHook: useGuardedScrollHandlers };

type Rows = {
  /** Undefined while they load. */
  rows: readonly RankRowText[] | undefined;
  textScale: number;
  onOpen: (stationId: string) => void;
  onFocus: (rank: number) => void;
};

const RowsContext = createContext<Rows | null>(null);

type RankCellProps = { index: number };

function RankCell({ index }: RankCellProps): ReactElement | null {
  const context = use(RowsContext);
  if (!context) return null;
  const { rows, ...shared } = context;
  const row = rows?.[index];
  return row ? <RankRow {...row} {...shared} /> : <SkeletonRow textScale={shared.textScale} />;
}

const renderCell = ({ item }: { item: number }): ReactElement => <RankCell index={item} />;

type CellListProps = { count: number; isExpanded: boolean };

/** Takes only the row count, so that a new list of ten does not render or measure it again. */
const CellList = memo(function CellList({ count, isExpanded }: CellListProps) {
  const scrollable = useBottomSheetScrollableCreator(SCROLLING);
  const list = useRef<FlashListRef<number>>(null);
  const indexes = useMemo(() => Array.from({ length: count }, (_, index) => index), [count]);
  return (
    <>
      <FlashList
        ref={list}
        data={indexes}
        keyExtractor={String}
        renderItem={renderCell}
        ListEmptyComponent={RankedListEmpty}
        ListFooterComponent={TieFooter}
        renderScrollComponent={scrollable}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
        maintainVisibleContentPosition={NO_ANCHORING}
        showsVerticalScrollIndicator={false}
      />
      <ScrollReset list={list} isExpanded={isExpanded} />
    </>
  );
});

type ScrollResetProps = { list: RefObject<FlashListRef<number> | null>; isExpanded: boolean };

/** Scrolls back to rank 1 when the list changes, and when the sheet opens or closes. */
function ScrollReset({ list, isExpanded }: ScrollResetProps): null {
  const key = useListKey();
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, key, isExpanded]);
  return null;
}

type RankedListProps = {
  isExpanded: boolean;
  onRowFocus: (rank: number) => void;
};

export const RankedList = memo(function RankedList(props: RankedListProps): ReactElement {
  const { isExpanded, onRowFocus: onFocus } = props;
  const key = useListKey();
  const rows = useRankRows(useTopTen());
  const error = useFetchError(key);
  const isPending = useIsPending(key);
  const textScale = useTextScale();
  const { openStation: onOpen } = useAppActions();

  const isLoading = error === null || (isPending && error !== 'offline');
  const count = rows?.length ?? (isLoading ? RANKING_LENGTH : 0);
  const context = useMemo(
    () => ({ rows, textScale, onOpen, onFocus }),
    [rows, textScale, onOpen, onFocus],
  );
  return (
    <RowsContext value={context}>
      <CellList count={count} isExpanded={isExpanded} />
    </RowsContext>
  );
});
