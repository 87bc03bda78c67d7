// Plays random days of driving against the stores. RUNS=n plays more, and SEED=n plays others.
import * as fc from 'fast-check';

import { createOpinetSource } from '@/api/opinet/opinetSource';
import { findArea } from '@/model/areas/areas';
import { FUEL_TYPES } from '@/model/fuel';
import { sortedRows } from '@/model/priceBook';
import { decodeFavourites, toFavourite } from '@/store/storage/favouritesFormat';

import { holdClock, minute, NOON, passMinutes, settle } from './builders';
import { HeardPrices } from './heardPrices';
import { heldOpinet } from './heldOpinet';
import { diskWithFavourites } from './memoryDisk';
import { launch } from './testApp';

/** The app under test, beside a plain model of what the driver has chosen, saved and heard. */
class Drive {
  opinet = heldOpinet();
  heard = new HeardPrices();
  isOnline = true;
  isFull = false;
  saved = { areaCode: null, fuel: 'GASOLINE', defaultFuel: null };
  listTimes = new Set();

  constructor(savedCount) {
    const stations = this.opinet.stations.filter((_, index) => index % 2).slice(0, savedCount);
    this.starred = stations.map(({ id }) => ({ stationId: id, fuel: 'DIESEL' }));
    this.disk = diskWithFavourites(
      stations.map(({ id }) => id),
      'DIESEL',
    );
    this.disk.isFull = () => this.isFull;
    const quotes = stations.map((station) => ({
      station,
      fuel: 'DIESEL',
      priceKrw: 1689,
      isValid: true,
    }));
    this.heard.add({ quotes, askedAt: Date.parse(minute(-60)), params: {}, signal: {} });
  }

  async restart() {
    // The old run's calls die with it, and so does whatever a full disk did not take.
    this.opinet.open.length = 0;
    if (this.wasFull) this.heard.newest.clear();
    this.app = launch(createOpinetSource(this.opinet.call), this.disk);
    this.app.actions.setOnline(this.isOnline);
    this.chosen = { ...this.saved, fuel: this.saved.defaultFuel ?? this.saved.fuel };
    Object.assign(this, { removal: null, wasFull: this.isFull });
    await this.app.started;
  }

  choose(change) {
    Object.assign(this.chosen, change);
    if (!this.isFull) this.saved = { ...this.chosen };
  }

  insert(entry, index) {
    if (this.isFull || this.starred.length === 50) return;
    this.starred.splice(index, 0, entry);
    if (this.removal?.entry.stationId === entry.stationId) this.removal = null;
  }

  remove(index) {
    if (!this.isFull) this.removal = { index, entry: this.starred.splice(index, 1)[0] };
  }

  async reply(index, how) {
    const call = this.opinet.reply(index, how);
    if (call) this.heard.add(call);
    if (call?.params.area) this.listTimes.add(call.askedAt);
    await settle();
    this.heard.keepOnly(this.app.book().stations);
  }

  /** One of the ten, or else of the favourites. */
  stationAt(index) {
    const ids = this.app.rankedIds() ?? this.app.favouriteIds();
    return this.opinet.station(ids[index % ids.length]);
  }

  open(index) {
    const ids = this.app.rankedIds() ?? [];
    if (ids.length > 0) this.app.actions.openStation(ids[index % ids.length]);
  }
}

const fuels = fc.constantFrom(...FUEL_TYPES);
const anyIndex = fc.nat(59);
const nothing = fc.constant(null);
const seldom = fc.constantFrom(false, false, true);
const replies = fc.constantFrom('rows', 'rows', 'rows', 'blank', 'blank', 'failed', 'timeout');
const action =
  (name) =>
  ({ app }) =>
    app.actions[name]();

