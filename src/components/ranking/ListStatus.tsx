import ClockAlert from 'lucide-react-native/icons/clock-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useFetchError } from '@/hooks/useRequest';
import { useListFetchedAt, useListKey } from '@/hooks/useTopTen';
import { formatDeviceTime } from '@/i18n/formats';
import { isFresh } from '@/model/freshness';
import { isLargeText, RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

type StaleBannerProps = { isOffline: boolean; time: string };

function StaleBanner({ isOffline, time }: StaleBannerProps): ReactElement {
  const { t } = useTranslation();
  const text = t(isOffline ? 'ranking.offlineBanner' : 'ranking.staleBanner', { time });
  const hasRoomForIcon = !isLargeText(useTextScale());
  // A failure is announced by its toast.
  useAlertAnnouncement(isOffline ? text : null);
  return (
    <View style={[styles.line, styles.banner, { backgroundColor: useColours().caution }]}>
      {hasRoomForIcon && <AppIcon icon={isOffline ? WifiOff : CloudOff} size={14} />}
      <AppText role="alert" size="small" bold style={styles.shrink}>
        {text}
      </AppText>
    </View>
  );
}

/** The list's age, or how far it has loaded. It wraps under the title, within the header's height. */
export const ListStatus = memo(function ListStatus(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const key = useListKey();
  const fetchedAt = useListFetchedAt();
  const error = useFetchError(key);
  const progress = useAppStore('requests', ({ pending }) => pending.get(key) ?? null);

  const time = fetchedAt && formatDeviceTime(t, fetchedAt, now);
  const isOld = fetchedAt !== undefined && !isFresh({ fetchedAt }, now);
  const hasBanner = time !== undefined && error !== null;
  // The banner has the same time.
  const showsTime = time !== undefined && !hasBanner;
  const loading = progress
    ? t('ranking.progress', progress)
    : !time && !error && t('ranking.loading');

  return (
    <>
      <View style={styles.line}>
        {showsTime && isOld && (
          <View accessible role="img" aria-label={t('ranking.old')}>
            <AppIcon icon={ClockAlert} size={14} colour="danger" />
          </View>
        )}
        {showsTime && (
          <AppText size="small" tone={isOld ? 'danger' : 'muted'} style={styles.shrink}>
            {t('time.updated', { time })}
          </AppText>
        )}
        {loading && (
          <AppText size="small" tone="muted" tabular accessibilityLiveRegion="polite">
            {showsTime ? `· ${loading}` : loading}
          </AppText>
        )}
      </View>
      {hasBanner && <StaleBanner isOffline={error === 'offline'} time={time} />}
    </>
  );
});

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    pointerEvents: 'none',
  },
  banner: { width: '100%', marginBottom: 3, paddingHorizontal: 6, borderRadius: RADIUS.tile },
  shrink: { flexShrink: 1 },
});
