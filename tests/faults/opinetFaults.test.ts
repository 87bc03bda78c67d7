import { FAVOURITES_REQUEST, stationKey } from '@/store/selectors';

import { advanceMinutes, freezeDate, minute, settle } from './clock';
import { FAULT_KINDS, loopbackOpinet, nextCallHangs } from './loopback';
import { diskWithFavourites } from './memoryDisk';
import { GURO, launched } from './testApp';

const opinet = loopbackOpinet();
const STARRED = 'T0116000';
let app;

beforeEach(async () => {
  freezeDate();
  app = await launched(opinet.source);
});

async function startWithFifty() {
  const ids = opinet.server.stations.slice(0, 50).map(({ id }) => id);
  app = await launched(opinet.source, diskWithFavourites(ids));
  return ids;
}

async function refreshFavourites() {
  await app.run('refreshFavourites');
  const ids = app.favouriteIds();
  return {
    error: app.error(FAVOURITES_REQUEST),
    renewed: ids.filter((id) => app.quote(id).fetchedAt === minute(0)).length,
    notFound: ids.filter((id) => app.favourite(id).caution === 'notFound'),
  };
}

/** Each fault, as something that sets in after the given number of good calls. */
const FAULTS = [
  ...FAULT_KINDS.map(([fault, kind]) => [fault, kind, () => (opinet.server.fault = fault)]),
  [
    'a quota that runs out midway',
    'refused',
    (goodCalls = 0) => (opinet.server.quota = opinet.server.calls.length + goodCalls),
  ],
];
const repair = () => Object.assign(opinet.server, { fault: null, quota: Infinity });

describe.each(FAULTS)('%s is told as %s', (_, kind, breakDown) => {
  test('on a first load, which saves no list and works on retry', async () => {
    breakDown();
    await app.choose(GURO);
    expect([app.error(), app.topTen()]).toEqual([kind, undefined]);
    expect(app.disk.written.filter((key) => key !== 'backoff/2')).toEqual(['prefs/2']);

    repair();
    await app.run('refreshList');
    expect([app.error(), app.rankedIds().length]).toEqual([null, 10]);
  });

  test.each([
    ['a district', GURO, 0],
    ['entire South Jeolla', '07', 10],
  ])('on a refresh of %s, which keeps the list and its time', async (_name, code, goodCalls) => {
    await app.choose(code);
    const stored = () => app.disk.texts[`list/3/${code}|GASOLINE`];
    const before = [app.topTen(), stored()];
    advanceMinutes(5);
    breakDown(goodCalls);
    await app.run('refreshList');
    expect([app.topTen(), stored()]).toEqual(before);
    expect([app.error(), app.toast(), app.list().fetchedAt]).toEqual([
      kind,
      `fetchError.${kind}`,
      minute(0),
    ]);
  });

  test('on a first load of entire South Jeolla, which shows no partial ranking', async () => {
    breakDown(21);
    await app.choose('07');
    expect([app.error(), app.topTen()]).toEqual([kind, undefined]);
  });

  test("on a station's detail, which leaves its favourite alone and works on retry", async () => {
    app = await launched(opinet.source, diskWithFavourites([STARRED]));
    const before = app.favourite(STARRED);
    breakDown();
    await app.openFavourite(STARRED);
    expect([app.error(stationKey(STARRED)), app.favourite(STARRED)]).toEqual([kind, before]);

    repair();
    await app.run('refreshStation');
    expect([app.error(stationKey(STARRED)), app.detail(STARRED).phone]).toEqual([
      null,
      '02-123-4567',
    ]);
  });

  test('on a refresh of 50 favourites, which stops early and loses nothing', async () => {
    await startWithFifty();
    const before = app.disk.texts['favourites/3'];
    breakDown();
    expect(await refreshFavourites()).toEqual({ error: kind, renewed: 0, notFound: [] });
    expect(app.disk.texts['favourites/3']).toBe(before);
    expect(opinet.takeCalls().length).toBeLessThanOrEqual(6);
    expect(opinet.maxOpen).toBe(3);
  });
});

describe('refreshing 50 favourites', () => {
  test('takes 50 calls, three at a time, however often it is pulled meanwhile', async () => {
    await startWithFifty();
    app.actions.refreshFavourites();
    expect(await refreshFavourites()).toEqual({ error: null, renewed: 50, notFound: [] });
    expect([opinet.takeCalls().length, opinet.maxOpen]).toEqual([50, 3]);
    await refreshFavourites();
    expect(opinet.takeCalls()).toHaveLength(50);
  });

  test('keeps the prices that came before the quota ran out, and stops', async () => {
    await startWithFifty();
    opinet.server.quota = 20;
    expect(await refreshFavourites()).toEqual({ error: 'refused', renewed: 20, notFound: [] });
    // Good replies that arrive late can break the first run of empties.
    expect(opinet.takeCalls().length).toBeLessThan(35);
  });

  test('marks a station that is truly gone, after a repeat and one control call', async () => {
    const [gone] = await startWithFifty();
    opinet.server.stations.shift();
    expect(await refreshFavourites()).toEqual({ error: null, renewed: 49, notFound: [gone] });
    expect([opinet.takeCalls().slice(50), app.favouriteIds().length]).toEqual([
      [gone, 'control'],
      50,
    ]);
  });

  test("goes on past one station's bad reply", async () => {
    await startWithFifty();
    opinet.server.stations[40].detail = { GIS_X_COOR: null };
    expect(await refreshFavourites()).toEqual({ error: 'partial', renewed: 49, notFound: [] });
  });
});

test.each([
  ['fuel', () => app.run('chooseFuel', 'DIESEL'), '0116|DIESEL'],
  ['area', () => app.choose('01'), '01|GASOLINE'],
])(
  'switching the %s cancels the call for the old one, and tells of no failure',
  async (_, change, key) => {
    const topTen = jest.spyOn(opinet.source, 'topTen');
    const arrival = nextCallHangs(opinet.server);
    const choosing = app.choose(GURO);
    await arrival;
    repair();
    await Promise.all([choosing, change()]);
    // The server never answers the old call, so only cancelling can end it.
    const ended = topTen.mock.results[0].value.catch(() => 'cancelled');
    expect(await Promise.race([ended, settle()])).toBe('cancelled');
    expect([app.error('0116|GASOLINE'), app.toast(), app.topTen().key]).toEqual([null, null, key]);
    expect([...app.book().lists.keys()]).toEqual([key]);
  },
);

test("the driver's position reaches neither storage nor a request", async () => {
  const position = { lat: 35.1631919, lng: 129.1635757 };
  app.device.readPosition.mockResolvedValue({ position, accuracyM: 5 });
  const timers = jest.spyOn(globalThis, 'setTimeout');
  await app.run('locate');
  // The position's expiry would keep Jest running.
  timers.mock.results.forEach(({ value }) => value.unref());
  timers.mockRestore();
  await app.toggleStar(app.rankedIds()[0]);
  await refreshFavourites();

  expect(Object.keys(app.disk.texts).map((key) => key.split('/')[0])).toEqual([
    'prefs',
    'list',
    'detail',
    'favourites',
  ]);
  expect(JSON.stringify([app.disk.texts, opinet.server.calls])).not.toMatch(/35\.16319|129\.16357/);
  const names = opinet.server.calls.flatMap(({ searchParams }) => [...searchParams.keys()]);
  expect([...new Set(names)].join()).toBe('out,code,certkey,prodcd,area,cnt,_,id');
});
