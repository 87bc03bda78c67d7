import * as fc from 'fast-check';

import { judgeDetail } from '@/model/savedDetail';

import { minute } from '../../../tests/faults/clock';
import { rankReply } from '../../../tests/faults/ranked';
import { SourceError } from '../fuelSource';
import { readDetail, readEnvelope, readListRows } from './replies';

const PLACE = {
  UNI_ID: 'T1',
  OS_NM: ' 예시  주유소',
  NEW_ADR: '서울 강남구  예시로 1',
  VAN_ADR: '서울 강남구 예시동 2',
  GIS_X_COOR: 314871.8,
  GIS_Y_COOR: 544012,
};
const STATION = {
  id: 'T1',
  name: '예시 주유소',
  brand: 'SOIL',
  roadAddress: '서울 강남구 예시로 1',
  lotAddress: '서울 강남구 예시동 2',
  lat: expect.closeTo(37.4943429, 6),
  lng: expect.closeTo(127.0350928, 6),
};
const ROW = { ...PLACE, POLL_DIV_CD: 'SOL', PRICE: 1689 };
const GOOD_ROW = { ...ROW, UNI_ID: 'GOOD' };
const PRICE = { PRODCD: 'B027', PRICE: 1689, TRADE_DT: '20270105', TRADE_TM: '075719' };
const DETAIL = { ...PLACE, POLL_DIV_CO: 'SOL', TEL: '02-123-4567', OIL_PRICE: [PRICE] };

const bodyOf = (rows) => JSON.stringify({ RESULT: { OIL: rows } });
const list = (...rows) => readListRows(readEnvelope(bodyOf(rows)));
const rank = (rows) => rankReply({ rows, cutoffKrw: null, fetchedAt: minute(0) });
const detail = (changes) =>
  readDetail(readEnvelope(bodyOf([{ ...DETAIL, ...changes }])), 'T1', minute(0));

describe('the envelope', () => {
  test('may have a byte order mark, stray whitespace and raw line breaks in strings', () => {
    const body = '\ufeff\r\n {"RESULT":\n{"OIL":[{"TRADE_TM":"145910\r\n\t"}\n]} }\n';
    expect(readEnvelope(body)).toEqual([{ TRADE_TM: '145910   ' }]);
  });

  test.each(['', 'null', '[]', '<html>', '{"RESULT":{}}', '{"RESULT":{"OIL":{}}}'])(
    '%j is a failure, never an empty list',
    (body) => expect(() => readEnvelope(body)).toThrow('failed'),
  );

  test('cut at any character, it is a failure', () => {
    const body = bodyOf([ROW, GOOD_ROW]);
    for (let end = 0; end < body.length; end++) {
      expect(() => readEnvelope(body.slice(0, end))).toThrow('failed');
    }
  });
});

