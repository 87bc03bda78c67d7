import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';

import { useAppActions } from '@/hooks/useAppActions';
import { useTopTen } from '@/hooks/useTopTen';
import { sightingOfRow, type RankedStation } from '@/model/ranking';

import { RankedListEmpty } from './RankedListEmpty';
import { RankRow } from './RankRow';

const NO_ROWS: readonly RankedStation[] = [];
/** Far enough for all ten at any text size, so that a screen reader finds them in order. */
const DRAW_DISTANCE = 3000;
const NO_ANCHORING = { disabled: true };

type RankedListProps = {
  hasRoom: boolean;
  isExpanded: boolean;
  onRowFocus: (row: RankedStation) => void;
};

export const RankedList = memo(function RankedList(props: RankedListProps): ReactElement {
  const { hasRoom, isExpanded, onRowFocus } = props;
  const latest = useTopTen();
  // Rows are slower to build than markers, so at start and after a wait the markers go first.
  const result = useDeferredValue(latest !== undefined, false) ? latest : undefined;
  const { openStation } = useAppActions();
  const scrollable = useBottomSheetScrollableCreator();
  const list = useRef<FlashListRef<RankedStation>>(null);

  // The resting sheet must show the cheapest, wherever the open list was scrolled to.
  useEffect(() => {
    if (!isExpanded) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isExpanded]);

  const open = useCallback(
    (row: RankedStation) => result && openStation(sightingOfRow(result, row)),
    [result, openStation],
  );
  const lowestKrw = result?.items[0]?.priceKrw ?? 0;

  return (
    <FlashList
      ref={list}
      data={result?.items ?? NO_ROWS}
      keyExtractor={({ rank }) => `${rank}`}
      renderItem={({ item }) => (
        <RankRow row={item} lowestKrw={lowestKrw} onOpen={open} onFocus={onRowFocus} />
      )}
      ListEmptyComponent={<RankedListEmpty hasRoom={hasRoom} />}
      renderScrollComponent={scrollable}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_ANCHORING}
      showsVerticalScrollIndicator={false}
    />
  );
});
