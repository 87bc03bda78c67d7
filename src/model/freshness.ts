import type { Timestamp } from './station';

const FRESH_FOR_MS = 30 * 60_000;

type Fetched = { fetchedAt: Timestamp };

/** A time in the future means that the clock was changed, so the true age is unknown. */
export function ageOf(at: Timestamp, now: number): number {
  const age = now - Date.parse(at);
  return age >= 0 ? age : Number.MAX_VALUE;
}

export function isFresh({ fetchedAt }: Fetched, now: number): boolean {
  return ageOf(fetchedAt, now) < FRESH_FOR_MS;
}

export function isMoreRecent(a: Fetched, b: Fetched, now: number): boolean {
  return ageOf(a.fetchedAt, now) < ageOf(b.fetchedAt, now);
}
