// Whether a cheaper station is worth the drive from where the driver is.
import { isFresh } from './freshness';
import type { FuelType } from './fuel';
import { metresBetween, type LatLng } from './geo';
import { listingsOf, type PriceBook } from './priceBook';
import { newestQuote, rowQuote, type Quote } from './quote';
import type { RankedStation, TopTen } from './ranking';
import { freshDetail, freshList } from './staleness';
import type { PricedStation, Station } from './station';

export const TANK_LITRES = 50;
const METRES_PER_LITRE = 10_000;
/** A station beyond this is no alternative for her. */
const NEAR_M = 10_000;

/** A straight line says nothing of the way to such a station. Its name gives its carriageway. */
function isOnExpressway({ brand, name, roadAddress }: Station): boolean {
  return (
    brand === 'EXPRESSWAY_ECONOMY' ||
    roadAddress.includes('고속도로') ||
    /\((?:상|하|.*방향)\)/.test(name)
  );
}

const isComparable = ({ station, caution }: Quote): boolean => !caution && !isOnExpressway(station);

/** The price, if a fresh detail gives it or, without one, a list that nothing contradicts. */
function currentPrice(book: PriceBook, quote: Quote, now: number): number | null {
  const { station, fuel, priceKrw } = quote;
  const detail = freshDetail(book, station.id, now);
  const isCurrent = detail
    ? detail.prices[fuel]?.priceKrw === priceKrw
    : listingsOf(book, station.id).some(
        ({ list }) => list.fuel === fuel && freshList(book, list, now),
      );
  return isCurrent ? priceKrw : null;
}

function nearestFirst<Item>(items: readonly Item[], metresTo: (item: Item) => number): Item[] {
  return items.filter((item) => metresTo(item) <= NEAR_M).sort((a, b) => metresTo(a) - metresTo(b));
}

/** Where she would fill up without the app: the nearest undoubted station in any fresh list. */
export function findBaseline(
  book: PriceBook,
  { fuel, position }: { fuel: FuelType; position: LatLng },
  now: number,
): PricedStation | null {
  const listings = [...book.lists.values()]
    .filter((list) => list.fuel === fuel && isFresh(list, now))
    .flatMap((list) => list.rows.map((row) => ({ list, row })));
  for (const listing of nearestFirst(listings, ({ row }) => metresBetween(position, row.station))) {
    const quote = newestQuote(book, rowQuote(book, listing, now), now);
    if (!isComparable(quote)) continue;
    // If this one's price may have changed, a further station is still not her nearest.
    const priceKrw = currentPrice(book, quote, now);
    return priceKrw ? { station: quote.station, priceKrw } : null;
  }
  return null;
}

/** What a tank saves against the baseline. Null unless that pays for the longer drive and back. */
export function tankSaving(
  book: PriceBook,
  { quote, baseline, position }: { quote: Quote; baseline: PricedStation; position: LatLng },
  now: number,
): number | null {
  const priceKrw = isComparable(quote) && currentPrice(book, quote, now);
  if (!priceKrw) return null;
  const extraM = metresBetween(position, quote.station) - metresBetween(position, baseline.station);
  const driveKrw = (Math.max(2 * extraM, 0) / METRES_PER_LITRE) * baseline.priceKrw;
  const savingKrw = (baseline.priceKrw - priceKrw) * TANK_LITRES;
  return savingKrw > driveKrw ? savingKrw : null;
}

/** An unshown station at tenth place's price that is nearer than all ten. */
export function nearerTiedStation({ items, tie }: TopTen, position: LatLng): RankedStation | null {
  const metresTo = ({ station }: RankedStation): number => metresBetween(position, station);
  const undoubted = tie?.items.filter(({ caution }) => !caution) ?? [];
  const [nearest] = nearestFirst(undoubted, metresTo);
  return nearest && items.every((item) => metresTo(nearest) < metresTo(item)) ? nearest : null;
}
