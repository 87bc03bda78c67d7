const MAX_PRICE_KRW = 5000;

export function isValidPrice(priceKrw: number): boolean {
  return Number.isInteger(priceKrw) && priceKrw > 0 && priceKrw <= MAX_PRICE_KRW;
}

/**
 * Stations type their own prices, and 199 has been entered for 1,999. With no list to compare with,
 * a dropped digit shows against another price of the same station. A quarter of the highest valid
 * price is still below any real one, so a slip in the reference never discards a true price.
 */
export function lacksADigit(priceKrw: number | null, referenceKrw: number | null): boolean {
  return priceKrw !== null && referenceKrw !== null && priceKrw * 4 < referenceKrw;
}
