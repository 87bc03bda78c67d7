import { View } from 'react-native';

import type { LatLng } from '@/model/geo';
import { DOT_RADIUS, USER_DOT_RADIUS } from '@/model/map/labelLayout';
import type { Colours } from '@/theme/palette';

import type { CanvasLine, CanvasMarker, StationOverlay } from './canvas/canvasProps';
import type { PlacedStation } from './hooks/usePlacedStations';
import { PriceLabel } from './PriceLabel';

const Z_INDEX = { stationDot: 1, userDot: 2, label: 3 };
const ACTIVE_DOT_RADIUS = DOT_RADIUS + 2;

type DotContent = Pick<CanvasMarker, 'width' | 'height' | 'content' | 'contentKey'>;

function dotContent(radius: number, fill: string, border: string, borderWidth: number): DotContent {
  const shape = { flex: 1, borderRadius: radius, borderWidth };
  return {
    width: 2 * radius,
    height: 2 * radius,
    content: <View style={[shape, { backgroundColor: fill, borderColor: border }]} />,
    contentKey: fill + border,
  };
}

export function userDot({ lat, lng }: LatLng, label: string, colours: Colours): CanvasMarker {
  return {
    id: 'user',
    testID: 'driver-dot',
    lat,
    lng,
    zIndex: Z_INDEX.userDot,
    accessibilityLabel: label,
    ...dotContent(USER_DOT_RADIUS, colours.userPosition, colours.onMarker, 3),
  };
}

type OverlayStyle = { activeStationId?: string; textScale: number; colours: Colours };

/** A dot on each station, its label nearby, and the line between the two. */
export function stationOverlay(
  stations: readonly PlacedStation[],
  { activeStationId, textScale, colours }: OverlayStyle,
): StationOverlay {
  const dot = dotContent(DOT_RADIUS, colours.accent, colours.onMarker, 2);
  const activeDot = dotContent(ACTIVE_DOT_RADIUS, colours.onMarker, colours.accent, 4);
  const markers: CanvasMarker[] = [];
  const lines: CanvasLine[] = [];

  for (const each of stations) {
    const { stationId, position, text, label, isLowest, hasCaution, accessibilityLabel } = each;
    const isActive = stationId === activeStationId;
    // By rank, so that a new list reuses the markers and lines of the last.
    const id = text.rank === null ? 'unranked-marker' : `rank-marker-${text.rank}`;
    markers.push({
      id: `${id} dot`,
      lat: position.lat,
      lng: position.lng,
      zIndex: Z_INDEX.stationDot,
      stationId,
      ...(isActive ? activeDot : dot),
    });
    if (!label) continue;

    const drawn = { ...text, form: label.form, textScale, isLowest, hasCaution, isActive };
    lines.push({ id, from: position, to: label.lineEnd });
    markers.push({
      id,
      testID: id,
      ...label.centre,
      ...label.size,
      zIndex: Z_INDEX.label,
      stationId,
      accessibilityLabel,
      isActive,
      content: <PriceLabel {...drawn} colours={colours} />,
      contentKey: JSON.stringify([drawn, colours.accent]),
    });
  }
  return { markers, lines };
}
