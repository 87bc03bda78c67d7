import type { FuelType } from '@/model/fuel';
import { isInPriceRange, MIN_MEDIAN_ROWS } from '@/model/price';
import { MAX_LIST_ROWS } from '@/model/priceBook';
import type { DetailReply, ListReply } from '@/model/station';

import { requestInBatch } from '../batch';
import { SourceError, type FuelSource } from '../fuelSource';
import { opinetAreaCode } from './areaCodes';
import type { OpinetClient } from './client';
import { PRODUCT_CODES } from './productCodes';
import { readDetail, readListRows } from './replies';
import { GWANGJU, gwangjuPartOf, SOUTH_JEOLLA } from './sharedRegion';

/** One station's bad reply must not keep the others from being refreshed. */
const MAX_BAD_DETAILS = 3;

const timestamp = (): string => new Date().toISOString();

/** A bad key and a used-up quota both answer with an empty list; this list is never empty. */
export async function controlCall(call: OpinetClient, signal?: AbortSignal): Promise<void> {
  const rows = await call('lowTop10', { prodcd: PRODUCT_CODES.GASOLINE, cnt: 1 }, signal);
  if (rows.length === 0) throw new SourceError('refused');
}

export function createOpinetSource(call: OpinetClient): FuelSource {
  async function requestList(
    areaCode: string,
    fuel: FuelType,
    signal?: AbortSignal,
  ): Promise<ListReply | null> {
    const fetchedAt = timestamp();
    const area = opinetAreaCode(areaCode);
    const query = { prodcd: PRODUCT_CODES[fuel], area, cnt: MAX_LIST_ROWS };
    const rawRows = await call('lowTop10', query, signal);
    if (rawRows.length === 0) return null;

    const rows = readListRows(rawRows);
    const prices = rows.map(({ priceKrw }) => priceKrw);
    // Several stations do not all mistype at once, so this is a bad reply and not an empty area.
    if (rawRows.length >= MIN_MEDIAN_ROWS && !prices.some(isInPriceRange)) {
      throw new SourceError('failed');
    }
    const cutoffKrw = rawRows.length >= MAX_LIST_ROWS ? Math.max(...prices) : null;
    return { rows, cutoffKrw, fetchedAt };
  }

  async function requestDetail(id: string, signal?: AbortSignal): Promise<DetailReply | null> {
    const fetchedAt = timestamp();
    const rows = await call('detailById', { id }, signal);
    return rows.length === 0 ? null : readDetail(rows, id, fetchedAt);
  }

  const topTens: FuelSource['topTens'] = (areaCodes, fuel, onList, signal) =>
    requestInBatch(areaCodes, {
      request: (areaCode) => requestList(areaCode, fuel, signal),
      controlCall: () => controlCall(call, signal),
      onReply: (areaCode, reply) =>
        onList(areaCode, reply ?? { rows: [], cutoffKrw: null, fetchedAt: timestamp() }),
      maxBadReplies: 1,
    });

  const details: FuelSource['details'] = (stationIds, onReply, signal) =>
    requestInBatch(stationIds, {
      request: (id) => requestDetail(id, signal),
      controlCall: () => controlCall(call, signal),
      onReply,
      maxBadReplies: MAX_BAD_DETAILS,
    });

  return {
    isMergedRegion: (areaCode) => areaCode === GWANGJU || areaCode === SOUTH_JEOLLA,

    async topTen(areaCode, fuel, signal) {
      if (areaCode === SOUTH_JEOLLA) return null;
      let list: ListReply | null = null;
      await topTens([areaCode], fuel, (_, reply) => (list = reply), signal);
      return list && areaCode === GWANGJU ? gwangjuPartOf(list) : list;
    },
    topTens,

    async detail(stationId, signal) {
      let found: DetailReply | null = null;
      await details([stationId], (_, detail) => (found = detail), signal);
      return found;
    },
    details,
  };
}
