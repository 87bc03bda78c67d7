// Ways in which a driver could be sent to a price that is not there, over loopback HTTP.
import { districtsOf } from '@/model/areas/areas';
import { lowestTrustedPrice } from '@/model/ranking';
import { FAVOURITES_REQUEST } from '@/store/selectors';

import { advanceMinutes, freezeDate, minute } from './clock';
import { loopbackOpinet, nextCallHangs } from './loopback';
import { diskWithFavourites } from './memoryDisk';
import { GURO, HAEUNDAE, launched } from './testApp';

const opinet = loopbackOpinet();
const { within, served, cheapestIn } = opinet;
const FIRST = 'T0116000';
let app;

const raiseAll = (id, won) =>
  Object.keys(served(id).prices).forEach((product) => (served(id).prices[product] += won));

/** What the action asks for. */
async function callsOf(action, ...given) {
  opinet.takeCalls();
  await app.run(action, ...given);
  return opinet.takeCalls();
}

/** Stars Guro's cheapest, and leaves no list that could vouch for its price. */
async function starFirst() {
  await app.toggleStar(FIRST);
  await app.choose(HAEUNDAE);
  await app.run('clearCache');
  advanceMinutes(5);
}

// Guro's gasoline costs 1,819 and up, and its diesel 1,719 and up.
beforeEach(async () => {
  freezeDate();
  within(GURO).forEach((each, index) => (each.prices = { B027: 1819 + index, D047: 1719 + index }));
  app = await launched(opinet.source);
  await app.choose(GURO);
  opinet.takeCalls();
});

describe('a false number one', () => {
  test.each([1, 2, 4, 14])('a 199-won slip is dropped from a list of %d', async (count) => {
    opinet.server.stations = within(GURO).slice(0, count);
    served(FIRST).prices.D047 = 199;
    expect(await callsOf('chooseFuel', 'DIESEL')).toEqual([GURO]);
    expect(app.rankedIds()).toEqual(cheapestIn(GURO, 'D047'));
    expect(app.prices()).not.toContain(199);
  });

  test('1,410 before 1,939 and 1,955 keeps its rank as unusual, and is not advertised', async () => {
    within(GURO).forEach((each, index) => (each.prices.D047 = [1410, 1939][index] ?? 1953 + index));
    await app.run('chooseFuel', 'DIESEL');
    expect(app.cautions()).toEqual(['unusual', ...Array(9).fill(null)]);
    expect([app.prices()[0], lowestTrustedPrice(app.book(), app.list(), Date.now())]).toEqual([
      1410, 1939,
    ]);
  });

  test('a rise that its detail shows reloads each list that held the old price', async () => {
    served(FIRST).prices.B027 = 1599;
    await app.choose('01');
    expect(app.rankedIds()[0]).toBe(FIRST);
    served(FIRST).prices.B027 = 2019;
    advanceMinutes(1);
    expect(await callsOf('openStation', FIRST)).toEqual([FIRST, '01']);
    expect([app.session().activeStation.tapped.priceKrw, app.quote(FIRST).priceKrw]).toEqual([
      1599, 2019,
    ]);
    app.actions.closeStation();
    expect(app.rankedIds()).not.toContain(FIRST);

    app = await app.restart();
    await app.choose(GURO);
    expect([app.rankedIds(), opinet.takeCalls()]).toEqual([cheapestIn(GURO), [GURO]]);
    expect(app.topTen().items[0]).toMatchObject({ priceKrw: 1820, isLowest: true });
  });
});

describe('one empty reply', () => {
  test('leaves the ten', async () => {
    opinet.server.blank = GURO;
    expect(await callsOf('refreshList')).toEqual([GURO, GURO]);
    expect([(await app.restart()).rankedIds(), app.error()]).toEqual([cheapestIn(GURO), null]);
  });

  test("leaves South Jeolla's cheapest first", async () => {
    within('07').forEach((each) => (each.prices.B027 += 100));
    served('T0730000').prices.B027 = 1679;
    opinet.server.blank = '2026';
    await app.choose('07');
    expect([app.prices()[0], opinet.takeCalls().slice(22)]).toEqual([1679, ['2026']]);
  });

  test('does not make a station "Not found"', async () => {
    opinet.server.blank = FIRST;
    expect(await callsOf('openStation', FIRST)).toEqual([FIRST, FIRST]);
    expect(app.quote(FIRST).caution).toBeNull();
  });
});

