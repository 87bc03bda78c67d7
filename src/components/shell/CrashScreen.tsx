import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { reportError } from '@/device/crashReports';

import { ThemedRoot } from './ThemedRoot';
import { EmptyState } from '../ui/EmptyState';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  useEffect(() => {
    hide();
    reportError(error);
  }, [error]);

  const goBack = (): void => {
    router.replace('/');
    void retry();
  };

  return (
    <ThemedRoot>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={TriangleAlert}
          text={t('crash.message')}
          action={{ text: t('crash.back'), testID: 'crash-back', onPress: goBack }}
        />
      </View>
    </ThemedRoot>
  );
}
