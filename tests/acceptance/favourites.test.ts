import { screen } from 'expo-router/testing-library';

import {
  changeStation,
  chooseArea,
  fake,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  restart,
  SECOND,
  setOnline,
  source,
  starRow,
  tap,
  tapButton,
  wait,
} from '../support/app';
import { favouriteRow, pullToRefresh, storeFavourites, swipeLeft } from '../support/favourites';
import { GURO, HAEUNDAE, stationNamed } from '../support/fixedStations';
import { fillStorage, storage } from '../support/phone';
import {
  favouriteRows,
  isInView,
  pricesIn,
  priceTiles,
  stationSheet,
  textsIn,
} from '../support/queries';

const [first, second, third] = ['가람', '나래', '다온'].map((name) => stationNamed(name));
const NOT_SAVED = /^Couldn't save your favourites/;

describe('with three favourites from an hour ago', () => {
  beforeEach(async () => {
    await storeFavourites([first, second, third]);
    await launch('/favourites');
    await leaveFor(HOUR);
  });

  test('pulling down fetches their prices', async () => {
    expect(source.detail).not.toHaveBeenCalled();
    changeStation(second, { prices: { GASOLINE: 1649 } });
    fake.delayMs = SECOND;
    await pullToRefresh();
    expect(screen.getByTestId('refresh-favourites')).toBeBusy();

    await wait(SECOND);
    expect(pricesIn(favouriteRows())).toEqual(['1,659', '1,649', '1,689']);
    expect(screen.getAllByText(/Updated 15:05/)).toHaveLength(3);
    expect(screen.getByTestId('refresh-favourites')).not.toBeBusy();
  });

  test('a station that is gone is marked "Not found", and kept', async () => {
    fake.stations = [first, third];
    await pullToRefresh();
    await restart();
    await tap('tab-favourites');
    expect(favouriteRow(second)).toHaveTextContent(/1,675.*Updated 14:05.*Not found/);
    expect(screen.getAllByText('Not found')).toHaveLength(1);
  });

  test('a refusal changes no price, time or mark', async () => {
    fake.failure = 'refused';
    await pullToRefresh();
    expect(screen.getByText(/^Opinet refused the request/)).toBeOnTheScreen();
    expect(screen.getAllByText(/Updated 14:05/)).toHaveLength(3);
    expect(screen.queryByText('Not found')).toBeNull();
  });

  test('the button deletes one, and Undo puts it back in its place', async () => {
    await tapButton('Delete 나래주유소');
    expect(pricesIn(favouriteRows())).toEqual(['1,659', '1,689']);
    await tapButton('Undo');
    expect(pricesIn(favouriteRows())).toEqual(['1,659', '1,675', '1,689']);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('Undo names the station, outlasts other messages, and restores only the last', async () => {
    await tapButton('Delete 가람주유소');
    await wait(6 * SECOND);
    await tapButton('Delete 나래주유소');
    fake.failure = 'refused';
    await pullToRefresh();
    expect(screen.getByText(/^Opinet refused the request/)).toBeOnTheScreen();
    await wait(5 * SECOND);
    expect(screen.getAllByRole('alert').map(textsIn)).toEqual([['Removed 나래주유소']]);

    await tapButton('Undo');
    expect(pricesIn(favouriteRows())).toEqual(['1,675', '1,689']);
  });

  test('Undo is offered for eight seconds', async () => {
    await tapButton('Delete 가람주유소');
    await wait(8 * SECOND);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test.each([
    ['is no longer reported', { prices: {} }, /1,675.*Updated 14:05.*No longer reported/],
    [
      'is typed as 799',
      { prices: { GASOLINE: 799, DIESEL: 1699 } },
      /1,675.*Updated 14:05.*Guro-gu$/,
    ],
    ['falls by a quarter', { prices: { GASOLINE: 1175 } }, /1,175.*Unusually low/],
    ['was reported in 2018', { reportedAt: '2018-03-01T00:00:00.000Z' }, /1,675.*Old report/],
  ])('a price that %s', async (_, change, shown) => {
    changeStation(second, change);
    await pullToRefresh();
    expect(favouriteRow(second)).toHaveTextContent(shown);
  });

  test('a price that a saved list finds unusual keeps its warning away from that list', async () => {
    changeStation(second, { prices: { GASOLINE: 1300 } });
    await tap('tab-map');
    await chooseArea(GURO);
    await chooseArea(HAEUNDAE);
    await tap('tab-favourites');
    expect(favouriteRow(second)).toHaveTextContent(/1,300.*Unusually low/);
    expect(screen.getAllByText('Unusually low')).toHaveLength(1);

    await tap(favouriteRow(second));
    expect(stationSheet()).toHaveTextContent(/Unusually low. Check with the station/);
    expect(screen.getByLabelText('1,300 won. 나래주유소. Unusually low')).toHaveTextContent(/!/);
  });

  test('a favourite that is "Not found" says so on its sheet too, even offline', async () => {
    fake.stations = [first, third];
    await pullToRefresh();
    await setOnline(false);
    await restart();
    await tap('tab-favourites');
    await tap(favouriteRow(second));
    expect(stationSheet()).toHaveTextContent(/Not found\..*Retry/);
    expect(screen.queryByTestId('station-navigate')).toBeNull();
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

test('a far diesel favourite opens on diesel over a gasoline map, and stays diesel', async () => {
  const far = stationNamed('한결', HAEUNDAE);
  await launchIn(HAEUNDAE);
  await tap('fuel-DIESEL');
  await starRow(1);
  await tap('fuel-GASOLINE');
  await chooseArea(GURO);
  await tap('tab-favourites');
  await tap(favouriteRow(far));
  await tap('station-star');
  await tap('station-star');

  expect(screen.getByTestId('unranked-marker')).toHaveTextContent(/Diesel.*₩1,475/);
  expect(priceTiles()[0]).toBe('Diesel, 1,475 won');
  expect(screen.queryByText('Undo')).toBeNull();
  await tap('station-close');
  await tap('tab-favourites');
  expect(favouriteRow(far)).toHaveTextContent(/1,475.*Diesel.*Busan · Haeundae-gu/);
});

test('damaged favourites keep what can be read, and the driver is told', async () => {
  await storeFavourites([first, second]);
  const text = await storage.getItem('live/favourites/1');
  await storage.setItem('live/favourites/1', text.slice(0, -40));
  await launch();
  expect(screen.getByText(/^Some saved favourites were damaged/)).toBeOnTheScreen();
  await wait(HOUR);
  await tap('tab-favourites');
  expect(screen.getByText(/^Some saved favourites were damaged/)).toBeOnTheScreen();
  expect(pricesIn(favouriteRows())).toEqual(['1,659']);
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
