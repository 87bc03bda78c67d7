import * as fc from 'fast-check';

import { byId, detailReply, listReply, numbered, station } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { GURO_GASOLINE, rankReply, topTenOf } from '../../tests/faults/ranked';
import { addDetail, addList, EMPTY_BOOK, markNotFound } from './priceBook';
import {
  cautionOf,
  hasFreshList,
  lowestTrustedPrice,
  nearestOf,
  rankList,
  tankSaving,
} from './ranking';

const KEY = '0116|GASOLINE';
const rising = (count, from = 1600) => Array.from({ length: count }, (_, index) => from + index);
const itemsOf = (prices) => rankReply(listReply(byId(prices)));
const lines = (items) => items.map((row) => `${row.rank} ${row.station.id} ${row.priceKrw}`);
const withRows = (pairs) => ({
  ...listReply({}),
  rows: pairs.map(([id, priceKrw]) => ({ station: station(id), priceKrw })),
});

test('sorts by price as a number, then by id', () => {
  const reply = listReply({ A2: 1699, A3: 1719, A10: 1699, B1: 999, A1: 1699 });
  expect(lines(rankReply(reply))).toEqual([
    '1 B1 999',
    '2 A1 1699',
    '3 A10 1699',
    '4 A2 1699',
    '5 A3 1719',
  ]);
});

test('the id settles the tie at tenth, whatever order the rows came in', () => {
  const pairs = numbered(20).map((id) => [id, 1699]);
  fc.assert(
    fc.property(fc.shuffledSubarray(pairs, { minLength: 20 }), (shuffled) => {
      expect(rankReply(withRows(shuffled)).map((row) => row.station.id)).toEqual(numbered(10));
    }),
  );
});

test('a dropped row makes room for the eleventh', () => {
  const list = lines(itemsOf([0, ...rising(11, 1601)]));
  expect([list[0], list.at(-1)]).toEqual(['1 S01 1601', '10 S10 1610']);
});

test('of rows that repeat an id, the first valid one counts', () => {
  const reply = withRows([0, 1700, 1650].map((won) => ['A', won]));
  expect(lines(rankReply(reply))).toEqual(['1 A 1700']);
});

test.each([
  ['no rows', [], []],
  ['prices out of range', [0, -1, 5001, 5000, NaN], [5000]],
  ['a dropped digit alone', [199], []],
  ['a dropped digit in a list of two', [199, 1839], [1839]],
  ['a slip among three', [799, 1839, 1845], [1839, 1845]],
  ['two slips among five', [799, 784, 1845, 1848, 1849], [1845, 1848, 1849]],
  ['exactly half the median', [900, 1800, 1800, 1800, 1800], [900, 1800, 1800, 1800, 1800]],
  ['an even count', [899, 900, 1700, 1900, 1900, 1900], [900, 1700, 1900, 1900, 1900]],
])('%s', (_, given, kept) => {
  expect(itemsOf(given).map(({ priceKrw }) => priceKrw)).toEqual(kept);
});

test('every row at the lowest price is the lowest', () => {
  expect(itemsOf([1700, 1700, 1701]).map(({ isLowest }) => isLowest)).toEqual([true, true, false]);
});

describe('the tie beyond tenth', () => {
  const tieOf = (prices, cutoffKrw) => topTenOf(listReply(byId(prices), minute(0), cutoffKrw)).tie;
  const tied = (count) => [...rising(9), ...Array(count).fill(1819)];

  test.each([
    ['is counted', [...tied(4), ...rising(7, 1820)], 1826, { count: 3, isOpenEnded: false }],
    [
      'is open-ended if it runs to the end of a full reply',
      tied(11),
      1819,
      { count: 10, isOpenEnded: true },
    ],
    ['is exact if the reply holds every station', tied(4), null, { count: 3, isOpenEnded: false }],
  ])('%s', (_, prices, cutoffKrw, tie) => {
    expect(tieOf(prices, cutoffKrw)).toEqual({ ...tie, priceKrw: 1819 });
  });

  test.each([[[]], [tied(1)], [rising(12)]])('does not exist in %j', (prices) => {
    expect(tieOf(prices, null)).toBeNull();
  });
});

describe('newer prices in a full list', () => {
  const full = addList(
    EMPTY_BOOK,
    GURO_GASOLINE,
    listReply(byId(rising(20)), minute(-5), 1619),
    NOON,
  );
  const raise = (count, GASOLINE) =>
    numbered(count).reduce(
      (book, id) => addDetail(book, detailReply(id, { GASOLINE }), NOON),
      full,
    );
  const idsOf = (book) => rankList(book, KEY, NOON)?.items.map((row) => row.station.id);

  test('rank it again', () => {
    expect(idsOf(raise(1, 1603)).slice(0, 4)).toEqual(['S01', 'S02', 'S00', 'S03']);
  });

  test('push out a station that is dearer than its last row', () => {
    expect(idsOf(raise(11, 1619))).toContain('S00');
    expect(idsOf(raise(11, 1620))).toEqual(numbered(20).slice(11));
  });

  test('make it stale once fewer than ten are left, and missing once none is', () => {
    const freshness = [10, 11].map((count) => hasFreshList(raise(count, 1800), KEY, NOON));
    expect([freshness, idsOf(raise(20, 1800))]).toEqual([[true, false], undefined]);
  });
});

test('a price in doubt keeps its rank, and is never advertised', () => {
  let book = addList(EMPTY_BOOK, GURO_GASOLINE, listReply(byId([1410, ...rising(9, 1939)])), NOON);
  book = markNotFound(book, 'S01', NOON);
  book = addDetail(
    book,
    detailReply('S02', { GASOLINE: 1940 }, minute(0), '2018-03-01T00:00:00.000Z'),
    NOON,
  );
  const topTen = rankList(book, KEY, NOON);
  expect(topTen.items.slice(0, 4).map(cautionOf)).toEqual([
    'unusual',
    'notFound',
    'oldReport',
    null,
  ]);
  expect(lowestTrustedPrice(topTen)).toBe(1941);
  const savings = topTen.items.slice(0, 4).map((item) => tankSaving(item, topTen.items[9]));
  expect(savings).toEqual([null, null, null, 300]);
});

test('50 litres are compared with the nearest of the ten, unless that one is in doubt', () => {
  const items = itemsOf([1739, 1798, 1798, 1810]).map((item, index) => ({
    ...item,
    station: { ...item.station, lat: 37.5 + index / 100 },
  }));
  const nearest = nearestOf(items, { lat: 37.519, lng: 126.9 });
  expect(nearest.rank).toBe(3);
  expect(items.map((item) => tankSaving(item, nearest))).toEqual([2950, null, null, null]);
  expect(tankSaving(items[0], { ...nearest, isOldReport: true })).toBeNull();
  expect(nearestOf([], { lat: 37.5, lng: 126.9 })).toBeUndefined();
});
