import { rankStations } from '@/model/ranking';

import { holdClock, minute, passMinutes } from '../../../tests/faults/builders';
import { loopbackOpinet } from '../../../tests/faults/loopback';
import { createOpinetSource } from './opinetSource';

const opinet = loopbackOpinet();
const GWANGJU_WARDS = ['2001', '2002', '2003', '2004', '2005'];

const within = (code) => opinet.server.stations.filter(({ district }) => district.startsWith(code));
const idsOf = ({ rows }) => rankStations(rows).map(({ station }) => station.id);
const ten = (code, options) => opinet.source.topTen(code, 'GASOLINE', options);

/** Worked out from what the server holds, apart from the app's ranking. */
const cheapestIn = (code, product = 'B027') =>
  within(code)
    .filter(({ prices }) => product in prices)
    .map(({ id, prices }) => `${prices[product]} ${id}`)
    .sort()
    .slice(0, 10)
    .map((line) => line.slice(5));

beforeEach(() => holdClock());

describe('a list', () => {
  test.each([
    ['0116', 'GASOLINE', '0116', 'B027'],
    ['19', 'DIESEL', '19', 'D047'],
    ['0703', 'PREMIUM', '2007', 'B034'],
  ])('%s %s takes one call, for 20 rows', async (code, fuel, area, product) => {
    expect(idsOf(await opinet.source.topTen(code, fuel))).toEqual(cheapestIn(code, product));
    expect(opinet.server.calls.map(({ search }) => search.split('&').slice(3))).toEqual([
      [`prodcd=${product}`, `area=${area}`, 'cnt=20'],
    ]);
  });

  test('is believed empty only after the control call', async () => {
    expect(await opinet.source.topTen('0102', 'PREMIUM')).toMatchObject({
      rows: [],
      fetchedAt: minute(0),
    });
    expect(opinet.server.calls[1].search).toMatch(/certkey=\w+&prodcd=B027&cnt=1$/);
    expect(opinet.asked()).toEqual(['0102', 'control']);
  });

  test('is refused for a wrong key', async () => {
    const source = createOpinetSource(opinet.connect({ key: 'WRONG' }));
    await expect(source.topTen('0116', 'GASOLINE')).rejects.toThrow('refused');
  });

  test('fails if the control call does', async () => {
    opinet.server.fault = (call) => (call.searchParams.has('area') ? null : 'error');
    await expect(opinet.source.topTen('0102', 'PREMIUM')).rejects.toThrow('failed');
  });

  test('fails if it is cut off before any valid price, since the real ones lie beyond', async () => {
    for (const { prices } of [...within('0116'), ...within('0117')]) prices.B027 = 0;
    expect(idsOf(await ten('0116'))).toEqual([]);
    await expect(ten('01')).rejects.toThrow('failed');
  });
});

describe('a detail', () => {
  test('takes one call', async () => {
    const { station, prices } = await opinet.source.detail('T0116000');
    expect([station.id, prices.DIESEL.reportedAt]).toEqual([
      'T0116000',
      '2027-01-04T22:57:19.000Z',
    ]);
    expect(opinet.asked()).toEqual(['T0116000']);
  });

  test('is null only after the control call', async () => {
    expect(await opinet.source.detail('GONE')).toBeNull();
    expect(opinet.asked()).toEqual(['GONE', 'control']);
  });
});

describe('entire Gwangju', () => {
  /** Makes that many of its stations the cheapest of the shared region, and the rest the dearest. */
  const lead = (count) =>
    within('16').forEach(
      ({ prices }, index) => (prices.B027 = (index < count ? 1500 : 2000) + index),
    );

  test('takes one call if ten of the shared twenty are its own', async () => {
    lead(10);
    expect(idsOf(await ten('16'))).toEqual(cheapestIn('16'));
    expect(opinet.asked()).toEqual(['20']);
  });

  test('takes one call if the shared list is whole', async () => {
    opinet.server.stations = [...within('16').slice(0, 3), ...within('0702')];
    expect(idsOf(await ten('16'))).toEqual(cheapestIn('16'));
    expect(opinet.asked()).toEqual(['20']);
  });

  test.each([
    ['only nine are its own', 9, {}],
    ['a row has no address to place it by', 15, { road: '', lot: ' ' }],
    ['one of its ten has no valid price', 10, { prices: { B027: 0 } }],
  ])('merges its wards if %s', async (_, count, oddity) => {
    lead(count);
    Object.assign(within('16')[0], oddity);
    const listing = await ten('16');
    opinet.server.stations = within('16').filter(({ prices }) => prices.B027 > 0);
    expect(idsOf(listing)).toEqual(cheapestIn('16'));
    expect(opinet.asked().sort()).toEqual(['20', ...GWANGJU_WARDS]);
  });
});

describe('entire South Jeolla', () => {
  /** Fails one district, then mends the server. Resolves to the districts that were answered. */
  async function failMidway() {
    opinet.server.fault = (call) => (call.searchParams.get('area') === '2006' ? 'error' : null);
    await expect(ten('07')).rejects.toThrow('failed');
    opinet.server.fault = null;
    return opinet.asked().filter((area) => area !== '2006');
  }

  test('merges 22 districts, three at a time, with progress', async () => {
    const steps = [];
    const listing = await ten('07', { onProgress: (step) => steps.push(step) });
    expect(idsOf(listing)).toEqual(cheapestIn('07'));
    expect(steps).toEqual(Array.from({ length: 23 }, (_, done) => ({ done, total: 22 })));
    expect([opinet.asked().length, opinet.mostOpen]).toEqual([22, 3]);
  });

  test('districts with no premium cost at most two control calls', async () => {
    for (const { prices, district } of within('07')) if (district !== '0703') delete prices.B034;
    expect(idsOf(await opinet.source.topTen('07', 'PREMIUM'))).toEqual(cheapestIn('07', 'B034'));
    expect(opinet.asked().filter((area) => area === 'control')).toHaveLength(2);
  });

  test('a retry asks only for what is missing, and carries the oldest time', async () => {
    const answered = await failMidway();
    passMinutes(29);
    const onProgress = jest.fn();
    const listing = await ten('07', { onProgress });
    expect([idsOf(listing), listing.fetchedAt]).toEqual([cheapestIn('07'), minute(0)]);
    expect(onProgress).toHaveBeenNthCalledWith(1, { done: answered.length, total: 22 });
    const all = [...answered, ...opinet.asked()];
    expect([all.length, new Set(all).size]).toEqual([22, 22]);
  });

  test.each([
    ['30 minutes on', () => passMinutes(30), 'GASOLINE'],
    ['once the clock is put back', () => passMinutes(-1), 'GASOLINE'],
    ['once the list has been whole', () => ten('07').then(opinet.asked), 'GASOLINE'],
    ['for another fuel', () => undefined, 'DIESEL'],
  ])('no part is reused %s', async (_, meanwhile, fuel) => {
    await failMidway();
    await meanwhile();
    await opinet.source.topTen('07', fuel);
    expect(opinet.asked()).toHaveLength(22);
  });

  test('cancelling sends none of the remaining calls', async () => {
    const caller = new AbortController();
    const onProgress = ({ done }) => done === 1 && caller.abort();
    await expect(ten('07', { signal: caller.signal, onProgress })).rejects.toThrow();
    expect(opinet.asked().length).toBeLessThanOrEqual(3);
  });
});
