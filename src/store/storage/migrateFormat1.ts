import * as v from 'valibot';

import { areaCodeOf } from '@/model/prefs';
import { addList, addRecords, EMPTY_BOOK, listKey, type PriceBook } from '@/model/priceBook';
import { RANKING_LENGTH } from '@/model/ranking';
import { withPrice, withStation } from '@/model/stationRecord';
import { parseEach } from '@/utils/parseEach';

import { decodeLines, encodeFavourites, FAVOURITES_KEY, SalvagedEntry } from './favouritesFormat';
import { encodeList, LIST_KEY_PREFIX, listEntry } from './listFormat';
import { decodePrefs, PREFS_KEY } from './prefsFormat';
import { Json, StoredFuel, StoredStation, StoredTimestamp } from './schemas';

export const FORMAT_1_KEYS = { prefs: 'prefs/1', favourites: 'favourites/1', prices: 'prices/1' };

export type Format1Texts = Partial<Record<keyof typeof FORMAT_1_KEYS, string | null>>;

const Price = v.pipe(v.number(), v.minValue(1));

const List = v.object({
  areaCode: v.string(),
  fuel: StoredFuel,
  items: v.array(v.object({ priceKrw: Price, station: StoredStation })),
  fetchedAt: StoredTimestamp,
});

const Favourite = v.object({
  station: StoredStation,
  fuel: StoredFuel,
  lastPriceKrw: v.nullable(Price),
  lastCheckedAt: v.nullable(StoredTimestamp),
  createdAt: StoredTimestamp,
  notFound: v.optional(v.boolean()),
});

function convertPrefs(text: string): string {
  const prefs = decodePrefs(text);
  const areaCode = areaCodeOf(prefs);
  // Gasoline was the default that nobody chose, so it becomes "Last used".
  const defaultFuel = prefs.fuel === 'GASOLINE' ? null : prefs.fuel;
  return JSON.stringify({ ...prefs, defaultFuel, recentAreas: areaCode ? [areaCode] : [] });
}

function bookOfLists(text: string | null | undefined, now: number): PriceBook {
  const json = v.parse(Json, text);
  return parseEach(List, Array.isArray(json) ? json : []).reduce((book, list) => {
    // Only ten rows were kept, so nothing is known beyond the tenth.
    const cutoffKrw = list.items[RANKING_LENGTH - 1]?.priceKrw ?? null;
    return addList(book, list, { rows: list.items, cutoffKrw, fetchedAt: list.fetchedAt }, now);
  }, EMPTY_BOOK);
}

function addFavourite(
  book: PriceBook,
  { station, fuel, notFound, ...entry }: v.InferOutput<typeof Favourite>,
  now: number,
): PriceBook {
  const { lastPriceKrw: priceKrw, lastCheckedAt, createdAt } = entry;
  const fetchedAt = lastCheckedAt ?? createdAt;
  let record = withStation(book.stations.get(station.id), { station, fetchedAt }, now);
  if (priceKrw)
    record = withPrice(record, { fuel, priceKrw, fetchedAt, reportedAt: null }, now).record;
  else if (lastCheckedAt) record = { ...record, unreported: [fuel] };
  return addRecords(book, [{ ...record, notFound }]);
}

/**
 * Format 2's texts for what format 1 held, by key. The prices pass through the price book, so a
 * station that had one price in a list and another as a favourite keeps the newest valid one.
 */
export function migrateFormat1(
  old: Format1Texts,
  now: number,
): { texts: Map<string, string>; isDamaged: boolean } {
  const texts = new Map<string, string>();
  let book = bookOfLists(old.prices, now);

  const { entries, isDamaged } = decodeLines(old.favourites ?? '[]', Favourite, SalvagedEntry);
  const favourites = entries.map((entry) => {
    book = 'record' in entry ? addRecords(book, [entry.record]) : addFavourite(book, entry, now);
    const { station } = 'record' in entry ? entry.record : entry;
    return { stationId: station.id, fuel: entry.fuel, createdAt: entry.createdAt };
  });
  // A migration may be repeated on a later day, and must then lose to all that was saved since.
  const stations = [...book.stations].map(
    ([id, record]) => [id, { ...record, revision: 1 }] as const,
  );
  book = { ...book, stations: new Map(stations) };

  if (typeof old.prefs === 'string') texts.set(PREFS_KEY, convertPrefs(old.prefs));
  if (typeof old.favourites === 'string')
    texts.set(FAVOURITES_KEY, encodeFavourites(favourites, book));
  for (const list of book.lists.values()) {
    texts.set(LIST_KEY_PREFIX + listKey(list), encodeList(listEntry(list, book)));
  }
  return { texts, isDamaged };
}
