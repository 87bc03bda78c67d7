import { divIcon, layerGroup, marker, polygon, polyline, type Layer, type Map } from 'leaflet';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { DISTRICTS } from '@/model/areas/areas';
import { outlineOf } from '@/model/areas/outlines';
import type { LatLng } from '@/model/geo';
import { useColours } from '@/theme/useColours';

import { Tap } from '../../ui/Tap';
import { LINE_STROKES, OUTLINE_WIDTH, type CanvasLine, type CanvasMarker } from './canvasProps';

const ringsOf = (areaCode: string): LatLng[][] => outlineOf(areaCode) as LatLng[][];

function draw(leaflet: Map, layers: Layer[]): () => void {
  const group = layerGroup(layers).addTo(leaflet);
  return () => void group.remove();
}

type DrawingProps = { leaflet: Map; outlinedArea: string | null; lines: readonly CanvasLine[] };

/** The bundled outlines stand in for map tiles. Later layers are drawn over earlier ones. */
export function PreviewDrawing({ leaflet, outlinedArea, lines }: DrawingProps): null {
  const colours = useColours();

  useEffect(() => {
    const style = { color: colours.border, weight: 1, fillColor: colours.land, fillOpacity: 1 };
    const land = DISTRICTS.map(({ code }) =>
      polygon(ringsOf(code), { ...style, interactive: false }),
    );
    return draw(leaflet, land);
  }, [leaflet, colours]);

  useEffect(() => {
    if (!outlinedArea) return;
    const outline = polygon(ringsOf(outlinedArea), {
      color: colours.accent,
      weight: OUTLINE_WIDTH,
      fillColor: colours.chosenLand,
      fillOpacity: 0.8,
      interactive: false,
    });
    return draw(leaflet, [outline]);
  }, [leaflet, colours, outlinedArea]);

  useEffect(() => {
    const paths = lines.map(({ ends }) => [...ends]);
    const strokes = LINE_STROKES.map(({ colour, width }) =>
      polyline(paths, { color: colours[colour], weight: width, interactive: false }),
    );
    return draw(leaflet, strokes);
  }, [leaflet, colours, outlinedArea, lines]);

  return null;
}

type PreviewMarkerProps = CanvasMarker & { leaflet: Map };

export function PreviewMarker(props: PreviewMarkerProps): ReactElement {
  const { leaflet, position, size, layer, content, onPress, spoken, testID, isOpen } = props;
  const [element] = useState(() => document.createElement('div'));
  const [anchor] = useState(() =>
    marker(position, {
      icon: divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
    }),
  );

  useLayoutEffect(() => {
    anchor.addTo(leaflet);
    return () => void anchor.remove();
  }, [anchor, leaflet]);

  useLayoutEffect(() => {
    // Leaflet adds the marker's y to its offset.
    anchor.setLatLng(position).setZIndexOffset(layer * 10_000);
  }, [anchor, position, layer]);

  const style = { ...size, marginLeft: -size.width / 2, marginTop: -size.height / 2 };
  return createPortal(
    onPress && spoken ? (
      <Tap
        style={style}
        testID={testID}
        aria-label={spoken}
        aria-expanded={isOpen}
        onPress={onPress}
      >
        {content}
      </Tap>
    ) : (
      <View style={style} testID={testID} role={spoken ? 'img' : undefined} aria-label={spoken}>
        <div onClick={onPress} style={{ display: 'flex', flex: 1 }}>
          {content}
        </div>
      </View>
    ),
    element,
  );
}
