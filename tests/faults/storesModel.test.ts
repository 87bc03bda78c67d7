// Plays random days of driving against the stores. RUNS=n plays more, and SEED=n plays others.
import * as fc from 'fast-check';

import { createOpinetSource } from '@/api/opinet/opinetSource';
import { findArea } from '@/model/areas/areas';
import { favouriteFrom } from '@/model/favourite';
import { FUEL_TYPES } from '@/model/fuel';
import { sightingOfRow } from '@/model/ranking';
import * as choices from '@/store/choices';
import { changeNetwork, returnToForeground } from '@/store/lifecycle';
import { decodeFavourites, encodeFavourites } from '@/store/storage/favouritesFormat';

import { holdClock, NOON, numbered, passMinutes, settle, sighting } from './builders';
import { heldOpinet } from './heldOpinet';
import { launch, memoryDisk } from './phone';

/** The stores under test, beside a plain model of what the driver has chosen and saved. */
class Drive {
  opinet = heldOpinet();
  disk = memoryDisk();
  isOnline = true;
  isFull = false;
  saved = { areaCode: null, fuel: 'GASOLINE' };
  removal = null;

  constructor(savedCount) {
    this.starred = numbered(savedCount, 'OLD').map((id) => ({ id, fuel: 'DIESEL' }));
    const favourites = this.starred.map(({ id, fuel }) =>
      favouriteFrom(sighting(id, null, new Date(0).toISOString(), fuel), NOON),
    );
    this.disk.texts['favourites/1'] = encodeFavourites(favourites);
    this.disk.isFull = () => this.isFull;
  }

  async restart() {
    // The old run's calls die with it.
    this.opinet.open.length = 0;
    this.phone = launch(createOpinetSource(this.opinet.call), this.disk);
    changeNetwork(this.phone.stores, this.isOnline);
    Object.assign(this, { chosen: { ...this.saved }, changed: {}, mapFuel: null, removal: null });
    this.lastSeen = new Map();
    await this.phone.started;
  }

  async choose(change, saving) {
    Object.assign(this.chosen, change);
    Object.assign(this.changed, change);
    if (!this.isFull) Object.assign(this.saved, this.changed);
    expect(await saving).toBe(!this.isFull);
  }

  async add(entry, place, adding) {
    let kind = this.isFull ? 'notSaved' : 'added';
    if (this.starred.length === 50) kind = 'full';
    if (this.starred.some(({ id }) => id === entry.id)) kind = 'unchanged';
    if (kind === 'added') this.starred.splice(place, 0, entry);
    expect((await adding).kind).toBe(kind);
  }

  async remove(place, removing) {
    const outcome = await removing;
    expect(outcome.kind).toBe(this.isFull ? 'notSaved' : 'removed');
    if (!this.isFull) this.removal = { outcome, place, entry: this.starred.splice(place, 1)[0] };
  }

  row(index) {
    const list = this.phone.shown();
    const row = list?.items[index % list.items.length];
    return row && sightingOfRow(list, row);
  }
}

const fuels = fc.constantFrom(...FUEL_TYPES);
const anyIndex = fc.nat(59);
const nothing = fc.constant(null);
const seldom = fc.constantFrom(false, false, true);
const replies = fc.constantFrom(...Array(4).fill('rows'), 'failed', 'timeout');

