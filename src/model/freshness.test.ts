import { minute, NOON } from '../../tests/faults/clock';
import { isFresh, isMoreRecent } from './freshness';

test.each([
  [0, true],
  [1_799_999, true],
  [1_800_000, false],
  [-1, false],
])('at an age of %d ms, fresh is %s', (age, verdict) => {
  expect(isFresh({ fetchedAt: minute(0) }, NOON + age)).toBe(verdict);
});

test('an unreadable time is never fresh', () => {
  expect(isFresh({ fetchedAt: 'yesterday' }, NOON)).toBe(false);
});

test.each([
  ['an older reply', minute(-20), true],
  ['a reply of the same instant', minute(-10), false],
  ['a newer reply', minute(-5), false],
  ['a reply from before the clock was put back', minute(60), true],
])('a reply of ten minutes ago is newer than %s: %s → %s', (_, fetchedAt, verdict) => {
  expect(isMoreRecent({ fetchedAt: minute(-10) }, { fetchedAt }, NOON)).toBe(verdict);
});
