import { readListRows } from '@/api/opinet/replies';
import { DISTRICTS } from '@/model/areas/areas';
import { rankStations } from '@/model/ranking';
import { clearSavedPrices } from '@/store/choices';
import { decodeFavourites } from '@/store/storage/favouritesFormat';
import { decodePrefs } from '@/store/storage/prefsFormat';
import { decodePrices } from '@/store/storage/pricesFormat';

// What the first release stores. Never edit it: add a sample of each new format beside it.
import FORMAT_1 from '../fixtures/stored-format-1.json';
import { holdClock, minute, numbered, passMinutes, settle, sighting } from './builders';
import { fakeOpinet, GURO, launch, launched, memoryDisk } from './phone';

const [PREFS, FAVOURITES, PRICES] = ['prefs/1', 'favourites/1', 'prices/1'];
const IDS = ['T0000001', 'T0000002', 'T0000003'];
const CUT_SHORT = FORMAT_1[FAVOURITES].slice(0, -40);

const open = (changes = {}) =>
  launched(fakeOpinet().source, memoryDisk({ ...FORMAT_1, ...changes }));
const reopen = ({ disk }) => launched(fakeOpinet().source, disk);
const edited = (key, from, to) => ({ [key]: FORMAT_1[key].replace(from, to) });
const prefsOf = ({ stores }) => stores.prefs.getState().prefs;
const listsOf = ({ stores }) => [...stores.savedLists.getState().lists.values()];
const setAside = ({ disk }) =>
  Object.entries(disk.texts).flatMap(([key, text]) => (key.includes('/damaged/') ? [text] : []));

/** Every start of the stored text, cut by bytes so that characters are split too. */
function cuts(key) {
  const bytes = Buffer.from(FORMAT_1[key]);
  return Array.from(bytes, (_, end) => bytes.subarray(0, end).toString());
}

beforeEach(() => holdClock());

test('format 1 opens whole, and opening it writes nothing', async () => {
  const phone = await open();
  expect(prefsOf(phone)).toEqual(JSON.parse(FORMAT_1[PREFS]));
  expect(phone.stars().favourites).toEqual(JSON.parse(FORMAT_1[FAVOURITES]));
  expect(listsOf(phone)).toEqual(JSON.parse(FORMAT_1[PRICES]));
  expect([phone.shown().key, phone.disk.written]).toEqual(['0116|DIESEL', []]);
});

describe('cut short at any byte', () => {
  test('favourites keep every entry that is whole', () => {
    const entries = JSON.parse(FORMAT_1[FAVOURITES]);
    for (const text of cuts(FAVOURITES)) {
      const whole = entries.filter((entry) => text.includes(JSON.stringify(entry)));
      expect(decodeFavourites(text)).toEqual(whole);
    }
  });

  test('the cache is dropped, and prefs are those of a first run', () => {
    expect(cuts(PRICES).flatMap((text) => decodePrices(text))).toEqual([]);
    for (const text of cuts(PREFS)) expect(decodePrefs(text)).toEqual(decodePrefs(null));
  });
});

describe('damaged', () => {
  test.each(['', 'null', '7', '{}', '[null,[]]', '\u0000\ufffd'])('to %j', async (text) => {
    const phone = await open({ [PREFS]: text, [FAVOURITES]: text, [PRICES]: text });
    expect([phone.list().query, listsOf(phone), phone.starredIds()]).toEqual([null, [], []]);
    await phone.stars().toggle(sighting('A'));
    expect([(await reopen(phone)).starredIds(), setAside(phone)]).toEqual([['A'], [text]]);
  });

  test.each([
    ['a broken line', '"name":"나래', '"name":나래', [IDS[0], IDS[2]]],
    ['a point outside Korea', '37.4901', '3.4901', [IDS[0], IDS[2]]],
    ['a repeated id', /T0000002/g, 'T0000001', [IDS[0], IDS[2]]],
    ['an impossible price', '1689', '-1689', IDS],
  ])('favourites with %s keep the rest, and the original aside', async (_, from, to, ids) => {
    const damage = edited(FAVOURITES, from, to);
    const phone = await reopen(await open(damage));
    expect([phone.starredIds(), setAside(phone)]).toEqual([ids, [damage[FAVOURITES]]]);
  });

  test.each([
    ['fuel', '"GASOLINE"', '"LPG"'],
    ['time', '2027-01-06T02:50', '2027-13-06T02:50'],
  ])('a favourite shows no price without its %s', async (_, from, to) => {
    const [first] = (await open(edited(FAVOURITES, from, to))).stars().favourites;
    expect(first).toMatchObject({ stationId: IDS[0], lastPriceKrw: null, lastCheckedAt: null });
  });

  test.each([
    ['cut short', CUT_SHORT],
    ['erased', undefined],
  ])('favourites %s while the app runs are written again', async (_, text) => {
    const phone = await open();
    phone.disk.texts[FAVOURITES] = text;
    await phone.stars().toggle(sighting('A'));
    expect((await reopen(phone)).starredIds()).toEqual(['A', ...IDS]);
  });

  test.each([
    ['a rank out of order', '1549,"rank":1', '1549,"rank":2'],
    ['an impossible price', '1549', '0'],
    ['the key of another fuel', '07|DIESEL', '07|GASOLINE'],
  ])('a list with %s is dropped alone', async (_, from, to) => {
    const keys = listsOf(await open(edited(PRICES, from, to))).map(({ key }) => key);
    expect(keys).toEqual(['0116|PREMIUM', '0116|DIESEL']);
  });

  test('a pref falls back alone', async () => {
    const phone = await open(edited(PREFS, '"DIESEL"', '7'));
    expect(prefsOf(phone)).toEqual({ ...JSON.parse(FORMAT_1[PREFS]), fuel: 'GASOLINE' });
  });
});

