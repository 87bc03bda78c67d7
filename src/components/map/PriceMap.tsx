import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useChosenArea } from '@/hooks/useSelection';
import { hasOwnOutline } from '@/model/areas/outlines';
import type { MapScreenLayout } from '@/model/map/screenLayout';
import { useColours } from '@/theme/useColours';

import type { CanvasLine } from './canvas/canvasProps';
import { MapCanvas } from './canvas/MapCanvas';
import { useMapCamera } from './hooks/useMapCamera';
import { useMapPins } from './hooks/useMapPins';
import { MapControls } from './MapControls';
import { userMarker, pinMarkers } from './mapMarkers';
import { ShowAllButton } from './ShowAllButton';

type PriceMapProps = { layout: MapScreenLayout };

export function PriceMap({ layout }: PriceMapProps): ReactElement {
  const { space, covered, controlsTop } = layout;
  const { t } = useTranslation();
  const colours = useColours();
  const area = useChosenArea();
  const { openStation } = useAppActions();
  const openId = useAppStore('session', ({ activeStation }) => activeStation?.stationId);
  const userPosition = useAppStore('session', (session) => session.userPosition);
  const reduceMotion = useAppStore('session', ({ reduceMotion }) => reduceMotion);
  const { camera, onUserMove, zoomBy, refit } = useMapCamera(layout);
  const pins = useMapPins(camera, space);

  const padding = useMemo(() => ({ top: controlsTop, bottom: covered }), [controlsTop, covered]);
  const lines = useMemo(
    () =>
      pins.flatMap(({ station, text, label }): CanvasLine[] =>
        label ? [{ id: `${text.rank}`, ends: [station, label.lineEnd] }] : [],
      ),
    [pins],
  );
  const markers = pins.flatMap((pin) => pinMarkers(pin, { openId, colours, onOpen: openStation }));
  if (userPosition) markers.push(userMarker(userPosition.position, t('map.userPosition'), colours));

  return (
    <>
      <MapCanvas
        camera={camera}
        view={space.view}
        padding={padding}
        reduceMotion={reduceMotion}
        outlinedArea={area && hasOwnOutline(area.code) ? area.code : null}
        lines={lines}
        markers={markers}
        onUserMove={onUserMove}
      />
      <MapControls top={controlsTop} width={space.view.width} onZoom={zoomBy} />
      {refit && pins.length > 0 && lines.length === 0 && (
        <ShowAllButton above={covered} onPress={refit} />
      )}
    </>
  );
}
