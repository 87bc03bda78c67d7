import { BackoffSchema, type Backoff } from '@/model/backoff';
import { FavouriteSchema, type Favourite } from '@/model/favourite';
import type { Prefs } from '@/model/prefs';
import { listKey, type PriceBook } from '@/model/priceBook';
import { SavedDetailSchema } from '@/model/savedDetail';
import { SavedListSchema } from '@/model/savedList';
import { parseEach } from '@/utils/parseEach';
import { parseJson } from '@/utils/parseJson';

import { decodeFavourites } from './favouritesFormat';
import { Format1Favourite, format1Lists, format1Prefs } from './format1';
import { Format2Favourite, format2Replies } from './format2';
import { BACKOFF_KEY, DETAIL_PREFIX, FAVOURITES_KEY, KEYS, LIST_PREFIX, PREFS_KEY } from './keys';
import type { KeyValueStorage, StoredTexts } from './keyValueStorage';
import { decodePrefs } from './prefsFormat';

export type StoredData = {
  /** Null where storage could not be read. That key must then not be written. */
  prefs: Prefs | null;
  favourites: readonly Favourite[] | null;
  /** The favourites' text, if it could not be read whole. */
  damagedFavourites: string | null;
  book: PriceBook;
  backoff: Backoff | null;
  /** Only these may be removed. */
  readKeys: string[];
};

/** Newest first. An interrupted migration can leave several. */
const FAVOURITE_FORMATS = [
  { key: FAVOURITES_KEY, schema: FavouriteSchema },
  { key: 'favourites/2', schema: Format2Favourite },
  { key: 'favourites/1', schema: Format1Favourite },
] as const;

async function readTexts(storage: KeyValueStorage): Promise<StoredTexts> {
  const allKeys = await storage.keys().catch(() => null);
  if (!allKeys) return new Map([PREFS_KEY, FAVOURITES_KEY].map((key) => [key, null]));
  const keys = allKeys.filter((key) => Object.values(KEYS).some((kind) => kind.test(key)));
  if (keys.length === 0) return new Map();
  // One bad key fails the whole read, so each is then read alone.
  const readAlone = async (key: string) =>
    [key, await storage.read(key).catch(() => null)] as const;
  return new Map(await storage.readMany(keys).catch(() => Promise.all(keys.map(readAlone))));
}

function readPrefs(texts: StoredTexts): Prefs | null {
  const isFormat1 = !texts.has(PREFS_KEY);
  const text = texts.get(isFormat1 ? 'prefs/1' : PREFS_KEY);
  if (text === null) return null;
  return isFormat1 ? format1Prefs(decodePrefs(text)) : decodePrefs(text);
}

function readFavourites(texts: StoredTexts): Pick<StoredData, 'favourites' | 'damagedFavourites'> {
  const format = FAVOURITE_FORMATS.find(({ key }) => texts.has(key)) ?? FAVOURITE_FORMATS[0];
  const text = texts.get(format.key);
  if (text === null) return { favourites: null, damagedFavourites: null };
  const { favourites, isDamaged } = decodeFavourites(text ?? '[]', format.schema);
  return { favourites, damagedFavourites: isDamaged ? (text ?? null) : null };
}

const oldestFirst = <Reply extends { fetchedAt: string }>(...replies: Reply[][]): Reply[] =>
  replies.flat().sort((a, b) => Date.parse(a.fetchedAt) - Date.parse(b.fetchedAt));

/** A list with one damaged row is dropped whole: what remained would be the wrong ten. */
function readBook(texts: StoredTexts): PriceBook {
  const under = (prefix: string): unknown[] =>
    [...texts].filter(([key]) => key.startsWith(prefix)).map(([, text]) => parseJson(text));
  const format2 = format2Replies(under('list/2/'), parseJson(texts.get('favourites/2')));
  const lists = oldestFirst(
    format1Lists(parseJson(texts.get('prices/1'))),
    format2.lists,
    parseEach(SavedListSchema, under(LIST_PREFIX)),
  );
  const details = oldestFirst(format2.details, parseEach(SavedDetailSchema, under(DETAIL_PREFIX)));
  return {
    lists: new Map(lists.map((list) => [listKey(list), list])),
    details: new Map(details.map((detail) => [detail.stationId, detail])),
  };
}

/** Reads every format into today's shapes, and writes nothing. Never rejects. */
export async function readStorage(storage: KeyValueStorage): Promise<StoredData> {
  const texts = await readTexts(storage);
  return {
    prefs: readPrefs(texts),
    ...readFavourites(texts),
    book: readBook(texts),
    backoff: parseEach(BackoffSchema, [parseJson(texts.get(BACKOFF_KEY))])[0] ?? null,
    readKeys: [...texts.keys()].filter((key) => texts.get(key) !== null),
  };
}
