import pLimit from 'p-limit';

import type { Backoff } from '@/model/backoff';
import type { Favourite } from '@/model/favourite';
import type { Prefs } from '@/model/prefs';
import type { PriceBook } from '@/model/priceBook';

import { BACKOFF_KEY, DETAIL_PREFIX, FAVOURITES_KEY, KEYS, LIST_PREFIX, PREFS_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { readStorage, type StoredData } from './readStorage';

/** The only writer of the app's keys. Writes are queued, and resolve to whether they succeeded. */
export type AppStorage = {
  load: () => Promise<StoredData>;
  savePrefs: (prefs: Prefs) => Promise<boolean>;
  saveBackoff: (backoff: Backoff | null) => Promise<boolean>;
  saveFavourites: (favourites: readonly Favourite[]) => Promise<boolean>;
  /** Reads the book when the write starts, so that it saves the latest. */
  saveBook: (getBook: () => PriceBook) => Promise<boolean>;
  clearBook: () => Promise<boolean>;
};

type Entry = readonly [key: string, value: unknown];

const entry = (key: string, value: unknown): Entry[] => (value ? [[key, value]] : []);

const bookEntries = ({ lists, details }: PriceBook): Entry[] => [
  ...[...lists].map(([key, list]): Entry => [LIST_PREFIX + key, list]),
  ...[...details].map(([id, detail]): Entry => [DETAIL_PREFIX + id, detail]),
];

/** An array has one entry a line, so that a damaged line leaves the others readable. */
function encode(value: unknown): string {
  return Array.isArray(value) ? `[\n${value.map(encode).join(',\n')}\n]` : JSON.stringify(value);
}

export function createAppStorage(storage: KeyValueStorage): AppStorage {
  const queue = pLimit(1);
  /** What each key holds. Null for an old format or a damaged text; no entry for an unread key. */
  const stored = new Map<string, unknown>();
  /** The kinds that could not be read, and so must not be written. */
  const unread = new Set(Object.values(KEYS));
  let damagedFavourites: string | null = null;

  const enqueue = (write: () => Promise<void>): Promise<boolean> =>
    queue(write).then(
      () => true,
      () => false,
    );

  async function remove(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await storage.remove(keys);
    keys.forEach((key) => stored.delete(key));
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

  /** Writes the entries that changed, and only then removes the other keys of their kind. */
  async function replace(kind: RegExp, entries: readonly Entry[]): Promise<void> {
    if (unread.has(kind)) throw new Error('Storage was not read');
    if (kind === KEYS.favourites) await backUpDamagedFavourites();
    for (const [key, value] of entries) {
      if (stored.get(key) === value) continue;
      await storage.write(key, encode(value));
      stored.set(key, value);
    }
    const wanted = new Map(entries);
    const others = [...stored.keys()].filter((key) => kind.test(key) && !wanted.has(key));
    // The new values are saved by now, and the next write tries this again.
    await remove(others).catch(() => undefined);
  }

  return {
    async load() {
      const data = await queue(() => readStorage(storage));
      const { book, backoff, prefs, favourites, readKeys } = data;
      // A second load retries the favourites alone: all else in memory is newer.
      const isRetry = !unread.has(KEYS.book);
      const kinds = new Map<RegExp, Entry[]>();
      if (!isRetry)
        kinds.set(KEYS.book, bookEntries(book)).set(KEYS.backoff, entry(BACKOFF_KEY, backoff));
      if (!isRetry && prefs) kinds.set(KEYS.prefs, entry(PREFS_KEY, prefs));
      if (favourites) kinds.set(KEYS.favourites, entry(FAVOURITES_KEY, favourites));

      for (const [kind, entries] of kinds) {
        const values = new Map(entries);
        const keys = readKeys.filter((key) => kind.test(key));
        keys.forEach((key) => stored.set(key, values.get(key) ?? null));
        unread.delete(kind);
        if (keys.length === 0) kinds.delete(kind);
      }
      damagedFavourites = data.damagedFavourites;
      if (damagedFavourites !== null) stored.delete(FAVOURITES_KEY);
      // Saves what was read in an old format, or damaged. If this stops, the next start repeats it.
      void enqueue(async () => {
        for (const [kind, entries] of kinds) await replace(kind, entries);
      });
      return data;
    },
    savePrefs: (prefs) => enqueue(() => replace(KEYS.prefs, entry(PREFS_KEY, prefs))),
    saveBackoff: (backoff) => enqueue(() => replace(KEYS.backoff, entry(BACKOFF_KEY, backoff))),
    saveFavourites: (all) => enqueue(() => replace(KEYS.favourites, entry(FAVOURITES_KEY, all))),
    saveBook: (getBook) => enqueue(() => replace(KEYS.book, bookEntries(getBook()))),
    clearBook: () =>
      enqueue(async () => remove((await storage.keys()).filter((key) => KEYS.book.test(key)))),
  };
}
