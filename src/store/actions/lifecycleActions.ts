import { areaCodeOf } from '@/model/prefs';
import { pruneBook } from '@/model/priceBook';

import { restoreAll, restoreFavourites, saveChanges } from '../persistence';
import { selectArea, selectInUse } from '../selectors';
import type { ActionContext } from './context';
import type { StoredData } from '../storage/readStorage';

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

  function reportDamage({ damagedFavourites }: StoredData): void {
    if (damagedFavourites === null) return;
    favourites.setState({ wasDamaged: true });
    showToast({ text: t('favourites.damaged') });
  }

  return {
    async start() {
      const data = await storage.load();
      restoreAll(context, data);
      saveChanges(context, storage);
      reportDamage(data);
      const isAreaGone = areaCodeOf(prefs.getState()) !== null && !selectArea(prefs.getState());
      session.setState({ isReady: true, isPickerOpen: isAreaGone });
      revalidate('resume');
    },

    async reloadFavourites() {
      const data = await storage.load();
      restoreFavourites(context, data);
      reportDamage(data);
      if (!data.favourites) showToast({ text: t('favourites.unreadable'), topic: 'save' });
      else hideToast('save');
    },

    async clearCache() {
      revalidate('clear');
      const isCleared = await storage.clearLists();
      if (isCleared) {
        const emptied = { ...book.getState(), lists: new Map() };
        book.setState(pruneBook(emptied, selectInUse(context)));
        requests.setState({ errors: new Map() });
      }
      showToast({ text: t(isCleared ? 'settings.cleared' : 'settings.notCleared') });
    },

    setMapInFront(isMapInFront) {
      if (isMapInFront) {
        session.setState({ isMapInFront });
        revalidate('resume');
      } else {
        hideToast('list');
        session.setState({ isMapInFront, activeStation: null, isPickerOpen: false });
      }
    },

    setOnline(isOnline) {
      if (isOnline === session.getState().isOnline) return;
      session.setState({ isOnline });
      if (!isOnline) return;
      hideToast('list', 'favourites');
      revalidate('reconnect');
    },

    setReduceMotion: (reduceMotion) => session.setState({ reduceMotion }),
  };
}
