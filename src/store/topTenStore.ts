import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FuelSource, Progress } from '@/api/fuelSource';
import { isFresh } from '@/model/freshness';
import type { FuelType } from '@/model/fuel';
import { rankStations, resultKey, type TopTenResult } from '@/model/ranking';

import { toFetchError, type FetchError } from './fetchError';

export type Query = { areaCode: string; fuel: FuelType };

/** The request and the failure always belong to the current query. */
export type TopTenState = {
  query: Query | null;
  request: { progress: Progress | null } | null;
  /** A new object for each failed request. */
  failure: { trouble: FetchError } | null;
  /** Cancels the request for any other query. Asks for nothing. */
  select: (query: Query | null) => void;
  /** Asks only if no fresh list is saved, and the device is online. */
  ensureFresh: () => void;
  /** Always asks, or joins the running request. */
  refresh: () => Promise<void>;
};

type Dependencies = {
  source: FuelSource;
  isOnline: () => boolean;
  savedList: (key: string) => TopTenResult | undefined;
  onResult: (result: TopTenResult) => void;
};

export function keyOf(query: Query | null): string {
  return query ? resultKey(query.areaCode, query.fuel) : '';
}

export function createTopTenStore(dependencies: Dependencies): StoreApi<TopTenState> {
  const { source, isOnline, savedList, onResult } = dependencies;
  let running: { controller: AbortController; finished: Promise<void> } | null = null;

  return createStore<TopTenState>((set, get) => {
    async function ask(query: Query, signal: AbortSignal): Promise<void> {
      let failure: TopTenState['failure'] = null;
      try {
        const { rows, fetchedAt } = await source.topTen(query.areaCode, query.fuel, {
          signal,
          onProgress: (progress) => signal.aborted || set({ request: { progress } }),
        });
        if (signal.aborted) return;
        onResult({ key: keyOf(query), ...query, items: rankStations(rows), fetchedAt });
      } catch (error) {
        if (signal.aborted) return;
        failure = { trouble: toFetchError(error, isOnline()) };
      }
      running = null;
      set({ request: null, failure });
    }

    return {
      query: null,
      request: null,
      failure: null,

      select(query) {
        if (keyOf(query) === keyOf(get().query)) return;
        running?.controller.abort();
        running = null;
        set({ query, request: null, failure: null });
      },

      ensureFresh() {
        const saved = savedList(keyOf(get().query));
        if (isOnline() && !(saved && isFresh(saved.fetchedAt, Date.now()))) void get().refresh();
      },

      async refresh() {
        const { query } = get();
        if (query && !running) {
          const controller = new AbortController();
          set({ request: { progress: null } });
          running = { controller, finished: ask(query, controller.signal) };
        }
        await running?.finished;
      },
    };
  });
}
