// Plain guards rather than schemas: a start checks up to 2,000 records, and a schema copies each.
import { BRANDS } from '@/model/brand';
import { FUEL_TYPES } from '@/model/fuel';
import { isInKoreaBox } from '@/model/geo';
import { isInPriceRange } from '@/model/price';
import { FACILITIES, type Station, type Timestamp } from '@/model/station';
import type { StationRecord } from '@/model/stationRecord';

const ISO_LENGTH = 24;

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

const isFlag = (value: unknown): boolean => value === undefined || typeof value === 'boolean';

const isOneOf = (options: readonly unknown[], value: unknown): boolean => options.includes(value);

const isSubset = (options: readonly unknown[], value: unknown): boolean =>
  Array.isArray(value) && value.every((each) => options.includes(each));

export function isTimestamp(value: unknown): value is Timestamp {
  return typeof value === 'string' && value.length === ISO_LENGTH && !isNaN(Date.parse(value));
}

export function isStation(value: unknown): value is Station {
  if (!isObject(value)) return false;
  const { id, name, brand, roadAddress, lotAddress, lat, lng } = value;
  return (
    typeof id === 'string' &&
    typeof name === 'string' &&
    id !== '' &&
    name !== '' &&
    isOneOf(BRANDS, brand) &&
    typeof roadAddress === 'string' &&
    (lotAddress === null || typeof lotAddress === 'string') &&
    typeof lat === 'number' &&
    typeof lng === 'number' &&
    isInKoreaBox({ lat, lng })
  );
}

function isQuote(value: unknown): boolean {
  return (
    isObject(value) &&
    typeof value.priceKrw === 'number' &&
    isInPriceRange(value.priceKrw) &&
    isTimestamp(value.fetchedAt) &&
    (value.reportedAt === null || isTimestamp(value.reportedAt)) &&
    isFlag(value.isUnverified)
  );
}

export function isStationRecord(value: unknown): value is StationRecord {
  if (!isObject(value)) return false;
  const { quotes, unreported, phone, facilities, detailFetchedAt } = value;
  if (!isObject(quotes)) return false;
  for (const fuel in quotes) if (!isOneOf(FUEL_TYPES, fuel) || !isQuote(quotes[fuel])) return false;
  return (
    isStation(value.station) &&
    isTimestamp(value.fetchedAt) &&
    typeof value.revision === 'number' &&
    isFlag(value.notFound) &&
    isFlag(value.isDetailOutdated) &&
    (unreported === undefined || isSubset(FUEL_TYPES, unreported)) &&
    (facilities === undefined || isSubset(FACILITIES, facilities)) &&
    (phone === undefined || phone === null || typeof phone === 'string') &&
    (detailFetchedAt === undefined || isTimestamp(detailFetchedAt))
  );
}
