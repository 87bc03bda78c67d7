import { addRecords, listKey, type PriceBook } from '@/model/priceBook';

import type { AppStorage } from './storage/appStorage';
import { toFavourite } from './storage/favouritesFormat';
import type { StoredData } from './storage/readStorage';
import type { Stores } from './stores';

/**
 * A run that could not read a list may have saved its stations anew, without that list's fuel.
 * What remained of the list would be the wrong ten.
 */
function withoutBrokenLists({ stations, lists }: PriceBook): PriceBook {
  const whole = [...lists].filter(([, { stationIds, fuel }]) =>
    stationIds.every((id) => stations.get(id)?.quotes[fuel]),
  );
  return { stations, lists: new Map(whole) };
}

export function restoreFavourites({ book, favourites }: Stores, data: StoredData): void {
  const entries = data.favourites ?? [];
  const records = entries.map(({ record }) => record);
  book.setState(withoutBrokenLists(addRecords(book.getState(), records)));
  favourites.setState({
    favourites: entries.map(toFavourite),
    isUnreadable: data.favourites === null,
    wasDamaged: data.damagedFavourites !== null,
  });
}

export function restoreAll(stores: Stores, data: StoredData): void {
  const { prefs, book, requests } = stores;
  if (data.prefs)
    prefs.setState({ ...data.prefs, fuel: data.prefs.defaultFuel ?? data.prefs.fuel });
  const lists = new Map(data.lists.map(({ list }) => [listKey(list), list]));
  const records = data.lists.flatMap((entry) => entry.records);
  book.setState(addRecords({ stations: new Map(), lists }, records));
  requests.setState({ backoff: data.backoff });
  restoreFavourites(stores, data);
}

/** Saves what replies change. What the driver changes is saved by her action, which can tell her. */
export function saveChanges({ book, favourites, requests }: Stores, storage: AppStorage): void {
  book.subscribe(() => {
    void favourites.getState().save();
    void storage.saveLists(book.getState);
  });
  requests.subscribe(({ backoff }, before) => {
    if (backoff !== before.backoff) void storage.saveBackoff(backoff);
  });
}
