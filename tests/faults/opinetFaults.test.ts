import { chooseFuel, locate, openStation } from '@/store/choices';

import { holdClock, minute, passMinutes, settle, sighting } from './builders';
import { KIND_OF_FAULT, loopbackOpinet, nextCallHangs } from './loopback';
import { GURO, launched } from './phone';

const opinet = loopbackOpinet();
const STARRED = 'T0116000';
let phone;

beforeEach(async () => {
  holdClock();
  phone = await launched(opinet.source);
});

async function starFirst(count) {
  const ids = opinet.server.stations.slice(0, count).map(({ id }) => id);
  for (const id of ids) await phone.stars().toggle(sighting(id));
  passMinutes(5);
  return ids;
}

async function refreshFavourites() {
  const trouble = await phone.stars().refresh();
  await settle();
  const { favourites } = phone.stars();
  return {
    trouble,
    renewed: favourites.filter(({ lastCheckedAt }) => lastCheckedAt === minute(5)).length,
    notFound: favourites.filter(({ notFound }) => notFound).map(({ stationId }) => stationId),
  };
}

/** Each fault, as something that sets in after the given number of good calls. */
const BREAKDOWNS = [
  ...KIND_OF_FAULT.map(([fault, kind]) => [fault, kind, () => (opinet.server.fault = fault)]),
  [
    'a quota that runs out midway',
    'refused',
    (goodCalls = 0) => (opinet.server.quota = opinet.server.calls.length + goodCalls),
  ],
];
const mend = () => Object.assign(opinet.server, { fault: null, quota: Infinity });

describe.each(BREAKDOWNS)('%s is told as %s', (_, kind, breakDown) => {
  test('on a first load, which saves no list and works on retry', async () => {
    breakDown();
    await phone.choose(GURO);
    expect([phone.trouble(), phone.shown(), phone.list().request]).toEqual([kind, undefined, null]);
    expect(phone.disk.written).toEqual(['prefs/1']);

    mend();
    await phone.list().refresh();
    expect([phone.trouble(), phone.shown().items.length]).toEqual([null, 10]);
  });

  test.each([
    ['a district', GURO, 0],
    ['entire South Jeolla', '07', 10],
  ])('on a refresh of %s, which keeps the list and its time', async (_name, code, goodCalls) => {
    await phone.choose(code);
    const before = [phone.shown(), { ...phone.disk.texts }];
    passMinutes(5);
    breakDown(goodCalls);
    await phone.list().refresh();
    await settle();
    expect([phone.trouble(), phone.shown(), phone.disk.texts]).toEqual([kind, ...before]);
    expect(phone.shown().fetchedAt).toBe(minute(0));
  });

  test('on a first load of entire South Jeolla, which shows no partial ranking', async () => {
    breakDown(21);
    await phone.choose('07');
    expect([phone.trouble(), phone.shown()]).toEqual([kind, undefined]);
  });

  test("on a station's detail, which leaves its favourite alone and works on retry", async () => {
    await phone.stars().toggle(sighting(STARRED));
    const before = phone.stars().favourites;
    const { lookUp } = phone.stores.details.getState();
    breakDown();
    await lookUp(STARRED);
    await settle();
    expect(phone.lookup(STARRED)).toEqual({ status: 'failed', trouble: kind });
    expect(phone.stars().favourites).toEqual(before);

    mend();
    await lookUp(STARRED);
    expect(phone.lookup(STARRED).detail.station.id).toBe(STARRED);
  });

  test('on a refresh of 50 favourites, which stops early and loses nothing', async () => {
    await starFirst(50);
    const before = { ...phone.disk.texts };
    breakDown();
    expect(await refreshFavourites()).toEqual({ trouble: kind, renewed: 0, notFound: [] });
    expect([phone.disk.texts, phone.stars().isRefreshing]).toEqual([before, false]);
    expect(opinet.asked().length).toBeLessThanOrEqual(6);
    expect(opinet.mostOpen).toBe(3);
  });
});

describe('refreshing 50 favourites', () => {
  test('takes 50 calls, three at a time, however often it is pulled meanwhile', async () => {
    await starFirst(50);
    void phone.stars().refresh();
    expect(await refreshFavourites()).toEqual({ trouble: null, renewed: 50, notFound: [] });
    expect([opinet.asked().length, opinet.mostOpen]).toEqual([50, 3]);
  });

  test('keeps the prices that came before the quota ran out, and stops', async () => {
    await starFirst(50);
    opinet.server.quota = 20;
    expect(await refreshFavourites()).toEqual({ trouble: 'refused', renewed: 20, notFound: [] });
    // Good replies that arrive late can break the first run of empties.
    expect(opinet.asked().length).toBeLessThan(35);
  });

  test('marks stations that are truly gone, with one control call', async () => {
    const [oldest] = await starFirst(50);
    opinet.server.stations.shift();
    expect(await refreshFavourites()).toEqual({ trouble: null, renewed: 49, notFound: [oldest] });
    expect([opinet.asked().length, phone.starredIds().length]).toEqual([51, 50]);
  });

  test("goes on past one station's bad reply", async () => {
    await starFirst(50);
    opinet.server.stations[40].detail = { GIS_X_COOR: null };
    expect(await refreshFavourites()).toEqual({ trouble: 'failed', renewed: 49, notFound: [] });
  });
});

test('switching fuel cancels the call for the old one, and tells of no failure', async () => {
  const arrival = nextCallHangs(opinet.server);
  const choosing = phone.choose(GURO);
  await arrival;
  mend();
  chooseFuel(phone.stores, 'DIESEL');
  await Promise.all([choosing, phone.rest()]);
  expect([phone.trouble(), phone.shown().fuel]).toEqual([null, 'DIESEL']);
  expect([...phone.stores.savedLists.getState().lists.keys()]).toEqual(['0116|DIESEL']);
});

test("the driver's position reaches neither storage nor a request", async () => {
  await locate(phone.stores, async () => ({ position: { lat: 35.1631919, lng: 129.1635757 } }));
  await phone.rest();
  const [{ station, priceKrw }] = phone.shown().items;
  const tapped = { ...sighting(station.id, priceKrw), station };
  openStation(phone.stores, tapped);
  await phone.stars().toggle(tapped);
  await refreshFavourites();

  expect(phone.shown().areaCode).toBe('1009');
  expect(Object.keys(phone.disk.texts)).toEqual(['prefs/1', 'prices/1', 'favourites/1']);
  expect(JSON.stringify([phone.disk.texts, opinet.server.calls])).not.toMatch(
    /35\.16319|129\.16357/,
  );
  const names = opinet.server.calls.flatMap(({ searchParams }) => [...searchParams.keys()]);
  expect([...new Set(names)].join()).toBe('out,code,certkey,prodcd,area,cnt,id');
});
