import { useMemo } from 'react';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useChosenArea } from '@/hooks/useSelection';
import { mapScreenLayout, type MapScreenLayout } from '@/model/map/screenLayout';

export function useMapLayout(): MapScreenLayout {
  const { width, height } = useFrame();
  const { top, aboveTabs } = useScreenEdges();
  const textScale = useTextScale();
  const hasArea = useChosenArea() !== null;
  const stationSheet = useAppStore('session', (now) =>
    now.activeStation ? now.stationSheetHeight : 0,
  );

  return useMemo(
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
}
