// Plays random days of driving against the stores. RUNS=n plays more, and SEED=n plays others.
import * as fc from 'fast-check';

import { createOpinetSource } from '@/api/opinet/opinetSource';
import { findArea } from '@/model/areas/areas';
import { FUEL_TYPES } from '@/model/fuel';

import { advanceMinutes, freezeDate, minute, NOON, settle } from './clock';
import { deferredOpinet } from './deferredOpinet';
import { diskWithFavourites } from './memoryDisk';
import { ReceivedReplies } from './receivedReplies';
import { launch } from './testApp';

/** An empty reply is repeated, and a sheet and the favourites may each ask, or contradict a list. */
const MAX_REPEATS = 4;

/** The app under test, beside a plain model of what the driver has chosen, saved and been sent. */
class Simulation {
  opinet = deferredOpinet();
  received = new ReceivedReplies();
  isOnline = true;
  isFull = false;
  saved = { areaCode: null, fuel: 'GASOLINE', defaultFuel: null };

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
    this.received.add({
      quotes,
      askedAt: Date.parse(minute(-60)),
      params: {},
      signal: { aborted: true },
    });
  }

  async restart() {
    // A restart loses the open calls, and whatever a full disk did not save.
    this.opinet.open.length = 0;
    if (this.wasFull) this.received.known.clear();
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
    jest.setSystemTime(Date.now() + 1);
    const call = this.opinet.reply(index, how);
    if (call) this.received.add(call);
    await settle();
  }

  /** The driver does nothing, and every call is answered. None may be asked over and over. */
  async rest() {
    const counts = new Map();
    while (this.opinet.open.length > 0) {
      const { params, signal } = this.opinet.open[0];
      const question = JSON.stringify(params);
      if (params.cnt !== 1 && !signal.aborted)
        counts.set(question, (counts.get(question) ?? 0) + 1);
      expect([question, (counts.get(question) ?? 0) <= MAX_REPEATS]).toEqual([question, true]);
      await this.reply(0, 'rows');
    }
    expect(this.app.stores.requests.getState().pending.size).toBe(0);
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
    ({ app }, index) => {
      const { favourites } = app.favourites();
      if (favourites.length > 0) app.actions.openFavourite(favourites[index % favourites.length]);
    },
  ],
  close: [1, nothing, action('closeStation')],
  star: [
    5,
    anyIndex,
    (sim, index) => {
      if (index % 3 > 0) sim.open(index);
      const { tapped } = sim.app.session().activeStation ?? {};
      const stationId = tapped?.station.id;
      const savedIndex = sim.starred.findIndex((each) => each.stationId === stationId);
      if (savedIndex >= 0) sim.remove(savedIndex);
      else if (stationId) sim.insert({ stationId, fuel: tapped.fuel }, 0);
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
  market: [
    3,
    fc.integer({ min: -60, max: 100 }),
    ({ opinet }, won) =>
      opinet.stations.forEach((each, index) => {
        each.priceKrw = Math.min(Math.max(each.priceKrw + won + (index % 7), 1700), 2300);
      }),
  ],
  lag: [2, fc.boolean(), ({ opinet }, isLagging) => opinet.setListsLagging(isLagging)],
  rest: [4, nothing, (sim) => sim.rest()],
  chooseAgain: [
    3,
    nothing,
    async (sim) => {
      const { app, opinet, received, chosen } = sim;
      if (!chosen.areaCode || !sim.isOnline || opinet.isQuotaSpent || !received.isOrderKnown)
        return;
      const choose = async () => (app.actions.chooseArea(findArea(chosen.areaCode)), settle());
      sim.choose({});
      await sim.rest();
      await choose();
      await sim.rest();
      // A list that can reload hides behind no caution, and then needs no further call.
      expect(app.cautions()).not.toContain('changed');
      await choose();
      expect(opinet.open).toEqual([]);
    },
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
  clearCache: [
    1,
    nothing,
    ({ app, received }) => (received.known.clear(), app.actions.clearCache()),
  ],
  restart: [3, nothing, (sim) => sim.restart()],
};

function checkList({ app, opinet, received, chosen: { areaCode, fuel } }) {
  expect(app.listKey()).toBe(areaCode ? `${areaCode}|${fuel}` : '');

  // Only the chosen list is being asked for, and a spinner turns only while a call is open.
  const live = opinet.open.filter(({ signal }) => !signal.aborted);
  const pending = [...app.stores.requests.getState().pending.keys()];
  expect(new Set(live.map(({ signal }) => signal)).size).toBe(pending.length);
  expect(pending.filter((key) => /^\d/.test(key) && key !== app.listKey())).toEqual([]);
  expect(live.filter(({ params }) => params.area).length).toBeLessThanOrEqual(3);

  const topTen = app.topTen();
  if (!topTen) return;
  const { fetchedAt } = app.list();
  expect([topTen.key, received.isOneRanking(topTen, fetchedAt)]).toEqual([app.listKey(), true]);
  const wrongRows = topTen.items.filter(({ station, priceKrw, caution, newPriceKrw }) => {
    const newer = received.newerThan(fetchedAt, station.id, fuel);
    if (caution === 'withdrawn') return false;
    if (caution !== 'changed') return newer.length > 0 && !newer.includes(priceKrw);
    const sent = received.pricesIn(received.all, station.id, fuel).map((each) => each.priceKrw);
    return newPriceKrw === priceKrw || !sent.includes(newPriceKrw);
  });
  expect(wrongRows).toEqual([]);
}

function checkFavourites({ app, disk, starred }) {
  const brief = (all) => all.map(({ stationId, fuel }) => `${stationId} ${fuel}`).join();
  const stored = JSON.parse(disk.texts['favourites/3']);
  expect([brief(app.favourites().favourites), brief(stored)]).toEqual([
    brief(starred),
    brief(starred),
  ]);
}

/** The sheet's tiles and the favourites show the newest valid price, under its true time. */
function checkPrices({ app, received }) {
  const { tapped } = app.session().activeStation ?? {};
  const { favourites } = app.favourites();
  const tiles = tapped ? FUEL_TYPES.map((fuel) => app.quote(tapped.station.id, fuel)) : [];
  const faults = [...tiles, ...favourites].flatMap((quote) => {
    const { station, fuel, priceKrw, fetchedAt, caution } = quote;
    const fault =
      // Every station exists.
      (caution === 'notFound' && 'not found') ||
      (favourites.includes(quote) && !priceKrw && 'erased') ||
      (priceKrw && !received.wasSent(quote) && 'not a valid price of that time') ||
      (received.newerThan(fetchedAt, station.id, fuel).length > 0 && 'not the newest');
    return fault ? `${station.id} ${fuel} at ${priceKrw}: ${fault}` : [];
  });
  expect(faults).toEqual([]);
}

const steps = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, argument]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);

test('every ten was once true, no newer price is hidden, no favourite is lost, and calls stop', async () => {
  freezeDate();
  const days = fc.array(steps, { maxLength: 100, size: 'max' });
  const play = async (savedCount, day) => {
    jest.setSystemTime(NOON);
    const sim = new Simulation(savedCount);
    await sim.restart();
    for (const [name, argument] of [...day, ['rest']]) {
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
