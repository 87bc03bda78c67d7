import type { DetailListener, FuelSource } from '@/api/fuelSource';
import { districtsOf } from '@/model/areas/areas';
import { isFresh } from '@/model/freshness';
import * as priceBook from '@/model/priceBook';
import { hasFreshList } from '@/model/ranking';
import type { ListReply, Timestamp } from '@/model/station';
import { hasFreshDetail } from '@/model/stationRecord';

import { FAVOURITES_REQUEST, selectInUse, selectQuery, stationKey } from './selectors';
import type { Progress, Stores } from './stores';

export type RequestTarget = 'list' | 'station' | 'favourites';

type RunOptions = {
  signal: AbortSignal;
  /** Whether a part of a batch must be fetched even if it is fresh. */
  mustRefetch: (key: string) => boolean;
  onProgress: (progress: Progress) => void;
};

/** The calls that bring one thing up to date. */
export type RequestJob = {
  key: string;
  isFresh: boolean;
  /** The keys of a batch's parts. */
  partKeys: readonly string[];
  run: (options: RunOptions) => Promise<void>;
};

type RequestJobs = Record<RequestTarget, () => RequestJob | null>;

/** How each target is fetched into the price book. `onReply` is called with each answered key. */
export function createRequestJobs(
  stores: Stores,
  source: FuelSource,
  onReply: (key: string) => void,
): RequestJobs {
  const { prefs, session, book, favourites } = stores;
  const { listKey } = priceBook;
  /** When a region fell back from one call to merging its districts. A retry skips that call. */
  const mergeStartedAt = new Map<string, Timestamp>();

  const setBook = (next: priceBook.PriceBook): void =>
    book.setState(priceBook.pruneBook(next, selectInUse(stores)));

  function commit(key: string, next: priceBook.PriceBook): void {
    setBook(next);
    onReply(key);
  }

  const addList = (query: priceBook.ListQuery, reply: ListReply): void =>
    commit(listKey(query), priceBook.addList(book.getState(), query, reply, Date.now()));

  const addDetail: DetailListener = (id, detail) =>
    commit(
      stationKey(id),
      detail
        ? priceBook.addDetail(book.getState(), detail, Date.now())
        : priceBook.markNotFound(book.getState(), id, Date.now()),
    );

  const isListFresh = (key: string): boolean => hasFreshList(book.getState(), key, Date.now());

  const isDetailFresh = (id: string): boolean =>
    hasFreshDetail(book.getState().stations.get(id), Date.now());

  function listJob(query: priceBook.ListQuery): RequestJob {
    const { areaCode, fuel } = query;
    const key = listKey(query);
    const codes = source.isMergedRegion(areaCode)
      ? districtsOf(areaCode).map(({ code }) => code)
      : [];
    const partKey = (code: string): string => listKey({ areaCode: code, fuel });

    async function run({ signal, mustRefetch, onProgress }: RunOptions): Promise<void> {
      let missing = codes.filter(
        (code) => mustRefetch(partKey(code)) || !isListFresh(partKey(code)),
      );
      const isMerging = isFresh(mergeStartedAt.get(key), Date.now());
      if (codes.length === 0 || (missing.length > 1 && !isMerging)) {
        const reply = await source.topTen(areaCode, fuel, signal);
        if (signal.aborted) return;
        if (reply) return addList(query, reply);
        mergeStartedAt.set(key, new Date().toISOString());
      }
      // Repeats, because new parts can push a reused one out of a full book.
      while (missing.length > 0) {
        let done = codes.length - missing.length;
        onProgress({ done, total: codes.length });
        const onList = (code: string, reply: ListReply): void => {
          if (signal.aborted) return;
          addList({ areaCode: code, fuel }, reply);
          onProgress({ done: ++done, total: codes.length });
        };
        await source.topTens(missing, fuel, onList, signal);
        if (signal.aborted) return;
        missing = codes.filter((code) => !book.getState().lists.has(partKey(code)));
      }
      mergeStartedAt.delete(key);
      const parts = codes.flatMap((code) => book.getState().lists.get(partKey(code)) ?? []);
      setBook(priceBook.addMergedList(book.getState(), query, parts));
    }

    return { key, isFresh: isListFresh(key), partKeys: codes.map(partKey), run };
  }

  return {
    list() {
      const query = selectQuery(prefs.getState());
      return query && listJob(query);
    },

    station() {
      const id = session.getState().activeStation?.stationId;
      if (!id) return null;
      const run: RequestJob['run'] = async ({ signal }) =>
        addDetail(id, await source.detail(id, signal));
      return { key: stationKey(id), isFresh: isDetailFresh(id), partKeys: [], run };
    },

    favourites() {
      const ids = favourites.getState().favourites.map(({ stationId }) => stationId);
      const run: RequestJob['run'] = ({ signal, mustRefetch }) => {
        const missing = ids.filter((id) => mustRefetch(stationKey(id)) || !isDetailFresh(id));
        return source.details(missing, addDetail, signal);
      };
      return { key: FAVOURITES_REQUEST, isFresh: false, partKeys: ids.map(stationKey), run };
    },
  };
}
