import * as v from 'valibot';

import { FUEL_TYPES } from '@/model/fuel';
import { listKey, type PriceBook, type SavedList } from '@/model/priceBook';
import { isUnreported, type StationRecord } from '@/model/stationRecord';

import { Json, StoredFuel, StoredRecord, StoredTimestamp } from './schemas';

export const LIST_KEY_PREFIX = 'list/2/';

/** A list is stored with copies of its stations' records, so that each key can be read alone. */
export type ListEntry = { list: SavedList; records: readonly StationRecord[] };

const StoredList = v.object({
  areaCode: v.string(),
  fuel: StoredFuel,
  cutoffKrw: v.nullable(v.number()),
  fetchedAt: StoredTimestamp,
  records: v.array(StoredRecord),
});

export function listEntry(list: SavedList, { stations }: PriceBook): ListEntry {
  return { list, records: list.stationIds.flatMap((id) => stations.get(id) ?? []) };
}

export function encodeList({ list: { stationIds, ...list }, records }: ListEntry): string {
  return JSON.stringify({ ...list, records });
}

/** A list with one damaged record is dropped whole: what remained would be the wrong ten. */
export function decodeList(key: string, text: string | null | undefined): ListEntry | null {
  const parsed = v.safeParse(StoredList, v.parse(Json, text));
  if (!parsed.success || key !== LIST_KEY_PREFIX + listKey(parsed.output)) return null;
  const { records, ...list } = parsed.output;
  return { list: { ...list, stationIds: records.map(({ station }) => station.id) }, records };
}

function contradicts(copy: StationRecord, record: StationRecord): boolean {
  return (
    copy.detailFetchedAt !== record.detailFetchedAt ||
    copy.notFound !== record.notFound ||
    FUEL_TYPES.some(
      (fuel) =>
        isUnreported(copy, fuel) !== isUnreported(record, fuel) ||
        (copy.quotes[fuel] && copy.quotes[fuel].priceKrw !== record.quotes[fuel]?.priceKrw),
    )
  );
}

/** Whether a stored list would bring back an old price. A later time alone is not worth a write. */
export function isOutdated(stored: ListEntry, { stations }: PriceBook): boolean {
  return stored.records.some((copy) => {
    const record = stations.get(copy.station.id);
    return record !== undefined && record !== copy && contradicts(copy, record);
  });
}
