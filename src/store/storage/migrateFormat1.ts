import * as v from 'valibot';

import { supersedes } from '@/model/freshness';
import { areaCodeOf } from '@/model/prefs';
import { addList, addRecords, EMPTY_BOOK, type PriceBook } from '@/model/priceBook';
import { RANKING_LENGTH } from '@/model/ranking';
import { withPrice, withStation } from '@/model/stationRecord';
import { parseEach } from '@/utils/parseEach';

import {
  decodeFavourites,
  encodeFavourites,
  FAVOURITES_KEY,
  toFavourite,
  type FavouriteEntry,
} from './favouritesFormat';
import type { StoredTexts } from './keyValueStorage';
import { encodeList, LIST_KEY_PREFIX, listEntry } from './listFormat';
import { decodePrefs, PREFS_KEY } from './prefsFormat';
import { Json, StoredFuel, StoredStation, StoredTimestamp } from './schemas';

export const FORMAT_1_KEYS = { prices: 'prices/1', prefs: 'prefs/1', favourites: 'favourites/1' };

const Price = v.pipe(v.number(), v.minValue(1));

const List = v.object({
  areaCode: v.string(),
  fuel: StoredFuel,
  items: v.array(v.object({ priceKrw: Price, station: StoredStation })),
  fetchedAt: StoredTimestamp,
});

const Favourite = v.pipe(
  v.object({
    station: StoredStation,
    fuel: StoredFuel,
    lastPriceKrw: v.nullable(Price),
    lastCheckedAt: v.nullable(StoredTimestamp),
    createdAt: StoredTimestamp,
    notFound: v.optional(v.boolean()),
  }),
  v.transform((entry): FavouriteEntry => {
    const { station, fuel, lastPriceKrw: priceKrw, lastCheckedAt, createdAt, notFound } = entry;
    const fetchedAt = lastCheckedAt ?? createdAt;
    const quotes = priceKrw ? { [fuel]: { priceKrw, fetchedAt, reportedAt: null } } : {};
    const unreported = lastCheckedAt && !priceKrw ? [fuel] : [];
    const record = { station, quotes, unreported, notFound, fetchedAt, revision: 0 };
    return { fuel, createdAt, record };
  }),
);

function convertPrefs(text: string): string {
  const prefs = decodePrefs(text);
  const areaCode = areaCodeOf(prefs);
  // Gasoline was the default that nobody chose, so it becomes "Last used".
  const defaultFuel = prefs.fuel === 'GASOLINE' ? null : prefs.fuel;
  return JSON.stringify({ ...prefs, defaultFuel, recentAreas: areaCode ? [areaCode] : [] });
}

function addFavourite(
  book: PriceBook,
  { fuel, record: old }: FavouriteEntry,
  now: number,
): PriceBook {
  const quote = old.quotes[fuel];
  const existing = withStation(book.stations.get(old.station.id), old, now);
  const record = quote ? withPrice(existing, { ...quote, fuel }, now).record : existing;
  const isNewest = supersedes(old.fetchedAt, existing.quotes[fuel]?.fetchedAt, now);
  const unreported = isNewest ? old.unreported : [];
  return addRecords(book, [{ ...record, unreported, notFound: old.notFound }]);
}

/** A station that had one price in a list and another as a favourite keeps the newest valid one. */
function toBook(lists: unknown, favourites: readonly FavouriteEntry[], now: number): PriceBook {
  let book = EMPTY_BOOK;
  for (const { items, fetchedAt, ...query } of parseEach(List, Array.isArray(lists) ? lists : [])) {
    // Only ten rows were kept, so nothing is known beyond the tenth.
    const cutoffKrw = items[RANKING_LENGTH - 1]?.priceKrw ?? null;
    book = addList(book, query, { rows: items, cutoffKrw, fetchedAt }, now);
  }
  for (const entry of favourites) book = addFavourite(book, entry, now);
  // Live revisions are timestamps, so anything saved since beats this small number. If the migration
  // runs twice, the run that could read more favourites wins.
  const revision = favourites.length;
  const records = [...book.stations.values()].map((record) => ({ ...record, revision }));
  return addRecords({ ...book, stations: new Map() }, records);
}

/** The format-2 texts that are not stored yet. One whose source is unreadable is unreadable too. */
export function migrateFormat1(
  stored: StoredTexts,
  now: number,
): { texts: StoredTexts; damagedFavourites: string | null } {
  const prefs = stored.get(FORMAT_1_KEYS.prefs);
  const favourites = stored.get(FORMAT_1_KEYS.favourites);
  const { entries, isDamaged } = decodeFavourites(favourites ?? '[]', Favourite);
  const book = toBook(v.parse(Json, stored.get(FORMAT_1_KEYS.prices)), entries, now);

  const texts = new Map<string, string | null>();
  if (prefs !== undefined) texts.set(PREFS_KEY, prefs === null ? null : convertPrefs(prefs));
  if (favourites !== undefined) {
    const text = encodeFavourites(entries.map(toFavourite), book);
    texts.set(FAVOURITES_KEY, favourites === null ? null : text);
  }
  for (const [key, list] of book.lists) {
    texts.set(LIST_KEY_PREFIX + key, encodeList(listEntry(list, book)));
  }
  for (const key of stored.keys()) texts.delete(key);
  return {
    texts,
    damagedFavourites: isDamaged && texts.has(FAVOURITES_KEY) ? (favourites ?? null) : null,
  };
}
