import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useFormatters } from '@/hooks/useFormatters';
import { useFocusReturnRef } from '@/hooks/useSheetFocus';
import { formatAmount } from '@/i18n/formats';
import type { RankedStation } from '@/model/ranking';
import { isLargeText, ROW_GAP, rowPitch } from '@/theme/metrics';

import { BrandLine } from '../station/BrandLine';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

type RankRowProps = {
  row: RankedStation;
  lowestKrw: number;
  onOpen: (row: RankedStation) => void;
  onFocus: (row: RankedStation) => void;
};

export const RankRow = memo(function RankRow(props: RankRowProps): ReactElement {
  const { row, lowestKrw, onOpen, onFocus } = props;
  const { rank, station, priceKrw } = row;
  const { t, price, spokenRow } = useFormatters();
  const textScale = useTextScale();
  const isTall = isLargeText(textScale);
  const distance = useDistanceText(station);
  const isLowest = priceKrw === lowestKrw;
  const amount = formatAmount(priceKrw - lowestKrw);
  const comparison = isLowest ? t('ranking.lowest') : t('ranking.dearer', { amount });

  return (
    <AppPressable
      ref={useFocusReturnRef(station.id)}
      testID={`rank-row-${rank}`}
      aria-label={spokenRow(row)}
      accessibilityHint={distance ? `${comparison}, ${distance}` : comparison}
      onPress={() => onOpen(row)}
      onFocus={() => onFocus(row)}
      className="mx-4 flex-row items-center gap-2 rounded-card bg-card py-1 pl-2 pr-3"
      style={{ minHeight: rowPitch(textScale) - ROW_GAP, marginBottom: ROW_GAP }}
    >
      <View
        className={`h-7 w-7 items-center justify-center rounded-full ${rank === 1 ? 'bg-accent' : ''}`}
      >
        <AppText tone={rank === 1 ? 'onAccent' : 'ink'} bold limitScale tabular>
          {rank}
        </AppText>
      </View>
      <View className={isTall ? 'flex-1' : 'flex-1 flex-row items-center gap-2'}>
        <View className={isTall ? '' : 'flex-1 gap-0.5'}>
          <AppText bold numberOfLines={1}>
            {station.name}
          </AppText>
          <BrandLine brand={station.brand} facts={[distance]} lines={isTall ? undefined : 2} />
        </View>
        <View className={isTall ? 'flex-row flex-wrap items-baseline gap-x-2' : 'items-end'}>
          <AppText size="heading" bold tabular>
            {price(priceKrw)}
          </AppText>
          <AppText size="small" tone={isLowest ? 'cheapest' : 'muted'} bold={isLowest} tabular>
            {isLowest ? comparison : `+${amount}`}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
});
