import { isFresh, isOldReport, supersedes } from './freshness';
import { FUEL_TYPES, type FuelType } from './fuel';
import { isValidPrice } from './price';
import type { DetailReply, Facility, ReportedPrice, Station, Timestamp } from './station';

export type PriceQuote = ReportedPrice & {
  fetchedAt: Timestamp;
  /** There was no other price to judge it by, so a later reply may still show it to be a typo. */
  isUnverified?: boolean;
};

/** All that is known of one station. */
export type StationRecord = {
  station: Station;
  /** The newest valid price of each fuel. It is kept when the station stops reporting that fuel. */
  quotes: Partial<Record<FuelType, PriceQuote>>;
  /** The fuels that the last detail left out. */
  unreported?: readonly FuelType[];
  notFound?: boolean;
  phone?: string | null;
  facilities?: readonly Facility[];
  /** When the last detail was asked for. */
  detailFetchedAt?: Timestamp;
  /** A list has disagreed with that detail since. */
  isDetailOutdated?: boolean;
  /** When the newest reply about the station was asked for. */
  fetchedAt: Timestamp;
  /** Grows with each change, so that the latest of several stored copies is known. */
  revision: number;
};

export function isUnreported(record: StationRecord, fuel: FuelType): boolean {
  return record.unreported?.includes(fuel) ?? false;
}

export function hasFreshDetail(record: StationRecord | undefined, now: number): boolean {
  return !record?.isDetailOutdated && isFresh(record?.detailFetchedAt, now);
}

/** Keeps a name or address that the reply leaves blank. Returns `prev` if nothing changed. */
function mergeStation(prev: Station, incoming: Station): Station {
  const merged: Station = {
    ...incoming,
    name: incoming.name === incoming.id ? prev.name : incoming.name,
    roadAddress: incoming.roadAddress || prev.roadAddress,
    lotAddress: incoming.lotAddress ?? prev.lotAddress,
  };
  const fields = Object.keys(merged) as (keyof Station)[];
  return fields.every((field) => merged[field] === prev[field]) ? prev : merged;
}

/** Bumps the record's revision, and takes the reply's station fields unless the reply is older. */
export function withStation(
  prev: StationRecord | undefined,
  { station, fetchedAt }: { station: Station; fetchedAt: Timestamp },
  now: number,
): StationRecord {
  if (!prev) return { station, quotes: {}, fetchedAt, revision: now };
  const record = { ...prev, revision: Math.max(prev.revision + 1, now) };
  if (!supersedes(fetchedAt, prev.fetchedAt, now)) return record;
  return { ...record, station: mergeStation(prev.station, station), fetchedAt };
}

/** The lowest of the station's known prices. An unverified price is not compared with itself. */
function stationReference(
  { quotes }: StationRecord,
  fuel: FuelType,
  priceKrw: number,
  otherPrices: readonly number[],
): number | null {
  const knownPrices = FUEL_TYPES.flatMap((each) => {
    const quote = quotes[each];
    const isItself = each === fuel && quote?.isUnverified && quote.priceKrw === priceKrw;
    return quote && !isItself ? quote.priceKrw : [];
  });
  const others = [...knownPrices, ...otherPrices];
  return others.length > 0 ? Math.min(...others) : null;
}

type IncomingPrice = PriceQuote & {
  fuel: FuelType;
  /** The median of its list, if the list is long enough to have one. */
  medianKrw?: number;
  /** The station's other prices in the same reply. */
  otherPrices?: readonly number[];
};

type PriceResult = { record: StationRecord; isValid: boolean };

