import { listKey, type PriceBook, type SavedList } from '@/model/priceBook';
import type { StationRecord } from '@/model/stationRecord';

import type { KeyValueStorage } from './keyValueStorage';
import { encodeList, LIST_KEY_PREFIX, listEntry, type ListEntry } from './listFormat';

/**
 * Brings the stored lists up to the book, and keeps `stored`, what each key holds, in step.
 *
 * A station's latest revision wins at the next start, so one up-to-date copy of it is enough. An
 * unchanged list is written only for a station that has no such copy in another.
 */
export async function writeLists(
  storage: KeyValueStorage,
  stored: Map<string, ListEntry>,
  book: PriceBook,
): Promise<void> {
  async function write(list: SavedList): Promise<ListEntry> {
    const entry = listEntry(list, book);
    await storage.write(LIST_KEY_PREFIX + listKey(list), encodeList(entry));
    stored.set(listKey(list), entry);
    return entry;
  }

  const dropped = [...stored.keys()].filter((key) => !book.lists.has(key));
  if (dropped.length > 0) await storage.remove(dropped.map((key) => LIST_KEY_PREFIX + key));
  dropped.forEach((key) => stored.delete(key));

  for (const [key, list] of book.lists) if (stored.get(key)?.list !== list) await write(list);

  const copies = new Set<StationRecord | undefined>();
  const addCopies = ({ records }: ListEntry): void => records.forEach((each) => copies.add(each));
  stored.forEach(addCopies);
  for (const list of book.lists.values()) {
    if (list.stationIds.some((id) => !copies.has(book.stations.get(id))))
      addCopies(await write(list));
  }
}
