// Whether a saved reply can still stand in for a call.
import { districtOf } from './areas/address';
import { districtsOf } from './areas/areas';
import { isFresh, isMoreRecent } from './freshness';
import { invalidBelow } from './price';
import { listingsOf, listKey, type PriceBook } from './priceBook';
import { newestQuote, rowQuote } from './quote';
import type { SavedDetail } from './savedDetail';
import { RANKING_LENGTH, type ListQuery, type ListRow, type SavedList } from './savedList';

/** Whether a station that is in the ten, ties with them or now belongs there has a newer price. */
function hasChangedPrice(book: PriceBook, list: SavedList, now: number): boolean {
  const tenthKrw = list.rows[RANKING_LENGTH - 1]?.priceKrw ?? Infinity;
  // Spares most rows the work of a quote.
  const mayDiffer = ({ station: { id }, priceKrw }: ListRow): boolean =>
    book.details.has(id) ||
    listingsOf(book, id).some(
      (each) => each.list.fuel === list.fuel && each.row.priceKrw !== priceKrw,
    );
  return list.rows.filter(mayDiffer).some((row) => {
    const quote = rowQuote(book, { list, row }, now);
    const newKrw = quote.caution === 'changed' && newestQuote(book, quote, now).priceKrw;
    return newKrw && Math.min(row.priceKrw, newKrw) <= tenthKrw;
  });
}

const isRegion = ({ areaCode }: SavedList): boolean => districtsOf(areaCode).length > 0;

/** Whether the list lacks a station of the other's ten that is in its area and cheap enough. */
function lacksStation(list: SavedList, other: SavedList): boolean {
  return other.rows
    .slice(0, RANKING_LENGTH)
    .filter(({ priceKrw }) => priceKrw < (list.cutoffKrw ?? Infinity))
    .filter(({ station }) => !list.rows.some((row) => row.station.id === station.id))
    .filter(({ priceKrw }) => priceKrw >= invalidBelow(list.rows))
    .some(({ station }) => isRegion(list) || districtOf(station)?.code === list.areaCode);
}

/** Whether a newer reply shows that the list's ten have changed. */
export function isContradicted(book: PriceBook, list: SavedList, now: number): boolean {
  const { areaCode, fuel } = list;
  const overlapping = isRegion(list) ? districtsOf(areaCode) : [{ code: areaCode.slice(0, 2) }];
  return (
    hasChangedPrice(book, list, now) ||
    overlapping
      .flatMap(({ code }) => book.lists.get(listKey({ areaCode: code, fuel })) ?? [])
      .filter((other) => isMoreRecent(other, list, now))
      .some((other) => lacksStation(list, other) || lacksStation(other, list))
  );
}

/** The saved list, unless it is old or contradicted. */
export function freshList(book: PriceBook, query: ListQuery, now: number): SavedList | undefined {
  const list = book.lists.get(listKey(query));
  return list && isFresh(list, now) && !isContradicted(book, list, now) ? list : undefined;
}

export function freshDetail(
  book: PriceBook,
  stationId: string,
  now: number,
): SavedDetail | undefined {
  const detail = book.details.get(stationId);
  return detail && isFresh(detail, now) ? detail : undefined;
}

export function isDetailContradicted(book: PriceBook, detail: SavedDetail, now: number): boolean {
  return listingsOf(book, detail.stationId).some(
    ({ list, row }) =>
      row.priceKrw !== detail.prices[list.fuel]?.priceKrw && isMoreRecent(list, detail, now),
  );
}
