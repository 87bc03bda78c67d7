import { decode } from '@mapbox/polyline';

import { findArea } from './areas';
import { COORDINATE_DECIMALS, type Ring } from './rings';
import { UNDRAWN_CENTRES } from './undrawnDistricts';

function encodedRings(areaCode: string): readonly string[] {
  // Required here, not imported, so that starting the app does not load it.
  const table: Record<string, string[]> = require('./generated/outlines.json');
  return table[areaCode] ?? [];
}

/**
 * The rings of a region or district, largest first; none for an unknown code. A ring inside
 * another is a hole. Decoded for each call: kept, the whole country would take several megabytes.
 */
export function outlineOf(areaCode: string): readonly Ring[] {
  if (!findArea(areaCode)) return [];
  return encodedRings(areaCode).map((ring) =>
    decode(ring, COORDINATE_DECIMALS).map(([lat, lng]) => ({ lat, lng })),
  );
}

/** False where `outlineOf` gives an older district's shape, which must not be drawn as a border. */
export function hasOwnOutline(areaCode: string): boolean {
  return findArea(areaCode) !== null && !UNDRAWN_CENTRES.has(areaCode);
}
