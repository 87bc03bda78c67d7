import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useChosenFuel } from '@/hooks/useSelection';
import { FUEL_TYPES, type FuelType } from '@/model/fuel';
import { mapTextScale } from '@/model/map/screenLayout';
import { scaleToFit, textWidth } from '@/model/map/textWidth';
import { FLOATING_SHADOW, RADIUS, TYPE_SCALE, type TypeSize } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

const INSET = 4;
/** Beside each name. It shrinks from the largest where the switch is short of room. */
const NAME_PADDING = { min: 6, max: 14 };

type FuelOptionProps = { fuel: FuelType; isChosen: boolean; size: TypeSize; maxScale: number };

const FuelOption = memo(function FuelOption(props: FuelOptionProps): ReactElement {
  const { fuel, isChosen, size, maxScale } = props;
  const { t } = useTranslation();
  const { accent } = useColours();
  const { chooseFuel } = useAppActions();
  return (
    <AppPressable
      role="radio"
      aria-checked={isChosen}
      testID={`fuel-${fuel}`}
      style={styles.option}
      onPress={() => chooseFuel(fuel)}
    >
      <View style={[styles.capsule, isChosen && { backgroundColor: accent }]}>
        {/* One weight for all three, so that the options keep their widths. */}
        <AppText
          size={size}
          tone={isChosen ? 'onAccent' : 'ink'}
          bold
          maxFontSizeMultiplier={maxScale}
          numberOfLines={1}
        >
          {t(`fuel.${fuel}`)}
        </AppText>
      </View>
    </AppPressable>
  );
});

type FuelSwitchProps = { maxWidth: number };

/** Its names are never cut: they grow with the device's text size only as far as the room allows. */
export const FuelSwitch = memo(function FuelSwitch({ maxWidth }: FuelSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { raised } = useColours();
  const chosen = useChosenFuel();
  const textScale = mapTextScale(useTextScale());

  const names = FUEL_TYPES.map((fuel) => t(`fuel.${fuel}`)).join('');
  const namesWidth = (size: TypeSize): number => textWidth(names, TYPE_SCALE[size][0], 'bold');
  const around = (padding: number): number => 2 * (INSET + FUEL_TYPES.length * padding);
  const room = maxWidth - around(NAME_PADDING.min);
  const size = namesWidth('body') <= room ? 'body' : 'small';
  const maxScale = scaleToFit(names, size, room);
  const width = Math.min(namesWidth(size) * textScale + around(NAME_PADDING.max), maxWidth);

  return (
    <View
      role="radiogroup"
      aria-label={t('fuel.label')}
      style={[styles.group, { width, backgroundColor: raised }]}
    >
      {FUEL_TYPES.map((fuel) => (
        <FuelOption
          key={fuel}
          fuel={fuel}
          isChosen={fuel === chosen}
          size={size}
          maxScale={maxScale}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    paddingHorizontal: INSET,
    borderRadius: RADIUS.full,
    ...FLOATING_SHADOW,
  },
  option: { flexGrow: 1, paddingVertical: INSET },
  capsule: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: NAME_PADDING.min,
    borderRadius: RADIUS.full,
  },
});
