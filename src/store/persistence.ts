import { updateFavourite } from '@/model/favourite';

import type { AppStorage } from './storage/appStorage';
import type { StoredData } from './storage/readStorage';
import type { Stores } from './stores';

export function restoreFavourites({ favourites }: Stores, data: StoredData): void {
  favourites.setState({
    favourites: data.favourites ?? [],
    isUnreadable: data.favourites === null,
    wasDamaged: data.damagedFavourites !== null,
  });
}

/** Fills the stores, then saves prices as they change. Actions save the rest, and report a failure. */
export async function restoreAndSave(stores: Stores, storage: AppStorage): Promise<void> {
  const { prefs, book, favourites, requests } = stores;
  const data = await storage.load();
  if (data.prefs)
    prefs.setState({ ...data.prefs, fuel: data.prefs.defaultFuel ?? data.prefs.fuel });
  book.setState(data.book);
  requests.setState({ backoff: data.backoff });

  function updateFavourites(): void {
    const prices = book.getState();
    void favourites.getState().update((each) => updateFavourite(prices, each, Date.now()));
  }
  book.subscribe(() => {
    updateFavourites();
    void storage.saveBook(book.getState);
  });
  // A favourite that was migrated, or restored by Undo, may have missed a reply.
  favourites.subscribe((state, before) => {
    if (state.favourites.length > before.favourites.length) updateFavourites();
  });
  requests.subscribe(({ backoff }, before) => {
    if (backoff !== before.backoff) void storage.saveBackoff(backoff);
  });
  restoreFavourites(stores, data);
}
