import * as v from 'valibot';

import { BRANDS } from '@/model/brand';
import { FUEL_TYPES } from '@/model/fuel';
import type { Timestamp } from '@/model/station';

import { isStation, isTimestamp } from './recordGuards';

/** Undefined where the text is missing or is not JSON. */
export const Json = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

export const StoredFuel = v.picklist(FUEL_TYPES);

export const StoredTimestamp = v.custom<Timestamp>(isTimestamp);

/** A station can do without its brand and addresses. */
export const StoredStation = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    brand: v.fallback(v.picklist(BRANDS), 'UNKNOWN'),
    roadAddress: v.fallback(v.string(), ''),
    lotAddress: v.fallback(v.nullable(v.string()), null),
    lat: v.number(),
    lng: v.number(),
  }),
  v.check((station) => isStation(station)),
);
