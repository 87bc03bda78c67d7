import type { EditResult } from '../favouritesStore';
import { selectSheetQuote } from '../selectors';
import type { ActionContext } from './context';

export type FavouriteActions = {
  /** Stars or unstars the open station, with the fuel that it was opened on. */
  toggleStar: () => Promise<void>;
  removeFavourite: (stationId: string) => Promise<void>;
  undoRemoval: () => Promise<void>;
  dismissUndo: () => void;
  refreshFavourites: () => void;
};

export function createFavouriteActions(context: ActionContext): FavouriteActions {
  const { session, book, favourites, revalidate, showToast, hideToast, triggerHaptic, t } = context;
  const { toggle, remove, undoRemoval } = favourites.getState();

  function report(result: EditResult): void {
    if (result === 'full' || result === 'notSaved') {
      triggerHaptic('warning');
      showToast({ text: t(`favourites.${result}`), topic: 'save' });
      return;
    }
    hideToast('save');
    if (result === 'added') context.announce(t('favourites.added'));
  }

  return {
    async toggleStar() {
      const { activeStation } = session.getState();
      if (!activeStation) return;
      triggerHaptic('impact');
      const { tapped } = activeStation;
      const stationId = tapped.station.id;
      const quote = selectSheetQuote(book.getState(), [], tapped, Date.now());
      report(await toggle({ ...quote, createdAt: new Date().toISOString(), stationId }));
    },
    removeFavourite: (stationId) => remove(stationId).then(report),
    undoRemoval: () => undoRemoval().then(report),
    dismissUndo: () => favourites.setState({ lastRemoval: null }),
    refreshFavourites: () => revalidate('refresh', ['favourites']),
  };
}
