import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { SheetScrollView } from '../ui/SheetScrollView';

export function FirstRunPrompt(): ReactElement {
  const { t } = useTranslation();
  const { openPicker, locate } = useAppActions();
  return (
    <SheetScrollView>
      <View className="gap-2 px-4 pt-2">
        <View className="pb-1">
          <AppText role="heading" size="heading" bold>
            {t('firstRun.title')}
          </AppText>
          <AppText size="small" tone="muted">
            {t('firstRun.body')}
          </AppText>
        </View>
        <ActionButton
          testID="find-near-me"
          icon={LocateFixed}
          text={t('action.findNearMe')}
          onPress={locate}
        />
        <ActionButton kind="tinted" text={t('action.chooseRegion')} onPress={openPicker} />
      </View>
    </SheetScrollView>
  );
}
