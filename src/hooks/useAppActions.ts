import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { triggerHaptic } from '@/device/haptics';
import { readPosition } from '@/device/position';
import { findArea, type Area } from '@/model/areas/areas';
import type { StationQuote } from '@/model/favourite';
import type { FuelType } from '@/model/fuel';
import { areaCodeOf, type PriceUnit } from '@/model/prefs';
import * as choices from '@/store/choices';

import { dropToast, showToast } from './toasts';
import { useAppStore, useStores } from './useAppStore';

export type Controls = {
  openPicker: () => void;
  closePicker: () => void;
  chooseArea: (area: Area) => void;
  chooseFuel: (fuel: FuelType) => void;
  chooseDefaultFuel: (fuel: FuelType) => void;
  choosePriceUnit: (unit: PriceUnit) => void;
  clearCache: () => Promise<void>;
  locate: () => Promise<void>;
  openStation: (sighting: StationQuote) => void;
  closeStation: () => void;
};

export function useChosenArea(): Area | null {
  return useAppStore('prefs', ({ prefs }) => findArea(areaCodeOf(prefs)));
}

export function useChosenFuel(): FuelType {
  const defaultFuel = useAppStore('prefs', ({ prefs }) => prefs.fuel);
  return useAppStore('session', ({ fuel }) => fuel) ?? defaultFuel;
}

/** The driver's choices, each with its haptic and its message. */
export function useAppActions(): Controls {
  const stores = useStores();
  const { t } = useTranslation();

  return useMemo((): Controls => {
    const openPicker = (): void => {
      dropToast();
      stores.session.setState({ isPickerOpen: true, activeStation: null });
    };
    const tick = (saving: Promise<boolean>): void => {
      triggerHaptic('tick');
      void saving.then((isSaved) => isSaved || showToast(t('settings.notSaved')));
    };

    return {
      openPicker,
      closePicker: () => stores.session.setState({ isPickerOpen: false }),
      chooseArea: (area) => tick(choices.chooseArea(stores, area)),
      chooseDefaultFuel: (fuel) => tick(choices.chooseDefaultFuel(stores, fuel)),
      choosePriceUnit: (priceUnit) => tick(stores.prefs.getState().change({ priceUnit })),
      chooseFuel(fuel) {
        dropToast();
        choices.chooseFuel(stores, fuel);
        triggerHaptic('tick');
      },
      async clearCache() {
        const isCleared = await choices.clearSavedPrices(stores);
        showToast(t(isCleared ? 'settings.cleared' : 'settings.notCleared'));
      },
      async locate() {
        dropToast();
        const problem = await choices.locate(stores, readPosition);
        if (problem === 'notSaved') showToast(t('settings.notSaved'));
        else if (problem) {
          showToast(t(`locate.${problem}`), {
            label: t('action.chooseRegion'),
            onPress: openPicker,
          });
        }
      },
      openStation(sighting) {
        choices.openStation(stores, sighting);
        triggerHaptic('tap');
      },
      closeStation: () => stores.session.setState({ activeStation: null }),
    };
  }, [stores, t]);
}
