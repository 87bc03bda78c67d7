import { districtsOf } from '@/model/areas/areas';

import { advanceMinutes, freezeDate, minute } from './clock';
import { loopbackOpinet } from './loopback';
import { GURO, launched } from './testApp';

const opinet = loopbackOpinet();
const { within, cheapestIn } = opinet;
const GWANGJU_WARDS = ['2001', '2002', '2003', '2004', '2005'];
let app;

beforeEach(async () => {
  freezeDate();
  app = await launched(opinet.source);
});

/** Runs the action while one district fails. Resolves to the areas that were answered. */
async function failAt(area, action) {
  opinet.server.fault = (call) => (call.searchParams.get('area') === area ? 'error' : null);
  await action();
  expect(app.error()).toBe('failed');
  opinet.server.fault = null;
  return opinet.takeCalls().filter((each) => each !== area);
}

describe('entire Gwangju', () => {
  /** Makes that many of its stations the cheapest of the shared region, and the rest the dearest. */
  const lead = (count) =>
    within('16').forEach(
      ({ prices }, index) => (prices.B027 = (index < count ? 1500 : 2000) + index),
    );

  test.each([
    ['ten of the shared twenty are its own', () => lead(10)],
    [
      'the shared list is whole',
      () => (opinet.server.stations = [...within('16').slice(0, 3), ...within('0702')]),
    ],
  ])('takes one call if %s', async (_, arrange) => {
    arrange();
    await app.choose('16');
    expect([app.rankedIds(), opinet.takeCalls()]).toEqual([cheapestIn('16'), ['20']]);
  });

  test.each([
    ['only nine are its own', 9, {}],
    ['a row has no address to place it by', 15, { road: '', lot: ' ' }],
    ['one of its ten has no valid price', 10, { prices: { B027: 0 } }],
    ['one of its ten is a slip', 10, { prices: { B027: 699 } }],
  ])('merges its wards if %s, and saves them', async (_, count, oddity) => {
    lead(count);
    Object.assign(within('16')[0], oddity);
    await app.choose('16');
    expect(app.rankedIds()).toEqual(cheapestIn('16'));
    await app.choose('1603');
    expect(opinet.takeCalls().sort()).toEqual(['20', ...GWANGJU_WARDS]);
  });

  test('takes no call if its wards are fresh', async () => {
    for (const { code } of districtsOf('16')) await app.choose(code);
    await app.choose('16');
    expect([app.rankedIds(), opinet.takeCalls().sort()]).toEqual([cheapestIn('16'), GWANGJU_WARDS]);
  });

  test('a retry does not repeat the shared call, but a later visit tries it again', async () => {
    lead(9);
    opinet.server.fault = (call) => (call.searchParams.get('area') === '20' ? null : 'error');
    await app.choose('16');
    await app.run('refreshList');
    expect(opinet.takeCalls().filter((area) => area === '20')).toHaveLength(1);

    opinet.server.fault = null;
    lead(10);
    advanceMinutes(30);
    await app.run('returnToForeground');
    expect(opinet.takeCalls()).toEqual(['20']);
  });
});

describe('entire South Jeolla', () => {
  const load = () => app.choose('07');

  test('merges 22 districts, three at a time, with progress', async () => {
    const steps = new Set();
    app.stores.requests.subscribe(({ pending }) => steps.add(pending.get('07|GASOLINE')));
    await load();
    expect(app.rankedIds()).toEqual(cheapestIn('07'));
    expect([...steps].filter(Boolean)).toEqual(
      Array.from({ length: 23 }, (_, done) => ({ done, total: 22 })),
    );
    expect([opinet.takeCalls().length, opinet.maxOpen]).toEqual([22, 3]);
  });

  test('asks for no district that is fresh, unless it is refreshed', async () => {
    for (const code of ['0702', '0703', '07']) await app.choose(code);
    expect(opinet.takeCalls()).toHaveLength(22);
    await app.run('refreshList');
    expect(opinet.takeCalls()).toHaveLength(22);
  });

  test('each district with no premium is asked twice, with at most three control calls in all', async () => {
    for (const { prices, district } of within('07')) if (district !== '0703') delete prices.B034;
    await app.run('chooseFuel', 'PREMIUM');
    await load();
    expect(app.rankedIds()).toEqual(cheapestIn('07', 'B034'));
    const asked = opinet.takeCalls();
    expect(asked.filter((area) => area !== 'control')).toHaveLength(43);
    expect(asked.length).toBeLessThanOrEqual(46);
  });

  test.each([
    ['a first load', async () => load],
    [
      'a refresh',
      () =>
        load()
          .then(opinet.takeCalls)
          .then(() => () => app.run('refreshList')),
    ],
  ])(
    'a retry of %s asks only for what is missing, and carries the oldest time',
    async (_, prepare) => {
      const answered = await failAt('2026', await prepare());
      advanceMinutes(29);
      await app.run('refreshList');
      expect([app.rankedIds(), app.list().fetchedAt, app.error()]).toEqual([
        cheapestIn('07'),
        minute(0),
        null,
      ]);
      const all = [...answered, ...opinet.takeCalls()];
      expect([all.length, new Set(all).size]).toEqual([22, 22]);
    },
  );

  test('the parts of a failed load outlast a restart', async () => {
    const answered = await failAt('2026', load);
    advanceMinutes(1);
    app = await app.restart();
    expect([app.rankedIds(), opinet.takeCalls().length]).toEqual([
      cheapestIn('07'),
      22 - answered.length,
    ]);
  });

  test.each([
    ['30 minutes on', () => advanceMinutes(30)],
    ['once the clock is put back', () => advanceMinutes(-1)],
    ['after Clear cache', () => app.run('clearCache')],
    ['for another fuel', () => app.actions.chooseFuel('DIESEL')],
  ])('no part is reused %s', async (_, meanwhile) => {
    await failAt('2026', load);
    await meanwhile();
    await app.run('refreshList');
    expect(opinet.takeCalls()).toHaveLength(22);
  });

  test('cancelling sends none of the remaining calls', async () => {
    await app.choose(GURO);
    opinet.takeCalls();
    const stop = app.stores.book.subscribe(() => (stop(), void app.choose(GURO)));
    await load();
    expect([app.topTen().areaCode, app.error('07|GASOLINE')]).toEqual([GURO, null]);
    expect(opinet.takeCalls().length).toBeLessThanOrEqual(3);
  });
});
