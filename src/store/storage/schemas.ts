import * as v from 'valibot';

import { BRANDS } from '@/model/brand';
import { FUEL_TYPES } from '@/model/fuel';
import { isInKoreaBox } from '@/model/geo';
import { isInPriceRange } from '@/model/price';
import { FACILITIES } from '@/model/station';

/** Undefined where the text is missing or is not JSON. */
export const Json = v.fallback(v.pipe(v.string(), v.parseJson()), undefined);

export const StoredFuel = v.picklist(FUEL_TYPES);

export const StoredTimestamp = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export const EPOCH = new Date(0).toISOString();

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

const StoredQuote = v.object({
  priceKrw: v.pipe(v.number(), v.check(isInPriceRange)),
  fetchedAt: StoredTimestamp,
  reportedAt: v.nullable(StoredTimestamp),
  isUnverified: v.optional(v.boolean()),
});

export const StoredRecord = v.object({
  station: StoredStation,
  quotes: v.record(StoredFuel, StoredQuote),
  unreported: v.optional(v.array(StoredFuel)),
  notFound: v.optional(v.boolean()),
  phone: v.nullish(v.string()),
  facilities: v.optional(v.array(v.picklist(FACILITIES))),
  detailFetchedAt: v.optional(StoredTimestamp),
  isDetailOutdated: v.optional(v.boolean()),
  fetchedAt: StoredTimestamp,
  revision: v.number(),
});
