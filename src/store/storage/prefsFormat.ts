import * as v from 'valibot';

import { BACKOFF_ERRORS, type Backoff } from '@/model/backoff';
import { FIRST_RUN_PREFS, PRICE_UNITS, type Prefs } from '@/model/prefs';

import { Json, StoredFuel, StoredTimestamp } from './schemas';

export const PREFS_KEY = 'prefs/2';
export const BACKOFF_KEY = 'backoff/2';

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

const StoredBackoff = v.object({
  error: v.picklist(BACKOFF_ERRORS),
  at: StoredTimestamp,
  failures: v.number(),
});

/** Each unreadable field falls back alone. */
export function decodePrefs(text: string | null | undefined): Prefs {
  return v.parse(StoredPrefs, v.parse(Json, text));
}

export function decodeBackoff(text: string | null | undefined): Backoff | null {
  const parsed = v.safeParse(StoredBackoff, v.parse(Json, text));
  return parsed.success ? parsed.output : null;
}
