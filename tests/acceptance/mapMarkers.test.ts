// How markers are mounted, reused and redrawn. Each rule follows from react-native-maps's source.
import { screen, within } from 'expo-router/testing-library';
import { Platform, StyleSheet } from 'react-native';

import {
  changeStation,
  chooseArea,
  fake,
  actAndSettle,
  launch,
  launchIn,
  SECOND,
  starRow,
  tap,
  startTap,
  wait,
} from '../support/app';
import { gasolineTen, HAEUNDAE, IN_GURO } from '../support/fixedStations';
import { Marker, nativeMap, Polyline } from '../support/mapStandIn';
import { build, phone } from '../support/phone';
import { isInView, markers, pricesIn, spokenLabel } from '../support/queries';

const isIos = Platform.OS === 'ios';
const mounted = (type = Marker) => screen.UNSAFE_getAllByType(type).map((each) => each.instance);
const markerWith = (testID) => mounted().find(({ props }) => props.testID === testID);
const total = (count) => nativeMap.markers.reduce((sum, marker) => sum + marker[count], 0);
const tracked = () => mounted().filter(({ props }) => props.tracksViewChanges);

async function useTheMap() {
  for (const step of ['rank-marker-3', 'rank-marker-1', 'station-close', 'fuel-DIESEL']) {
    await tap(step);
  }
  await tap('zoom-out');
  await chooseArea(HAEUNDAE);
}

test('a marker has one child of fixed size, an anchor, and its own press handler', async () => {
  phone.location.position = { ...IN_GURO, lat: 37.49 };
  await launch();
  await tap('locate');

  // Ten dots, ten labels and the driver.
  expect(mounted()).toHaveLength(21);
  for (const { props } of mounted()) {
    expect(props.children.props.collapsable).toBe(false);
    expect(StyleSheet.flatten(props.children.props.style)).toMatchObject({
      width: expect.any(Number),
      height: expect.any(Number),
    });
    expect(props.anchor).toEqual({ x: 0.5, y: 0.5 });
    expect(props.onPress).toEqual(expect.any(Function));
  }
  const stationDots = mounted().filter(({ props }) => !props.testID);
  const highestDot = Math.max(...stationDots.map(({ props }) => props.zIndex));
  expect(markerWith('driver-dot').props.zIndex).toBeGreaterThan(highestDot);
});

test('other stations, fuels and areas reuse the markers and lines, each at one zIndex', async () => {
  await launchIn();
  await useTheMap();
  expect(pricesIn(markers())).toHaveLength(10);
  expect([nativeMap.markers.length, nativeMap.lines.length]).toEqual([20, 20]);
  expect(nativeMap.markers.filter(({ zIndexes }) => zIndexes.size > 1)).toEqual([]);
});

test("while a list loads, the last one's markers cannot be seen, heard or opened", async () => {
  await launchIn();
  fake.delayMs = 5 * SECOND;
  await tap('fuel-DIESEL');

  expect(markers()).toEqual([]);
  expect(mounted().filter(({ props }) => props.opacity > 0 || spokenLabel({ props }))).toEqual([]);
  expect(mounted(Polyline).filter(({ props }) => props.strokeColor !== 'transparent')).toEqual([]);
  await actAndSettle(() => mounted()[0].props.onPress());
  expect(screen.queryByTestId('station-sheet')).toBeNull();

  await wait(5 * SECOND);
  expect(mounted().map(({ props }) => props.opacity)).toEqual(Array(20).fill(1));
});

test('an unchanged refresh renders no marker, and opening a station only its own two', async () => {
  await launchIn();
  await wait(SECOND);
  const before = mounted().map(({ renders }) => renders);
  const rendered = () => mounted().filter(({ renders }, index) => renders > before[index]);

  await tap('refresh');
  expect(rendered()).toEqual([]);
  await tap('rank-marker-3');
  expect(rendered().map(({ props }) => props.testID)).toEqual([undefined, 'rank-marker-3']);
});

test('a marker is redrawn when its content changes, and only then', async () => {
  await launchIn();
  await tap('zoom-out');
  expect(total('redraws')).toBe(0);
  await tap('rank-marker-3');
  expect([markerWith('rank-marker-3').redraws, total('redraws')]).toEqual([1, 2]);
  await tap('station-close');
  await tap('fuel-DIESEL');
  expect(markerWith('rank-marker-1').redraws).toBe(1);
});

