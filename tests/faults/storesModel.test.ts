// Plays random days of driving against the stores. RUNS=n plays more, and SEED=n plays others.
import * as fc from 'fast-check';

import { createOpinetSource } from '@/api/opinet/opinetSource';
import { findArea } from '@/model/areas/areas';
import { FUEL_TYPES } from '@/model/fuel';
import { sortedRows } from '@/model/priceBook';
import { decodeFavourites, toFavourite } from '@/store/storage/favouritesFormat';

import { advanceMinutes, freezeDate, minute, NOON, settle } from './clock';
import { deferredOpinet } from './deferredOpinet';
import { diskWithFavourites } from './memoryDisk';
import { ReceivedPrices } from './receivedPrices';
import { launch } from './testApp';

/** The app under test, beside a plain model of what the driver has chosen, saved and been sent. */
class Simulation {
  opinet = deferredOpinet();
  received = new ReceivedPrices();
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
    this.received.add({ quotes, askedAt: Date.parse(minute(-60)), params: {}, signal: {} });
  }

  async restart() {
    // A restart loses the open calls, and whatever a full disk did not save.
    this.opinet.open.length = 0;
    if (this.wasFull) this.received.newest.clear();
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
    if (call) this.received.add(call);
    if (call?.params.area) this.listTimes.add(call.askedAt);
    await settle();
    this.received.keepOnly(this.app.book().stations);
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
const sometimes = fc.constantFrom(false, false, true);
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
    (sim, areaCode) => {
      sim.choose({ areaCode });
      sim.app.actions.chooseArea(findArea(areaCode));
    },
  ],
  fuel: [3, fuels, (sim, fuel) => (sim.choose({ fuel }), sim.app.actions.chooseFuel(fuel))],
  defaultFuel: [
    1,
    fc.option(fuels),
    (sim, defaultFuel) => {
      sim.choose({ defaultFuel, fuel: defaultFuel ?? sim.chosen.fuel });
      sim.app.actions.chooseDefaultFuel(defaultFuel);
    },
  ],
  refresh: [4, nothing, action('refreshList')],
  refreshFavourites: [2, nothing, action('refreshFavourites')],
  refreshStation: [1, nothing, action('refreshStation')],
  open: [4, anyIndex, (sim, index) => sim.open(index)],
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
    (sim, index) => {
      if (index % 3 > 0) sim.open(index);
      const { stationId, fuel } = sim.app.session().activeStation ?? {};
      const savedIndex = sim.starred.findIndex((each) => each.stationId === stationId);
      if (savedIndex >= 0) sim.remove(savedIndex);
      else if (stationId) sim.insert({ stationId, fuel }, 0);
      return sim.app.actions.toggleStar();
    },
  ],
  delete: [
    2,
    anyIndex,
    (sim, index) => {
      const entry = sim.starred[index % sim.starred.length];
      if (!entry) return;
      sim.remove(sim.starred.indexOf(entry));
      return sim.app.actions.removeFavourite(entry.stationId);
    },
  ],
  undo: [
    2,
    nothing,
    (sim) => {
      if (sim.removal) sim.insert(sim.removal.entry, sim.removal.index);
      return sim.app.actions.undoRemoval();
    },
  ],
  reprice: [
    6,
    fc.tuple(anyIndex, fc.integer({ min: 1700, max: 2100 })),
    (sim, [index, won]) => Object.assign(sim.stationAt(index) ?? {}, { priceKrw: won }),
  ],
  typo: [
    3,
    fc.tuple(anyIndex, fc.constantFrom(181, 799, 17_980, 0, null)),
    (sim, [index, won]) => {
      const station = sim.stationAt(index);
      if (station) sim.opinet.typo(station, sim.chosen.fuel, won);
    },
  ],
  reply: [8, fc.tuple(anyIndex, replies), (sim, [index, how]) => sim.reply(index, how)],
  replyToAll: [
    12,
    anyIndex,
    async (sim, index) => {
      for (let left = 30; left > 0 && sim.opinet.open.length > 0; left--) {
        await sim.reply(index + left, index + left === 40 ? 'blank' : 'rows');
      }
    },
  ],
  overtake: [
    2,
    anyIndex,
    async (sim, index) => {
      // The list is asked for after the details and a change of price, and answered before them.
      sim.open(index);
      sim.app.actions.refreshFavourites();
      await settle();
      advanceMinutes(1);
      const station = sim.stationAt(index);
      if (station) station.priceKrw += 3;
      sim.app.actions.refreshList();
      await settle();
      await sim.reply(sim.opinet.open.length - 1, 'rows');
    },
  ],
  quota: [2, sometimes, ({ opinet }, isSpent) => opinet.setQuotaSpent(isSpent)],
  clock: [
    3,
    fc.constantFrom(1, 1, 29, 29, 31, 31, 540, -1, -540),
    ({ received }, minutes) => {
      advanceMinutes(minutes);
      if (minutes < 0) received.isOrderKnown = false;
    },
  ],
  network: [2, sometimes, (sim, isDown) => sim.app.actions.setOnline((sim.isOnline = !isDown))],
  disk: [1, sometimes, (sim, isFull) => ((sim.wasFull ||= isFull), (sim.isFull = isFull))],
  tab: [2, sometimes, ({ app }, isAway) => app.actions.setMapInFront(!isAway)],
  resume: [1, nothing, action('returnToForeground')],
  clearCache: [1, nothing, action('clearCache')],
  restart: [3, nothing, (sim) => sim.restart()],
};

