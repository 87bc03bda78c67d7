import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSlice } from '@/hooks/storesContext';
import { useChosenArea, useControls } from '@/hooks/useControls';
import { useMapCamera } from '@/hooks/useMapCamera';
import { useMapPins } from '@/hooks/useMapPins';
import { hasOwnOutline } from '@/model/areas/outlines';
import type { MapScreenLayout } from '@/model/map/screenLayout';
import { useColours } from '@/theme/useColours';

import type { CanvasLine } from './canvas/canvasProps';
import { MapCanvas } from './canvas/MapCanvas';
import { MapControls } from './MapControls';
import { driverMarker, pinMarkers } from './mapMarkers';
import { ShowAllButton } from './ShowAllButton';

type PriceMapProps = { layout: MapScreenLayout };

export function PriceMap({ layout }: PriceMapProps): ReactElement {
  const { space, covered, controlsTop } = layout;
  const { t } = useTranslation();
  const colours = useColours();
  const area = useChosenArea();
  const { openStation } = useControls();
  const openId = useSlice('session', ({ opened }) => opened?.station.id);
  const driver = useSlice('session', (session) => session.driver);
  const isStill = useSlice('session', ({ isMotionReduced }) => isMotionReduced);
  const { camera, onDriverMove, zoomBy, refit } = useMapCamera(layout);
  const pins = useMapPins(camera, space);

  const padding = useMemo(() => ({ top: controlsTop, bottom: covered }), [controlsTop, covered]);
  const lines = useMemo(
    () =>
      pins.flatMap(({ sighting: { station }, text, label }): CanvasLine[] =>
        label ? [{ id: `${text.rank}`, ends: [station, label.lineEnd] }] : [],
      ),
    [pins],
  );
  const markers = pins.flatMap((pin) => pinMarkers(pin, { openId, colours, onOpen: openStation }));
  if (driver) markers.push(driverMarker(driver.position, t('map.driver'), colours));

  return (
    <>
      <MapCanvas
        camera={camera}
        view={space.view}
        padding={padding}
        isStill={isStill}
        outlinedArea={area && hasOwnOutline(area.code) ? area.code : null}
        lines={lines}
        markers={markers}
        onDriverMove={onDriverMove}
      />
      <MapControls top={controlsTop} width={space.view.width} onZoom={zoomBy} />
      {refit && pins.length > 0 && lines.length === 0 && (
        <ShowAllButton above={covered} onPress={refit} />
      )}
    </>
  );
}
