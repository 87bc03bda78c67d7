import { useCallback } from 'react';

import { isFresh } from '@/model/freshness';
import { listKey } from '@/model/priceBook';
import { lowestTrustedPrice, rankList } from '@/model/ranking';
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
      const key = listKey({ areaCode, fuel });
      const topTen = rankList(book, key, now);
      const priceKrw = topTen && lowestTrustedPrice(topTen);
      const fetchedAt = book.lists.get(key)?.fetchedAt;
      return priceKrw && fetchedAt
        ? { priceKrw, fetchedAt, isFresh: isFresh(fetchedAt, now) }
        : null;
    },
    [book, fuel, now],
  );
}
