import type { FuelType } from '@/model/fuel';
import type { DetailReply, ListReply } from '@/model/station';

/**
 * Where prices come from. Each method is one call, and rejects with a SourceError. Null is an empty
 * reply, which may be a refusal: `requestInBatch` finds out.
 */
export interface FuelSource {
  /** Gwangju and South Jeolla share one list, so each may get rows of the other. */
  topTen(areaCode: string, fuel: FuelType, signal?: AbortSignal): Promise<ListReply | null>;
  detail(stationId: string, signal?: AbortSignal): Promise<DetailReply | null>;
  /** Rejects if the source is refusing calls. */
  controlCall(signal?: AbortSignal): Promise<void>;
}

export type SourceErrorKind = 'unreachable' | 'timeout' | 'failed' | 'oversized' | 'refused';

/** Holds a kind and nothing else: an axios error would carry the key and the area along. */
export class SourceError extends Error {
  constructor(readonly kind: SourceErrorKind) {
    super(kind);
    this.name = 'SourceError';
  }
}
