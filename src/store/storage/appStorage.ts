import pLimit from 'p-limit';

import type { Backoff } from '@/model/backoff';
import type { Favourite } from '@/model/favourite';
import type { Prefs } from '@/model/prefs';
import { listKey, type PriceBook } from '@/model/priceBook';

import { encodeFavourites, FAVOURITES_KEY } from './favouritesFormat';
import type { KeyValueStorage } from './keyValueStorage';
import { encodeList, isOutdated, LIST_KEY_PREFIX, listEntry, type ListEntry } from './listFormat';
import { FORMAT_1_KEYS } from './migrateFormat1';
import { BACKOFF_KEY, PREFS_KEY } from './prefsFormat';
import { readStorage, type StoredData } from './readStorage';

/** The only writer of the app's keys. Writes are queued, and resolve to whether they succeeded. */
export type AppStorage = {
  load: () => Promise<StoredData>;
  savePrefs: (prefs: Prefs) => Promise<boolean>;
  saveBackoff: (backoff: Backoff | null) => Promise<boolean>;
  saveFavourites: (favourites: readonly Favourite[], book: PriceBook) => Promise<boolean>;
  /** Writes only the lists that differ from the book as it is when their turn comes. */
  saveLists: (getBook: () => PriceBook) => Promise<boolean>;
  clearLists: () => Promise<boolean>;
};

export function createAppStorage(storage: KeyValueStorage): AppStorage {
  const queue = pLimit(1);
  const storedLists = new Map<string, ListEntry>();
  let isLoaded = false;
  let canWritePrefs = false;
  let canWriteFavourites = false;
  let damagedFavourites: string | null = null;

  const enqueue = (write: () => Promise<boolean | void>): Promise<boolean> =>
    queue(write).then(
      (result) => result !== false,
      () => false,
    );

  async function remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.remove(keys);
  }

  /** Never overwrites an earlier copy, and makes no second one when a failed save is tried again. */
  async function setDamagedAside(copy = 1): Promise<void> {
    if (damagedFavourites === null) return;
    const key = `${FAVOURITES_KEY}/damaged/${copy}`;
    const held = await storage.read(key);
    if (held === null) await storage.write(key, damagedFavourites);
    else if (held !== damagedFavourites) return setDamagedAside(copy + 1);
    damagedFavourites = null;
  }

  /** Old keys go last, so an interrupted migration is simply repeated at the next start. */
  async function finishMigration({ unwritten, obsoleteKeys }: StoredData): Promise<void> {
    await setDamagedAside();
    for (const [key, text] of unwritten) await storage.write(key, text);
    await remove(obsoleteKeys);
  }

  return {
    async load() {
      const data = await queue(() => readStorage(storage));
      // A later load is a retry for the favourites, and the rest in memory is newer than it.
      if (!isLoaded) {
        data.lists.forEach((entry) => storedLists.set(listKey(entry.list), entry));
        canWritePrefs = data.prefs !== null;
      }
      isLoaded = true;
      canWriteFavourites = data.favourites !== null;
      damagedFavourites = data.damagedFavourites;
      void enqueue(() => finishMigration(data));
      return data;
    },

    savePrefs: (prefs) =>
      enqueue(async () => canWritePrefs && storage.write(PREFS_KEY, JSON.stringify(prefs))),

    saveBackoff: (backoff) =>
      enqueue(() =>
        backoff ? storage.write(BACKOFF_KEY, JSON.stringify(backoff)) : remove([BACKOFF_KEY]),
      ),

    saveFavourites(favourites, book) {
      const text = encodeFavourites(favourites, book);
      return enqueue(async () => {
        if (!canWriteFavourites) return false;
        await setDamagedAside();
        await storage.write(FAVOURITES_KEY, text);
      });
    },

    saveLists: (getBook) =>
      enqueue(async () => {
        const book = getBook();
        const dropped = [...storedLists.keys()].filter((key) => !book.lists.has(key));
        await remove(dropped.map((key) => LIST_KEY_PREFIX + key));
        dropped.forEach((key) => storedLists.delete(key));
        for (const [key, list] of book.lists) {
          const stored = storedLists.get(key);
          if (stored?.list === list && !isOutdated(stored, book)) continue;
          const entry = listEntry(list, book);
          await storage.write(LIST_KEY_PREFIX + key, encodeList(entry));
          storedLists.set(key, entry);
        }
      }),

    clearLists: () =>
      enqueue(async () => {
        const isList = (key: string): boolean =>
          key.startsWith(LIST_KEY_PREFIX) || key === FORMAT_1_KEYS.prices;
        await remove((await storage.keys()).filter(isList));
        storedLists.clear();
      }),
  };
}
