import CloudOff from 'lucide-react-native/icons/cloud-off';
import Fuel from 'lucide-react-native/icons/fuel';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useAppActions } from '@/hooks/useAppActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useFetchError } from '@/hooks/useRequest';
import { useSavedFuels } from '@/hooks/useSavedFuels';
import { useChosenArea, useChosenFuel } from '@/hooks/useSelection';
import { useListKey, useTopTen } from '@/hooks/useTopTen';
import { findArea } from '@/model/areas/areas';
import { isLargeText } from '@/theme/metrics';

import { ActionButton } from '../ui/ActionButton';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

/** Says why there are no rows, and offers Retry, the entire region or a saved fuel. */
export function RankedListEmpty(): ReactElement | null {
  const { t, placeName } = useFormatters();
  const { refreshList, chooseArea, chooseFuel } = useAppActions();
  const area = useChosenArea();
  const fuel = useChosenFuel();
  const isEmpty = useTopTen() !== undefined;
  const error = useFetchError(useListKey());
  const savedFuels = useSavedFuels(area?.code ?? '').filter((each) => !isEmpty && each !== fuel);
  const textScale = useTextScale();

  const isOffline = error === 'offline';
  const failure = error && t(isOffline ? 'ranking.offlineUnsaved' : `fetchError.${error}`);
  const place = area && placeName(area.district ?? area.region);
  const text = isEmpty ? t('ranking.empty', { place, fuel: t(`fuel.${fuel}`) }) : failure;
  useAlertAnnouncement(text);
  if (!text) return null;

  const region = isEmpty && area?.district ? findArea(area.region.code) : null;
  const buttons = (
    <View className="flex-row flex-wrap justify-center gap-2">
      {region && (
        <ActionButton
          testID="show-region"
          text={t('ranking.showRegion', { region: placeName(region.region) })}
          onPress={() => chooseArea(region)}
        />
      )}
      {!isEmpty && <ActionButton testID="retry" text={t('action.retry')} onPress={refreshList} />}
      {savedFuels.map((saved) => (
        <ActionButton
          key={saved}
          kind="tinted"
          testID={`saved-fuel-${saved}`}
          text={t('ranking.showSaved', { fuel: t(`fuel.${saved}`) })}
          onPress={() => chooseFuel(saved)}
        />
      ))}
    </View>
  );
  // In large text, a long message would push the buttons under the tab bar.
  const areButtonsFirst = isLargeText(textScale);
  const hasRoomForIcon = textScale <= 1 && savedFuels.length === 0;
  return (
    <View className="items-center gap-2 px-4 py-1">
      {hasRoomForIcon && (
        <AppIcon icon={isEmpty ? Fuel : isOffline ? WifiOff : CloudOff} size={36} colour="muted" />
      )}
      {areButtonsFirst && buttons}
      <AppText role="alert" tone="muted" className="text-center">
        {text}
      </AppText>
      {!areButtonsFirst && buttons}
    </View>
  );
}
