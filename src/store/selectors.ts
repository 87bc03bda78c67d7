import { findArea, type Area } from '@/model/areas/areas';
import { updateFavourite, type Favourite } from '@/model/favourite';
import { FUEL_TYPES } from '@/model/fuel';
import { areaCodeOf, type Prefs } from '@/model/prefs';
import { listKey, type PriceBook } from '@/model/priceBook';
import { newestQuote, withCaution, type Quote } from '@/model/quote';
import { rankList, type TopTen } from '@/model/ranking';
import type { ListQuery } from '@/model/savedList';
import { keepIfEqual } from '@/utils/keepIfEqual';
import { memoize } from '@/utils/memoize';

export const FAVOURITES_REQUEST = 'favourites';

export const stationKey = (stationId: string): string => `station|${stationId}`;

export function selectArea(prefs: Prefs): Area | null {
  return findArea(areaCodeOf(prefs));
}

export function selectQuery(prefs: Prefs): ListQuery | null {
  const area = selectArea(prefs);
  return area && { areaCode: area.code, fuel: prefs.fuel };
}

/** The key of the list that the controls ask for. Empty until an area is chosen. */
export function selectListKey(prefs: Prefs): string {
  const query = selectQuery(prefs);
  return query ? listKey(query) : '';
}

/** The last ranking of each recent list, so that a switch of fuel and back builds no text again. */
const lastRankingOf = memoize(
  (_key: string): { book?: PriceBook; topTen?: TopTen } => ({}),
  FUEL_TYPES.length,
);

/** Ranks again only when the book changes, and keeps the same object if the ten do not. */
export function selectTopTen(book: PriceBook, key: string): TopTen | undefined {
  const last = lastRankingOf(key);
  if (last.book !== book) {
    const list = book.lists.get(key);
    last.book = book;
    last.topTen = list && keepIfEqual(last.topTen, rankList(book, list, Date.now()));
  }
  return last.topTen;
}

/** A price on the station sheet. It keeps the mark that it was tapped with, and its favourite's. */
export function selectSheetQuote(
  book: PriceBook,
  favourites: readonly Favourite[],
  tapped: Quote,
  now: number,
): Quote {
  const favourite = favourites.find(
    ({ stationId, fuel }) => stationId === tapped.station.id && fuel === tapped.fuel,
  );
  const quote = favourite ? updateFavourite(book, favourite, now) : newestQuote(book, tapped, now);
  const keepsMark = tapped.isUnusual && tapped.priceKrw === quote.priceKrw;
  return keepsMark ? withCaution(book, { ...quote, isUnusual: true }, now) : quote;
}
