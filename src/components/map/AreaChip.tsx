import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useAppActions } from '@/hooks/useAppActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenArea } from '@/hooks/useSelection';
import { useFocusReturnRef } from '@/hooks/useSheetFocus';
import { FLOATING_SHADOW } from '@/theme/metrics';

import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

/** Longer English names are set smaller, on two lines if need be. */
const MAX_FULL_SIZE_LENGTH = 22;

export function AreaChip(): ReactElement {
  const { t, areaName } = useFormatters();
  const area = useChosenArea();
  const { openPicker } = useAppActions();
  const name = area ? areaName(area) : t('area.none');
  return (
    <AppPressable
      ref={useFocusReturnRef('area')}
      testID="area-chip"
      aria-label={t('area.change', { area: name })}
      onPress={openPicker}
      className="max-w-full flex-row items-center gap-1 rounded-full bg-raised pl-4 pr-3"
      style={FLOATING_SHADOW}
    >
      <AppText
        size={name.length > MAX_FULL_SIZE_LENGTH ? 'small' : 'body'}
        bold
        limitScale
        numberOfLines={2}

        className="shrink text-center"
      >
        {name}
      </AppText>
      <AppIcon icon={ChevronDown} size={18} />
    </AppPressable>
  );
}
