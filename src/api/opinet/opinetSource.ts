import { isInPriceRange, MIN_MEDIAN_ROWS } from '@/model/price';
import { MAX_LIST_ROWS } from '@/model/savedList';

import { SourceError, type FuelSource } from '../fuelSource';
import { opinetAreaCode } from './areaCodes';
import type { OpinetClient } from './client';
import { PRODUCT_CODES } from './productCodes';
import { readDetail, readListRows } from './replies';

export function createOpinetSource(call: OpinetClient): FuelSource {
  return {
    async topTen(areaCode, fuel, signal) {
      const fetchedAt = new Date().toISOString();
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
    },

    async detail(id, signal) {
      const fetchedAt = new Date().toISOString();
      const rows = await call('detailById', { id }, signal);
      return rows.length === 0 ? null : readDetail(rows, id, fetchedAt);
    },

    // A bad key and a used-up quota both answer with an empty list; this list is never empty.
    async controlCall(signal) {
      const rows = await call('lowTop10', { prodcd: PRODUCT_CODES.GASOLINE, cnt: 1 }, signal);
      if (rows.length === 0) throw new SourceError('refused');
    },
  };
}
