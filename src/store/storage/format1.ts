// Reads what version 1.0.0 stored.
import * as v from 'valibot';

import type { Favourite } from '@/model/favourite';
import { FUEL_TYPES } from '@/model/fuel';
import { areaCodeOf, type Prefs } from '@/model/prefs';
import { isInPriceRange } from '@/model/price';
import { judgeList, RANKING_LENGTH, type SavedList } from '@/model/savedList';
import { StationSchema, TimestampSchema } from '@/model/station';
import { parseEach } from '@/utils/parseEach';

const Price = v.pipe(v.number(), v.minValue(1));

const List = v.object({
  areaCode: v.string(),
  fuel: v.picklist(FUEL_TYPES),
  items: v.array(v.object({ station: StationSchema, priceKrw: Price })),
  fetchedAt: TimestampSchema,
});

export const Format1Favourite = v.pipe(
  v.object({
    station: StationSchema,
    fuel: v.picklist(FUEL_TYPES),
    lastPriceKrw: v.nullable(Price),
    lastCheckedAt: v.nullable(TimestampSchema),
    createdAt: TimestampSchema,
    notFound: v.optional(v.boolean()),
  }),
  v.transform(({ lastPriceKrw, lastCheckedAt, notFound, ...entry }): Favourite => ({
    ...entry,
    stationId: entry.station.id,
    priceKrw: isInPriceRange(lastPriceKrw ?? 0) ? lastPriceKrw : null,
    fetchedAt: lastCheckedAt ?? entry.createdAt,
    isUnusual: false,
    caution: notFound ? 'notFound' : lastCheckedAt && !lastPriceKrw ? 'withdrawn' : null,
  })),
);

export function format1Lists(json: unknown): SavedList[] {
  return parseEach(List, json).map(({ items: rows, fetchedAt, ...query }) => {
    // Only ten rows were kept, so nothing is known beyond the tenth.
    const cutoffKrw = rows[RANKING_LENGTH - 1]?.priceKrw ?? null;
    return judgeList(query, { rows, cutoffKrw, fetchedAt });
  });
}

export function format1Prefs(prefs: Prefs): Prefs {
  const areaCode = areaCodeOf(prefs);
  // Gasoline was the default that nobody chose, so it becomes "Last used".
  const defaultFuel = prefs.fuel === 'GASOLINE' ? null : prefs.fuel;
  return { ...prefs, defaultFuel, recentAreas: areaCode ? [areaCode] : [] };
}
