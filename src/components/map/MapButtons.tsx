import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { findArea } from '@/model/areas/areas';
import type { Rect } from '@/model/map/geometry';

import { MapPill } from './MapPill';
import { BusyButton } from '../shell/BusyButton';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

/** Each button stays within the frame that the labels keep clear of. */
type MapButtonProps = { frame: Rect };

function frameStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}

export const LocateButton = memo(function LocateButton({ frame }: MapButtonProps): ReactElement {
  const { t } = useTranslation();
  const { locate } = useAppActions();
  const isLocating = useAppStore('session', (session) => session.isLocating);
  return (
    <BusyButton
      testID="locate"
      shape="floating"
      icon={LocateFixed}
      label={t('map.locate')}
      isBusy={isLocating}
      style={frameStyle(frame)}
      onPress={locate}
    />
  );
});

type ShowAllButtonProps = MapButtonProps & { onPress: () => void };

/** Returns the camera to its fit. */
export function ShowAllButton({ frame, onPress }: ShowAllButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <MapPill testID="show-all" style={frameStyle(frame)} onPress={onPress}>
      <AppText size="small" bold tone="accent" limitScale numberOfLines={1}>
        {t('map.showAll')}
      </AppText>
    </MapPill>
  );
}

type SearchHereButtonProps = MapButtonProps & { areaCode: string };

/** Loads the district that the driver has moved the map to. */
export function SearchHereButton({ frame, areaCode }: SearchHereButtonProps): ReactElement | null {
  const { t, placeName } = useFormatters();
  const { chooseArea } = useAppActions();
  const area = findArea(areaCode);
  if (!area?.district) return null;
  return (
    <View pointerEvents="box-none" style={[frameStyle(frame), styles.centred]}>
      <MapPill testID="search-here" style={styles.withinFrame} onPress={() => chooseArea(area)}>
        <AppIcon icon={Search} size={16} colour="accent" />
        <AppText
          size="small"
          bold
          tone="accent"
          limitScale
          numberOfLines={1}
          style={styles.shrinks}
        >
          {t('map.searchHere', { district: placeName(area.district) })}
        </AppText>
      </MapPill>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center' },
  withinFrame: { maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
