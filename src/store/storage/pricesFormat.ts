import * as v from 'valibot';

import { RANKING_LENGTH, resultKey, type TopTenResult } from '@/model/ranking';
import { parseEach } from '@/utils/parseEach';

import { Json, StoredFuel, StoredInstant, StoredPrice, StoredStation } from './fields';

export const PRICES_SLOT = 'prices/1';

const StoredResult = v.pipe(
  v.object({
    key: v.string(),
    areaCode: v.string(),
    fuel: StoredFuel,
    items: v.pipe(
      v.array(v.object({ rank: v.number(), priceKrw: StoredPrice, station: StoredStation })),
      v.maxLength(RANKING_LENGTH),
      v.everyItem(
        ({ rank, priceKrw }, index, items) =>
          rank === index + 1 && priceKrw >= (items[index - 1]?.priceKrw ?? 0),
      ),
    ),
    fetchedAt: StoredInstant,
  }),
  v.check(({ key, areaCode, fuel }) => key === resultKey(areaCode, fuel)),
);

/** A list with one damaged row is dropped whole: what remained would be the wrong ten. */
export function decodePrices(text: string | null): TopTenResult[] {
  const lists = v.parse(Json, text);
  return Array.isArray(lists) ? parseEach(StoredResult, lists) : [];
}
