import { useCallback } from 'react';

import { listKey } from '@/model/priceBook';
import { lowestTrustedPrice } from '@/model/ranking';
import { freshList } from '@/model/staleness';
import type { Timestamp } from '@/model/station';

import { useAppStore } from './useAppStore';
import { useNow } from './useNow';
import { useChosenFuel } from './useSelection';

export type LowestPrice = { priceKrw: number; fetchedAt: Timestamp; isFresh: boolean };

/** Looks up an area's lowest price for the chosen fuel, in the saved lists alone. */
export function useLowestPrices(): (areaCode: string) => LowestPrice | null {
  const book = useAppStore('book', (state) => state);
  const fuel = useChosenFuel();
  const now = useNow();
  return useCallback(
    (areaCode) => {
      const list = book.lists.get(listKey({ areaCode, fuel }));
      const priceKrw = list && lowestTrustedPrice(book, list, now);
      if (!list || !priceKrw) return null;
      return { priceKrw, fetchedAt: list.fetchedAt, isFresh: freshList(book, list, now) === list };
    },
    [book, fuel, now],
  );
}
