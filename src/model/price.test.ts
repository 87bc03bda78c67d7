import * as fc from 'fast-check';

import { isInPriceRange, unusualBelow } from './price';

test('a price is a whole number of won from 500 to 5,000', () => {
  const prices = [-1, 0, 199, 499, 500, 1689, 1689.5, 5000, 5001, NaN, Infinity];
  expect(prices.filter(isInPriceRange)).toEqual([500, 1689, 5000]);
});

test.each([
  ['exactly 10% under the next', [1800, 2000, 2200], 0],
  ['a won more than that', [1799, 2000, 2200], 1],
  ['one of two', [1047, 1829], 1],
  ['before a wide spread', [1410, 1795, 1799, 1999, 2099], 1],
  ['second place takes first with it', [1500, 1550, 1800, 1999, 2099], 2],
  ['three under a narrow ten', [1500, 1550, 1600, 1800, 1800, 1800, 1800, 1890], 3],
  ['three under a ten that is a won wider', [1500, 1550, 1600, 1800, 1800, 1800, 1800, 1891], 0],
  ['a district that is evenly spread', [1600, 1700, 1800, 1900, 2000, 2100], 0],
  ['alone', [1400], 0],
])('%s: of %j, %d are unusual', (_, prices, count) => {
  expect(prices.filter((price) => price < unusualBelow(prices))).toEqual(prices.slice(0, count));
});

test('rounding never moves the limit', () => {
  const holds = (tenth, under) => {
    const prices = [tenth * 9 - under, tenth * 10];
    expect(prices[0] < unusualBelow(prices)).toBe(under === 1);
  };
  fc.assert(fc.property(fc.integer({ min: 60, max: 460 }), fc.nat(1), holds), { numRuns: 1000 });
});
