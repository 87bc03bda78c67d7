import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme, View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { PALETTE } from '@/theme/palette';
import { TextScaleContext } from '@/theme/textScaleContext';
import { ColoursContext } from '@/theme/useColours';

type ThemedRootProps = { children: ReactNode };

/** Provides the theme's colours, to class names and to `useColours`, and the device's text size. */
export function ThemedRoot({ children }: ThemedRootProps): ReactElement {
  const colours = PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const variables = useMemo(() => vars(colours), [colours]);
  // Only the browser has `lang`; it chooses the screen reader's voice.
  const browserProps = { lang: useTranslation().i18n.language };

  useEffect(() => {
    void setBackgroundColorAsync(colours.screen);
  }, [colours]);

  return (
    <View role="main" className="flex-1" style={variables} {...browserProps}>
      <StatusBar style="auto" />
      <View className="flex-1 overflow-hidden bg-screen">
        <TextScaleContext value={useTextScale()}>
          <ColoursContext value={colours}>{children}</ColoursContext>
        </TextScaleContext>
      </View>
    </View>
  );
}
