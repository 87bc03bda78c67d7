import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_FAVOURITES, type Favourite } from '@/model/favourite';

export type Removal = { favourite: Favourite; index: number };

export type EditResult = 'added' | 'removed' | 'unchanged' | 'full' | 'notSaved';

export type FavouritesState = {
  /** Newest first. */
  favourites: readonly Favourite[];
  isUnreadable: boolean;
  /** Some of what was stored could not be read at this start. */
  wasDamaged: boolean;
  /** Those with a star or an Undo still being saved. The price book must keep their stations. */
  saving: readonly Favourite[];
  /** What Undo would restore. */
  lastRemoval: Removal | null;
  /** Adds the favourite, or removes it if its station is saved. */
  toggle: (favourite: Favourite) => Promise<EditResult>;
  remove: (stationId: string) => Promise<EditResult>;
  undoRemoval: () => Promise<EditResult>;
  /** Saves the same favourites again, with their latest prices. */
  save: () => Promise<boolean>;
};

type SaveFavourites = (favourites: readonly Favourite[]) => Promise<boolean>;

/** `index` is the station's place among the favourites when the edit's turn comes, or -1. */
type Edit = (index: number) => Promise<EditResult>;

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

    function queueEdit(favourite: Favourite, edit: Edit): Promise<EditResult> {
      set({ saving: [...get().saving, favourite] });
      return queue(async () => {
        const result = await edit(indexOf(favourite.stationId));
        set({ saving: get().saving.slice(1) });
        return result;
      });
    }

    return {
      favourites: [],
      isUnreadable: false,
      wasDamaged: false,
      saving: [],
      lastRemoval: null,
      toggle: (favourite) =>
        queueEdit(favourite, (index) => (index < 0 ? insert(favourite, 0) : removeAt(index))),
      remove: (stationId) => queue(() => removeAt(indexOf(stationId))),
      async undoRemoval() {
        const removal = get().lastRemoval;
        if (!removal) return 'unchanged';
        return queueEdit(removal.favourite, async (index) =>
          index < 0 ? insert(removal.favourite, removal.index) : 'unchanged',
        );
      },
      save: () => queue(() => save(get().favourites)),
    };
  });
}
