import type { FuelType } from '@/model/fuel';
import type { DetailReply, ListReply } from '@/model/station';

export type ListListener = (areaCode: string, reply: ListReply) => void;

/** A null detail means that the source truly has no such station. */
export type DetailListener = (stationId: string, detail: DetailReply | null) => void;

/** Where prices come from. Every request rejects with a SourceError if it fails or is refused. */
export interface FuelSource {
  /** Whether a region's list may have to be merged from its districts' lists. */
  isMergedRegion(areaCode: string): boolean;
  /** Null for a merged region whose cheapest cannot be fetched in one call. */
  topTen(areaCode: string, fuel: FuelType, signal?: AbortSignal): Promise<ListReply | null>;
  /** Reports each district as it arrives, and rejects if any is missing. */
  topTens(
    districtCodes: readonly string[],
    fuel: FuelType,
    onList: ListListener,
    signal?: AbortSignal,
  ): Promise<void>;
  detail(stationId: string, signal?: AbortSignal): Promise<DetailReply | null>;
  /** Reports each station as it arrives, and rejects if any is missing. */
  details(
    stationIds: readonly string[],
    onDetail: DetailListener,
    signal?: AbortSignal,
  ): Promise<void>;
}

export type SourceErrorKind = 'unreachable' | 'timeout' | 'failed' | 'oversized' | 'refused';

/** Holds a kind and nothing else: an axios error would carry the key and the area along. */
export class SourceError extends Error {
  constructor(readonly kind: SourceErrorKind) {
    super(kind);
    this.name = 'SourceError';
  }
}
