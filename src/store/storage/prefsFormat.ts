import * as v from 'valibot';

import { FIRST_RUN_PREFS, PRICE_UNITS, type Prefs } from '@/model/prefs';

import { Json, StoredFuel } from './schemas';

export const PREFS_KEY = 'prefs/2';

const Code = v.fallback(v.nullable(v.string()), null);

const StoredPrefs = v.fallback(
  v.object({
    regionCode: Code,
    districtCode: Code,
    recentAreas: v.fallback(v.array(v.string()), []),
    fuel: v.fallback(StoredFuel, FIRST_RUN_PREFS.fuel),
    defaultFuel: v.fallback(v.nullable(StoredFuel), null),
    onboardingDone: v.fallback(v.boolean(), false),
    priceUnit: v.fallback(v.nullable(v.picklist(PRICE_UNITS)), null),
  }),
  { ...FIRST_RUN_PREFS, recentAreas: [] },
);

/** Each unreadable field falls back alone. */
export function decodePrefs(text: string | null | undefined): Prefs {
  return v.parse(StoredPrefs, v.parse(Json, text));
}
