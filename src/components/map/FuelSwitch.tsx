import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChosenFuel, useControls } from '@/hooks/useControls';
import { FUEL_TYPES } from '@/model/fuel';
import { FLOATING_SHADOW } from '@/theme/metrics';

import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';

export function FuelSwitch(): ReactElement {
  const { t } = useTranslation();
  const chosen = useChosenFuel();
  const { chooseFuel } = useControls();
  return (
    <View
      role="radiogroup"
      aria-label={t('fuel.label')}
      className="flex-row self-stretch rounded-full bg-raised"
      style={FLOATING_SHADOW}
    >
      {FUEL_TYPES.map((fuel) => (
        <Tap
          key={fuel}
          role="radio"
          aria-checked={fuel === chosen}
          testID={`fuel-${fuel}`}
          onPress={() => chooseFuel(fuel)}
          className="shrink grow p-1"
        >
          <View
            className={`grow items-center justify-center rounded-full ${fuel === chosen ? 'bg-accent' : ''}`}
          >
            {/* One weight for all three, so that the segments keep their widths. */}
            <Type tone={fuel === chosen ? 'onAccent' : 'ink'} isStrong isTight numberOfLines={1}>
              {t(`fuel.${fuel}`)}
            </Type>
          </View>
        </Tap>
      ))}
    </View>
  );
}
