import { isWithin } from './freshness';
import type { Timestamp } from './station';

const WAIT_MINUTES = [1, 5, 15, 30];

/** The errors that an immediate retry would only repeat. Network errors are not among them. */
export const BACKOFF_ERRORS = ['refused', 'failed', 'oversized'] as const;

/** The latest of the failures in a row, and how many there were. */
export type Backoff = { error: (typeof BACKOFF_ERRORS)[number]; at: Timestamp; failures: number };

export function backoffAfter(error: string, previous: Backoff | null, now: number): Backoff | null {
  const known = BACKOFF_ERRORS.find((each) => each === error);
  if (!known) return previous;
  return { error: known, at: new Date(now).toISOString(), failures: (previous?.failures ?? 0) + 1 };
}

export function isBackingOff({ at, failures }: Backoff, now: number): boolean {
  const minutes = WAIT_MINUTES[Math.min(failures, WAIT_MINUTES.length) - 1] ?? 0;
  return isWithin(at, minutes * 60_000, now);
}
