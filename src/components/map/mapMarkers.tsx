import { View } from 'react-native';

import type { LatLng } from '@/model/geo';
import { DOT_RADIUS, USER_DOT_RADIUS } from '@/model/map/labelLayout';
import type { Colours } from '@/theme/palette';

import type { CanvasMarker } from './canvas/canvasProps';
import type { Pin } from './hooks/useMapPins';
import { PriceLabel } from './PriceLabel';

const LAYER = { userPosition: 1, dot: 2, openDot: 3, label: 4 };
const OPEN_DOT_GROWTH = 2;

type Drawn = Pick<CanvasMarker, 'size' | 'look' | 'content'>;

function disc(radius: number, fill: string, edge: string, borderWidth: number): Drawn {
  const style = { flex: 1, borderRadius: radius, borderWidth };
  return {
    size: { width: 2 * radius, height: 2 * radius },
    look: fill + edge,
    content: <View style={[style, { backgroundColor: fill, borderColor: edge }]} />,
  };
}

export function userMarker(position: LatLng, spoken: string, colours: Colours): CanvasMarker {
  const drawn = disc(USER_DOT_RADIUS, colours.userPosition, colours.onMarker, 3);
  return {
    id: 'userPosition',
    testID: 'driver-dot',
    position,
    layer: LAYER.userPosition,
    spoken,
    ...drawn,
  };
}

type PinScene = { openId?: string; colours: Colours; onOpen: (stationId: string) => void };

/** A dot on the station itself, and its label nearby. */
export function pinMarkers(pin: Pin, { openId, colours, onOpen }: PinScene): CanvasMarker[] {
  const { station, text, label, spoken } = pin;
  const isOpen = station.id === openId;
  const onPress = (): void => onOpen(station.id);
  // By rank, so that a new list reuses the markers of the last.
  const id = text.rank === null ? 'unranked-marker' : `rank-marker-${text.rank}`;

  const dot: CanvasMarker = {
    id: `${id} dot`,
    position: station,
    layer: isOpen ? LAYER.openDot : LAYER.dot,
    onPress,
    ...(isOpen
      ? disc(DOT_RADIUS + OPEN_DOT_GROWTH, colours.onMarker, colours.accent, 4)
      : disc(DOT_RADIUS, colours.accent, colours.onMarker, 2)),
  };
  if (!label) return [dot];

  const { position, size, textScale, isRankOnly } = label;
  const drawn = { ...text, textScale, isRankOnly, isOpen };
  const look = JSON.stringify([drawn, colours.accent]);
  const content = <PriceLabel {...drawn} colours={colours} />;
  const layer = LAYER.label;
  return [dot, { id, testID: id, position, size, layer, look, content, onPress, spoken, isOpen }];
}