/** By name: how often it happens, its argument, and what it does. */
const STEPS = {
  area: [
    4,
    fc.constantFrom('0116', '1009', '01', '16', '07'),
    (drive, areaCode) =>
      drive.choose({ areaCode }, choices.chooseArea(drive.phone.stores, findArea(areaCode))),
  ],
  fuel: [3, fuels, (drive, fuel) => choices.chooseFuel(drive.phone.stores, (drive.mapFuel = fuel))],
  defaultFuel: [
    1,
    fuels,
    (drive, fuel) => {
      drive.mapFuel = null;
      return drive.choose({ fuel }, choices.chooseDefaultFuel(drive.phone.stores, fuel));
    },
  ],
  refresh: [2, nothing, ({ phone }) => void phone.list().refresh()],
  refreshFavourites: [2, nothing, ({ phone }) => void phone.stars().refresh()],
  open: [
    3,
    anyIndex,
    (drive, index) => drive.row(index) && choices.openStation(drive.phone.stores, drive.row(index)),
  ],
  star: [
    6,
    anyIndex,
    (drive, index) => {
      const row = drive.row(index);
      if (!row) return;
      const place = drive.starred.findIndex(({ id }) => id === row.station.id);
      const toggling = drive.phone.stars().toggle(row);
      const entry = { id: row.station.id, fuel: row.quote.fuel };
      return place < 0 ? drive.add(entry, 0, toggling) : drive.remove(place, toggling);
    },
  ],
  delete: [
    2,
    anyIndex,
    (drive, index) => {
      const place = index % drive.starred.length;
      const entry = drive.starred[place];
      return entry && drive.remove(place, drive.phone.stars().remove(entry.id));
    },
  ],
  undo: [
    2,
    nothing,
    (drive) => {
      const { entry, place, outcome } = drive.removal ?? {};
      return entry && drive.add(entry, place, drive.phone.stars().restore(outcome));
    },
  ],
  reply: [6, fc.tuple(anyIndex, replies), ({ opinet }, [index, how]) => opinet.reply(index, how)],
  replyToAll: [
    8,
    anyIndex,
    async ({ opinet }, index) => {
      for (let left = 30; left > 0 && opinet.reply(index + left, 'rows'); left--) await settle();
    },
  ],
  overtake: [
    2,
    nothing,
    async ({ phone, opinet }) => {
      // The list is asked for after the favourites, and answered before them.
      void phone.stars().refresh();
      await settle();
      passMinutes(1);
      void phone.list().refresh();
      await settle();
      opinet.reply(opinet.open.length - 1, 'rows');
    },
  ],
  quota: [
    2,
    seldom,
    ({ opinet }, isSpent) => {
      // A refusal that ends between an empty reply and its control call cannot be told from the truth.
      if (isSpent || opinet.open.length === 0) opinet.isSpent = isSpent;
    },
  ],
  clock: [
    3,
    fc.constantFrom(1, 29, 31, 540, -1, -45, -540),
    (drive, minutes) => {
      passMinutes(minutes);
      // Once the clock is put back, the order of times says nothing.
      if (minutes < 0) drive.wasPutBack = true;
    },
  ],
  network: [
    2,
    seldom,
    (drive, isDown) => changeNetwork(drive.phone.stores, (drive.isOnline = !isDown)),
  ],
  disk: [2, seldom, (drive, isFull) => (drive.isFull = isFull)],
  tab: [2, seldom, ({ phone }, isAway) => phone.stores.session.setState({ isMapInFront: !isAway })],
  resume: [1, nothing, ({ phone }) => returnToForeground(phone.stores)],
  clearCache: [1, nothing, ({ phone }) => choices.clearSavedPrices(phone.stores)],
  restart: [2, nothing, (drive) => drive.restart()],
};

function checkList({ phone, opinet, chosen, mapFuel, isOnline }) {
  const { areaCode } = chosen;
  const fuel = mapFuel ?? chosen.fuel;
  expect(phone.list().query).toEqual(areaCode && { areaCode, fuel });
  if (isOnline) expect(phone.trouble()).not.toBe('offline');

  // Only the chosen list is being asked for, and the spinner turns only while it is.
  const waiting = opinet.open.filter(({ signal }) => signal && !signal.aborted);
  expect(waiting.length > 0).toBe(phone.list().request !== null);
  expect(waiting.length).toBeLessThanOrEqual(3);

  const list = phone.shown();
  if (!list) return;
  const sources = list.items.map(({ station, priceKrw }) => opinet.sourceOf(station, priceKrw));
  expect(sources).toHaveLength(10);
  expect(sources.filter((each) => each.fuel !== fuel || !each.isIn(areaCode))).toEqual([]);
  // A merged list is as old as its oldest part, which may have no row among the ten.
  const isMerged = areaCode === '07';
  const age = Math.min(...sources.map(({ askedAt }) => askedAt)) - Date.parse(list.fetchedAt);
  expect(isMerged ? Math.min(age, 0) : age).toBe(0);
}

function checkFavourites({ phone, opinet, disk, starred, lastSeen, wasPutBack }) {
  const { favourites } = phone.stars();
  const brief = (all) => all.map(({ stationId, fuel }) => `${stationId} ${fuel}`).join();
  const expected = starred.map(({ id, fuel }) => `${id} ${fuel}`).join();
  expect(brief(favourites)).toBe(expected);
  expect(brief(decodeFavourites(disk.texts['favourites/1']))).toBe(expected);

  // Every station exists, so only a refusal taken at its word could make one "Not found".
  expect(favourites.filter(({ notFound }) => notFound)).toEqual([]);
  const untrue = favourites.filter(({ station, fuel, lastPriceKrw, lastCheckedAt }) => {
    if (lastPriceKrw === null) return false;
    const source = opinet.sourceOf(station, lastPriceKrw);
    const lateBy = Date.parse(lastCheckedAt) - source.askedAt;
    return source.fuel !== fuel || lateBy > 0 || (lateBy < 0 && !source.isIn('07'));
  });
  expect(untrue).toEqual([]);

  const setBack = favourites.filter((each) => each.lastCheckedAt < lastSeen.get(each.stationId));
  if (!wasPutBack) expect(setBack).toEqual([]);
  lastSeen.clear();
  for (const { stationId, lastCheckedAt } of favourites) lastSeen.set(stationId, lastCheckedAt);
}

const steps = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight, argument]]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), argument),
  })),
);

test('prices belong to the area and fuel shown, times are true, and no favourite is lost', async () => {
  holdClock();
  const days = fc.array(steps, { maxLength: 80, size: 'max' });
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
    }
  };
  const numRuns = Number(process.env.RUNS ?? 100);
  await fc.assert(fc.asyncProperty(fc.constantFrom(0, 0, 2, 49), days, play), { numRuns });
});