/** By name: how often it happens, its argument, and what it does. */
const STEPS = {
  area: [
    5,
    fc.constantFrom('0116', '01', '0116', '01', '1009', '16', '07', '0702'),
    (drive, areaCode) => {
      drive.choose({ areaCode });
      drive.app.actions.chooseArea(findArea(areaCode));
    },
  ],
  fuel: [3, fuels, (drive, fuel) => (drive.choose({ fuel }), drive.app.actions.chooseFuel(fuel))],
  defaultFuel: [
    1,
    fc.option(fuels),
    (drive, defaultFuel) => {
      drive.choose({ defaultFuel, fuel: defaultFuel ?? drive.chosen.fuel });
      drive.app.actions.chooseDefaultFuel(defaultFuel);
    },
  ],
  refresh: [4, nothing, action('refreshList')],
  refreshFavourites: [2, nothing, action('refreshFavourites')],
  refreshStation: [1, nothing, action('refreshStation')],
  open: [4, anyIndex, (drive, index) => drive.open(index)],
  openFavourite: [
    2,
    anyIndex,
    ({ app, starred }, index) => {
      if (starred.length > 0) app.actions.openFavourite(starred[index % starred.length]);
    },
  ],
  close: [1, nothing, action('closeStation')],
  star: [
    5,
    anyIndex,
    (drive, index) => {
      if (index % 3 > 0) drive.open(index);
      const { stationId, fuel } = drive.app.session().activeStation ?? {};
      const held = drive.starred.findIndex((each) => each.stationId === stationId);
      if (held >= 0) drive.remove(held);
      else if (stationId) drive.insert({ stationId, fuel }, 0);
      return drive.app.actions.toggleStar();
    },
  ],
  delete: [
    2,
    anyIndex,
    (drive, index) => {
      const entry = drive.starred[index % drive.starred.length];
      if (!entry) return;
      drive.remove(drive.starred.indexOf(entry));
      return drive.app.actions.removeFavourite(entry.stationId);
    },
  ],
  undo: [
    2,
    nothing,
    (drive) => {
      if (drive.removal) drive.insert(drive.removal.entry, drive.removal.index);
      return drive.app.actions.undoRemoval();
    },
  ],
  reprice: [
    6,
    fc.tuple(anyIndex, fc.integer({ min: 1700, max: 2100 })),
    (drive, [index, won]) => Object.assign(drive.stationAt(index) ?? {}, { priceKrw: won }),
  ],
  slip: [
    3,
    fc.tuple(anyIndex, fc.constantFrom(181, 799, 17_980, 0, null)),
    (drive, [index, won]) => {
      const station = drive.stationAt(index);
      if (station) drive.opinet.slip(station, drive.chosen.fuel, won);
    },
  ],
  reply: [8, fc.tuple(anyIndex, replies), (drive, [index, how]) => drive.reply(index, how)],
  replyToAll: [
    12,
    anyIndex,
    async (drive, index) => {
      for (let left = 30; left > 0 && drive.opinet.open.length > 0; left--) {
        await drive.reply(index + left, index + left === 40 ? 'blank' : 'rows');
      }
    },
  ],
  overtake: [
    2,
    anyIndex,
    async (drive, index) => {
      // The list is asked for after the details and a change of price, and answered before them.
      drive.open(index);
      drive.app.actions.refreshFavourites();
      await settle();
      passMinutes(1);
      const station = drive.stationAt(index);
      if (station) station.priceKrw += 3;
      drive.app.actions.refreshList();
      await settle();
      await drive.reply(drive.opinet.open.length - 1, 'rows');
    },
  ],
  quota: [2, seldom, ({ opinet }, isSpent) => opinet.setQuotaSpent(isSpent)],
  clock: [
    3,
    fc.constantFrom(1, 1, 29, 29, 31, 31, 540, -1, -540),
    ({ heard }, minutes) => {
      passMinutes(minutes);
      if (minutes < 0) heard.isOrderKnown = false;
    },
  ],
  network: [2, seldom, (drive, isDown) => drive.app.actions.setOnline((drive.isOnline = !isDown))],
  disk: [1, seldom, (drive, isFull) => ((drive.wasFull ||= isFull), (drive.isFull = isFull))],
  tab: [2, seldom, ({ app }, isAway) => app.actions.setMapInFront(!isAway)],
  resume: [1, nothing, action('returnToForeground')],
  clearCache: [1, nothing, action('clearCache')],
  restart: [3, nothing, (drive) => drive.restart()],
};

