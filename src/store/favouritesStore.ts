import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { MAX_FAVOURITES, type Favourite } from '@/model/favourite';

export type Removal = { favourite: Favourite; index: number };

export type EditResult = 'added' | 'removed' | 'unchanged' | 'full' | 'notSaved';

export type FavouritesState = {
  /** Newest first. */
  favourites: readonly Favourite[];
  isUnreadable: boolean;
  /** Some of what was stored could not be read at this start. */
  wasDamaged: boolean;
  /** What Undo would restore. */
  lastRemoval: Removal | null;
  /** Adds the favourite, or removes it if its station is saved. */
  toggle: (favourite: Favourite) => Promise<EditResult>;
  remove: (stationId: string) => Promise<EditResult>;
  undoRemoval: () => Promise<EditResult>;
  /** Gives each favourite its latest price, which holds even if it cannot be saved. */
  update: (change: (favourite: Favourite) => Favourite) => Promise<boolean>;
};

type SaveFavourites = (favourites: readonly Favourite[]) => Promise<boolean>;

/** Edits run one at a time, and each shows only once it is saved. */
export function createFavouritesStore(save: SaveFavourites): StoreApi<FavouritesState> {
  const queue = pLimit(1);

  return createStore<FavouritesState>((set, get) => {
    const indexOf = (id: string): number =>
      get().favourites.findIndex(({ stationId }) => stationId === id);

    async function insert(favourite: Favourite, index: number): Promise<EditResult> {
      const current = get().favourites;
      if (current.length >= MAX_FAVOURITES) return 'full';
      const favourites = [...current.slice(0, index), favourite, ...current.slice(index)];
      if (!(await save(favourites))) return 'notSaved';
      const isRestored = get().lastRemoval?.favourite.stationId === favourite.stationId;
      set({ favourites, ...(isRestored && { lastRemoval: null }) });
      return 'added';
    }

    async function removeAt(index: number): Promise<EditResult> {
      const favourite = get().favourites[index];
      if (!favourite) return 'unchanged';
      const favourites = get().favourites.filter((other) => other !== favourite);
      if (!(await save(favourites))) return 'notSaved';
      set({ favourites, lastRemoval: { favourite, index } });
      return 'removed';
    }

    return {
      favourites: [],
      isUnreadable: false,
      wasDamaged: false,
      lastRemoval: null,
      toggle: (favourite) =>
        queue(() => {
          const index = indexOf(favourite.stationId);
          return index < 0 ? insert(favourite, 0) : removeAt(index);
        }),
      remove: (stationId) => queue(() => removeAt(indexOf(stationId))),
      async undoRemoval() {
        const removal = get().lastRemoval;
        if (!removal) return 'unchanged';
        const { favourite, index } = removal;
        return queue(() =>
          indexOf(favourite.stationId) < 0 ? insert(favourite, index) : 'unchanged',
        );
      },
      update: (change) =>
        queue(() => {
          const favourites = get().favourites.map(change);
          if (!shallow(favourites, get().favourites)) set({ favourites });
          // Also makes up for a write that failed. One with nothing new is skipped.
          return favourites.length === 0 || save(get().favourites);
        }),
    };
  });
}
