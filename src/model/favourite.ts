import { supersedes } from './freshness';
import type { FuelType } from './fuel';
import { lacksADigit } from './price';
import {
  quoteFromDetail,
  type DetailAnswer,
  type Timestamp,
  type PriceQuote,
  type Station,
} from './station';

export const MAX_FAVOURITES = 50;

export type Favourite = {
  stationId: string;
  station: Station;
  /** The fuel that it was saved with. */
  fuel: FuelType;
  lastPriceKrw: number | null;
  lastCheckedAt: Timestamp | null;
  createdAt: Timestamp;
  /** The source no longer returns this station. */
  notFound: boolean;
};

/** A station's price as some reply gave it. */
export type StationQuote = { station: Station; quote: PriceQuote };

export function favouriteFrom({ station, quote }: StationQuote, now: number): Favourite {
  return {
    stationId: station.id,
    station,
    fuel: quote.fuel,
    lastPriceKrw: quote.priceKrw,
    lastCheckedAt: quote.fetchedAt,
    createdAt: new Date(now).toISOString(),
    notFound: false,
  };
}

export function sightingOf(favourite: Favourite): StationQuote {
  const { station, stationId, fuel, lastPriceKrw, lastCheckedAt, createdAt } = favourite;
  const fetchedAt = lastCheckedAt ?? createdAt;
  return { station, quote: { stationId, fuel, priceKrw: lastPriceKrw, fetchedAt } };
}

/** The favourite with a newer price for its fuel, if one of the sightings has it; else itself. */
export function withNewerPrice(
  favourite: Favourite,
  sightings: readonly StationQuote[],
  now: number,
): Favourite {
  const seen = sightings.find(
    ({ quote }) => quote.stationId === favourite.stationId && quote.fuel === favourite.fuel,
  );
  if (
    !seen ||
    !supersedes(seen.quote.fetchedAt, favourite.lastCheckedAt, now) ||
    lacksADigit(seen.quote.priceKrw, favourite.lastPriceKrw)
  ) {
    return favourite;
  }
  return { ...favouriteFrom(seen, now), createdAt: favourite.createdAt };
}

/** The favourite as the answer about its station leaves it, unless it knows something newer. */
export function withAnswer(favourite: Favourite, answer: DetailAnswer, now: number): Favourite {
  const { detail, fetchedAt } = answer;
  if (detail) {
    const quote = quoteFromDetail(detail, favourite.fuel);
    return withNewerPrice(favourite, [{ station: detail.station, quote }], now);
  }
  const isGone = supersedes(fetchedAt, favourite.lastCheckedAt, now);
  return isGone ? { ...favourite, notFound: true } : favourite;
}
