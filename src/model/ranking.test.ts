import * as fc from 'fast-check';

import { numbered, station } from '../../tests/faults/builders';
import { rankStations } from './ranking';

const rowsOf = (pairs) => pairs.map(([id, priceKrw]) => ({ station: station(id), priceKrw }));
const ranked = (pairs) =>
  rankStations(rowsOf(pairs)).map((row) => `${row.rank} ${row.station.id} ${row.priceKrw}`);
const pricesKept = (prices) =>
  rankStations(rowsOf(prices.map((won, index) => [`S${index}`, won]))).map((row) => row.priceKrw);

test('sorts by price as a number, then by id', () => {
  expect(ranked(Object.entries({ A2: 1699, A3: 1719, A10: 1699, B1: 999, A1: 1699 }))).toEqual([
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
      expect(rankStations(rowsOf(shuffled)).map((row) => row.station.id)).toEqual(numbered(10));
    }),
  );
});

test('a dropped row makes room for the eleventh', () => {
  const list = ranked(numbered(12).map((id, index) => [id, index === 0 ? 0 : 1600 + index]));
  expect([list[0], list.at(-1)]).toEqual(['1 S01 1601', '10 S10 1610']);
});

test('of rows that repeat an id, the first valid one counts', () => {
  expect(ranked([0, 1700, 1650].map((won) => ['A', won]))).toEqual(['1 A 1700']);
});

test.each([
  ['no rows', [], []],
  ['prices out of range', [0, -1, 5001, 5000, NaN], [5000]],
  ['a slip among five', [199, 1839, 1845, 1848, 1849], [1839, 1845, 1848, 1849]],
  ['two slips among five', [199, 184, 1845, 1848, 1849], [1845, 1848, 1849]],
  ['too few valid rows for a median', [199, 1839, 1845, 1848, 0], [199, 1839, 1845, 1848]],
  ['exactly half the median', [900, 1800, 1800, 1800, 1800], [900, 1800, 1800, 1800, 1800]],
  ['an even count', [899, 900, 1700, 1900, 1900, 1900], [900, 1700, 1900, 1900, 1900]],
])('%s', (_, given, kept) => {
  expect(pricesKept(given)).toEqual(kept);
});
