import { detailReply, favourite, listReply, station } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { bookOf } from '../../tests/faults/ranked';
import { updateFavourite } from './favourite';
import { newestQuote, unknownQuote } from './quote';
import { notFoundDetail } from './savedDetail';

const DAY = 24 * 60;

// Each is one reply about station A, asked for that many minutes after noon.
const list = (priceKrw, at, query = {}) => ({
  ...listReply({ A: priceKrw, B: 1800, C: 1810 }, minute(at)),
  ...query,
});
const region = (priceKrw, at) => list(priceKrw, at, { areaCode: '01' });
const detail = (prices, at, reportedAt) =>
  detailReply('A', prices, minute(at), reportedAt && minute(reportedAt));
const notFound = (at) => notFoundDetail('A', minute(at));
const quoteAfter = (...replies) =>
  newestQuote(bookOf(...replies), unknownQuote(station('A'), 'GASOLINE'), NOON);

describe('gasoline at 1,689 from ten minutes ago', () => {
  test.each([
    ['a newer list', region(1699, 0)],
    ['a newer detail', detail({ GASOLINE: 1699 }, 0)],
  ])('gives way to %s', (_, reply) => {
    const quote = quoteAfter(list(1689, -10), reply);
    expect(quote).toMatchObject({ priceKrw: 1699, fetchedAt: minute(0), caution: null });
  });

  test.each([
    ['an older list', region(1699, -11), null],
    ['an older detail', detail({ GASOLINE: 1699 }, -11), null],
    ['a list of another fuel', list(1699, 0, { fuel: 'DIESEL' }), null],
    ['a slip in a list', region(799, 0), null],
    ['a dropped digit in a detail', detail({ GASOLINE: 169 }, 0), null],
    ['a slip in a detail', detail({ GASOLINE: 689, DIESEL: 1589 }, 0), null],
    ['an added digit', detail({ GASOLINE: 16_890 }, 0), null],
    ['a detail without it', detail({ DIESEL: 1589 }, 0), 'withdrawn'],
    ['an older detail without it', detail({ DIESEL: 1589 }, -11), null],
    ['"not found"', notFound(0), 'notFound'],
    ['an older "not found"', notFound(-11), null],
  ])('stays, with its time, after %s', (_, reply, caution) => {
    const quote = quoteAfter(list(1689, -10), reply);
    expect(quote).toMatchObject({ priceKrw: 1689, fetchedAt: minute(-10), caution });
  });
});

test('a price from before the clock was put back gives way', () => {
  expect(quoteAfter(list(1689, 600), detail({ GASOLINE: 1699 }, 0)).priceKrw).toBe(1699);
});

test('a price typed too high does not make its correction a slip', () => {
  const quote = quoteAfter(list(4799, -10), detail({ GASOLINE: 1799 }, 0));
  expect(quote).toMatchObject({ priceKrw: 1799, caution: null });
});

test('a list of any fuel ends "not found", but only its own fuel ends "withdrawn"', () => {
  const cautionAfter = (reply) =>
    quoteAfter(list(1689, -20), reply, list(1699, 0, { fuel: 'DIESEL' })).caution;
  expect([notFound(-10), detail({ DIESEL: 1699 }, -10)].map(cautionAfter)).toEqual([
    null,
    'withdrawn',
  ]);
});

test.each([
  ['30 days old when fetched', [detail({ GASOLINE: 1689 }, 0, -30 * DAY)], null],
  ['a minute older', [detail({ GASOLINE: 1689 }, 0, -30 * DAY - 1)], 'oldReport'],
  [
    'old, and listed since',
    [detail({ GASOLINE: 1689 }, -600, -40 * DAY), list(1689, 0)],
    'oldReport',
  ],
  ['old, at another price', [detail({ GASOLINE: 1679 }, -600, -40 * DAY), list(1689, 0)], null],
  [
    'new when fetched long ago',
    [detail({ GASOLINE: 1689 }, -31 * DAY, -32 * DAY), list(1689, 0)],
    null,
  ],
])('a report that was %s', (_, replies, caution) => {
  expect(quoteAfter(...replies).caution).toBe(caution);
});

describe('an unusual price', () => {
  const ordinary = (at) => listReply({ A: 1410, D: 1450 }, minute(at));

  test.each([
    ['25% under its diesel', [detail({ GASOLINE: 1350, DIESEL: 1800 }, 0)], null],
    ['a won more than that', [detail({ GASOLINE: 1349, DIESEL: 1800 }, 0)], 'unusual'],
    ['that a fresh list doubts, and a newer does not', [region(1410, -29), ordinary(0)], 'unusual'],
    ['that only a stale list doubts', [region(1410, -30), ordinary(0)], null],
    [
      'that a stale list doubts, and a detail repeats',
      [region(1410, -600), detail({ GASOLINE: 1410 }, 0)],
      'unusual',
    ],
    ['that has been corrected', [region(1410, -5), detail({ GASOLINE: 1810 }, 0)], null],
  ])('%s', (_, replies, caution) => {
    expect(quoteAfter(...replies).caution).toBe(caution);
  });

  test("keeps a favourite's mark until its price changes or a list judges it anew", () => {
    const saved = favourite('A', { priceKrw: 1889, fetchedAt: minute(-90) });
    const marked = updateFavourite(bookOf(detail({ GASOLINE: 1410 }, -60)), saved, NOON);
    const later = [
      [],
      [detail({ GASOLINE: 1410 }, 0)],
      [detail({ GASOLINE: 1420 }, 0)],
      [ordinary(0)],
    ];
    const cautions = later.map(
      (replies) => updateFavourite(bookOf(...replies), marked, NOON).caution,
    );
    expect(cautions).toEqual(['unusual', 'unusual', null, null]);
  });
});

test('a favourite stays "not found" after its detail has left the cache', () => {
  const gone = favourite('A', { fetchedAt: minute(-20), caution: 'notFound' });
  const cautionAfter = (reply) => updateFavourite(bookOf(reply), gone, NOON).caution;
  expect([list(1699, -10, { fuel: 'DIESEL' }), list(1699, 0)].map(cautionAfter)).toEqual([
    'notFound',
    null,
  ]);
});

test('a newer reply brings its brand, and keeps what it leaves blank', () => {
  const changed = {
    ...detail({ GASOLINE: 1689 }, 0),
    station: station('A', { name: 'A', brand: 'GS', roadAddress: '' }),
  };
  expect(quoteAfter(changed).station).toEqual(station('A', { brand: 'GS' }));
});
