import { SourceFailure, type FailureKind } from '@/api/fuelSource';

/** Why prices could not be had, as the driver is told. */
export type Trouble = FailureKind | 'offline';

export function troubleFrom(error: unknown, isOnline: boolean): Trouble {
  if (!isOnline) return 'offline';
  return error instanceof SourceFailure ? error.kind : 'failed';
}
