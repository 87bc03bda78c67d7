import * as v from 'valibot';

import { ageOf } from './freshness';
import { TimestampSchema } from './station';

const WAIT_MINUTES = [1, 5, 15, 30];

/** The errors that an immediate retry would only repeat. Having no network is not among them. */
const BACKOFF_ERRORS = ['refused', 'timeout', 'failed', 'oversized'] as const;

export const BackoffSchema = v.object({
  error: v.picklist(BACKOFF_ERRORS),
  at: TimestampSchema,
  failures: v.number(),
});

/** The latest of the failures in a row, and how many there were. */
export type Backoff = v.InferOutput<typeof BackoffSchema>;

export function backoffAfter(error: string, previous: Backoff | null, now: number): Backoff | null {
  const known = BACKOFF_ERRORS.find((each) => each === error);
  if (!known) return previous;
  return { error: known, at: new Date(now).toISOString(), failures: (previous?.failures ?? 0) + 1 };
}

export function isBackingOff({ at, failures }: Backoff, now: number): boolean {
  const minutes = WAIT_MINUTES[Math.min(failures, WAIT_MINUTES.length) - 1] ?? 0;
  return ageOf(at, now) < minutes * 60_000;
}
