import { detailReply, listReply, numbered, station } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { GURO_GASOLINE } from '../../tests/faults/ranked';
import {
  addDetail,
  addList,
  addMergedList,
  addRecords,
  EMPTY_BOOK,
  markNotFound,
  pruneBook,
  sortedRows,
} from './priceBook';
import { hasFreshDetail, isUnreported } from './stationRecord';

const REPORTED = '2027-01-05T03:00:00.000Z';

// Each step adds one reply about station A, asked for that many minutes after noon.
const list =
  (priceKrw, at, fuel = 'GASOLINE', others = {}) =>
  (book) =>
    addList(
      book,
      { ...GURO_GASOLINE, fuel },
      listReply({ A: priceKrw, ...others }, minute(at)),
      NOON,
    );
const longList = (priceKrw, at) => list(priceKrw, at, 'GASOLINE', { B: 1800, C: 1810 });
const detail =
  (prices, at, reportedAt = null) =>
  (book) =>
    addDetail(book, detailReply('A', prices, minute(at), reportedAt), NOON);
const bookAfter = (...steps) => steps.reduce((book, step) => step(book), EMPTY_BOOK);
const recordAfter = (...steps) => bookAfter(...steps).stations.get('A');
const rowsOf = (book) =>
  sortedRows(book, book.lists.get('0116|GASOLINE')).map(({ priceKrw }) => priceKrw);

describe('gasoline at 1,689 from ten minutes ago', () => {
  const quoteAfter = (...steps) => recordAfter(longList(1689, -10), ...steps).quotes.GASOLINE;

  test.each([
    ['a newer list', list(1699, 0)],
    ['a newer detail', detail({ GASOLINE: 1699 }, 0)],
  ])('gives way to %s', (_, step) => {
    expect(quoteAfter(step)).toEqual({ priceKrw: 1699, fetchedAt: minute(0), reportedAt: null });
  });

  test.each([
    ['an older list', list(1699, -11)],
    ['an older detail', detail({ GASOLINE: 1699 }, -11, REPORTED)],
    ['a list of another fuel', list(1599, 0, 'DIESEL')],
    ['a detail without it', detail({ DIESEL: 1589 }, 0)],
    ['a slip in a long list', longList(799, 0)],
    ['a slip in a list of one', list(799, 0)],
    ['a dropped digit in a detail', detail({ GASOLINE: 169 }, 0, REPORTED)],
    ['a slip in a detail', detail({ GASOLINE: 689, DIESEL: 1589 }, 0)],
    ['a slip beside a dropped digit', detail({ GASOLINE: 799, DIESEL: 158 }, 0)],
    ['an added digit', detail({ GASOLINE: 16_890 }, 0)],
    ['"not found"', (book) => markNotFound(book, 'A', NOON)],
  ])('stays, with its time, after %s', (_, step) => {
    expect(quoteAfter(step)).toEqual({ priceKrw: 1689, fetchedAt: minute(-10), reportedAt: null });
  });

  test('stays when two slips in one detail would vouch for each other', () => {
    const quote = quoteAfter(list(1589, -10, 'DIESEL'), detail({ GASOLINE: 689, DIESEL: 589 }, 0));
    expect(quote.priceKrw).toBe(1689);
  });

  test('takes the report time of a detail that agrees, even an older one', () => {
    const quote = quoteAfter(detail({ GASOLINE: 1689 }, -11, REPORTED));
    expect(quote).toEqual({ priceKrw: 1689, fetchedAt: minute(-10), reportedAt: REPORTED });
  });
});

test('a price from before the clock was put back gives way', () => {
  const { quotes } = recordAfter(list(1689, 600), detail({ GASOLINE: 1699 }, 0));
  expect(quotes.GASOLINE.priceKrw).toBe(1699);
});

test('a late detail fills in a price that the newer one had wrong, and changes nothing else', () => {
  const record = recordAfter(
    detail({ GASOLINE: 168, DIESEL: 1599 }, 0),
    detail({ GASOLINE: 1689, DIESEL: 1589, PREMIUM: 1989 }, -1),
  );
  expect(record).toMatchObject({
    quotes: { GASOLINE: { priceKrw: 1689, fetchedAt: minute(-1) }, DIESEL: { priceKrw: 1599 } },
    unreported: ['PREMIUM'],
    detailFetchedAt: minute(0),
  });
});

test('a price typed too high does not make its correction a slip', () => {
  const { quotes } = recordAfter(longList(4799, -10), detail({ GASOLINE: 1799, DIESEL: 1699 }, 0));
  expect([quotes.GASOLINE.priceKrw, quotes.DIESEL.priceKrw]).toEqual([1799, 1699]);
});

test('a slip that nothing could judge is dropped once the other fuels are known', () => {
  const alone = [list(799, -10), list(799, -5)];
  expect(rowsOf(bookAfter(...alone))).toEqual([799]);
  expect(rowsOf(bookAfter(...alone, detail({ GASOLINE: 799, DIESEL: 1699 }, 0)))).toEqual([]);
});

