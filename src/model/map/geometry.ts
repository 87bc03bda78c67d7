/** Screen geometry, in dp from the map's top left corner. */
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

export type MapSpace = {
  /** The whole map. */
  view: Size;
  /** The part that the top controls and the sheet leave uncovered. */
  free: Rect;
  /** Controls that intrude into `free`. */
  obstacles: readonly Rect[];
};

export function clamp(value: number, min: number, max: number): number {
  return value < min ? min : value > max ? max : value;
}

export function middleOf({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Moves every side outwards, or inwards if `by` is negative. */
export function grow({ x, y, width, height }: Rect, by: number): Rect {
  return { x: x - by, y: y - by, width: width + 2 * by, height: height + 2 * by };
}

export function squareAround({ x, y }: Point, radius: number): Rect {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function contains(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

/** Rects that only touch do not overlap. */
export function overlaps(a: Rect, b: Rect): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

export function nearestPointIn(rect: Rect, { x, y }: Point): Point {
  return { x: clamp(x, rect.x, rect.x + rect.width), y: clamp(y, rect.y, rect.y + rect.height) };
}

export function distanceBetween(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y));
}

/** The largest rects within `frame` that miss every obstacle. They may overlap one another. */
export function clearPartsOf(frame: Rect, obstacles: readonly Rect[]): Rect[] {
  const obstacle = obstacles.find((each) => overlaps(frame, each));
  if (!obstacle) return [frame];

  const right = obstacle.x + obstacle.width;
  const bottom = obstacle.y + obstacle.height;
  const others = obstacles.filter((each) => each !== obstacle);
  return [
    { ...frame, width: obstacle.x - frame.x },
    { ...frame, height: obstacle.y - frame.y },
    { ...frame, x: right, width: frame.x + frame.width - right },
    { ...frame, y: bottom, height: frame.y + frame.height - bottom },
  ]
    .filter((part) => part.width >= 0 && part.height >= 0)
    .flatMap((part) => clearPartsOf(part, others));
}
