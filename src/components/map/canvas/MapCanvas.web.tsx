import 'leaflet/dist/leaflet.css';

import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColours } from '@/theme/useColours';

import type { MapCanvasProps } from './canvasProps';
import { PreviewDrawing, PreviewMarker } from './PreviewLayers.web';
import { createPreviewMap, type PreviewMap } from './previewMap.web';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { camera, view, isStill, outlinedArea, lines, markers } = props;
  const { t } = useTranslation();
  const { sea } = useColours();
  const element = useRef<HTMLDivElement>(null);
  const [initialCamera] = useState(camera);
  const [map, setMap] = useState<PreviewMap | null>(null);
  const onDriverMove = useEffectEvent(props.onDriverMove);

  useLayoutEffect(() => {
    if (!element.current) return;
    const created = createPreviewMap(element.current, initialCamera, (moved) =>
      onDriverMove(moved),
    );
    setMap(created);
    return () => void created.leaflet.remove();
  }, [initialCamera]);

  useLayoutEffect(() => map?.moveTo(camera, !isStill), [map, camera, view, isStill]);

  return (
    <>
      <div
        ref={element}
        role="group"
        aria-label={t('map.label')}
        style={{ position: 'absolute', inset: 0, zIndex: 0, background: sea }}
      />
      {map && <PreviewDrawing leaflet={map.leaflet} outlinedArea={outlinedArea} lines={lines} />}
      {map &&
        markers.map((each) => <PreviewMarker key={each.id} leaflet={map.leaflet} {...each} />)}
    </>
  );
}
