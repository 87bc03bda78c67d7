import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { announce } from '@/device/screenReader';
import { formatAmount } from '@/i18n/formats';
import { findArea } from '@/model/areas/areas';
import type { TopTenResult } from '@/model/ranking';
import { keyOf } from '@/store/topTenStore';
import type { Trouble } from '@/store/trouble';

import { useSlice, useStores } from './storesContext';
import { showToast } from './toasts';
import { useWords } from './useWords';

/** Looked up by the chosen area and fuel, so that no other list can ever be drawn. */
export function useShownResult(): TopTenResult | undefined {
  const key = useSlice('topTen', ({ query }) => keyOf(query));
  return useSlice('savedLists', ({ lists }) => lists.get(key));
}

/** Why the chosen list is stale or missing, if it is. */
export function useListTrouble(): Trouble | null {
  const isOnline = useSlice('session', (session) => session.isOnline);
  const trouble = useSlice('topTen', ({ failure }) => failure?.trouble ?? null);
  return isOnline ? trouble : 'offline';
}

/** Lets the stores ask for prices while the map is in front, and tells the driver what came of it. */
export function useLiveTopTen(): void {
  const { session, topTen, savedLists } = useStores();
  const { t, areaName } = useWords();
  const result = useShownResult();

  useFocusEffect(
    useCallback(() => {
      session.setState({ isMapInFront: true });
      return () => session.setState({ isMapInFront: false, opened: null, isPickerOpen: false });
    }, [session]),
  );

  useEffect(
    () =>
      topTen.subscribe(({ failure, query }, before) => {
        // With no list to show, the sheet holds a lasting message instead.
        const hasList = savedLists.getState().lists.has(keyOf(query));
        if (failure && failure !== before.failure && hasList) {
          showToast(t(`trouble.${failure.trouble}`));
        }
      }),
    [topTen, savedLists, t],
  );

  useEffect(() => {
    const area = findArea(result?.areaCode ?? null);
    const cheapest = result?.items[0];
    if (!area || !cheapest || !session.getState().isMapInFront) return;
    announce(
      t('ranking.announce', {
        area: areaName(area),
        fuel: t(`fuel.${result.fuel}`),
        n: result.items.length,
        amount: formatAmount(cheapest.priceKrw),
      }),
    );
  }, [result, session, t, areaName]);
}
