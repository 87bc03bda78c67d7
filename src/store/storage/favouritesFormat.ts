import * as v from 'valibot';

import type { Favourite } from '@/model/favourite';
import type { PriceBook } from '@/model/priceBook';
import type { StationRecord } from '@/model/stationRecord';
import { parseEach } from '@/utils/parseEach';

import { EPOCH, Json, StoredFuel, StoredRecord, StoredStation, StoredTimestamp } from './schemas';

export const FAVOURITES_KEY = 'favourites/2';

export type FavouriteEntry = Omit<Favourite, 'stationId'> & { record: StationRecord };

export type DecodedFavourites<Entry> = { entries: Entry[]; isDamaged: boolean };

const WholeEntry = v.object({ fuel: StoredFuel, createdAt: StoredTimestamp, record: StoredRecord });

/** A damaged entry needs only its station. It loses its prices, which the next refresh brings back. */
export const SalvagedEntry = v.pipe(
  v.object({
    fuel: v.fallback(StoredFuel, 'GASOLINE'),
    createdAt: v.fallback(StoredTimestamp, EPOCH),
    station: StoredStation,
  }),
  v.transform(({ station, ...entry }): FavouriteEntry => {
    return { ...entry, record: { station, quotes: {}, fetchedAt: entry.createdAt, revision: 0 } };
  }),
);

const SalvagedRecordEntry = v.pipe(
  v.looseObject({ record: v.looseObject({}) }),
  v.transform((entry): unknown => ({ ...entry, station: entry.record.station })),
  SalvagedEntry,
);

/** Reads a JSON array with one entry a line, so that damage to one line leaves the others readable. */
export function decodeLines<Whole, Salvaged>(
  text: string,
  whole: v.GenericSchema<unknown, Whole>,
  salvaged: v.GenericSchema<unknown, Salvaged>,
): DecodedFavourites<Whole | Salvaged> {
  const json = v.parse(Json, text);
  const intact = v.safeParse(v.array(whole), json);
  if (intact.success) return { entries: intact.output, isDamaged: false };
  const lines = Array.isArray(json)
    ? json
    : text.split(/,?\n|,$/).map((line) => v.parse(Json, line));
  return { entries: parseEach(v.union([whole, salvaged]), lines), isDamaged: true };
}

export function decodeFavourites(text: string): DecodedFavourites<FavouriteEntry> {
  const { entries, isDamaged } = decodeLines(text, WholeEntry, SalvagedRecordEntry);
  const unique = [...new Map(entries.map((entry) => [entry.record.station.id, entry])).values()];
  return { entries: unique, isDamaged: isDamaged || unique.length < entries.length };
}

export function encodeFavourites(favourites: readonly Favourite[], book: PriceBook): string {
  const lines = favourites.map(({ stationId, fuel, createdAt }) =>
    JSON.stringify({ fuel, createdAt, record: book.stations.get(stationId) }),
  );
  return `[\n${lines.join(',\n')}\n]`;
}
