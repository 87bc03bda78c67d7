import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { settings } from '@/config/settings';
import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { textWidth } from '@/model/map/textWidth';
import { KOREAN_NAVIGATORS, navigatorLink, systemMapsLink } from '@/model/navigationLinks';
import type { Station } from '@/model/station';
import { contentWidth, TYPE_SCALE } from '@/theme/metrics';

import { ActionButton } from '../ui/ActionButton';

/** What the four buttons need beside their names: padding, gaps and the icon. */
const WIDTH_AROUND_NAMES = 94;

type NavigateButtonsProps = { station: Station };

export const NavigateButtons = memo(function NavigateButtons({
  station,
}: NavigateButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openInApp } = useAppActions();
  const caller = { appId: settings.appId, platform: Platform.OS };

  const names =
    t('station.navigate') + KOREAN_NAVIGATORS.map((app) => t(`navigator.${app}`)).join('');
  const namesWidth = textWidth(names, TYPE_SCALE.body[0] * useTextScale(), 'bold');
  const fitsOneLine = namesWidth + WIDTH_AROUND_NAMES <= contentWidth(useFrame().width);
  return (
    <View style={styles.row}>
      <ActionButton
        testID="station-navigate"
        guardDoubleTap
        icon={Navigation}
        text={t('station.navigate')}
        style={[styles.main, !fitsOneLine && styles.ownLine]}
        onPress={() => openInApp('maps', systemMapsLink(station, Platform.OS))}
      />
      {KOREAN_NAVIGATORS.map((app) => (
        <ActionButton
          key={app}
          testID={`navigate-${app}`}
          guardDoubleTap
          kind="tinted"
          style={styles.other}
          text={t(`navigator.${app}`)}
          aria-label={t('station.navigateWith', { app: t(`app.${app}`) })}
          onPress={() => openInApp(app, navigatorLink(app, station, caller))}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  // One row, because Yoga keeps a blank line for a wrapping row inside another.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 'auto' },
  main: { flexGrow: 4, paddingHorizontal: 8 },
  ownLine: { width: '100%' },
  other: { flexGrow: 1, paddingHorizontal: 6 },
});
