import type { Backoff } from '@/model/backoff';
import type { Prefs } from '@/model/prefs';

import { decodeFavourites, FAVOURITES_KEY, type FavouriteEntry } from './favouritesFormat';
import type { KeyValueStorage } from './keyValueStorage';
import { decodeList, LIST_KEY_PREFIX, type ListEntry } from './listFormat';
import { FORMAT_1_KEYS, migrateFormat1 } from './migrateFormat1';
import { BACKOFF_KEY, decodeBackoff, decodePrefs, PREFS_KEY } from './prefsFormat';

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
  unwritten: [key: string, text: string][];
  obsoleteKeys: string[];
};

/** Null is a key that holds nothing, and undefined one that could not be read. */
type Text = string | null | undefined;

/** Reads everything, migrating in memory, and writes nothing. Never rejects. */
export async function readStorage(storage: KeyValueStorage): Promise<StoredData> {
  const read = (key: string): Promise<Text> => storage.read(key).catch(() => undefined);
  const readLists = async (): Promise<[string, Text][]> => {
    const keys = (await storage.keys()).filter((key) => key.startsWith(LIST_KEY_PREFIX));
    return keys.length > 0 ? storage.readMany(keys) : [];
  };
  const keys = [PREFS_KEY, FAVOURITES_KEY, BACKOFF_KEY, ...Object.values(FORMAT_1_KEYS)];
  const [listTexts, otherTexts] = await Promise.all([
    readLists().catch(() => []),
    Promise.all(keys.map(async (key): Promise<[string, Text]> => [key, await read(key)])),
  ]);
  const texts = new Map([...listTexts, ...otherTexts]);

  /** Format 1 counts only while its successor is known to be absent. */
  const oldText = (oldKey: string, key: string): Text =>
    texts.get(key) === null ? texts.get(oldKey) : null;
  const old = {
    prefs: oldText(FORMAT_1_KEYS.prefs, PREFS_KEY),
    favourites: oldText(FORMAT_1_KEYS.favourites, FAVOURITES_KEY),
    prices: texts.get(FORMAT_1_KEYS.prices),
  };
  const migrated = migrateFormat1(old, Date.now());
  const unwritten = [...migrated.texts].filter(([key]) => !texts.get(key));
  unwritten.forEach(([key, text]) => texts.set(key, text));

  const hasPrefs = texts.get(PREFS_KEY) !== undefined && old.prefs !== undefined;
  const favouritesText = old.favourites === undefined ? undefined : texts.get(FAVOURITES_KEY);
  const favourites = decodeFavourites(favouritesText ?? '[]');
  const lists = [...texts.keys()].filter((key) => key.startsWith(LIST_KEY_PREFIX));
  const entries = lists.map((key) => decodeList(key, texts.get(key)));

  const canRemove = { prefs: hasPrefs, favourites: favouritesText !== undefined, prices: true };
  const oldKeys = Object.entries(FORMAT_1_KEYS).flatMap(([name, key]) =>
    canRemove[name as keyof typeof canRemove] && typeof texts.get(key) === 'string' ? key : [],
  );
  const damagedText = migrated.isDamaged
    ? old.favourites
    : favourites.isDamaged
      ? favouritesText
      : null;

  return {
    prefs: hasPrefs ? decodePrefs(texts.get(PREFS_KEY)) : null,
    favourites: favouritesText === undefined ? null : favourites.entries,
    damagedFavourites: damagedText ?? null,
    lists: entries
      .filter((entry) => entry !== null)
      .sort((a, b) => Date.parse(a.list.fetchedAt) - Date.parse(b.list.fetchedAt)),
    backoff: decodeBackoff(texts.get(BACKOFF_KEY)),
    unwritten,
    obsoleteKeys: [...oldKeys, ...lists.filter((_, index) => entries[index] === null)],
  };
}
