import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useWords } from '@/hooks/useWords';
import { FUEL_TYPES, type FuelType } from '@/model/fuel';
import { isStacked } from '@/model/map/screenLayout';
import type { StationPrices } from '@/model/stationPrices';

import { Type } from '../ui/Type';

/** Below this width, three prices at full size do not fit side by side. */
const NARROW_PHONE = 360;

type PriceTilesProps = { prices: StationPrices; leadFuel: FuelType };

export function PriceTiles({ prices, leadFuel }: PriceTilesProps): ReactElement {
  const { t, price, spokenPrice } = useWords();
  const textScale = useTextScale();
  const isNarrow = useFrame().width < NARROW_PHONE * textScale;
  // Stacked tiles run off the screen, so the tapped price goes first.
  const fuels = isStacked(textScale) ? [...new Set([leadFuel, ...FUEL_TYPES])] : FUEL_TYPES;
  return (
    <View className={isStacked(textScale) ? 'gap-1.5' : 'flex-row flex-wrap gap-1.5'}>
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
            <Type size="small" tone="muted" isStrong={fuel === leadFuel} className="text-center">
              {t(`fuel.${fuel}`)}
            </Type>
            {won ? (
              <Type size={isNarrow ? 'body' : 'heading'} isStrong isFigure className="text-center">
                {price(won)}
              </Type>
            ) : (
              <Type size="small" className="py-0.5 text-center">
                {won === null ? missing : '–'}
              </Type>
            )}
          </View>
        );
      })}
    </View>
  );
}
