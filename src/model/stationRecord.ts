import { isFresh, isOldReport, supersedes } from './freshness';
import { FUEL_TYPES, type FuelType } from './fuel';
import { isValidPrice } from './price';
import type { DetailReply, Facility, ReportedPrice, Station, Timestamp } from './station';

export type PriceQuote = ReportedPrice & {
  fetchedAt: Timestamp;
  /** There was no other price to judge it by, so a later reply may still show it to be a slip. */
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

/** What a reply leaves blank is kept. An unchanged station stays the same object. */
function mergeStation(held: Station, incoming: Station): Station {
  const merged: Station = {
    ...incoming,
    name: incoming.name === incoming.id ? held.name : incoming.name,
    roadAddress: incoming.roadAddress || held.roadAddress,
    lotAddress: incoming.lotAddress ?? held.lotAddress,
  };
  const fields = Object.keys(merged) as (keyof Station)[];
  return fields.every((field) => merged[field] === held[field]) ? held : merged;
}

/** Starts the record's next revision, for a reply that holds its station. */
export function withStation(
  held: StationRecord | undefined,
  { station, fetchedAt }: { station: Station; fetchedAt: Timestamp },
  now: number,
): StationRecord {
  if (!held) return { station, quotes: {}, fetchedAt, revision: now };
  const record = { ...held, revision: Math.max(held.revision + 1, now) };
  if (!supersedes(fetchedAt, held.fetchedAt, now)) return record;
  return { ...record, station: mergeStation(held.station, station), fetchedAt };
}

/** The lowest of the station's other prices. An unverified price cannot vouch for itself. */
function stationReference(
  { quotes }: StationRecord,
  fuel: FuelType,
  priceKrw: number,
  otherPrices: readonly number[],
): number | null {
  const held = FUEL_TYPES.flatMap((each) => {
    const quote = quotes[each];
    const isItself = each === fuel && quote?.isUnverified && quote.priceKrw === priceKrw;
    return quote && !isItself ? quote.priceKrw : [];
  });
  const others = [...held, ...otherPrices];
  return others.length > 0 ? Math.min(...others) : null;
}

type IncomingPrice = PriceQuote & {
  fuel: FuelType;
  /** The median of its list, if the list is long enough to have one. */
  medianKrw?: number;
  /** The station's other prices in the same reply. */
  otherPrices?: readonly number[];
};

type Judged = { record: StationRecord; isValid: boolean };

/** Every price passes through here. It is kept if it is valid and no newer one is held. */
export function withPrice(record: StationRecord, incoming: IncomingPrice, now: number): Judged {
  const { fuel, priceKrw, reportedAt, fetchedAt, medianKrw, otherPrices = [] } = incoming;
  const { [fuel]: held, ...otherQuotes } = record.quotes;
  const reference = medianKrw ?? stationReference(record, fuel, priceKrw, otherPrices);

  if (!isValidPrice(priceKrw, reference)) {
    const isHeldSlip = held?.isUnverified && held.priceKrw === priceKrw;
    return { record: isHeldSlip ? { ...record, quotes: otherQuotes } : record, isValid: false };
  }
  const isNewest = supersedes(fetchedAt, held?.fetchedAt, now);
  if (!isNewest && held?.priceKrw !== priceKrw) return { record, isValid: true };

  const quote: PriceQuote = {
    priceKrw,
    fetchedAt: isNewest || !held ? fetchedAt : held.fetchedAt,
    reportedAt:
      reportedAt ?? (held?.priceKrw === priceKrw ? keptReportTime(record, held, now) : null),
    ...(reference === null && { isUnverified: true }),
  };
  return { record: { ...record, quotes: { ...otherQuotes, [fuel]: quote } }, isValid: true };
}

/**
 * Lists have no report time, and the station may have reported the same price again. So the last
 * known time is kept only while its detail is fresh, or while it warns of an old report.
 */
function keptReportTime(record: StationRecord, held: PriceQuote, now: number): Timestamp | null {
  const isKept = isFresh(record.detailFetchedAt, now) || isOldReport(held.reportedAt, now);
  return isKept ? held.reportedAt : null;
}

/** A list's row ends "not found", and outdates a detail that it disagrees with. */
export function withListRow(held: StationRecord, row: IncomingPrice, now: number): Judged {
  const { fuel, priceKrw, fetchedAt } = row;
  const found = held.notFound ? { ...held, notFound: false, isDetailOutdated: true } : held;
  const { record, isValid } = withPrice(found, row, now);

  const agrees = held.quotes[fuel]?.priceKrw === priceKrw && !isUnreported(held, fuel);
  const isAfterDetail = supersedes(fetchedAt, held.detailFetchedAt, now);
  const hasDetailFacts = Boolean(held.detailFetchedAt ?? held.unreported);
  if (!isValid || agrees || !hasDetailFacts || !isAfterDetail) return { record, isValid };
  const unreported = held.unreported?.filter((each) => each !== fuel);
  return { record: { ...record, unreported, isDetailOutdated: true }, isValid };
}

export function withDetail(held: StationRecord, detail: DetailReply, now: number): StationRecord {
  const { prices, phone, facilities, fetchedAt } = detail;

  // A price that is a slip beside its own last price must not vouch for another slip.
  const plausiblePrice = (fuel: FuelType): number | [] => {
    const priceKrw = prices[fuel]?.priceKrw ?? 0;
    return isValidPrice(priceKrw, held.quotes[fuel]?.priceKrw ?? null) ? priceKrw : [];
  };
  let record = held;
  let isDetailOutdated = false;
  const unreported: FuelType[] = [];
  for (const fuel of FUEL_TYPES) {
    const price = prices[fuel];
    const isNewest = supersedes(fetchedAt, held.quotes[fuel]?.fetchedAt, now);
    isDetailOutdated ||= !isNewest && price?.priceKrw !== held.quotes[fuel]?.priceKrw;
    if (price) {
      const otherPrices = FUEL_TYPES.filter((each) => each !== fuel).flatMap(plausiblePrice);
      const judged = withPrice(record, { ...price, fuel, fetchedAt, otherPrices }, now);
      record = judged.record;
      if (!judged.isValid && isUnreported(held, fuel)) unreported.push(fuel);
    } else if (isNewest) unreported.push(fuel);
  }
  // A detail that arrives after a newer one can still bring a fuel's newest valid price.
  if (!supersedes(fetchedAt, held.detailFetchedAt, now)) return record;
  const facts = { phone, facilities, unreported, isDetailOutdated, notFound: false };
  return { ...record, ...facts, detailFetchedAt: fetchedAt };
}
