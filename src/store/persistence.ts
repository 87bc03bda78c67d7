import { addRecords, listKey, type PriceBook } from '@/model/priceBook';

import type { AppStorage } from './storage/appStorage';
import { toFavourite } from './storage/favouritesFormat';
import type { StoredData } from './storage/readStorage';
import type { Stores } from './stores';

/**
 * Drops each list that has a station with no price for its fuel, since its ranking would be wrong.
 * That happens when an earlier run could not read the list, and saved a newer record of the station.
 */
function withoutBrokenLists({ stations, lists }: PriceBook): PriceBook {
  const intact = [...lists].filter(([, { stationIds, fuel }]) =>
    stationIds.every((id) => stations.get(id)?.quotes[fuel]),
  );
  return { stations, lists: new Map(intact) };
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

/** Saves prices and the backoff as they change. Actions save the rest, and report a failure. */
export function saveChanges({ book, favourites, requests }: Stores, storage: AppStorage): void {
  book.subscribe(() => {
    void favourites.getState().save();
    void storage.saveLists(book.getState);
  });
  requests.subscribe(({ backoff }, before) => {
    if (backoff !== before.backoff) void storage.saveBackoff(backoff);
  });
}
