import type { FuelType } from './fuel';
import { isInPriceRange, median, MIN_MEDIAN_ROWS } from './price';
import type { DetailReply, ListReply, StationQuote } from './station';
import {
  isUnreported,
  withDetail,
  withListRow,
  withStation,
  type StationRecord,
} from './stationRecord';

/** Opinet's maximum. With ten, Opinet would break a tie at tenth, and a bad row would leave nine. */
export const MAX_LIST_ROWS = 20;
const MAX_LISTS = 100;

export type ListQuery = { areaCode: string; fuel: FuelType };

/** Which stations a reply held. Their prices are in their records. */
export type SavedList = ListQuery & Omit<ListReply, 'rows'> & { stationIds: readonly string[] };

/** Every price that the app knows. Each screen derives what it shows from this. */
export type PriceBook = {
  stations: ReadonlyMap<string, StationRecord>;
  /** By list key, least recently fetched first. */
  lists: ReadonlyMap<string, SavedList>;
};

export const EMPTY_BOOK: PriceBook = { stations: new Map(), lists: new Map() };

export function listKey({ areaCode, fuel }: ListQuery): string {
  return `${areaCode}|${fuel}`;
}

function withList(lists: PriceBook['lists'], list: SavedList): PriceBook['lists'] {
  const next = new Map(lists);
  next.delete(listKey(list));
  return next.set(listKey(list), list);
}

export function addList(
  book: PriceBook,
  { areaCode, fuel }: ListQuery,
  { rows, cutoffKrw, fetchedAt }: ListReply,
  now: number,
): PriceBook {
  const prices = rows.map(({ priceKrw }) => priceKrw).filter(isInPriceRange);
  const medianKrw = prices.length >= MIN_MEDIAN_ROWS ? median(prices) : undefined;
  const stations = new Map(book.stations);
  const validIds = new Set<string>();

  for (const { station, priceKrw } of rows) {
    if (validIds.has(station.id)) continue;
    const existing = withStation(stations.get(station.id), { station, fetchedAt }, now);
    const row = { fuel, priceKrw, fetchedAt, reportedAt: null, medianKrw };
    const { record, isValid } = withListRow(existing, row, now);
    stations.set(station.id, record);
    if (isValid) validIds.add(station.id);
  }
  const list = { areaCode, fuel, stationIds: [...validIds], cutoffKrw, fetchedAt };
  return { stations, lists: withList(book.lists, list) };
}

/** Takes each record that is a later revision than the book's own. */
export function addRecords(book: PriceBook, records: readonly StationRecord[]): PriceBook {
  const stations = new Map(book.stations);
  for (const record of records) {
    const existing = stations.get(record.station.id);
    if (!existing || record.revision > existing.revision) stations.set(record.station.id, record);
  }
  return { ...book, stations };
}

export function addDetail(book: PriceBook, detail: DetailReply, now: number): PriceBook {
  const existing = withStation(book.stations.get(detail.station.id), detail, now);
  return addRecords(book, [withDetail(existing, detail, now)]);
}

export function markNotFound(book: PriceBook, stationId: string, now: number): PriceBook {
  const existing = book.stations.get(stationId);
  if (!existing) return book;
  const detailFetchedAt = new Date(now).toISOString();
  const notFoundFields = { notFound: true, detailFetchedAt, isDetailOutdated: false };
  return addRecords(book, [{ ...withStation(existing, existing, now), ...notFoundFields }]);
}

/**
 * The list's stations at their newest prices, cheapest first. One that is now dearer than the
 * cutoff is left out, because stations beyond the reply may be cheaper.
 */
export function sortedRows(book: PriceBook, list: SavedList): StationQuote[] {
  const { stationIds, fuel, cutoffKrw } = list;
  return stationIds
    .flatMap((id) => {
      const record = book.stations.get(id);
      const priceKrw = record?.quotes[fuel]?.priceKrw;
      if (!record || !priceKrw || isUnreported(record, fuel)) return [];
      return priceKrw <= (cutoffKrw ?? Infinity) ? { station: record.station, priceKrw } : [];
    })
    .sort((a, b) => a.priceKrw - b.priceKrw || (a.station.id < b.station.id ? -1 : 1));
}

/** Builds a region's list from its districts' lists. It carries the time of the oldest. */
export function addMergedList(
  book: PriceBook,
  query: ListQuery,
  parts: readonly SavedList[],
): PriceBook {
  const cutoffs = parts.flatMap(({ cutoffKrw }) => cutoffKrw ?? []);
  const merged: SavedList = {
    ...query,
    stationIds: [...new Set(parts.flatMap(({ stationIds }) => stationIds))],
    cutoffKrw: cutoffs.length > 0 ? Math.min(...cutoffs) : null,
    fetchedAt: parts.map(({ fetchedAt }) => fetchedAt).reduce((a, b) => (a < b ? a : b)),
  };
  const rows = sortedRows(book, merged);
  const kept = rows.slice(0, MAX_LIST_ROWS);
  const cutoffKrw = rows.length > kept.length ? (kept.at(-1)?.priceKrw ?? null) : merged.cutoffKrw;
  const list = { ...merged, stationIds: kept.map(({ station }) => station.id), cutoffKrw };
  return { ...book, lists: withList(book.lists, list) };
}

export type InUse = { listKey: string; stationIds: readonly string[] };

/** Drops all but the most recent lists, and each station that no list holds, except those in use. */
export function pruneBook(book: PriceBook, inUse: InUse): PriceBook {
  const lists = new Map(book.lists);
  for (const key of book.lists.keys()) {
    if (lists.size <= MAX_LISTS) break;
    if (key !== inUse.listKey) lists.delete(key);
  }
  const stations = new Map<string, StationRecord>();
  for (const { stationIds } of [inUse, ...lists.values()]) {
    for (const id of stationIds) {
      const record = book.stations.get(id);
      if (record) stations.set(id, record);
    }
  }
  return { stations, lists };
}
