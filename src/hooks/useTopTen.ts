import type { TopTen } from '@/model/ranking';
import type { Timestamp } from '@/model/station';
import { selectListKey, selectTopTen } from '@/store/selectors';

import { useAppStore } from './useAppStore';

export function useListKey(): string {
  return useAppStore('prefs', selectListKey);
}

/** Looked up by the chosen area and fuel, so that no other list can ever be drawn. */
export function useTopTen(): TopTen | undefined {
  const key = useListKey();
  return useAppStore('book', (book) => selectTopTen(book, key));
}

/** Separate from `useTopTen`, so that a refresh with unchanged prices renders only the time. */
export function useListFetchedAt(): Timestamp | undefined {
  const key = useListKey();
  return useAppStore('book', (book) => book.lists.get(key)?.fetchedAt);
}
