import { SourceError, type SourceErrorKind } from '@/api/fuelSource';

/** Why a request failed. Each has its own message. */
export type FetchError = SourceErrorKind | 'offline';

export function toFetchError(error: unknown, isOnline: boolean): FetchError {
  if (!isOnline) return 'offline';
  return error instanceof SourceError ? error.kind : 'failed';
}
