export type LatLng = { lat: number; lng: number };

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;

/** The box that holds South Korea and its islands. */
export function isInKoreaBox({ lat, lng }: LatLng): boolean {
  return lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132;
}

/** Straight-line distance. */
export function metresBetween(a: LatLng, b: LatLng): number {
  const northing = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const easting = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord =
    northing ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * easting ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(chord));
}
