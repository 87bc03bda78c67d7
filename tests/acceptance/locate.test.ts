import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import {
  chooseArea,
  fake,
  launch,
  launchIn,
  MINUTE,
  restart,
  SECOND,
  source,
  starRow,
  tap,
  tapButton,
  startTap,
  wait,
} from '../support/app';
import { gasolineTen, GURO, IN_HAEUNDAE } from '../support/fixedStations';
import { location, phone, storage } from '../support/phone';
import { isInView, rows, stationSheet } from '../support/queries';

const FUKUOKA = { lat: 33.5902, lng: 130.4017 };
/** 330 m from rank 1, and with digits that nothing else has. */
const USER = { lat: 35.176087, lng: 129.163579 };

const chip = () => screen.getByTestId('area-chip');

beforeEach(() => {
  phone.location.position = USER;
});

test('permission is asked for only on the tap, and one reading is taken', async () => {
  await launchIn();
  for (const step of ['rank-row-1', 'station-close', 'tab-settings', 'tab-map']) await tap(step);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  phone.location.fixMs = 3 * SECOND;
  await tap('locate');
  await tap('locate');
  await wait(3 * SECOND);
  await restart();
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(location.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

test('a permission that was given is not asked for again', async () => {
  await launchIn();
  await tap('locate');
  await tap('locate');
  expect(location.getCurrentPositionAsync).toHaveBeenCalledTimes(2);
  expect(location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  [30, 'will do', 'Seoul · Guro-gu'],
  [31, 'is passed over', 'Busan · Haeundae-gu'],
])('a fix that the phone took %i s ago %s', async (age, _, area) => {
  await launch();
  phone.location.last = { position: gasolineTen()[0], at: Date.now() - age * SECOND };
  await tap('locate');
  expect(chip()).toHaveTextContent(area);
});

test('the first-run prompt locates too, and centres on the dot before the ten arrive', async () => {
  fake.delayMs = 5 * SECOND;
  await launch();
  await tapButton('Use my location');
  expect(chip()).toHaveTextContent('Busan · Haeundae-gu');
  expect(rows()).toEqual([]);
  expect([USER, { ...USER, lng: USER.lng + 0.02 }].map(isInView)).toEqual([true, false]);
});

test.each([
  ['denied', { isGranted: false }, /^Location permission was denied/],
  ['turned off', { isOn: false }, /^Location is turned off/],
  ['failing', { position: null }, /^Couldn't find your position/],
  ['in Fukuoka', { position: FUKUOKA }, /^You seem to be outside South Korea/],
])(
  'location %s has its own words, keeps the area and offers the picker',
  async (_, state, words) => {
    Object.assign(phone.location, state);
    await launchIn();
    await tap('locate');

    expect(screen.getByRole('alert', { name: words })).toBeOnTheScreen();
    expect(chip()).toHaveTextContent('Seoul · Guro-gu');
    expect(screen.queryByTestId('driver-dot')).toBeNull();
    await tapButton('Choose region');
    expect(screen.getByTestId('area-picker')).toBeOnTheScreen();
  },
);

test('it gives up after 15 s, and ignores the fix that comes later', async () => {
  phone.location.fixMs = 17 * SECOND;
  await launchIn();
  await startTap('locate');
  await wait(15 * SECOND - 1);
  expect(screen.getByTestId('locate')).toBeBusy();

  await wait(1);
  expect(screen.getByText(/^Couldn't find your position/)).toBeOnTheScreen();
  expect(screen.getByTestId('locate')).not.toBeBusy();
  await wait(5 * SECOND);
  expect(chip()).toHaveTextContent('Seoul · Guro-gu');
});

test('a late fix never replaces an area chosen meanwhile', async () => {
  phone.location.fixMs = 8 * SECOND;
  await launch();
  await tap('locate');
  await chooseArea(GURO);
  await wait(8 * SECOND);
  expect(screen.getByTestId('locate')).not.toBeBusy();
  expect(chip()).toHaveTextContent('Seoul · Guro-gu');
  expect(gasolineTen().every(isInView)).toBe(true);
  expect(source.topTen).toHaveBeenCalledTimes(1);
});

test('rows and the sheet show straight-line distances, for this run only', async () => {
  await launch();
  await tap('locate');
  expect(rows()[0]).toHaveTextContent(/Nearest.*SK Energy · 예시동 · 330 m/);
  expect(rows()[1]).toHaveTextContent(/GS Caltex · 예시동 · 1\.4 km/);
  await tap('rank-row-1');
  expect(stationSheet()).toHaveTextContent(/330 m in a straight line/);

  await restart();
  expect(rows()[0]).not.toHaveTextContent(/\d k?m/);
  expect(screen.queryByTestId('driver-dot')).toBeNull();
});

test('the sheet of a station cheaper than the nearest says what a tank saves', async () => {
  phone.location.position = gasolineTen()[2];
  await launch();
  await tap('locate');
  await tap('rank-row-1');
  expect(screen.getByTestId('station-saving')).toHaveTextContent(
    'Saves 1,500 won on 50 L against 다온 · 0 m away',
  );
  await tap('rank-marker-4');
  expect(screen.queryByTestId('station-saving')).toBeNull();
});

test('a rough fix picks a district, says so, and shows no distance', async () => {
  phone.location.accuracy = 5000;
  await launchIn();
  await tap('locate');
  expect(chip()).toHaveTextContent('Busan · Haeundae-gu');
  expect(screen.getByRole('alert', { name: /only approximate/ })).toBeOnTheScreen();
  expect(rows()[0]).not.toHaveTextContent(/\d k?m|Nearest/);
});

test('the position is forgotten after ten minutes, with the app in front', async () => {
  await launch();
  await tap('locate');
  await wait(10 * MINUTE);
  expect(rows()[0]).not.toHaveTextContent(/\d k?m/);
  expect(screen.queryByTestId('driver-dot')).toBeNull();
});

test.each([
  ['area-chip', 'area-picker'],
  ['rank-row-1', 'station-sheet'],
])('a late fix leaves the sheet opened by %s, and the area', async (opener, sheet) => {
  phone.location.fixMs = 4 * SECOND;
  await launchIn();
  await tap('locate');
  await tap(opener);
  await wait(4 * SECOND);
  expect(screen.getByTestId(sheet)).toBeOnTheScreen();
  expect(source.topTen).toHaveBeenCalledTimes(1);
});

test('"Choose region" on another tab ends on the map', async () => {
  phone.location.isGranted = false;
  await launch();
  await tap('locate');
  for (const step of ['tab-settings', 'toast-action', 'region-01', `district-${GURO}`])
    await tap(step);
  expect(rows()).toHaveLength(10);
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the position reaches neither storage, nor the source, nor a navigation app', async () => {
  await launch();
  await tap('locate');
  await starRow(1);
  for (const step of ['rank-row-1', 'station-navigate', 'station-close']) await tap(step);
  for (const step of ['tab-favourites', 'refresh-favourites']) await tap(step);

  // Rank 1 stands at IN_HAEUNDAE, so its coordinates show that the search would find the driver's.
  const exits = [storage.setItem, Linking.openURL, source.topTen, source.detail];
  const sent = JSON.stringify(exits.map(({ mock }) => mock.calls));
  expect(exits.every(({ mock }) => mock.calls.length > 0)).toBe(true);
  expect(sent).toContain(String(IN_HAEUNDAE.lat));
  expect(sent).not.toMatch(/35\.176|129\.16357|129\.1636/);
});
