import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useTimeText } from '@/hooks/useTimeText';
import { useListError, useTopTen } from '@/hooks/useTopTen';

import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

export function StaleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const result = useTopTen();
  const trouble = useListError();
  const isOffline = trouble === 'offline';
  const wording = isOffline ? 'ranking.offlineBanner' : 'ranking.staleBanner';
  const text = result && trouble ? t(wording, { time: timeText(result.fetchedAt) }) : null;
  // A failure is announced by its toast.
  useAlertAnnouncement(isOffline ? text : null);

  if (!text) return null;
  return (
    <View className="mx-4 mb-1.5 flex-row items-center gap-2 rounded-tile bg-caution px-3 py-1">
      <AppIcon icon={isOffline ? WifiOff : CloudOff} size={16} />
      <AppText role="alert" size="small" bold className="shrink">
        {text}
      </AppText>
    </View>
  );
}
