import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { CONTROL_GAP } from '@/model/map/screenLayout';
import { GUTTER, TOUCH_SIZE } from '@/theme/metrics';

import { AreaChip } from './AreaChip';
import { FuelSwitch } from './FuelSwitch';
import { BusyButton } from '../shell/BusyButton';
import { IconButton } from '../ui/IconButton';

const CHOICES_WIDTH = 254;
const BESIDE_BUTTONS = GUTTER + TOUCH_SIZE + CONTROL_GAP;

type MapControlsProps = { top: number; width: number; onZoom: (steps: number) => void };

export const MapControls = memo(function MapControls(props: MapControlsProps): ReactElement {
  const { top, width, onZoom } = props;
  const { t } = useTranslation();
  const { locate } = useAppActions();
  const isLocating = useAppStore('session', (session) => session.isLocating);
  // Centred where there is room, and beside the buttons where there is not.
  const left = Math.max(BESIDE_BUTTONS, (width - CHOICES_WIDTH) / 2);
  const right = Math.max(CONTROL_GAP, width - left - CHOICES_WIDTH);

  return (
    <>
      <View
        pointerEvents="box-none"
        className="absolute items-center"
        style={{ top, left, right, gap: CONTROL_GAP }}
      >
        <AreaChip />
        <FuelSwitch />
      </View>
      <View className="absolute" style={{ top, left: GUTTER, gap: CONTROL_GAP }}>
        <BusyButton
          testID="locate"
          shape="floating"
          icon={LocateFixed}
          label={t('map.locate')}
          isBusy={isLocating}
          onPress={locate}
        />
        <IconButton
          testID="zoom-in"
          shape="floating"
          colour="accent"
          icon={Plus}
          label={t('map.zoomIn')}
          onPress={() => onZoom(1)}
        />
        <IconButton
          testID="zoom-out"
          shape="floating"
          colour="accent"
          icon={Minus}
          label={t('map.zoomOut')}
          onPress={() => onZoom(-1)}
        />
      </View>
    </>
  );
});