describe('"Not found"', () => {
  const refuseDetails = () =>
    (opinet.server.fault = (call) => (call.searchParams.has('id') ? 'refuse' : null));

  test('ends when a list holds the station, which is then looked up again', async () => {
    refuseDetails();
    await app.run('openStation', FIRST);
    expect(app.cautions()[0]).toBe('notFound');
    app.actions.closeStation();

    opinet.server.fault = null;
    advanceMinutes(1);
    await app.run('refreshList');
    expect(app.cautions()[0]).toBeNull();
    expect(await callsOf('openStation', FIRST)).toEqual([FIRST]);
  });

  test('ends on Retry', async () => {
    refuseDetails();
    await app.run('openStation', FIRST);
    opinet.server.fault = null;
    expect([await callsOf('refreshStation'), app.quote(FIRST).caution]).toEqual([[FIRST], null]);
  });

  test('is still known offline after a restart', async () => {
    await starFirst();
    refuseDetails();
    await app.run('refreshFavourites');
    app = await app.restart();
    app.actions.setOnline(false);
    advanceMinutes(600);
    opinet.takeCalls();
    await app.openFavourite(FIRST);
    expect([app.quote(FIRST).caution, app.quote(FIRST).priceKrw, opinet.takeCalls()]).toEqual([
      'notFound',
      1819,
      [],
    ]);
  });
});

describe('an open station', () => {
  const tiles = () => [app.quote(FIRST), app.quote(FIRST, 'DIESEL')];
  const renewed = (fetchedAt) => [1822, 1722].map((priceKrw) => ({ priceKrw, fetchedAt }));

  beforeEach(async () => {
    await app.run('openStation', FIRST);
    raiseAll(FIRST, 3);
    advanceMinutes(5);
  });

  test('has all its prices renewed when reopened after a list disagreed', async () => {
    app.actions.closeStation();
    expect(await callsOf('refreshList')).toEqual([GURO]);
    expect(await callsOf('openStation', FIRST)).toEqual([FIRST]);
    expect(tiles()).toMatchObject(renewed(minute(5)));
  });

  test("shows a refreshed list's price at once, and makes no call for it", async () => {
    expect(await callsOf('refreshList')).toEqual([GURO]);
    expect(tiles()).toMatchObject([
      renewed(minute(5))[0],
      { priceKrw: 1719, fetchedAt: minute(0) },
    ]);
  });

  test('has them renewed on a return hours later', async () => {
    advanceMinutes(180);
    expect((await callsOf('returnToForeground')).sort()).toEqual([GURO, FIRST]);
    expect(tiles()).toMatchObject(renewed(minute(185)));
  });
});

