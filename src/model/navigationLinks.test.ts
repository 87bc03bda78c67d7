import * as fc from 'fast-check';

import { cleanText } from '@/utils/cleanText';

import { navigatorLink, phoneLink, systemMapsLink } from './navigationLinks';

const to = { name: '(주)S&K #1 <b>', lat: 37.4943429, lng: 127.0350928 };
const ANDROID = { appId: 'app.prices', platform: 'android' };
const NAME = '%28%EC%A3%BC%29S%26K%20%231%20%3Cb%3E';

test.each([
  ['android', 'geo:37.4943429,127.0350928?q=37.4943429,127.0350928'],
  ['ios', 'https://maps.apple.com/?daddr=37.4943429,127.0350928&dirflg=d'],
])('the maps app of %s', (platform, link) => {
  expect(systemMapsLink(to, platform)).toBe(link);
});

test.each([
  ['tmap', `tmap://route?goalname=${NAME}&goalx=127.0350928&goaly=37.4943429`],
  ['naver', `nmap://route/car?dlat=37.4943429&dlng=127.0350928&dname=${NAME}&appname=app.prices`],
  ['kakao', 'kakaomap://route?ep=37.4943429,127.0350928&by=car'],
])('%s', (app, link) => {
  expect(navigatorLink(app, to, ANDROID)).toBe(link);
});

test('on iOS, TMAP gets both sets of parameter names, and the other links are the same', () => {
  const ios = { ...ANDROID, platform: 'ios' };
  expect(navigatorLink('tmap', to, ios)).toBe(
    `${navigatorLink('tmap', to, ANDROID)}&rGoName=${NAME}&rGoX=127.0350928&rGoY=37.4943429`,
  );
  for (const app of ['naver', 'kakao']) {
    expect(navigatorLink(app, to, ios)).toBe(navigatorLink(app, to, ANDROID));
  }
});

test('any name that a reply can give stays inside its parameter', () => {
  const unit = fc.oneof(
    fc.constantFrom(...`&#()=?%+'"<>/!*~ `, '\ud83d', '⛽', '😀'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (raw) => {
      const name = cleanText(raw, 20);
      const link = navigatorLink('tmap', { ...to, name }, ANDROID);
      const [, sent] = /^tmap:\/\/route\?goalname=([\w%.~-]*)&goalx=[\d.]+&goaly=[\d.]+$/.exec(
        link,
      );
      expect(decodeURIComponent(sent)).toBe(name);
    }),
  );
});

test.each([
  ['02-572-0567', 'tel:025720567'],
  ['+82 (2) 572.0567', 'tel:+8225720567'],
  ['(031) 123 4567', 'tel:0311234567'],
  ['02-2345-0000', 'tel:0223450000'],
  ['010-1234-5678', 'tel:01012345678'],
  ['070-1234-5678', 'tel:07012345678'],
  ['0507-1234-5678', 'tel:050712345678'],
  ['1588-1234', 'tel:15881234'],
])('the phone number %s links to %s', (text, link) => {
  expect(phoneLink(text)).toBe(link);
});

test.each([
  '',
  '0',
  '-',
  '031--',
  '000-000-0000',
  '000-123-4567',
  '031-000-0000',
  '010-0000-0000',
  '02-111-1111',
  '572-0567',
  '02-572-0567~8',
  '*#06#',
])('"%s" is no phone number', (text) => {
  expect(phoneLink(text)).toBeNull();
});
