import type { AppActions } from '@/store/actions';

import { useAppContext } from './useAppStore';

/** The same object for the whole run. */
export function useAppActions(): AppActions {
  return useAppContext().actions;
}
