import type { StationQuote } from './favourite';
import type { FuelType } from './fuel';
import { isValidPrice } from './price';
import type { Timestamp, PricedStation } from './station';

export const RANKING_LENGTH = 10;
const MIN_MEDIAN_ROWS = 5;

export type RankedStation = PricedStation & { rank: number };

export type TopTenResult = {
  key: string;
  areaCode: string;
  fuel: FuelType;
  items: readonly RankedStation[];
  fetchedAt: Timestamp;
};

export function resultKey(areaCode: string, fuel: FuelType): string {
  return `${areaCode}|${fuel}`;
}

function byPriceThenId(a: PricedStation, b: PricedStation): number {
  return a.priceKrw - b.priceKrw || (a.station.id < b.station.id ? -1 : 1);
}

/** A real 199-won typing slip once led the national list, and would send drivers to a false first. */
function withoutSlips(sorted: PricedStation[]): PricedStation[] {
  if (sorted.length < MIN_MEDIAN_ROWS) return sorted;
  const priceAt = (index: number): number => sorted[index]?.priceKrw ?? 0;
  const middle = (sorted.length - 1) / 2;
  const median = (priceAt(Math.floor(middle)) + priceAt(Math.ceil(middle))) / 2;
  return sorted.filter(({ priceKrw }) => priceKrw >= median / 2);
}

/** The ten cheapest valid rows. Of rows that repeat an id, the first valid one counts. */
export function rankStations(rows: readonly PricedStation[]): RankedStation[] {
  const unique = new Map<string, PricedStation>();
  for (const row of rows) {
    if (isValidPrice(row.priceKrw) && !unique.has(row.station.id)) unique.set(row.station.id, row);
  }
  return withoutSlips([...unique.values()].sort(byPriceThenId))
    .slice(0, RANKING_LENGTH)
    .map((row, index) => ({ ...row, rank: index + 1 }));
}

export function sightingOfRow(result: TopTenResult, row: RankedStation): StationQuote {
  const { fuel, fetchedAt } = result;
  const { station, priceKrw } = row;
  return { station, quote: { stationId: station.id, fuel, priceKrw, fetchedAt } };
}
