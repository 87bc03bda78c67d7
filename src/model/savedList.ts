import * as v from 'valibot';

import { FUEL_TYPES } from './fuel';
import { invalidBelow, isInPriceRange, PriceSchema, unusualBelow } from './price';
import { StationSchema, TimestampSchema, type ListReply, type PricedStation } from './station';

export const RANKING_LENGTH = 10;
/** Opinet's maximum. With ten, Opinet would break a tie at tenth, and a bad row would leave nine. */
export const MAX_LIST_ROWS = 20;

export const SavedListSchema = v.object({
  areaCode: v.string(),
  fuel: v.picklist(FUEL_TYPES),
  /** The valid rows, by price and then by id. */
  rows: v.array(
    v.object({ station: StationSchema, priceKrw: PriceSchema, isUnusual: v.boolean() }),
  ),
  cutoffKrw: v.nullable(v.number()),
  fetchedAt: TimestampSchema,
});

/** What Opinet said at one time. It is never edited. */
export type SavedList = v.InferOutput<typeof SavedListSchema>;

export type ListRow = SavedList['rows'][number];

export type ListQuery = Pick<SavedList, 'areaCode' | 'fuel'>;

export function byRank(a: PricedStation, b: PricedStation): number {
  return a.priceKrw - b.priceKrw || (a.station.id < b.station.id ? -1 : 1);
}

/** Uses the reply alone, so that an earlier typo can never block its correction. */
export function judgeList({ areaCode, fuel }: ListQuery, reply: ListReply): SavedList {
  const minKrw = invalidBelow(reply.rows);
  const valid = reply.rows
    .filter(({ priceKrw }) => isInPriceRange(priceKrw) && priceKrw >= minKrw)
    .filter((row, _, all) => row === all.find(({ station }) => station.id === row.station.id))
    .sort(byRank);
  const unusualKrw = unusualBelow(valid.slice(0, RANKING_LENGTH).map(({ priceKrw }) => priceKrw));
  const rows = valid.map((row) => ({
    ...row,
    isUnusual: row.isUnusual || row.priceKrw < unusualKrw,
  }));
  return { areaCode, fuel, rows, cutoffKrw: reply.cutoffKrw, fetchedAt: reply.fetchedAt };
}
