import type { LatLng } from '../geo';

/**
 * Incheon's districts of July 2026 are newer than the boundary data. They borrow the outlines of
 * the districts they replaced, and these centres tell them apart.
 */
export const UNDRAWN_CENTRES: ReadonlyMap<string, LatLng> = new Map([
  ['1511', { lat: 37.466, lng: 126.623 }], // 제물포구
  ['1512', { lat: 37.477, lng: 126.469 }], // 영종구
  ['1513', { lat: 37.539, lng: 126.647 }], // 서해구
  ['1514', { lat: 37.601, lng: 126.661 }], // 검단구
]);

/** 서해구 and 검단구 both have the outline of the former 서구. */
export const SHARES_OUTLINE_WITH: ReadonlyMap<string, string> = new Map([
  ['1513', '1514'],
  ['1514', '1513'],
]);
