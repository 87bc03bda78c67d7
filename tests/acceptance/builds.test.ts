// What differs between builds: sample data, a missing key, and the error screen's report.
import { recordError } from '@react-native-firebase/crashlytics';
import { screen } from 'expo-router/testing-library';

import {
  chooseArea,
  consoleNoise,
  launch,
  launchIn,
  SECOND,
  serveAsBuilt,
  starRow,
  tap,
  tapButton,
  wait,
} from '../support/app';
import { GURO } from '../support/fixedStations';
import { nativeMap } from '../support/mapStandIn';
import { build, storage } from '../support/phone';
import { favouriteRows, markers, rows } from '../support/queries';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: () => ({}),
  recordError: jest.fn(),
}));

const BANNER = 'Sample data — not real stations or prices';

let development;
const asRelease = () => (development = jest.replaceProperty(globalThis, '__DEV__', false));
afterEach(() => development?.restore());

describe('without an Opinet key', () => {
  test('a development build runs on samples, says so on every tab, and stores them apart', async () => {
    serveAsBuilt();
    await launch();
    await chooseArea(GURO);
    await wait(SECOND);
    expect(rows()).toHaveLength(10);
    await starRow(1);
    for (const tab of ['tab-favourites', 'tab-settings', 'tab-map']) {
      await tap(tab);
      expect(screen.getByText(BANNER)).toBeOnTheScreen();
    }
    const namespaces = (await storage.getAllKeys()).map((key) => key.split('/')[0]);
    expect(new Set(namespaces)).toEqual(new Set(['sample']));
  });

  test('a release says that it is not configured, and shows nothing else', async () => {
    serveAsBuilt();
    asRelease();
    await launch();
    expect(screen.root).toHaveTextContent(
      'This app is not configured: it was built without an Opinet key.',
    );
  });
});

test('real prices carry no sample banner', async () => {
  await launchIn();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('an unknown link leads to the map', async () => {
  await launch('/no/such/page');
  expect(screen.getByTestId('area-chip')).toBeOnTheScreen();
});

describe('the error screen', () => {
  async function crash(control) {
    nativeMap.fault = new TypeError('No marker for 가람주유소 at 37.4954');
    await tap(control);
    nativeMap.fault = null;
    // React logs each error that a boundary catches.
    expect(consoleNoise.splice(0)).toEqual([expect.stringContaining('No marker')]);
    expect(screen.getByText('Something went wrong. Your favourites are safe.')).toBeOnTheScreen();
  }

  test('leads from another tab back to the map, with the area and the favourites', async () => {
    await launchIn();
    await starRow(1);
    await tap('tab-settings');
    // This redraws the map behind the tab.
    await crash('default-fuel-DIESEL');
    await tapButton('Back to the map');

    expect(markers()).toHaveLength(10);
    await tap('tab-favourites');
    expect(favouriteRows()).toHaveLength(1);
    expect(recordError).not.toHaveBeenCalled();
  });

  test('reports the error once in a release, without its message', async () => {
    await launchIn();
    build.crashReports = { android: true, ios: true };
    asRelease();
    await crash('zoom-in');

    expect(recordError).toHaveBeenCalledTimes(1);
    const [, { name, message, stack }] = recordError.mock.lastCall;
    expect(name).toBe('TypeError');
    expect(message + stack).not.toMatch(/가람|37\.4954/);
  });
});
