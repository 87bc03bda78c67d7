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
  /** Those whose star is tapped but not yet saved. The price book must keep their stations. */
  toggling: readonly Favourite[];
  /** What Undo would restore. */
  lastRemoval: Removal | null;
  /** Adds the favourite, or removes it if its station is saved. */
  toggle: (favourite: Favourite) => Promise<EditResult>;
  remove: (stationId: string) => Promise<EditResult>;
  undoRemoval: () => Promise<EditResult>;
  /** Saves the favourites as they are, for when their prices have changed. */
  save: () => Promise<boolean>;
};

type SaveFavourites = (favourites: readonly Favourite[]) => Promise<boolean>;

/** Edits run one at a time, and each shows only once it is saved. */
export function createFavouritesStore(save: SaveFavourites): StoreApi<FavouritesState> {
  const queue = pLimit(1);

  return createStore<FavouritesState>((set, get) => {
    const indexOf = (id: string): number =>
      get().favourites.findIndex(({ stationId }) => stationId === id);

    async function insert(favourite: Favourite, index: number): Promise<EditResult> {
      const held = get().favourites;
      if (held.length >= MAX_FAVOURITES) return 'full';
      const favourites = [...held.slice(0, index), favourite, ...held.slice(index)];
      if (!(await save(favourites))) return 'notSaved';
      const isBack = get().lastRemoval?.favourite.stationId === favourite.stationId;
      set({ favourites, ...(isBack && { lastRemoval: null }) });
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
      toggling: [],
      lastRemoval: null,
      toggle(favourite) {
        set({ toggling: [...get().toggling, favourite] });
        return queue(async () => {
          const index = indexOf(favourite.stationId);
          const result = await (index < 0 ? insert(favourite, 0) : removeAt(index));
          set({ toggling: get().toggling.slice(1) });
          return result;
        });
      },
      remove: (stationId) => queue(() => removeAt(indexOf(stationId))),
      undoRemoval: () =>
        queue((): Promise<EditResult> | EditResult => {
          const removal = get().lastRemoval;
          return removal ? insert(removal.favourite, removal.index) : 'unchanged';
        }),
      save: () => queue(() => save(get().favourites)),
    };
  });
}
