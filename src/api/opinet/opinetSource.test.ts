import { freezeDate } from '../../../tests/faults/clock';
import { loopbackOpinet } from '../../../tests/faults/loopback';
import { rankReply } from '../../../tests/faults/ranked';
import { createOpinetSource } from './opinetSource';

const opinet = loopbackOpinet();

const { within, cheapestIn } = opinet;
const idsOf = (reply) => rankReply(reply).map(({ station }) => station.id);
const ten = (code) => opinet.source.topTen(code, 'GASOLINE');

beforeEach(() => freezeDate());

describe('a list', () => {
  test.each([
    ['0116', 'GASOLINE', '0116', 'B027'],
    ['19', 'DIESEL', '19', 'D047'],
    ['0703', 'PREMIUM', '2007', 'B034'],
  ])('%s %s takes one call, for 20 rows', async (code, fuel, area, product) => {
    expect(idsOf(await opinet.source.topTen(code, fuel))).toEqual(cheapestIn(code, product));
    expect(opinet.server.calls.map(({ search }) => search.split('&').slice(3, 6))).toEqual([
      [`prodcd=${product}`, `area=${area}`, 'cnt=20'],
    ]);
  });

  test('is null if it is empty', async () => {
    expect(await opinet.source.topTen('0102', 'PREMIUM')).toBeNull();
  });

  test.each(['0116', '01'])('%s fails if none of its many prices is valid', async (code) => {
    for (const { prices } of [...within('0116'), ...within('0117')]) prices.B027 = 0;
    await expect(ten(code)).rejects.toThrow('failed');
  });

  test('has a cutoff only if it is full', async () => {
    const { rows, cutoffKrw } = await ten('01');
    expect([rows.length, cutoffKrw]).toEqual([20, rows.at(-1).priceKrw]);
    expect((await ten('0116')).cutoffKrw).toBeNull();
  });
});

describe('a detail', () => {
  test('takes one call', async () => {
    const { station, prices } = await opinet.source.detail('T0116000');
    expect([station.id, prices.DIESEL.reportedAt]).toEqual([
      'T0116000',
      '2027-01-04T22:57:19.000Z',
    ]);
    expect(opinet.takeCalls()).toEqual(['T0116000']);
  });

  test('is null if it is empty', async () => {
    expect(await opinet.source.detail('GONE')).toBeNull();
  });
});

describe('the control call', () => {
  test('asks for one row of gasoline, nationwide', async () => {
    await opinet.source.controlCall();
    expect(opinet.server.calls[0].search).toMatch(/certkey=\w+&prodcd=B027&cnt=1&_=\d+$/);
  });

  test('is refused for a wrong key', async () => {
    const source = createOpinetSource(opinet.connect({ key: 'WRONG' }));
    await expect(source.controlCall()).rejects.toThrow('refused');
  });

  test('that fails is no refusal', async () => {
    opinet.server.fault = 'error';
    await expect(opinet.source.controlCall()).rejects.toThrow('failed');
  });
});
