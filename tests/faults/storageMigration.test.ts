// What each release stores. Never edit these: add a sample of each new format beside them.
import FORMAT_1 from '../fixtures/stored-format-1.json';
import FORMAT_2 from '../fixtures/stored-format-2.json';
import { advanceMinutes, freezeDate, minute } from './clock';
import { memoryDisk } from './memoryDisk';
import { fakeOpinet, GURO, launched } from './testApp';

const IDS = ['T0000001', 'T0000002', 'T0000003'];

const open = (disk) => launched(fakeOpinet().source, disk);
const edited = (texts, key, from, to) => ({ ...texts, [key]: texts[key].replace(from, to) });
const openFormat1 = (...edit) => open(memoryDisk(edited(FORMAT_1, ...edit)));
const contentsOf = (app) => [app.prefs(), app.favourites().favourites, app.book()];
const oldKeysOf = ({ disk }) =>
  Object.keys(disk.texts).filter((key) => !/^(prefs|backoff)\/2|\/3/.test(key));

beforeEach(() => freezeDate());

test('format 1 opens whole, and none of it is left', async () => {
  const first = await open(memoryDisk(FORMAT_1));
  for (const app of [first, await first.restart()]) {
    expect(app.prefs()).toMatchObject(JSON.parse(FORMAT_1['prefs/1']));
    const favourites = app.favourites().favourites.map((favourite) => ({
      ...favourite,
      lastPriceKrw: favourite.priceKrw,
      lastCheckedAt: favourite.fetchedAt,
      notFound: favourite.caution === 'notFound',
    }));
    expect(favourites).toMatchObject(JSON.parse(FORMAT_1['favourites/1']));
    expect(app.favourite(IDS[1]).caution).toBe('withdrawn');

    const lists = [...app.book().lists].map(([key, list]) => {
      return { ...list, key, items: list.rows.map((row, index) => ({ ...row, rank: index + 1 })) };
    });
    expect(lists).toMatchObject(JSON.parse(FORMAT_1['prices/1']));
    expect([app.listKey(), app.toast(), oldKeysOf(app)]).toEqual(['0116|DIESEL', null, []]);
  }
});

test('format 2 opens whole, and none of its lists or favourites is left', async () => {
  const first = await open(memoryDisk(FORMAT_2));
  for (const app of [first, await first.restart()]) {
    expect(app.prefs()).toEqual(JSON.parse(FORMAT_2['prefs/2']));
    expect(app.stores.requests.getState().backoff).toEqual(JSON.parse(FORMAT_2['backoff/2']));
    const entries = JSON.parse(FORMAT_2['favourites/2']);
    expect(app.favourites().favourites).toMatchObject(
      entries.map(({ fuel, createdAt, record }) => ({ fuel, createdAt, station: record.station })),
    );
    expect(app.favourites().favourites).toMatchObject([
      { priceKrw: 1689, fetchedAt: minute(-5), caution: null },
      { priceKrw: null, caution: 'withdrawn' },
      { priceKrw: 1549, fetchedAt: '2026-12-20T01:00:00.000Z', caution: 'notFound' },
    ]);
    expect([...app.book().lists.keys()]).toEqual(['07|DIESEL', '0116|PREMIUM', '0116|DIESEL']);
    expect([app.prices(), app.list().fetchedAt]).toEqual([[1589, 1599], minute(-10)]);
    expect(app.detail(IDS[0])).toMatchObject({
      phone: '02-000-0000',
      facilities: ['carWash', 'shop'],
      prices: { DIESEL: { priceKrw: 1599, reportedAt: minute(-8) }, PREMIUM: null },
    });
    expect([app.toast(), oldKeysOf(app)]).toEqual([null, []]);
  }
});

