import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { AppActions } from '@/store/actions';
import type { Stores } from '@/store/stores';

export type AppContextValue = { stores: Stores; actions: AppActions; isSample: boolean };

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('The stores are provided by AppShell.');
  return value;
}

/** One value of one store. The component renders again only when that value changes. */
export function useAppStore<Name extends keyof Stores, Slice>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Slice,
): Slice {
  return useStore<Stores[Name], Slice>(useAppContext().stores[name], select);
}
