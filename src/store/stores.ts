import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Backoff } from '@/model/backoff';
import { FIRST_RUN_PREFS, type Prefs } from '@/model/prefs';
import { EMPTY_BOOK, type PriceBook } from '@/model/priceBook';

import { createFavouritesStore, type FavouritesState } from './favouritesStore';
import type { FetchError } from './fetchError';
import { createSessionStore, type SessionState } from './sessionStore';
import type { AppStorage } from './storage/appStorage';

export type Progress = { done: number; total: number };

/** By request key: a list's key, a station's key, or `FAVOURITES_REQUEST`. */
export type RequestsState = {
  /** The running requests, with the progress of those that take several calls. */
  pending: ReadonlyMap<string, Progress | null>;
  /** An error lasts until a reply for its key arrives. */
  errors: ReadonlyMap<string, FetchError>;
  backoff: Backoff | null;
};

export type Stores = {
  session: StoreApi<SessionState>;
  prefs: StoreApi<Prefs>;
  book: StoreApi<PriceBook>;
  requests: StoreApi<RequestsState>;
  favourites: StoreApi<FavouritesState>;
};

export function createStores(storage: AppStorage): Stores {
  return {
    session: createSessionStore(),
    prefs: createStore<Prefs>(() => FIRST_RUN_PREFS),
    book: createStore<PriceBook>(() => EMPTY_BOOK),
    requests: createStore<RequestsState>(() => ({
      pending: new Map(),
      errors: new Map(),
      backoff: null,
    })),
    favourites: createFavouritesStore(storage.saveFavourites),
  };
}
