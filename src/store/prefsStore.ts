import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { FIRST_RUN_PREFS, type Prefs } from '@/model/prefs';

import type { TextStorage } from './storage/deviceStorage';
import { decodePrefs, PREFS_SLOT } from './storage/prefsFormat';

export type PrefsState = {
  prefs: Prefs;
  load: () => Promise<void>;
  /** Applies at once, and resolves to whether it was saved too. */
  change: (patch: Partial<Prefs>) => Promise<boolean>;
};

export function createPrefsStore(storage: TextStorage): StoreApi<PrefsState> {
  const inTurn = pLimit(1);
  // Laid over what is stored, so that a slow or failed first read loses neither.
  let changes: Partial<Prefs> = {};
  const merged = async (): Promise<Prefs> => {
    const stored = decodePrefs(await storage.read(PREFS_SLOT));
    return { ...stored, ...changes };
  };

  return createStore<PrefsState>((set, get) => ({
    prefs: FIRST_RUN_PREFS,

    load: () =>
      inTurn(merged).then(
        (prefs) => set({ prefs: { ...prefs, ...changes } }),
        () => undefined,
      ),

    change(patch) {
      changes = { ...changes, ...patch };
      set({ prefs: { ...get().prefs, ...patch } });
      return inTurn(async () => storage.write(PREFS_SLOT, JSON.stringify(await merged()))).then(
        () => true,
        () => false,
      );
    },
  }));
}
