import type { ReactElement } from 'react';

import type { LatLng } from '@/model/geo';
import type { Camera } from '@/model/map/camera';
import type { Size } from '@/model/map/geometry';

/** Drawn centred on `lat` and `lng`. Flat, so that two can be compared cheaply. */
export type CanvasMarker = LatLng &
  Size & {
    id: string;
    /** The same for as long as `id` is: a phone's map mishandles a marker that changes order. */
    zIndex: number;
    content: ReactElement;
    /** Changes whenever anything that `content` draws does. */
    contentKey: string;
    /** The station that a tap opens. */
    stationId?: string;
    /** A marker without one repeats another, and is hidden from screen readers. */
    accessibilityLabel?: string;
    testID?: string;
    isActive?: boolean;
  };

/** Joins a station's dot to its label. */
export type CanvasLine = { id: string; from: LatLng; to: LatLng };

export type StationOverlay = { markers: readonly CanvasMarker[]; lines: readonly CanvasLine[] };

/** What the phone map and the browser preview both draw. */
export type MapCanvasProps = {
  /** The map goes here whenever this changes. */
  camera: Camera;
  view: Size;
  /** The height under the top controls, and under the sheet. */
  padding: { top: number; bottom: number };
  reduceMotion: boolean;
  outlinedArea: string | null;
  /** Null while there is no station to show. */
  stations: StationOverlay | null;
  userMarker: CanvasMarker | null;
  onStationPress: (stationId: string) => void;
  /** A pan or pinch has settled. */
  onUserMove: (camera: Camera) => void;
};

/** A line in a casing of the opposite shade reads on any map. */
export const LINE_STROKES = [
  { colour: 'screen', width: 3.5 },
  { colour: 'ink', width: 1.5 },
] as const;

export const OUTLINE_WIDTH = 1.5;
