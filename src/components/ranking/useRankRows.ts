import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useBaseline } from '@/hooks/useBaseline';
import { useBookValue } from '@/hooks/useBookValue';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenFuel, usePrecisePosition } from '@/hooks/useSelection';
import { formatAmount, formatMetres, joinFacts } from '@/i18n/formats';
import { districtOf, townOf } from '@/model/areas/address';
import { findArea } from '@/model/areas/areas';
import { isFresh } from '@/model/freshness';
import { metresBetween } from '@/model/geo';
import type { TopTen } from '@/model/ranking';
import { stationNames } from '@/model/shortName';

/** All that a row draws and speaks, as primitives, so that an unchanged row is not drawn again. */
export type RankRowText = {
  rank: number;
  stationId: string;
  name: string;
  /** Brand, place and distance. */
  facts: string;
  price: string;
  note: string;
  noteKind: 'lowest' | 'dearer' | 'caution';
  isStarred: boolean;
  nearestTag: string | null;
  spoken: string;
  hint: string;
};

export function useRankRows(topTen: TopTen | undefined): readonly RankRowText[] | undefined {
  const formatters = useFormatters();
  const position = usePrecisePosition();
  const baseline = useBaseline(useChosenFuel());
  // An old list's stations are no candidates, so one of them may be nearer than the baseline.
  const nearestId = useBookValue((book, now) => {
    const list = topTen && book.lists.get(topTen.key);
    return list && isFresh(list, now) ? baseline?.station.id : undefined;
  });
  const favourites = useAppStore('favourites', (state) => state.favourites);

  return useMemo(() => {
    if (!topTen) return undefined;
    const { t, price, priceUnit, spokenRow, cautionText, brandName, placeName } = formatters;
    const { items, areaCode } = topTen;
    const isRegion = findArea(areaCode)?.district === null;
    const names = stationNames(items.map(({ station }) => station.name));
    // An unusual price may be a slip, so the others are not measured from it.
    const reference = items.find(({ isUnusual }) => !isUnusual);

    return items.map((item, index): RankRowText => {
      const { rank, station, priceKrw, isLowest } = item;
      const district = isRegion ? districtOf(station) : null;
      const place = district ? placeName(district) : townOf(station);
      const distance = position && formatMetres(metresBetween(position, station));
      const isStarred = favourites.some(({ stationId }) => stationId === station.id);
      const nearestTag = station.id === nearestId ? t('ranking.nearest') : null;

      const name = names[index] ?? '';
      const caution = cautionText(item);
      const extraKrw = priceKrw - (reference?.priceKrw ?? priceKrw);
      const amount = formatAmount(extraKrw);
      const lowest = isLowest ? t('ranking.lowest') : '';
      const dearer = extraKrw > 0 && t('ranking.dearer', { amount, rank: reference?.rank });
      const drawnDearer = dearer && `+${amount}${priceUnit === 'word' ? '원' : ''}`;
      const hints = [!caution && (dearer || lowest), place, distance, nearestTag];
      return {
        rank,
        stationId: station.id,
        name,
        facts: joinFacts([brandName(station.brand), place, distance]),
        price: price(priceKrw),
        note: caution ?? (drawnDearer || lowest),
        noteKind: caution ? 'caution' : isLowest ? 'lowest' : 'dearer',
        isStarred,
        nearestTag,
        spoken: spokenRow(item, name),
        hint: [...hints, isStarred && t('ranking.starred')].filter(Boolean).join(', '),
      };
    });
  }, [topTen, formatters, position, nearestId, favourites]);
}
