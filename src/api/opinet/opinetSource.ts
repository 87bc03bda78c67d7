import { districtsOf } from '@/model/areas/areas';
import { isFresh } from '@/model/freshness';
import type { FuelType } from '@/model/fuel';
import { rankStations, resultKey } from '@/model/ranking';
import type { StationDetail } from '@/model/station';

import { askInBatch } from '../batch';
import {
  SourceError,
  type DetailListener,
  type FuelSource,
  type Listing,
  type ListOptions,
} from '../fuelSource';
import { opinetAreaCode } from './areaCodes';
import type { OpinetClient } from './client';
import { PRODUCT_CODES } from './productCodes';
import { readDetail, readListRows } from './replies';
import { GWANGJU, gwangjuRowsAmong, SOUTH_JEOLLA } from './sharedRegion';

/** Opinet's maximum. With ten, it would settle the tie at tenth, and a dropped row would leave nine. */
const ROWS_ASKED = 20;
/** One station's bad reply must not keep the others from being refreshed. */
const BAD_DETAILS_TOLERATED = 3;

type Part = Listing & { isCutOff: boolean };

const timestamp = (): string => new Date().toISOString();

/** A bad key and a used-up quota both answer with an empty list; this list is never empty. */
export async function confirmAnswering(call: OpinetClient, signal?: AbortSignal): Promise<void> {
  const rows = await call('lowTop10', { prodcd: PRODUCT_CODES.GASOLINE, cnt: 1 }, signal);
  if (rows.length === 0) throw new SourceError('refused');
}

export function createOpinetSource(call: OpinetClient): FuelSource {
  /** The parts of lists that did not finish, so that a retry asks only for the rest. */
  const unfinished = new Map<string, Map<string, Part>>();

  async function askPart(code: string, fuel: FuelType, signal?: AbortSignal): Promise<Part | null> {
    const fetchedAt = timestamp();
    const query = { prodcd: PRODUCT_CODES[fuel], area: opinetAreaCode(code), cnt: ROWS_ASKED };
    const rows = await call('lowTop10', query, signal);
    if (rows.length === 0) return null;
    const part = { rows: readListRows(rows), fetchedAt, isCutOff: rows.length >= ROWS_ASKED };
    // Invalid prices have crowded out the real ones, so "no stations" would be untrue.
    if (part.isCutOff && rankStations(part.rows).length === 0) throw new SourceError('failed');
    return part;
  }

  /** Fails if any part does: a ranking with a district missing would be wrong. */
  async function mergeParts(
    codes: readonly string[],
    fuel: FuelType,
    parts: Map<string, Part>,
    { signal, onProgress }: ListOptions,
  ): Promise<Part> {
    const startedAt = timestamp();
    const arrived = (): Part[] => codes.flatMap((code) => parts.get(code) ?? []);
    const report = (): void => {
      if (codes.length > 1) onProgress?.({ done: arrived().length, total: codes.length });
    };
    report();
    await askInBatch(
      codes.filter((code) => !parts.has(code)),
      {
        ask: (code) => askPart(code, fuel, signal),
        confirmAnswering: () => confirmAnswering(call, signal),
        onAnswer: (code, part) => {
          parts.set(code, part ?? { rows: [], fetchedAt: startedAt, isCutOff: false });
          report();
        },
        patience: 1,
      },
    );
    return arrived().reduce((merged, part) => ({
      rows: [...merged.rows, ...part.rows],
      fetchedAt: part.fetchedAt < merged.fetchedAt ? part.fetchedAt : merged.fetchedAt,
      isCutOff: merged.isCutOff || part.isCutOff,
    }));
  }

  async function listArea(
    areaCode: string,
    merge: (codes: readonly string[]) => Promise<Part>,
  ): Promise<Listing> {
    const byDistrict = (): Promise<Part> => merge(districtsOf(areaCode).map(({ code }) => code));
    if (areaCode === SOUTH_JEOLLA) return byDistrict();
    const whole = await merge([areaCode]);
    if (areaCode !== GWANGJU) return whole;
    const rows = gwangjuRowsAmong(whole.rows, whole.isCutOff);
    return rows ? { rows, fetchedAt: whole.fetchedAt } : byDistrict();
  }

  async function askDetail(id: string): Promise<StationDetail | null> {
    const fetchedAt = timestamp();
    const rows = await call('detailById', { id });
    return rows.length === 0 ? null : readDetail(rows, id, fetchedAt);
  }

  function details(stationIds: readonly string[], onAnswer: DetailListener): Promise<void> {
    return askInBatch(stationIds, {
      ask: askDetail,
      confirmAnswering: () => confirmAnswering(call),
      onAnswer,
      patience: BAD_DETAILS_TOLERATED,
    });
  }

  return {
    async topTen(areaCode, fuel, options = {}) {
      const key = resultKey(areaCode, fuel);
      const kept = [...(unfinished.get(key) ?? [])];
      const parts = new Map(kept.filter(([, part]) => isFresh(part.fetchedAt, Date.now())));
      unfinished.set(key, parts);
      const listing = await listArea(areaCode, (codes) => mergeParts(codes, fuel, parts, options));
      unfinished.delete(key);
      return listing;
    },

    async detail(stationId) {
      let found: StationDetail | null = null;
      await details([stationId], (_, detail) => (found = detail));
      return found;
    },

    details,
  };
}
