// Whether a saved reply can still stand in for a call.
import { districtsOf } from './areas/areas';
import { isFresh, isNewer } from './freshness';
import { invalidBelow } from './price';
import { listingsOf, listKey, type PriceBook } from './priceBook';
import { newestQuote, rowQuote } from './quote';
import type { SavedDetail } from './savedDetail';
import { RANKING_LENGTH, type ListQuery, type SavedList } from './savedList';

/** Whether a station that is in the ten, ties with them or now belongs there has a newer price. */
function hasChangedPrice(book: PriceBook, list: SavedList, now: number): boolean {
  const tenthKrw = list.rows[RANKING_LENGTH - 1]?.priceKrw ?? Infinity;
  return list.rows.some((row) => {
    const quote = rowQuote(book, { list, row }, now);
    const newKrw = quote.caution === 'changed' && newestQuote(book, quote, now).priceKrw;
    return newKrw && Math.min(row.priceKrw, newKrw) <= tenthKrw;
  });
}

/** Whether the region's rows lack an undoubted station of the district's ten that belongs there. */
function lacksStation(book: PriceBook, region: SavedList, list: SavedList, now: number): boolean {
  return list.rows
    .slice(0, RANKING_LENGTH)
    .filter(({ priceKrw }) => priceKrw < (region.cutoffKrw ?? Infinity))
    .filter(({ station }) => !region.rows.some((row) => row.station.id === station.id))
    .filter(({ priceKrw }) => priceKrw >= invalidBelow(region.rows))
    .some((row) => rowQuote(book, { list, row }, now).caution === null);
}

/** Whether a newer reply shows that the list's ten have changed. */
export function isContradicted(book: PriceBook, list: SavedList, now: number): boolean {
  const { areaCode, fuel } = list;
  const districts = districtsOf(areaCode).map(({ code }) => code);
  const isRegion = districts.length > 0;
  const disagrees = (other: SavedList): boolean =>
    isRegion ? lacksStation(book, list, other, now) : lacksStation(book, other, list, now);
  return (
    hasChangedPrice(book, list, now) ||
    (isRegion ? districts : [areaCode.slice(0, 2)])
      .flatMap((code) => book.lists.get(listKey({ areaCode: code, fuel })) ?? [])
      .some((other) => isNewer(other, list, now) && disagrees(other))
  );
}

/** The saved list, unless it is old or contradicted. */
export function freshList(book: PriceBook, query: ListQuery, now: number): SavedList | undefined {
  const list = book.lists.get(listKey(query));
  return list && isFresh(list, now) && !isContradicted(book, list, now) ? list : undefined;
}

export function isDetailContradicted(book: PriceBook, detail: SavedDetail, now: number): boolean {
  return listingsOf(book, detail.stationId).some(
    ({ list, row }) =>
      row.priceKrw !== detail.prices[list.fuel]?.priceKrw && isNewer(list, detail, now),
  );
}
