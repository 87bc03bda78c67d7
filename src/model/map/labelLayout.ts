import {
  contains,
  squareAround,
  type MapSpace,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import type { Edges } from './labelClash';
import { LabelSearch } from './labelSearch';
import { LABEL_FORMS, type LabelForm } from './labelSize';
import { DOT_RADIUS, LabelSpots, lineEndOn, type Scene, type Spot } from './labelSpots';

export { DOT_RADIUS };
export const USER_DOT_RADIUS = 10;

export type LabelRequest = { dot: Point; sizes: Record<LabelForm, Size> };

export type Placement = {
  /** The touch target; the pill is drawn just inside it. */
  box: Rect;
  form: LabelForm;
  /** Where the line from the dot meets the pill. */
  lineEnd: Point;
};

/** Work is counted in moves, not timed, so that every device finds the same layout. */
const MOVES = { allFull: 200, startingShrunk: 120, afterEachShrink: 25 };
/** Labels that would cover more of the free space than this cannot be packed around their dots. */
const MAX_COVERAGE = 0.6;

type Option = { form: LabelForm; spots: LabelSpots };
/** A request whose dot is visible. `option` gives the first form that fits, from `level` on. */
type Label = { index: number; option: (level: number) => Option };

/**
 * Places a label near each dot, wholly in view and clear of labels, dots and controls. Requests
 * come most important first. A placement is null if its dot is hidden or nothing fits.
 */
export function layOutLabels(
  requests: readonly LabelRequest[],
  space: MapSpace,
  keepClear: readonly Point[] = [],
): (Placement | null)[] {
  const labels = visibleLabels(requests, space, keepClear);
  const placements: (Placement | null)[] = requests.map(() => null);
  arrange(labels, space.free.width * space.free.height).forEach(({ spot, form }, i) => {
    const { index } = labels[i]!;
    const { left, top, right, bottom } = spot;
    placements[index] = {
      box: { x: left, y: top, width: right - left, height: bottom - top },
      form,
      lineEnd: lineEndOn(spot, requests[index]!.dot),
    };
  });
  return placements;
}

/**
 * Shrinks one label at a time, from the last, until all fit. Every label loses its name before any
 * loses its price. If ranks alone do not fit either, labels are dropped from the last.
 */
function arrange(labels: readonly Label[], area: number): { spot: Spot; form: LabelForm }[] {
  const count = labels.length;
  const maxShrinks = count * (LABEL_FORMS.length - 1);
  let shrinks = 0;
  const optionOf = (i: number, after = shrinks): Option =>
    labels[i]!.option(Math.floor((after + i) / count));
  const labelToShrink = (shrink: number): number => count - 1 - (shrink % count);
  const currentSpots = (): LabelSpots[] => labels.map((_, i) => optionOf(i).spots);
  const coverage = () =>
    currentSpots().reduce((sum, { size }) => sum + size.width * size.height, 0) / area;
  while (shrinks < maxShrinks && coverage() > MAX_COVERAGE) shrinks++;

  const search = new LabelSearch(currentSpots());
  let moves = shrinks === 0 ? MOVES.allFull : MOVES.startingShrunk;
  while (!search.run(moves)) {
    if (shrinks < maxShrinks) {
      const i = labelToShrink(shrinks++);
      search.replace(i, optionOf(i).spots);
    } else search.dropLast();
    moves = MOVES.afterEachShrink;
  }

  // The search is not exhaustive, so it may have left room to undo the last shrinks.
  for (; shrinks > 0; shrinks--) {
    const i = labelToShrink(shrinks - 1);
    if (i >= search.spots.length || !search.tryToGrow(i, optionOf(i, shrinks - 1).spots)) break;
  }
  return search.spots.map((spot, i) => ({ spot, form: optionOf(i).form }));
}

function visibleLabels(
  requests: readonly LabelRequest[],
  { free, obstacles }: MapSpace,
  keepClear: readonly Point[],
): Label[] {
  const snap = createPixelSnapper(requests[0]?.dot ?? free);
  const scene: Scene = {
    free: edgesWithin(free),
    blocked: [
      ...obstacles,
      // Snapping moves a dot by up to 1 dp.
      ...requests.map(({ dot }) => squareAround(snap(dot), DOT_RADIUS + 1)),
      ...keepClear.map((dot) => squareAround(snap(dot), USER_DOT_RADIUS + 1)),
    ].map(edgesAround),
  };

  return requests.flatMap(({ dot, sizes }, index) => {
    if (!contains(free, dot) || obstacles.some((obstacle) => contains(obstacle, dot))) return [];
    const options = LABEL_FORMS.map((form) => ({
      form,
      spots: new LabelSpots(snap(dot), sizes[form], scene),
    }));
    const fitting = (level: number) => options.slice(level).find(({ spots }) => spots.fitsAlone);
    const smallest = fitting(options.length - 1);
    return smallest ? { index, option: (level: number) => fitting(level) ?? smallest } : [];
  });
}

/**
 * Rounds each point's offset from `origin`, so that a sub-pixel pan keeps the dots' relative
 * positions. Rounding each point alone would shift some dots by 1 dp, and rearrange the labels.
 */
function createPixelSnapper(origin: Point): (point: Point) => Point {
  return ({ x, y }) => ({
    x: Math.round(origin.x) + Math.round(x - origin.x),
    y: Math.round(origin.y) + Math.round(y - origin.y),
  });
}

function edgesAround({ x, y, width, height }: Rect): Edges {
  const { ceil, floor } = Math;
  return { left: floor(x), top: floor(y), right: ceil(x + width), bottom: ceil(y + height) };
}

function edgesWithin({ x, y, width, height }: Rect): Edges {
  const { ceil, floor } = Math;
  return { left: ceil(x), top: ceil(y), right: floor(x + width), bottom: floor(y + height) };
}
