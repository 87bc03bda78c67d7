import * as fc from 'fast-check';
import proj4 from 'proj4';

import { isInKoreaBox, metresBetween } from './geo';
import { katecToLatLng } from './katec';

const reference = proj4(
  '+proj=tmerc +lat_0=38 +lon_0=128 +k=0.9999 +x_0=400000 +y_0=600000 +ellps=bessel +units=m ' +
    '+towgs84=-115.80,474.99,674.11,1.16,-2.31,-1.63,6.43',
  'WGS84',
);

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
      const [lng, lat] = reference.forward([x, y]);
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
