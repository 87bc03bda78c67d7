import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';

import { useChosenArea, useControls } from '@/hooks/useControls';
import { useReturnPoint } from '@/hooks/useSheetFocus';
import { useWords } from '@/hooks/useWords';
import { FLOATING_SHADOW } from '@/theme/metrics';

import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';

/** Longer English names are set smaller, on two lines if need be. */
const LONGEST_FULL_SIZE = 22;

export function AreaChip(): ReactElement {
  const { t, areaName } = useWords();
  const area = useChosenArea();
  const { openPicker } = useControls();
  const name = area ? areaName(area) : t('area.none');
  return (
    <Tap
      ref={useReturnPoint('area')}
      testID="area-chip"
      aria-label={t('area.change', { area: name })}
      onPress={openPicker}
      className="max-w-full flex-row items-center gap-1 rounded-full bg-raised pl-4 pr-3"
      style={FLOATING_SHADOW}
    >
      <Type
        size={name.length > LONGEST_FULL_SIZE ? 'small' : 'body'}
        isStrong
        isTight
        numberOfLines={2}

        className="shrink text-center"
      >
        {name}
      </Type>
      <Glyph icon={ChevronDown} size={18} />
    </Tap>
  );
}
