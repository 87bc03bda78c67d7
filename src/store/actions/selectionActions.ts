import type { Area } from '@/model/areas/areas';
import type { FuelType } from '@/model/fuel';
import { withArea, type Prefs, type PriceUnit } from '@/model/prefs';

import type { ActionContext } from './context';

export type SelectionActions = {
  openPicker: () => void;
  closePicker: () => void;
  chooseArea: (area: Area) => void;
  chooseFuel: (fuel: FuelType) => void;
  /** Null starts the map with the fuel last used. */
  chooseDefaultFuel: (fuel: FuelType | null) => void;
  choosePriceUnit: (unit: PriceUnit) => void;
  setListExpanded: (isExpanded: boolean) => void;
  setListHeaderHeight: (height: number) => void;
  refreshList: () => void;
};

export function createSelectionActions(context: ActionContext): SelectionActions {
  const { session, prefs, storage, revalidate, showToast, hideToast, t } = context;

  /** Applies at once, and says so if it could not be saved. */
  function changePrefs(changes: Partial<Prefs>): void {
    prefs.setState(changes);
    context.triggerHaptic('selection');
    void storage.savePrefs(prefs.getState()).then((isSaved) => {
      if (isSaved) hideToast('save');
      else showToast({ text: t('settings.notSaved'), topic: 'save' });
    });
  }

  return {
    openPicker() {
      hideToast('locate', 'list', 'station');
      session.setState({ isPickerOpen: true, activeStation: null });
    },

    closePicker: () => session.setState({ isPickerOpen: false }),

    chooseArea(area) {
      const { areaChoice, userPosition, nearbyCodes, isMapInFront } = session.getState();
      const includesUser = userPosition !== null && nearbyCodes.includes(area.code);
      hideToast('locate', 'list', 'station');
      session.setState(({ isPickerOpen, isListExpanded }) => ({
        isPickerOpen: false,
        // A shortcut leaves the list open, so that two lists can be compared.
        isListExpanded: isListExpanded && !isPickerOpen,
        activeStation: null,
        areaChoice: { serial: areaChoice.serial + 1, includesUser },
      }));
      changePrefs(withArea(prefs.getState(), area));
      revalidate('choice');
      if (!isMapInFront) context.showMapTab();
    },

    chooseFuel(fuel) {
      hideToast('list', 'station');
      session.setState({ activeStation: null });
      changePrefs({ fuel });
      revalidate('choice');
    },

    chooseDefaultFuel(defaultFuel) {
      changePrefs({ defaultFuel, fuel: defaultFuel ?? prefs.getState().fuel });
      // Cancels the old fuel's request. The new one is asked for when the map comes back.
      revalidate('resume');
    },

    choosePriceUnit: (priceUnit) => changePrefs({ priceUnit }),

    setListExpanded: (isListExpanded) => session.setState({ isListExpanded }),

    setListHeaderHeight: (listHeaderHeight) => session.setState({ listHeaderHeight }),

    refreshList: () => revalidate('refresh', ['list']),
  };
}
