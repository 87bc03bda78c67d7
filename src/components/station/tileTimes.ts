import { isFresh, isMoreRecent } from '@/model/freshness';
import type { Quote } from '@/model/quote';
import type { Timestamp } from '@/model/station';

/** Only the fuel that was tapped keeps its last price once that is withdrawn. */
export function shownPrice({ priceKrw, caution }: Quote, isLead: boolean): number | null {
  return caution === 'withdrawn' && !isLead ? null : priceKrw;
}

/** A stale price from another time than the first tile's carries its own time. */
export function hasOwnTime(other: Quote, lead: Quote, now: number): boolean {
  return other.fetchedAt !== lead.fetchedAt && !isFresh(other, now);
}

/** The time that is true of every price without one of its own: that of the oldest. */
export function sharedTime(lead: Quote, others: readonly Quote[], now: number): Timestamp | null {
  const undated = others.filter((each) => shownPrice(each, false) && !hasOwnTime(each, lead, now));
  const quotes = lead.priceKrw ? [lead, ...undated] : undated;
  return quotes.sort((a, b) => (isMoreRecent(a, b, now) ? 1 : -1))[0]?.fetchedAt ?? null;
}
