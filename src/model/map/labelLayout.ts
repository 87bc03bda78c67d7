import {
  contains,
  squareAround,
  type MapSpace,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import { arrange } from './labelSearch';
import { spotsAround } from './labelSpots';
import { DOT_RADIUS, DRIVER_DOT_RADIUS, leaderLine } from './leaderLine';

export { DOT_RADIUS, DRIVER_DOT_RADIUS };

export type LabelRequest = { dot: Point; size: Size; rankOnlySize: Size };

export type Placement = {
  /** The touch target; the pill is drawn just inside it. */
  box: Rect;
  isRankOnly: boolean;
  /** Where the line from the dot meets the pill. */
  lineEnd: Point;
};

export function layOutLabels(
  requests: readonly LabelRequest[],
  space: MapSpace,
  keepClear: readonly Point[] = [],
): (Placement | null)[] {
  const shown = requests.filter(
    ({ dot }) => contains(space.free, dot) && !space.obstacles.some((rect) => contains(rect, dot)),
  );
  const blocked = [
    ...space.obstacles,
    ...requests.map(({ dot }) => squareAround(dot, DOT_RADIUS + 1)),
    ...keepClear.map((dot) => squareAround(dot, DRIVER_DOT_RADIUS + 1)),
  ];
  const scene = { free: space.free, blocked };
  const labels = shown.map(({ dot, size }) => spotsAround(dot, size, scene));
  let full = shown.length;
  let spots;
  while (!(spots = arrange(labels, 30))) {
    const last = shown[--full];
    if (last) labels[full] = spotsAround(last.dot, last.rankOnlySize, scene);
    else labels.pop();
  }
  return requests.map((request) => {
    const index = shown.indexOf(request);
    const box = spots[index]?.box;
    return box
      ? { box, isRankOnly: index >= full, lineEnd: leaderLine(request.dot, box).to }
      : null;
  });
}
