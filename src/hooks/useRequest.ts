import type { FetchError } from '@/store/fetchError';

import { useAppStore } from './useAppStore';

export function useIsPending(key: string): boolean {
  return useAppStore('requests', ({ pending }) => pending.has(key));
}

/** Why the prices under this request key are stale or missing, if they are. */
export function useFetchError(key: string): FetchError | null {
  const isOnline = useAppStore('session', (session) => session.isOnline);
  const error = useAppStore('requests', ({ errors }) => errors.get(key) ?? null);
  if (!isOnline) return 'offline';
  return error === 'offline' ? null : error;
}
