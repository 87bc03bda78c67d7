import CloudOff from 'lucide-react-native/icons/cloud-off';
import Fuel from 'lucide-react-native/icons/fuel';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useListError, useTopTen } from '@/hooks/useTopTen';
import { RANKING_LENGTH } from '@/model/ranking';
import { ROW_GAP, rowPitch } from '@/theme/metrics';

import { EmptyState } from '../ui/EmptyState';

/** As tall as the rows to come, so that nothing jumps when they do. */
function SkeletonRows(): ReactElement {
  const style = { height: rowPitch(useTextScale()) - ROW_GAP, marginBottom: ROW_GAP };
  return (
    <View aria-hidden testID="waiting-rows" className="px-4">
      {Array.from({ length: RANKING_LENGTH }, (_, index) => (
        <View key={index} className="rounded-card bg-card" style={style} />
      ))}
    </View>
  );
}

type RankedListEmptyProps = { hasRoom: boolean };

/** What stands in for the list while it loads, when it failed, and when it is empty. */
export function RankedListEmpty({ hasRoom }: RankedListEmptyProps): ReactElement {
  const { t } = useTranslation();
  const result = useTopTen();
  const isEmpty = result?.items.length === 0;
  const isBusy = useAppStore('topTen', ({ request }) => request !== null);
  const refresh = useAppStore('topTen', (topTen) => topTen.refresh);
  const trouble = useListError();

  const isOffline = trouble === 'offline';
  const failure = trouble && t(isOffline ? 'ranking.offlineUnsaved' : `fetchError.${trouble}`);
  const text = isEmpty ? t('ranking.empty') : result || isBusy ? null : failure;
  useAlertAnnouncement(text);

  if (!text) return <SkeletonRows />;
  const icon = isEmpty ? Fuel : isOffline ? WifiOff : CloudOff;
  const action = isEmpty ? undefined : { text: t('action.retry'), onPress: refresh };
  return <EmptyState icon={hasRoom ? icon : undefined} text={text} action={action} />;
}
