import { byId, detailReply, listReply, station } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { bookOf, listIn } from '../../tests/faults/ranked';
import { notFoundDetail } from './savedDetail';
import { isContradicted, isDetailContradicted } from './staleness';

const TWENTY = byId(Array.from({ length: 20 }, (_, index) => 1800 + index));
const IN_GANGNAM = { roadAddress: '서울 강남구 예시로 1' };
const guro = (prices, at, cutoffKrw = null) => listReply(prices, minute(at), cutoffKrw);

/** Stations named S00 and so on are in Gangnam, and the others in Guro. */
function seoul(prices, at) {
  const reply = listReply(prices, minute(at), 1819);
  const rows = reply.rows.map(({ station: { id }, priceKrw }) => {
    return { station: station(id, id.startsWith('S') ? IN_GANGNAM : {}), priceKrw };
  });
  return { ...reply, rows, areaCode: '01' };
}

test.each([
  ['one of its ten has another price', detailReply('S09', { GASOLINE: 1810 }), true],
  ['one beyond its ten now belongs there', detailReply('S15', { GASOLINE: 1805 }), true],
  ['one beyond its ten has risen', detailReply('S15', { GASOLINE: 1900 }), false],
  ['a detail agrees', detailReply('S00', { GASOLINE: 1800 }), false],
  ['an older detail disagrees', detailReply('S00', { GASOLINE: 1700 }, minute(-6)), false],
  ['a detail has a slip', detailReply('S00', { GASOLINE: 180 }), false],
  ['a station is not found', notFoundDetail('S00', minute(0)), false],
  ['a fuel is no longer reported', detailReply('S00', {}), false],
  ['a district has a cheaper station that it lacks', guro({ X: 1818 }, 0), true],
  ['that station only ties with its last', guro({ X: 1819 }, 0), false],
  ['that station is unusually cheap', guro({ X: 1410, Y: 1900 }, 0), true],
  ['that station is a slip beside its own rows', guro({ X: 799 }, 0), false],
  ['a district lacks one of its ten', { ...listReply({}), areaCode: '0113' }, true],
  ["that district's list is older", guro({ X: 1818 }, -6), false],
  ['that district is in another region', { ...guro({ X: 1700 }, 0), areaCode: '1009' }, false],
])("a region's list, when %s", (_, reply, verdict) => {
  const book = bookOf(seoul(TWENTY, -5), reply);
  expect(isContradicted(book, listIn(book, { areaCode: '01' }), NOON)).toBe(verdict);
});

test.each([
  ['a newer region lacks its first', seoul(TWENTY, 0), true],
  ['a newer region has one that it lacks', seoul({ ...TWENTY, X: 1810, Z: 1790 }, 0), true],
  ['an older region lacks its first', seoul(TWENTY, -6), false],
  ['a newer region holds it', seoul({ ...TWENTY, X: 1810 }, 0), false],
])("a district's list, when %s", (_, reply, verdict) => {
  const book = bookOf(guro({ X: 1810, Y: 1900 }, -5), reply);
  expect(isContradicted(book, listIn(book), NOON)).toBe(verdict);
});

test.each([
  ['a list that agrees', guro({ A: 1689 }, 0), false],
  ['an older list that disagrees', guro({ A: 1699 }, -11), false],
  ['a newer list that disagrees', guro({ A: 1699 }, 0), true],
  ['a newer list of a fuel that it left out', { ...guro({ A: 1599 }, 0), fuel: 'DIESEL' }, true],
])('a detail, after %s', (_, reply, verdict) => {
  const book = bookOf(detailReply('A', { GASOLINE: 1689 }, minute(-10)), reply);
  expect(isDetailContradicted(book, book.details.get('A'), NOON)).toBe(verdict);
});
