import * as v from 'valibot';

import type { Favourite } from '@/model/favourite';
import type { PriceBook } from '@/model/priceBook';
import type { StationRecord } from '@/model/stationRecord';
import { parseEach } from '@/utils/parseEach';

import { isStationRecord } from './recordGuards';
import { Json, StoredFuel, StoredStation, StoredTimestamp } from './schemas';

export const FAVOURITES_KEY = 'favourites/2';

export type FavouriteEntry = Omit<Favourite, 'stationId'> & { record: StationRecord };

const IntactEntry = v.object({
  fuel: StoredFuel,
  createdAt: StoredTimestamp,
  record: v.custom<StationRecord>(isStationRecord),
});

/** A damaged entry needs only its station. It loses its prices, which a refresh brings back. */
const SalvagedEntry = v.pipe(
  v.looseObject({ record: v.fallback(v.looseObject({}), {}) }),
  // Format 1 holds the station in the entry itself.
  v.transform((entry): unknown => ({ station: entry.record.station, ...entry })),
  v.object({
    fuel: v.fallback(StoredFuel, 'GASOLINE'),
    createdAt: v.fallback(StoredTimestamp, new Date(0).toISOString()),
    station: StoredStation,
  }),
  v.transform(({ station, fuel, createdAt }): FavouriteEntry => {
    return { fuel, createdAt, record: { station, quotes: {}, fetchedAt: createdAt, revision: 0 } };
  }),
);

/** Reads a JSON array with one entry a line, so that a damaged line leaves the others readable. */
export function decodeFavourites(
  text: string,
  intactSchema: v.GenericSchema<unknown, FavouriteEntry> = IntactEntry,
): { entries: FavouriteEntry[]; isDamaged: boolean } {
  const json = v.parse(Json, text);
  const isArray = Array.isArray(json);
  const lines = isArray ? json : text.split(/,?\n|,$/).map((line) => v.parse(Json, line));
  const intact = parseEach(intactSchema, lines);
  const isIntact = isArray && intact.length === lines.length;
  const all = isIntact ? intact : parseEach(v.union([intactSchema, SalvagedEntry]), lines);
  const entries = [...new Map(all.map((entry) => [entry.record.station.id, entry])).values()];
  return { entries, isDamaged: !isIntact || entries.length < all.length };
}

export function toFavourite({ record, fuel, createdAt }: FavouriteEntry): Favourite {
  return { stationId: record.station.id, fuel, createdAt };
}

export function encodeFavourites(favourites: readonly Favourite[], book: PriceBook): string {
  const lines = favourites.map(({ stationId, fuel, createdAt }) =>
    JSON.stringify({ fuel, createdAt, record: book.stations.get(stationId) }),
  );
  return `[\n${lines.join(',\n')}\n]`;
}
