import * as v from 'valibot';

import { FIRST_RUN_PREFS, PRICE_UNITS, type Prefs } from '@/model/prefs';

import { Json, StoredFuel } from './fields';

export const PREFS_SLOT = 'prefs/1';

const Code = v.fallback(v.nullable(v.string()), null);

const StoredPrefs = v.fallback(
  v.object({
    regionCode: Code,
    districtCode: Code,
    fuel: v.fallback(StoredFuel, FIRST_RUN_PREFS.fuel),
    onboardingDone: v.fallback(v.boolean(), false),
    priceUnit: v.fallback(v.nullable(v.picklist(PRICE_UNITS)), null),
  }),
  FIRST_RUN_PREFS,
);

/** Each unreadable field falls back alone. */
export function decodePrefs(text: string | null): Prefs {
  return v.parse(StoredPrefs, v.parse(Json, text));
}
