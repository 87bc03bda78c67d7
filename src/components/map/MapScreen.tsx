import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLiveTopTen } from '@/hooks/useTopTen';

import { useMapLayout } from './hooks/useMapLayout';
import { PriceMap } from './PriceMap';
import { RankedSheet } from '../ranking/RankedSheet';

/** On its own, so that a new list does not render the whole page again. */
function LiveTopTen(): null {
  useLiveTopTen();
  return null;
}

export function MapScreen(): ReactElement {
  const layout = useMapLayout();
  return (
    <View className="flex-1 bg-card">
      <LiveTopTen />
      <PriceMap layout={layout} />
      <RankedSheet {...layout.ranked} />
    </View>
  );
}
