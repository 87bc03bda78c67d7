import { fireEvent, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import {
  changeStation,
  fake,
  actAndSettle,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  source,
  tap,
  wait,
} from '../support/app';
import { gasolineTen, IN_GURO, IN_HAEUNDAE, stationNamed } from '../support/fixedStations';
import { nativeMap } from '../support/mapStandIn';
import { build } from '../support/phone';
import {
  isInView,
  markers,
  obscuredLabels,
  pointOf,
  pricesIn,
  stationSheet,
} from '../support/queries';

const gesture = (move) => actAndSettle(() => nativeMap.current.gesture(move));
const scale = () => nativeMap.current.camera.scale;
const first = stationNamed('가람');

test('a first run shows the whole country', async () => {
  await launch();
  const jeju = { lat: 33.25, lng: 126.56 };
  const goseong = { lat: 38.38, lng: 128.47 };
  expect([IN_GURO, IN_HAEUNDAE, jeju, goseong].every(isInView)).toBe(true);
  expect(markers()).toEqual([]);
});

test('a single station keeps its streets around it', async () => {
  await launchIn();
  await tap('fuel-PREMIUM');
  const only = stationNamed('다온');

  expect(screen.getByText(/1 cheapest/)).toBeOnTheScreen();
  expect(pricesIn(markers())).toEqual(['1,949']);
  // About 180 m to either side is in view, and 1.8 km is not.
  const eastBy = (degrees) => isInView({ ...only, lng: only.lng + degrees });
  expect([-0.02, -0.002, 0.002, 0.02].map(eastBy)).toEqual([false, true, true, false]);
});

test('with no station, the map shows the district and the sheet says why', async () => {
  fake.stations = [];
  await launchIn();

  expect(screen.getByText('No stations report this fuel here.')).toBeOnTheScreen();
  expect(markers()).toEqual([]);
  expect([IN_GURO, IN_HAEUNDAE].map(isInView)).toEqual([true, false]);
  expect(nativeMap.moves.filter(({ corners }) => corners.length < 2)).toEqual([]);
});

test('the buttons zoom in and out by one level', async () => {
  await launchIn();
  const fitted = scale();
  await tap('zoom-in');
  expect(scale() / fitted).toBeCloseTo(2);
  await tap('zoom-out');
  await tap('zoom-out');
  expect(scale() / fitted).toBeCloseTo(0.5);
  expect(markers()).toHaveLength(10);
  expect(obscuredLabels()).toEqual([]);
});

test('tapping a marker leaves every label in view', async () => {
  await launchIn();
  await tap('rank-marker-6');
  await tap('rank-marker-8');
  expect(markers()).toHaveLength(10);
  expect(obscuredLabels()).toEqual([]);
});

if (Platform.OS === 'android') {
  test('a move that the map drops is asked for again, but not for ever', async () => {
    await launchIn();
    const fitted = scale();
    nativeMap.movesToDrop = 1;
    await tap('zoom-in');
    expect(scale() / fitted).toBeCloseTo(2);

    Object.assign(nativeMap, { movesToDrop: Infinity, moves: [] });
    await tap('zoom-out');
    await wait(HOUR);
    expect(nativeMap.moves.length).toBeLessThan(10);
  });
}

describe.each(['google', 'apple'])('after a gesture, with %s chosen for iOS', (provider) => {
  beforeEach(async () => {
    build.iosMapProvider = provider;
    await launchIn();
    nativeMap.moves = [];
    await gesture({ dx: 20, dy: -30, pinch: 0.5 });
  });

  test('the labels are laid out again, and the camera is not touched', () => {
    expect(markers()).toHaveLength(10);
    expect(obscuredLabels()).toEqual([]);
    expect(nativeMap.moves).toEqual([]);
  });

  test('an automatic refresh leaves the camera alone', async () => {
    changeStation(stationNamed('해솔'), { prices: { GASOLINE: 1600 } });
    await leaveFor(HOUR);
    expect(source.topTen).toHaveBeenCalledTimes(2);
    expect(pricesIn(markers())[0]).toBe('1,600');
    expect(nativeMap.moves).toEqual([]);
  });

  test('another fuel fits the map again', async () => {
    const pinched = scale();
    await tap('fuel-DIESEL');
    expect(scale() / pinched).toBeGreaterThan(1.5);
  });

  test('a rebuilt map returns to where the driver left it', async () => {
    const { x, y } = pointOf(first);
    await actAndSettle(() => nativeMap.current.becomeReady());
    expect(pointOf(first)).toEqual({ x: expect.closeTo(x, 0), y: expect.closeTo(y, 0) });
  });
});

describe('the open station is kept in view', () => {
  test.each([360, 520])('above a sheet %i dp tall', async (height) => {
    await launchIn();
    // The southernmost, which a sheet covers first.
    await tap('rank-row-6');
    await actAndSettle(() =>
      fireEvent(stationSheet(), 'layout', { nativeEvent: { layout: { height } } }),
    );

    expect(nativeMap.current.props.mapPadding.bottom).toBeGreaterThanOrEqual(height);
    expect(isInView(gasolineTen()[5])).toBe(true);
    expect(screen.getByTestId('rank-marker-6')).toHaveTextContent(/₩1,725/);
    expect(obscuredLabels()).toEqual([]);
  });

  test("after the driver has panned away from it, at the driver's zoom", async () => {
    await launchIn();
    await gesture({ dx: 900, pinch: 3 });
    const pinched = scale();
    expect(isInView(first)).toBe(false);

    await tap('rank-row-1');
    expect(isInView(first)).toBe(true);
    expect(scale() / pinched).toBeCloseTo(1);
  });
});

test('a station that drops out of the ten while its sheet is open keeps the camera', async () => {
  await launchIn();
  const before = pointOf(first);
  changeStation(first, { prices: { GASOLINE: 1990 } });
  await tap('rank-row-1');

  expect(screen.getByTestId('unranked-marker')).toHaveTextContent(/₩1,990/);
  expect(pointOf(first)).toEqual({ x: expect.closeTo(before.x), y: expect.closeTo(before.y) });
});
