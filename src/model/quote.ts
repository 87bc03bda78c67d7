import * as v from 'valibot';

import { ageOf, isFresh, isMoreRecent } from './freshness';
import { FUEL_TYPES, type FuelType } from './fuel';
import { PriceSchema } from './price';
import { listingsOf, type Listing, type PriceBook } from './priceBook';
import type { SavedDetail } from './savedDetail';
import type { ListRow } from './savedList';
import { mergeStation, StationSchema, TimestampSchema, type Station } from './station';

const OLD_REPORT_MS = 30 * 24 * 60 * 60_000;
const CAUTIONS = ['notFound', 'withdrawn', 'changed', 'unusual', 'oldReport'] as const;

export type Caution = (typeof CAUTIONS)[number];

export const QuoteSchema = v.object({
  station: StationSchema,
  fuel: v.picklist(FUEL_TYPES),
  priceKrw: v.nullable(PriceSchema),
  fetchedAt: TimestampSchema,
  /** Kept apart from the caution, so that it outlasts a more serious one. */
  isUnusual: v.boolean(),
  caution: v.nullable(v.picklist(CAUTIONS)),
});

/** A station's price for one fuel, as a row, a tile or a favourite shows it. */
export type Quote = v.InferOutput<typeof QuoteSchema>;

export function unknownQuote(station: Station, fuel: FuelType): Quote {
  const fetchedAt = new Date(0).toISOString();
  return { station, fuel, priceKrw: null, fetchedAt, isUnusual: false, caution: null };
}

type SavedPrice = ListRow & {
  fetchedAt: string;
  isValid: boolean;
  /** It was judged among other stations, so it can clear an older mark. */
  isCompared: boolean;
};

/** What each saved reply gave for the quote's station and fuel, newest first. */
function savedPrices(book: PriceBook, { station, fuel }: Quote, now: number): SavedPrice[] {
  const prices: SavedPrice[] = [];
  const detail = book.details.get(station.id);
  const price = detail?.prices[fuel];
  if (price && detail.station) {
    prices.push({
      ...price,
      station: detail.station,
      fetchedAt: detail.fetchedAt,
      isCompared: false,
    });
  }
  for (const { list, row } of listingsOf(book, station.id)) {
    const { fetchedAt, rows } = list;
    if (list.fuel === fuel)
      prices.push({ ...row, fetchedAt, isValid: true, isCompared: rows.length > 1 });
  }
  return prices.sort((a, b) => ageOf(a.fetchedAt, now) - ageOf(b.fetchedAt, now));
}

function cautionInDetail(detail: SavedDetail, { fuel, priceKrw }: Quote): Caution | null {
  const price = detail.prices[fuel];
  if (!detail.station) return 'notFound';
  if (price === null) return 'withdrawn';
  if (price?.priceKrw !== priceKrw || !price.reportedAt) return null;
  const reportAge = Date.parse(detail.fetchedAt) - Date.parse(price.reportedAt);
  return reportAge > OLD_REPORT_MS ? 'oldReport' : null;
}

/** The main reason to doubt a price, on whichever screen it is shown. */
export function cautionOf(book: PriceBook, quote: Quote, now: number): Caution | null {
  const { station, fuel, priceKrw } = quote;
  const detail = book.details.get(station.id);
  // A favourite remembers what its detail said, after that has left the cache.
  const reported = detail ? cautionInDetail(detail, quote) : quote.caution;
  if (reported === 'notFound' || reported === 'withdrawn') {
    const listedSince = [quote, ...listingsOf(book, station.id).map(({ list }) => list)]
      .filter((each) => reported === 'notFound' || each.fuel === fuel)
      .some((each) => detail && isMoreRecent(each, detail, now));
    if (!listedSince) return reported;
  }

  const prices = savedPrices(book, quote, now);
  const newest = prices.find(({ isValid }) => isValid);
  if (newest && newest.priceKrw !== priceKrw && !isMoreRecent(quote, newest, now)) return 'changed';

  const compared = prices.find(({ isCompared }) => isCompared);
  const isMarked = prices
    .filter((each) => each.isUnusual && each.priceKrw === priceKrw)
    .some((each) => isFresh(each, now) || !compared || !isMoreRecent(compared, each, now));
  if (quote.isUnusual || isMarked) return 'unusual';
  return reported === 'oldReport' ? reported : null;
}

export function withCaution(book: PriceBook, quote: Quote, now: number): Quote {
  const caution = cautionOf(book, quote, now);
  return { ...quote, isUnusual: quote.isUnusual || caution === 'unusual', caution };
}

/** A row at its own list's price and time. */
export function rowQuote(book: PriceBook, { list, row }: Listing, now: number): Quote {
  const { fuel, fetchedAt } = list;
  return withCaution(book, { ...row, fuel, fetchedAt, caution: null }, now);
}

/** The newest valid price: that of a saved reply, or else the one already known. */
export function newestQuote(book: PriceBook, known: Quote, now: number): Quote {
  const since = savedPrices(book, known, now).filter(
    (each) => each.isValid && !isMoreRecent(known, each, now),
  );
  const { station, priceKrw, fetchedAt } = since[0] ?? known;
  const isSamePrice = priceKrw === known.priceKrw;
  const keepsCaution = fetchedAt === known.fetchedAt || known.caution === 'oldReport';
  const quote = {
    station: mergeStation(known.station, station),
    fuel: known.fuel,
    priceKrw,
    fetchedAt,
    isUnusual: isSamePrice && known.isUnusual && !since.some(({ isCompared }) => isCompared),
    caution: isSamePrice && keepsCaution ? known.caution : null,
  };
  return withCaution(book, quote, now);
}
