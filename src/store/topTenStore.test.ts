import { holdClock, minute, passMinutes } from '../../tests/faults/builders';
import { fakeOpinet, GURO, HAEUNDAE, launched } from '../../tests/faults/phone';
import { chooseDefaultFuel, chooseFuel, clearSavedPrices } from './choices';
import { changeNetwork, returnToForeground } from './lifecycle';

let opinet, phone;
const showMap = (isMapInFront) => phone.stores.session.setState({ isMapInFront });
const revisitMap = () => [false, true].forEach(showMap);

/** How many lists the action asks for. */
async function callsOf(action) {
  opinet.lists.mockClear();
  await action();
  await phone.rest();
  return opinet.lists.mock.calls.length;
}

beforeEach(async () => {
  holdClock();
  opinet = fakeOpinet();
  phone = await launched(opinet.source);
  await phone.choose(GURO);
});

test.each([
  ['choosing the area again', () => phone.choose(GURO)],
  ['coming back to the map', revisitMap],
  ['resuming the app', () => returnToForeground(phone.stores)],
  ['restarting the app', async () => (phone = await launched(opinet.source, phone.disk))],
  ['leaving a tunnel', () => [false, true].forEach((isUp) => changeNetwork(phone.stores, isUp))],
])('%s asks only for a list that is old or from the future', async (_, action) => {
  passMinutes(29);
  expect(await callsOf(action)).toBe(0);
  passMinutes(9 * 60);
  expect(await callsOf(action)).toBe(1);
  passMinutes(-1);
  expect(await callsOf(action)).toBe(1);
  expect(phone.shown().fetchedAt).toBe(minute(568));
});

test('a refresh always asks, and taps during it join it', async () => {
  expect(await callsOf(() => [1, 2, 3].forEach(() => phone.list().refresh()))).toBe(1);
});

test('nothing is asked while the map is away', async () => {
  showMap(false);
  passMinutes(60);
  expect(await callsOf(() => chooseDefaultFuel(phone.stores, 'DIESEL'))).toBe(0);
  expect(await callsOf(() => returnToForeground(phone.stores))).toBe(0);
  expect(await callsOf(() => showMap(true))).toBe(1);
  expect(phone.shown().items[0].priceKrw).toBe(1500);
});

test("the map's fuel holds for this run only", async () => {
  expect(await callsOf(() => chooseFuel(phone.stores, 'DIESEL'))).toBe(1);
  expect((await launched(opinet.source, phone.disk)).shown().fuel).toBe('GASOLINE');
});

test('offline, a new area waits for the network', async () => {
  changeNetwork(phone.stores, false);
  expect(await callsOf(() => phone.choose(HAEUNDAE))).toBe(0);
  expect(await callsOf(() => changeNetwork(phone.stores, true))).toBe(1);
});

test('a failure is not retried until the driver comes back to the app', async () => {
  opinet.failure = 'timeout';
  expect(await callsOf(() => phone.list().refresh())).toBe(1);
  opinet.failure = null;
  expect(await callsOf(revisitMap)).toBe(0);
  expect(await callsOf(() => returnToForeground(phone.stores))).toBe(1);
  expect(phone.trouble()).toBeNull();
});

test.each([true, false])('"offline" ends with the outage (map in front: %s)', async (isInFront) => {
  changeNetwork(phone.stores, false);
  opinet.failure = 'unreachable';
  await phone.list().refresh();
  expect(phone.trouble()).toBe('offline');

  opinet.failure = null;
  showMap(isInFront);
  changeNetwork(phone.stores, true);
  showMap(true);
  expect(phone.trouble()).toBeNull();
});

test('clearing the cache removes the saved prices alone', async () => {
  const { 'prefs/1': prefs } = phone.disk.texts;
  expect(await clearSavedPrices(phone.stores)).toBe(true);
  expect(phone.disk.texts).toEqual({ 'prefs/1': prefs, 'prices/1': '[]' });
  expect(await callsOf(revisitMap)).toBe(1);
});
