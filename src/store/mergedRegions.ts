// Opinet has one code for Gwangju and South Jeolla, so neither has a list of its own.
import { districtsOf } from '@/model/areas/areas';
import { isFresh } from '@/model/freshness';
import { listKey } from '@/model/priceBook';
import {
  byRank,
  judgeList,
  MAX_LIST_ROWS,
  RANKING_LENGTH,
  type ListQuery,
  type SavedList,
} from '@/model/savedList';
import type { Station } from '@/model/station';

import type { Progress } from './stores';

const GWANGJU = '16';
const SOUTH_JEOLLA = '07';

export const isMergedRegion = (code: string): boolean => code === GWANGJU || code === SOUTH_JEOLLA;

type Merge = {
  /** A district's saved list, if it may be reused. */
  savedPart: (areaCode: string) => SavedList | undefined;
  /** Rejects if any list is missing: a ranking without one of its districts is wrong. */
  fetchLists: (areaCodes: string[], onList?: (list: SavedList) => void) => Promise<SavedList[]>;
  onPart: (list: SavedList) => void;
  onProgress: (progress: Progress) => void;
};

function isAddressedIn(regionCode: string, { roadAddress, lotAddress }: Station): boolean {
  // The prefix before the district varies freely, and may be missing.
  const words = [roadAddress, lotAddress ?? ''].flatMap((address) => address.split(' ', 2));
  return districtsOf(regionCode).some(({ name }) => words.includes(name));
}

/** Gwangju's rows of the shared list, or null if they are not enough to be sure of its ten. */
function gwangjuPartOf(shared: SavedList): SavedList | null {
  const rows = shared.rows.filter(({ station }) => isAddressedIn(GWANGJU, station));
  const others = shared.rows.filter(({ station }) => isAddressedIn(SOUTH_JEOLLA, station));
  const areAllPlaced = rows.length + others.length === shared.rows.length;
  const areEnough = shared.cutoffKrw === null || rows.length >= RANKING_LENGTH;
  return areAllPlaced && areEnough ? judgeList(shared, { ...shared, rows }) : null;
}

/** The cheapest of all the parts, under the time of the oldest. */
function mergeLists(query: ListQuery, parts: readonly SavedList[]): SavedList {
  const all = parts.flatMap(({ rows }) => rows).sort(byRank);
  const rows = all.slice(0, MAX_LIST_ROWS);
  const isWhole = all.length === rows.length && parts.every(({ cutoffKrw }) => cutoffKrw === null);
  return judgeList(query, {
    rows,
    cutoffKrw: isWhole ? null : (rows.at(-1)?.priceKrw ?? null),
    fetchedAt: parts.map(({ fetchedAt }) => fetchedAt).reduce((a, b) => (a < b ? a : b)),
  });
}

export function createMergedLoader(): (query: ListQuery, merge: Merge) => Promise<SavedList> {
  /** The shared lists that held too few of Gwangju's stations. A fresh one is not asked for again. */
  const tooShort = new Map<string, SavedList>();

  return async (query, { savedPart, fetchLists, onPart, onProgress }) => {
    const codes = districtsOf(query.areaCode).map(({ code }) => code);
    const parts = codes.flatMap((code) => savedPart(code) ?? []);
    const missing = codes.filter((code) => !parts.some(({ areaCode }) => areaCode === code));

    const tried = tooShort.get(listKey(query));
    if (
      query.areaCode === GWANGJU &&
      missing.length > 1 &&
      !(tried && isFresh(tried, Date.now()))
    ) {
      for (const shared of await fetchLists([GWANGJU])) {
        const list = gwangjuPartOf(shared);
        if (list) return list;
        tooShort.set(listKey(query), shared);
      }
    }

    const reportProgress = (): void => onProgress({ done: parts.length, total: codes.length });
    reportProgress();
    await fetchLists(missing, (part) => {
      parts.push(part);
      onPart(part);
      reportProgress();
    });
    return mergeLists(query, parts);
  };
}
