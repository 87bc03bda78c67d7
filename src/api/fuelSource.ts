import type { FuelType } from '@/model/fuel';
import type { Timestamp, PricedStation, StationDetail } from '@/model/station';

export type Progress = { done: number; total: number };

export type ListOptions = {
  signal?: AbortSignal;
  /** Called for areas that take several calls. */
  onProgress?: (progress: Progress) => void;
};

/** Candidates for a ranking, unsorted and unchecked, with the time of the oldest. */
export type Listing = { rows: readonly PricedStation[]; fetchedAt: Timestamp };

/** A null detail means that the source truly has no such station. */
export type DetailListener = (stationId: string, detail: StationDetail | null) => void;

export interface FuelSource {
  topTen(areaCode: string, fuel: FuelType, options?: ListOptions): Promise<Listing>;
  detail(stationId: string): Promise<StationDetail | null>;
  /** Reports each station as it arrives, and rejects if any could not be checked. */
  details(stationIds: readonly string[], onDetail: DetailListener): Promise<void>;
}

export type SourceErrorKind = 'unreachable' | 'timeout' | 'failed' | 'oversized' | 'refused';

/** Holds a kind and nothing else: an axios error would carry the key and the area along. */
export class SourceError extends Error {
  constructor(readonly kind: SourceErrorKind) {
    super(kind);
    this.name = 'SourceError';
  }
}
