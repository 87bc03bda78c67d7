import { useEffect, useMemo } from 'react';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useChosenArea } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges, useSheetHeights } from '@/hooks/useScreenEdges';
import { mapScreenLayout, type MapScreenLayout } from '@/model/map/screenLayout';

export function useMapLayout(): MapScreenLayout {
  const { width, height } = useFrame();
  const { top, aboveTabs } = useScreenEdges();
  const textScale = useTextScale();
  const hasArea = useChosenArea() !== null;
  const hasOpenSheet = useAppStore('session', ({ activeStation }) => activeStation !== null);
  const stationSheet = useSheetHeights(({ station }) => (hasOpenSheet ? station : 0));

  const layout = useMemo(
    () =>
      mapScreenLayout({
        view: { width, height },
        top,
        aboveTabs,
        textScale,
        hasArea,
        stationSheet,
      }),
    [width, height, top, aboveTabs, textScale, hasArea, stationSheet],
  );
  useEffect(() => useSheetHeights.setState({ overMap: layout.covered }), [layout.covered]);
  return layout;
}
