import * as fc from 'fast-check';

import { DISTRICTS } from './areas';
import { districtAt } from './locate';
import { centreOf } from './places';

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
  const between = (min: number, max: number) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
  const inland = fc.record({ lat: between(35.25, 37.5), lng: between(127, 129) });
  fc.assert(fc.property(inland, (position) => districtAt(position) !== null));
});
