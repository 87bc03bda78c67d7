import type { Point } from './geometry';
import {
  linesCross,
  lineOverlapDepth,
  overlapDepth,
  shiftsOffBox,
  shiftsOffLine,
} from './labelClash';
import type { LabelSpots, Spot } from './labelSpots';

/** What a clash with one other label costs. All costs are in dp: 1 is as bad as 1 dp more line. */
type Penalty = { overlap: number; line: number };
/** `penalties` has an entry for each label, in order. */
type Label = { spots: LabelSpots; spot: Spot; penalties: Penalty[] };

const FIRST_PENALTY = 10;
const OVERLAP_GROWTH = 1.9;
const LINE_GROWTH = 2;
/** Overlap penalties have no cap, so they eventually outweigh any clash of lines. */
const MAX_LINE_PENALTY = 1000;
/** Lowers that cap if boxes still overlap when only this share of the moves is left. */
const URGENT = { movesLeft: 0.3, maxLinePenalty: 30 };
/** The final cost of a line that crosses another line, or passes under a label. */
const LINE_CLASH_COST = 300;
const MAX_SLIDES = 3;
/** Small moves to try when a label's own line runs under another label. */
const STEP = 8;
const STEPS: readonly Point[] = [
  { x: STEP, y: 0 },
  { x: -STEP, y: 0 },
  { x: 0, y: STEP },
  { x: 0, y: -STEP },
];

/**
 * A local search for the labels' positions. Each label takes its lowest-cost spot, even if that
 * clashes with another label. The penalty for a clash then grows every round, until one of the two
 * moves away. A single greedy pass would let the first labels take the room that the last ones need.
 */
export class LabelSearch {
  private readonly labels: Label[] = [];

  /** Every label, in order of importance, must have at least one spot. */
  constructor(all: readonly LabelSpots[]) {
    all.forEach((spots, index) => {
      // A clash costs the less important label more, so that one moves first.
      const first = FIRST_PENALTY + index / 2;
      const penalties = all.map(() => ({ overlap: first, line: first }));
      this.labels.push({ spots, spot: spots.presetSpot(0, Infinity)!, penalties });
      this.move(this.labels[index]!);
    });
  }

  get spots(): Spot[] {
    return this.labels.map(({ spot }) => spot);
  }

  replace(index: number, spots: LabelSpots): void {
    const label = this.labels[index]!;
    label.spots = spots;
    label.spot = spots.presetSpot(0, Infinity)!;
    this.move(label);
  }

  dropLast(): void {
    this.labels.pop();
  }

  /** After a successful run, replaces a label only if it fits with no other label moving. */
  tryToGrow(index: number, spots: LabelSpots): boolean {
    const before = { ...this.labels[index]! };
    this.replace(index, spots);
    const label = this.labels[index]!;
    const fits = this.costOf(label, label.spot, Infinity) < Infinity;
    if (!fits) this.labels[index] = before;
    return fits;
  }

  /** Searches for up to `moves` moves, and keeps the best layout without overlaps. False if none. */
  run(moves: number): boolean {
    let best: Spot[] | null = null;
    let bestCost = Infinity;
    for (let movesLeft = moves; ;) {
      const isUrgent = !best && movesLeft < moves * URGENT.movesLeft;
      const { cost, clashing } = this.scoreAndPenalize(
        isUrgent ? URGENT.maxLinePenalty : MAX_LINE_PENALTY,
      );
      if (cost < bestCost) {
        best = this.spots;
        bestCost = cost;
      }
      if (clashing.length === 0 || movesLeft <= 0) break;

      this.swapCrossed(clashing);
      let moved = 0;
      for (const label of clashing.reverse()) {
        const isClear = this.costOf(label, label.spot, Infinity) === label.spot.cost;
        if (isClear) continue;
        this.move(label);
        moved++;
      }
      movesLeft -= Math.max(moved, 1);
    }
    if (best) this.finalize(best);
    return best !== null;
  }

  /** Scores the arrangement, and raises the penalty of every clash in it. */
  private scoreAndPenalize(maxLinePenalty: number): { cost: number; clashing: Label[] } {
    let cost = 0;
    const clashing: Label[] = [];
    for (const label of this.labels) {
      let clashes = false;
      cost += label.spot.cost;
      for (let i = 0; i < this.labels.length; i++) {
        const other = this.labels[i]!;
        if (other === label) continue;
        const penalty = label.penalties[i]!;
        penalty.line = Math.min(penalty.line, maxLinePenalty);
        if (overlapDepth(label.spot.bounds, other.spot.bounds) <= 0) continue;
        if (overlapDepth(label.spot, other.spot) > 0) {
          penalty.overlap *= OVERLAP_GROWTH;
          cost = Infinity;
        } else if (lineClash(label.spot, other.spot) > 0) {
          penalty.line = Math.min(penalty.line * LINE_GROWTH, maxLinePenalty);
          cost += LINE_CLASH_COST / 2;
        } else continue;
        clashes = true;
      }
      if (clashes) clashing.push(label);
    }
    return { cost, clashing };
  }

