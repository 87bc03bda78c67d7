import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DetailListener, FuelSource } from '@/api/fuelSource';
import { isFresh, supersedes } from '@/model/freshness';
import type { DetailAnswer } from '@/model/station';

import { toFetchError, type FetchError } from './fetchError';

export type DetailLookup =
  | { status: 'loading' }
  | { status: 'failed'; trouble: FetchError }
  | ({ status: 'answered' } & DetailAnswer);

export type DetailsState = {
  lookups: ReadonlyMap<string, DetailLookup>;
  /** Reuses a fresh answer or a running call. */
  lookUp: (stationId: string) => Promise<void>;
  remember: DetailListener;
  clear: () => void;
};

type Dependencies = {
  source: FuelSource;
  isOnline: () => boolean;
  onAnswer: (stationId: string, answer: DetailAnswer) => void;
};

export function freshAnswerIn(lookup: DetailLookup | undefined): DetailAnswer | null {
  return lookup?.status === 'answered' && isFresh(lookup.fetchedAt, Date.now()) ? lookup : null;
}

function isReusable(lookup: DetailLookup | undefined): boolean {
  return lookup?.status === 'loading' || freshAnswerIn(lookup) !== null;
}

export function createDetailsStore(dependencies: Dependencies): StoreApi<DetailsState> {
  const { source, isOnline, onAnswer } = dependencies;

  return createStore<DetailsState>((set, get) => {
    const put = (stationId: string, lookup: DetailLookup): void =>
      set({ lookups: new Map(get().lookups).set(stationId, lookup) });

    return {
      lookups: new Map(),

      async lookUp(stationId) {
        if (isReusable(get().lookups.get(stationId))) return;
        set({ lookups: new Map([...get().lookups].filter(([, lookup]) => isReusable(lookup))) });
        if (!isOnline()) return put(stationId, { status: 'failed', trouble: 'offline' });
        put(stationId, { status: 'loading' });
        try {
          get().remember(stationId, await source.detail(stationId));
        } catch (error) {
          // A favourites refresh may have answered meanwhile.
          if (get().lookups.get(stationId)?.status === 'answered') return;
          put(stationId, { status: 'failed', trouble: toFetchError(error, isOnline()) });
        }
      },

      remember(stationId, detail) {
        const fetchedAt = detail?.fetchedAt ?? new Date().toISOString();
        const held = get().lookups.get(stationId);
        const heldAt = held?.status === 'answered' ? held.fetchedAt : null;
        if (!supersedes(fetchedAt, heldAt, Date.now())) return;
        put(stationId, { status: 'answered', detail, fetchedAt });
        onAnswer(stationId, { detail, fetchedAt });
      },

      clear: () => set({ lookups: new Map() }),
    };
  });
}
