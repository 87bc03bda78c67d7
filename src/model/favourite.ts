import * as v from 'valibot';

import { keepIfEqual } from '@/utils/keepIfEqual';

import { isUnusualBeside } from './price';
import type { PriceBook } from './priceBook';
import { newestQuote, QuoteSchema } from './quote';
import { TimestampSchema } from './station';

export const MAX_FAVOURITES = 50;

export const FavouriteSchema = v.pipe(
  v.object({ ...QuoteSchema.entries, createdAt: TimestampSchema }),
  v.transform((favourite) => ({ ...favourite, stationId: favourite.station.id })),
);

/** A station and its last good price, for the fuel that it was saved with. It outlives the cache. */
export type Favourite = v.InferOutput<typeof FavouriteSchema>;

/** Takes the newest price. A favourite may be in no list, so it is also judged by its last price. */
export function updateFavourite(book: PriceBook, favourite: Favourite, now: number): Favourite {
  let quote = newestQuote(book, favourite, now);
  if (isUnusualBeside(quote.priceKrw ?? 0, favourite.priceKrw ?? 0)) {
    quote = newestQuote(book, { ...quote, isUnusual: true }, now);
  }
  return keepIfEqual(favourite, { ...favourite, ...quote });
}
