import type { Brand } from './brand';
import type { FuelType } from './fuel';

/** An ISO 8601 date and time. */
export type Timestamp = string;

export type Station = {
  id: string;
  name: string;
  brand: Brand;
  /** Empty when the source has none. */
  roadAddress: string;
  lotAddress: string | null;
  lat: number;
  lng: number;
};

export type PricedStation = { station: Station; priceKrw: number };

/** What one fuel cost at a station at a known time. A null price means that it was not reported. */
export type PriceQuote = {
  stationId: string;
  fuel: FuelType;
  priceKrw: number | null;
  fetchedAt: Timestamp;
};

export const FACILITIES = ['carWash', 'shop', 'repairs', 'certified'] as const;

export type Facility = (typeof FACILITIES)[number];

export type ReportedPrice = { priceKrw: number; reportedAt: Timestamp | null };

export type StationDetail = {
  station: Station;
  prices: Partial<Record<FuelType, ReportedPrice>>;
  phone: string | null;
  facilities: readonly Facility[];
  fetchedAt: Timestamp;
};

/** A null detail is a station that the source no longer has. */
export type DetailAnswer = { detail: StationDetail | null; fetchedAt: Timestamp };

export function addressOf(station: Station): string | null {
  return station.roadAddress || station.lotAddress;
}

export function quoteFromDetail(detail: StationDetail, fuel: FuelType): PriceQuote {
  const { station, prices, fetchedAt } = detail;
  return { stationId: station.id, fuel, priceKrw: prices[fuel]?.priceKrw ?? null, fetchedAt };
}
