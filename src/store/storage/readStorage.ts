import type { Backoff } from '@/model/backoff';
import type { Prefs } from '@/model/prefs';

import { BACKOFF_KEY, decodeBackoff } from './backoffFormat';
import { decodeFavourites, FAVOURITES_KEY, type FavouriteEntry } from './favouritesFormat';
import type { KeyValueStorage, StoredTexts } from './keyValueStorage';
import { decodeList, isListKey, type ListEntry } from './listFormat';
import { FORMAT_1_KEYS, migrateFormat1 } from './migrateFormat1';
import { decodePrefs, PREFS_KEY } from './prefsFormat';

export type StoredData = {
  /** Null where storage could not be read. That key must then not be written. */
  prefs: Prefs | null;
  favourites: FavouriteEntry[] | null;
  /** The favourites' text, if it could not be read whole. */
  damagedFavourites: string | null;
  /** Least recently fetched first. */
  lists: ListEntry[];
  backoff: Backoff | null;
  /** Migrated texts that are yet to be written, and the keys to remove once they are. */
  migrated: StoredTexts;
  obsoleteKeys: string[];
};

const OLD_KEYS = Object.values(FORMAT_1_KEYS);
const SINGLE_KEYS = [PREFS_KEY, FAVOURITES_KEY, BACKOFF_KEY, ...OLD_KEYS];

const unreadable = (keys: readonly string[]): [string, null][] => keys.map((key) => [key, null]);

/** The lists share one read. Every other key has its own, so that it fails alone. */
async function readTexts(storage: KeyValueStorage): Promise<StoredTexts> {
  const keys = await storage.keys().catch(() => null);
  if (!keys) return new Map(unreadable(SINGLE_KEYS));
  const listKeys = keys.filter(isListKey);
  const singleKeys = keys.filter((key) => SINGLE_KEYS.includes(key));
  const [lists, singles] = await Promise.all([
    listKeys.length > 0 ? storage.readMany(listKeys).catch(() => unreadable(listKeys)) : [],
    Promise.all(
      singleKeys.map(async (key) => [key, await storage.read(key).catch(() => null)] as const),
    ),
  ]);
  return new Map([...lists, ...singles]);
}

/** Reads everything, migrating in memory, and writes nothing. Never rejects. */
export async function readStorage(storage: KeyValueStorage): Promise<StoredData> {
  const stored = await readTexts(storage);
  const migration = migrateFormat1(stored, Date.now());
  const texts = new Map([...stored, ...migration.texts]);

  const lists: ListEntry[] = [];
  const obsoleteKeys = OLD_KEYS.filter((key) => typeof stored.get(key) === 'string');
  for (const [key, text] of texts) {
    if (!isListKey(key)) continue;
    const entry = decodeList(key, text);
    if (entry) lists.push(entry);
    else obsoleteKeys.push(key);
  }

  const prefs = texts.get(PREFS_KEY);
  const favourites = texts.get(FAVOURITES_KEY);
  const { entries, isDamaged } = decodeFavourites(favourites ?? '[]');
  return {
    prefs: prefs === null ? null : decodePrefs(prefs),
    favourites: favourites === null ? null : entries,
    damagedFavourites: isDamaged ? (favourites ?? null) : migration.damagedFavourites,
    lists: lists.sort((a, b) => Date.parse(a.list.fetchedAt) - Date.parse(b.list.fetchedAt)),
    backoff: decodeBackoff(texts.get(BACKOFF_KEY)),
    migrated: migration.texts,
    obsoleteKeys,
  };
}
