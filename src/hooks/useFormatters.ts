import type { i18n as I18n, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/i18n/formats';
import type { Area } from '@/model/areas/areas';
import type { Brand } from '@/model/brand';
import type { PriceUnit } from '@/model/prefs';
import { cautionOf, type RankedStation } from '@/model/ranking';
import { stationName } from '@/model/shortName';
import { memoize } from '@/utils/memoize';

import { useAppStore } from './useAppStore';

export type Formatters = {
  t: TFunction;
  priceUnit: PriceUnit;
  price: (won: number, unit?: PriceUnit) => string;
  spokenPrice: (won: number) => string;
  /** Includes the name, since stations in one list often share brand and price. */
  spokenRow: (item: RankedStation) => string;
  brandName: (brand: Brand) => string;
  placeName: (place: { name: string; nameEn: string }) => string;
  areaName: (area: Area) => string;
};

function createFormatters(t: TFunction, isKorean: boolean, priceUnit: PriceUnit): Formatters {
  const placeName: Formatters['placeName'] = (place) => (isKorean ? place.name : place.nameEn);
  const brandName = memoize((brand: Brand): string => t(`brand.${brand}`));
  return {
    t,
    priceUnit,
    price: (won, unit = priceUnit) => formatAmount(won) + (unit === 'word' ? '원/L' : ' ₩/L'),
    spokenPrice: (won) => t('ranking.spokenPrice', { amount: formatAmount(won) }),
    spokenRow: memoize((item: RankedStation): string => {
      const { rank, station, priceKrw } = item;
      const facts = { rank, brand: brandName(station.brand), amount: formatAmount(priceKrw) };
      const caution = cautionOf(item);
      const spoken = `${t('ranking.spoken', facts)} ${stationName(station.name)}`;
      return caution ? `${spoken}. ${t(`caution.${caution}`)}` : spoken;
    }),
    brandName,
    placeName,
    areaName: ({ region, district }) =>
      district
        ? t('area.district', { region: placeName(region), district: placeName(district) })
        : placeName(region),
  };
}

/** One set for each language and unit, so that rows and markers share what it remembers. */
const formattersByKey = new Map<string, Formatters>();

function formattersFor(i18n: I18n, chosenUnit: PriceUnit | null): Formatters {
  const { language } = i18n;
  const key = `${language} ${chosenUnit}`;
  const priceUnit = chosenUnit ?? (language === 'ko' ? 'word' : 'symbol');
  const formatters =
    formattersByKey.get(key) ??
    createFormatters(i18n.getFixedT(language), language === 'ko', priceUnit);
  formattersByKey.set(key, formatters);
  return formatters;
}

export function useFormatters(): Formatters {
  const { i18n } = useTranslation();
  return formattersFor(
    i18n,
    useAppStore('prefs', ({ priceUnit }) => priceUnit),
  );
}
