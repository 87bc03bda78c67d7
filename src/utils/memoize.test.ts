import { memoize } from './memoize';

test('computes a key once, null results too, until newer keys push it out', () => {
  const compute = jest.fn((key) => (key === 'a' ? null : key));
  const cached = memoize(compute, 2);

  expect(['a', 'b', 'a', 'b', 'c', 'b', 'a'].map(cached)).toEqual([
    null,
    'b',
    null,
    'b',
    'c',
    'b',
    null,
  ]);
  expect(compute.mock.calls.flat()).toEqual(['a', 'b', 'c', 'a']);
});
