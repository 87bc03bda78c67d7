import * as v from 'valibot';

import { BRANDS } from '@/model/brand';
import { FUEL_TYPES } from '@/model/fuel';
import { isInKoreaBox } from '@/model/geo';
import { isValidPrice } from '@/model/price';

/** Undefined where the text is missing or is not JSON. */
export const Json = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

export const StoredFuel = v.picklist(FUEL_TYPES);

export const StoredPrice = v.pipe(v.number(), v.check(isValidPrice));

export const StoredInstant = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((instant) => !Number.isNaN(Date.parse(instant))),
);

export const StoredStation = v.pipe(
  v.object({
    id: v.pipe(v.string(), v.nonEmpty()),
    name: v.pipe(v.string(), v.nonEmpty()),
    brand: v.fallback(v.picklist(BRANDS), 'UNKNOWN'),
    roadAddress: v.fallback(v.string(), ''),
    lotAddress: v.fallback(v.nullable(v.string()), null),
    lat: v.number(),
    lng: v.number(),
  }),
  v.check((station) => isInKoreaBox(station)),
);
