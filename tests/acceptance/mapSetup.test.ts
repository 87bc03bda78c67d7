// What the native map is given, and when. Each rule guards against a fault in the library.
import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { actAndSettle, launch, launchIn, setColourScheme, tap } from '../support/app';
import { gasolineTen } from '../support/fixedStations';
import { nativeMap } from '../support/mapStandIn';
import { build, INSETS } from '../support/phone';
import {
  isInView,
  markers,
  obscuredLabels,
  outsideLastMove,
  pointOf,
  rows,
} from '../support/queries';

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

  if (isIos) {
    test("is Apple without Google's key", async () => {
      build[ownKey] = false;
      await launchIn();
      expect(nativeMap.current.props.provider).toBeUndefined();
      expect(markers()).toHaveLength(10);
      expect(screen.getByTestId('zoom-in')).toBeOnTheScreen();
    });
  } else {
    test('is never mounted without a key, nor are the zoom buttons, and the list works', async () => {
      build[ownKey] = false;
      // Drawing it even once would bring up the error screen.
      nativeMap.fault = new Error('API key not found');
      await launchIn();
      expect(screen.getByText(/no map key. Set GOOGLE_MAPS_ANDROID_KEY/)).toBeOnTheScreen();
      expect(screen.queryAllByTestId(/^zoom-/)).toEqual([]);
      expect(rows()).toHaveLength(10);
      await tap('rank-row-1');
      expect(screen.getByTestId('station-sheet')).toBeOnTheScreen();
    });
  }
});

test('the map follows a change to dark mode, and stays where the driver put it', async () => {
  await launchIn();
  await actAndSettle(() => nativeMap.current.gesture({ dx: 30 }));
  const { x, y } = pointOf(gasolineTen()[0]);
  expect(nativeMap.current.scheme()).toBe('light');

  await setColourScheme('dark');
  expect(nativeMap.current.scheme()).toBe('dark');
  expect(pointOf(gasolineTen()[0])).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  expect(markers()).toHaveLength(10);
});

describe('a map that is slow to start', () => {
  const becomeReady = () => actAndSettle(() => nativeMap.current.becomeReady());
  const takeSize = (size?) => actAndSettle(() => nativeMap.current.takeSize(size));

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

test("the open list lifts the map's padding, and with it Google's logo, and moves no station", async () => {
  await launchIn();
  const { x, y } = pointOf(gasolineTen()[0]);
  const atRest = nativeMap.current.props.mapPadding.bottom;
  nativeMap.moves = [];

  await tap('list-toggle');
  expect(nativeMap.current.props.mapPadding.bottom).toBeGreaterThan(atRest + 200);
  expect(pointOf(gasolineTen()[0])).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  expect(nativeMap.moves.map(({ animated }) => animated)).toEqual([false]);

  await tap('list-toggle');
  expect(nativeMap.current.props.mapPadding.bottom).toBe(atRest);
});

test('the map survives a visit to another tab', async () => {
  await launchIn();
  const map = nativeMap.current;
  await tap('tab-settings');
  await tap('tab-map');
  expect(nativeMap.current === map).toBe(true);
});
