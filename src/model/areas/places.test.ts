import type { LatLng } from '../geo';
import { DISTRICTS, REGIONS } from './areas';
import { hasOwnOutline, outlineOf } from './outlines';
import { COUNTRY_BOUNDS, boundsOf, centreOf, type Bounds } from './places';
import { ringsContain } from './rings';

const CODES = [...REGIONS, ...DISTRICTS].map(({ code }) => code);

function within([low, high]: Bounds, { lat, lng }: LatLng): boolean {
  return lat >= low.lat && lat <= high.lat && lng >= low.lng && lng <= high.lng;
}

test('every centre is inside its outline and its box', () => {
  expect(CODES.filter((code) => !ringsContain(outlineOf(code), centreOf(code)))).toEqual([]);
  expect(CODES.filter((code) => !within(boundsOf(code), centreOf(code)))).toEqual([]);
});

test('every box holds its outline', () => {
  const fits = (code: string) =>
    outlineOf(code)
      .flat()
      .every((point) => within(boundsOf(code), point));
  expect(CODES.filter(hasOwnOutline).filter((code) => !fits(code))).toEqual([]);
});

test('Seohae and Geomdan each get their own part of the outline they share', () => {
  expect(within(boundsOf('1513'), centreOf('1514'))).toBe(false);
  expect(within(boundsOf('1514'), centreOf('1513'))).toBe(false);
});

test("the country view holds every region's mainland", () => {
  const mainland = REGIONS.flatMap(({ code }) => outlineOf(code)[0]);
  expect(mainland.filter((point) => !within(COUNTRY_BOUNDS, point))).toEqual([]);
});

test('an unknown code is an error', () => {
  expect(() => centreOf('constructor')).toThrow(RangeError);
  expect(() => boundsOf('99')).toThrow(RangeError);
});
