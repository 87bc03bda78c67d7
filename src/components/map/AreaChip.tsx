import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenArea } from '@/hooks/useSelection';
import { useFocusReturnRef } from '@/hooks/useSheetFocus';
import { mapTextScale } from '@/model/map/screenLayout';

import { MapPill } from './MapPill';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

/** In characters at 100% text. A longer English name has its region above its district. */
const MAX_ONE_LINE_LENGTH = 22;

export const AreaChip = memo(function AreaChip(): ReactElement {
  const { t, areaName, placeName } = useFormatters();
  const area = useChosenArea();
  const { openPicker } = useAppActions();
  const name = area ? areaName(area) : t('action.chooseRegion');
  const isLong = name.length * mapTextScale(useTextScale()) > MAX_ONE_LINE_LENGTH;
  return (
    <MapPill
      ref={useFocusReturnRef('area')}
      testID="area-chip"
      aria-label={area ? t('area.change', { area: name }) : name}
      style={styles.chip}
      onPress={openPicker}
    >
      {isLong && area?.district ? (
        <View>
          <AppText size="tiny" limitScale numberOfLines={1}>
            {placeName(area.region)}
          </AppText>
          <AppText size="small" bold limitScale numberOfLines={1}>
            {placeName(area.district)}
          </AppText>
        </View>
      ) : (
        <AppText bold limitScale numberOfLines={1}>
          {name}
        </AppText>
      )}
      <AppIcon icon={ChevronDown} size={18} />
    </MapPill>
  );
});

const styles = StyleSheet.create({ chip: { paddingStart: 16 } });
