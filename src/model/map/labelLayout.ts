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
import { DOT_RADIUS, LabelSpots, lineEndOn, type Scene, type Spot } from './labelSpots';

export { DOT_RADIUS };
export const USER_DOT_RADIUS = 10;

export type LabelRequest = { dot: Point; size: Size; rankOnlySize: Size };

export type Placement = {
  /** The touch target; the pill is drawn just inside it. */
  box: Rect;
  isRankOnly: boolean;
  /** Where the line from the dot meets the pill. */
  lineEnd: Point;
};

/** Work is counted in moves, not timed, so that every device finds the same layout. */
const MOVES = { allFull: 200, startingShrunk: 120, afterEachShrink: 25 };
/** Labels that would cover more of the free space than this cannot be packed around their dots. */
const MAX_COVER = 0.6;

/** A request that is in sight. `full` is null if its whole label fits nowhere, even alone. */
type Label = { index: number; full: LabelSpots | null; rankOnly: LabelSpots };

/**
 * Places a label near each dot, wholly in view and clear of labels, dots and controls. Requests
 * come most important first. A placement is null if its dot is out of sight or nothing fits.
 */
export function layOutLabels(
  requests: readonly LabelRequest[],
  space: MapSpace,
  keepClear: readonly Point[] = [],
): (Placement | null)[] {
  const labels = labelsInSight(requests, space, keepClear);
  const { spots, fullCount } = arrange(labels, space.free.width * space.free.height);

  const placements: (Placement | null)[] = requests.map(() => null);
  spots.forEach((spot, i) => {
    const { index, full } = labels[i]!;
    const { left, top, right, bottom } = spot;
    placements[index] = {
      box: { x: left, y: top, width: right - left, height: bottom - top },
      isRankOnly: !full || i >= fullCount,
      lineEnd: lineEndOn(spot, requests[index]!.dot),
    };
  });
  return placements;
}

/** Shrinks labels from the last, and then drops them from the last, until the rest fit. */
function arrange(labels: readonly Label[], area: number): { spots: Spot[]; fullCount: number } {
  let fullCount = labels.length;
  const wanted = () => labels.map(({ full, rankOnly }, i) => (i < fullCount && full) || rankOnly);
  const cover = () => wanted().reduce((sum, { size }) => sum + size.width * size.height, 0) / area;
  while (fullCount > 0 && cover() > MAX_COVER) fullCount--;

  const search = new LabelSearch(wanted());
  let moves = fullCount === labels.length ? MOVES.allFull : MOVES.startingShrunk;
  while (!search.run(moves)) {
    if (fullCount > 0) search.replace(--fullCount, labels[fullCount]!.rankOnly);
    else search.dropLast();
    moves = MOVES.afterEachShrink;
  }

  // The search is not exhaustive, so it may have left room for a label that it gave up on.
  for (; fullCount < search.spots.length; fullCount++) {
    const { full } = labels[fullCount]!;
    if (full && !search.tryToGrow(fullCount, full)) break;
  }
  return { spots: search.spots, fullCount };
}

function labelsInSight(
  requests: readonly LabelRequest[],
  { free, obstacles }: MapSpace,
  keepClear: readonly Point[],
): Label[] {
  const snap = snapperFor(requests[0]?.dot ?? free);
  const scene: Scene = {
    free: edgesWithin(free),
    blocked: [
      ...obstacles,
      // Snapping moves a dot by up to 1 dp.
      ...requests.map(({ dot }) => squareAround(snap(dot), DOT_RADIUS + 1)),
      ...keepClear.map((dot) => squareAround(snap(dot), USER_DOT_RADIUS + 1)),
    ].map(edgesAround),
  };

  return requests.flatMap(({ dot, size, rankOnlySize }, index) => {
    if (!contains(free, dot) || obstacles.some((obstacle) => contains(obstacle, dot))) return [];
    const full = new LabelSpots(snap(dot), size, scene);
    const rankOnly = new LabelSpots(snap(dot), rankOnlySize, scene);
    if (!rankOnly.fitsAlone) return [];
    return { index, full: full.fitsAlone ? full : null, rankOnly };
  });
}

/**
 * Rounds points by their offset from one of them. A sub-pixel pan then seldom changes anything,
 * where rounding each alone would nearly always move one dot, and with it a crowd of labels.
 */
function snapperFor(origin: Point): (point: Point) => Point {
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
