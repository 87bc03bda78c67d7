import * as fc from 'fast-check';

import { metresBetween } from '../geo';
import { DISTRICTS } from './areas';
import { districtAt, districtsNear } from './locate';
import { outlineOf } from './outlines';
import { centreOf } from './places';
import { metresToEdge, ringsContain } from './rings';
import { SHARES_OUTLINE_WITH } from './undrawnDistricts';

const between = (min: number, max: number) =>
  fc
    .integer({ min: Math.round(min * 1e4), max: Math.round(max * 1e4) })
    .map((value) => value / 1e4);

test.each([
  ['Seoul City Hall', 37.5663, 126.9779, '0102'],
  ['Haeundae beach', 35.1587, 129.1604, '1009'],
  ['Bundang, a ward of Seongnam', 37.3827, 127.1189, '0202'],
  ['Gwangju City Hall, ringed by South Jeolla', 35.16, 126.8515, '1602'],
  ['Gunwi, now in Daegu', 36.2428, 128.5728, '1432'],
  ['Incheon Station', 37.4764, 126.6169, '1511'],
  ['Incheon Airport', 37.4492, 126.4508, '1512'],
  ["Yeongjong's east end", 37.492, 126.575, '1512'],
  ['Cheongna', 37.533, 126.64, '1513'],
  ['Geomdan', 37.602, 126.657, '1514'],
  ['Gwangan Bridge, over the sea', 35.1455, 129.1285, '1014'],
  ['Baengnyeong', 37.96, 124.67, '1532'],
  ['Dokdo', 37.2417, 131.8667, '0844'],
  ['Marado', 33.117, 126.267, '1102'],
])('places %s', (_, lat, lng, code) => {
  expect(districtAt({ lat, lng })?.code).toBe(code);
});

test.each([
  ['Fukuoka', 33.5902, 130.4017],
  ['Tsushima', 34.66, 129.46],
  ['Kaesong', 37.9708, 126.5544],
  ['the Yellow Sea', 36, 125],
  ['Tokyo', 35.68, 139.69],
  ['a broken fix', NaN, NaN],
])('refuses %s', (_, lat, lng) => {
  expect(districtAt({ lat, lng })).toBeNull();
});

test('reaches 5 km out to sea and no farther', () => {
  expect(districtAt({ lat: 37.24, lng: 131.92 })?.code).toBe('0844');
  expect(districtAt({ lat: 37.24, lng: 131.935 })).toBeNull();
});

test('finds every district at its own centre', () => {
  expect(DISTRICTS.filter((district) => districtAt(centreOf(district.code)) !== district)).toEqual(
    [],
  );
});

test('leaves no gap inland', () => {
  const inland = fc.record({ lat: between(35.25, 37.5), lng: between(127, 129) });
  fc.assert(fc.property(inland, (position) => districtAt(position) !== null));
});

describe('districtsNear', () => {
  const REACH_M = 3000;
  const namesNear = (lat: number, lng: number) =>
    districtsNear({ lat, lng }, REACH_M).map(({ name }) => name);

  test('gives the own district, then the nearest, across region lines', () => {
    expect(namesNear(37.4868, 126.8575)).toEqual([
      '구로구',
      '광명시',
      '금천구',
      '양천구',
      '부천시',
    ]);
  });

  test('gives nothing abroad, and only the own district far from any border', () => {
    expect(namesNear(33.5902, 130.4017)).toEqual([]);
    expect(namesNear(33.5, 126.53)).toEqual(['제주시']);
  });

  test('agrees with the distance to every outline', () => {
    const outlines = DISTRICTS.filter(({ code }) => !SHARES_OUTLINE_WITH.has(code)).map(
      ({ code }) => ({ code, rings: outlineOf(code) }),
    );
    const country = fc.record({ lat: between(34.3, 38.3), lng: between(126.2, 129.5) });
    const capital = fc.record({ lat: between(37.35, 37.7), lng: between(126.55, 127.2) });
    const positions = fc.noBias(fc.oneof(country, capital));
    fc.assert(
      fc.property(positions, (position) => {
        const own = districtAt(position);
        fc.pre(own !== null);
        const expected = outlines
          .map(({ code, rings }) => ({ code, metres: metresToEdge(rings, position) }))
          .filter(({ code, metres }) => code !== own.code && metres <= REACH_M)
          .sort((a, b) => a.metres - b.metres);
        const [first, ...others] = districtsNear(position, REACH_M).map(({ code }) => code);

        expect(first).toBe(own.code);
        expect(others.filter((code) => !SHARES_OUTLINE_WITH.has(code))).toEqual(
          expected.map(({ code }) => code),
        );
      }),
      { numRuns: 150 },
    );
  });

  test('finds each of two districts that share an outline only near its own part', () => {
    const STEP = 0.002;
    const grid = Array.from({ length: 100 * 80 }, (_, index) => ({
      lat: 37.46 + Math.floor(index / 80) * STEP,
      lng: 126.57 + (index % 80) * STEP,
    }));
    const rings = outlineOf('1513');
    const land = grid.filter((point) => ringsContain(rings, point));
    const codes = land.map((point) => districtAt(point)?.code);
    const positions = fc.noBias(
      fc.record({ lat: between(37.47, 37.65), lng: between(126.64, 126.75) }),
    );
    fc.assert(
      fc.property(positions, fc.constantFrom('1513', '1514'), (position, code) => {
        const part = land.filter((_, index) => codes[index] === code);
        const metres = Math.min(...part.map((point) => metresBetween(point, position)));
        // The grid measures to within two of its steps.
        fc.pre(Math.abs(metres - REACH_M) > 450);
        const found = districtsNear(position, REACH_M).some((district) => district.code === code);
        return found === metres < REACH_M;
      }),
    );
  });
});