test('a quick Gasoline, Diesel, Gasoline redraws every label both times', async () => {
  await launchIn();
  for (const fuel of ['DIESEL', 'GASOLINE']) await tap(`fuel-${fuel}`);
  await wait(SECOND);
  const labels = markers().map(({ props }) => markerWith(props.testID));
  const before = labels.map(({ redraws }) => redraws);

  for (const fuel of ['DIESEL', 'GASOLINE']) await startTap(`fuel-${fuel}`);
  expect(labels.map(({ redraws }, index) => redraws - before[index])).toEqual(Array(10).fill(2));
});

describe('a label', () => {
  const fillOf = (rank) =>
    markers()
      [rank - 1].findAll((node) => node.type === 'View')
      .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
      .find(({ borderWidth }) => borderWidth > 0);
  const hasCaution = (marker) => within(marker).queryByText('!') !== null;

  test('shares its fill with all at the lowest price, and rank 1 alone is outlined', async () => {
    const [first, second] = gasolineTen();
    changeStation(second, { prices: { GASOLINE: first.prices.GASOLINE } });
    await launchIn();
    expect(fillOf(2).backgroundColor).toBe(fillOf(1).backgroundColor);
    expect(fillOf(3).backgroundColor).not.toBe(fillOf(1).backgroundColor);
    expect([1, 2, 3].map((rank) => fillOf(rank).borderWidth)).toEqual([3, 1, 1]);
  });

  test('has a sign if its price is unusually low', async () => {
    changeStation(gasolineTen()[0], { prices: { GASOLINE: 1400 } });
    await launchIn();
    expect(markers().map(hasCaution)).toEqual([true, ...Array(9).fill(false)]);
  });

  test('of a favourite outside the ten shows its own fuel, named if the map shows another', async () => {
    await launchIn();
    const station = gasolineTen()[0];
    await starRow(1);
    await chooseArea(HAEUNDAE);
    const amount = station.prices.GASOLINE.toLocaleString('en-US');

    for (const [fuel, price] of [
      ['GASOLINE', `₩${amount}`],
      ['DIESEL', `Gasoline ₩${amount}`],
    ]) {
      await tap(`fuel-${fuel}`);
      await tap('tab-favourites');
      await tap(`favourite-${station.id}`);
      expect(within(screen.getByTestId('unranked-marker')).getByText(price)).toBeOnTheScreen();
      expect(isInView(station)).toBe(true);
      await tap('station-close');
    }
  });
});

if (isIos) {
  test('Google tracks a marker only briefly after its content changes', async () => {
    await launchIn();
    await wait(SECOND);
    expect(tracked()).toEqual([]);
    await startTap('rank-marker-3');
    expect(tracked()).toContain(markerWith('rank-marker-3'));
    expect(tracked()).toHaveLength(2);
    await wait(SECOND);
    expect(tracked()).toEqual([]);
  });

  test('under reduced motion no Google marker glides, and none is unmounted while selected', async () => {
    phone.reduceMotion = true;
    await launchIn();
    await useTheMap();
    expect(markers()).toHaveLength(10);
    expect([total('moves'), nativeMap.danglingSelections]).toEqual([0, 0]);
  });

  test("while a list loads, Apple's map holds none of the last one's markers", async () => {
    build.iosMapProvider = 'apple';
    await launchIn();
    fake.delayMs = 5 * SECOND;
    await tap('fuel-DIESEL');
    expect(screen.UNSAFE_queryAllByType(Marker)).toHaveLength(0);
    await wait(5 * SECOND);
    expect(markers()).toHaveLength(10);
  });

  test('an Apple marker never changes its size', async () => {
    build.iosMapProvider = 'apple';
    await launchIn();
    await useTheMap();
    expect(nativeMap.markers.length).toBeGreaterThan(20);
    expect(total('resizes')).toBe(0);
  });
} else {
  test('a rebuilt map gets new lines, since it would draw the old ones as they first were', async () => {
    await launchIn();
    const before = mounted(Polyline);
    await actAndSettle(() => nativeMap.current.becomeReady());
    expect(mounted(Polyline).filter((line) => before.includes(line))).toEqual([]);
  });
}
