import * as fc from 'fast-check';

import { byId, detailReply, listReply, numbered, station } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { bookOf, listIn, rankReply, topTenOf } from '../../tests/faults/ranked';
import { lowestTrustedPrice, rankList } from './ranking';
import { notFoundDetail } from './savedDetail';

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
    const { items, ...rest } = tieOf(prices, cutoffKrw);
    expect({ count: items.length, ...rest }).toEqual({ ...tie, priceKrw: 1819 });
  });

  test.each([[[]], [tied(1)], [rising(12)]])('does not exist in %j', (prices) => {
    expect(tieOf(prices, null)).toBeNull();
  });
});

test('a newer price changes neither the order nor the prices, and is told on its row', () => {
  const book = bookOf(
    listReply(byId(rising(3)), minute(-5)),
    detailReply('S00', { GASOLINE: 1919 }),
  );
  const { items } = rankList(book, listIn(book), NOON);
  expect(lines(items)).toEqual(['1 S00 1600', '2 S01 1601', '3 S02 1602']);
  expect(items[0]).toMatchObject({ caution: 'changed', newPriceKrw: 1919 });
});

test('a price in doubt keeps its rank, and is never advertised', () => {
  const book = bookOf(
    listReply(byId([1410, ...rising(9, 1939)])),
    notFoundDetail('S01', minute(0)),
    detailReply('S02', { GASOLINE: 1940 }, minute(0), '2018-03-01T00:00:00.000Z'),
    detailReply('S03', { DIESEL: 1841 }),
  );
  const cautions = rankList(book, listIn(book), NOON).items.map(({ caution }) => caution);
  expect(cautions.slice(0, 5)).toEqual(['unusual', 'notFound', 'oldReport', 'withdrawn', null]);
  expect(lowestTrustedPrice(book, listIn(book), NOON)).toBe(1942);
});
