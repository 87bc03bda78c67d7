import { clamp, type Point, type Size } from './geometry';
import { lineOverlapDepth, overlapDepth, type Edges, type Line } from './labelClash';
import { LABEL } from './labelSize';

export const DOT_RADIUS = 6;

/** What is fixed while labels move: the free part of the map, and the controls and dots in it. */
export type Scene = { free: Edges; blocked: readonly Edges[] };

/** A place where one label fits, other labels aside: its box and the visible part of its line. */
export type Spot = Edges &
  Line & {
    /** The bounds of box and line, to rule out most clashes with one test. */
    bounds: Edges;
    /** How untidy it looks, in units where one dp of extra line costs 1. */
    cost: number;
  };

/**
 * The pill is the rounded rectangle drawn inside a label's box. Its core is the rectangle between
 * the centres of its corners, this far inside the box. Distances are measured to the core.
 */
const CORE_INSET = LABEL.inset + LABEL.cornerRadius;
/** From dot to core. The best distance shows 8 dp of line, and the minimum 5 dp. */
const BEST_DISTANCE = DOT_RADIUS + 8 + LABEL.cornerRadius;
const MIN_DISTANCE = DOT_RADIUS + 5 + LABEL.cornerRadius;

const COST = { below: 3, beside: 4, offCentre: 5, slanted: 10, overDotOrControl: 200 };

/** `dx` and `dy` lead from dot to core. `offCentre` is 0 mid-side and 1 at a corner. */
function shapeCost(dx: number, dy: number, offCentre: number): number {
  const excess = Math.abs(Math.sqrt(dx * dx + dy * dy) - BEST_DISTANCE);
  const angle = dx !== 0 && dy !== 0 ? COST.slanted : offCentre * COST.offCentre;
  const side = dy < 0 ? 0 : dy > 0 ? COST.below : COST.beside;
  // The square makes two middling lines better than a short one and a long one.
  return excess + (excess * excess) / 150 + angle + side;
}

/**
 * One axis of a preset position. `side` puts the core before the dot (-1), around it (0) or
 * after it (1), `gap` away. The edge of the map may push it back by up to `maxPushBack`.
 */
type Step = { side: number; gap: number; maxPushBack: number };

function stepsFor(gaps: readonly number[]): Step[] {
  const outwards = gaps.map((gap, i) => ({
    side: 1,
    gap,
    maxPushBack: gap - (gaps[i - 1] ?? -30),
  }));
  return [
    { side: 0, gap: 0, maxPushBack: 30 },
    ...outwards.flatMap((step) => [{ ...step, side: -1 }, step]),
  ];
}

const STEPS_ACROSS = stepsFor([0, BEST_DISTANCE, 50, 80, 115, 160, 210, 270]);
/** The nearer ones are half a label's height apart, so that neighbours stack in rows. */
const STEPS_DOWN = stepsFor([0, BEST_DISTANCE, 46, 68, 90, 112, 140, 180, 230]);

const PRESET_POSITIONS = STEPS_ACROSS.flatMap((across) =>
  STEPS_DOWN.filter((down) => across.gap + down.gap > 0).map((down) => {
    const offCentre = Math.abs(across.side * down.side);
    const cost = shapeCost(across.side * across.gap, down.side * down.gap, offCentre);
    return { across, down, cost };
  }),
).sort((a, b) => a.cost - b.cost);

/** Where the shortest line from the dot meets the pill, following its rounded corners. */
export function lineEndOn(box: Edges, dot: Point): Point {
  const dx = clamp(dot.x, box.left + CORE_INSET, box.right - CORE_INSET) - dot.x;
  const dy = clamp(dot.y, box.top + CORE_INSET, box.bottom - CORE_INSET) - dot.y;
  const share = 1 - LABEL.cornerRadius / Math.hypot(dx, dy);
  return { x: dot.x + dx * share, y: dot.y + dy * share };
}

/** The positions that one label can take, given the map's edges, dots and controls. */
export class LabelSpots {
  /** The preset spots computed so far, each with a lower bound on its cost. */
  private readonly presets: { spot: Spot; minCost: number }[] = [];
  private positionsTried = 0;
  /** The dots and controls that the line should avoid: all but those at its own start. */
  private readonly lineObstacles: readonly Edges[];

