// What the driver is told when prices change between one reply and the next, over loopback HTTP.
import { REGIONS } from '@/model/areas/areas';
import { lowestTrustedPrice } from '@/model/ranking';
import { FAVOURITES_REQUEST } from '@/store/selectors';

import { advanceMinutes, freezeDate, minute } from './clock';
import { loopbackOpinet } from './loopback';
import { listIn } from './ranked';
import { GURO, HAEUNDAE, launched } from './testApp';

const opinet = loopbackOpinet();
const { within, served, cheapestIn } = opinet;
const FIRST = 'T0116000';
const DAY = 24 * 60;
let app;

const raiseAll = (won) =>
  opinet.server.stations.forEach(({ prices }) =>
    Object.keys(prices).forEach((code) => (prices[code] += won)),
  );

/** What the action asks for, a minute after the last. */
async function callsOf(action) {
  advanceMinutes(1);
  opinet.takeCalls();
  await action();
  return opinet.takeCalls();
}

const choose = (code) => callsOf(() => app.choose(code));
const run = (...action) => callsOf(() => app.run(...action));

// Guro has Seoul's cheapest: gasoline from 1,819 and diesel from 1,719.
beforeEach(async () => {
  freezeDate();
  within('01').forEach(({ prices }) => (prices.B027 += 300));
  within(GURO).forEach((each, index) => (each.prices = { B027: 1819 + index, D047: 1719 + index }));
  app = await launched(opinet.source);
});

describe('a saved list', () => {
  test.each(REGIONS.map(({ code }) => code))(
    "of region %s is yesterday's ten offline, whatever a district has said since",
    async (region) => {
      await app.choose(region);
      const [ids, prices] = [app.rankedIds(), app.prices()];
      advanceMinutes(DAY);
      raiseAll(100);
      await app.choose(served(ids[0]).district);
      app.actions.setOnline(false);
      await app.choose(region);

      // Sejong's region and district are one list.
      if (region === '19') return expect(app.prices()[0]).toBe(prices[0] + 100);
      expect([app.rankedIds(), app.prices(), app.list().fetchedAt]).toEqual([
        ids,
        prices,
        minute(0),
      ]);
      expect(app.topTen().items[0]).toMatchObject({
        caution: 'changed',
        newPriceKrw: prices[0] + 100,
      });
    },
  );

  test('reloads once when a detail shows that the market has moved', async () => {
    await app.choose('11');
    raiseAll(100);
    const [first, second] = app.rankedIds();
    expect(await run('openStation', first)).toEqual([first, '11']);
    expect([app.rankedIds(), app.cautions()]).toEqual([cheapestIn('11'), Array(10).fill(null)]);
    expect(await run('openStation', second)).toEqual([second]);
  });

  test.each([1700, 1500])(
    'of a region reloads when a district shows a station at %d',
    async (won) => {
      await app.choose('01');
      const dearest = within(GURO).at(-1);
      dearest.prices.B027 = 2300;
      await run('refreshList');
      dearest.prices.B027 = won;
      await choose(GURO);
      expect([await choose('01'), app.rankedIds()[0]]).toEqual([['01'], dearest.id]);
    },
  );

  test('of a district reloads when its region no longer holds its first', async () => {
    await app.choose(GURO);
    served(FIRST).prices.B027 = 1999;
    await choose('01');
    expect([await choose(GURO), app.rankedIds()]).toEqual([[GURO], cheapestIn(GURO)]);
  });

  test('of South Jeolla takes in a refreshed district with no call', async () => {
    await app.choose('07');
    await choose('0702');
    const dearest = within('0702').sort((a, b) => a.prices.B027 - b.prices.B027)[13];
    dearest.prices.B027 = 1590;
    await run('refreshList');
    expect([await choose('07'), app.rankedIds()[0], app.list().fetchedAt]).toEqual([
      [],
      dearest.id,
      minute(0),
    ]);
  });

  test('that lags behind the details is asked for once, and is not chased', async () => {
    await app.choose(GURO);
    served(FIRST).detail = { OIL_PRICE: [{ PRODCD: 'B027', PRICE: 1919 }] };
    // Each reply takes a while.
    opinet.server.fault = () => void advanceMinutes(0.01);
    expect(await run('openStation', FIRST)).toEqual([FIRST, GURO]);
    expect([await run('returnToForeground'), await run('closeStation')]).toEqual([[], []]);
  });
});

