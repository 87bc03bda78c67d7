import type { Position } from 'geojson';

import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  metresToEdge,
  ringsContain,
  type Ring,
} from '../../src/model/areas/rings';
import type { LatLng } from '../../src/model/geo';

const GRID_STEPS = 40;

/** One flat map serves the whole country: its east-west scale is at most 4% out. */
const EAST_SCALE = metresPerDegreeEast(36);

export function toLatLng([lng = NaN, lat = NaN]: Position): LatLng {
  return { lat, lng };
}

export function toMetres({ lat, lng }: LatLng): { x: number; y: number } {
  return { x: lng * EAST_SCALE, y: lat * METRES_PER_DEGREE };
}

export function squareMetresOf(ring: Ring): number {
  const points = ring.map(toMetres);
  const twice = points.reduce((sum, to, index) => {
    const from = points[index - 1] ?? to;
    return sum + (to.x - from.x) * (to.y + from.y);
  }, 0);
  return Math.abs(twice) / 2;
}

export function boxAround(points: readonly LatLng[]): [LatLng, LatLng] {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [
    { lat: Math.min(...lats), lng: Math.min(...lngs) },
    { lat: Math.max(...lats), lng: Math.max(...lngs) },
  ];
}

/** The points of an even grid that fall on the land. */
function gridOver(rings: readonly Ring[]): LatLng[] {
  const [low, high] = boxAround(rings.flat());
  const shares = Array.from({ length: GRID_STEPS }, (_, step) => (step + 0.5) / GRID_STEPS);
  return shares
    .flatMap((north) =>
      shares.map((east) => ({
        lat: low.lat + north * (high.lat - low.lat),
        lng: low.lng + east * (high.lng - low.lng),
      })),
    )
    .filter((point) => ringsContain(rings, point));
}

/**
 * The point of the largest ring that is farthest from any edge. A centroid can fall in the sea,
 * or in the city that a county surrounds.
 */
export function innermostPoint(ringsLargestFirst: readonly Ring[]): LatLng {
  return gridOver(ringsLargestFirst.slice(0, 1))
    .filter((point) => ringsContain(ringsLargestFirst, point))
    .map((point) => ({ point, depth: metresToEdge(ringsLargestFirst, point) }))
    .reduce((best, next) => (next.depth > best.depth ? next : best)).point;
}
