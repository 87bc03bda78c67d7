// What the native map is given, and when. Each rule here guards against a fault seen on phones.
import { screen } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';

import { chooseArea, happen, launch, launchIn, tap } from '../support/app';
import { gasolineTen, HAEUNDAE, IN_GURO } from '../support/fixedStations';
import { Marker, nativeMap } from '../support/mapStandIn';
import { build, INSETS, phone } from '../support/phone';
import {
  isInView,
  markers,
  obscuredLabels,
  outsideLastMove,
  pricesIn,
  rows,
} from '../support/seen';

const isIos = Platform.OS === 'ios';
const [ownKey, otherKey] = isIos
  ? ['hasIosMapKey', 'hasAndroidMapKey']
  : ['hasAndroidMapKey', 'hasIosMapKey'];

describe('the provider', () => {
  test("is Google, which needs only this platform's key", async () => {
    build[otherKey] = false;
    await launch();
    expect(nativeMap.current.props.provider).toBe('google');
  });

  test('can be switched to Apple on iOS alone, which then needs no key', async () => {
    Object.assign(build, { iosMapProvider: 'apple', hasIosMapKey: false });
    await launchIn();
    expect(nativeMap.current.props.provider).toBe(isIos ? undefined : 'google');
    expect(markers()).toHaveLength(10);
  });

  test('is never mounted without a key, and the list still works', async () => {
    build[ownKey] = false;
    // Drawing it even once would bring up the error screen.
    nativeMap.fault = new Error('API key not found');
    await launchIn();
    expect(screen.getByText(/This build has no map key/)).toBeOnTheScreen();
    expect(rows()).toHaveLength(10);
    await tap('zoom-in');
    await tap('rank-row-1');
    expect(screen.getByTestId('station-sheet')).toBeOnTheScreen();
  });
});

describe('a marker', () => {
  const markerWith = (testID) =>
    screen.UNSAFE_getAllByType(Marker).find((each) => each.props.testID === testID).instance;

  test('has one child of fixed size, an anchor, and its own press handler', async () => {
    phone.location.position = { ...IN_GURO, lat: 37.49 };
    await launch();
    await tap('locate');

    const all = screen.UNSAFE_getAllByType(Marker);
    // Ten dots, ten labels and the driver.
    expect(all).toHaveLength(21);
    for (const marker of all) {
      const { children, anchor, tracksViewChanges, onPress, testID } = marker.props;
      expect(children.props.collapsable).toBe(false);
      expect(StyleSheet.flatten(children.props.style)).toMatchObject({
        width: expect.any(Number),
        height: expect.any(Number),
      });
      expect(anchor).toEqual({ x: expect.any(Number), y: expect.any(Number) });
      expect(tracksViewChanges).not.toBe(false);
      expect(typeof onPress).toBe(testID === 'driver-dot' ? 'undefined' : 'function');
    }
  });

  test('keeps its zIndex for as long as it is mounted', async () => {
    await launchIn();
    for (const step of [
      'rank-marker-3',
      'rank-marker-1',
      'station-close',
      'fuel-DIESEL',
      'zoom-out',
    ]) {
      await tap(step);
    }
    expect(nativeMap.markerLives.length).toBeGreaterThan(20);
    expect(nativeMap.markerLives.filter(({ zIndexes }) => zIndexes.size > 1)).toEqual([]);
  });

  test('is mounted anew when its look changes, and only then', async () => {
    await launchIn();
    const [first, third] = ['rank-marker-1', 'rank-marker-3'].map(markerWith);
    await tap('refresh');
    expect(markerWith('rank-marker-3') === third).toBe(true);

    await tap('rank-marker-3');
    expect(markerWith('rank-marker-3') === third).toBe(false);
    expect(markerWith('rank-marker-1') === first).toBe(true);

    // The same names and sizes, at other prices.
    await tap('station-close');
    await chooseArea(HAEUNDAE);
    expect(pricesIn(markers())[0]).toBe('1,629');
    expect(markerWith('rank-marker-1') === first).toBe(false);
  });
});

describe('a map that is slow to start', () => {
  const becomeReady = () => happen(() => nativeMap.current.becomeReady());
  const takeSize = (size?) => happen(() => nativeMap.current.takeSize(size));

  beforeEach(async () => {
    nativeMap.startsByItself = false;
    await launchIn();
  });

  test('gets its padding only once it is ready', async () => {
    await takeSize();
    expect(nativeMap.current.props.mapPadding).toBeUndefined();
    await becomeReady();
    const { top, bottom } = nativeMap.current.props.mapPadding;
    expect(top).toBeGreaterThanOrEqual(INSETS.top);
    expect(bottom).toBeGreaterThan(200);
  });

  test.each([
    ['ready', takeSize, becomeReady],
    ['its size', becomeReady, takeSize],
  ])('waits for %s, then jumps to the fit asked for earlier', async (_, first, last) => {
    await first();
    expect(nativeMap.moves).toEqual([]);
    await last();
    expect(nativeMap.moves.map(({ animated }) => animated)).toEqual([false]);
    expect(outsideLastMove(gasolineTen())).toEqual([]);
    expect(obscuredLabels()).toEqual([]);
  });

  test('takes a layout of no height for no size', async () => {
    await becomeReady();
    await takeSize({ width: 390, height: 0 });
    expect(nativeMap.moves).toEqual([]);
  });

  test('gets its camera back when it is rebuilt and reports ready again', async () => {
    await takeSize();
    await becomeReady();
    await becomeReady();
    expect(nativeMap.moves.map(({ animated }) => animated)).toEqual([false, false]);
    expect(gasolineTen().every(isInView)).toBe(true);
  });
});

test('the map survives a visit to another tab', async () => {
  await launchIn();
  const map = nativeMap.current;
  await tap('tab-settings');
  await tap('tab-map');
  expect(nativeMap.current === map).toBe(true);
});