  constructor(
    readonly dot: Point,
    readonly size: Size,
    private readonly scene: Scene,
  ) {
    const centre = { left: dot.x, top: dot.y, right: dot.x, bottom: dot.y };
    this.lineObstacles = scene.blocked.filter((each) => overlapDepth(each, centre) < -2);
  }

  /** Whether the label would fit if it were the only one. */
  get fitsAlone(): boolean {
    return this.presetSpot(0, Infinity) !== null;
  }

  /**
   * The preset spot at `index`, best first, or null once none can cost less than `limit`. They are
   * computed on demand, since most labels take one of their first few.
   */
  presetSpot(index: number, limit: number): Spot | null {
    while (index >= this.presets.length && this.positionsTried < PRESET_POSITIONS.length) {
      this.tryNextPosition();
    }
    const entry = this.presets[index];
    return entry && entry.minCost < limit ? entry.spot : null;
  }

  /** The spot at this top left corner, pushed inside the map. Null if blocked or over `limit`. */
  at(x: number, y: number, limit: number): Spot | null {
    const { dot, lineObstacles } = this;
    const { width, height } = this.size;
    const { free, blocked } = this.scene;
    const left = clamp(x, free.left, free.right - width);
    const top = clamp(y, free.top, free.bottom - height);
    const right = left + width;
    const bottom = top + height;
    if (width > free.right - free.left || height > free.bottom - free.top) return null;

    const dx = clamp(dot.x, left + CORE_INSET, right - CORE_INSET) - dot.x;
    const dy = clamp(dot.y, top + CORE_INSET, bottom - CORE_INSET) - dot.y;
    const distance = Math.sqrt(dx * dx + dy * dy);
    const offCentre =
      dx === 0
        ? Math.abs(left + right - 2 * dot.x) / (width - 2 * CORE_INSET)
        : Math.abs(top + bottom - 2 * dot.y) / (height - 2 * CORE_INSET);
    const cost = shapeCost(dx, dy, offCentre);
    if (distance < MIN_DISTANCE || cost >= limit) return null;

    for (let i = 0; i < blocked.length; i++) {
      const b = blocked[i]!;
      if (left < b.right && b.left < right && top < b.bottom && b.top < bottom) return null;
    }

    const start = DOT_RADIUS / distance;
    const end = 1 - LABEL.cornerRadius / distance;
    const spot: Spot = {
      left,
      top,
      right,
      bottom,
      x1: Math.round(dot.x + dx * start),
      y1: Math.round(dot.y + dy * start),
      x2: Math.round(dot.x + dx * end),
      y2: Math.round(dot.y + dy * end),
      length: Math.round(distance * (end - start)),
      bounds: {
        left: Math.min(left, dot.x) - 1,
        top: Math.min(top, dot.y) - 1,
        right: Math.max(right, dot.x) + 1,
        bottom: Math.max(bottom, dot.y) + 1,
      },
      cost,
    };
    for (let i = 0; i < lineObstacles.length; i++) {
      if (lineOverlapDepth(spot, lineObstacles[i]!, 0) > 0) spot.cost += COST.overDotOrControl;
    }
    return spot;
  }

  private tryNextPosition(): void {
    const { across, down, cost } = PRESET_POSITIONS[this.positionsTried++]!;
    const { width, height } = this.size;
    const { free } = this.scene;
    const x = startOf(across, this.dot.x, width);
    if (x < free.left - across.maxPushBack || x + width > free.right + across.maxPushBack) return;
    const y = startOf(down, this.dot.y, height);
    if (y < free.top - down.maxPushBack || y + height > free.bottom + down.maxPushBack) return;

    const spot = this.at(x, y, Infinity);
    if (spot) this.presets.push({ spot, minCost: cost });
  }
}

function startOf({ side, gap }: Step, dot: number, length: number): number {
  return Math.round(dot - length / 2 + side * (length / 2 - CORE_INSET + gap));
}
