import type { Favourite } from '@/model/favourite';
import type { KoreanNavigator } from '@/model/navigationLinks';
import { rowQuote, type Quote } from '@/model/quote';

import { selectListKey } from '../selectors';
import type { ActionContext } from './context';

export type StationActions = {
  /** Opens a station of the list or the map. */
  openStation: (stationId: string) => void;
  /** Opens a favourite on the map, on its own fuel. */
  openFavourite: (favourite: Favourite) => void;
  closeStation: () => void;
  refreshStation: () => void;
  setStationSheetHeight: (height: number) => void;
  copyAddress: (address: string) => Promise<void>;
  openInApp: (app: KoreanNavigator | 'maps' | 'phone' | 'browser', url: string) => Promise<void>;
};

export function createStationActions(context: ActionContext): StationActions {
  const { session, prefs, book, revalidate, showToast, hideToast, t } = context;

  function open(tapped: Quote, isFromFavourites: boolean): void {
    hideToast('station');
    session.setState({ activeStation: { tapped, isFromFavourites } });
    revalidate('choice', ['station']);
    context.triggerHaptic('impact');
  }

  return {
    openStation(stationId) {
      // A tap on the open station's own marker must not change its fuel.
      if (session.getState().activeStation?.tapped.station.id === stationId) {
        return revalidate('choice', ['station']);
      }
      const list = book.getState().lists.get(selectListKey(prefs.getState()));
      const row = list?.rows.find(({ station }) => station.id === stationId);
      if (list && row) open(rowQuote(book.getState(), { list, row }, Date.now()), false);
    },

    openFavourite(favourite) {
      open(favourite, true);
      context.showMapTab();
    },

    closeStation() {
      hideToast('station');
      session.setState({ activeStation: null });
    },

    refreshStation: () => revalidate('refresh', ['station']),

    setStationSheetHeight: (stationSheetHeight) => session.setState({ stationSheetHeight }),

    async copyAddress(address) {
      const isCopied = await context.copyText(address);
      showToast({ text: t(isCopied ? 'station.copied' : 'station.copyFailed') });
    },

    async openInApp(app, url) {
      if (await context.openLink(url)) return;
      showToast({ text: t('station.cannotOpen', { app: t(`app.${app}`) }) });
    },
  };
}
