import type { ReactElement } from 'react';

import type { LatLng } from '@/model/geo';
import type { Camera } from '@/model/map/camera';
import type { Size } from '@/model/map/geometry';

/** Drawn centred on its position. */
export type CanvasMarker = {
  id: string;
  position: LatLng;
  size: Size;
  layer: number;
  /** Changes whenever anything that `content` draws does. */
  look: string;
  content: ReactElement;
  onPress?: () => void;
  /** A marker without these repeats another, and is hidden from screen readers. */
  spoken?: string;
  testID?: string;
  isOpen?: boolean;
};

export type CanvasLine = { id: string; ends: readonly [LatLng, LatLng] };

/** What the phone map and the browser preview both draw. */
export type MapCanvasProps = {
  /** The map goes here whenever this changes. */
  camera: Camera;
  view: Size;
  /** The height under the top controls, and under the sheet. */
  padding: { top: number; bottom: number };
  reduceMotion: boolean;
  outlinedArea: string | null;
  lines: readonly CanvasLine[];
  markers: readonly CanvasMarker[];
  /** A pan or pinch has settled. */
  onUserMove: (camera: Camera) => void;
};

/** A line in a casing of the opposite shade reads on any map. */
export const LINE_STROKES = [
  { colour: 'screen', width: 3.5 },
  { colour: 'ink', width: 1.5 },
] as const;

export const OUTLINE_WIDTH = 1.5;
