import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useChosenArea } from '@/hooks/useSelection';
import { CONTROL_GAP, CONTROL_MARGIN } from '@/model/map/screenLayout';
import { FLOATING_SHADOW, RADIUS, TOUCH_SIZE } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AreaChip } from './AreaChip';
import { AreaShortcuts } from './AreaShortcuts';
import { hasMap } from './canvas/nativeMap';
import { FuelSwitch } from './FuelSwitch';
import { IconButton } from '../ui/IconButton';

const ZOOM_WIDTH = 2 * TOUCH_SIZE;

/** Scrolls the row back to the chip when the area changes, without rendering the row again. */
function RewindOnNewArea({ row }: { row: RefObject<ScrollView | null> }): null {
  const area = useChosenArea();
  useEffect(() => row.current?.scrollTo({ x: 0, animated: false }), [row, area]);
  return null;
}

type MapControlsProps = { top: number; width: number; onZoom: (steps: number) => void };

/** The area chip and its shortcuts in the first row; the fuel switch and zoom in the second. */
export const MapControls = memo(function MapControls(props: MapControlsProps): ReactElement {
  const { top, width, onZoom } = props;
  const { t } = useTranslation();
  const { raised } = useColours();
  const areaRow = useRef<ScrollView>(null);

  return (
    <View pointerEvents="box-none" style={[styles.controls, { top: top - CONTROL_GAP }]}>
      {/* It scrolls if long names overflow it, so that no name is cut. */}
      <ScrollView
        ref={areaRow}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.areaRow}
        contentContainerStyle={styles.areas}
      >
        <AreaChip />
        <AreaShortcuts />
      </ScrollView>
      <RewindOnNewArea row={areaRow} />
      <View pointerEvents="box-none" style={styles.fuelRow}>
        <FuelSwitch maxWidth={width - 2 * CONTROL_MARGIN - CONTROL_GAP - ZOOM_WIDTH} />
        {hasMap() && (
          <View style={[styles.zoom, { backgroundColor: raised }]}>
            <IconButton
              testID="zoom-out"
              colour="accent"
              icon={Minus}
              label={t('map.zoomOut')}
              onPress={() => onZoom(-1)}
            />
            <IconButton
              testID="zoom-in"
              colour="accent"
              icon={Plus}
              label={t('map.zoomIn')}
              onPress={() => onZoom(1)}
            />
          </View>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: 0, right: 0 },
  // No wider than its content, so that the map beside it can be dragged.
  areaRow: { alignSelf: 'flex-start', maxWidth: '100%', flexGrow: 0 },
  // The padding keeps the shadows from being clipped.
  areas: { gap: CONTROL_GAP, paddingHorizontal: CONTROL_MARGIN, paddingVertical: CONTROL_GAP },
  fuelRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: CONTROL_MARGIN,
  },
  zoom: { flexDirection: 'row', borderRadius: RADIUS.full, ...FLOATING_SHADOW },
});
