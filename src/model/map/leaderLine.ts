import { clamp, type Point, type Rect } from './geometry';
import { LABEL } from './labelSize';

export const DOT_RADIUS = 6;
export const DRIVER_DOT_RADIUS = 10;

/** The visible part of the line from a dot to its label. As a rect, it is the line's bounds. */
export type LeaderLine = Rect & { from: Point; to: Point; length: number };

/** Runs from the dot's rim to the nearest point of the pill, following its rounded corners. */
export function leaderLine(dot: Point, box: Rect): LeaderLine {
  // A pill is every point within the corner radius of a smaller, square-cornered rect.
  const core = LABEL.inset + LABEL.cornerRadius;
  const dx = clamp(dot.x, box.x + core, box.x + box.width - core) - dot.x;
  const dy = clamp(dot.y, box.y + core, box.y + box.height - core) - dot.y;
  const toCore = Math.sqrt(dx * dx + dy * dy);
  const start = DOT_RADIUS / toCore;
  const end = 1 - LABEL.cornerRadius / toCore;
  const from = { x: dot.x + dx * start, y: dot.y + dy * start };
  const to = { x: dot.x + dx * end, y: dot.y + dy * end };
  return {
    x: dx < 0 ? to.x : from.x,
    y: dy < 0 ? to.y : from.y,
    width: Math.abs(to.x - from.x),
    height: Math.abs(to.y - from.y),
    from,
    to,
    length: toCore * (end - start),
  };
}

/** Whether a line whose bounds overlap the rect also runs through it. */
export function cutsThrough({ from, to, width, height }: LeaderLine, rect: Rect): boolean {
  const side =
    (to.x - from.x) * (rect.y + rect.height / 2 - from.y) -
    (to.y - from.y) * (rect.x + rect.width / 2 - from.x);
  return 2 * Math.abs(side) < width * rect.height + height * rect.width;
}

/** Whether two lines cross, or come close enough to read as one. */
export function tangles(a: LeaderLine, b: LeaderLine): boolean {
  return straddles(a, b) && straddles(b, a);
}

const LINE_CLEARANCE = 1.5;

function straddles({ from, to, length }: LeaderLine, other: LeaderLine): boolean {
  const dx = (to.x - from.x) / length;
  const dy = (to.y - from.y) / length;
  const start = dx * (other.from.y - from.y) - dy * (other.from.x - from.x);
  const end = dx * (other.to.y - from.y) - dy * (other.to.x - from.x);
  return (
    (start < LINE_CLEARANCE || end < LINE_CLEARANCE) &&
    (start > -LINE_CLEARANCE || end > -LINE_CLEARANCE)
  );
}
