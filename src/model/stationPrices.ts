import { supersedes } from './freshness';
import { FUEL_TYPES, type FuelType } from './fuel';
import { lacksADigit } from './price';
import { quoteFromDetail, type Timestamp, type PriceQuote, type StationDetail } from './station';

export type StationPrices = {
  /** Null is "not reported"; undefined is not known yet. */
  byFuel: Record<FuelType, number | null | undefined>;
  /** What a later look at the station said of the quoted fuel, where that differs. */
  change: PriceQuote | null;
  /** When the station reported the newest known price of the quoted fuel. */
  reportedAt: Timestamp | null;
};

/** The detail's word on the quoted fuel if that is newer and no typing slip, or else the quote. */
export function latestQuote(quote: PriceQuote, detail: StationDetail | null): PriceQuote {
  const later = detail && quoteFromDetail(detail, quote.fuel);
  const isLater = later && supersedes(later.fetchedAt, quote.fetchedAt, Date.now());
  return isLater && !lacksADigit(later.priceKrw, quote.priceKrw) ? later : quote;
}

/** Joins the price that the driver tapped with the station's detail. The tapped price stays. */
export function stationPrices(quote: PriceQuote, detail: StationDetail | null): StationPrices {
  const byFuel = Object.fromEntries(
    FUEL_TYPES.map((fuel) => [fuel, detail ? quoteFromDetail(detail, fuel).priceKrw : undefined]),
  ) as StationPrices['byFuel'];
  byFuel[quote.fuel] = quote.priceKrw;
  if (!detail) return { byFuel, change: null, reportedAt: null };

  const reportedAt = detail.prices[quote.fuel]?.reportedAt ?? null;
  const latest = latestQuote(quote, detail);
  if (latest.priceKrw !== quote.priceKrw) return { byFuel, change: latest, reportedAt };
  const isSamePrice = quoteFromDetail(detail, quote.fuel).priceKrw === quote.priceKrw;
  return { byFuel, change: null, reportedAt: isSamePrice ? reportedAt : null };
}
