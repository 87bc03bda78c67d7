import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenEdges } from '@/hooks/useScreenEdges';

import { Type } from '../ui/Type';

type PageProps = { title: string; accessory?: ReactNode; children: ReactNode };

/** A tab that is a titled column. */
export function Page({ title, accessory, children }: PageProps): ReactElement {
  const { top } = useScreenEdges();
  return (
    <View className="flex-1 items-center bg-screen" style={{ paddingTop: top }}>
      <View className="w-full max-w-column flex-1">
        <View className="min-h-14 flex-row flex-wrap content-center items-center justify-between pl-4 pr-2">
          <Type role="heading" size="title" isStrong>
            {title}
          </Type>
          {accessory}
        </View>
        {children}
      </View>
    </View>
  );
}
