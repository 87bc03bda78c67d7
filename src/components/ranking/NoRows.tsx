import CloudOff from 'lucide-react-native/icons/cloud-off';
import Fuel from 'lucide-react-native/icons/fuel';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useSlice } from '@/hooks/storesContext';
import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useListTrouble, useShownResult } from '@/hooks/useTopTen';
import { ROW_GAP, rowPitch } from '@/model/map/screenLayout';
import { RANKING_LENGTH } from '@/model/ranking';

import { Notice } from '../ui/Notice';

/** As tall as the rows to come, so that nothing jumps when they do. */
function WaitingRows(): ReactElement {
  const style = { height: rowPitch(useTextScale()) - ROW_GAP, marginBottom: ROW_GAP };
  return (
    <View aria-hidden testID="waiting-rows" className="px-4">
      {Array.from({ length: RANKING_LENGTH }, (_, index) => (
        <View key={index} className="rounded-card bg-card" style={style} />
      ))}
    </View>
  );
}

type NoRowsProps = { hasRoom: boolean };

/** What stands in for the list while it loads, when it failed, and when it is empty. */
export function NoRows({ hasRoom }: NoRowsProps): ReactElement {
  const { t } = useTranslation();
  const result = useShownResult();
  const isEmpty = result?.items.length === 0;
  const isBusy = useSlice('topTen', ({ request }) => request !== null);
  const refresh = useSlice('topTen', (topTen) => topTen.refresh);
  const trouble = useListTrouble();

  const isOffline = trouble === 'offline';
  const failure = trouble && t(isOffline ? 'ranking.offlineUnsaved' : `trouble.${trouble}`);
  const text = isEmpty ? t('ranking.empty') : result || isBusy ? null : failure;
  useAlertAnnouncement(text);

  if (!text) return <WaitingRows />;
  const icon = isEmpty ? Fuel : isOffline ? WifiOff : CloudOff;
  const action = isEmpty ? undefined : { text: t('action.retry'), onPress: refresh };
  return <Notice icon={hasRoom ? icon : undefined} text={text} action={action} />;
}
