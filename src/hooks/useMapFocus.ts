import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppActions } from './useAppActions';

/** Prices are asked for only while the map is in front. */
export function useMapFocus(): void {
  const { setMapInFront } = useAppActions();
  useFocusEffect(
    useCallback(() => {
      setMapInFront(true);
      return () => setMapInFront(false);
    }, [setMapInFront]),
  );
}
