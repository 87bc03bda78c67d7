// What the screens volunteer or imply, beyond the ten prices.
import { screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { createFakeSource } from '@/api/fakeSource';
import { PALETTE } from '@/theme/palette';

import {
  changeStation,
  chooseArea,
  fake,
  HOUR,
  launchIn,
  leaveFor,
  MINUTE,
  setOnline,
  source,
  starRow,
  tap,
  wait,
} from '../support/app';
import { GANGNAM, GURO, HAEUNDAE, IN_HAEUNDAE, stationNamed } from '../support/fixedStations';
import { phone } from '../support/phone';
import { favouriteRows, markers, pricesIn, rows, stationSheet } from '../support/queries';

const first = stationNamed('가람');
const shortcuts = () =>
  screen.getAllByTestId(/^area-shortcut-/).map(({ props }) => props.testID.slice(-4));
const colourOf = (text) => StyleSheet.flatten(screen.getByText(text).props.style).color;

test('a list that cannot reload keeps its order and time, and says the new price', async () => {
  await launchIn();
  changeStation(first, { prices: { GASOLINE: 1919 } });
  source.topTen.mockRejectedValue(new Error());
  await tap('rank-row-1');
  expect(stationSheet()).toHaveTextContent(/1,919.*up 260 won/);
  await tap('station-close');
  expect(rows()[0]).toHaveTextContent(/1,659.*Now 1,919$/);
  expect(screen.getByTestId('rank-marker-1')).toHaveTextContent(/!/);
  expect(screen.queryByText('Lowest')).toBeNull();
});

test('the sheet gives both prices if the list lags behind the details', async () => {
  await launchIn();
  const lagging = createFakeSource({ stations: fake.stations });
  source.topTen.mockImplementation(lagging.topTen);
  changeStation(first, { prices: { GASOLINE: 1919 } });
  fake.delayMs = 100;
  await tap('rank-row-1');
  expect(stationSheet()).toHaveTextContent(
    /1,659.*Opinet gives two prices. The other is 1,919 won/,
  );
  expect([source.topTen.mock.calls.length, source.detail.mock.calls.length]).toEqual([2, 1]);
});

test('the other rows do not count from an unusual price', async () => {
  changeStation(first, { prices: { GASOLINE: 1259 } });
  await launchIn();
  expect(rows()[0]).toHaveTextContent(/Unusually low$/);
  expect(rows()[1]).toHaveTextContent(/예시동$/);
  expect(rows()[2]).toHaveTextContent(/\+14$/);
});

test('after a failure the banner alone gives the time', async () => {
  await launchIn();
  fake.failure = 'failed';
  await tap('refresh');
  expect(screen.getAllByText(/14:05/)).toHaveLength(1);
  expect(screen.getByText("Couldn't update — prices from 14:05")).toBeOnTheScreen();
});

test('a list far from the driver has no "Nearest" and no saving', async () => {
  phone.location.position = { lat: IN_HAEUNDAE.lat + 0.01, lng: IN_HAEUNDAE.lng };
  changeStation(first, { prices: { GASOLINE: 1600 } });
  await launchIn();
  await tap('locate');
  await tap(`area-shortcut-${GURO}`);
  await tap('rank-row-1');
  expect(stationSheet()).toHaveTextContent(/\d{3} km in a straight line/);
  expect([screen.queryByText(/Nearest/), screen.queryByTestId('station-saving')]).toEqual([
    null,
    null,
  ]);
});

test('an old list has no "Nearest", though a fresh list holds one of its stations', async () => {
  phone.location.position = first;
  await launchIn();
  await leaveFor(25 * MINUTE);
  for (const step of ['area-chip', 'region-01', 'entire-region', 'locate']) await tap(step);
  expect(rows()[0]).toHaveTextContent(/Nearest/);
  await wait(6 * MINUTE);
  expect(rows()[0]).toHaveTextContent(/^1가람주유소1,659.* 0 m/);
});

test('the tie line offers a station that is nearer than all ten, and opens it', async () => {
  const tied = { ...stationNamed('해솔'), lat: 37.4924, lng: 126.8621, prices: { GASOLINE: 1765 } };
  changeStation(tied, tied);
  phone.location.position = { lat: tied.lat + 0.00045, lng: tied.lng };
  await launchIn();
  await tap('locate');
  expect(screen.getByTestId('more-at-price')).toHaveTextContent('1 more at 1,765해솔주유소 · 50 m');
  expect(screen.queryByText(/Nearest/)).toBeNull();
  await tap('more-at-price');
  expect(stationSheet()).toHaveTextContent(/해솔주유소.*1,765/);
  expect(screen.getByTestId('unranked-marker')).toHaveTextContent(/₩1,765/);
});

test("a commuter's shortcut stays first, and no shortcut moves by itself", async () => {
  // Near Guro's border with Yangcheon.
  phone.location.position = { lat: 37.503, lng: 126.86 };
  await launchIn(GANGNAM);
  await chooseArea(HAEUNDAE);
  await tap('locate');
  const afterLocate = shortcuts();
  expect(afterLocate.slice(0, 2)).toEqual([HAEUNDAE, '0119']);
  await wait(11 * MINUTE);
  expect([screen.queryByTestId('driver-dot'), shortcuts()]).toEqual([null, afterLocate]);
});

test("a favourite's price from another day is muted, as it is in the picker", async () => {
  await launchIn();
  await starRow(1);
  await tap('tab-favourites');
  expect(colourOf('1,659 ₩/L')).toBe(PALETTE.light.ink);
  await setOnline(false);
  await leaveFor(4 * 24 * HOUR);
  expect(colourOf('1,659 ₩/L')).toBe(PALETTE.light.muted);
  await tap('tab-map');
  await tap('area-chip');
  expect(colourOf('from ₩1,659')).toBe(PALETTE.light.muted);
});

test("a diesel favourite in the gasoline ten has diesel's price on its open marker", async () => {
  await launchIn();
  await tap('fuel-DIESEL');
  await starRow(9);
  await tap('fuel-GASOLINE');
  await tap('tab-favourites');
  await tap(favouriteRows()[0]);
  expect(screen.getByTestId('unranked-marker')).toHaveTextContent(/가람.*Diesel ₩1,589/);
  expect(pricesIn(markers())).not.toContain('1,659');
  await tap('station-close');
  expect(screen.getByTestId('rank-marker-1')).toHaveTextContent(/₩1,659/);
});
