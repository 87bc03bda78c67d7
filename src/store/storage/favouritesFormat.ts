import * as v from 'valibot';

import type { Favourite } from '@/model/favourite';
import { parseEach } from '@/utils/parseEach';

import { Json, StoredFuel, StoredInstant, StoredPrice, StoredStation } from './fields';

export const FAVOURITES_SLOT = 'favourites/1';

const LastQuote = v.object({
  fuel: StoredFuel,
  lastPriceKrw: v.nullable(StoredPrice),
  lastCheckedAt: StoredInstant,
});

/** Only the station is needed. A price is kept only together with its fuel and its time. */
const StoredFavourite = v.pipe(
  v.looseObject({
    station: StoredStation,
    createdAt: v.fallback(StoredInstant, new Date(0).toISOString()),
  }),
  v.transform((entry): Favourite => {
    const quote = v.safeParse(LastQuote, entry);
    return {
      stationId: entry.station.id,
      station: entry.station,
      fuel: v.is(StoredFuel, entry.fuel) ? entry.fuel : 'GASOLINE',
      lastPriceKrw: quote.success ? quote.output.lastPriceKrw : null,
      lastCheckedAt: quote.success ? quote.output.lastCheckedAt : null,
      createdAt: entry.createdAt,
      notFound: entry.notFound === true,
    };
  }),
);

/** A JSON array with one entry a line, so that damage to one line leaves the others readable. */
export function encodeFavourites(favourites: readonly Favourite[]): string {
  const lines = favourites.map((entry) => JSON.stringify(v.parse(StoredFavourite, entry)));
  return `[\n${lines.join(',\n')}\n]`;
}

export function decodeFavourites(text: string): Favourite[] {
  const whole = v.parse(Json, text);
  const entries = Array.isArray(whole)
    ? whole
    : text.split(/,?\n|,$/).map((line) => v.parse(Json, line));
  const byId = parseEach(StoredFavourite, entries).map(
    (entry) => [entry.stationId, entry] as const,
  );
  return [...new Map(byId).values()];
}
