import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/i18n/formats';
import type { Area } from '@/model/areas/areas';
import type { PriceUnit } from '@/model/prefs';
import type { RankedStation } from '@/model/ranking';

import { useAppStore } from './useAppStore';

export type Formatters = {
  t: TFunction;
  priceUnit: PriceUnit;
  price: (won: number, unit?: PriceUnit) => string;
  spokenPrice: (won: number) => string;
  /** Ends with the name, since stations in one list often share brand and price. */
  spokenRow: (row: RankedStation) => string;
  placeName: (place: { name: string; nameEn: string }) => string;
  areaName: (area: Area) => string;
};

export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const isKorean = i18n.language === 'ko';
  const chosenUnit = useAppStore('prefs', ({ prefs }) => prefs.priceUnit);
  const priceUnit = chosenUnit ?? (isKorean ? 'word' : 'symbol');

  return useMemo((): Formatters => {
    const placeName: Formatters['placeName'] = (place) => (isKorean ? place.name : place.nameEn);
    return {
      t,
      priceUnit,
      price: (won, unit = priceUnit) => formatAmount(won) + (unit === 'word' ? '원/L' : ' ₩/L'),
      spokenPrice: (won) => t('ranking.spokenPrice', { amount: formatAmount(won) }),
      spokenRow({ rank, station, priceKrw }) {
        const facts = { rank, brand: t(`brand.${station.brand}`), amount: formatAmount(priceKrw) };
        return `${t('ranking.spoken', facts)} ${station.name}`;
      },
      placeName,
      areaName: ({ region, district }) =>
        district
          ? t('area.district', { region: placeName(region), district: placeName(district) })
          : placeName(region),
    };
  }, [t, isKorean, priceUnit]);
}
