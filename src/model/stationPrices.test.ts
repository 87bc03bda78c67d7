import { holdClock, minute, sighting, station } from '../../tests/faults/builders';
import { stationPrices } from './stationPrices';

const REPORTED = '2025-12-02T03:00:00.000Z';
const row = sighting('A', 1689, minute(-10)).quote;
const detail = (gasoline, fetchedAt = minute(0)) => ({
  station: station('A'),
  prices: {
    DIESEL: { priceKrw: 1589, reportedAt: null },
    ...(gasoline && { GASOLINE: { priceKrw: gasoline, reportedAt: REPORTED } }),
  },
  fetchedAt,
});
const byFuel = { GASOLINE: 1689, DIESEL: 1589, PREMIUM: null };

beforeEach(() => holdClock());

test('before the detail arrives, the other fuels are unknown rather than unreported', () => {
  expect(stationPrices(row, null)).toStrictEqual({
    byFuel: { GASOLINE: 1689, DIESEL: undefined, PREMIUM: undefined },
    change: null,
    reportedAt: null,
  });
});

test('a detail that agrees adds the other fuels and the report time, however old', () => {
  expect(stationPrices(row, detail(1689))).toEqual({ byFuel, change: null, reportedAt: REPORTED });
});

test.each([1699, null])("the row's price stays, and a later %s is a change", (later) => {
  expect(stationPrices(row, detail(later))).toMatchObject({
    byFuel,
    change: { priceKrw: later, fetchedAt: minute(0) },
  });
});

test.each([
  ['older than the row', detail(1699, minute(-20))],
  ['a typing slip', detail(169)],
])('a detail that is %s is no change, and does not date the row', (_, given) => {
  expect(stationPrices(row, given)).toEqual({ byFuel, change: null, reportedAt: null });
});

test('a change shows for a row saved before the clock was put back', () => {
  const early = { ...row, fetchedAt: minute(600) };
  expect(stationPrices(early, detail(1699)).change).toMatchObject({ priceKrw: 1699 });
});
