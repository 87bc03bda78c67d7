import { advanceMinutes, NOON } from '../../../tests/faults/clock';
import { GURO, HAEUNDAE, launchedInGuro } from '../../../tests/faults/testApp';

const IN_HAEUNDAE = { position: { lat: 35.1632, lng: 129.1636 }, accuracyM: 20 };
const IN_FUKUOKA = { position: { lat: 33.59, lng: 130.4 }, accuracyM: 20 };
let opinet, app;

/** `meanwhile` runs while the fix is awaited. */
function locate(reading, meanwhile = () => undefined) {
  app.device.readPosition.mockImplementationOnce(async () => (await meanwhile(), reading));
  return app.run('locate');
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOON, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  ({ opinet, app } = await launchedInGuro());
});

test('a fix chooses its district with one call, however often it is tapped', async () => {
  await locate(IN_HAEUNDAE, () => app.actions.locate());
  expect([app.list().areaCode, app.toast()]).toEqual([HAEUNDAE, null]);
  expect(app.session()).toMatchObject({ isLocating: false, areaChoice: { includesUser: true } });
  expect(app.session().nearbyCodes[0]).toBe(HAEUNDAE);
  expect([app.device.readPosition.mock.calls.length, opinet.lists.mock.calls.length]).toEqual([
    1, 2,
  ]);
});

test.each([
  ['outsideKorea', IN_FUKUOKA],
  ...['denied', 'off', 'noFix'].map((problem) => [problem, { problem }]),
])('%s has its own words, and offers the picker until a region is chosen', async (key, reading) => {
  await locate(reading);
  expect(app.session().toast).toMatchObject({ text: `locate.${key}`, offersPicker: true });
  expect([app.list().areaCode, app.session().userPosition]).toEqual([GURO, null]);
  await app.choose(HAEUNDAE);
  expect(app.toast()).toBeNull();
});

test.each([
  [null, false],
  [500, false],
  [501, true],
  [5000, true],
])(
  'a fix good to %s m picks the district, and is approximate: %s',
  async (accuracyM, isApproximate) => {
    await locate({ ...IN_HAEUNDAE, accuracyM });
    expect([app.list().areaCode, app.session().userPosition.isApproximate]).toEqual([
      HAEUNDAE,
      isApproximate,
    ]);
    expect(app.toast()).toBe(isApproximate ? 'locate.approximate' : null);
  },
);

describe.each([
  ['an area chosen meanwhile', () => app.choose(GURO), {}],
  ['the open picker', () => app.actions.openPicker(), { isPickerOpen: true }],
])('%s', (_, meanwhile, session) => {
  test.each([IN_HAEUNDAE, IN_FUKUOKA, { problem: 'noFix' }])(
    'is not disturbed by a late %j',
    async (reading) => {
      await locate(reading, meanwhile);
      expect(app.session()).toMatchObject({ ...session, toast: null });
      expect(app.list().areaCode).toBe(GURO);
    },
  );
});

test.each([
  [
    'an open station',
    () => app.actions.openStation('S00'),
    { activeStation: { tapped: { station: { id: 'S00' } } } },
  ],
  ['another tab', () => app.actions.setMapInFront(false), { isMapInFront: false }],
])('a late fix draws the dot, and leaves %s and the area alone', async (_, meanwhile, session) => {
  await locate(IN_HAEUNDAE, meanwhile);
  expect(app.session()).toMatchObject({
    ...session,
    userPosition: { position: IN_HAEUNDAE.position },
  });
  expect(app.list().areaCode).toBe(GURO);
});

describe('a position is forgotten 10 minutes after the last fix', () => {
  test.each([
    ['in the foreground', (minutes) => jest.advanceTimersByTime(minutes * 60_000)],
    ['in the background', (minutes) => (advanceMinutes(minutes), app.actions.returnToForeground())],
  ])('%s', async (_, wait) => {
    await locate(IN_HAEUNDAE);
    wait(5);
    await locate(IN_HAEUNDAE);
    wait(9);
    expect(app.session().userPosition).not.toBeNull();
    wait(1);
    expect(app.session().userPosition).toBeNull();
  });

  test('partly asleep, which stops the timer, and then in the foreground', async () => {
    await locate(IN_HAEUNDAE);
    advanceMinutes(9);
    app.actions.returnToForeground();
    jest.advanceTimersByTime(59_000);
    expect(app.session().userPosition).not.toBeNull();
    jest.advanceTimersByTime(1000);
    expect(app.session().userPosition).toBeNull();
  });
});
