import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import type { Backoff } from '@/model/backoff';
import type { Favourite } from '@/model/favourite';
import type { Prefs } from '@/model/prefs';
import { listKey, type PriceBook } from '@/model/priceBook';

import { BACKOFF_KEY } from './backoffFormat';
import { encodeFavourites, FAVOURITES_KEY } from './favouritesFormat';
import type { KeyValueStorage } from './keyValueStorage';
import { isListKey, type ListEntry } from './listFormat';
import { FORMAT_1_KEYS } from './migrateFormat1';
import { PREFS_KEY } from './prefsFormat';
import { readStorage, type StoredData } from './readStorage';
import { writeLists } from './writeLists';

/** The only writer of the app's keys. Writes are queued, and resolve to whether they succeeded. */
export type AppStorage = {
  load: () => Promise<StoredData>;
  savePrefs: (prefs: Prefs) => Promise<boolean>;
  saveBackoff: (backoff: Backoff | null) => Promise<boolean>;
  /** Writes nothing if the same stations are stored with the same records. */
  saveFavourites: (favourites: readonly Favourite[], book: PriceBook) => Promise<boolean>;
  /** Reads the book when the write starts, so that it saves the latest. */
  saveLists: (getBook: () => PriceBook) => Promise<boolean>;
  clearLists: () => Promise<boolean>;
};

export function createAppStorage(storage: KeyValueStorage): AppStorage {
  const queue = pLimit(1);
  const storedLists = new Map<string, ListEntry>();
  let storedFavourites: readonly unknown[] | undefined;
  let damagedFavourites: string | null = null;
  let isLoaded = false;
  let canWritePrefs = false;
  let canWriteFavourites = false;

  const enqueue = (write: () => Promise<void>): Promise<boolean> =>
    queue(write).then(
      () => true,
      () => false,
    );

  async function remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.remove(keys);
  }

  /** Copies the damaged text to the first free key, unless an earlier attempt already has. */
  async function backUpDamagedFavourites(copy = 1): Promise<void> {
    if (damagedFavourites === null) return;
    const key = `${FAVOURITES_KEY}/damaged/${copy}`;
    const existing = await storage.read(key);
    if (existing === null) await storage.write(key, damagedFavourites);
    else if (existing !== damagedFavourites) return backUpDamagedFavourites(copy + 1);
    damagedFavourites = null;
  }

  /** Old keys go last, so an interrupted migration is simply repeated at the next start. */
  async function finishMigration({ migrated, obsoleteKeys }: StoredData): Promise<void> {
    await backUpDamagedFavourites();
    for (const [key, text] of migrated) if (text !== null) await storage.write(key, text);
    await remove(obsoleteKeys);
  }

  return {
    async load() {
      const data = await queue(() => readStorage(storage));
      canWriteFavourites = data.favourites !== null;
      damagedFavourites = data.damagedFavourites;
      if (damagedFavourites === null)
        storedFavourites = data.favourites?.map(({ record }) => record);
      // A second load is a retry of the favourites. The prefs and lists in memory are newer.
      if (isLoaded) return data;
      isLoaded = true;
      canWritePrefs = data.prefs !== null;
      data.lists.forEach((entry) => storedLists.set(listKey(entry.list), entry));
      if (canWriteFavourites) void enqueue(() => finishMigration(data));
      return data;
    },

    savePrefs: async (prefs) =>
      canWritePrefs && enqueue(() => storage.write(PREFS_KEY, JSON.stringify(prefs))),

    saveBackoff: (backoff) =>
      enqueue(() =>
        backoff ? storage.write(BACKOFF_KEY, JSON.stringify(backoff)) : remove([BACKOFF_KEY]),
      ),

    saveFavourites: async (favourites, book) =>
      canWriteFavourites &&
      enqueue(async () => {
        const records = favourites.map(({ stationId }) => book.stations.get(stationId));
        if (shallow<unknown>(records, storedFavourites)) return;
        await backUpDamagedFavourites();
        await storage.write(FAVOURITES_KEY, encodeFavourites(favourites, book));
        storedFavourites = records;
      }),

    saveLists: (getBook) => enqueue(() => writeLists(storage, storedLists, getBook())),

    clearLists: () =>
      enqueue(async () => {
        const keys = await storage.keys();
        await remove(keys.filter((key) => isListKey(key) || key === FORMAT_1_KEYS.prices));
        storedLists.clear();
      }),
  };
}
