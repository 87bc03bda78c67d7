import { createFakeSource } from '@/api/fakeSource';
import { findArea } from '@/model/areas/areas';
import { unknownQuote } from '@/model/quote';
import { createActions } from '@/store/actions';
import { selectListKey, selectSheetQuote, selectTopTen } from '@/store/selectors';
import { createAppStorage } from '@/store/storage/appStorage';
import { createStores } from '@/store/stores';

import { numbered, station } from './builders';
import { settle } from './clock';
import { memoryDisk } from './memoryDisk';

export const GURO = '0116';
export const HAEUNDAE = '1009';

/** Twelve stations in Guro, S00 to S11, whose gasoline costs 1,600 won and up. */
export function fakeOpinet() {
  const stations = numbered(12).map((id, index) => ({
    ...station(id),
    districtCode: GURO,
    prices: { GASOLINE: 1600 + index, DIESEL: 1500 + index },
  }));
  const behaviour = { stations, failure: null };
  const source = createFakeSource(behaviour);
  const lists = jest.spyOn(source, 'topTen');
  return Object.assign(behaviour, { source, lists, details: jest.spyOn(source, 'detail') });
}

/** The stores and actions as the app starts them, with no screen. `t` returns the key. */
export function launch(source, disk = memoryDisk()) {
  const storage = createAppStorage(disk);
  const stores = createStores(storage);
  const device = {
    t: (key) => key,
    triggerHaptic: jest.fn(),
    announce: jest.fn(),
    readPosition: jest.fn(),
    openLink: jest.fn(async () => true),
    copyText: jest.fn(async () => true),
    showMapTab: jest.fn(() => actions.setMapInFront(true)),
  };
  const actions = createActions(stores, { source, storage, device });
  const listKey = () => selectListKey(stores.prefs.getState());

  const app = {
    stores,
    actions,
    device,
    disk,
    listKey,
    // The map is mounted once storage has been read.
    started: actions
      .start()
      .then(() => actions.setMapInFront(true))
      .then(settle),
    session: () => stores.session.getState(),
    prefs: () => stores.prefs.getState(),
    book: () => stores.book.getState(),
    toast: () => app.session().toast?.text ?? null,
    error: (key = listKey()) => stores.requests.getState().errors.get(key) ?? null,
    list: () => app.book().lists.get(listKey()),
    topTen: () => selectTopTen(app.book(), listKey()),
    rankedIds: () => app.topTen()?.items.map((item) => item.station.id),
    prices: () => app.topTen()?.items.map(({ priceKrw }) => priceKrw),
    cautions: () => app.topTen()?.items.map(({ caution }) => caution),
    detail: (id) => app.book().details.get(id),
    /** What the station's sheet would show for that fuel. */
    quote: (id, fuel = 'GASOLINE') =>
      selectSheetQuote(
        app.book(),
        app.favourites().favourites,
        unknownQuote(station(id), fuel),
        Date.now(),
      ),
    favourite: (id) => app.favourites().favourites.find(({ stationId }) => stationId === id),
    favourites: () => stores.favourites.getState(),
    favouriteIds: () => app.favourites().favourites.map(({ stationId }) => stationId),

    /** Waits until no request is running and all is saved. */
    async idle() {
      await settle();
      while (stores.requests.getState().pending.size > 0) {
        await new Promise((changed) => {
          const stop = stores.requests.subscribe(() => (stop(), changed()));
        });
        await settle();
      }
    },
    /** Calls an action by its name, and waits for all that it starts. */
    async run(name, ...given) {
      await actions[name](...given);
      await app.idle();
    },
    choose: (areaCode) => app.run('chooseArea', findArea(areaCode)),
    async toggleStar(id) {
      await app.run('openStation', id);
      await app.run('toggleStar');
      actions.closeStation();
    },
    openFavourite: (id) => app.run('openFavourite', app.favourite(id)),
    async revisitMap() {
      actions.setMapInFront(false);
      await app.run('setMapInFront', true);
    },
    restart: () => launched(source, disk),
  };
  return app;
}

export async function launched(source, disk = memoryDisk()) {
  const app = launch(source, disk);
  await app.started;
  await app.idle();
  return app;
}

/** The app on a fake source, showing Guro's gasoline. */
export async function launchedInGuro(disk = memoryDisk()) {
  const opinet = fakeOpinet();
  const app = await launched(opinet.source, disk);
  await app.choose(GURO);
  return { opinet, app };
}
