import type { Point } from './geometry';

// The search runs these thousands of times, so shapes are flat and in whole dp.
export type Edges = { left: number; top: number; right: number; bottom: number };
export type Line = { x1: number; y1: number; x2: number; y2: number; length: number };

/** A line that passes closer than this to a box seems to belong to it. */
const LINE_CLEARANCE = 1;

/** How far one box must move to clear the other; zero or less if it is clear. */
export function overlapDepth(a: Edges, b: Edges): number {
  return Math.min(a.right - b.left, b.right - a.left, a.bottom - b.top, b.bottom - a.top);
}

/** How far a box must move, at right angles to the line, to clear it; zero if it is clear. */
export function lineOverlapDepth(
  line: Line,
  box: Edges,
  clearance: number = LINE_CLEARANCE,
): number {
  const { x1, y1, x2, y2 } = line;
  const left = box.left - clearance;
  const right = box.right + clearance;
  if ((x1 <= left && x2 <= left) || (x1 >= right && x2 >= right)) return 0;
  const top = box.top - clearance;
  const bottom = box.bottom + clearance;
  if ((y1 <= top && y2 <= top) || (y1 >= bottom && y2 >= bottom)) return 0;

  const halfSpan = (Math.abs(x2 - x1) * (bottom - top) + Math.abs(y2 - y1) * (right - left)) / 2;
  const offCentre = Math.abs(sideOf(line, (left + right) / 2, (top + bottom) / 2));
  return Math.max(0, halfSpan - offCentre) / line.length;
}

/** Whether two lines cross, or run so close together that they read as one. */
export function linesCross(a: Line, b: Line): boolean {
  return straddles(a, b) && straddles(b, a);
}

/** The shortest shifts, one across and one down, that take `box` off `other`. */
export function shiftsOffBox(box: Edges, other: Edges): Point[] {
  return [
    { x: box.left < other.left ? other.left - box.right : other.right - box.left, y: 0 },
    { x: 0, y: box.top < other.top ? other.top - box.bottom : other.bottom - box.top },
  ];
}

/** The shortest shifts, across and down, that take `box` off the line. */
export function shiftsOffLine(box: Edges, line: Line): Point[] {
  const side = sideOf(line, (box.left + box.right) / 2, (box.top + box.bottom) / 2) > 0 ? 1 : -1;
  const area = lineOverlapDepth(line, box) * line.length;
  const shiftFor = (run: number) => side * Math.sign(run) * Math.ceil(area / Math.abs(run));
  const shifts: Point[] = [];
  if (line.y1 !== line.y2) shifts.push({ x: shiftFor(line.y1 - line.y2), y: 0 });
  if (line.x1 !== line.x2) shifts.push({ x: 0, y: shiftFor(line.x2 - line.x1) });
  return shifts;
}

/** A point's signed distance from the line, times the line's length. */
function sideOf({ x1, y1, x2, y2 }: Line, x: number, y: number): number {
  return (x2 - x1) * (y - y1) - (y2 - y1) * (x - x1);
}

/** Whether `other` comes within 1 dp of the endless line through `line`. */
function straddles(line: Line, other: Line): boolean {
  const start = sideOf(line, other.x1, other.y1) / line.length;
  const end = sideOf(line, other.x2, other.y2) / line.length;
  if ((start >= 1 && end >= 1) || (start <= -1 && end <= -1)) return false;
  if (Math.abs(start) >= 1 || Math.abs(end) >= 1) return true;
  // Lines along one axis are harmless when they lead away from each other.
  const dx = line.x2 - line.x1;
  const dy = line.y2 - line.y1;
  return dx * (other.x2 - other.x1) + dy * (other.y2 - other.y1) > 0;
}
