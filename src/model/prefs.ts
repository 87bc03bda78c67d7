import type { FuelType } from './fuel';

export const PRICE_UNITS = ['symbol', 'word'] as const;

/** `1,689 ₩/L` or `1,689원/L`. */
export type PriceUnit = (typeof PRICE_UNITS)[number];

export type Prefs = {
  regionCode: string | null;
  districtCode: string | null;
  /** The fuel that the map starts with. */
  fuel: FuelType;
  onboardingDone: boolean;
  /** Null follows the language. */
  priceUnit: PriceUnit | null;
};

export const FIRST_RUN_PREFS: Prefs = {
  regionCode: null,
  districtCode: null,
  fuel: 'GASOLINE',
  onboardingDone: false,
  priceUnit: null,
};

export function areaCodeOf(prefs: Prefs): string | null {
  return prefs.districtCode ?? prefs.regionCode;
}
