import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMapFocus } from '@/hooks/useMapFocus';

import { useMapLayout } from './hooks/useMapLayout';
import { PriceMap } from './PriceMap';
import { RankedSheet } from '../ranking/RankedSheet';

export function MapScreen(): ReactElement {
  useMapFocus();
  const layout = useMapLayout();
  return (
    <View className="flex-1 bg-card">
      <PriceMap layout={layout} />
      <RankedSheet {...layout.ranked} />
    </View>
  );
}
