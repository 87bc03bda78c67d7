import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMapFocus } from '@/hooks/useMapFocus';

import { useMapLayout } from './hooks/useMapLayout';
import { PriceMap } from './PriceMap';
import { RankedSheet } from '../ranking/RankedSheet';

/** Memoised, because the router renders the screen again at each change of tab. */
const MapAndList = memo(function MapAndList(): ReactElement {
  const layout = useMapLayout();
  return (
    <View className="flex-1 bg-card">
      <PriceMap layout={layout} />
      <RankedSheet {...layout.ranked} />
    </View>
  );
});

export function MapScreen(): ReactElement {
  useMapFocus();
  return <MapAndList />;
}
