import type { Timestamp } from './station';

const FRESH_FOR_MS = 30 * 60_000;
const OLD_REPORT_MS = 30 * 24 * 60 * 60_000;

/** A time in the future means that the clock was changed, so the true age is unknown. */
export function isWithin(at: Timestamp, ms: number, now: number): boolean {
  const age = now - Date.parse(at);
  return age >= 0 && age < ms;
}

export function isFresh(fetchedAt: Timestamp | null | undefined, now: number): boolean {
  return Boolean(fetchedAt && isWithin(fetchedAt, FRESH_FOR_MS, now));
}

export function isOldReport(reportedAt: Timestamp | null | undefined, now: number): boolean {
  return Boolean(reportedAt && now - Date.parse(reportedAt) > OLD_REPORT_MS);
}

/**
 * Whether `incoming` is at least as new as `existing`, since replies can arrive out of order. An
 * existing time in the future comes from a changed clock, and is always replaced.
 */
export function supersedes(
  incoming: Timestamp,
  existing: Timestamp | null | undefined,
  now: number,
): boolean {
  if (!existing) return true;
  const existingAt = Date.parse(existing);
  return Date.parse(incoming) >= existingAt || existingAt > now;
}
