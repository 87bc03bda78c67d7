import { rankList } from '@/model/ranking';
import { isUnreported } from '@/model/stationRecord';

// What the first release stores. Never edit it: add a sample of each new format beside it.
import FORMAT_1 from '../fixtures/stored-format-1.json';
import { advanceMinutes, freezeDate, minute, NOON } from './clock';
import { memoryDisk } from './memoryDisk';
import { fakeOpinet, GURO, launched } from './testApp';

const [PREFS, FAVOURITES, PRICES] = ['prefs/1', 'favourites/1', 'prices/1'];
const IDS = ['T0000001', 'T0000002', 'T0000003'];
const CUT_SHORT = { [FAVOURITES]: FORMAT_1[FAVOURITES].slice(0, -40) };
/** The first favourite has a newer diesel price than Guro's saved list. */
const NEWER_FAVOURITE = {
  [FAVOURITES]: FORMAT_1[FAVOURITES].replace(
    '"GASOLINE","lastPriceKrw":1689',
    '"DIESEL","lastPriceKrw":1619',
  ).replace('T02:50', 'T02:55'),
};

const diskOf = (changes = {}) => memoryDisk({ ...FORMAT_1, ...changes });
const open = (disk = diskOf()) => launched(fakeOpinet().source, disk);
const edited = (key, from, to) => diskOf({ [key]: FORMAT_1[key].replace(from, to) });
const contentsOf = (app) => [app.prefs(), app.favourites().favourites, app.book()];

beforeEach(() => freezeDate());

test('format 1 opens whole, and only format 2 is left', async () => {
  const first = await open();
  for (const app of [first, await first.restart()]) {
    expect(app.prefs()).toMatchObject(JSON.parse(FORMAT_1[PREFS]));
    const favourites = app.favourites().favourites.map((favourite) => {
      const { station, notFound } = app.record(favourite.stationId);
      const quote = app.quote(station.id, favourite.fuel);
      const lastCheckedAt = quote?.fetchedAt;
      return {
        ...favourite,
        station,
        notFound,
        lastPriceKrw: quote?.priceKrw ?? null,
        lastCheckedAt,
      };
    });
    // The second has no price, so it has no time for one either.
    const stored = JSON.parse(FORMAT_1[FAVOURITES]);
    expect(favourites).toEqual(
      stored.map((each) => (each.lastPriceKrw ? each : { ...each, lastCheckedAt: undefined })),
    );
    expect(isUnreported(app.record(IDS[1]), 'PREMIUM')).toBe(true);

    const lists = [...app.book().lists].map(([key, { fetchedAt }]) => ({
      ...rankList(app.book(), key, NOON),
      fetchedAt,
    }));
    expect(lists).toMatchObject(JSON.parse(FORMAT_1[PRICES]));
    expect([app.listKey(), app.toast()]).toEqual(['0116|DIESEL', null]);
  }
  expect(Object.keys(first.disk.texts)).toEqual(first.disk.written);
  expect(first.disk.written.filter((key) => !key.includes('/2'))).toEqual([]);
});

test.each([
  ['GASOLINE', null],
  ['DIESEL', 'DIESEL'],
  ['PREMIUM', 'PREMIUM'],
])('a default fuel of %s becomes %s', async (fuel, defaultFuel) => {
  const app = await open(edited(PREFS, 'DIESEL', fuel));
  expect(app.prefs()).toMatchObject({ fuel, defaultFuel, recentAreas: [GURO] });
});

test('a station that had two prices keeps the newer, in its list too', async () => {
  const { items } = (await open(diskOf(NEWER_FAVOURITE))).topTen();
  expect(items.map(({ station, priceKrw }) => [station.id, priceKrw])).toEqual([
    [IDS[1], 1589],
    [IDS[0], 1619],
  ]);
});

test('a slip that format 1 stored is dropped, and its favourite stays', async () => {
  const app = await open(edited(FAVOURITES, '1689', '169'));
  expect([app.favouriteIds(), app.quote(IDS[0]), app.toast()]).toEqual([IDS, undefined, null]);
});

