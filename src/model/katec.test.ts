import * as fc from 'fast-check';

import { katecProjection } from '../../tests/support/inventedStations';
import { isInKoreaBox, metresBetween } from './geo';
import { katecToLatLng } from './katec';

test.each([
  [314871.8, 544012, 37.4943429, 127.0350928],
  [456280.9, 296648.7, 35.2673088, 128.6164226],
])('converts (%d, %d)', (x, y, lat, lng) => {
  expect(metresBetween(katecToLatLng(x, y), { lat, lng })).toBeLessThan(0.05);
});

test('agrees with proj4 from Marado to Dokdo and Baengnyeong', () => {
  const metres = fc.integer({ min: 20_000, max: 790_000 });
  fc.assert(
    fc.property(metres, metres, (x, y) => {
      const [lng, lat] = katecProjection.forward([x, y]);
      return metresBetween(katecToLatLng(x, y), { lat, lng }) < 0.05;
    }),
    { numRuns: 2000 },
  );
});

test.each([
  [0, 0],
  [127.03, 37.49],
  [3_148_718, 544_012],
  [314_871, 40_544_012],
  [NaN, 544_012],
  [314_871, Infinity],
])('keeps the corrupt pair (%d, %d) out of Korea', (x, y) => {
  expect(isInKoreaBox(katecToLatLng(x, y))).toBe(false);
});