describe('from a newer version', () => {
  test('later formats are left as they are', async () => {
    const later = { 'favourites/2': '{"lists":[]}', 'prefs/2': '{}', 'prices/2': '{}' };
    const phone = await open(later);
    await phone.choose('01');
    await phone.stars().remove(IDS[0]);
    await clearSavedPrices(phone.stores);
    expect(phone.disk.texts).toMatchObject(later);
  });

  test('unknown fields and brands lose no favourite', async () => {
    const newer = edited(FAVOURITES, '"brand":"SOIL"', '"brand":"NEW","hours":24');
    const phone = await open(newer);
    expect([phone.starredIds(), setAside(phone)]).toEqual([IDS, [newer[FAVOURITES]]]);
  });
});

test('an area code that no longer exists leads to the picker, and is never asked for', async () => {
  const { source, lists } = fakeOpinet();
  const phone = await launched(source, memoryDisk(edited(PREFS, '0116', '1501')));
  expect([phone.list().query, phone.stores.session.getState().isPickerOpen]).toEqual([null, true]);
  expect(lists).not.toHaveBeenCalled();
});

test('slow: nothing is asked or written before the read, and early changes are kept', async () => {
  const { source, lists } = fakeOpinet();
  const disk = memoryDisk(FORMAT_1);
  const resume = disk.stall();
  const phone = launch(source, disk);
  void phone.stars().toggle(sighting('A'));
  void phone.stores.prefs.getState().change({ priceUnit: 'symbol' });
  await settle();
  expect([disk.written, phone.stores.session.getState().isReady]).toEqual([[], false]);

  await resume();
  const next = await reopen(phone);
  expect(next.starredIds()).toEqual(['A', ...IDS]);
  expect(prefsOf(next)).toMatchObject({ districtCode: GURO, priceUnit: 'symbol' });
  expect(lists).not.toHaveBeenCalled();
});

test('unreadable: prices work, favourites and prefs are left alone, and a retry opens them', async () => {
  const disk = Object.assign(memoryDisk(FORMAT_1), { isUnreadable: true });
  const phone = await launched(fakeOpinet().source, disk);
  expect([await phone.choose('01'), phone.shown().items.length]).toEqual([false, 10]);
  expect(await phone.stars().toggle(sighting('A'))).toEqual({ kind: 'notSaved' });
  expect([phone.stars().status, disk.written]).toEqual(['unreadable', [PRICES]]);

  disk.isUnreadable = false;
  await phone.stars().load();
  expect([phone.stars().status, phone.starredIds()]).toEqual(['ready', IDS]);
});

describe('full', () => {
  test('each change says that it was not saved, and prices still show', async () => {
    const phone = await open();
    phone.disk.isFull = () => true;
    expect(await phone.stars().toggle(sighting('A'))).toEqual({ kind: 'notSaved' });
    expect(await phone.stars().remove(IDS[0])).toEqual({ kind: 'notSaved' });
    expect([await phone.choose('01'), phone.shown().items.length]).toEqual([false, 10]);
    expect(await clearSavedPrices(phone.stores)).toBe(false);
    expect([phone.starredIds(), phone.disk.texts]).toEqual([IDS, FORMAT_1]);
  });

  test.each([
    ['the original cannot be set aside', (key) => key !== FAVOURITES, []],
    ['only its copy fits, which is made once', (key) => key === FAVOURITES, [CUT_SHORT]],
  ])('damaged favourites stay as they are if %s', async (_, isFull, copies) => {
    const disk = Object.assign(memoryDisk({ [FAVOURITES]: CUT_SHORT }), { isFull });
    const phone = await reopen({ disk });
    passMinutes(1);
    expect(await phone.stars().toggle(sighting('A'))).toEqual({ kind: 'notSaved' });
    expect(phone.starredIds()).toEqual(IDS.slice(0, 2));
    expect([disk.texts[FAVOURITES], setAside(phone)]).toEqual([CUT_SHORT, copies]);
  });

  test('later damage is set aside beside the earlier', async () => {
    const phone = await open({ [FAVOURITES]: CUT_SHORT });
    phone.disk.texts[FAVOURITES] = 'junk';
    expect(setAside(await reopen(phone))).toEqual([CUT_SHORT, 'junk']);
  });
});

test('the 100 most recent lists are kept, under 2 MB even with the longest texts', async () => {
  const long = '😀'.repeat(500);
  const fields = { OS_NM: long, NEW_ADR: long, VAN_ADR: long, POLL_DIV_CD: 'RTX', PRICE: 1689 };
  const point = { GIS_X_COOR: 314871.8, GIS_Y_COOR: 544012 };
  const rows = numbered(10).map((id) => ({ UNI_ID: id + long, ...fields, ...point }));
  const items = rankStations(readListRows(rows));
  const codes = DISTRICTS.slice(0, 101).map(({ code }) => code);

  const phone = await launched(fakeOpinet().source);
  for (const areaCode of [...codes.slice(0, 100), codes[0], codes[100]]) {
    const list = { key: `${areaCode}|GASOLINE`, areaCode, fuel: 'GASOLINE', fetchedAt: minute(0) };
    phone.stores.savedLists.getState().keep({ ...list, items });
  }
  await settle();

  const kept = listsOf(await reopen(phone)).map(({ areaCode }) => areaCode);
  expect(kept).toEqual([...codes.slice(2, 100), codes[0], codes[100]]);
  for (const encoding of ['utf8', 'utf16le']) {
    expect(Buffer.byteLength(phone.disk.texts[PRICES], encoding)).toBeLessThan(2_000_000);
  }
});
