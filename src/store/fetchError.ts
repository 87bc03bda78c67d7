import { SourceError, type SourceErrorKind } from '@/api/fuelSource';

/** Why a request failed. Each has its own message. `partial` concerns only some favourites. */
export type FetchError = SourceErrorKind | 'offline' | 'partial';

export function toFetchError(error: unknown, isOnline: boolean): FetchError {
  if (!isOnline) return 'offline';
  return error instanceof SourceError ? error.kind : 'failed';
}
