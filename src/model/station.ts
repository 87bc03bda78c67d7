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

export type StationQuote = { station: Station; priceKrw: number };

/** An area's cheapest stations as the source gave them: unsorted, and with prices not yet judged. */
export type ListReply = {
  rows: readonly StationQuote[];
  /** The price at which a full reply was cut off. Null when it holds the area's every station. */
  cutoffKrw: number | null;
  fetchedAt: Timestamp;
};

export const FACILITIES = ['carWash', 'shop', 'repairs', 'certified'] as const;

export type Facility = (typeof FACILITIES)[number];

export type ReportedPrice = { priceKrw: number; reportedAt: Timestamp | null };

/** One station as the source gave it, with prices not yet judged. A fuel not sold is left out. */
export type DetailReply = {
  station: Station;
  prices: Partial<Record<FuelType, ReportedPrice>>;
  phone: string | null;
  facilities: readonly Facility[];
  fetchedAt: Timestamp;
};

export function addressOf(station: Station): string | null {
  return station.roadAddress || station.lotAddress;
}
