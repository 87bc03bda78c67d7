import * as fc from 'fast-check';

import { isInPriceRange, isValidPrice, median, unusualBelow } from './price';

test('a price is a whole number of won from 500 to 5,000', () => {
  const prices = [-1, 0, 199, 499, 500, 1689, 1689.5, 5000, 5001, NaN, Infinity];
  expect(prices.filter(isInPriceRange)).toEqual([500, 1689, 5000]);
});

test.each([
  [799, 1799, false],
  [900, 1800, true],
  [899, 1800, false],
  [1999, 799, true],
  [799, null, true],
  [199, null, false],
  [17_980, 1798, false],
])('%s beside %s is valid: %s', (price, reference, verdict) => {
  expect(isValidPrice(price, reference)).toBe(verdict);
});

test('the median of an even count lies between its middle two', () => {
  expect([median([3, 1, 2]), median([1900, 900, 1700, 1900])]).toEqual([2, 1800]);
});

test.each([
  ['exactly 10% under', [1800, 2000, 2000], false],
  ['a won more than that', [1799, 2000, 2000], true],
  ['the dearest exactly 5% over', [1799, 2000, 2100], true],
  ['a won more than that', [1799, 2000, 2101], false],
  ['one of two', [1400, 1900], false],
  ['alone', [1400], false],
])('%s: the first of %j is unusual: %s', (_, prices, verdict) => {
  expect(prices[0] < unusualBelow(prices)).toBe(verdict);
});

test('rounding never moves either limit', () => {
  const holds = (twentieth, under, over) => {
    const prices = [twentieth * 18 - under, twentieth * 20, twentieth * 21 + over];
    expect(prices[0] < unusualBelow(prices)).toBe(under === 1 && over === 0);
  };
  fc.assert(fc.property(fc.integer({ min: 30, max: 230 }), fc.nat(1), fc.nat(1), holds), {
    numRuns: 1000,
  });
});
