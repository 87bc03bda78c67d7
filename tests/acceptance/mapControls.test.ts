import { screen } from 'expo-router/testing-library';

import { centreOf } from '@/model/areas/places';

import {
  chooseArea,
  actAndSettle,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  source,
  tap,
} from '../support/app';
import { GANGNAM, gasolineTen, GURO, HAEUNDAE } from '../support/fixedStations';
import { nativeMap } from '../support/mapStandIn';
import { isInView, markers, obscuredLabels, pointOf, spokenLabel } from '../support/queries';

const isShown = (testID) => screen.queryByTestId(testID) !== null;

function dragTo(place) {
  const { left, top, right, bottom } = nativeMap.current.window();
  const { x, y } = pointOf(place);
  const drag = { dx: (left + right) / 2 - x, dy: (top + bottom) / 2 - y };
  return actAndSettle(() => nativeMap.current.gesture(drag));
}

test('with no area, the chip asks for one', async () => {
  await launch();
  expect(screen.getByTestId('area-chip')).toHaveTextContent('Choose region');
});

test('"Show the stations" appears whenever the camera is off its fit, and returns to it', async () => {
  await launchIn();
  expect(isShown('show-all')).toBe(false);
  await tap('zoom-in');
  expect(isShown('show-all')).toBe(true);
  await tap('zoom-out');
  expect(isShown('show-all')).toBe(false);

  await tap('zoom-in');
  await tap('zoom-in');
  await tap('show-all');
  expect(gasolineTen().every(isInView)).toBe(true);
  expect(markers()).toHaveLength(10);
  expect(obscuredLabels()).toEqual([]);
  expect(isShown('show-all')).toBe(false);
});

test('"Search here" names the district in the middle, and calls only when tapped', async () => {
  await launchIn();
  await actAndSettle(() => nativeMap.current.gesture({ pinch: 2 }));
  await dragTo(centreOf(GURO));
  expect(isShown('search-here')).toBe(false);
  await dragTo({ lat: 36, lng: 125 });
  expect(isShown('search-here')).toBe(false);

  await dragTo(centreOf(GANGNAM));
  expect(screen.getByTestId('search-here')).toHaveTextContent('Search Gangnam-gu');
  expect(source.topTen).toHaveBeenCalledTimes(1);

  await tap('search-here');
  expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Gangnam-gu');
  expect(source.topTen).toHaveBeenCalledTimes(2);
  expect(isShown('search-here')).toBe(false);
});

test('a shortcut returns to the last area with no call, and shows its price only while fresh', async () => {
  await launchIn();
  await chooseArea(HAEUNDAE);
  const lowest = gasolineTen()[0].prices.GASOLINE.toLocaleString('en-US');
  expect(spokenLabel(screen.getByTestId(`area-shortcut-${GURO}`))).toBe(
    `Seoul · Guro-gu, from ${lowest} won`,
  );

  await tap(`area-shortcut-${GURO}`);
  expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Guro-gu');
  expect(source.topTen).toHaveBeenCalledTimes(2);

  await leaveFor(HOUR);
  expect(screen.getByTestId(`area-shortcut-${HAEUNDAE}`)).toHaveTextContent('Haeundae-gu');
});