describe('a favourite', () => {
  test('opens at its refreshed price after a restart, while refused', async () => {
    await app.toggleStar(FIRST);
    served(FIRST).prices.B027 = 1899;
    advanceMinutes(5);
    app.actions.setMapInFront(false);
    expect(await callsOf('refreshFavourites')).toEqual([FIRST]);
    opinet.server.fault = 'refuse';
    advanceMinutes(60);
    app = await app.restart();
    await app.openFavourite(FIRST);
    expect([app.session().activeStation.tapped.priceKrw, app.quote(FIRST).priceKrw]).toEqual([
      1899, 1899,
    ]);
    expect(app.topTen().items[0]).toMatchObject({ caution: 'changed', newPriceKrw: 1899 });
  });

  test.each([undefined, 0, 181, 799, 17_980])(
    'keeps its last good price and time when it reports %s',
    async (won) => {
      await starFirst();
      served(FIRST).prices.B027 = won;
      expect(await callsOf('refreshFavourites')).toEqual([FIRST]);
      app = await app.restart();
      expect(app.quote(FIRST)).toMatchObject({ priceKrw: 1819, fetchedAt: minute(0) });
      expect(app.favourite(FIRST).caution).toBe(won ? null : 'withdrawn');
    },
  );

  test('opens on its own fuel, and keeps it through a star off and on', async () => {
    const far = 'T1009000';
    app = await launched(opinet.source, diskWithFavourites([far], 'DIESEL'));
    await app.choose(GURO);
    app.actions.setMapInFront(false);
    opinet.takeCalls();
    await app.openFavourite(far);
    await app.run('toggleStar');
    await app.run('openStation', far);
    await app.run('toggleStar');

    expect([app.listKey(), opinet.takeCalls()]).toEqual(['0116|GASOLINE', [far]]);
    expect(app.session().activeStation).toMatchObject({
      tapped: { station: { id: far }, fuel: 'DIESEL' },
    });
    expect(app.quote(far, 'DIESEL').priceKrw).toBe(served(far).prices.D047);
    expect((await app.restart()).favourites().favourites).toMatchObject([{ fuel: 'DIESEL' }]);
  });

  test('reported in 2018 is marked as old, also after a newer list and a restart', async () => {
    served(FIRST).detail = {
      OIL_PRICE: [{ PRODCD: 'B027', PRICE: 1819, TRADE_DT: '20180301', TRADE_TM: '090000' }],
    };
    await app.toggleStar(FIRST);
    advanceMinutes(60);
    app = await app.restart();
    expect(app.quote(FIRST).fetchedAt).toBe(minute(60));
    expect(app.favourite(FIRST).caution).toBe('oldReport');
    expect(app.cautions()[0]).toBe('oldReport');
  });
});

describe('scarce calls', () => {
  test.each([
    [GURO, 'refuse', 'refused'],
    ['07', 'refuse', 'refused'],
    [GURO, 'hang', 'timeout'],
    ['07', 'hang', 'timeout'],
  ])('20 returns to %s while calls %s make no call', async (code, fault, error) => {
    await app.choose(code);
    advanceMinutes(31);
    opinet.server.fault = fault;
    expect((await callsOf('returnToForeground')).length).toBeLessThanOrEqual(6);
    const connect = jest.spyOn(opinet, 'connect').mockClear();
    for (let visit = 0; visit < 20; visit++) {
      await app.run('returnToForeground');
      await app.revisitMap();
    }
    expect([connect.mock.calls, app.error()]).toEqual([[], error]);
  });

  test("South Jeolla's districts cost nothing after the region", async () => {
    await app.choose('07');
    opinet.takeCalls();
    for (const { code } of districtsOf('07')) {
      await app.choose(code);
      expect(app.rankedIds()).toEqual(cheapestIn(code));
    }
    expect(opinet.takeCalls()).toEqual([]);
  });

  test('a favourites refresh that was refused after 45 of 50 is retried in 5 calls', async () => {
    const ids = opinet.server.stations.slice(0, 50).map(({ id }) => id);
    app = await launched(opinet.source, diskWithFavourites(ids));
    await app.run('refreshFavourites');
    opinet.server.quota = 45;
    await callsOf('refreshFavourites');
    expect(app.error(FAVOURITES_REQUEST)).toBe('refused');
    opinet.server.quota = Infinity;
    expect([(await callsOf('refreshFavourites')).length, app.error(FAVOURITES_REQUEST)]).toEqual([
      5,
      null,
    ]);
  });

  test('a failed refresh is still told after a switch of fuel and back, with no new call', async () => {
    opinet.server.fault = 'error';
    await app.run('refreshList');
    opinet.server.fault = null;
    await app.run('chooseFuel', 'DIESEL');
    expect([await callsOf('chooseFuel', 'GASOLINE'), app.error()]).toEqual([[], 'failed']);
  });
});

test.each([
  ['list', ['refreshList'], GURO],
  ['station', ['openStation', 'T0116001'], 'T0116001'],
  ['favourite', ['refreshFavourites'], FIRST],
])(
  "a %s's call that hung through an outage is made again",
  async (_, [action, ...given], asked) => {
    await app.toggleStar(FIRST);
    const arrival = nextCallHangs(opinet.server);
    app.actions[action](...given);
    await arrival;
    opinet.server.fault = null;
    app.actions.setOnline(false);
    expect([await callsOf('setOnline', true), app.toast()]).toEqual([[asked], null]);
    expect(app.stores.requests.getState().errors.size).toBe(0);
  },
);
