import type { Area } from './areas/areas';
import type { FuelType } from './fuel';

export const PRICE_UNITS = ['symbol', 'word'] as const;
/** The chosen area, and one for each shortcut. */
const MAX_RECENT_AREAS = 4;

/** `1,689 ₩/L` or `1,689원/L`. */
export type PriceUnit = (typeof PRICE_UNITS)[number];

export type Prefs = {
  regionCode: string | null;
  districtCode: string | null;
  /** Area codes, latest first. */
  recentAreas: readonly string[];
  /** The fuel last used on the map. */
  fuel: FuelType;
  /** The fuel that the map starts with. Null starts with the one last used. */
  defaultFuel: FuelType | null;
  onboardingDone: boolean;
  /** Null follows the language. */
  priceUnit: PriceUnit | null;
};

export const FIRST_RUN_PREFS: Prefs = {
  regionCode: null,
  districtCode: null,
  recentAreas: [],
  fuel: 'GASOLINE',
  defaultFuel: null,
  onboardingDone: false,
  priceUnit: null,
};

export function areaCodeOf(prefs: Pick<Prefs, 'regionCode' | 'districtCode'>): string | null {
  return prefs.districtCode ?? prefs.regionCode;
}

export function withArea(prefs: Prefs, { code, region, district }: Area): Prefs {
  return {
    ...prefs,
    regionCode: region.code,
    districtCode: district?.code ?? null,
    recentAreas: [...new Set([code, ...prefs.recentAreas])].slice(0, MAX_RECENT_AREAS),
    onboardingDone: true,
  };
}
