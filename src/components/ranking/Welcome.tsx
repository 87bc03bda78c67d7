import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useControls } from '@/hooks/useControls';

import { ActionButton } from '../ui/ActionButton';
import { Type } from '../ui/Type';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { openPicker, locate } = useControls();
  return (
    <BottomSheetScrollView>
      <View className="gap-2 px-4 pt-2">
        <View className="pb-1">
          <Type role="heading" size="heading" isStrong>
            {t('welcome.title')}
          </Type>
          <Type size="small" tone="muted">
            {t('welcome.body')}
          </Type>
        </View>
        <ActionButton text={t('action.chooseRegion')} onPress={openPicker} />
        <ActionButton
          kind="tinted"
          icon={LocateFixed}
          text={t('action.findNearMe')}
          onPress={locate}
        />
      </View>
    </BottomSheetScrollView>
  );
}