function checkList({ app, opinet, chosen: { areaCode, fuel }, listTimes }) {
  expect(app.listKey()).toBe(areaCode ? `${areaCode}|${fuel}` : '');

  // Only the chosen list is being asked for, and a spinner turns only while a call is open.
  const live = opinet.open.filter(({ signal }) => !signal.aborted);
  const pending = [...app.stores.requests.getState().pending.keys()];
  expect(new Set(live.map(({ signal }) => signal)).size).toBe(pending.length);
  expect(pending.filter((key) => /^\d/.test(key) && key !== app.listKey())).toEqual([]);
  expect(live.filter(({ params }) => params.area).length).toBeLessThanOrEqual(3);

  // Every area has stations, so an empty list means that a false empty reply was believed.
  const wrongLists = [...app.book().lists.values()].filter(
    (list) =>
      list.stationIds.length === 0 ||
      list.stationIds.some((id) => !id.startsWith(list.areaCode) || !app.quote(id, list.fuel)) ||
      !listTimes.has(Date.parse(list.fetchedAt)),
  );
  expect(wrongLists).toEqual([]);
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

function checkPrices({ app, received }) {
  received.keepOnly(app.book().stations);
  const faults = shownPrices(app).flatMap(([place, id, fuel, priceKrw]) => {
    const quote = app.quote(id, fuel);
    const fault =
      (priceKrw !== quote?.priceKrw && 'differs from other places') ||
      (place === 'favourite' && !quote && 'erased') ||
      // Every station exists.
      (app.record(id).notFound && 'not found') ||
      received.problemWith(id, fuel, quote);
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
  freezeDate();
  const days = fc.array(steps, { maxLength: 100, size: 'max' });
  const play = async (savedCount, day) => {
    jest.setSystemTime(NOON);
    const sim = new Simulation(savedCount);
    await sim.restart();
    for (const [name, argument] of day) {
      jest.setSystemTime(Date.now() + 1000);
      await STEPS[name][2](sim, argument);
      await settle();
      checkList(sim);
      checkFavourites(sim);
      checkPrices(sim);
    }
  };
  const numRuns = Number(process.env.RUNS ?? 100);
  await fc.assert(fc.asyncProperty(fc.constantFrom(0, 0, 3, 49), days, play), { numRuns });
});
