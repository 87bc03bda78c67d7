import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DetailListener, FuelSource } from '@/api/fuelSource';
import {
  favouriteFrom,
  MAX_FAVOURITES,
  withAnswer,
  withNewerPrice,
  type Favourite,
  type StationQuote,
} from '@/model/favourite';
import type { DetailAnswer } from '@/model/station';

import { toFetchError, type FetchError } from './fetchError';
import type { TextStorage } from './storage/deviceStorage';
import { readFavourites } from './storage/favouritesShelf';

export type Removal = { kind: 'removed'; favourite: Favourite; place: number };

export type Outcome = Removal | { kind: 'added' | 'full' | 'unchanged' | 'notSaved' };

export type FavouritesState = {
  /** Newest first. */
  favourites: readonly Favourite[];
  status: 'loading' | 'ready' | 'unreadable';
  isRefreshing: boolean;
  load: () => Promise<void>;
  toggle: (sighting: StationQuote) => Promise<Outcome>;
  remove: (stationId: string) => Promise<Outcome>;
  restore: (removal: Removal) => Promise<Outcome>;
  takePrices: (sightings: readonly StationQuote[]) => void;
  takeAnswer: (stationId: string, answer: DetailAnswer) => void;
  /** Resolves to what went wrong, if anything. Joins a running refresh. */
  refresh: () => Promise<FetchError | null>;
};

type Dependencies = {
  source: FuelSource;
  storage: TextStorage;
  isOnline: () => boolean;
  onDetail: DetailListener;
  freshAnswer: (stationId: string) => DetailAnswer | null;
};

type Edit = (favourites: readonly Favourite[]) => [readonly Favourite[], Outcome];

const removing =
  (id: string): Edit =>
  (favourites) => {
    const place = favourites.findIndex(({ stationId }) => stationId === id);
    const favourite = favourites[place];
    if (!favourite) return [favourites, { kind: 'unchanged' }];
    const rest = favourites.filter((other) => other !== favourite);
    return [rest, { kind: 'removed', favourite, place }];
  };

const inserting =
  (favourite: Favourite, place: number): Edit =>
  (favourites) => {
    if (favourites.some(({ stationId }) => stationId === favourite.stationId)) {
      return [favourites, { kind: 'unchanged' }];
    }
    if (favourites.length >= MAX_FAVOURITES) return [favourites, { kind: 'full' }];
    const next = [...favourites.slice(0, place), favourite, ...favourites.slice(place)];
    return [next, { kind: 'added' }];
  };

export function createFavouritesStore(dependencies: Dependencies): StoreApi<FavouritesState> {
  const { source, storage, isOnline, onDetail, freshAnswer } = dependencies;
  const inTurn = pLimit(1);
  let runningRefresh: Promise<FetchError | null> | null = null;

  /** A sheet's detail usually arrives before its star is tapped. */
  function caughtUp(favourite: Favourite): Favourite {
    const answer = freshAnswer(favourite.stationId);
    return answer ? withAnswer(favourite, answer, Date.now()) : favourite;
  }

  return createStore<FavouritesState>((set, get) => {
    /** Reads, edits and saves. A station is shown as added or removed only once that is saved. */
    const apply = (edit: Edit): Promise<Outcome> =>
      inTurn(async () => {
        try {
          const stored = await readFavourites(storage);
          const { favourites: shown, status } = get();
          // Storage that is damaged or erased while the app runs is mended from what is shown.
          const entries = status === 'ready' && !stored.isIntact ? shown : stored.favourites;
          // What is shown may hold prices that a full disk did not take, and rows that need no redraw.
          const current = entries.map(
            (entry) => shown.find(({ stationId }) => stationId === entry.stationId) ?? entry,
          );
          const [next, outcome] = edit(current);
          const hasSameStations = next.length === current.length;
          set({ favourites: hasSameStations ? next : current, status: 'ready' });
          // Unsaved prices can wait, and must not turn "Favourites full" into another message.
          await stored.save(next).catch((error: unknown) => {
            if (!hasSameStations) throw error;
          });
          set({ favourites: next });
          return outcome;
        } catch {
          if (get().status !== 'ready') set({ status: 'unreadable' });
          return { kind: 'notSaved' };
        }
      });

    const updateEach = (update: (favourite: Favourite) => Favourite): Promise<Outcome> =>
      apply((favourites) => [favourites.map(update), { kind: 'unchanged' }]);

    /** Most replies concern no favourite, and need not touch storage. */
    function updateIfAffected(update: (favourite: Favourite) => Favourite): void {
      const isSettled = inTurn.activeCount + inTurn.pendingCount === 0;
      if (isSettled && get().favourites.every((entry) => update(entry) === entry)) return;
      void updateEach(update);
    }

    async function checkAll(): Promise<FetchError | null> {
      set({ isRefreshing: true });
      const ids = get().favourites.map(({ stationId }) => stationId);
      const trouble = await source.details(ids, onDetail).then(
        () => null,
        (error: unknown) => toFetchError(error, isOnline()),
      );
      runningRefresh = null;
      set({ isRefreshing: false });
      return trouble;
    }

    return {
      favourites: [],
      status: 'loading',
      isRefreshing: false,

      async load() {
        await updateEach((favourite) => favourite);
      },

      toggle: (sighting) =>
        apply((favourites) => {
          const removed = removing(sighting.station.id)(favourites);
          if (removed[1].kind === 'removed') return removed;
          return inserting(caughtUp(favouriteFrom(sighting, Date.now())), 0)(favourites);
        }),

      remove: (stationId) => apply(removing(stationId)),

      restore: ({ favourite, place }) =>
        apply((favourites) => inserting(caughtUp(favourite), place)(favourites)),

      takePrices: (sightings) =>
        updateIfAffected((favourite) => withNewerPrice(favourite, sightings, Date.now())),

      takeAnswer: (id, answer) =>
        updateIfAffected((entry) =>
          entry.stationId === id ? withAnswer(entry, answer, Date.now()) : entry,
        ),

      refresh: () => (runningRefresh ??= checkAll()),
    };
  });
}
