import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { Stores } from '@/store/stores';

export type Runtime = { stores: Stores; isSample: boolean };

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The stores are provided by AppShell.');
  return runtime;
}

export function useStores(): Stores {
  return useRuntime().stores;
}

/** One value of one store. The component renders again only when that value changes. */
export function useAppStore<Name extends keyof Stores, Slice>(
  name: Name,
  select: (state: ExtractState<Stores[Name]>) => Slice,
): Slice {
  return useStore<Stores[Name], Slice>(useStores()[name], select);
}
