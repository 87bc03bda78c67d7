import { useMemo } from 'react';

import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { usePrecisePosition } from '@/hooks/useSelection';
import { formatAmount, formatMetres, joinFacts } from '@/i18n/formats';
import { districtOf, townOf } from '@/model/areas/address';
import { findArea } from '@/model/areas/areas';
import { metresBetween } from '@/model/geo';
import { cautionOf, nearestOf, type TopTen } from '@/model/ranking';
import { stationName } from '@/model/shortName';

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
  const favourites = useAppStore('favourites', (state) => state.favourites);

  return useMemo(() => {
    if (!topTen) return undefined;
    const { t, price, priceUnit, spokenRow, brandName, placeName } = formatters;
    const { items, areaCode } = topTen;
    const isRegion = findArea(areaCode)?.district === null;
    const nearest = position && items.length > 1 ? nearestOf(items, position) : undefined;

    return items.map((item): RankRowText => {
      const { rank, station, priceKrw, isLowest } = item;
      const district = isRegion ? districtOf(station) : null;
      const place = district ? placeName(district) : townOf(station);
      const distance = position && formatMetres(metresBetween(position, station));
      const isStarred = favourites.some(({ stationId }) => stationId === station.id);
      const nearestTag = item === nearest ? t('ranking.nearest') : null;

      const caution = cautionOf(item);
      const amount = formatAmount(priceKrw - (items[0]?.priceKrw ?? 0));
      const comparison = isLowest ? t('ranking.lowest') : t('ranking.dearer', { amount });
      const drawnComparison = isLowest
        ? comparison
        : `+${amount}${priceUnit === 'word' ? '원' : ''}`;
      const hints = [!caution && comparison, place, distance, nearestTag];
      return {
        rank,
        stationId: station.id,
        name: stationName(station.name),
        facts: joinFacts([brandName(station.brand), place, distance]),
        price: price(priceKrw),
        note: caution ? t(`caution.${caution}`) : drawnComparison,
        noteKind: caution ? 'caution' : isLowest ? 'lowest' : 'dearer',
        isStarred,
        nearestTag,
        spoken: spokenRow(item),
        hint: [...hints, isStarred && t('ranking.starred')].filter(Boolean).join(', '),
      };
    });
  }, [topTen, formatters, position, favourites]);
}
