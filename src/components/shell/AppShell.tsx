import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppContext, useAppContext, useAppStore } from '@/hooks/useAppStore';
import { useStartUp } from '@/hooks/useStartUp';

import { SampleBanner } from './SampleBanner';
import { ThemedRoot } from './ThemedRoot';
import { Toasts } from './Toasts';
import { AreaPicker } from '../area/AreaPicker';
import { StationSheet } from '../station/StationSheet';
import { recordTouch } from '../ui/doubleTap';
import { EmptyState } from '../ui/EmptyState';
import { InertView } from '../ui/InertView';

void preventAutoHideAsync();

type AppShellProps = { children: ReactNode };

/** Waits for storage, so that a returning driver never sees the first-run prompt flash by. */
function Screens({ children }: AppShellProps): ReactElement | null {
  const { isSample } = useAppContext();
  const isReady = useAppStore('session', (session) => session.isReady);
  const isPickerOpen = useAppStore('session', (session) => session.isPickerOpen);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView onTouchStart={recordTouch}>
      <InertView isInert={isPickerOpen} className="flex-1">
        {children}
      </InertView>
      <StationSheet />
      <AreaPicker />
      {isSample && <SampleBanner />}
      <Toasts />
    </GestureHandlerRootView>
  );
}

function Unconfigured(): ReactElement {
  const { t } = useTranslation();
  useEffect(() => hide(), []);
  return (
    <View className="flex-1 justify-center">
      <EmptyState icon={KeyRound} text={t('unconfigured')} />
    </View>
  );
}

export function AppShell({ children }: AppShellProps): ReactElement {
  const app = useStartUp();
  return (
    <ThemedRoot>
      <AppContext value={app}>{app ? <Screens>{children}</Screens> : <Unconfigured />}</AppContext>
    </ThemedRoot>
  );
}
