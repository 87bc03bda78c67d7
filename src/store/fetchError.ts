import { SourceError, type SourceErrorKind } from '@/api/fuelSource';

/** Why prices could not be had, as the driver is told. */
export type FetchError = SourceErrorKind | 'offline';

export function toFetchError(error: unknown, isOnline: boolean): FetchError {
  if (!isOnline) return 'offline';
  return error instanceof SourceError ? error.kind : 'failed';
}
