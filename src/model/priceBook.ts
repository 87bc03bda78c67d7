import { memoize } from '@/utils/memoize';

import { isMoreRecent } from './freshness';
import type { SavedDetail } from './savedDetail';
import type { ListQuery, ListRow, SavedList } from './savedList';

/** Of lists, and of details. */
const MAX_REPLIES = 100;
const SEJONG = { region: '19', onlyDistrict: '1901' };

/** The latest reply to each question, least recent first. Adding one changes no other. */
export type PriceBook = {
  lists: ReadonlyMap<string, SavedList>;
  /** By station id. */
  details: ReadonlyMap<string, SavedDetail>;
};

export const EMPTY_BOOK: PriceBook = { lists: new Map(), details: new Map() };

export function listKey({ areaCode, fuel }: ListQuery): string {
  return `${areaCode === SEJONG.onlyDistrict ? SEJONG.region : areaCode}|${fuel}`;
}

function withLatest<Reply>(
  replies: ReadonlyMap<string, Reply>,
  [key, reply]: [string, Reply],
  keyInUse?: string,
): Map<string, Reply> {
  const next = new Map(replies);
  next.delete(key);
  for (const oldest of next.keys()) {
    if (next.size >= MAX_REPLIES && oldest !== keyInUse) next.delete(oldest);
  }
  return next.set(key, reply);
}

/** A full book drops its oldest list, but not the one in use. */
export function addList(book: PriceBook, list: SavedList, keyInUse?: string): PriceBook {
  return { ...book, lists: withLatest(book.lists, [listKey(list), list], keyInUse) };
}

/** A station's sheet and its favourite can both ask, and be answered out of order. */
export function addDetail(book: PriceBook, detail: SavedDetail, now: number): PriceBook {
  const saved = book.details.get(detail.stationId);
  if (saved && isMoreRecent(saved, detail, now)) return book;
  return { ...book, details: withLatest(book.details, [detail.stationId, detail]) };
}

export type Listing = { list: SavedList; row: ListRow };

const indexByStation = memoize((lists: PriceBook['lists']) => {
  const index = new Map<string, Listing[]>();
  lists.forEach((list) => {
    for (const row of list.rows) {
      const listings = index.get(row.station.id);
      if (listings) listings.push({ list, row });
      else index.set(row.station.id, [{ list, row }]);
    }
  });
  return index;
}, 1);

/** A station's row in each saved list that holds it. */
export function listingsOf(book: PriceBook, stationId: string): readonly Listing[] {
  return indexByStation(book.lists).get(stationId) ?? [];
}
