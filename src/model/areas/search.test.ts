import { assemble, disassemble } from 'es-hangul';
import * as fc from 'fast-check';

import { DISTRICTS, REGIONS, districtsOf, findArea } from './areas';
import { FORMER_NAMES, REGION_NAMES, WARDS } from './otherNames';
import { searchAreas } from './search';

const codes = (query: string) => searchAreas(query).map(({ code }) => code);

/** What the field shows after each key of a two-set keyboard. */
function asTyped(text: string): string[] {
  const keys = [...disassemble(text)];
  return keys.map((_, index) => assemble(keys.slice(0, index + 1)));
}

test.each(['ㄱ', '가', '강', '강ㄴ', '강나', '강남ㄱ', 'ㄱㄴ', 'ㄱㄴㄱ', '서울 ㄱㄴ', '서욹'])(
  '%s keeps 강남구',
  (query) => expect(codes(query)).toContain('0113'),
);

test('keeps every district at each keystroke, alone or after its region', () => {
  const lost = DISTRICTS.flatMap(({ code, name, regionCode }) => {
    const region = findArea(regionCode)?.region.name;
    return [name, `${region}${name}`, `${region} ${name}`]
      .flatMap(asTyped)
      .filter((query) => !codes(query).includes(code));
  });
  expect(lost).toEqual([]);
});

test('puts every district first for its region and name, in either language', () => {
  for (const { code, name, nameEn, regionCode } of DISTRICTS) {
    const region = findArea(regionCode)!.region;
    expect(codes(`${region.name} ${name}`)[0]).toBe(code);
    expect(codes(`${region.nameEn} ${nameEn}`)[0]).toBe(code);
    expect(codes(nameEn.toUpperCase().replace('-', ' '))).toContain(code);
  }
});

test.each([
  ['섳', '0121'],
  ['gangnam', '0113'],
  [' Gangnam  gu ', '0113'],
  ['ｇａｎｇｎａｍ', '0113'],
  ['강남구'.normalize('NFD'), '0113'],
  ['해운\u1103', '1009'],
  ['서울특별시 강남', '0113'],
  ['Jung-gu, Busan', '1001'],
  ['중구 대전', '1702'],
  ['광주시', '0228'],
  ['전남광주통합특별시 북구', '1603'],
  ['분당', '0202'],
  ['경기도 성남시 분당구', '0202'],
  ['ilsan', '0219'],
  ['마산', '0902'],
  ['포항 남구', '0801'],
  ['운대', '1009'],
])('%s finds %s first', (query, code) => {
  expect(codes(query)[0]).toBe(code);
});

test.each([
  ['ㄳ', '0115'],
  ['ㄲ', '02'],
  ['강ㅅㆍ', '0115'],
  ['부ㅍ\u11A2', '1504'],
])('reads %s as a phone keyboard shows it', (query, code) => {
  expect(codes(query)).toContain(code);
});

test.each([
  ...REGIONS.flatMap(({ code, name, nameEn }) => [
    [name, code],
    [nameEn, code],
  ]),
  ['충청북도', '04'],
  ['chungbuk', '04'],
  ['강원특별자치도', '03'],
  ['전라남도', '07'],
  ['gyeongsangnam-do', '09'],
])('%s gives the entire region, then its districts', (query, code) => {
  const expected = [code, ...districtsOf(code).map((district) => district.code)];
  expect(codes(query).slice(0, expected.length)).toEqual(expected);
});

test('the merged city gives both of its regions', () => {
  expect(codes('전남광주').slice(0, 2)).toEqual(['16', '07']);
});

test('ranks exact names, then former names, then the rest', () => {
  expect(codes('중구').slice(0, 5)).toEqual(['0102', '1001', '1401', '1702', '1801']);
  expect(codes('중구').slice(5, 7)).toEqual(['1512', '1511']);
  expect(codes('양주')).toEqual(['0221', '0217']);
  expect(codes('인천 서구')).toEqual(['1514', '1513']);
});

test.each(['', '  ', '-', 'ㆍ', 'tokyo', '강남1', '.*', '[', 'constructor', '강'.repeat(1e6)])(
  'finds nothing for query %#',
  (query) => expect(searchAreas(query)).toEqual([]),
);

test('never throws or lists an area twice', () => {
  const hangul = fc.string({ unit: fc.constantFrom(...'ㄱㅅㅏ서구경남 ㆍ'), maxLength: 4 });
  fc.assert(
    fc.property(fc.oneof(hangul, fc.string({ unit: 'binary' })), (query) => {
      const found = searchAreas(query);
      return new Set(found).size === found.length;
    }),
  );
});

test('other names belong to areas that exist', () => {
  const listed = Object.keys({ ...REGION_NAMES, ...WARDS, ...FORMER_NAMES });
  expect(listed.filter((code) => !findArea(code))).toEqual([]);
});
