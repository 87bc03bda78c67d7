import { isInKoreaBox, metresBetween, type LatLng } from '../geo';
import { DISTRICTS, type District } from './areas';
import { outlineOf } from './outlines';
import { boundsOf, centreOf } from './places';
import {
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  metresToEdge,
  partNearerTo,
  ringsContain,
  type Ring,
} from './rings';
import { SHARES_OUTLINE_WITH } from './undrawnDistricts';

/** Bridges, harbours and reclaimed land lie outside every outline, but not far outside. */
const MAX_OUTSIDE_M = 5_000;

/** Boxes rule out nearly every district, so only a few outlines are ever decoded. */
function districtsAround({ lat, lng }: LatLng, metres: number): District[] {
  const latMargin = metres / METRES_PER_DEGREE;
  const lngMargin = metres / metresPerDegreeEast(lat);
  return DISTRICTS.filter(({ code }) => {
    const bounds = boundsOf(code);
    return (
      lat >= bounds[0].lat - latMargin &&
      lat <= bounds[1].lat + latMargin &&
      lng >= bounds[0].lng - lngMargin &&
      lng <= bounds[1].lng + lngMargin
    );
  });
}

/** Returns every district that ties for nearest, since two districts can share an outline. */
function nearest(
  districts: readonly District[],
  metresTo: (code: string) => number,
  limit = Infinity,
): District[] {
  const distances = districts.map(({ code }) => metresTo(code));
  const minDistance = Math.min(limit, ...distances);
  return districts.filter((_, index) => distances[index] === minDistance);
}

function candidatesAt(position: LatLng): District[] {
  const containing = districtsAround(position, 0).filter(({ code }) =>
    ringsContain(outlineOf(code), position),
  );
  if (containing.length > 0) return containing;
  const metresToOutline = (code: string) => metresToEdge(outlineOf(code), position);
  return nearest(districtsAround(position, MAX_OUTSIDE_M), metresToOutline, MAX_OUTSIDE_M);
}

/**
 * The district at a position, or null abroad and at sea. Outlines narrow the candidates before
 * the nearest centre chooses: centres alone misplace many towns, and put Fukuoka in Busan.
 */
export function districtAt(position: LatLng): District | null {
  if (!isInKoreaBox(position)) return null;
  const metresToCentre = (code: string) => metresBetween(centreOf(code), position);
  return nearest(candidatesAt(position), metresToCentre)[0] ?? null;
}

/** Of an outline that two districts share, each gets the part nearer its own centre. */
function landOf(code: string): readonly Ring[] {
  const twin = SHARES_OUTLINE_WITH.get(code);
  const rings = outlineOf(code);
  return twin ? partNearerTo(rings, centreOf(code), centreOf(twin)) : rings;
}

/** The districts within `metres` of a position: its own first, then the nearest. */
export function districtsNear(position: LatLng, metres: number): District[] {
  const own = districtAt(position);
  if (!own) return [];
  const others = districtsAround(position, metres)
    .filter((district) => district !== own)
    .map((district) => ({ district, distance: metresToEdge(landOf(district.code), position) }))
    .filter(({ distance }) => distance <= metres)
    .sort((a, b) => a.distance - b.distance);
  return [own, ...others.map(({ district }) => district)];
}
