/** The lowest real price in a national week was 1,389, so less than this is a dropped digit. */
const MIN_PRICE_KRW = 500;
const MAX_PRICE_KRW = 5000;
const UNUSUAL_DISCOUNT = 0.1;
const MAX_ORDINARY_SPREAD = 0.05;

/** A shorter list has no median to trust. */
export const MIN_MEDIAN_ROWS = 3;

export function isInPriceRange(priceKrw: number): boolean {
  return Number.isInteger(priceKrw) && priceKrw >= MIN_PRICE_KRW && priceKrw <= MAX_PRICE_KRW;
}

/** Stations type their own prices, and a typo of 199 for 1,999 once led the national list. */
export function isValidPrice(priceKrw: number, referenceKrw: number | null): boolean {
  return isInPriceRange(priceKrw) && (referenceKrw === null || priceKrw >= referenceKrw / 2);
}

export function median(prices: readonly number[]): number {
  const sorted = [...prices].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}

/**
 * A price under this is unusual among the ten: most such prices have risen again a day later.
 * It is 0 where the ten are widely spread, as they really are in some districts.
 */
export function unusualBelow(tenPrices: readonly number[]): number {
  const middle = median(tenPrices);
  const isNarrow = Math.max(...tenPrices) <= middle * (1 + MAX_ORDINARY_SPREAD);
  return isNarrow ? middle * (1 - UNUSUAL_DISCOUNT) : 0;
}
