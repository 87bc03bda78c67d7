import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SAMPLE_BANNER_HEIGHT, TAB_PILL } from '@/theme/metrics';

import { useAppContext } from './useAppStore';

type ScreenEdges = {
  /** Below the status bar and the sample strip. */
  top: number;
  /** Above the home bar. */
  bottom: number;
  /** Above the tab bar. */
  aboveTabs: number;
};

export function useScreenEdges(): ScreenEdges {
  const { top, bottom } = useSafeAreaInsets();
  const { isSample } = useAppContext();
  return {
    top: top + (isSample ? SAMPLE_BANNER_HEIGHT : 0),
    bottom,
    aboveTabs: bottom + TAB_PILL.height + 2 * TAB_PILL.lift,
  };
}
