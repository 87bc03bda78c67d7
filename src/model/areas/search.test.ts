import { assemble, disassemble } from 'es-hangul';
import * as fc from 'fast-check';

import { DISTRICTS, REGIONS, districtsOf, findArea } from './areas';
import { FORMER_NAMES, ISLAND_NAMES, REGION_NAMES, WARDS } from './otherNames';
import { searchAreas, unambiguousArea } from './search';

const codes = (query: string) => searchAreas(query).map(({ area }) => area.code);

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

test.each([
  ['제주시 구좌읍', '1101'],
  ['서울 구로구 구로동', '0116'],
  ['서울구로구구로동', '0116'],
  ['부산 해운대구 우동', '1009'],
  ['(04524) 대한민국 서울특별시 중구 세종대로 110', '0102'],
  ['110, Sejong-daero, Jung-gu, Seoul, Republic of Korea', '0102'],
  ['경상북도 포항시 남구 대송로 290', '0801'],
  ['100 Yeongdong-daero, Gangnam-gu', '0113'],
  ['창녕군 성산면 경남대로 100', '0924'],
  ['12 Daesong-ro, Nam-gu, Pohang-si', '0801'],
  ['1 Jungang ro, Dong gu, Busan', '1003'],
  ['경기 광주 초월읍', '0228'],
  ['일산 동구 장항동', '0219'],
  ['경북 군위군 군위읍', '1432'],
  ['중랑구 면', '0120'],
  [`서울 구로구 ${'가'.repeat(1e6)}`, '0116'],
  ['Jeju City', '1101'],
  ['Gangnam District', '0113'],
  ['Gapyeong County', '0231'],
  ['Jung District, Busan', '1001'],
  ['울릉도', '0844'],
  ['강화도', '1531'],
  ['rkdska', '0113'],
  ['Rkdska', '0113'],
  ['tjdnf rnfhrn rnfhehd', '0116'],
  ['\u115F강남', '0113'],
  ['강\u3164남\u200E', '0113'],
])('forgives query %#', (query, code) => {
  expect(codes(query)).toEqual([code]);
});

test.each([
  '평창동',
  '거제동',
  '성산읍',
  '김포공항',
  '거제시장',
  '영동대로 100',
  '영동 대로 100',
  '서산영덕고속도로 25',
  'Pyeongchang-dong',
  'Pyeongchang dong',
  '100 Yeongdong-daero',
  'vudckdehd',
])('finds nothing for %s, which only starts like an area', (query) => {
  expect(codes(query)).toEqual([]);
});

test('finds no district in a road that is named after it', () => {
  const roads = DISTRICTS.flatMap(({ name, nameEn }) => [
    `${name.slice(0, -1)}대로 100`,
    `100 ${nameEn.replace(/-\w+$/, '-daero')}`,
  ]);
  expect(roads.filter((road) => codes(road).length > 0)).toEqual([]);
});

test.each([
  ['충청도', '04', '05'],
  ['전라도', '06', '07'],
  ['경상도', '08', '09'],
  ['Chungcheong-do', '04', '05'],
  ['jeollado', '06', '07'],
  ['Gyeongsang Province', '08', '09'],
])('%s gives both of its regions', (query, ...regions) => {
  expect(codes(query).slice(0, 2)).toEqual(regions);
});

test('finds every district in a full address', () => {
  const lost = DISTRICTS.filter(({ code, name, regionCode }) => {
    const region = findArea(regionCode)!.region.name;
    return codes(`${region} ${name} 중앙로 12 (신흥동)`)[0] !== code;
  });
  expect(lost).toEqual([]);
});

test('says which former name or ward found a district', () => {
  const aliases = (query: string) =>
    searchAreas(query).flatMap(({ area, alias }) => (alias ? [[area.code, alias]] : []));
  const jung = { kind: 'former', name: '중구', nameEn: 'Jung-gu' };

  expect(aliases('중구')).toEqual([
    ['1512', jung],
    ['1511', jung],
  ]);
  expect(aliases('bundang')).toEqual([
    ['0202', { kind: 'ward', name: '분당구', nameEn: 'Bundang-gu' }],
  ]);
  expect(['영종', '인천', '인ㅊ', '성남'].flatMap(aliases)).toEqual([]);
});

test("leads with the given region's matches", () => {
  const found = searchAreas('중구', findArea('10')!.region).map(({ area }) => area.code);
  expect(found.slice(0, 3)).toEqual(['1001', '0102', '1401']);
});

test.each([
  ['Yangju-si', null, '0221'],
  ['양주', null, '0221'],
  ['해운', null, '1009'],
  ['서울', null, '01'],
  ['서울 평창동', null, '01'],
  ['세종특별자치시 조치원읍 세종로 2654', null, '19'],
  ['North Jeolla Province', null, '06'],
  ['충청도', null, undefined],
  ['중구', null, undefined],
  ['중구', '10', '1001'],
  ['중구', '15', undefined],
  ['동구', '01', undefined],
  ['ㄱㄴ', null, undefined],
  ['tokyo', null, undefined],
])('the search key on %s, in region %s, chooses %s', (query, regionCode, code) => {
  const region = findArea(regionCode)?.region;
  expect(unambiguousArea(searchAreas(query, region), region)?.code).toBe(code);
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

test.each(['', '  ', '-', 'ㆍ', 'tokyo', '\u115F', '.*', '[', 'constructor', '강'.repeat(1e6)])(
  'finds nothing for query %#',
  (query) => expect(searchAreas(query)).toEqual([]),
);

test('never throws or lists an area twice', () => {
  const hangul = fc.string({ unit: fc.constantFrom(...'ㄱㅅㅏ서구경남 ㆍ'), maxLength: 4 });
  fc.assert(
    fc.property(fc.oneof(hangul, fc.string({ unit: 'binary' })), (query) => {
      const found = codes(query);
      return new Set(found).size === found.length;
    }),
  );
});

test('other names belong to areas that exist', () => {
  const listed = Object.keys({ ...REGION_NAMES, ...ISLAND_NAMES, ...WARDS, ...FORMER_NAMES });
  expect(listed.filter((code) => !findArea(code))).toEqual([]);
});