describe('a fuel', () => {
  const withdrawn = [list(1689, -20), detail({ DIESEL: 1589 }, -10)];

  test('is unknown before the detail, and unreported after one that leaves it out', () => {
    const verdicts = [withdrawn.slice(0, 1), withdrawn].map((steps) =>
      isUnreported(recordAfter(...steps), 'PREMIUM'),
    );
    expect(verdicts).toEqual([false, true]);
  });

  test.each([
    ['nothing', (book) => book, []],
    ['an older list', list(1689, -15), []],
    ['a slip', detail({ GASOLINE: 168, DIESEL: 1589 }, 0), []],
    ['a newer list', list(1689, 0), [1689]],
    ['a newer detail', detail({ GASOLINE: 1699 }, 0), [1699]],
  ])('that was withdrawn is ranked, after %s, as %j', (_, step, rows) => {
    expect(rowsOf(bookAfter(...withdrawn, step))).toEqual(rows);
  });

  test('is not withdrawn by a detail older than its list', () => {
    expect(rowsOf(bookAfter(list(1689, 0), detail({ DIESEL: 1589 }, -1)))).toEqual([1689]);
  });
});

describe('a detail', () => {
  const looked = detail({ GASOLINE: 1689 }, -10, REPORTED);

  test.each([
    ['a list that agrees', list(1689, 0), true],
    ['an older list that disagrees', list(1699, -11), true],
    ["a list's slip", list(799, 0), true],
    ['a newer list that disagrees', list(1699, 0), false],
    ['a newer list of a fuel that it left out', list(1599, 0, 'DIESEL'), false],
  ])('after %s is reused: %s', (_, step, verdict) => {
    expect(hasFreshDetail(recordAfter(looked, step), NOON)).toBe(verdict);
  });

  test('that a newer list overtook is not reused', () => {
    expect(hasFreshDetail(recordAfter(list(1699, 0), looked), NOON)).toBe(false);
  });

  test.each([
    ['while the detail is fresh', looked, 1689, REPORTED],
    [
      'while it warns of an old report',
      detail({ GASOLINE: 1689 }, -600, minute(-50_000)),
      1689,
      minute(-50_000),
    ],
    ['no longer than that', detail({ GASOLINE: 1689 }, -600, REPORTED), 1689, null],
    ['never for another price', looked, 1699, null],
  ])("lends its report time to a list's price %s", (_, step, priceKrw, reportedAt) => {
    expect(recordAfter(step, list(priceKrw, 0)).quotes.GASOLINE.reportedAt).toBe(reportedAt);
  });
});

test.each([
  ['a list', list(1689, 0), false],
  ['a detail', detail({ GASOLINE: 1689 }, 0), true],
])('%s that holds a station ends its "not found"', (_, step, isFresh) => {
  const record = recordAfter(list(1689, -10), (book) => markNotFound(book, 'A', NOON), step);
  expect([record.notFound, hasFreshDetail(record, NOON)]).toEqual([false, isFresh]);
});

test('a newer reply brings its brand, and keeps what it leaves blank', () => {
  const changed = {
    ...detailReply('A', {}),
    station: station('A', { name: 'A', brand: 'GS', roadAddress: '' }),
  };
  const record = recordAfter(list(1689, -10), (book) => addDetail(book, changed, NOON));
  expect(record.station).toEqual(station('A', { brand: 'GS' }));
});

test('of two copies of a record the later revision wins, in either order', () => {
  const [older, newer] = [
    recordAfter(list(1689, -10)),
    recordAfter(list(1689, -10), list(1699, 0)),
  ];
  expect(addRecords(EMPTY_BOOK, [older, newer]).stations.get('A')).toBe(newer);
  expect(addRecords(EMPTY_BOOK, [newer, older]).stations.get('A')).toBe(newer);
});

test('a merged list keeps the cheapest 20, and the time of its oldest part', () => {
  const prices = (prefix, from) =>
    Object.fromEntries(numbered(12, prefix).map((id, index) => [id, from + index * 2]));
  let book = addList(
    EMPTY_BOOK,
    { areaCode: '0702', fuel: 'DIESEL' },
    listReply(prices('A', 1600)),
    NOON,
  );
  book = addList(
    book,
    { areaCode: '0703', fuel: 'DIESEL' },
    listReply(prices('B', 1601), minute(-9)),
    NOON,
  );
  book = addMergedList(book, { areaCode: '07', fuel: 'DIESEL' }, [...book.lists.values()]);
  expect(book.lists.get('07|DIESEL')).toMatchObject({
    stationIds: numbered(10, '').flatMap((digits) => [`A${digits}`, `B${digits}`]),
    cutoffKrw: 1619,
    fetchedAt: minute(-9),
  });
});

test('pruning keeps 100 lists, their stations, and whatever is in use', () => {
  const codes = numbered(103);
  const full = codes.reduce(
    (book, areaCode) =>
      addList(book, { areaCode, fuel: 'DIESEL' }, listReply({ [areaCode]: 1600 }), NOON),
    EMPTY_BOOK,
  );
  const { lists, stations } = pruneBook(full, { listKey: 'S00|DIESEL', stationIds: ['S02'] });
  expect([...lists.values()].map(({ areaCode }) => areaCode)).toEqual(['S00', ...codes.slice(4)]);
  expect([...stations.keys()]).toEqual(['S02', 'S00', ...codes.slice(4)]);
});
