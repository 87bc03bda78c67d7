import { isInKoreaBox, metresBetween } from './geo';

test('Seoul City Hall is 325 km from Busan City Hall', () => {
  const metres = metresBetween({ lat: 37.5665, lng: 126.978 }, { lat: 35.1796, lng: 129.0756 });
  expect(Math.round(metres / 1000)).toBe(325);
});

test.each([
  [33, 124, true],
  [39, 132, true],
  [32.99, 127, false],
  [37, 132.01, false],
  [NaN, 127, false],
])('%d°N %d°E in the box: %s', (lat, lng, inside) => {
  expect(isInKoreaBox({ lat, lng })).toBe(inside);
});
