import type { LatLng } from '../geo';

/** A closed line: the last point repeats the first. */
export type Ring = readonly LatLng[];

/** Decimal places of a stored coordinate: four is about 10 m. */
export const COORDINATE_DECIMALS = 4;

export const METRES_PER_DEGREE = 111_195;

export function metresPerDegreeEast(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Even-odd rule, so a ring inside another is a hole, as Gwangju is in South Jeolla. */
export function ringsContain(rings: readonly Ring[], { lat, lng }: LatLng): boolean {
  let inside = false;
  for (const ring of rings) {
    let from: LatLng | undefined;
    for (const to of ring) {
      if (from && from.lat > lat !== to.lat > lat) {
        const crossing = from.lng + ((lat - from.lat) * (to.lng - from.lng)) / (to.lat - from.lat);
        if (lng < crossing) inside = !inside;
      }
      from = to;
    }
  }
  return inside;
}

/** Distance to the nearest edge, on a flat map around the position: good for short distances. */
export function metresToEdge(rings: readonly Ring[], { lat, lng }: LatLng): number {
  const eastScale = metresPerDegreeEast(lat);
  let minSquared = Infinity;
  for (const ring of rings) {
    let from: LatLng | undefined;
    for (const to of ring) {
      if (from) {
        const x = (from.lng - lng) * eastScale;
        const y = (from.lat - lat) * METRES_PER_DEGREE;
        const dx = (to.lng - from.lng) * eastScale;
        const dy = (to.lat - from.lat) * METRES_PER_DEGREE;
        const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)));
        minSquared = Math.min(minSquared, (x + along * dx) ** 2 + (y + along * dy) ** 2);
      }
      from = to;
    }
  }
  return Math.sqrt(minSquared);
}

/** Cuts rings along the line midway between two points, and keeps the side of `near`. */
export function partNearerTo(rings: readonly Ring[], near: LatLng, far: LatLng): Ring[] {
  const eastWeight = (metresPerDegreeEast(near.lat) / METRES_PER_DEGREE) ** 2;
  const side = ({ lat, lng }: LatLng): number =>
    (lat - (near.lat + far.lat) / 2) * (near.lat - far.lat) +
    (lng - (near.lng + far.lng) / 2) * (near.lng - far.lng) * eastWeight;

  return rings.map((ring) => {
    const kept: LatLng[] = [];
    let from: LatLng | undefined;
    for (const to of ring) {
      if (from && side(from) >= 0 !== side(to) >= 0) {
        const along = side(from) / (side(from) - side(to));
        kept.push({
          lat: from.lat + along * (to.lat - from.lat),
          lng: from.lng + along * (to.lng - from.lng),
        });
      }
      if (side(to) >= 0) kept.push(to);
      from = to;
    }
    return [...kept, ...kept.slice(0, 1)];
  });
}
