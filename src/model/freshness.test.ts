import { minute, NOON } from '../../tests/faults/clock';
import { isFresh, isOldReport, supersedes } from './freshness';

test.each([
  [0, true],
  [1_799_999, true],
  [1_800_000, false],
  [-1, false],
])('at an age of %d ms, fresh is %s', (age, verdict) => {
  expect(isFresh(minute(0), NOON + age)).toBe(verdict);
});

test('a report is old after 30 days, and one of unknown age is not', () => {
  const reports = [minute(-30 * 24 * 60), minute(-30 * 24 * 60 - 1), null];
  expect(reports.map((at) => isOldReport(at, NOON))).toEqual([false, true, false]);
});

test('an unreadable time is never fresh', () => {
  expect(isFresh('yesterday', NOON)).toBe(false);
});

test.each([
  ['nothing', null, true],
  ['an older reply', minute(-20), true],
  ['a reply of the same instant', minute(-10), true],
  ['a newer reply', minute(-5), false],
  ['a reply from before the clock was put back', minute(60), true],
])('a reply of ten minutes ago replaces %s: %s → %s', (_, held, verdict) => {
  expect(supersedes(minute(-10), held, NOON)).toBe(verdict);
});
