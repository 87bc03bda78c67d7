import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { announce } from '@/device/screenReader';
import { formatAmount } from '@/i18n/formats';
import { findArea } from '@/model/areas/areas';
import type { TopTenResult } from '@/model/ranking';
import type { FetchError } from '@/store/fetchError';
import { keyOf } from '@/store/topTenStore';

import { showToast } from './toasts';
import { useAppStore, useStores } from './useAppStore';
import { useFormatters } from './useFormatters';

/** Looked up by the chosen area and fuel, so that no other list can ever be drawn. */
export function useTopTen(): TopTenResult | undefined {
  const key = useAppStore('topTen', ({ query }) => keyOf(query));
  return useAppStore('savedLists', ({ lists }) => lists.get(key));
}

/** Why the chosen list is stale or missing, if it is. */
export function useListError(): FetchError | null {
  const isOnline = useAppStore('session', (session) => session.isOnline);
  const trouble = useAppStore('topTen', ({ failure }) => failure?.trouble ?? null);
  return isOnline ? trouble : 'offline';
}

/** Lets the stores ask for prices while the map is in front, and tells the driver what came of it. */
export function useLiveTopTen(): void {
  const { session, topTen, savedLists } = useStores();
  const { t, areaName } = useFormatters();
  const result = useTopTen();

  useFocusEffect(
    useCallback(() => {
      session.setState({ isMapInFront: true });
      return () =>
        session.setState({ isMapInFront: false, activeStation: null, isPickerOpen: false });
    }, [session]),
  );

  useEffect(
    () =>
      topTen.subscribe(({ failure, query }, before) => {
        // With no list to show, the sheet holds a lasting message instead.
        const hasList = savedLists.getState().lists.has(keyOf(query));
        if (failure && failure !== before.failure && hasList) {
          showToast(t(`fetchError.${failure.trouble}`));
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
