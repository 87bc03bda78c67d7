import { overlaps } from './geometry';
import type { Spot, Spots } from './labelSpots';
import { cutsThrough, tangles } from './leaderLine';

export function arrange(labels: readonly Spots[], rounds: number): Spot[] | null {
  const n = labels.length;
  const chosen: Spot[] = [];
  const weights = labels.map(() => labels.map(() => 12));
  let best: Spot[] | null = null;
  let bestCost = Infinity;
  for (let round = 0; round < rounds; round++) {
    for (let i = 0; i < n; i++) {
      let least = Infinity;
      for (let k = 0, spot; (spot = labels[i]!(k)) && spot.floor < least; k++) {
        let cost = spot.cost;
        for (let j = 0; j < chosen.length && cost < least; j++) {
          if (j !== i) cost += weights[i]![j]! * clash(spot, chosen[j]!);
        }
        if (cost < least) [least, chosen[i]] = [cost, spot];
      }
      if (least === Infinity) return null;
    }
    let total = 0;
    let clashes = 0;
    for (let i = 0; i < n; i++) {
      total += chosen[i]!.cost;
      for (let j = 0; j < i; j++) {
        const amount = clash(chosen[i]!, chosen[j]!);
        if (amount === 0) continue;
        clashes++;
        total += amount > 1 ? Infinity : 300;
        weights[i]![j] = weights[j]![i] = weights[i]![j]! * 2;
      }
    }
    if (total < bestCost) [best, bestCost] = [[...chosen], total];
    if (clashes === 0) break;
  }
  return best;
}

function clash(a: Spot, b: Spot): number {
  if (!overlaps(a.reach, b.reach)) return 0;
  if (overlaps(a.box, b.box)) return 2;
  return (overlaps(a.line, b.box) && cutsThrough(a.line, b.box)) ||
    (overlaps(b.line, a.box) && cutsThrough(b.line, a.box)) ||
    tangles(a.line, b.line)
    ? 1
    : 0;
}
