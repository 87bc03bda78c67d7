import { useMemo } from 'react';

import type { Sighting } from '@/model/favourite';
import { sightingOfRow } from '@/model/ranking';
import type { StationDetail } from '@/model/station';
import { latestQuote } from '@/model/stationPrices';
import type { DetailLookup } from '@/store/detailsStore';

import { useSlice } from './storesContext';
import { useShownResult } from './useTopTen';

export type OpenedStation = Sighting & {
  /** Null outside the current ten. */
  rank: number | null;
  lookup: DetailLookup | undefined;
  detail: StationDetail | null;
};

/** The open station as its row has it now, or with its newest known price if it has no row. */
export function useOpenedStation(): OpenedStation | null {
  const opened = useSlice('session', (session) => session.opened);
  const lookup = useSlice('details', ({ lookups }) => lookups.get(opened?.station.id ?? ''));
  const result = useShownResult();

  return useMemo(() => {
    if (!opened) return null;
    const detail = lookup?.status === 'answered' ? lookup.detail : null;
    const row = result?.items.find(({ station }) => station.id === opened.station.id);
    if (!result || !row) {
      return { ...opened, quote: latestQuote(opened.quote, detail), rank: null, lookup, detail };
    }
    return { ...sightingOfRow(result, row), rank: row.rank, lookup, detail };
  }, [opened, lookup, result]);
}
