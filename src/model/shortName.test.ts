import * as fc from 'fast-check';

import { shortName } from './shortName';

test.each([
  [' 현대오일뱅크㈜ 직영 고대셀프주유소', '고대셀프'],
  ['(주)서울에너지 궁동주유소', '궁동'],
  ['대성산업(주)직영터미널(고속)주유소', '터미널(고속)'],
  ['대신석유(주)대우주유소', '대우'],
  ['주식회사 경남에너지판매 목화주유소', '목화'],
  ['(주)케이피유통(본촌주유소)', '본촌'],
  ['두바이주유소 도안씨티㈜', '두바이'],
  ['대성주유소(주)대성에너지', '대성'],
  ['카카오스테이션 ㈜오일컴퍼니', '카카오스테이션'],
  ['천년에너지 광명주유소', '광명'],
  ['(주)경상석유마창주유소', '마창'],
  ['SK큰나무셀프주유소', '큰나무셀프'],
  ['구도일주유소 센텀시티', '센텀시티'],
])('drops the company from %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  ['㈜케이알산업 청도(하)주유소/충전소', '청도(하)'],
  ['서부산주유소(순천방향)', '서부산(순천방향)'],
  ['망향주유소 경부고속(부산방향)', '망향(부산방향)'],
  ['장수셀프(self)주유소', '장수셀프'],
  ['독도사랑주유소12', '독도사랑12'],
])('keeps what tells %s from its twin', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  ['(주)버들주유소', '버들'],
  ['(주)미니에너지 직영주유소', '미니에너지'],
  ['대성유류판매(주)주유소', '대성유류판매'],
  ['㈜서대전 IC self 주유소', '서대전 IC self'],
  ['SK셀프주유소', 'SK셀프'],
  ['구도일주유소', '구도일'],
  ['주유소', '주유소'],
  ['㈜', '㈜'],
])('keeps the company where %s has nothing else', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test('is never blank for a name that is not', () => {
  const parts = fc.constantFrom(
    '㈜',
    '(주)',
    '주유소',
    '직영',
    '셀프',
    '/충전소',
    'SK',
    ' ',
    '(',
    ')',
    '가',
  );
  const names = fc.oneof(fc.string({ unit: parts }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(names, (name) => (shortName(name).trim() === '') === (name.trim() === '')),
    { numRuns: 1000 },
  );
});
