import { requestInBatch } from '@/api/batch';
import type { FuelSource } from '@/api/fuelSource';
import { addDetail, addList, listKey } from '@/model/priceBook';
import { judgeDetail, notFoundDetail, type SavedDetail } from '@/model/savedDetail';
import { judgeList, type ListQuery, type SavedList } from '@/model/savedList';
import { freshDetail, freshList, isDetailContradicted } from '@/model/staleness';

import type { FetchError } from './fetchError';
import { createMergedLoader, isMergedRegion } from './mergedRegions';
import { FAVOURITES_REQUEST, selectQuery, stationKey } from './selectors';
import type { Progress, Stores } from './stores';

export type RequestTarget = 'list' | 'station' | 'favourites';

/**
 * - `refresh`: a tap on Refresh or Retry. Always asks.
 * - `choice`: an area, fuel or station was chosen. Asks unless it is fresh.
 * - `resume`: the app or the map came back. Asks if stale or failed, unless backing off.
 * - `reconnect`: as `resume`, and calls that hung through the outage start again.
 * - `contradiction`: a reply has made the list stale. As `resume`, but it causes no further call.
 * - `clear`: saved prices were cleared. Stops the list's request, and asks nothing.
 */
export type RevalidateReason =
  'refresh' | 'choice' | 'resume' | 'reconnect' | 'contradiction' | 'clear';

type RunOptions = {
  signal: AbortSignal;
  /** Refresh asks for every part of a batch. Its retry asks only for those that are missing. */
  tap: 'refresh' | 'retry' | null;
  onProgress: (progress: Progress) => void;
};

/** The calls that bring one thing up to date. */
export type RequestJob = {
  key: string;
  isFresh: boolean;
  /** Resolves to an error that concerns only some stations, and rejects with any other. */
  run: (options: RunOptions) => Promise<FetchError | undefined>;
};

type RequestJobs = Record<RequestTarget, (reason: RevalidateReason) => RequestJob | null>;

const timestamp = (): string => new Date().toISOString();

/** How each target is fetched into the price book. `onReply` is called with each answered key. */
export function createRequestJobs(
  { prefs, session, book, favourites }: Stores,
  source: FuelSource,
  onReply: (key: string) => void,
): RequestJobs {
  const loadMerged = createMergedLoader();
  /** The replies that a tap on Refresh has asked to renew. */
  const outdated = new WeakSet<SavedList | SavedDetail>();
  const outdateDetails = (): void => book.getState().details.forEach((each) => outdated.add(each));

  async function loadList(
    query: ListQuery,
    { signal, tap, onProgress }: RunOptions,
  ): Promise<undefined> {
    const { areaCode, fuel } = query;

    async function fetchLists(codes: string[], onList?: (list: SavedList) => void) {
      const lists: SavedList[] = [];
      const [failure] = await requestInBatch(codes, {
        request: (code) => source.topTen(code, fuel, signal),
        controlCall: () => source.controlCall(signal),
        onReply(code, reply) {
          const empty = { rows: [], cutoffKrw: null, fetchedAt: timestamp() };
          const list = judgeList({ areaCode: code, fuel }, reply ?? empty);
          lists.push(list);
          onList?.(list);
        },
      });
      if (failure) throw failure;
      return lists;
    }

    function save(list: SavedList): void {
      if (signal.aborted) return;
      book.setState(addList(book.getState(), list, listKey(query)));
      onReply(listKey(list));
    }

    function savedPart(code: string): SavedList | undefined {
      const part = freshList(book.getState(), { areaCode: code, fuel }, Date.now());
      if (part && tap === 'refresh') outdated.add(part);
      return part && !outdated.has(part) ? part : undefined;
    }

    if (!isMergedRegion(areaCode)) await fetchLists([areaCode], save);
    else save(await loadMerged(query, { savedPart, fetchLists, onPart: save, onProgress }));
  }

  async function loadDetails(ids: string[], signal: AbortSignal): Promise<FetchError[]> {
    const failures = await requestInBatch(ids, {
      request: (id) => source.detail(id, signal),
      controlCall: () => source.controlCall(signal),
      onReply(id, reply) {
        const detail = reply ? judgeDetail(reply) : notFoundDetail(id, timestamp());
        book.setState(addDetail(book.getState(), detail, Date.now()));
        onReply(stationKey(id));
      },
    });
    return failures.map(({ kind }) => kind);
  }

  function reusableDetail(id: string): SavedDetail | undefined {
    const detail = freshDetail(book.getState(), id, Date.now());
    return detail && !outdated.has(detail) ? detail : undefined;
  }

  return {
    list(reason) {
      if (reason === 'refresh') outdateDetails();
      const query = selectQuery(prefs.getState());
      if (!query) return null;
      const isFresh = freshList(book.getState(), query, Date.now()) !== undefined;
      return { key: listKey(query), isFresh, run: (options) => loadList(query, options) };
    },

    station(reason) {
      const id = session.getState().activeStation?.tapped.station.id;
      if (!id) return null;
      const detail = reusableDetail(id);
      // Only a tap acts on this, or a list that lags behind the details would be chased for ever.
      const isContradicted =
        reason === 'choice' && detail && isDetailContradicted(book.getState(), detail, Date.now());
      const run: RequestJob['run'] = async ({ signal }) => (await loadDetails([id], signal))[0];
      return { key: stationKey(id), isFresh: detail !== undefined && !isContradicted, run };
    },

    favourites() {
      const ids = favourites.getState().favourites.map(({ stationId }) => stationId);
      const run: RequestJob['run'] = async ({ signal, tap }) => {
        if (tap === 'refresh' || ids.every(reusableDetail)) outdateDetails();
        const errors = await loadDetails(
          ids.filter((id) => !reusableDetail(id)),
          signal,
        );
        return errors.length > 0 && errors.length < ids.length ? 'partial' : errors[0];
      };
      return { key: FAVOURITES_REQUEST, isFresh: false, run };
    },
  };
}
