import {
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type MouseEvent,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { toScreen } from '@/model/map/camera';
import { useColours } from '@/theme/useColours';

import type { MapCanvasProps } from './canvasProps';
import { createPreviewMap, type PreviewMap } from './previewMap.web';
import { PreviewMarker } from './PreviewMarker.web';
import { paint } from './previewPainter.web';
import { useDoubleTapGuard } from '../../ui/doubleTap';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;
/** All of Leaflet's style sheet that a map with no layers needs. */
const GESTURE_AREA = {
  ...FILL,
  zIndex: 0,
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
  cursor: 'grab',
} as const;

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { camera, view, reduceMotion, outlinedArea, stations, userMarker, onStationPress } = props;
  const lines = stations?.lines;
  const markers = useMemo(
    () => [...(stations?.markers ?? []), ...(userMarker ? [userMarker] : [])],
    [stations, userMarker],
  );
  const { t } = useTranslation();
  const colours = useColours();
  const canvas = useRef<HTMLCanvasElement>(null);
  const element = useRef<HTMLDivElement>(null);
  const markerLayer = useRef<HTMLDivElement>(null);
  const [initialCamera] = useState(camera);
  const [map, setMap] = useState<PreviewMap | null>(null);
  const onUserMove = useEffectEvent(props.onUserMove);

  useLayoutEffect(() => {
    if (!element.current) return;
    const created = createPreviewMap(element.current, initialCamera, (moved) => onUserMove(moved));
    setMap(created);
    return () => void created.leaflet.remove();
  }, [initialCamera]);

  useLayoutEffect(
    () => map?.moveTo(camera, view, !reduceMotion),
    [map, camera, view, reduceMotion],
  );

  useLayoutEffect(() => {
    if (!map) return;
    const draw = (): void => {
      if (!canvas.current) return;
      paint(canvas.current, map.cameraNow(), { view, outlinedArea, lines, colours });
    };
    draw();
    map.leaflet.on('move', draw);
    return () => void map.leaflet.off('move', draw);
  }, [map, view, outlinedArea, lines, colours]);

  useLayoutEffect(() => {
    if (!map) return;
    const place = (): void => {
      const now = map.cameraNow();
      markers.forEach((marker, index) => {
        const { x, y } = toScreen(now, view, marker);
        const { style } = markerLayer.current?.children[index] as HTMLElement;
        style.translate = `${Math.round(x)}px ${Math.round(y)}px`;
      });
    };
    place();
    map.leaflet.on('move', place);
    return () => void map.leaflet.off('move', place);
  }, [map, view, markers]);

  // Leaflet's own double click would also zoom if its first half pressed a button that has gone.
  const isIntended = useDoubleTapGuard();
  const clickMap = (click: MouseEvent): void => {
    if (isIntended(click) && click.detail === 2) map?.zoomInAt(click.nativeEvent);
  };

  return (
    <>
      <canvas ref={canvas} aria-hidden style={{ ...FILL, background: colours.sea }} />
      <div
        ref={element}
        role="group"
        aria-label={t('map.label')}
        style={GESTURE_AREA}
        onClick={clickMap}
      >
        <div
          ref={markerLayer}
          data-testid="marker-layer"
          // A drag that began on a marker is not a tap on it.
          onClickCapture={(click) => map?.wasDragged() && click.stopPropagation()}
        >
          {markers.map((each) => (
            <PreviewMarker key={each.id} {...each} onStationPress={onStationPress} />
          ))}
        </div>
      </div>
    </>
  );
}
