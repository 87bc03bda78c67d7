import { detailReply, listReply, numbered } from '../../tests/faults/builders';
import { minute, NOON } from '../../tests/faults/clock';
import { bookOf, listIn } from '../../tests/faults/ranked';
import { addDetail, addList, listingsOf } from './priceBook';
import { judgeDetail } from './savedDetail';
import { judgeList } from './savedList';

const listOf = (areaCode) => ({ ...listReply({ A: 1600 }), areaCode });

test('adding a reply changes no other', () => {
  const before = bookOf(listReply({ A: 1600 }, minute(-5)));
  const saved = JSON.stringify(listIn(before));
  const region = judgeList({ areaCode: '01', fuel: 'GASOLINE' }, listReply({ A: 1700 }));
  const after = addDetail(addList(before, region), judgeDetail(detailReply('A', {})), NOON);
  expect([listIn(after) === listIn(before), JSON.stringify(listIn(after))]).toEqual([true, saved]);
  expect(listingsOf(after, 'A').map(({ row }) => row.priceKrw)).toEqual([1600, 1700]);
});

test('a detail that is answered late does not replace a newer one', () => {
  const book = bookOf(detailReply('A', { GASOLINE: 1699 }));
  const late = judgeDetail(detailReply('A', { GASOLINE: 1689 }, minute(-1)));
  expect(addDetail(book, late, NOON)).toBe(book);
});

test("Sejong's region and its one district share a list", () => {
  expect(listIn(bookOf(listOf('1901')), { areaCode: '19' }).rows).toHaveLength(1);
});

test('it keeps the latest 100 lists and the one in use, and 100 details', () => {
  const codes = numbered(101);
  const full = bookOf(
    ...codes.slice(0, 100).map(listOf),
    ...codes.map((id) => detailReply(id, {})),
  );
  const { lists, details } = addList(full, listIn(bookOf(listReply({}))), 'S00|GASOLINE');
  const kept = [...lists.values()].map(({ areaCode }) => areaCode);
  expect(kept).toEqual(['S00', ...codes.slice(2, 100), '0116']);
  expect([...details.keys()]).toEqual(codes.slice(1));
});
