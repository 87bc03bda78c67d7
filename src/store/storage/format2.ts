// Reads what version 1.1.0 stored: each list and favourite holds a record of each of its stations.
import * as v from 'valibot';

import type { Favourite } from '@/model/favourite';
import { FUEL_TYPES } from '@/model/fuel';
import { PriceSchema } from '@/model/price';
import { judgeDetail, notFoundDetail, type SavedDetail } from '@/model/savedDetail';
import { judgeList, type SavedList } from '@/model/savedList';
import { FACILITIES, StationSchema, TimestampSchema } from '@/model/station';
import { parseEach } from '@/utils/parseEach';

const Fuel = v.picklist(FUEL_TYPES);

const StationRecord = v.object({
  station: StationSchema,
  quotes: v.record(
    Fuel,
    v.object({
      priceKrw: PriceSchema,
      fetchedAt: TimestampSchema,
      reportedAt: v.nullable(TimestampSchema),
    }),
  ),
  unreported: v.optional(v.array(Fuel), []),
  notFound: v.optional(v.boolean()),
  phone: v.nullish(v.string(), null),
  facilities: v.optional(v.array(v.picklist(FACILITIES)), []),
  detailFetchedAt: v.optional(TimestampSchema),
  fetchedAt: TimestampSchema,
});

const List = v.object({
  areaCode: v.string(),
  fuel: Fuel,
  cutoffKrw: v.nullable(v.number()),
  fetchedAt: TimestampSchema,
  records: v.array(StationRecord),
});

const Entry = v.object({ fuel: Fuel, createdAt: TimestampSchema, record: StationRecord });

export const Format2Favourite = v.pipe(
  Entry,
  v.transform(({ record, ...entry }): Favourite => {
    const { station, quotes, notFound, unreported } = record;
    const { priceKrw = null, fetchedAt = record.fetchedAt } = quotes[entry.fuel] ?? {};
    const caution = notFound ? 'notFound' : unreported.includes(entry.fuel) ? 'withdrawn' : null;
    return {
      ...entry,
      stationId: station.id,
      station,
      priceKrw,
      fetchedAt,
      isUnusual: false,
      caution,
    };
  }),
);

function toDetail(record: v.InferOutput<typeof StationRecord>): SavedDetail | [] {
  const { station, quotes, phone, facilities, detailFetchedAt: fetchedAt } = record;
  if (!fetchedAt) return [];
  if (record.notFound) return notFoundDetail(station.id, fetchedAt);
  const detail = judgeDetail({ station, prices: quotes, phone, facilities, fetchedAt });
  for (const fuel of FUEL_TYPES) {
    const quote = quotes[fuel];
    // A later list that agreed with the detail kept its report time.
    const isOwn = quote?.reportedAt ? quote.fetchedAt >= fetchedAt : quote?.fetchedAt === fetchedAt;
    if (record.unreported.includes(fuel)) detail.prices[fuel] = null;
    else if (!isOwn) delete detail.prices[fuel];
  }
  return detail;
}

export function format2Replies(
  storedLists: unknown[],
  storedFavourites: unknown,
): { lists: SavedList[]; details: SavedDetail[] } {
  const stored = parseEach(List, storedLists);
  const lists = stored.map(({ records, ...list }) => {
    const rows = records.map(({ station, quotes }) => {
      return { station, priceKrw: quotes[list.fuel]?.priceKrw ?? 0 };
    });
    return judgeList(list, { ...list, rows });
  });
  const starred = parseEach(Entry, storedFavourites).map(({ record }) => record);
  const details = [...stored.flatMap(({ records }) => records), ...starred].flatMap(toDetail);
  return { lists, details };
}
