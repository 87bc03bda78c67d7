import { useMemo } from 'react';

import type { FuelType } from '@/model/fuel';
import type { Station } from '@/model/station';
import { selectTopTen } from '@/store/selectors';

import { useAppStore } from './useAppStore';
import { useListKey } from './useTopTen';

type ActiveStation = {
  station: Station;
  /** The fuel that it was opened on, which may not be the map's. */
  fuel: FuelType;
  priceKrw: number | null;
  /** Its place among the ten on the map. */
  rank: number | null;
  isFromFavourites: boolean;
};

/** The station whose sheet is open, as the map needs it. */
export function useActiveStation(): ActiveStation | null {
  const active = useAppStore('session', ({ activeStation }) => activeStation);
  const id = active?.stationId ?? '';
  const key = useListKey();
  const station = useAppStore('book', ({ stations }) => stations.get(id)?.station);
  const priceKrw = useAppStore(
    'book',
    ({ stations }) => (active && stations.get(id)?.quotes[active.fuel]?.priceKrw) ?? null,
  );
  const rank = useAppStore(
    'book',
    (book) => selectTopTen(book, key)?.items.find((item) => item.station.id === id)?.rank ?? null,
  );
  return useMemo(() => {
    if (!active || !station) return null;
    return {
      station,
      fuel: active.fuel,
      priceKrw,
      rank,
      isFromFavourites: active.isFromFavourites,
    };
  }, [active, station, priceKrw, rank]);
}
