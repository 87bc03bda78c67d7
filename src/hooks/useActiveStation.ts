import { useMemo } from 'react';

import type { StationQuote } from '@/model/favourite';
import { sightingOfRow } from '@/model/ranking';
import type { StationDetail } from '@/model/station';
import { latestQuote } from '@/model/stationPrices';
import type { DetailLookup } from '@/store/detailsStore';

import { useAppStore } from './useAppStore';
import { useTopTen } from './useTopTen';

export type ActiveStation = StationQuote & {
  /** Null outside the current ten. */
  rank: number | null;
  lookup: DetailLookup | undefined;
  detail: StationDetail | null;
};

/** The open station as its row has it now, or with its newest known price if it has no row. */
export function useActiveStation(): ActiveStation | null {
  const activeStation = useAppStore('session', (session) => session.activeStation);
  const lookup = useAppStore('details', ({ lookups }) =>
    lookups.get(activeStation?.station.id ?? ''),
  );
  const result = useTopTen();

  return useMemo(() => {
    if (!activeStation) return null;
    const detail = lookup?.status === 'answered' ? lookup.detail : null;
    const row = result?.items.find(({ station }) => station.id === activeStation.station.id);
    if (!result || !row) {
      return {
        ...activeStation,
        quote: latestQuote(activeStation.quote, detail),
        rank: null,
        lookup,
        detail,
      };
    }
    return { ...sightingOfRow(result, row), rank: row.rank, lookup, detail };
  }, [activeStation, lookup, result]);
}
