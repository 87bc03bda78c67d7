import { readListRows } from '@/api/opinet/replies';
import { DISTRICTS } from '@/model/areas/areas';
import { FIRST_RUN_PREFS } from '@/model/prefs';
import { addDetail, addList } from '@/model/priceBook';
import { judgeDetail } from '@/model/savedDetail';
import { judgeList } from '@/model/savedList';
import { readStorage } from '@/store/storage/readStorage';

// What each format stores. Never edit these: add a sample of each new format beside them.
import FORMAT_1 from '../fixtures/stored-format-1.json';
import FORMAT_2 from '../fixtures/stored-format-2.json';
import FORMAT_3 from '../fixtures/stored-format-3.json';
import { detailReply, listReply, numbered } from './builders';
import { freezeDate, minute, NOON, settle } from './clock';
import { memoryDisk } from './memoryDisk';
import { fakeOpinet, GURO, launch, launched } from './testApp';

const [PREFS, FAVOURITES, LIST] = ['prefs/2', 'favourites/3', 'list/3/07|DIESEL'];
const IDS = ['T0000001', 'T0000002', 'T0000003'];
const CUT_SHORT = FORMAT_3[FAVOURITES].slice(0, -40);

const openDisk = (disk) => launched(fakeOpinet().source, disk);
const open = (texts) => openDisk(memoryDisk(texts));
const edited = (texts, key, from, to) => ({ ...texts, [key]: texts[key].replace(from, to) });
const listKeysOf = (app) => [...app.book().lists.keys()];
const setAside = ({ disk }) =>
  Object.entries(disk.texts).flatMap(([key, text]) => (key.includes('/damaged/') ? [text] : []));

/** Stars S00 from Seoul's list. */
async function starOne(app) {
  await app.choose('01');
  await app.toggleStar('S00');
}

/** Reads every prefix of the text. It is cut by bytes, so that characters are split too. */
function readCuts(key, whole) {
  const bytes = Buffer.from(whole);
  const texts = Array.from(bytes, (_, end) => bytes.subarray(0, end).toString());
  return Promise.all(
    texts.map(async (text) => ({ text, ...(await readStorage(memoryDisk({ [key]: text }))) })),
  );
}

beforeEach(() => freezeDate());

test('format 3 opens whole, and opening it writes nothing', async () => {
  const app = await open(FORMAT_3);
  const { lists, details } = app.book();
  expect({
    [PREFS]: app.prefs(),
    [FAVOURITES]: app.favourites().favourites,
    'backoff/2': app.stores.requests.getState().backoff,
    ...Object.fromEntries([...lists].map(([key, list]) => [`list/3/${key}`, list])),
    ...Object.fromEntries([...details].map(([id, detail]) => [`detail/3/${id}`, detail])),
  }).toEqual(
    Object.fromEntries(Object.entries(FORMAT_3).map(([key, text]) => [key, JSON.parse(text)])),
  );
  expect(listKeysOf(app)).toEqual(['07|DIESEL', '0116|PREMIUM', '0116|DIESEL']);
  expect([app.prices(), app.disk.texts, app.disk.written]).toEqual([[1589, 1599], FORMAT_3, []]);
});

