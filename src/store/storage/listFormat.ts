import * as v from 'valibot';

import { listKey, type PriceBook, type SavedList } from '@/model/priceBook';
import type { StationRecord } from '@/model/stationRecord';

import { isStationRecord } from './recordGuards';
import { Json, StoredFuel, StoredTimestamp } from './schemas';

export const LIST_KEY_PREFIX = 'list/2/';

/** A list is stored with copies of its stations' records, so that each key can be read alone. */
export type ListEntry = { list: SavedList; records: readonly StationRecord[] };

const StoredList = v.object({
  areaCode: v.string(),
  fuel: StoredFuel,
  cutoffKrw: v.nullable(v.number()),
  fetchedAt: StoredTimestamp,
  records: v.custom<StationRecord[]>((all) => Array.isArray(all) && all.every(isStationRecord)),
});

export const isListKey = (key: string): boolean => key.startsWith(LIST_KEY_PREFIX);

export function listEntry(list: SavedList, { stations }: PriceBook): ListEntry {
  return { list, records: list.stationIds.flatMap((id) => stations.get(id) ?? []) };
}

export function encodeList({ list: { stationIds, ...list }, records }: ListEntry): string {
  return JSON.stringify({ ...list, records });
}

/** A list with one damaged record is dropped whole: what remained would be the wrong ten. */
export function decodeList(key: string, text: string | null): ListEntry | null {
  const parsed = v.safeParse(StoredList, v.parse(Json, text));
  if (!parsed.success || key !== LIST_KEY_PREFIX + listKey(parsed.output)) return null;
  const { records, ...list } = parsed.output;
  return { list: { ...list, stationIds: records.map(({ station }) => station.id) }, records };
}
