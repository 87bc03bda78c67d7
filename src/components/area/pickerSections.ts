import type { Formatters } from '@/hooks/useFormatters';
import type { LowestPrice } from '@/hooks/useLowestPrices';
import { formatAmount, formatDeviceTime, isToday } from '@/i18n/formats';
import { districtsOf, REGIONS, type Area, type Region } from '@/model/areas/areas';
import type { AreaMatch } from '@/model/areas/searchRank';
import type { FuelType } from '@/model/fuel';

import type { AreaOptionProps } from './AreaOption';

export type PickerSection = { caption: string; options: readonly AreaOptionProps[] };

/** The data that the cells need. The list reads it once, so that a cell needs no hooks. */
export type PickerContext = {
  format: Formatters;
  now: number;
  lowestPriceOf: (areaCode: string) => LowestPrice | null;
  fuel: FuelType;
  current: Area | null;
  fitsTwoColumns: (names: readonly string[]) => boolean;
  onOpenRegion: (code: string) => void;
  onChoose: (code: string) => void;
};

type OptionFields = Pick<AreaOptionProps, 'testID' | 'name'> & Partial<AreaOptionProps>;

function toOption(
  context: PickerContext,
  code: string,
  fields: OptionFields,
  showsTime = false,
): AreaOptionProps {
  const { t, spokenPrice } = context.format;
  const { name, isCurrent = code === context.current?.code } = fields;
  const saved = context.lowestPriceOf(code);
  // An old price is shown only with its time.
  const lowest = saved && (saved.isFresh || showsTime) ? saved : null;
  const fetchedAt = showsTime ? lowest?.fetchedAt : undefined;
  const time = fetchedAt && formatDeviceTime(t, fetchedAt, context.now);
  const spoken = [
    name,
    fields.note,
    lowest && t('area.spokenLowest', { price: spokenPrice(lowest.priceKrw) }),
    time,
  ]
    .filter(Boolean)
    .join(', ');
  return {
    code,
    note: time,
    price: lowest ? t('area.lowest', { amount: formatAmount(lowest.priceKrw) }) : undefined,
    priceStyle: !fetchedAt ? undefined : isToday(fetchedAt, context.now) ? 'bold' : 'dated',
    spokenLabel: isCurrent ? t('area.current', { area: spoken }) : spoken,
    isCurrent,
    onPress: context.onChoose,
    ...fields,
  };
}

/** A caption names the fuel wherever a price follows. */
function captioned(
  { format: { t }, fuel }: PickerContext,
  title: string,
  options: readonly AreaOptionProps[],
): PickerSection {
  const hasPrice = options.some(({ price }) => price !== undefined);
  const caption = hasPrice ? t('area.withPrices', { title, fuel: t(`fuel.${fuel}`) }) : title;
  return { caption, options };
}

export function recentSection(context: PickerContext, areas: readonly Area[]): PickerSection {
  const { t, areaName } = context.format;
  const options = areas.map((area) =>
    toOption(
      context,
      area.code,
      { testID: `recent-area-${area.code}`, name: areaName(area) },
      true,
    ),
  );
  return captioned(context, t('area.recent'), options);
}

export function regionSection(context: PickerContext): PickerSection {
  const { t, placeName } = context.format;
  const isHalf = context.fitsTwoColumns(REGIONS.map(placeName));
  const options = REGIONS.map((region) =>
    toOption(context, region.code, {
      testID: `region-${region.code}`,
      name: placeName(region),
      isCurrent: region === context.current?.region,
      isHalf,
      onPress: context.onOpenRegion,
    }),
  );
  return captioned(context, t('area.regions'), options);
}

export function districtSection(context: PickerContext, region: Region): PickerSection {
  const { t, placeName } = context.format;
  const districts = districtsOf(region.code)
    .map((district) => ({ code: district.code, name: placeName(district) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));
  const isHalf = context.fitsTwoColumns(districts.map(({ name }) => name));
  const entire = t('area.entire', { region: placeName(region) });
  return captioned(context, t('area.districts'), [
    toOption(context, region.code, { testID: 'entire-region', name: entire }),
    ...districts.map(({ code, name }) =>
      toOption(context, code, { testID: `district-${code}`, name, isHalf }),
    ),
  ]);
}

/** Each result names its region, since five districts are called 중구. */
export function matchSection(context: PickerContext, matches: readonly AreaMatch[]): PickerSection {
  const { t, placeName } = context.format;
  const options = matches.map(({ area: { code, region, district }, alias }) => {
    const regionName = placeName(region);
    if (!district) {
      const name = t('area.entireMatch', { region: regionName });
      return toOption(context, code, { testID: `entire-region-${code}`, name });
    }
    const note = alias
      ? t(alias.kind === 'former' ? 'area.formerly' : 'area.includes', {
          region: regionName,
          name: placeName(alias),
        })
      : regionName;
    return toOption(context, code, { testID: `district-${code}`, name: placeName(district), note });
  });
  return captioned(context, t('area.results'), options);
}
