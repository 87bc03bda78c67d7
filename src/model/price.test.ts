import { isValidPrice, lacksADigit } from './price';

test('a price is a whole number of won from 1 to 5,000', () => {
  const prices = [-1, 0, 1, 1689, 1689.5, 5000, 5001, NaN, Infinity];
  expect(prices.filter(isValidPrice)).toEqual([1, 1689, 5000]);
});

test.each([
  [199, 1999, true],
  [1050, 2357, false],
  [1250, 5000, false],
  [1999, 199, false],
  [null, 1999, false],
  [199, null, false],
])('%s beside %s lacks a digit: %s', (price, reference, verdict) => {
  expect(lacksADigit(price, reference)).toBe(verdict);
});