describe('a list', () => {
  test('gives stations and prices', () => {
    expect(list(ROW)).toEqual([{ station: STATION, priceKrw: 1689 }]);
  });

  test.each([
    ...Object.entries({ SKE: 'SK', GSC: 'GS', HDO: 'HYUNDAI', SOL: 'SOIL', RTO: 'ECONOMY' }),
    ...Object.entries({ RTE: 'ECONOMY', RTX: 'EXPRESSWAY_ECONOMY', NHO: 'NH', ETC: 'INDEPENDENT' }),
    [' ske ', 'SK'],
    ...['ZZZ', '', 'constructor', null, undefined, 7].map((code) => [code, 'UNKNOWN']),
  ])('reads the brand %j as %s', (POLL_DIV_CD, brand) => {
    expect(list({ ...ROW, POLL_DIV_CD })[0].station.brand).toBe(brand);
  });

  test.each(['1689', ' 1,689 ', '1689.00'])('reads the price %j', (won) => {
    expect(list({ ...ROW, PRICE: won })[0].priceKrw).toBe(1689);
  });

  test.each([
    [{ GIS_X_COOR: '314871.80000', GIS_Y_COOR: '544012' }, {}],
    [{ NEW_ADR: ' ' }, { roadAddress: '' }],
    [
      { NEW_ADR: null, VAN_ADR: undefined },
      { roadAddress: '', lotAddress: null },
    ],
    [{ OS_NM: { ko: '예시' } }, { name: 'T1' }],
    [{ OS_NM: '예시\u0000\u202e<i>&#(가)' }, { name: '예시 <i>&#(가)' }],
    [{ OS_NM: '가'.repeat(500) }, { name: `${'가'.repeat(79)}…` }],
    [{ UNI_ID: 42 }, { id: '42' }],
  ])('keeps a row with odd fields (%#)', (changes, differences) => {
    expect(list({ ...ROW, ...changes })[0].station).toEqual({ ...STATION, ...differences });
  });

  test.each([
    ...[undefined, null, ' ', {}].map((UNI_ID) => ({ UNI_ID })),
    ...[undefined, null, '', true, [1689], '16,89', '1e3', '0x699'].map((won) => ({ PRICE: won })),
    ...[undefined, null, '', 9_000_000].map((GIS_X_COOR) => ({ GIS_X_COOR })),
    { GIS_X_COOR: 0, GIS_Y_COOR: 0 },
    { GIS_X_COOR: 127.03, GIS_Y_COOR: 37.49 },
  ])('drops a row with %p, and fails if no other is left', (changes) => {
    const bad = { ...ROW, ...changes };
    expect(list(bad, null, GOOD_ROW).map(({ station }) => station.id)).toEqual(['GOOD']);
    expect(() => list(bad)).toThrow('failed');
  });

  test('a repeated id is ranked once, and a price of 0 not at all', () => {
    const rows = list(ROW, { ...ROW, UNI_ID: ' T1 ' }, { ...GOOD_ROW, PRICE: 0 });
    expect(rank(rows)).toMatchObject([{ rank: 1, station: STATION, priceKrw: 1689 }]);
  });
});

describe('a detail', () => {
  test('gives the three fuels in any order, the phone and the facilities', () => {
    const others = Object.entries({ C004: 1050, D047: '1589', B034: 1989 });
    const OIL_PRICE = [...others.map(([PRODCD, won]) => ({ PRODCD, PRICE: won })), PRICE];
    expect(detail({ OIL_PRICE, CVS_YN: 'Y', MAINT_YN: 'N', KPETRO_YN: 'Y' })).toEqual({
      station: STATION,
      prices: {
        GASOLINE: { priceKrw: 1689, reportedAt: '2027-01-04T22:57:19.000Z' },
        DIESEL: { priceKrw: 1589, reportedAt: null },
        PREMIUM: { priceKrw: 1989, reportedAt: null },
      },
      phone: '02-123-4567',
      facilities: ['shop', 'certified'],
      fetchedAt: minute(0),
    });
  });

  test.each([
    { POLL_DIV_CO: 'GSC' },
    { POLL_DIV_CO: undefined, POLL_DIV_CD: 'GSC' },
    { POLL_DIV_CO: '  ', POLL_DIV_CD: 'GSC' },
  ])('reads the brand from %j', (fields) => {
    expect(detail(fields).station.brand).toBe('GS');
  });

  test.each(['', 0, null, undefined])('premium at %p is not reported', (won) => {
    const { prices } = detail({ OIL_PRICE: [{ ...PRICE, PRODCD: 'B034', PRICE: won }, PRICE] });
    expect(Object.keys(prices)).toEqual(['GASOLINE']);
  });

  test.each([[undefined], [null], [[]], [[{ ...PRICE, PRICE: '' }]], [[{ ...PRICE, PRICE: 0 }]]])(
    'a station may report no price at all: %j',
    (OIL_PRICE) => expect(detail({ OIL_PRICE }).prices).toEqual({}),
  );

  test.each([
    ['20251202', '235959', '2025-12-02T14:59:59.000Z'],
    ['20270101', '000000', '2026-12-31T15:00:00.000Z'],
    ['20270105', '145910\r\n  ', '2027-01-05T05:59:10.000Z'],
    [20270105, 75719, '2027-01-04T22:57:19.000Z'],
    ['20270230', '075719', null],
    ['20270105', '246100', null],
    ['00000000', '000000', null],
    ['20270105', '', null],
    [null, '075719', null],
  ])('a report of %j at %j Korean time is %s', (TRADE_DT, TRADE_TM, reportedAt) => {
    const { prices } = detail({ OIL_PRICE: [{ ...PRICE, TRADE_DT, TRADE_TM }] });
    expect(prices.GASOLINE).toEqual({ priceKrw: 1689, reportedAt });
  });

  test.each([
    ['another station', { UNI_ID: 'T2' }],
    ['a point outside Korea', { GIS_X_COOR: 0, GIS_Y_COOR: 0 }],
    ['prices that are no list', { OIL_PRICE: 'none' }],
    ['prices under other names', { OIL_PRICE: [{ PRODCD: 'B027', AMOUNT: 1689 }, null] }],
  ])('%s is a failure', (_, changes) => {
    expect(() => detail(changes)).toThrow('failed');
  });
});