describe.each([
  [1, FORMAT_1, 'prices/1'],
  [2, FORMAT_2, 'list/2/07|DIESEL'],
  [3, FORMAT_3, LIST],
])('format %d', (format, stored, pricesKey) => {
  const [prefsKey, favouritesKey] = [format === 1 ? 'prefs/1' : PREFS, `favourites/${format}`];

  test('cut short at any byte, favourites keep every entry that is whole', async () => {
    const lines = JSON.parse(stored[favouritesKey]).map((entry) => JSON.stringify(entry));
    const { favourites: all } = await readStorage(
      memoryDisk({ [favouritesKey]: stored[favouritesKey] }),
    );
    for (const { text, favourites, damagedFavourites } of await readCuts(
      favouritesKey,
      stored[favouritesKey],
    )) {
      const whole = all.filter((_, index) => text.includes(lines[index]));
      expect([favourites, damagedFavourites]).toEqual([whole, text]);
    }
  });

  test('cut short at any byte, the cache is dropped, and prefs are those of a first run', async () => {
    expect(
      (await readCuts(pricesKey, stored[pricesKey])).flatMap(({ book }) => [...book.lists]),
    ).toEqual([]);
    for (const { prefs } of await readCuts(prefsKey, stored[prefsKey]))
      expect(prefs).toEqual(FIRST_RUN_PREFS);
  });

  test.each(['', 'null', '7', '{}', '[null,[]]', '\u0000\ufffd'])('damaged to %j', async (text) => {
    const app = await open({ [prefsKey]: text, [favouritesKey]: text, [pricesKey]: text });
    expect([app.listKey(), listKeysOf(app), app.favouriteIds()]).toEqual(['', [], []]);
    expect(app.disk.texts[pricesKey]).toBeUndefined();
    await starOne(app);
    expect([(await app.restart()).favouriteIds(), setAside(app)]).toEqual([['S00'], [text]]);
  });

  test.each([
    ['a broken line', '"name":"나래', '"name":나래', [IDS[0], IDS[2]]],
    ['a point outside Korea', '37.4901', '3.4901', [IDS[0], IDS[2]]],
    ['a repeated id', /T0000002/g, 'T0000001', [IDS[0], IDS[2]]],
    ['an impossible price', '1689', '-1689', IDS],
  ])(
    'favourites with %s keep the rest and the original, and say so once',
    async (_, from, to, ids) => {
      const texts = edited(stored, favouritesKey, from, to);
      const app = await open(texts);
      const next = await app.restart();
      expect([app.toast(), next.toast()]).toEqual(['favourites.damaged', null]);
      expect([next.favouriteIds(), setAside(next)]).toEqual([ids, [texts[favouritesKey]]]);
    },
  );

  test.each([
    ['fuel', '"GASOLINE"', '"LPG"'],
    ['time', '2027-01-06T02:5', '2027-13-06T02:5'],
  ])('a favourite shows no price without its %s', async (_, from, to) => {
    const app = await open(
      edited({ [favouritesKey]: stored[favouritesKey] }, favouritesKey, from, to),
    );
    expect([app.favouriteIds(), app.favourite(IDS[0]).priceKrw]).toEqual([IDS, null]);
  });

  test('unknown fields and brands lose no favourite', async () => {
    const app = await open(
      edited(stored, favouritesKey, '"brand":"SOIL"', '"brand":"NEW","hours":24'),
    );
    expect(app.favouriteIds()).toEqual(IDS);
  });

  test('a pref falls back alone', async () => {
    const app = await open(edited(stored, prefsKey, '"word"', '7'));
    expect(app.prefs()).toMatchObject({ ...JSON.parse(stored[prefsKey]), priceUnit: null });
  });

  test('an area code that no longer exists leads to the picker, and is never asked for', async () => {
    const { source, lists } = fakeOpinet();
    const app = await launched(source, memoryDisk(edited(stored, prefsKey, '0116', '1501')));
    expect([app.listKey(), app.session().isPickerOpen]).toEqual(['', true]);
    expect(lists).not.toHaveBeenCalled();
  });

  test('slow: nothing is asked or written before the read', async () => {
    const { source, lists } = fakeOpinet();
    const disk = memoryDisk(stored);
    const resume = disk.stall();
    const app = launch(source, disk);
    app.actions.chooseFuel('PREMIUM');
    app.actions.refreshList();
    await settle();
    expect([disk.written, app.session().isReady]).toEqual([[], false]);

    await resume();
    const next = await app.restart();
    expect([next.favouriteIds(), next.listKey()]).toEqual([IDS, '0116|DIESEL']);
    expect(lists).not.toHaveBeenCalled();
  });

  test.each([
    ['the keys', () => true],
    ['each text', (key) => key !== undefined],
  ])(
    'unreadable (%s): prices work, favourites and prefs are left alone, and Retry opens them',
    async (_, isUnreadable) => {
      const disk = Object.assign(memoryDisk(stored), { isUnreadable });
      const app = await openDisk(disk);
      await app.choose('01');
      expect([app.toast(), app.rankedIds().length]).toEqual(['settings.notSaved', 10]);
      await app.toggleStar('S00');
      expect([app.toast(), app.favourites().isUnreadable]).toEqual(['favourites.notSaved', true]);
      expect([...new Set(disk.written)]).toEqual(['list/3/01|GASOLINE', 'detail/3/S00']);
      await app.run('reloadFavourites');
      expect(app.toast()).toBe('favourites.unreadable');

      disk.isUnreadable = () => false;
      await app.run('reloadFavourites');
      expect([app.favourites().isUnreadable, app.favouriteIds(), app.toast()]).toEqual([
        false,
        IDS,
        null,
      ]);
      await app.toggleStar('S00');
      const next = await app.restart();
      expect([next.favouriteIds(), next.prefs().districtCode]).toEqual([['S00', ...IDS], GURO]);
    },
  );

  test('full: each change says that it was not saved, and prices still show', async () => {
    const app = await openDisk(Object.assign(memoryDisk(stored), { isFull: () => true }));
    await app.choose('01');
    expect([app.toast(), app.rankedIds().length]).toEqual(['settings.notSaved', 10]);
    for (const edit of [() => app.toggleStar('S00'), () => app.run('removeFavourite', IDS[0])]) {
      app.actions.dismissToast();
      await edit();
      expect(app.toast()).toBe('favourites.notSaved');
    }
    expect([app.favouriteIds(), app.disk.texts]).toEqual([IDS, stored]);
  });
});