describe('a favourite that had no price', () => {
  test('does not hide its station from a newer saved list', async () => {
    expect((await open(edited(FAVOURITES, 'PREMIUM', 'DIESEL'))).rankedIds()).toEqual(
      IDS.slice(0, 2),
    );
  });

  test('is ranked by the next list that holds it', async () => {
    const opinet = fakeOpinet();
    Object.assign(opinet.stations[0], { id: IDS[1], prices: { PREMIUM: 1999 } });
    const app = await launched(opinet.source, diskOf());
    await app.run('chooseFuel', 'PREMIUM');
    expect(app.rankedIds()).toEqual([IDS[1]]);
  });
});

describe.each([
  ['intact', {}],
  ['with a newer favourite', NEWER_FAVOURITE],
  ['with damaged favourites', CUT_SHORT],
])('a migration of storage %s', (_, changes) => {
  /** A disk that takes that many writes and removals, and then none. */
  function failingAfter(count) {
    let left = count;
    return Object.assign(diskOf(changes), { isFull: () => left-- <= 0 });
  }

  test('loses nothing, at whichever write or removal it stops', async () => {
    const whole = await open(diskOf(changes));
    const stepCount = new Set(whole.disk.written).size + Object.keys(FORMAT_1).length;
    for (let count = 0; count < stepCount; count++) {
      const disk = failingAfter(count);
      expect(contentsOf(await open(disk))).toEqual(contentsOf(whole));
      expect(disk.texts).not.toEqual(whole.disk.texts);
      disk.isFull = () => false;
      expect(contentsOf(await open(disk))).toEqual(contentsOf(whole));
      expect(disk.texts).toEqual(whole.disk.texts);
    }
  });

  test('that is repeated undoes nothing that was done since', async () => {
    const opinet = fakeOpinet();
    Object.assign(opinet.stations[0], { id: IDS[0], prices: { DIESEL: 1650 } });
    const app = await launched(opinet.source, failingAfter(0));
    app.disk.isFull = () => false;
    await app.run('choosePriceUnit', 'symbol');
    await app.run('removeFavourite', IDS[1]);
    await app.choose('01');
    advanceMinutes(1);
    const next = await app.restart();
    expect([next.prefs(), next.favouriteIds()]).toEqual([app.prefs(), app.favouriteIds()]);
    expect(next.quote(IDS[0], 'DIESEL')).toMatchObject({ priceKrw: 1650, fetchedAt: minute(0) });
  });
});

test.each([PREFS, FAVOURITES])(
  '%s is kept while it cannot be read, and migrated once it can',
  async (unreadable) => {
    const disk = Object.assign(diskOf(), { isUnreadable: (key) => key === unreadable });
    const app = await launched(
      { ...fakeOpinet().source, topTen: () => Promise.reject(new Error()) },
      disk,
    );
    expect(disk.texts[unreadable]).toBe(FORMAT_1[unreadable]);
    disk.isUnreadable = () => false;
    const [next, whole] = [await app.restart(), await open()];
    expect(contentsOf(next)).toEqual(contentsOf(whole));
  },
);

test('copies that were set aside stay, and new damage is set aside and told once', async () => {
  const earlier = { 'favourites/1/damaged/1': 'junk', 'favourites/1/damaged/2': '' };
  const app = await open(diskOf({ ...earlier, ...CUT_SHORT }));
  expect([app.favouriteIds(), app.toast()]).toEqual([IDS.slice(0, 2), 'favourites.damaged']);
  await app.run('clearCache');
  expect((await app.restart()).toast()).toBeNull();
  expect(app.disk.texts).toMatchObject({
    ...earlier,
    'favourites/2/damaged/1': CUT_SHORT[FAVOURITES],
  });
});

test('Clear cache also removes prices that were not migrated yet', async () => {
  const app = await open(Object.assign(diskOf(), { isFull: () => true }));
  app.disk.isFull = () => false;
  app.actions.setMapInFront(false);
  await app.run('clearCache');
  expect([...(await app.restart()).book().lists.keys()]).toEqual([app.listKey()]);
});

test.each([
  ['an impossible price', '1549', '0'],
  ['a point outside Korea', '34.8118', '3.8118'],
])('a list with %s is dropped alone', async (_, from, to) => {
  const app = await open(edited(PRICES, from, to));
  expect([...app.book().lists.keys()]).toEqual(['0116|PREMIUM', '0116|DIESEL']);
});
