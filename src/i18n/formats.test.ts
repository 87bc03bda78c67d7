import { setTimeZone } from '../../tests/support/timeZone';

import { i18n } from '.';
import { formatAmount, formatDeviceTime, formatKoreanTime, formatMetres } from './formats';

const [en, ko] = ['en', 'ko'].map((language) => i18n.getFixedT(language));
const NOW = Date.parse('2027-01-05T14:05:00+09:00');

test.each([
  [0, '0'],
  [999, '999'],
  [1689, '1,689'],
  [5000, '5,000'],
])('%i won reads %s', (won, text) => {
  expect(formatAmount(won)).toBe(text);
});

test.each([
  [0, '0 m'],
  [14, '10 m'],
  [15, '20 m'],
  [994, '990 m'],
  [995, '1.0 km'],
  [1449, '1.4 km'],
  [99_949, '99.9 km'],
  [99_950, '100 km'],
  [325_400, '325 km'],
])('%i metres read %s, never split from the unit', (metres, text) => {
  expect(formatMetres(metres)).toBe(text.replace(' ', '\u00a0'));
});

describe("by the device's clock", () => {
  test.each([
    ['2027-01-05T14:05:59+09:00', '14:05', '14:05'],
    ['2027-01-05T00:00:00+09:00', '00:00', '00:00'],
    ['2027-01-04T23:59:00+09:00', '4 Jan 23:59', '어제 23:59'],
    ['2027-01-03T23:59:00+09:00', '3 Jan 23:59', '1월 3일 23:59'],
    ['2027-02-05T09:00:00+09:00', '5 Feb 09:00', '2월 5일 09:00'],
    ['2026-12-31T23:59:00+09:00', '31 Dec 2026 23:59', '2026년 12월 31일 23:59'],
    ['2026-01-05T14:05:00+09:00', '5 Jan 2026 14:05', '2026년 1월 5일 14:05'],
  ])('%s reads %s in Seoul', (timestamp, english, korean) => {
    setTimeZone('Asia/Seoul');
    expect([en, ko].map((t) => formatDeviceTime(t, timestamp, NOW))).toEqual([english, korean]);
  });

  test.each([
    ['UTC', '2027-01-05T08:00:00+09:00', '4 Jan 23:00'],
    ['America/Los_Angeles', '2027-01-04T23:00:00+09:00', '06:00'],
    ['Asia/Kathmandu', '2027-01-05T14:05:00+09:00', '10:50'],
    // Summer time then, though not now.
    ['Europe/London', '2026-07-01T12:00:00Z', '1 Jul 2026 13:00'],
  ])('in %s, %s reads %s', (zone, timestamp, text) => {
    setTimeZone(zone);
    expect(formatDeviceTime(en, timestamp, NOW)).toBe(text);
  });
});

test.each([
  ['Asia/Seoul', '2027-01-05T00:30:00+09:00', '00:30', '00:30'],
  ['UTC', '2027-01-05T00:30:00+09:00', '00:30 KST', '00:30(한국 시간)'],
  ['America/New_York', '2027-01-04T23:30:00+09:00', '4 Jan 23:30 KST', '어제 23:30(한국 시간)'],
])("by the station's clock, in %s, %s reads %s", (zone, timestamp, english, korean) => {
  setTimeZone(zone);
  expect([en, ko].map((t) => formatKoreanTime(t, timestamp, NOW))).toEqual([english, korean]);
});
