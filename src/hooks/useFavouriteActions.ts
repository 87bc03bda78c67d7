import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/device/haptics';
import { announce } from '@/device/screenReader';
import { sightingOf, type Favourite, type StationQuote } from '@/model/favourite';
import type { Outcome } from '@/store/favouritesStore';

import { showToast } from './toasts';
import { offerUndo, withdrawUndo } from './undoToast';
import { useAppActions } from './useAppActions';
import { useStores } from './useAppStore';

export type FavouriteActions = {
  toggle: (sighting: StationQuote) => void;
  remove: (stationId: string) => Promise<void>;
  showOnMap: (favourite: Favourite) => void;
  refresh: () => Promise<void>;
  reload: () => Promise<void>;
};

export function useFavouriteActions(): FavouriteActions {
  const store = useStores().favourites;
  const { openStation } = useAppActions();
  const { t } = useTranslation();

  return useMemo((): FavouriteActions => {
    const { toggle, remove, restore, refresh, load } = store.getState();

    function tell(outcome: Outcome): void {
      if (outcome.kind === 'added') announce(t('favourites.added'));
      if (outcome.kind === 'removed') offerUndo(t, outcome, (one) => void restore(one).then(tell));
      if (outcome.kind === 'full' || outcome.kind === 'notSaved') {
        triggerHaptic('warning');
        showToast(t(`favourites.${outcome.kind}`));
      }
    }

    return {
      toggle(sighting) {
        triggerHaptic('tap');
        void toggle(sighting).then((outcome) => {
          if (outcome.kind === 'added') withdrawUndo(sighting.station.id);
          tell(outcome);
        });
      },
      remove: (stationId) => remove(stationId).then(tell),
      showOnMap(favourite) {
        router.navigate('/');
        openStation(sightingOf(favourite));
      },
      async refresh() {
        const trouble = await refresh();
        if (trouble) showToast(t(`fetchError.${trouble}`));
        else announce(t('favourites.refreshed'));
      },
      reload: load,
    };
  }, [store, openStation, t]);
}
