import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useIsPending } from '@/hooks/useRequest';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import type { Favourite } from '@/model/favourite';
import { FAVOURITES_REQUEST } from '@/store/selectors';
import { isLargeText } from '@/theme/metrics';

import { FavouriteRow } from './FavouriteRow';
import { NO_ANCHORING } from '../ui/listAnchoring';

/** Few rows are built beyond the screen, so that the tab opens quickly. */
const DRAW_DISTANCE = 100;
/** The list would otherwise build two rows at a time, and lay the page out after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };
/** Lets the last row scroll clear of an undo toast. */
const TOAST_ROOM = 56;

/** Scrolls as little as it takes. `scrollToIndex` does not know that the tab bar covers the list. */
function revealRow(list: FlashListRef<Favourite> | null, index: number, covered: number): void {
  const row = list?.getLayout(index);
  if (!list || !row) return;
  const minOffset = row.y + row.height + covered - list.getWindowSize().height;
  const offset = Math.min(Math.max(list.getAbsoluteLastScrollOffset(), minOffset), row.y);
  list.scrollToOffset({ offset, animated: false });
}

export function FavouritesList(): ReactElement {
  const { aboveTabs } = useScreenEdges();
  const { refreshFavourites } = useAppActions();
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const lastRemoval = useAppStore('favourites', (state) => state.lastRemoval);
  const shared = {
    formatters: useFormatters(),
    now: useNow(),
    isStacked: isLargeText(useTextScale()),
  };

  // A row restored by Undo may land under the tab bar or above the screen.
  const list = useRef<FlashListRef<Favourite>>(null);
  const removed = useRef<Favourite>(undefined);
  useEffect(() => {
    const index = removed.current ? favourites.indexOf(removed.current) : -1;
    removed.current = lastRemoval?.favourite;
    if (index >= 0) requestAnimationFrame(() => revealRow(list.current, index, aboveTabs));
  }, [favourites, lastRemoval, aboveTabs]);

  return (
    <FlashList
      ref={list}
      testID="favourites-list"
      data={favourites}
      keyExtractor={({ stationId }) => stationId}
      renderItem={({ item }) => <FavouriteRow favourite={item} {...shared} />}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_DRAW}
      refreshing={useIsPending(FAVOURITES_REQUEST)}
      onRefresh={refreshFavourites}
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={{ paddingBottom: aboveTabs + TOAST_ROOM }}
    />
  );
}
