// How the picker and the station sheet come and go.
import { fireEvent, screen } from 'expo-router/testing-library';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';

import {
  changeStation,
  actAndSettle,
  launchIn,
  MINUTE,
  restart,
  settle,
  tap,
  startTap,
  wait,
} from '../support/app';
import { GANGNAM, stationNamed } from '../support/fixedStations';
import { emit } from '../support/phone';
import { pricesIn, rows, stationSheet } from '../support/queries';
import { SLIDE_MS } from '../support/sheetStandIn';

const isMounted = (testID) =>
  screen.queryByTestId(testID, { includeHiddenElements: true }) !== null;

beforeEach(() => launchIn());

test('a second marker tapped while the sheet closes opens its station', async () => {
  await tap('rank-marker-1');
  await startTap('station-close');
  await wait(SLIDE_MS / 2);
  expect(isMounted('station-sheet')).toBe(true);

  await tap('rank-marker-2');
  await wait(MINUTE);
  expect(stationSheet()).toHaveAccessibleName('나래주유소');
  expect(screen.getByTestId('sheet').props.stop).toBe(0);
});

test('a second marker tapped while the sheet is open replaces its station', async () => {
  await tap('rank-marker-1');
  await tap('rank-marker-2');
  expect(stationSheet()).toHaveAccessibleName('나래주유소');
  expect(stationSheet()).not.toHaveTextContent(/1,659/);
});

test.each([
  ['station-sheet', 'rank-row-1'],
  ['area-picker', 'area-chip'],
])('%s can be dragged away, and opened again', async (sheet, opener) => {
  await tap(opener);
  fireEvent(screen.getByTestId(sheet), 'dragTo', -1);
  await settle();
  expect(isMounted(sheet)).toBe(false);
  await tap(opener);
  expect(screen.getByTestId(sheet)).toBeOnTheScreen();
});

test('the full list opens without dragging', async () => {
  await tap('list-toggle');
  expect(screen.getByTestId('sheet').props.stop).toBe(1);
  expect(screen.getByRole('button', { name: /10 cheapest.* Show the map$/ })).toBeExpanded();
  await tap('list-toggle');
  expect(screen.getByTestId('sheet').props.stop).toBe(0);
});

test('the full list makes way for a station, and returns when that closes', async () => {
  const listStop = () =>
    screen.getAllByTestId('sheet', { includeHiddenElements: true })[0].props.stop;
  await actAndSettle(() => fireEvent(screen.getByTestId('sheet'), 'dragTo', 1));
  expect(screen.getByTestId('list-toggle')).toBeExpanded();
  await tap('rank-row-8');
  expect(listStop()).toBe(0);
  await tap('station-close');
  expect(listStop()).toBe(1);
});

test('the picker starts afresh when it is opened again as it closes', async () => {
  await tap('area-chip');
  await tap('region-10');
  await startTap('picker-close');
  await tap('area-chip');
  expect(screen.getByTestId('region-01')).toBeOnTheScreen();
});

test('sheets stop sliding as soon as reduced motion is turned on', async () => {
  const areInstant = () =>
    screen
      .getAllByTestId('sheet', { includeHiddenElements: true })
      .map(({ props }) => props.isInstant);
  await tap('rank-row-1');
  expect(areInstant()).toEqual([false, false]);
  await actAndSettle(() => emit('reduceMotionChanged', true));
  expect(areInstant()).toEqual([true, true]);
  await startTap('station-close');
  expect(isMounted('station-sheet')).toBe(false);
});

test('"Entire region" ranks all its districts together', async () => {
  changeStation(stationNamed('해솔', GANGNAM), { prices: { GASOLINE: 1600 } });
  for (const step of ['area-chip', 'region-01', 'entire-region']) await tap(step);
  expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul');
  expect(pricesIn(rows()).slice(0, 2)).toEqual(['1,600', '1,659']);
});

test('a search from the first step names regions, and chooses a district', async () => {
  await tap('area-chip');
  fireEvent.changeText(screen.getByTestId('area-search'), '해운ㄷ');
  await wait();
  await tap(screen.getByRole('button', { name: 'Haeundae-gu, Busan' }));
  expect(screen.getByTestId('area-chip')).toHaveTextContent('Busan · Haeundae-gu');
});

if (Platform.OS === 'android') {
  describe("Android's back button", () => {
    const goBack = () => actAndSettle(() => DeviceEventEmitter.emit('hardwareBackPress'));
    beforeEach(() => void jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {}));

    test('goes from districts to regions, then to the map, and saves nothing', async () => {
      await tap('area-chip');
      await tap('region-10');
      await goBack();
      expect(screen.getByTestId('region-10')).toBeOnTheScreen();
      await goBack();
      expect(isMounted('area-picker')).toBe(false);
      expect(BackHandler.exitApp).not.toHaveBeenCalled();

      await restart();
      expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Guro-gu');
    });

    test('closes the station sheet, and only then leaves the app', async () => {
      await tap('rank-row-1');
      await goBack();
      expect(isMounted('station-sheet')).toBe(false);
      expect(BackHandler.exitApp).not.toHaveBeenCalled();
      await goBack();
      expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
    });
  });
} else {
  test("VoiceOver's escape gesture closes the picker, and saves nothing", async () => {
    await tap('area-chip');
    await tap('region-10');
    await actAndSettle(() => fireEvent(screen.getByTestId('area-picker'), 'accessibilityEscape'));
    await restart();
    expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Guro-gu');
  });

  test("VoiceOver's escape gesture closes the station sheet", async () => {
    await tap('rank-row-1');
    await actAndSettle(() => fireEvent(stationSheet(), 'accessibilityEscape'));
    expect(isMounted('station-sheet')).toBe(false);
  });
}
