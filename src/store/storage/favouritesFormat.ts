import * as v from 'valibot';

import type { Favourite } from '@/model/favourite';
import { FUEL_TYPES } from '@/model/fuel';
import { unknownQuote } from '@/model/quote';
import { StationSchema, TimestampSchema } from '@/model/station';
import { parseEach } from '@/utils/parseEach';
import { parseJson } from '@/utils/parseJson';

const { brand, roadAddress, lotAddress } = StationSchema.entries;

/** A station can do without its brand and addresses. */
const SalvagedStation = v.pipe(
  v.object({
    ...StationSchema.entries,
    brand: v.fallback(brand, 'UNKNOWN'),
    roadAddress: v.fallback(roadAddress, ''),
    lotAddress: v.fallback(lotAddress, null),
  }),
  StationSchema,
);

/** A damaged entry needs only its station. It loses its price, which a refresh brings back. */
const SalvagedFavourite = v.pipe(
  v.looseObject({ record: v.fallback(v.looseObject({}), {}) }),
  // Format 2 holds the station in a record.
  v.transform((entry): unknown => ({ station: entry.record.station, ...entry })),
  v.object({
    fuel: v.fallback(v.picklist(FUEL_TYPES), 'GASOLINE'),
    createdAt: v.fallback(TimestampSchema, new Date(0).toISOString()),
    station: SalvagedStation,
  }),
  v.transform(({ station, fuel, createdAt }): Favourite => {
    return { ...unknownQuote(station, fuel), createdAt, stationId: station.id };
  }),
);

/** Where the whole is not JSON, each line is tried as an entry. */
export function decodeFavourites(
  text: string,
  schema: v.GenericSchema<unknown, Favourite>,
): { favourites: Favourite[]; isDamaged: boolean } {
  const json = parseJson(text);
  const lines = Array.isArray(json) ? json : text.split(/,?\n|,$/).map(parseJson);
  const intact = parseEach(schema, lines);
  const isIntact = Array.isArray(json) && intact.length === lines.length;
  const all = isIntact ? intact : parseEach(v.union([schema, SalvagedFavourite]), lines);
  const favourites = [...new Map(all.map((each) => [each.stationId, each])).values()];
  return { favourites, isDamaged: !isIntact || favourites.length < all.length };
}