test('a list with any field damaged is dropped alone', async () => {
  const key = 'list/3/0116|DIESEL';
  const pathsIn = (value, path) =>
    Object.entries(value ?? {}).flatMap(([name, inner]) => [
      [...path, name],
      ...(typeof inner === 'object' ? pathsIn(inner, [...path, name]) : []),
    ]);
  const paths = pathsIn(JSON.parse(FORMAT_3[key]), []);
  expect(paths.length).toBeGreaterThan(25);
  for (const path of paths) {
    const list = JSON.parse(FORMAT_3[key]);
    path.slice(0, -1).reduce((parent, name) => parent[name], list)[path.at(-1)] = [[]];
    const { book } = await readStorage(memoryDisk({ ...FORMAT_3, [key]: JSON.stringify(list) }));
    expect([path, book.lists.size]).toEqual([path, 2]);
  }
});

test('a list with an impossible price is dropped alone', async () => {
  const app = await open(edited(FORMAT_3, LIST, '1549', '0'));
  expect(listKeysOf(app)).toEqual(['0116|PREMIUM', '0116|DIESEL']);
});

test.each([
  ['the listing of the keys', (key) => key === undefined],
  ['every text', (key) => key !== undefined],
  ...Object.keys(FORMAT_3).map((unreadable) => [unreadable, (key) => key === unreadable]),
])(
  'nothing is removed or overwritten if the read of %s fails at start',
  async (_, isUnreadable) => {
    const app = launch(fakeOpinet().source, Object.assign(memoryDisk(FORMAT_3), { isUnreadable }));
    app.actions.setOnline(false);
    await app.started;
    app.stores.book.setState(
      addList(app.book(), judgeList({ areaCode: '11', fuel: 'DIESEL' }, listReply({}))),
    );
    await settle();
    expect(app.disk.texts).toMatchObject(FORMAT_3);
  },
);

test.each([
  ['cut short', CUT_SHORT],
  ['erased', undefined],
])('favourites %s while the app runs are written again', async (_, text) => {
  const app = await open(FORMAT_3);
  app.disk.texts[FAVOURITES] = text;
  await starOne(app);
  expect((await app.restart()).favouriteIds()).toEqual(['S00', ...IDS]);
});