function checkList({ app, opinet, chosen: { areaCode, fuel }, listTimes }) {
  expect(app.listKey()).toBe(areaCode ? `${areaCode}|${fuel}` : '');

  // Only the chosen list is being asked for, and a spinner turns only while a call is open.
  const live = opinet.open.filter(({ signal }) => !signal.aborted);
  const pending = [...app.stores.requests.getState().pending.keys()];
  expect(new Set(live.map(({ signal }) => signal)).size).toBe(pending.length);
  expect(pending.filter((key) => /^\d/.test(key) && key !== app.listKey())).toEqual([]);
  expect(live.filter(({ params }) => params.area).length).toBeLessThanOrEqual(3);

  // Every area has stations, so only an empty reply taken at its word could leave a list without.
  const untrue = [...app.book().lists.values()].filter(
    (list) =>
      list.stationIds.length === 0 ||
      list.stationIds.some((id) => !id.startsWith(list.areaCode) || !app.quote(id, list.fuel)) ||
      !listTimes.has(Date.parse(list.fetchedAt)),
  );
  expect(untrue).toEqual([]);
  const prices = app.topTen()?.items.map(({ priceKrw }) => priceKrw) ?? [];
  expect(prices).toEqual([...prices].sort((a, b) => a - b));
}

function checkFavourites({ app, disk, starred }) {
  const brief = (all) => all.map(({ stationId, fuel }) => `${stationId} ${fuel}`).join();
  const { entries, isDamaged } = decodeFavourites(disk.texts['favourites/2']);
  expect([brief(app.favourites().favourites), brief(entries.map(toFavourite)), isDamaged]).toEqual([
    brief(starred),
    brief(starred),
    false,
  ]);
}

/** Each place that shows a price, as [place, station, fuel, price]. */
function shownPrices(app) {
  const book = app.book();
  const { activeStation } = app.session();
  const rows = (place, items, { fuel }) =>
    items.map(({ station, priceKrw }) => [place, station.id, fuel, priceKrw]);
  const single = (place, id, fuel) => [place, id, fuel, app.quote(id, fuel)?.priceKrw];
  return [
    ...(app.topTen() ? rows('the ten', app.topTen().items, app.topTen()) : []),
    ...[...book.lists].flatMap(([key, list]) => rows(key, sortedRows(book, list), list)),
    ...(activeStation
      ? FUEL_TYPES.map((fuel) => single('sheet', activeStation.stationId, fuel))
      : []),
    ...app
      .favourites()
      .favourites.map(({ stationId, fuel }) => single('favourite', stationId, fuel)),
  ];
}

function checkPrices({ app, heard }) {
  heard.keepOnly(app.book().stations);
  const faults = shownPrices(app).flatMap(([place, id, fuel, priceKrw]) => {
    const quote = app.quote(id, fuel);
    const fault =
      (priceKrw !== quote?.priceKrw && 'differs from other places') ||
      (place === 'favourite' && !quote && 'erased') ||
      // Every station exists.
      (app.record(id).notFound && 'not found') ||
      heard.faultOf(id, fuel, quote);
    return fault ? `${place}: ${id} ${fuel} at ${priceKrw}: ${fault}` : [];
  });
  expect(faults).toEqual([]);
}

const steps = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, argument]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);

test('every place shows the newest valid price under its true time, and no favourite is lost', async () => {
  holdClock();
  const days = fc.array(steps, { maxLength: 100, size: 'max' });
  const play = async (savedCount, day) => {
    jest.setSystemTime(NOON);
    const drive = new Drive(savedCount);
    await drive.restart();
    for (const [name, argument] of day) {
      jest.setSystemTime(Date.now() + 1000);
      await STEPS[name][2](drive, argument);
      await settle();
      checkList(drive);
      checkFavourites(drive);
      checkPrices(drive);
    }
  };
  const numRuns = Number(process.env.RUNS ?? 100);
  await fc.assert(fc.asyncProperty(fc.constantFrom(0, 0, 3, 49), days, play), { numRuns });
});