describe('in format 1', () => {
  test.each([
    ['GASOLINE', null],
    ['DIESEL', 'DIESEL'],
    ['PREMIUM', 'PREMIUM'],
  ])('a default fuel of %s becomes %s', async (fuel, defaultFuel) => {
    const app = await openFormat1('prefs/1', 'DIESEL', fuel);
    expect(app.prefs()).toMatchObject({ fuel, defaultFuel, recentAreas: [GURO] });
  });

  test('a slip is dropped, and its favourite stays', async () => {
    const app = await openFormat1('favourites/1', '1689', '169');
    expect([app.favouriteIds(), app.favourite(IDS[0]).priceKrw, app.toast()]).toEqual([
      IDS,
      null,
      null,
    ]);
  });

  test('a favourite that had no price takes that of a newer saved list', async () => {
    const app = await openFormat1('favourites/1', 'PREMIUM', 'DIESEL');
    expect(app.favourite(IDS[1])).toMatchObject({ priceKrw: 1589, caution: null });
  });

  test.each([
    ['an impossible price', '1549', '0'],
    ['a point outside Korea', '34.8118', '3.8118'],
  ])('a list with %s is dropped alone', async (_, from, to) => {
    const app = await openFormat1('prices/1', from, to);
    expect([...app.book().lists.keys()]).toEqual(['0116|PREMIUM', '0116|DIESEL']);
  });
});

describe.each([
  [1, FORMAT_1],
  [2, FORMAT_2],
])('a migration from format %d', (format, intact) => {
  const favouritesKey = `favourites/${format}`;
  const damaged = { ...intact, [favouritesKey]: intact[favouritesKey].slice(0, -40) };

  describe.each([
    ['intact', intact],
    ['with damaged favourites', damaged],
  ])('%s', (_, texts) => {
    /** A disk that takes that many writes and removals, and then none. */
    function failingAfter(count) {
      let left = count;
      return Object.assign(memoryDisk(texts), { isFull: () => left-- <= 0 });
    }

    test('loses nothing, at whichever write or removal it stops', async () => {
      const whole = await open(memoryDisk(texts));
      const removed = Object.keys(texts).filter((key) => !(key in whole.disk.texts));
      for (let count = 0; count < whole.disk.written.length + removed.length; count++) {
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
      // The old keys cannot be removed, so the next start finds them again.
      app.disk.isFull = (key) => key in texts && key !== 'prefs/2';
      await app.run('choosePriceUnit', 'symbol');
      await app.run('removeFavourite', IDS[1]);
      await app.choose('01');
      advanceMinutes(1);
      const next = await app.restart();
      expect([next.prefs(), next.favouriteIds()]).toEqual([app.prefs(), app.favouriteIds()]);
      expect(next.quote(IDS[0], 'DIESEL')).toMatchObject({ priceKrw: 1650, fetchedAt: minute(0) });
    });
  });

  test.each(Object.keys(intact))(
    'keeps %s while it cannot be read, and then opens it',
    async (unreadable) => {
      const disk = Object.assign(memoryDisk(intact), { isUnreadable: (key) => key === unreadable });
      const app = await launched(
        { ...fakeOpinet().source, topTen: () => Promise.reject(new Error()) },
        disk,
      );
      if (unreadable !== 'backoff/2') expect(disk.texts[unreadable]).toBe(intact[unreadable]);
      disk.isUnreadable = () => false;
      expect(contentsOf(await app.restart())).toEqual(contentsOf(await open(memoryDisk(intact))));
    },
  );

  test('keeps copies that were set aside, and sets new damage aside and tells it once', async () => {
    const earlier = { [`${favouritesKey}/damaged/1`]: 'junk', [`${favouritesKey}/damaged/2`]: '' };
    const app = await open(memoryDisk({ ...damaged, ...earlier }));
    expect([app.favouriteIds(), app.toast()]).toEqual([IDS.slice(0, 2), 'favourites.damaged']);
    await app.run('clearCache');
    expect((await app.restart()).toast()).toBeNull();
    expect(app.disk.texts).toMatchObject({
      ...earlier,
      'favourites/3/damaged/1': damaged[favouritesKey],
    });
  });

  test('leaves no price behind after Clear cache', async () => {
    const app = await open(Object.assign(memoryDisk(intact), { isFull: () => true }));
    app.disk.isFull = () => false;
    app.actions.setMapInFront(false);
    await app.run('clearCache');
    advanceMinutes(60);
    expect([...(await app.restart()).book().lists.keys()]).toEqual([app.listKey()]);
  });
});
