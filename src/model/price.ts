import * as v from 'valibot';

/** The lowest real price in a national week was 1,389, so less than this is a dropped digit. */
const MIN_PRICE_KRW = 500;
const MAX_PRICE_KRW = 5000;
const UNUSUAL_IN_LIST = 0.1;
const MAX_ORDINARY_SPREAD = 0.05;
const UNUSUAL_FOR_STATION = 0.25;

/** A shorter list has no median to trust. */
export const MIN_MEDIAN_ROWS = 3;

export function isInPriceRange(priceKrw: number): boolean {
  return Number.isInteger(priceKrw) && priceKrw >= MIN_PRICE_KRW && priceKrw <= MAX_PRICE_KRW;
}

export const PriceSchema = v.pipe(v.number(), v.check(isInPriceRange));

function median(prices: readonly number[]): number {
  const sorted = [...prices].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/** Stations type their own prices, and a typo of 199 for 1,999 once led the national list. */
export function invalidBelow(rows: readonly { priceKrw: number }[]): number {
  const prices = rows.map(({ priceKrw }) => priceKrw).filter(isInPriceRange);
  return prices.length >= MIN_MEDIAN_ROWS ? median(prices) / 2 : 0;
}

/**
 * A price under this is unusual among the sorted ten: most such prices have risen again a day later.
 * The median counts only if the ten are close together, since some districts really are spread.
 */
export function unusualBelow(ten: readonly number[]): number {
  const limit = (priceKrw: number): number => priceKrw * (1 - UNUSUAL_IN_LIST);
  const [, second = 0, third = 0] = ten;
  const middle = median(ten);
  const isNarrow = Math.max(...ten) <= middle * (1 + MAX_ORDINARY_SPREAD);
  return limit(Math.max(second < limit(third) ? third : second, isNarrow ? middle : 0));
}

/** Whether a price is unusual beside another price of the same station. */
export function isUnusualBeside(priceKrw: number, otherKrw: number): boolean {
  return priceKrw < otherKrw * (1 - UNUSUAL_FOR_STATION);
}