test('later formats are left as they are', async () => {
  const later = { 'favourites/4': '{"lists":[]}', 'prefs/3': '{}', 'list/4/01': '{}' };
  const app = await open({ ...FORMAT_3, ...later });
  await starOne(app);
  await app.run('clearCache');
  expect(app.disk.texts).toMatchObject(later);
});

test.each([
  ['the original cannot be set aside', (key) => key !== FAVOURITES, []],
  ['only its copy fits, which is made once', (key) => key === FAVOURITES, [CUT_SHORT]],
])('damaged favourites stay as they are if %s', async (_, isFull, copies) => {
  const disk = Object.assign(memoryDisk({ [FAVOURITES]: CUT_SHORT }), { isFull });
  const app = await (await openDisk(disk)).restart();
  await starOne(app);
  expect([app.toast(), app.favouriteIds()]).toEqual(['favourites.notSaved', IDS.slice(0, 2)]);
  expect([disk.texts[FAVOURITES], setAside(app)]).toEqual([CUT_SHORT, copies]);
});

test('later damage is set aside beside the earlier', async () => {
  const app = await open({ [FAVOURITES]: CUT_SHORT });
  app.disk.texts[FAVOURITES] = 'junk';
  expect(setAside(await app.restart())).toEqual([CUT_SHORT, 'junk']);
});

describe('a full book', () => {
  const codes = DISTRICTS.slice(0, 101).map(({ code }) => code);
  let app;

  /** Changes the book as a reply would. Resolves to the keys that were written. */
  async function change(update) {
    app.disk.written.length = 0;
    app.stores.book.setState(update(app.book()));
    await settle();
    return app.disk.written;
  }
  const add = (areaCode, reply) =>
    change((book) => addList(book, judgeList({ areaCode, fuel: 'GASOLINE' }, reply)));

  // One station is in every list.
  beforeEach(async () => {
    app = await open({});
    for (const [index, code] of codes.slice(0, 100).entries()) {
      await add(code, listReply({ SHARED: 1700, [code]: 1710 }, minute(index - 200)));
    }
    app = await app.restart();
  });

  test('keeps the 100 most recent lists', async () => {
    await add(codes[0], listReply({}, minute(-1)));
    await add(codes[100], listReply({}));
    const kept = [...(await app.restart()).book().lists.values()].map(({ areaCode }) => areaCode);
    expect(kept).toEqual([...codes.slice(2, 100), codes[0], codes[100]]);
    expect(Object.keys(app.disk.texts)).toHaveLength(100);
  });

  test('writes one key for a new price, from a list or a detail', async () => {
    expect(await add(codes[7], listReply({ SHARED: 1750 }))).toEqual([
      `list/3/${codes[7]}|GASOLINE`,
    ]);
    expect(
      await change((book) =>
        addDetail(book, judgeDetail(detailReply('SHARED', { GASOLINE: 1760 })), NOON),
      ),
    ).toHaveLength(1);
    expect((await app.restart()).quote('SHARED').priceKrw).toBe(1760);
  });

  test('stores a list of the longest texts in under 100 KB', async () => {
    const long = '😀'.repeat(500);
    const fields = { OS_NM: long, NEW_ADR: long, VAN_ADR: long, POLL_DIV_CD: 'RTX', PRICE: 1689 };
    const point = { GIS_X_COOR: 314871.8, GIS_Y_COOR: 544012 };
    const rows = readListRows(
      numbered(20).map((id) => ({ UNI_ID: id + long, ...fields, ...point })),
    );
    const [key] = await add(codes[0], { ...listReply({}), rows });
    expect(JSON.parse(app.disk.texts[key]).rows).toHaveLength(20);
    expect(Buffer.byteLength(app.disk.texts[key])).toBeLessThan(100_000);
  });
});
