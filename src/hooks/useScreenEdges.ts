import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { SAMPLE_BANNER_HEIGHT, TAB_PILL } from '@/theme/metrics';

import { useRuntime } from './useAppStore';

export type ScreenEdges = {
  /** Below the status bar and the sample strip. */
  top: number;
  /** Above the home bar. */
  bottom: number;
  /** Above the tab bar. */
  aboveTabs: number;
};

export function useScreenEdges(): ScreenEdges {
  const { top, bottom } = useSafeAreaInsets();
  const { isSample } = useRuntime();
  return {
    top: top + (isSample ? SAMPLE_BANNER_HEIGHT : 0),
    bottom,
    aboveTabs: bottom + TAB_PILL.height + 2 * TAB_PILL.lift,
  };
}

/** How high the sheets reach: the map fits above the station sheet, and toasts above either. */
export const useSheetHeights = create(() => ({ station: 0, overMap: 0 }));
