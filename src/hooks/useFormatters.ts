import type { i18n as I18n, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { formatAmount } from '@/i18n/formats';
import type { Area } from '@/model/areas/areas';
import type { Brand } from '@/model/brand';
import type { PriceUnit } from '@/model/prefs';
import type { Caution } from '@/model/quote';
import type { RankedStation } from '@/model/ranking';
import { memoize } from '@/utils/memoize';

import { useAppStore } from './useAppStore';

export type Formatters = {
  t: TFunction;
  priceUnit: PriceUnit;
  price: (won: number, unit?: PriceUnit) => string;
  spokenPrice: (won: number) => string;
  /** Includes the name, since stations in one list often share brand and price. */
  spokenRow: (item: RankedStation, name: string) => string;
  cautionText: (price: { caution: Caution | null; newPriceKrw?: number | null }) => string | null;
  brandName: (brand: Brand) => string;
  placeName: (place: { name: string; nameEn: string }) => string;
  areaName: (area: Area) => string;
};

function createFormatters(t: TFunction, isKorean: boolean, priceUnit: PriceUnit): Formatters {
  const placeName: Formatters['placeName'] = (place) => (isKorean ? place.name : place.nameEn);
  const brandName = memoize((brand: Brand): string => t(`brand.${brand}`));
  const cautionText: Formatters['cautionText'] = ({ caution, newPriceKrw }) =>
    caution && t(`caution.${caution}`, { amount: formatAmount(newPriceKrw ?? 0) });
  const spokenFacts = memoize(({ rank, station, priceKrw }: RankedStation): string =>
    t('ranking.spoken', { rank, brand: brandName(station.brand), amount: formatAmount(priceKrw) }),
  );
  return {
    t,
    priceUnit,
    price: (won, unit = priceUnit) => formatAmount(won) + (unit === 'word' ? '원/L' : ' ₩/L'),
    spokenPrice: (won) => t('ranking.spokenPrice', { amount: formatAmount(won) }),
    spokenRow: (item, name) =>
      [`${spokenFacts(item)} ${name}`, cautionText(item)].filter(Boolean).join('. '),
    cautionText,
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
