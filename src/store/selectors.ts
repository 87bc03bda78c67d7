import { shallow } from 'zustand/vanilla/shallow';

import { findArea, type Area } from '@/model/areas/areas';
import { areaCodeOf, type Prefs } from '@/model/prefs';
import { listKey, type InUse, type ListQuery, type PriceBook } from '@/model/priceBook';
import { rankList, type TopTen } from '@/model/ranking';

import type { Stores } from './stores';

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

/** The list and the stations that pruning must not drop from the book. */
export function selectInUse({ prefs, favourites, session }: Stores): InUse {
  const { favourites: saved, saving, lastRemoval } = favourites.getState();
  const references = [
    ...saved,
    ...saving,
    lastRemoval?.favourite,
    session.getState().activeStation,
  ];
  const stationIds = references.flatMap((each) => each?.stationId ?? []);
  return { listKey: selectListKey(prefs.getState()), stationIds };
}

/** Keeps the objects that did not change, so that their rows and markers do not re-render. */
function reuseUnchanged(next: TopTen, previous: TopTen): TopTen {
  const items = next.items.map((item, index) => {
    const old = previous.items[index];
    return old && shallow(old, item) ? old : item;
  });
  const isSame = shallow(items, previous.items) && shallow(next.tie, previous.tie);
  return isSame ? previous : { ...next, items };
}

let lastRanking: { book: PriceBook; key: string; topTen: TopTen | undefined } | undefined;

/** Memoised: ranks again only when the book or the key changes. */
export function selectTopTen(book: PriceBook, key: string): TopTen | undefined {
  if (lastRanking?.book === book && lastRanking.key === key) return lastRanking.topTen;
  const next = rankList(book, key, Date.now());
  const previous = lastRanking?.key === key ? lastRanking.topTen : undefined;
  lastRanking = { book, key, topTen: next && previous ? reuseUnchanged(next, previous) : next };
  return lastRanking.topTen;
}
