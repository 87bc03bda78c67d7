import { useMemo } from 'react';

import type { Quote } from '@/model/quote';
import type { Station } from '@/model/station';
import { selectTopTen } from '@/store/selectors';

import { useAppStore } from './useAppStore';
import { useListKey } from './useTopTen';

type ActiveStation = {
  station: Station;
  /** Its fuel may not be the map's. */
  tapped: Quote;
  rank: number | null;
  isFromFavourites: boolean;
};

/** A price's place among the ten on the map. Those ranks do not apply to another fuel. */
export function useRank(quote: Quote | undefined): number | null {
  const key = useListKey();
  return useAppStore('book', (book) => {
    const topTen = selectTopTen(book, key);
    if (!quote || quote.fuel !== topTen?.fuel) return null;
    return topTen.items.find(({ station }) => station.id === quote.station.id)?.rank ?? null;
  });
}

/** The station whose sheet is open, as the map needs it. */
export function useActiveStation(): ActiveStation | null {
  const active = useAppStore('session', ({ activeStation }) => activeStation);
  const rank = useRank(active?.tapped);
  return useMemo(
    () => active && { ...active, station: active.tapped.station, rank },
    [active, rank],
  );
}