/** Every price passes through here. It is kept if it is valid and the record has no newer one. */
export function withPrice(
  record: StationRecord,
  incoming: IncomingPrice,
  now: number,
): PriceResult {
  const { fuel, priceKrw, reportedAt, fetchedAt, medianKrw, otherPrices = [] } = incoming;
  const { [fuel]: prev, ...otherQuotes } = record.quotes;
  const reference = medianKrw ?? stationReference(record, fuel, priceKrw, otherPrices);

  if (!isValidPrice(priceKrw, reference)) {
    const isStoredTypo = prev?.isUnverified && prev.priceKrw === priceKrw;
    return { record: isStoredTypo ? { ...record, quotes: otherQuotes } : record, isValid: false };
  }
  const isNewest = supersedes(fetchedAt, prev?.fetchedAt, now);
  if (!isNewest && prev?.priceKrw !== priceKrw) return { record, isValid: true };

  const quote: PriceQuote = {
    priceKrw,
    fetchedAt: isNewest || !prev ? fetchedAt : prev.fetchedAt,
    reportedAt:
      reportedAt ?? (prev?.priceKrw === priceKrw ? keptReportTime(record, prev, now) : null),
    ...(reference === null && { isUnverified: true }),
  };
  return { record: { ...record, quotes: { ...otherQuotes, [fuel]: quote } }, isValid: true };
}

/**
 * Lists have no report time, and the station may have reported the same price again. So the last
 * known time is kept only while its detail is fresh, or while it warns of an old report.
 */
function keptReportTime(record: StationRecord, prev: PriceQuote, now: number): Timestamp | null {
  const isKept = isFresh(record.detailFetchedAt, now) || isOldReport(prev.reportedAt, now);
  return isKept ? prev.reportedAt : null;
}

/** Applies a list's row. It clears `notFound`, and marks the detail outdated if they disagree. */
export function withListRow(prev: StationRecord, row: IncomingPrice, now: number): PriceResult {
  const { fuel, priceKrw, fetchedAt } = row;
  const found = prev.notFound ? { ...prev, notFound: false, isDetailOutdated: true } : prev;
  const { record, isValid } = withPrice(found, row, now);

  const agrees = prev.quotes[fuel]?.priceKrw === priceKrw && !isUnreported(prev, fuel);
  const isAfterDetail = supersedes(fetchedAt, prev.detailFetchedAt, now);
  const hasDetailFacts = Boolean(prev.detailFetchedAt ?? prev.unreported);
  if (!isValid || agrees || !hasDetailFacts || !isAfterDetail) return { record, isValid };
  const unreported = prev.unreported?.filter((each) => each !== fuel);
  return { record: { ...record, unreported, isDetailOutdated: true }, isValid };
}

export function withDetail(prev: StationRecord, detail: DetailReply, now: number): StationRecord {
  const { prices, phone, facilities, fetchedAt } = detail;

  // A fuel's price is a reference for the others only if it is valid against its own last price.
  const plausiblePrice = (fuel: FuelType): number | [] => {
    const priceKrw = prices[fuel]?.priceKrw ?? 0;
    return isValidPrice(priceKrw, prev.quotes[fuel]?.priceKrw ?? null) ? priceKrw : [];
  };
  let record = prev;
  let isDetailOutdated = false;
  const unreported: FuelType[] = [];
  for (const fuel of FUEL_TYPES) {
    const price = prices[fuel];
    const isNewest = supersedes(fetchedAt, prev.quotes[fuel]?.fetchedAt, now);
    isDetailOutdated ||= !isNewest && price?.priceKrw !== prev.quotes[fuel]?.priceKrw;
    if (price) {
      const otherPrices = FUEL_TYPES.filter((each) => each !== fuel).flatMap(plausiblePrice);
      const result = withPrice(record, { ...price, fuel, fetchedAt, otherPrices }, now);
      record = result.record;
      if (!result.isValid && isUnreported(prev, fuel)) unreported.push(fuel);
    } else if (isNewest) unreported.push(fuel);
  }
  // A detail that arrives after a newer one can still bring a fuel's newest valid price.
  if (!supersedes(fetchedAt, prev.detailFetchedAt, now)) return record;
  const facts = { phone, facilities, unreported, isDetailOutdated, notFound: false };
  return { ...record, ...facts, detailFetchedAt: fetchedAt };
}
