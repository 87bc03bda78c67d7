import * as v from 'valibot';

import { FUEL_TYPES } from './fuel';
import { isInPriceRange, isUnusualBeside } from './price';
import { FACILITIES, StationSchema, TimestampSchema, type DetailReply } from './station';

const DetailPriceSchema = v.pipe(
  v.object({
    priceKrw: v.number(),
    reportedAt: v.nullable(TimestampSchema),
    /** An invalid price is never shown. It is kept to cast doubt on the same price in a list. */
    isValid: v.boolean(),
    isUnusual: v.boolean(),
  }),
  v.check(({ priceKrw, isValid }) => !isValid || isInPriceRange(priceKrw)),
);

export const SavedDetailSchema = v.object({
  stationId: v.string(),
  /** Null if the station was not found. */
  station: v.nullable(StationSchema),
  /** Null for a fuel that is not sold. */
  prices: v.record(v.picklist(FUEL_TYPES), v.nullable(DetailPriceSchema)),
  phone: v.nullable(v.string()),
  facilities: v.array(v.picklist(FACILITIES)),
  fetchedAt: TimestampSchema,
});

/** What Opinet said of one station at one time. It is never edited. */
export type SavedDetail = v.InferOutput<typeof SavedDetailSchema>;

/** Compares each price with the lowest of the reply's other fuels. */
export function judgeDetail(reply: DetailReply): SavedDetail {
  const prices: SavedDetail['prices'] = {};
  for (const fuel of FUEL_TYPES) {
    const price = reply.prices[fuel] ?? null;
    const others = FUEL_TYPES.filter((other) => other !== fuel)
      .flatMap((other) => reply.prices[other]?.priceKrw ?? [])
      .filter(isInPriceRange);
    const otherKrw = others.length > 0 ? Math.min(...others) : 0;
    prices[fuel] = price && {
      priceKrw: price.priceKrw,
      reportedAt: price.reportedAt,
      isValid: isInPriceRange(price.priceKrw) && price.priceKrw >= otherKrw / 2,
      isUnusual: isUnusualBeside(price.priceKrw, otherKrw),
    };
  }
  return { stationId: reply.station.id, ...reply, prices };
}

export function notFoundDetail(stationId: string, fetchedAt: string): SavedDetail {
  return { stationId, station: null, prices: {}, phone: null, facilities: [], fetchedAt };
}
