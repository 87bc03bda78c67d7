import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenEdges } from '@/hooks/useScreenEdges';

import { AppText } from '../ui/AppText';

type ScreenLayoutProps = { title: string; accessory?: ReactNode; children: ReactNode };

/** A tab that is a titled column. */
export function ScreenLayout({ title, accessory, children }: ScreenLayoutProps): ReactElement {
  const { top } = useScreenEdges();
  return (
    <View className="flex-1 items-center bg-screen" style={{ paddingTop: top }}>
      <View className="w-full max-w-column flex-1">
        <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between pl-4 pr-2">
          <AppText role="heading" size="title" bold>
            {title}
          </AppText>
          {accessory}
        </View>
        {children}
      </View>
    </View>
  );
}
