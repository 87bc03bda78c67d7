import { addRecords, listKey } from '@/model/priceBook';

import type { AppStorage } from './storage/appStorage';
import type { StoredData } from './storage/readStorage';
import type { Stores } from './stores';

export function restoreFavourites({ book, favourites }: Stores, data: StoredData): void {
  const entries = data.favourites ?? [];
  book.setState(
    addRecords(
      book.getState(),
      entries.map(({ record }) => record),
    ),
  );
  favourites.setState({
    favourites: entries.map(({ record, ...entry }) => ({ ...entry, stationId: record.station.id })),
    isUnreadable: data.favourites === null,
  });
  // Replaces the damaged text, so that the driver is told only once.
  if (data.damagedFavourites !== null) void favourites.getState().save();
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
  book.subscribe(({ stations }, before) => {
    void storage.saveLists(book.getState);
    const hasChanged = ({ stationId }: { stationId: string }): boolean =>
      stations.get(stationId) !== before.stations.get(stationId);
    if (favourites.getState().favourites.some(hasChanged)) void favourites.getState().save();
  });
  requests.subscribe(({ backoff }, before) => {
    if (backoff !== before.backoff) void storage.saveBackoff(backoff);
  });
}
