import type { Timestamp } from './station';

const FRESH_FOR_MS = 30 * 60_000;

/** A time in the future means that the clock was changed, so the true age is unknown. */
export function isFresh(fetchedAt: Timestamp, now: number): boolean {
  const age = now - Date.parse(fetchedAt);
  return age >= 0 && age < FRESH_FOR_MS;
}

/** Whether what was fetched at `incoming` should replace what was fetched at `held`. */
export function supersedes(incoming: Timestamp, held: Timestamp | null, now: number): boolean {
  if (held === null) return true;
  const heldAt = Date.parse(held);
  return Date.parse(incoming) >= heldAt || heldAt > now;
}
