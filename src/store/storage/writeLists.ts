import { listKey, type PriceBook, type SavedList } from '@/model/priceBook';
import type { StationRecord } from '@/model/stationRecord';

import type { KeyValueStorage } from './keyValueStorage';
import { encodeList, LIST_KEY_PREFIX, listEntry, type ListEntry } from './listFormat';

/**
 * Writes the lists that differ from the book. `stored` tracks what each key holds, and is updated.
 *
 * A station can be in several lists, and its latest revision wins at the next start. So an unchanged
 * list is rewritten only if one of its stations has no up-to-date copy in any stored list.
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
