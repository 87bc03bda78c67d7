import { areaCodeOf } from '@/model/prefs';
import { EMPTY_BOOK } from '@/model/priceBook';

import { restoreAndSave, restoreFavourites } from '../persistence';
import { selectArea } from '../selectors';
import type { ActionContext } from './context';

export type LifecycleActions = {
  start: () => Promise<void>;
  reloadFavourites: () => Promise<void>;
  clearCache: () => Promise<void>;
  setMapInFront: (isInFront: boolean) => void;
  setOnline: (isOnline: boolean) => void;
  setReduceMotion: (reduceMotion: boolean) => void;
};

export function createLifecycleActions(context: ActionContext): LifecycleActions {
  const { session, prefs, book, requests, favourites } = context;
  const { storage, revalidate, showToast, hideToast, t } = context;

  function reportDamage(): void {
    if (favourites.getState().wasDamaged) showToast({ text: t('favourites.damaged') });
  }

  return {
    async start() {
      await restoreAndSave(context, storage);
      reportDamage();
      const isAreaGone = areaCodeOf(prefs.getState()) !== null && !selectArea(prefs.getState());
      session.setState({ isReady: true, isPickerOpen: isAreaGone });
      revalidate('resume');
    },

    async reloadFavourites() {
      const data = await storage.load();
      restoreFavourites(context, data);
      reportDamage();
      if (!data.favourites) showToast({ text: t('favourites.unreadable'), topic: 'save' });
      else hideToast('save');
    },

    async clearCache() {
      revalidate('clear');
      const isCleared = await storage.clearBook();
      if (isCleared) {
        book.setState(EMPTY_BOOK);
        requests.setState({ errors: new Map() });
      }
      showToast({ text: t(isCleared ? 'settings.cleared' : 'settings.notCleared') });
      // The driver may be back on the map by now.
      revalidate('resume');
    },

    setMapInFront(isMapInFront) {
      if (isMapInFront) {
        session.setState({ isMapInFront });
        revalidate('resume');
      } else {
        hideToast('list', 'station');
        session.setState({ isMapInFront, activeStation: null, isPickerOpen: false });
      }
    },

    setOnline(isOnline) {
      if (isOnline === session.getState().isOnline) return;
      session.setState({ isOnline });
      if (!isOnline) return;
      hideToast('list', 'station', 'favourites');
      revalidate('reconnect');
    },

    setReduceMotion: (reduceMotion) => session.setState({ reduceMotion }),
  };
}
