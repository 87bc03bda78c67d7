import { memoize } from '@/utils/memoize';

import type { LatLng } from '../geo';
import { toLatLng, toScreen, type Camera } from './camera';
import { middleOf, type MapSpace, type Size } from './geometry';
import { layOutLabels } from './labelLayout';
import { labelSizes, type LabelForm, type LabelText } from './labelSize';

export type LabelScene = {
  camera: Camera;
  space: MapSpace;
  userPosition?: LatLng;
  textScale: number;
};

export type PlacedLabel = { centre: LatLng; size: Size; form: LabelForm; lineEnd: LatLng };

const MAX_CACHED_LAYOUTS = 20;

/** The search is the costliest part of drawing a list, and drivers often return to a recent view. */
const cachedLayout = memoize(
  (json: string) => layOutLabels(...(JSON.parse(json) as Parameters<typeof layOutLabels>)),
  MAX_CACHED_LAYOUTS,
);

/**
 * Where each station's label goes on the map, or null if the station is out of view. Earlier
 * stations keep their full label longer when room runs out.
 */
export function placeLabels(
  stations: readonly { position: LatLng; text: LabelText }[],
  { camera, space, userPosition, textScale }: LabelScene,
): (PlacedLabel | null)[] {
  const { view } = space;
  const requests = stations.map(({ position, text }) => ({
    dot: toScreen(camera, view, position),
    sizes: labelSizes(text, textScale),
  }));
  const keepClear = userPosition ? [toScreen(camera, view, userPosition)] : [];
  return cachedLayout(JSON.stringify([requests, space, keepClear])).map(
    (placed) =>
      placed && {
        centre: toLatLng(camera, view, middleOf(placed.box)),
        size: { width: placed.box.width, height: placed.box.height },
        form: placed.form,
        lineEnd: toLatLng(camera, view, placed.lineEnd),
      },
  );
}
