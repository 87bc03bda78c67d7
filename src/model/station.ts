import * as v from 'valibot';

import { keepIfEqual } from '@/utils/keepIfEqual';

import { BRANDS } from './brand';
import type { FuelType } from './fuel';
import { isInKoreaBox } from './geo';

export const TimestampSchema = v.pipe(
  v.string(),
  v.check((text) => new Date(text).toJSON() === text),
);

/** An ISO 8601 date and time. */
export type Timestamp = v.InferOutput<typeof TimestampSchema>;

export const StationSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.string(),
    brand: v.picklist(BRANDS),
    /** Empty when the source has none. */
    roadAddress: v.string(),
    lotAddress: v.nullable(v.string()),
    lat: v.number(),
    lng: v.number(),
  }),
  v.check((station) => isInKoreaBox(station)),
);

export type Station = v.InferOutput<typeof StationSchema>;

export type PricedStation = { station: Station; priceKrw: number };

/** An area's cheapest stations as the source gave them: unsorted, and with prices not yet judged. */
export type ListReply = {
  /** A merged list's rows bring the marks that their own lists gave them. */
  rows: readonly (PricedStation & { isUnusual?: boolean })[];
  /** The price at which a full reply was cut off. Null when it holds the area's every station. */
  cutoffKrw: number | null;
  fetchedAt: Timestamp;
};

export const FACILITIES = ['carWash', 'shop', 'repairs', 'certified'] as const;

export type Facility = (typeof FACILITIES)[number];

/** One station as the source gave it, with prices not yet judged. A fuel not sold is left out. */
export type DetailReply = {
  station: Station;
  prices: Partial<Record<FuelType, { priceKrw: number; reportedAt: Timestamp | null }>>;
  phone: string | null;
  facilities: Facility[];
  fetchedAt: Timestamp;
};

export function addressOf(station: Station): string | null {
  return station.roadAddress || station.lotAddress;
}

/** Keeps a name or address that the newer reply leaves blank. Returns `prev` if nothing changed. */
export function mergeStation(prev: Station, next: Station): Station {
  const merged: Station = {
    ...next,
    name: next.name === next.id ? prev.name : next.name,
    roadAddress: next.roadAddress || prev.roadAddress,
    lotAddress: next.lotAddress ?? prev.lotAddress,
  };
  return keepIfEqual(prev, merged);
}
