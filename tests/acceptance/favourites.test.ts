import { screen } from 'expo-router/testing-library';

import {
  changeStation,
  fake,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  restart,
  SECOND,
  source,
  starRow,
  tap,
  tapButton,
  wait,
} from '../support/app';
import { favouriteRow, pullToRefresh, storeFavourites, swipeLeft } from '../support/favourites';
import { GURO, HAEUNDAE, stationNamed } from '../support/fixedStations';
import { fillStorage } from '../support/phone';
import { favouriteRows, isInView, pricesIn, stationSheet } from '../support/seen';

const [first, second, third] = ['가람', '나래', '다온'].map((name) => stationNamed(name));
const NOT_SAVED = /^Couldn't save your favourites/;

describe('with three favourites from an hour ago', () => {
  beforeEach(async () => {
    await storeFavourites([first, second, third]);
    await launch('/favourites');
    await leaveFor(HOUR);
  });

  test('pulling down fetches their prices', async () => {
    expect(source.details).not.toHaveBeenCalled();
    changeStation(second, { prices: { GASOLINE: 1649 } });
    fake.delayMs = SECOND;
    await pullToRefresh();
    expect(screen.getByTestId('refresh-favourites')).toBeBusy();

    await wait(SECOND);
    expect(pricesIn(favouriteRows())).toEqual(['1,659', '1,649', '1,689']);
    expect(screen.getAllByText('Updated 15:05')).toHaveLength(3);
    expect(screen.getByTestId('refresh-favourites')).not.toBeBusy();
  });

  test('a station that is gone is marked "Not found", and kept', async () => {
    fake.stations = [first, third];
    await pullToRefresh();
    await restart();
    await tap('tab-favourites');
    expect(favouriteRow(second)).toHaveTextContent(/Updated 14:05.*1,675.*Not found/);
    expect(screen.getAllByText('Not found')).toHaveLength(1);
  });

  test('a refusal changes no price, time or mark', async () => {
    fake.failure = 'refused';
    await pullToRefresh();
    expect(screen.getByText(/^Opinet refused the request/)).toBeOnTheScreen();
    expect(screen.getAllByText('Updated 14:05')).toHaveLength(3);
    expect(screen.queryByText('Not found')).toBeNull();
  });

  test('the button deletes one, and Undo puts it back in its place', async () => {
    await tapButton('Delete 나래주유소');
    expect(pricesIn(favouriteRows())).toEqual(['1,659', '1,689']);
    await tapButton('Undo');
    expect(pricesIn(favouriteRows())).toEqual(['1,659', '1,675', '1,689']);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('a short swipe deletes nothing', async () => {
    await swipeLeft(second, 30);
    expect(favouriteRows()).toHaveLength(3);
  });

  test('a deletion that cannot be saved says so, and keeps the row', async () => {
    fillStorage();
    await swipeLeft(second);
    expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
    expect(favouriteRows()).toHaveLength(3);
  });
});

describe('tapping a favourite', () => {
  async function openFavourite(station) {
    await storeFavourites([station]);
    await launchIn(GURO);
    await tap('tab-favourites');
    await tap(favouriteRow(station));
  }

  test('outside the ten shows an unranked marker and its detail, and keeps the area', async () => {
    const far = stationNamed('해솔', HAEUNDAE);
    await openFavourite(far);
    expect(screen.getByTestId('unranked-marker')).toHaveTextContent('해솔₩1,789');
    expect(isInView(far)).toBe(true);
    expect(stationSheet()).toHaveTextContent(/해솔주유소.*부산 해운대구/s);
    expect(stationSheet()).not.toHaveTextContent(/Rank/);
    expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Guro-gu');

    await tap('station-close');
    expect(screen.queryByTestId('unranked-marker')).toBeNull();
    expect(isInView(first)).toBe(true);
  });

  test('within the ten opens its ranked marker', async () => {
    await openFavourite(third);
    expect(stationSheet()).toHaveTextContent(/Rank 3/);
    expect(screen.queryByTestId('unranked-marker')).toBeNull();
  });
});

test('the star belongs to the station under every fuel, and a second tap removes it', async () => {
  await launchIn();
  await starRow(1);
  await tap('fuel-DIESEL');
  await tap('rank-row-9');
  await tapButton('Remove from favourites');
  expect(screen.getByTestId('station-star')).toHaveAccessibleName('Add to favourites');
  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('a star that cannot be saved says so, and stays unlit', async () => {
  await launchIn();
  await tap('rank-row-1');
  fillStorage();
  await tap('station-star');
  expect(screen.getByText(NOT_SAVED)).toBeOnTheScreen();
  expect(screen.getByTestId('station-star')).toHaveAccessibleName('Add to favourites');
});
