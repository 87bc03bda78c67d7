import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useChosenFuel } from '@/hooks/useSelection';
import { FUEL_TYPES } from '@/model/fuel';
import { FLOATING_SHADOW } from '@/theme/metrics';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

export function FuelSwitch(): ReactElement {
  const { t } = useTranslation();
  const chosen = useChosenFuel();
  const { chooseFuel } = useAppActions();
  return (
    <View
      role="radiogroup"
      aria-label={t('fuel.label')}
      className="flex-row self-stretch rounded-full bg-raised"
      style={FLOATING_SHADOW}
    >
      {FUEL_TYPES.map((fuel) => (
        <AppPressable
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
            <AppText tone={fuel === chosen ? 'onAccent' : 'ink'} bold limitScale numberOfLines={1}>
              {t(`fuel.${fuel}`)}
            </AppText>
          </View>
        </AppPressable>
      ))}
    </View>
  );
}
