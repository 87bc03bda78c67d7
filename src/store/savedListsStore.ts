import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TopTenResult } from '@/model/ranking';

import type { TextStorage } from './storage/deviceStorage';
import { decodePrices, PRICES_SLOT } from './storage/pricesFormat';

/** Android cannot read a stored value over about 2 MB. */
const MAX_LISTS = 100;

export type SavedListsState = {
  /** By result key, least recently fetched first. */
  lists: ReadonlyMap<string, TopTenResult>;
  load: () => Promise<void>;
  keep: (result: TopTenResult) => void;
  /** Resolves to whether the stored copy is gone too. */
  clear: () => Promise<boolean>;
};

function mostRecent(results: readonly TopTenResult[]): Map<string, TopTenResult> {
  return new Map(results.slice(-MAX_LISTS).map((result) => [result.key, result]));
}

export function createSavedListsStore(storage: TextStorage): StoreApi<SavedListsState> {
  const inTurn = pLimit(1);

  return createStore<SavedListsState>((set, get) => {
    const save = (): Promise<boolean> =>
      inTurn(() => storage.write(PRICES_SLOT, JSON.stringify([...get().lists.values()]))).then(
        () => true,
        () => false,
      );

    return {
      lists: new Map(),

      load: () =>
        inTurn(async () => {
          // A cache that cannot be read is dropped like a damaged one.
          const text = await storage.read(PRICES_SLOT).catch(() => null);
          set({ lists: mostRecent(decodePrices(text)) });
        }),

      keep(result) {
        const others = [...get().lists.values()].filter(({ key }) => key !== result.key);
        set({ lists: mostRecent([...others, result]) });
        void save();
      },

      async clear() {
        await inTurn(() => set({ lists: new Map() }));
        return save();
      },
    };
  });
}
