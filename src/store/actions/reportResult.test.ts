import { freezeDate } from '../../../tests/faults/clock';
import { GURO, HAEUNDAE, launchedInGuro } from '../../../tests/faults/testApp';

let opinet, app;

beforeEach(async () => {
  freezeDate();
  ({ opinet, app } = await launchedInGuro());
  await app.toggleStar('S00');
  await app.choose(HAEUNDAE);
  await app.choose(GURO);
  opinet.failure = 'timeout';
});

test.each(['refreshList', 'refreshFavourites'])(
  'a failed %s is told until a retry succeeds',
  async (action) => {
    await app.run(action);
    expect(app.toast()).toBe('fetchError.timeout');
    opinet.failure = null;
    await app.run(action);
    expect(app.toast()).toBeNull();
  },
);

test.each([
  ['another area', () => app.choose(HAEUNDAE)],
  ['another fuel', () => app.run('chooseFuel', 'DIESEL')],
  ['another tab', () => app.actions.setMapInFront(false)],
  ['the picker', () => app.actions.openPicker()],
])("a list's failure does not follow the driver to %s", async (_, leave) => {
  await app.run('refreshList');
  await leave();
  expect(app.toast()).toBeNull();
});

test('a list that fails after the driver has left the map shows no toast', async () => {
  app.actions.refreshList();
  await app.run('setMapInFront', false);
  expect([app.error(), app.toast()]).toEqual(['timeout', null]);
});

test('a success takes away no other message', async () => {
  opinet.failure = null;
  await app.run('copyAddress', '예시로 1');
  await app.run('refreshList');
  expect(app.toast()).toBe('station.copied');
});

describe.each([
  ['a list with nothing saved', () => app.run('chooseFuel', 'DIESEL'), 'refreshList'],
  ['a station', () => app.run('openStation', 'S01'), 'refreshStation'],
])('%s has a lasting message', (_, load, retry) => {
  test.each([
    [true, 'fetchError.stillFailing'],
    [false, 'fetchError.stillOffline'],
  ])('so only a failed Retry shows a toast (online: %s)', async (isOnline, text) => {
    app.actions.setOnline(isOnline);
    await load();
    expect(app.toast()).toBeNull();
    await app.run(retry);
    expect(app.toast()).toBe(text);

    opinet.failure = null;
    await (isOnline ? app.run(retry) : app.run('setOnline', true));
    expect(app.toast()).toBeNull();
  });
});

test.each([['closeStation'], ['openStation', 'S02']])(
  "a station's failure leaves with %s",
  async (...action) => {
    await app.run('openStation', 'S01');
    await app.run('refreshStation');
    await app.run(...action);
    expect(app.toast()).toBeNull();
  },
);
