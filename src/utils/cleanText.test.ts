import { cleanText } from './cleanText';

test.each([
  [' 구로구  시흥대로\u3000539 ', '구로구 시흥대로 539'],
  ['가\r\n\t나\u0000다\u0085라', '가 나 다 라'],
  ['\ufeff가\u200b나\u202e다\ud83d', '가나다'],
  ['강남'.normalize('NFD'), '강남'],
  ['㈜<b>S&K</b>', '㈜<b>S&K</b>'],
])('%j reads %j', (raw, clean) => {
  expect(cleanText(raw, 20)).toBe(clean);
});

test.each([
  ['가나다라', '가나다라'],
  ['가나다라마', '가나다…'],
  ['😀😀😀', '😀😀😀'],
  ['😀😀😀😀😀', '😀😀😀…'],
])('in four characters, %s is %s', (raw, clean) => {
  expect(cleanText(raw, 4)).toBe(clean);
});
