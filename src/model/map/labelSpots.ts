import { clamp, overlaps, type Point, type Rect, type Size } from './geometry';
import { LABEL } from './labelSize';
import { cutsThrough, leaderLine, type LeaderLine } from './leaderLine';

/** What stays put while labels move. */
export type Scene = { free: Rect; blocked: readonly Rect[] };

/** A place where one label fits, other labels aside. */
export type Spot = {
  box: Rect;
  line: LeaderLine;
  /** The bounds of box and line, to rule out most clashes with one test. */
  reach: Rect;
  /** How untidy it looks, in dp of line. */
  cost: number;
  /** No later spot of the same label costs less than this. */
  floor: number;
};

/** A label's spots, best first, and undefined past the last. */
export type Spots = (index: number) => Spot | undefined;

/**
 * One axis of a position relative to the dot: `lean` slides the label along its own length, from
 * -1 (wholly before the dot) to 1 (wholly after), and `shift` then moves it further, in dp.
 */
type Step = { lean: number; shift: number; slack: number };

const CORE = LABEL.inset + LABEL.cornerRadius;
/** The shift at which a line shows clearly between dot and pill. */
const STEM = 24;
const SHIFTS = [12, STEM, 35, 46, 57, 68, 90, 112, 134, 156, 190, 230];
const COVERED_LINE_COST = 90;

function stepsAlong(leans: number[]): Step[] {
  const steps = [
    ...leans.map((lean) => ({ lean, shift: 0, slack: 16 })),
    ...SHIFTS.map((shift, i) => ({ lean: 1, shift, slack: shift - (SHIFTS[i - 1] ?? 0) })),
  ];
  return [
    { lean: 0, shift: 0, slack: 16 },
    ...steps.flatMap((step) => [{ ...step, lean: -step.lean, shift: -step.shift }, step]),
  ];
}

function costOf(across: Step, down: Step): number {
  const length = Math.hypot(across.shift, down.shift) - STEM;
  const slant = across.shift !== 0 && down.shift !== 0 ? 8 : 0;
  const offCentre = 4 * Math.min(Math.abs(across.lean), Math.abs(down.lean));
  const side = down.shift < 0 ? 0 : down.shift > 0 ? 3 : 4;
  // The square makes two middling lines better than a short one and a long one.
  return length + length ** 2 / 100 + slant + offCentre + side;
}

const POSITIONS = stepsAlong([0.5, 1])
  .flatMap((across) => stepsAlong([1]).map((down) => ({ across, down })))
  .filter(({ across, down }) => Math.hypot(across.shift, down.shift) >= STEM)
  .map(({ across, down }) => ({ across, down, cost: costOf(across, down) }))
  .sort((a, b) => a.cost - b.cost);

/** Spots are worked out on demand, since most labels take one of their first few. */
export function spotsAround(dot: Point, size: Size, { free, blocked }: Scene): Spots {
  const { width, height } = size;
  if (width > free.width || height > free.height) return () => undefined;

  // A line cannot avoid a dot that its own dot overlaps.
  const own = { x: dot.x - 2, y: dot.y - 2, width: 4, height: 4 };
  const avoidable = blocked.filter((rect) => !overlaps(rect, own));
  const spots: Spot[] = [];
  let tried = 0;

  function tryPosition({ across, down, cost: floor }: (typeof POSITIONS)[number]): void {
    const wantedX = Math.round(dot.x - width / 2 + across.lean * (width / 2 - CORE) + across.shift);
    const x = clamp(wantedX, free.x, free.x + free.width - width);
    if (Math.abs(x - wantedX) > across.slack) return;
    const wantedY = Math.round(dot.y - height / 2 + down.lean * (height / 2 - CORE) + down.shift);
    const y = clamp(wantedY, free.y, free.y + free.height - height);
    if (Math.abs(y - wantedY) > down.slack) return;

    const box = { x, y, width, height };
    for (let i = 0; i < blocked.length; i++) if (overlaps(box, blocked[i]!)) return;

    const line = leaderLine(dot, box);
    let cost = floor;
    for (let i = 0; i < avoidable.length; i++) {
      const rect = avoidable[i]!;
      if (overlaps(line, rect) && cutsThrough(line, rect)) cost += COVERED_LINE_COST;
    }
    const left = Math.min(x, dot.x);
    const top = Math.min(y, dot.y);
    const reach = {
      x: left,
      y: top,
      width: Math.max(x + width, dot.x) - left,
      height: Math.max(y + height, dot.y) - top,
    };
    spots.push({ box, line, reach, cost, floor });
  }

  return (index) => {
    while (index >= spots.length && tried < POSITIONS.length) tryPosition(POSITIONS[tried++]!);
    return spots[index];
  };
}
