import type { LatLng } from './geo';

const RADIANS = Math.PI / 180;
const ARC_SECOND = RADIANS / 3600;

// KATEC is a transverse Mercator grid on the Bessel 1841 ellipsoid.
const BESSEL_A = 6_377_397.155;
const BESSEL_F = 1 / 299.1528128;
const BESSEL_E2 = BESSEL_F * (2 - BESSEL_F);
const BESSEL_SECOND_E2 = BESSEL_E2 / (1 - BESSEL_E2);
const ORIGIN_LAT = 38 * RADIANS;
const ORIGIN_LNG = 128 * RADIANS;
const GRID_SCALE = 0.9999;
const FALSE_EASTING = 400_000;
const FALSE_NORTHING = 600_000;

/** Far beyond this the series below diverge, and could put a corrupt pair anywhere, Korea too. */
const GRID_REACH_M = 2_000_000;

// The Korean datum's seven-parameter shift to WGS84, position-vector convention. Without it,
// stations are about 360 m out.
const SHIFT = { x: -115.8, y: 474.99, z: 674.11 };
const TURN = { x: 1.16 * ARC_SECOND, y: -2.31 * ARC_SECOND, z: -1.63 * ARC_SECOND };
const STRETCH = 1 + 6.43e-6;

const WGS84_A = 6_378_137;
const WGS84_F = 1 / 298.257223563;
const WGS84_B = WGS84_A * (1 - WGS84_F);
const WGS84_E2 = WGS84_F * (2 - WGS84_F);
const WGS84_SECOND_E2 = WGS84_E2 / (1 - WGS84_E2);

// Distance along a meridian, as series in the third flattening.
const N = BESSEL_F / (2 - BESSEL_F);
const MERIDIAN_RADIUS = (BESSEL_A / (1 + N)) * (1 + N ** 2 / 4);
const ORIGIN_ARC =
  ORIGIN_LAT -
  ((3 * N) / 2 - (9 * N ** 3) / 16) * Math.sin(2 * ORIGIN_LAT) +
  ((15 * N ** 2) / 16) * Math.sin(4 * ORIGIN_LAT) -
  ((35 * N ** 3) / 48) * Math.sin(6 * ORIGIN_LAT);
const FOOT_2 = (3 * N) / 2 - (27 * N ** 3) / 32;
const FOOT_4 = (21 * N ** 2) / 16;
const FOOT_6 = (151 * N ** 3) / 96;

/** Inverse transverse Mercator by the footpoint series. Radians, on Bessel's ellipsoid. */
function unproject(east: number, north: number): LatLng {
  const arc = ORIGIN_ARC + north / (GRID_SCALE * MERIDIAN_RADIUS);
  const sin2 = Math.sin(2 * arc);
  const cos2 = Math.cos(2 * arc);
  const foot = arc + sin2 * (FOOT_2 + 2 * FOOT_4 * cos2 + FOOT_6 * (4 * cos2 * cos2 - 1));

  const sin = Math.sin(foot);
  const cos = Math.cos(foot);
  const tan = sin / cos;
  const t = tan * tan;
  const c = BESSEL_SECOND_E2 * cos * cos;
  const d = (east * Math.sqrt(1 - BESSEL_E2 * sin * sin)) / (BESSEL_A * GRID_SCALE);
  const d2 = d * d;

  const lat4 = (5 + 3 * t + 10 * c - 4 * c * c - 9 * BESSEL_SECOND_E2) / 24;
  const lat6 = (61 + 90 * t + 298 * c + 45 * t * t - 252 * BESSEL_SECOND_E2 - 3 * c * c) / 720;
  const lng3 = (1 + 2 * t + c) / 6;
  const lng5 = (5 - 2 * c + 28 * t - 3 * c * c + 8 * BESSEL_SECOND_E2 + 24 * t * t) / 120;
  return {
    lat: foot - tan * (1 + c) * d2 * (1 / 2 - d2 * (lat4 - d2 * lat6)),
    lng: ORIGIN_LNG + (d * (1 - d2 * (lng3 - d2 * lng5))) / cos,
  };
}

/** From radians on Bessel's ellipsoid to WGS84 degrees, through Earth-centred coordinates. */
function shiftDatum({ lat, lng }: LatLng): LatLng {
  const sinLat = Math.sin(lat);
  const cosLat = Math.cos(lat);
  const sinLng = Math.sin(lng);
  const cosLng = Math.cos(lng);
  const normal = BESSEL_A / Math.sqrt(1 - BESSEL_E2 * sinLat * sinLat);
  const x0 = normal * cosLat * cosLng;
  const y0 = normal * cosLat * sinLng;
  const z0 = normal * (1 - BESSEL_E2) * sinLat;

  const x = SHIFT.x + STRETCH * (x0 - TURN.z * y0 + TURN.y * z0);
  const y = SHIFT.y + STRETCH * (TURN.z * x0 + y0 - TURN.x * z0);
  const z = SHIFT.z + STRETCH * (TURN.x * y0 - TURN.y * x0 + z0);

  // Bowring's formula needs no iteration near the surface.
  const fromAxis = Math.sqrt(x * x + y * y);
  const tan = (z * WGS84_A) / (fromAxis * WGS84_B);
  const cos = 1 / Math.sqrt(1 + tan * tan);
  const sin = tan * cos;
  const rise = z + WGS84_SECOND_E2 * WGS84_B * sin * sin * sin;
  const run = fromAxis - WGS84_E2 * WGS84_A * cos * cos * cos;

  // The shift is a few arc seconds, so each angle equals its tangent and needs no arctangent.
  const latShift = (rise * cosLat - run * sinLat) / (run * cosLat + rise * sinLat);
  const lngShift = (y * cosLng - x * sinLng) / (x * cosLng + y * sinLng);
  return { lat: (lat + latShift) / RADIANS, lng: (lng + lngShift) / RADIANS };
}

/** Converts KATEC metres to WGS84. A pair far off the grid gives NaN, which is in no box. */
export function katecToLatLng(x: number, y: number): LatLng {
  const east = x - FALSE_EASTING;
  const north = y - FALSE_NORTHING;
  const onGrid = Math.abs(east) <= GRID_REACH_M && Math.abs(north) <= GRID_REACH_M;
  return onGrid ? shiftDatum(unproject(east, north)) : { lat: NaN, lng: NaN };
}
