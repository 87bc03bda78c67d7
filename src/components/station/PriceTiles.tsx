import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useFormatters } from '@/hooks/useFormatters';
import { FUEL_TYPES, type FuelType } from '@/model/fuel';
import type { StationPrices } from '@/model/stationPrices';
import { isLargeText } from '@/theme/metrics';

import { AppText } from '../ui/AppText';

/** Below this width, three prices at full size do not fit side by side. */
const NARROW_PHONE = 360;

type PriceTilesProps = { prices: StationPrices; leadFuel: FuelType };

export function PriceTiles({ prices, leadFuel }: PriceTilesProps): ReactElement {
  const { t, price, spokenPrice } = useFormatters();
  const textScale = useTextScale();
  const isNarrow = useFrame().width < NARROW_PHONE * textScale;
  // Stacked tiles run off the screen, so the tapped price goes first.
  const fuels = isLargeText(textScale) ? [...new Set([leadFuel, ...FUEL_TYPES])] : FUEL_TYPES;
  return (
    <View className={isLargeText(textScale) ? 'gap-1.5' : 'flex-row flex-wrap gap-1.5'}>
      {fuels.map((fuel) => {
        const won = prices.byFuel[fuel];
        const missing = t(won === null ? 'station.notReported' : 'station.unknown');
        return (
          <View
            key={fuel}
            accessible
            role="group"
            testID={`price-${fuel}`}
            aria-label={`${t(`fuel.${fuel}`)}, ${won ? spokenPrice(won) : missing}`}
            className={`min-h-14 min-w-[31%] grow justify-center rounded-card border-2 bg-card px-1.5 ${fuel === leadFuel ? 'border-accent' : 'border-card'}`}
          >
            <AppText size="small" tone="muted" bold={fuel === leadFuel} className="text-center">
              {t(`fuel.${fuel}`)}
            </AppText>
            {won ? (
              <AppText size={isNarrow ? 'body' : 'heading'} bold tabular className="text-center">
                {price(won)}
              </AppText>
            ) : (
              <AppText size="small" className="py-0.5 text-center">
                {won === null ? missing : '–'}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}
