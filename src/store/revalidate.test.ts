import { advanceMinutes, freezeDate, minute } from '../../tests/faults/clock';
import { GURO, HAEUNDAE, launchedInGuro } from '../../tests/faults/testApp';

let opinet, app;
const resume = () => app.actions.returnToForeground();
const restart = async () => (app = await app.restart());
const reconnect = () => [false, true].forEach(app.actions.setOnline);

/** How many lists, or details, the action asks for. */
async function callsOf(action, calls = opinet.lists) {
  calls.mockClear();
  await action();
  await app.idle();
  return calls.mock.calls.length;
}

beforeEach(async () => {
  freezeDate();
  ({ opinet, app } = await launchedInGuro());
});

const RETURNS = [
  ['coming back to the map', () => app.revisitMap()],
  ['resuming the app', resume],
  ['restarting the app', restart],
  ['leaving a tunnel', reconnect],
];

test.each([['choosing the area again', () => app.choose(GURO)], ...RETURNS])(
  '%s asks only for a list that is old or from the future',
  async (_, action) => {
    advanceMinutes(29);
    expect(await callsOf(action)).toBe(0);
    advanceMinutes(9 * 60);
    expect(await callsOf(action)).toBe(1);
    advanceMinutes(-1);
    expect(await callsOf(action)).toBe(1);
    expect(app.list().fetchedAt).toBe(minute(568));
  },
);

test('a refresh always asks, and taps during it join it', async () => {
  expect(await callsOf(() => [1, 2, 3].forEach(() => app.actions.refreshList()))).toBe(1);
});

test('a refresh with unchanged prices leaves the ten the same object', async () => {
  const before = app.topTen();
  advanceMinutes(5);
  await app.run('refreshList');
  expect(app.topTen()).toBe(before);
  expect(app.list().fetchedAt).toBe(minute(5));
});

test('nothing is asked while the map is away', async () => {
  app.actions.setMapInFront(false);
  advanceMinutes(60);
  expect(await callsOf(() => app.actions.chooseDefaultFuel('DIESEL'))).toBe(0);
  expect(await callsOf(resume)).toBe(0);
  expect(await callsOf(reconnect)).toBe(0);
  expect(await callsOf(() => app.actions.setMapInFront(true))).toBe(1);
  expect(app.topTen().items[0].priceKrw).toBe(1500);
});

test('offline, a new area waits for the network', async () => {
  app.actions.setOnline(false);
  expect(await callsOf(() => app.choose(HAEUNDAE))).toBe(0);
  expect(await callsOf(() => app.actions.setOnline(true))).toBe(1);
});

test.each([true, false])('"offline" ends with the outage (map in front: %s)', async (isInFront) => {
  app.actions.setOnline(false);
  opinet.failure = 'unreachable';
  await app.run('refreshList');
  expect(app.error()).toBe('offline');

  opinet.failure = null;
  app.actions.setMapInFront(isInFront);
  app.actions.setOnline(true);
  await app.run('setMapInFront', true);
  expect([app.error(), app.toast()]).toEqual([null, null]);
});

describe('after a failure', () => {
  async function fail(kind) {
    advanceMinutes(60);
    opinet.failure = kind;
    await app.run('refreshList');
  }

  describe.each(['refused', 'failed', 'oversized'])('of the kind %s', (kind) => {
    test.each(RETURNS)('%s waits 1, 5, 15 and then 30 minutes', async (_, action) => {
      await fail(kind);
      for (const minutes of [1, 5, 15, 30, 30]) {
        advanceMinutes(minutes - 0.25);
        expect([await callsOf(action), app.error()]).toEqual([0, kind]);
        advanceMinutes(0.25);
        expect(await callsOf(action)).toBe(1);
      }
    });
  });

  test.each([
    ['Refresh', () => app.actions.refreshList()],
    ['a new area', () => app.choose(HAEUNDAE)],
    ['a new fuel', () => app.actions.chooseFuel('DIESEL')],
    ['a return with the clock put back', () => (advanceMinutes(-5), resume())],
  ])('%s asks during the wait', async (_, action) => {
    await fail('refused');
    expect(await callsOf(action)).toBe(1);
  });

  test('a success ends the wait, and the next starts at 1 minute again', async () => {
    for (const kind of ['refused', 'refused', null]) await fail(kind);
    expect(app.disk.texts['backoff/2']).toBeUndefined();
    await fail('refused');
    advanceMinutes(1);
    expect(await callsOf(restart)).toBe(1);
  });

  test('a list and a station that fail together count once', async () => {
    await app.run('openStation', 'S00');
    advanceMinutes(60);
    opinet.failure = 'refused';
    expect(await callsOf(resume, opinet.details)).toBe(1);
    advanceMinutes(1);
    expect(await callsOf(resume, opinet.details)).toBe(1);
  });

  test('to reach the source there is no wait', async () => {
    await fail('unreachable');
    opinet.failure = null;
    expect([await callsOf(resume), app.error()]).toEqual([1, null]);
  });

  test('with no network there is no wait', async () => {
    app.actions.setOnline(false);
    await fail('failed');
    expect(await callsOf(() => app.actions.setOnline(true))).toBe(1);
  });
});

describe('opening a station', () => {
  const open = () => [1, 2].forEach(() => app.actions.openStation('S00'));
  const detailCallsOf = (action) => callsOf(action, opinet.details);

  test.each([
    ['closed in between', () => app.actions.closeStation()],
    ['left open', () => undefined],
    ['across restarts', restart],
  ])('makes one call, which serves for 30 minutes: %s', async (_, meanwhile) => {
    for (const [minutes, calls] of [
      [0, 1],
      [29, 0],
      [1, 1],
    ]) {
      advanceMinutes(minutes);
      await meanwhile();
      expect(await detailCallsOf(open)).toBe(calls);
    }
  });

  test('offline makes no call until the network is back', async () => {
    app.actions.setOnline(false);
    expect(await detailCallsOf(open)).toBe(0);
    expect(await detailCallsOf(() => app.actions.setOnline(true))).toBe(1);
  });
});

describe('reconnecting while calls hang', () => {
  const hang = () => new Promise(() => undefined);

  test.each([
    ['asks again for the open station', () => undefined, 1],
    ['does not ask for a station that was closed', () => app.actions.closeStation(), 0],
  ])('%s', async (_, meanwhile, calls) => {
    opinet.details.mockImplementationOnce(hang);
    app.actions.openStation('S00');
    meanwhile();
    expect(await callsOf(reconnect, opinet.details)).toBe(calls);
  });

  test('does not ask for a favourite that was deleted', async () => {
    for (const id of ['S00', 'S01']) await app.toggleStar(id);
    opinet.details.mockImplementationOnce(hang).mockImplementationOnce(hang).mockClear();
    app.actions.refreshFavourites();
    await app.actions.removeFavourite('S01');
    reconnect();
    await app.idle();
    expect(opinet.details.mock.calls.map(([id]) => id)).toEqual(['S01', 'S00', 'S00']);
  });
});
