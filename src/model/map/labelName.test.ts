import * as fc from 'fast-check';

import { labelName, labelNames } from './labelName';
import { LABEL } from './labelSize';
import { textWidth } from './textWidth';

test.each([
  ['궁동주유소', '궁동'],
  ['영등포제일셀프주유소', '영등포제일셀프'],
  ['안성(부산방향)주유소', '안성(부산방향)'],
  ['단양팔경(춘천방향)주유소', '단양팔경(춘천)'],
  ['고창고인돌(목포)주유소', '고창고…(목포)'],
  ['고창고인돌(서울방향)주유소', '고창고…(서울)'],
  ['삼국유사군위주유소 상주방향', '삼국유…(상주)'],
  ['무지개대공원셀프주유소', '무지개대…셀프'],
  ['무지개대공원셀프(하)주유소', '무지…셀프(하)'],
  ['정산농협목면지점', '정산…목면지점'],
])('%s reads %s', (registered, shown) => {
  expect(labelName(registered)).toBe(shown);
});

test.each([
  [
    ['SK시민주유소', '(주)서울에너지 시민주유소', '㈜한결석유 버들주유소'],
    ['SK시민', '시민', '버들'],
  ],
  [
    ['가람석유㈜두꺼비주유소', '두꺼비주유소'],
    ['가람석…두꺼비', '두꺼비'],
  ],
  [
    ['㈜한결 동부지점', '가온㈜동부지점'],
    ['한결 동부지점', '가온 동부지점'],
  ],
  [
    ['새들농협목면제일지점', '새들농협청남제일지점'],
    ['새들농협목면…', '새들농협청남…'],
  ],
  [
    ['무지개대공원동문셀프주유소', '무지개대공원서문셀프주유소'],
    ['무지…동문셀프', '무지…서문셀프'],
  ],
])('one list labels %j %j', (names, shown) => {
  expect(labelNames(names)).toEqual(shown);
});

test('two labels in one list are the same only if their registered names are', () => {
  const parts = fc.constantFrom('㈜', '(주)', ' ', '가람', '한결에너지', 'SK', '셀프', '주유소');
  const names = fc.uniqueArray(fc.string({ unit: parts, minLength: 1 }), { maxLength: 10 });
  fc.assert(fc.property(names, (ten) => new Set(labelNames(ten)).size === ten.length));
});

const syllables = (minLength, maxLength) =>
  fc.string({ unit: fc.constantFrom(...'가람나래다온마루'), minLength, maxLength });

test('a name of any length keeps its start, 셀프 and its direction', () => {
  const self = fc.constantFrom('', '셀프');
  const direction = fc.constantFrom('', '(상)', '(목포)', '(서울방향)');
  fc.assert(
    fc.property(syllables(2, 12), self, syllables(0, 4), direction, (head, self, tail, way) => {
      const name = labelName(`${head}${self}${tail}${way}주유소`);
      expect(name.slice(0, 2)).toBe(head.slice(0, 2));
      expect(name).toContain(self);
      expect(name.replace('방향', '')).toContain(way.replace('방향', ''));
    }),
  );
});

test('a plain name of any length fits the label', () => {
  fc.assert(
    fc.property(syllables(1, 30), (name) => {
      const width = textWidth(labelName(`${name}주유소`), LABEL.nameFontSize, 'regular');
      expect(width).toBeLessThanOrEqual(LABEL.maxNameWidth);
    }),
  );
});