describe('an unusual price', () => {
  const sell = (product, prices) => {
    opinet.server.stations = [...within(GURO).slice(0, prices.length), ...within('0113')];
    prices.forEach((won, index) => (within(GURO)[index].prices[product] = won));
  };

  test.each([[[1410, 1795, 1799, 1999, 2099]], [[1047, 1829]]])(
    'first of %j is marked, and not advertised',
    async (prices) => {
      sell('B027', prices);
      await app.choose(GURO);
      expect(app.cautions()).toEqual(prices.map((_, index) => (index ? null : 'unusual')));
      expect(lowestTrustedPrice(app.book(), app.list(), Date.now())).toBe(prices[1]);
    },
  );

  test("is marked in a district of one station, while its region's list doubts it", async () => {
    sell('B027', [1410]);
    await app.choose('01');
    await choose(GURO);
    expect(app.cautions()).toEqual(['unusual']);
    expect(lowestTrustedPrice(app.book(), listIn(app.book()), Date.now())).toBeNull();
  });

  test('that its detail rejects leaves the list whole after a restart', async () => {
    sell('B034', [847, 1829]);
    await app.run('chooseFuel', 'PREMIUM');
    await app.choose(GURO);
    await run('openStation', FIRST);
    opinet.server.fault = 'drop';
    app = await app.restart();
    expect([app.prices(), app.cautions()]).toEqual([
      [847, 1829],
      ['unusual', null],
    ]);
  });
});

describe('a favourite', () => {
  async function refreshedAt(prices) {
    served(FIRST).prices = prices;
    await run('refreshFavourites');
    const { priceKrw, caution } = app.favourite(FIRST);
    return [priceKrw, caution];
  }

  beforeEach(async () => {
    served(FIRST).prices.B027 = 1889;
    await app.choose(GURO);
    await app.toggleStar(FIRST);
    await app.choose(HAEUNDAE);
    app.actions.setMapInFront(false);
    await app.run('clearCache');
  });

  test.each([
    ['beside its diesel', { D047: 1800 }],
    ['beside its last price', {}],
  ])('is marked at 1,189 %s, until its price changes', async (_, others) => {
    expect(await refreshedAt({ B027: 1189, ...others })).toEqual([1189, 'unusual']);
    await app.run('clearCache');
    app = await app.restart();
    expect([app.favourite(FIRST).caution, app.quote(FIRST).caution]).toEqual([
      'unusual',
      'unusual',
    ]);
    expect(await refreshedAt({ B027: 1189, ...others })).toEqual([1189, 'unusual']);
    expect(await refreshedAt({ B027: 1889, ...others })).toEqual([1889, null]);
  });

  test('takes the correction of a price that was typed too high', async () => {
    expect(await refreshedAt({ B027: 4964 })).toEqual([4964, null]);
    expect((await refreshedAt({ B027: 1964 }))[0]).toBe(1964);
    await choose(GURO);
    await run('refreshFavourites');
    expect(app.favourite(FIRST).priceKrw).toBe(1964);
  });

  test.each(['error', 'drop'])(
    'whose detail always fails (%s) holds back no other',
    async (fault) => {
      await choose(GURO);
      const others = app.rankedIds().slice(0, 3);
      for (const id of others) await app.toggleStar(id);
      opinet.server.fault = (call) => (call.searchParams.get('id') === FIRST ? fault : null);
      for (let pull = 0; pull < 2; pull++) {
        expect((await run('refreshFavourites')).sort()).toEqual([FIRST, ...others].sort());
        expect(app.favourite(others[0]).fetchedAt).toBe(new Date().toISOString());
      }
      expect([app.error(FAVOURITES_REQUEST), app.stores.requests.getState().backoff]).toEqual([
        'partial',
        null,
      ]);
    },
  );
});

describe('a detail', () => {
  beforeEach(async () => {
    await app.choose(GURO);
    await run('openStation', FIRST);
    app.actions.closeStation();
  });

  test('of a month ago does not make a fresh list\'s price an "Old report"', async () => {
    advanceMinutes(31 * DAY);
    await run('refreshList');
    expect(app.topTen().items[0]).toMatchObject({ isLowest: true, caution: null });
  });

  test.each([
    ['alone', () => undefined],
    ['that joins a running call', () => app.actions.chooseFuel('DIESEL')],
  ])('is asked for again after a tap on Refresh %s', async (_, before) => {
    served(FIRST).prices.B034 = 1750;
    before();
    await run('refreshList');
    expect([await run('openStation', FIRST), app.quote(FIRST, 'PREMIUM').priceKrw]).toEqual([
      [FIRST],
      1750,
    ]);
  });
});

test.each([1, 2])('one empty reply and a quota of %d leave the ten', async (quota) => {
  await app.choose(GURO);
  Object.assign(opinet.server, { blank: GURO, quota });
  await run('refreshList');
  expect([app.rankedIds(), app.error()]).toEqual([cheapestIn(GURO), quota > 1 ? null : 'refused']);
});