  /** Two labels with crossed lines are best swapped, which neither can do by moving alone. */
  private swapCrossed(clashing: readonly Label[]): void {
    clashing.forEach((a, index) => {
      for (const b of clashing.slice(0, index)) {
        const spotA = a.spot;
        const spotB = b.spot;
        if (overlapDepth(spotA, spotB) > 0 || lineClash(spotA, spotB) === 0) continue;

        const before = this.costOf(a, spotA, Infinity) + this.costOf(b, spotB, Infinity);
        const offset = Math.round((a.spots.size.width - b.spots.size.width) / 2);
        const newA = a.spots.at(spotB.left - offset, spotB.top, before);
        const newB = b.spots.at(spotA.left + offset, spotA.top, before);
        if (!newA || !newB) continue;

        a.spot = newA;
        b.spot = newB;
        if (this.costOf(a, newA, before) + this.costOf(b, newB, before) < before) continue;
        a.spot = spotA;
        b.spot = spotB;
      }
    });
  }

  /** Slides the label from its current spot and from its best preset, and takes the better. */
  private move(label: Label): void {
    const nearby = this.slide(label, label.spot);
    // A preset that costs up to twice as much may still win after its own slide.
    let costLimit = nearby.cost * 2;
    let best: Spot | null = null;
    for (let i = 0, spot; (spot = label.spots.presetSpot(i, costLimit)); i++) {
      const cost = this.costOf(label, spot, costLimit);
      if (cost < costLimit) {
        costLimit = cost;
        best = spot;
      }
    }
    const jump = best && this.slide(label, best);
    label.spot = jump && jump.cost < nearby.cost ? jump.spot : nearby.spot;
  }

  /** Shifts a spot just clear of its clashes, which finds the gaps between the presets. */
  private slide(label: Label, start: Spot): { spot: Spot; cost: number } {
    let spot = start;
    let cost = this.costOf(label, spot, Infinity);
    for (let i = 0; i < MAX_SLIDES && cost > spot.cost; i++) {
      const from = spot;
      for (const other of this.labels) {
        if (other === label) continue;
        for (const { x, y } of escapeShifts(from, other.spot)) {
          const next = label.spots.at(from.left + x, from.top + y, cost);
          const nextCost = next ? this.costOf(label, next, cost) : Infinity;
          if (next && nextCost < cost) {
            spot = next;
            cost = nextCost;
          }
        }
      }
      if (spot === from) break;
    }
    return { spot, cost };
  }

  /** Forbids overlaps from here on, and lets each label take any better spot that is left. */
  private finalize(spots: readonly Spot[]): void {
    this.labels.forEach((label, i) => {
      label.spot = spots[i]!;
      label.penalties.fill({ overlap: Infinity, line: LINE_CLASH_COST });
    });
    for (const label of this.labels) {
      this.move(label);
      this.shortenLine(label);
    }
  }

  /** Moves a label towards its dot, as far as its neighbours allow. */
  private shortenLine(label: Label): void {
    let cost = this.costOf(label, label.spot, Infinity);
    const shift = (x: number, y: number) => {
      const next = label.spots.at(label.spot.left + x, label.spot.top + y, cost);
      const nextCost = next ? this.costOf(label, next, cost) : Infinity;
      if (next && nextCost < cost) {
        label.spot = next;
        cost = nextCost;
      }
    };
    for (let step = 32; step >= 1; step /= 2) {
      const { left, top, right, bottom } = label.spot;
      shift(step * Math.sign(label.spots.dot.x - (left + right) / 2), 0);
      shift(0, step * Math.sign(label.spots.dot.y - (top + bottom) / 2));
    }
  }

  /** The spot's own cost plus its clashes. Counting stops at `limit`. */
  private costOf(label: Label, spot: Spot, limit: number): number {
    const { labels } = this;
    const { left, top, right, bottom } = spot.bounds;
    let cost = spot.cost;
    for (let i = 0; i < labels.length && cost < limit; i++) {
      const other = labels[i]!;
      const { bounds } = other.spot;
      const isApart =
        left >= bounds.right ||
        bounds.left >= right ||
        top >= bounds.bottom ||
        bounds.top >= bottom;
      if (isApart || other === label) continue;

      const penalty = label.penalties[i]!;
      const depth = overlapDepth(spot, other.spot);
      cost +=
        depth > 0 ? penalty.overlap * severity(depth) : penalty.line * lineClash(spot, other.spot);
    }
    return cost;
  }
}

/** A shallow clash costs less than a deep one, so that labels can nudge each other aside. */
function severity(depth: number): number {
  return 0.5 + depth / 10;
}

function lineClash(a: Spot, b: Spot): number {
  const depth = lineOverlapDepth(a, b) + lineOverlapDepth(b, a);
  if (depth > 0) return severity(depth);
  return linesCross(a, b) ? 2 : 0;
}

function escapeShifts(spot: Spot, other: Spot): readonly Point[] {
  if (overlapDepth(spot, other) > 0) return shiftsOffBox(spot, other);
  if (lineOverlapDepth(other, spot) > 0) return shiftsOffLine(spot, other);
  return lineOverlapDepth(spot, other) > 0 ? STEPS : [];
}
