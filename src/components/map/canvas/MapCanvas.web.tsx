import 'leaflet/dist/leaflet.css';

import { useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useColours } from '@/theme/useColours';

import type { MapCanvasProps } from './canvasProps';
import { createPreviewMap, type PreviewMap } from './previewMap.web';
import { PreviewMarker } from './PreviewMarker.web';
import { paint } from './previewPainter.web';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { camera, view, isStill, outlinedArea, lines, markers } = props;
  const { t } = useTranslation();
  const colours = useColours();
  const canvas = useRef<HTMLCanvasElement>(null);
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

  useLayoutEffect(() => map?.moveTo(camera, view, !isStill), [map, camera, view, isStill]);

  useLayoutEffect(() => {
    if (!map) return;
    const draw = (): void => {
      if (canvas.current)
        paint(canvas.current, map.cameraNow(), { view, outlinedArea, lines, colours });
    };
    const firstFrame = requestAnimationFrame(draw);
    const onMove = (): void => {
      cancelAnimationFrame(firstFrame);
      draw();
    };
    map.leaflet.on('move', onMove);
    return () => {
      cancelAnimationFrame(firstFrame);
      map.leaflet.off('move', onMove);
    };
  }, [map, view, outlinedArea, lines, colours]);

  return (
    <>
      <canvas ref={canvas} aria-hidden style={{ ...FILL, background: colours.sea }} />
      <div
        ref={element}
        role="group"
        aria-label={t('map.label')}
        style={{ ...FILL, zIndex: 0, background: 'none' }}
      />
      {map &&
        markers.map((each) => <PreviewMarker key={each.id} leaflet={map.leaflet} {...each} />)}
    </>
  );
}
