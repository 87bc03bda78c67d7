import Navigation from 'lucide-react-native/icons/navigation';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { settings } from '@/config/settings';
import { useAppActions } from '@/hooks/useAppActions';
import { KOREAN_NAVIGATORS, navigatorLink, systemMapsLink } from '@/model/navigationLinks';
import type { Station } from '@/model/station';

import { ActionButton } from '../ui/ActionButton';

type NavigateButtonsProps = { station: Station };

export const NavigateButtons = memo(function NavigateButtons({
  station,
}: NavigateButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { openInApp } = useAppActions();
  const caller = { appId: settings.appId, platform: Platform.OS };
  return (
    <View style={[styles.row, styles.atBottom]}>
      <ActionButton
        testID="station-navigate"
        guardDoubleTap
        icon={Navigation}
        text={t('station.navigate')}
        style={styles.main}
        onPress={() => openInApp('maps', systemMapsLink(station, Platform.OS))}
      />
      <View style={[styles.row, styles.others]}>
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
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  atBottom: { marginTop: 'auto' },
  main: { flexGrow: 4, paddingHorizontal: 8 },
  others: { flexGrow: 1, maxWidth: '100%' },
  other: { flexGrow: 1, paddingHorizontal: 6 },
});
