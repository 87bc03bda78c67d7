import type { Position } from 'geojson';

type Line = readonly Position[];

const startOf = (line: Line) => String(line[0]);
const endOf = (line: Line) => String(line[line.length - 1]);

/**
 * Chains the lines around an area into closed rings, whichever way each runs. TopoJSON's own merge
 * leaves rings open where shapes touch themselves or overlap a little, as several here do.
 */
export function chainRings(lines: readonly Line[]): Position[][] {
  const unused = new Set(lines);
  const takeFrom = (point: string): Line => {
    for (const line of unused) {
      if (startOf(line) !== point && endOf(line) !== point) continue;
      unused.delete(line);
      return startOf(line) === point ? line : [...line].reverse();
    }
    throw new Error(`An outline breaks off at ${point}`);
  };

  const rings: Position[][] = [];
  for (const first of unused) {
    const path: Line[] = [];
    let point = startOf(first);
    do {
      const next = takeFrom(point);
      path.push(next);
      point = endOf(next);
      // Reaching any earlier point closes a ring, so no ring passes through a point twice.
      const loop = path.findIndex((line) => startOf(line) === point);
      if (loop >= 0) {
        rings.push(path.splice(loop).flatMap((line, index) => line.slice(index === 0 ? 0 : 1)));
      }
    } while (path.length > 0);
  }
  return rings;
}
