import * as fc from 'fast-check';

import { hasUsefulRegisteredName, shortName, stationName, stationNames } from './shortName';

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
  ['SK큰나무셀프주유소', '큰나무셀프'],
  ['구도일주유소 센텀시티', '센텀시티'],
  ['주)세운주유소', '세운'],
  ['신암로주유소(금강개발대구지점)', '신암로'],
  ['금수산셀프(주)에너지인스', '금수산셀프'],
  ['프렌즈스테이션㈜제이에이치에스', '프렌즈스테이션'],
  ['(주)서광충전소/주유소', '서광'],
  ['구도일주유소 ㈜디오티디 인천킹크랩', '인천킹크랩'],
  ['에너지 플러스 허브 내곡', '내곡'],
  ['오일스타 ㈜송천지점', '송천지점'],
  ['새들농업협동조합(주유소)', '새들농협'],
  ['(주)가람IC주유소(GS칼텍스)', '가람IC'],
  ['가온 네트웍스(주) 직영점', '가온 네트웍스'],
])('drops the company from %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  ['㈜케이알산업 청도(하)주유소/충전소', '청도(하)'],
  ['서부산주유소(순천방향)', '서부산(순천방향)'],
  ['망향주유소 경부고속(부산방향)', '망향(부산방향)'],
  ['정읍주유소 천안방향', '정읍(천안방향)'],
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
  ['언남에너지유한책임회사', '언남에너지'],
  ['SK셀프주유소', 'SK셀프'],
  ['구도일주유소', '구도일'],
  ['주유소', '주유소'],
  ['㈜', '㈜'],
])('keeps the company where %s has nothing else', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  ['현대석유(주)현대주유소', '현대주유소'],
  ['다올에너지산업㈜ SK', 'SK주유소'],
  ['88주유소', '88주유소'],
  ['제2주유소', '제2주유소'],
  ['알뜰주유소', '알뜰주유소'],
])('keeps 주유소 after the bare brand or number of %s', (name, short) => {
  expect(shortName(name)).toBe(short);
});

test.each([
  [' 현대오일뱅크㈜ 직영 고대셀프주유소', '고대셀프주유소'],
  ['㈜케이알산업 청도(하)주유소/충전소', '청도(하)주유소'],
  ['풀무원푸드앤컬처공주하(대전)주유소', '공주하(대전)주유소'],
  ['강현농업협동조합(강현농협주유소)', '강현농협주유소'],
  ['㈜영빈 그린에너지프라자주유소/충전소', '그린에너지프라자주유소'],
  ['(주)미니에너지 직영주유소', '미니에너지주유소'],
  ['대성유류판매(주)주유소', '대성유류판매주유소'],
  ['SK에너지㈜ 신평', '신평주유소'],
  ['SK큰나무셀프주유소', 'SK큰나무셀프주유소'],
  ['카카오스테이션 ㈜오일컴퍼니', '카카오스테이션'],
  ['구도일주유소 센텀시티', '구도일주유소 센텀시티'],
  ['㈜한영 동부지점', '한영 동부지점'],
  ['지에스칼텍스(주) 이마트원주점', '이마트원주점'],
  ['솔주유소 효천점(유)', '솔주유소 효천점'],
])('a row calls %s %s', (name, own) => {
  expect(stationName(name)).toBe(own);
});

test.each(['가람유통단지주유소', '한결에너지뱅크', '누리석유마을주유소', '가람직영셀프주유소'])(
  'never cuts inside the word %s',
  (name) => {
    expect(stationName(name)).toBe(name);
    expect(stationName(`(주)${name}`)).toBe(name);
    expect(shortName(name)).toBe(name.replace('주유소', ''));
  },
);

test.each([
  [
    ['가람에너지㈜ 중앙주유소', '중앙주유소', '㈜한결석유 버들주유소'],
    ['가람에너지 중앙주유소', '중앙주유소', '버들주유소'],
  ],
  [
    ['양산주유소(SK)', '양산주유소'],
    ['양산주유소(SK)', '양산주유소'],
  ],
  [
    ['(주)중앙주유소', '중앙주유소'],
    ['(주)중앙주유소', '중앙주유소'],
  ],
  [
    ['㈜한결석유 버들주유소', '㈜한결석유 버들주유소'],
    ['버들주유소', '버들주유소'],
  ],
])('one list calls %j %j', (names, shown) => {
  expect(stationNames(names)).toEqual(shown);
});

test.each([
  ['(주)서울에너지 궁동주유소', true],
  ['신암로주유소(금강개발대구지점)', true],
  ['버들주유소', false],
  ['(주)버들 주유소', false],
  ['주식회사 버들', false],
  ['새들농업협동조합(주유소)', false],
  ['(주)가람IC주유소(GS칼텍스)', false],
  ['가온 네트웍스(주) 직영점', false],
])('whether %s says more than the name shown: %s', (name, isUseful) => {
  expect(hasUsefulRegisteredName(name)).toBe(isUseful);
});

test('neither name is blank unless the registered one is', () => {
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
    fc.property(names, (name) =>
      [shortName(name), stationName(name)].every(
        (each) => (each.trim() === '') === (name.trim() === ''),
      ),
    ),
    { numRuns: 1000 },
  );
});
