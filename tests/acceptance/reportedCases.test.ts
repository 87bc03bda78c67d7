// Faults that drivers have reported in other fuel apps.
import { screen } from 'expo-router/testing-library';

import {
  changeStation,
  fake,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  SECOND,
  source,
  tap,
  wait,
} from '../support/app';
import { gasolineTen, stationNamed } from '../support/fixedStations';
import { reported, serveDetail } from '../support/opinetRows';
import { phone } from '../support/phone';
import {
  boxOf,
  markers,
  obscuredLabels,
  pointOf,
  pricesIn,
  priceTiles,
  rows,
  stationSheet,
  textsIn,
} from '../support/queries';
import { setTimeZone } from '../support/timeZone';

const third = stationNamed('다온');

async function openDetail(...prices) {
  serveDetail(third, { OIL_PRICE: prices });
  await launchIn();
  await tap('rank-row-1');
}

test('after nine hours away the old list is dated, and one request follows without a tap', async () => {
  jest.setSystemTime(Date.parse('2027-01-04T22:30:00+09:00'));
  await launchIn();
  changeStation(stationNamed('가람'), { prices: { GASOLINE: 1669 } });
  fake.delayMs = 3 * SECOND;
  await leaveFor(9 * HOUR);

  expect(screen.getByText('Updated 4 Jan 22:30')).toBeOnTheScreen();
  expect(screen.getByLabelText('Over 30 minutes old')).toBeOnTheScreen();
  expect(pricesIn(rows())[0]).toBe('1,659');

  await wait(3 * SECOND);
  expect(screen.getByText('Updated 07:30')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Over 30 minutes old')).toBeNull();
  expect(pricesIn(rows())[0]).toBe('1,669');
  await wait(HOUR);
  expect(source.topTen).toHaveBeenCalledTimes(2);
});

test('of three stations at 1,699 and one at 1,719, exactly three say "Lowest"', async () => {
  const stations = gasolineTen();
  fake.stations = [1699, 1719, 1699, 1699].map((GASOLINE, i) => ({
    ...stations[i],
    prices: { GASOLINE },
  }));
  await launchIn();
  expect(screen.getByText('4 cheapest · Gasoline')).toBeOnTheScreen();
  expect(rows().map((row) => textsIn(row).at(-1))).toEqual(['Lowest', 'Lowest', 'Lowest', '+20']);
});

test('the row says 1,689 and the detail 1,699: every screen shows 1,699, and the sheet says why', async () => {
  await launchIn();
  await leaveFor(HOUR / 4);
  changeStation(third, { prices: { GASOLINE: 1699 } });
  await tap('rank-row-3');
  expect(priceTiles()[0]).toBe('Gasoline, 1,699 won');
  expect(screen.getByText('The price has changed: up 10 won.')).toBeOnTheScreen();
  await tap('station-close');
  expect([pricesIn(rows())[2], pricesIn(markers())[2]]).toEqual(['1,699', '1,699']);
});

test('a price last reported 400 days ago shows that date', async () => {
  await openDetail(reported('B027', 1689, { TRADE_DT: '20251201' }));
  expect(stationSheet()).toHaveTextContent(/Old report.*Reported 1 Dec 2025 09:30/);
  await tap('station-close');
  expect(rows()[0]).toHaveTextContent(/Old report/);
});

test.each([
  ['""', [reported('B034', '')]],
  ['0', [reported('B034', 0)]],
  ['absent', []],
])('premium %s reads "Not reported"', async (_, premium) => {
  await openDetail(reported('B027', 1689), ...premium, reported('D047', 1599));
  expect(priceTiles()).toEqual([
    'Gasoline, 1,689 won',
    'Diesel, 1,599 won',
    'Premium, Not reported',
  ]);
  expect(screen.getByTestId('price-PREMIUM')).toHaveTextContent('PremiumNot reported');
});

test('with the driver at rank 1 and rank 2 15 m away, both prices can be read and tapped', async () => {
  const [first, second] = gasolineTen();
  changeStation(second, { lat: first.lat + 15 / 111_195, lng: first.lng });
  phone.location.position = first;
  await launch();
  await tap('locate');

  expect(rows()[1]).toHaveTextContent(/(10|20) m/);
  expect(pricesIn(markers()).slice(0, 2)).toEqual(['1,659', '1,675']);
  expect(obscuredLabels()).toEqual([]);
  const { x, y } = pointOf(first);
  for (const { left, top, right, bottom } of markers().map(boxOf)) {
    expect(x > left && x < right && y > top && y < bottom).toBe(false);
    expect(Math.min(right - left, bottom - top)).toBeGreaterThan(43.9);
  }

  await tap('rank-marker-2');
  expect(stationSheet()).toHaveAccessibleName(second.name);
  await tap('rank-marker-1');
  expect(stationSheet()).toHaveAccessibleName(first.name);
});

test.each([
  ['Asia/Seoul', 'Reported 09:30 · Updated 14:05'],
  ['America/Los_Angeles', 'Reported 09:30 KST · Updated 21:05'],
  ['Asia/Kathmandu', 'Reported 09:30 KST · Updated 10:50'],
])('a phone set to %s still gives the right report time', async (zone, times) => {
  setTimeZone(zone);
  await openDetail(reported('B027', 1689));
  expect(screen.getByText(times)).toBeOnTheScreen();
});
