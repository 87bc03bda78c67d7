import type { StoreApi } from 'zustand/vanilla';

import type { FuelSource } from '@/api/fuelSource';
import { findArea } from '@/model/areas/areas';
import { areaCodeOf } from '@/model/prefs';
import { sightingOfRow } from '@/model/ranking';

import { createDetailsStore, freshAnswerIn, type DetailsState } from './detailsStore';
import { createFavouritesStore, type FavouritesState } from './favouritesStore';
import { createPrefsStore, type PrefsState } from './prefsStore';
import { createSavedListsStore, type SavedListsState } from './savedListsStore';
import { createSessionStore, type SessionState } from './sessionStore';
import type { TextStorage } from './storage/deviceStorage';
import { createTopTenStore, keyOf, type TopTenState } from './topTenStore';

export type Stores = {
  session: StoreApi<SessionState>;
  prefs: StoreApi<PrefsState>;
  savedLists: StoreApi<SavedListsState>;
  topTen: StoreApi<TopTenState>;
  details: StoreApi<DetailsState>;
  favourites: StoreApi<FavouritesState>;
};

/** Keeps the query on the chosen area and fuel, and asks for prices only while the map is in front. */
function followControls({ session, prefs, topTen }: Stores): void {
  let watchedKey = '';
  const follow = (): void => {
    const { isReady, isMapInFront, fuel } = session.getState();
    const chosen = prefs.getState().prefs;
    const area = findArea(areaCodeOf(chosen));
    const query = area && { areaCode: area.code, fuel: fuel ?? chosen.fuel };
    topTen.getState().select(query);

    const wasWatched = watchedKey;
    watchedKey = isReady && isMapInFront ? keyOf(query) : '';
    if (watchedKey && watchedKey !== wasWatched) topTen.getState().ensureFresh();
  };
  session.subscribe(follow);
  prefs.subscribe(follow);
}

/** Builds the stores and passes each reply to those that it concerns. Reads and asks nothing yet. */
export function createStores(source: FuelSource, storage: TextStorage): Stores {
  const session = createSessionStore();
  const savedLists = createSavedListsStore(storage);
  const isOnline = (): boolean => session.getState().isOnline;

  const favourites = createFavouritesStore({
    source,
    storage,
    isOnline,
    onDetail: (stationId, detail) => details.getState().remember(stationId, detail),
    freshAnswer: (stationId) => freshAnswerIn(details.getState().lookups.get(stationId)),
  });

  const details: Stores['details'] = createDetailsStore({
    source,
    isOnline,
    onAnswer: (stationId, answer) => favourites.getState().takeAnswer(stationId, answer),
  });

  const topTen = createTopTenStore({
    source,
    isOnline,
    savedList: (key) => savedLists.getState().lists.get(key),
    onResult(result) {
      savedLists.getState().keep(result);
      const { takePrices } = favourites.getState();
      takePrices(result.items.map((row) => sightingOfRow(result, row)));
    },
  });

  const prefs = createPrefsStore(storage);
  const stores = { session, prefs, savedLists, topTen, details, favourites };
  followControls(stores);
  return stores;
}
