import { isFresh, isOldReport } from './freshness';
import type { FuelType } from './fuel';
import { metresBetween, type LatLng } from './geo';
import { unusualBelow } from './price';
import { sortedRows, type ListQuery, type PriceBook } from './priceBook';
import type { StationQuote } from './station';

export const RANKING_LENGTH = 10;
export const TANK_LITRES = 50;

export type RankedStation = StationQuote & {
  rank: number;
  isLowest: boolean;
  isUnusual: boolean;
  isOldReport: boolean;
  isNotFound: boolean;
};

/** The stations beyond tenth place that share its price. */
export type Tie = {
  count: number;
  priceKrw: number;
  /** The tie runs to the end of the reply, so there may be more. */
  isOpenEnded: boolean;
};

export type TopTen = ListQuery & { key: string; items: readonly RankedStation[]; tie: Tie | null };

/** Undefined if no list is saved, or if every station in it has since risen past its cutoff. */
export function rankList(book: PriceBook, key: string, now: number): TopTen | undefined {
  const list = book.lists.get(key);
  if (!list) return undefined;
  const { areaCode, fuel, cutoffKrw } = list;
  const rows = sortedRows(book, list);
  if (rows.length === 0 && cutoffKrw !== null) return undefined;

  const ten = rows.slice(0, RANKING_LENGTH);
  const prices = ten.map(({ priceKrw }) => priceKrw);
  const unusualKrw = unusualBelow(prices);
  const items = ten.map((row, index): RankedStation => {
    const record = book.stations.get(row.station.id);
    return {
      ...row,
      rank: index + 1,
      isLowest: row.priceKrw === prices[0],
      isUnusual: row.priceKrw < unusualKrw,
      isOldReport: isOldReport(record?.quotes[fuel]?.reportedAt, now),
      isNotFound: record?.notFound ?? false,
    };
  });

  const priceKrw = prices.at(-1) ?? 0;
  const count = rows.slice(RANKING_LENGTH).filter((row) => row.priceKrw === priceKrw).length;
  const tie = count > 0 ? { count, priceKrw, isOpenEnded: priceKrw === cutoffKrw } : null;
  return { key, areaCode, fuel, items, tie };
}

/** A recent list is still stale if so many stations rose past its cutoff that under ten remain. */
export function hasFreshList(book: PriceBook, key: string, now: number): boolean {
  const list = book.lists.get(key);
  if (!list || !isFresh(list.fetchedAt, now)) return false;
  const minRows = Math.min(RANKING_LENGTH, list.stationIds.length);
  return list.cutoffKrw === null || sortedRows(book, list).length >= minRows;
}

type Caution = 'notFound' | 'unusual' | 'oldReport';

type Doubts = Pick<RankedStation, 'isNotFound' | 'isUnusual' | 'isOldReport'>;

/** The main reason, if any, to doubt a price. */
export function cautionOf(item: Doubts): Caution | null {
  if (item.isNotFound) return 'notFound';
  if (item.isUnusual) return 'unusual';
  return item.isOldReport ? 'oldReport' : null;
}

type StationFuel = { stationId: string; fuel: FuelType };

/** Whether any saved list finds this price unusual. A favourite's list is often not on the map. */
export function isUnusualInBook(book: PriceBook, price: StationFuel, now: number): boolean {
  const { stationId, fuel } = price;
  return [...book.lists].some(
    ([key, list]) =>
      list.fuel === fuel &&
      list.stationIds.includes(stationId) &&
      rankList(book, key, now)?.items.some(
        ({ station, isUnusual }) => isUnusual && station.id === stationId,
      ),
  );
}

/** As `cautionOf`, for a price that is shown outside a list. */
export function cautionInBook(book: PriceBook, price: StationFuel, now: number): Caution | null {
  const record = book.stations.get(price.stationId);
  return cautionOf({
    isNotFound: record?.notFound ?? false,
    isUnusual: isUnusualInBook(book, price, now),
    isOldReport: isOldReport(record?.quotes[price.fuel]?.reportedAt, now),
  });
}

/** The price to advertise for an area: its lowest that is not in doubt. */
export function lowestTrustedPrice({ items }: TopTen): number | null {
  return items.find((item) => cautionOf(item) === null)?.priceKrw ?? null;
}

export function nearestOf(items: TopTen['items'], position: LatLng): RankedStation | undefined {
  const distances = items.map(({ station }) => metresBetween(position, station));
  return items[distances.indexOf(Math.min(...distances))];
}

/** What a tank saves against the nearest of the ten. Null if nothing, or if a price is in doubt. */
export function tankSaving(item: RankedStation, nearest: RankedStation): number | null {
  const savingKrw = (nearest.priceKrw - item.priceKrw) * TANK_LITRES;
  return savingKrw > 0 && !cautionOf(item) && !cautionOf(nearest) ? savingKrw : null;
}
