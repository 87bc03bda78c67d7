import * as fc from 'fast-check';

import { detailReply, listReply, station } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { bookOf, listIn } from '../../tests/faults/ranked';
import { DISTRICTS } from './areas/areas';
import { centreOf } from './areas/places';
import { metresBetween } from './geo';
import { rowQuote } from './quote';
import { rankList } from './ranking';
import { findBaseline, nearerTiedStation, tankSaving } from './saving';

const HERE = { lat: 37.5, lng: 126.9 };
const KM_PER_DEGREE = 111.195;

/** A station that many kilometres north of the driver. */
const row = (id, priceKrw, km, overrides = {}) => ({
  station: station(id, { lat: HERE.lat + km / KM_PER_DEGREE, ...overrides }),
  priceKrw,
});
const list = (rows, query = {}) => ({ ...listReply({}), rows, ...query });

function adviceOn(book, position = HERE) {
  const baseline = findBaseline(book, { fuel: 'GASOLINE', position }, NOON);
  const saved = listIn(book);
  const savings = saved.rows.map((each) => {
    const quote = rowQuote(book, { list: saved, row: each }, NOON);
    return baseline && tankSaving(book, { quote, baseline, position }, NOON);
  });
  return { baseline, savings };
}

test("measures against her own station, though it is in another district's list", () => {
  const home = list([row('HOME', 1958, 0.14)], { areaCode: '0113' });
  const { baseline, savings } = adviceOn(
    bookOf(home, list([row('A', 1719, 2), row('B', 1855, 1)])),
  );
  expect([baseline.station.id, savings]).toEqual(['HOME', [11_950, 5150]]);
});

test('looks beyond the ten for her station', () => {
  const ten = Array.from({ length: 10 }, (_, index) => row(`S${index}`, 1700, 1));
  expect(adviceOn(bookOf(list([...ten, row('NEAR', 1715, 0.5)]))).savings[0]).toBe(750);
});

test.each([
  ['stale', [list([row('X', 1900, 0.1)], { areaCode: '0113', fetchedAt: minute(-30) })]],
  ['of another fuel', [list([row('X', 1900, 0.1)], { fuel: 'DIESEL' })]],
  ['unusual', [list([row('X', 1400, 0.1), row('Y', 1900, 5)], { areaCode: '0113' })]],
  ['no longer reported', [list([row('X', 1900, 0.1)], { areaCode: '0113' }), detailReply('X', {})]],
  ...[
    { brand: 'EXPRESSWAY_ECONOMY' },
    { name: '가람(부산방향)주유소' },
    { name: '가람(하)주유소' },
    { roadAddress: '서울 구로구 예시고속도로 1' },
  ].map((marks) => [
    Object.values(marks)[0],
    [list([row('X', 1900, 0.1, marks)], { areaCode: '0113' })],
  ]),
])('a nearer price that is %s is no baseline', (_, replies) => {
  const book = bookOf(list([row('A', 1750, 2), row('B', 1800, 1)]), ...replies);
  expect(adviceOn(book)).toMatchObject({ baseline: { priceKrw: 1800 }, savings: [2500, null] });
});

test.each([
  ['just pays for the drive', row('A', 1782, 3.4), 900],
  ['does not', row('A', 1782, 3.6), null],
  ['is on an expressway', row('A', 1700, 2, { brand: 'EXPRESSWAY_ECONOMY' }), null],
  ['is in doubt', row('A', 1400, 2), null],
])('a cheaper station that %s', (_, cheaper, saving) => {
  expect(adviceOn(bookOf(list([cheaper, row('B', 1800, 1)]))).savings[0]).toBe(saving);
});

test.each([
  ['a newer list of its region lacks', list([row('B', 1800, 1)], { areaCode: '01' })],
  [
    'an earlier detail that is still fresh denies',
    detailReply('A', { GASOLINE: 1919 }, minute(-6)),
  ],
])('no saving is claimed for a price that %s', (_, reply) => {
  const guro = list([row('A', 1750, 2), row('B', 1800, 1)], { fetchedAt: minute(-5) });
  expect(adviceOn(bookOf(guro, reply))).toMatchObject({
    baseline: { priceKrw: 1800 },
    savings: [null, null],
  });
});

test('a further station does not stand in for one whose list is contradicted', () => {
  const guro = list([row('A', 1750, 3), row('B', 1800, 1)], { fetchedAt: minute(-5) });
  const risen = { ...detailReply('A', { GASOLINE: 1790 }), station: guro.rows[0].station };
  expect(adviceOn(bookOf(guro, risen)).baseline).toBeNull();
});

test('nothing is said of a list that is far away', () => {
  const book = bookOf(list([row('A', 1700, 10.2), row('B', 1800, 10.1)]));
  expect(adviceOn(book)).toEqual({ baseline: null, savings: [null, null] });
});

test.each([
  ['nearer than all ten', 1.1, 0.05, 'T'],
  ['further than one of them', 1.1, 1.2, undefined],
  ['over 10 km away', 12, 11, undefined],
])('the tie line and a station that is %s', (_, tenKm, tiedKm, offered) => {
  const ten = Array.from({ length: 10 }, (_, index) => row(`S${index}`, 1700, tenKm));
  const book = bookOf(list([...ten, row('T', 1700, tiedKm), row('U', 1701, 0)]));
  expect(nearerTiedStation(rankList(book, listIn(book), NOON), HERE)?.station.id).toBe(offered);
});

test('anywhere in the country, a saving pays for its drive, and the cheaper never saves less', () => {
  const offset = fc.integer({ min: -150, max: 150 }).map((value) => value / 1000);
  const stations = fc.array(fc.tuple(offset, offset, fc.integer({ min: 1650, max: 1850 })), {
    minLength: 40,
    maxLength: 40,
  });
  let claims = 0;
  const holds = ({ code }, drawn) => {
    const position = centreOf(code);
    const rows = drawn.map(([north, east, priceKrw], index) => ({
      station: station(`S${index}`, { lat: position.lat + north, lng: position.lng + east }),
      priceKrw,
    }));
    const book = bookOf(list(rows.slice(0, 20)), list(rows.slice(20), { areaCode: '0113' }));
    const { baseline, savings } = adviceOn(book, position);
    const km = ({ station }) => metresBetween(position, station) / 1000;
    const claimed = listIn(book).rows.flatMap((each, index) =>
      savings[index] ? [[each, savings[index]]] : [],
    );
    for (const [each, saving] of claimed) {
      const extraLitres = (2 * (km(each) - km(baseline))) / 10;
      expect(50 * baseline.priceKrw).toBeGreaterThan((50 + extraLitres) * each.priceKrw);
      expect(saving).toBe(50 * (baseline.priceKrw - each.priceKrw));
      expect(km(baseline)).toBeLessThanOrEqual(Math.min(10, km(each)));
    }
    const amounts = claimed.map(([, saving]) => saving);
    expect(amounts).toEqual([...amounts].sort((a, b) => b - a));
    claims += claimed.length;
  };
  fc.assert(fc.property(fc.constantFrom(...DISTRICTS), stations, holds), { numRuns: 300 });
  expect(claims).toBeGreaterThan(300);
});
