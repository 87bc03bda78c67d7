import * as v from 'valibot';

import { FUEL_TYPES } from '@/model/fuel';
import { FIRST_RUN_PREFS, PRICE_UNITS, type Prefs } from '@/model/prefs';
import { parseJson } from '@/utils/parseJson';

const Fuel = v.picklist(FUEL_TYPES);
const Code = v.fallback(v.nullable(v.string()), null);

const StoredPrefs = v.fallback(
  v.object({
    regionCode: Code,
    districtCode: Code,
    recentAreas: v.fallback(v.array(v.string()), []),
    fuel: v.fallback(Fuel, FIRST_RUN_PREFS.fuel),
    defaultFuel: v.fallback(v.nullable(Fuel), null),
    onboardingDone: v.fallback(v.boolean(), false),
    priceUnit: v.fallback(v.nullable(v.picklist(PRICE_UNITS)), null),
  }),
  { ...FIRST_RUN_PREFS, recentAreas: [] },
);

/** Each unreadable field falls back alone. */
export function decodePrefs(text: string | null | undefined): Prefs {
  return v.parse(StoredPrefs, parseJson(text));
}
