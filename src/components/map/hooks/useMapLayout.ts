import { useMemo } from 'react';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useAppStore } from '@/hooks/useAppStore';
import { useFetchError } from '@/hooks/useRequest';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useChosenArea } from '@/hooks/useSelection';
import { useListKey, useTopTen } from '@/hooks/useTopTen';
import { mapScreenLayout, type MapScreenLayout } from '@/model/map/screenLayout';

/** The same object for as long as plain data has the same content. */
function useStableData<Data>(data: Data): Data {
  const json = JSON.stringify(data);
  return useMemo(() => JSON.parse(json) as Data, [json]);
}

/** Each part keeps its identity until it changes, so that labels are not laid out again in vain. */
export function useMapLayout(): MapScreenLayout {
  const { width, height } = useFrame();
  const { top, aboveTabs } = useScreenEdges();
  const topTen = useTopTen();
  const error = useFetchError(useListKey());
  const layout = mapScreenLayout({
    view: { width, height },
    top,
    aboveTabs,
    textScale: useTextScale(),
    hasArea: useChosenArea() !== null,
    listHeader: useAppStore('session', (now) => now.listHeaderHeight),
    hasMessage: topTen ? topTen.items.length === 0 : Boolean(error),
    stationSheet: useAppStore('session', (now) => (now.activeStation ? now.stationSheetHeight : 0)),
    // An open station hides the list until it is closed.
    isListExpanded: useAppStore('session', (now) => now.isListExpanded && !now.activeStation),
  });

  return {
    ...layout,
    space: useStableData(layout.space),
    fitSpace: useStableData(layout.fitSpace),
    buttons: useStableData(layout.buttons),
  };
}
