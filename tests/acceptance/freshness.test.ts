// When the list is asked for, and what stands in for it meanwhile.
import { screen } from 'expo-router/testing-library';

import {
  fake,
  launchIn,
  leaveFor,
  MINUTE,
  restart,
  SECOND,
  setOnline,
  source,
  tap,
  tapButton,
  wait,
} from '../support/app';
import { markers, pricesIn, rows } from '../support/queries';

beforeEach(() => launchIn());

test('a list is reused for 30 minutes, then fetched when the map comes to the front', async () => {
  await leaveFor(29 * MINUTE);
  await restart();
  await tap('tab-settings');
  await leaveFor(2 * MINUTE);
  expect(source.topTen).toHaveBeenCalledTimes(1);

  await tap('tab-map');
  expect(source.topTen).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Updated 14:36')).toBeOnTheScreen();
});

test('a failed refresh keeps the list and its time, and says so', async () => {
  await leaveFor(10 * MINUTE);
  fake.failure = 'refused';
  await tap('refresh');
  expect(screen.getByText(/^Opinet refused the request/)).toBeOnTheScreen();
  expect(screen.getByText("Couldn't update — prices from 14:05")).toBeOnTheScreen();
  expect(rows()).toHaveLength(10);
});

test('the failure stays through a change of fuel, and goes with the next success', async () => {
  fake.failure = 'refused';
  await tap('refresh');
  fake.failure = null;
  for (const fuel of ['fuel-DIESEL', 'fuel-GASOLINE']) await tap(fuel);
  expect(screen.getByText(/^Couldn't update/)).toBeOnTheScreen();

  fake.failure = 'timeout';
  await tap('refresh');
  fake.failure = null;
  await tap('refresh');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('Retry while still offline answers', async () => {
  await setOnline(false);
  await tap('fuel-DIESEL');
  await tap('retry');
  expect(screen.getByText('Still no connection')).toBeOnTheScreen();
});

test('a failure with nothing saved lasts until Retry', async () => {
  fake.failure = 'timeout';
  await tap('fuel-DIESEL');
  await wait(MINUTE);
  expect(screen.getByText(/^Opinet took too long/)).toBeOnTheScreen();
  fake.failure = null;
  await tapButton('Retry');
  expect(rows()).toHaveLength(10);
});

test("another fuel's prices are never drawn, while loading or when they come late", async () => {
  fake.delayMs = 5 * SECOND;
  await tap('fuel-DIESEL');
  expect([...rows(), ...markers()]).toEqual([]);
  const [, , signal] = source.topTen.mock.lastCall;

  fake.delayMs = 0;
  await tap('fuel-PREMIUM');
  await wait(5 * SECOND);
  expect(signal.aborted).toBe(true);
  expect(pricesIn([...rows(), ...markers()])).toEqual(['1,949', '1,949']);
});