describe('fuzzing', () => {
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary', maxLength: 200, size: 'max' }),
    fc.integer({ min: -10, max: 900_000 }),
    fc.constantFrom(undefined, '', '\ud800', '1,689', '20270105'),
  );
  const damaged = (row) =>
    fc
      .dictionary(fc.constantFrom(...Object.keys(row)), junk, { maxKeys: 3 })
      .map((changes) => ({ ...row, ...changes }));
  const RUNS = { numRuns: Number(process.env.RUNS ?? 500) };

  function expectSound({ id, name, roadAddress, lotAddress, lat, lng }, prices) {
    expect(id && name).toBeTruthy();
    expect([id, name, roadAddress, lotAddress].join('|')).not.toMatch(/[\p{Cc}\p{Cf}\p{Cs}]| {2}/u);
    expect(lat >= 33 && lat <= 39 && lng >= 124 && lng <= 132).toBe(true);
    expect(prices.filter((won) => !(Number.isInteger(won) && won >= 500 && won <= 5000))).toEqual(
      [],
    );
  }

  /** The result, or null for a SourceError. Any other error is a fault. */
  function attempt(read) {
    try {
      return read();
    } catch (error) {
      expect(error).toBeInstanceOf(SourceError);
      return null;
    }
  }

  test('damaged rows never cost the good one, and what is ranked is sound', () => {
    const rows = fc.array(fc.oneof(damaged(ROW), junk), { maxLength: 9 });
    const holds = (others) => {
      const read = list(...others, GOOD_ROW);
      expect(read.at(-1)).toEqual({ station: { ...STATION, id: 'GOOD' }, priceKrw: 1689 });
      for (const { station, priceKrw } of rank(read)) expectSound(station, [priceKrw]);
    };
    fc.assert(fc.property(rows, holds), RUNS);
  });

  test('a damaged detail is sound or a failure', () => {
    const holds = (place, OIL_PRICE) => {
      const read = attempt(() => detail({ OIL_PRICE, ...place }));
      if (!read) return;
      const { station, prices } = judgeDetail(read);
      expectSound(
        station,
        Object.values(prices).flatMap((price) => (price?.isValid ? price.priceKrw : [])),
      );
    };
    fc.assert(fc.property(damaged(PLACE), fc.array(fc.oneof(damaged(PRICE), junk)), holds), RUNS);
  });

  test('a body with noise spliced in is sound or a failure', () => {
    const body = bodyOf([ROW, GOOD_ROW]);
    const holds = (at, dropped, noise) => {
      const noisy = body.slice(0, at) + noise + body.slice(at + dropped);
      const rows = attempt(() => readListRows(readEnvelope(noisy))) ?? [];
      for (const { station, priceKrw } of rank(rows)) expectSound(station, [priceKrw]);
    };
    const noise = fc.string({ unit: 'binary-ascii', maxLength: 4 });
    fc.assert(fc.property(fc.nat(body.length), fc.nat(8), noise, holds), RUNS);
  });
});
