import { screen } from 'expo-router/testing-library';

import {
  changeStation,
  fake,
  launch,
  launchIn,
  setOnline,
  source,
  starRow,
  tap,
  tapButton,
} from '../support/app';
import { gasolineTen, GURO, stationNamed } from '../support/fixedStations';
import { listRow, serveRows } from '../support/opinetRows';
import { markers, pricesIn, rows, spokenLabel, stationSheet } from '../support/queries';

const first = stationNamed('가람');

/** One row for each price, through the real reader. */
function servePrices(prices) {
  const stations = gasolineTen();
  serveRows(prices.map((PRICE, i) => listRow(stations[i % 10], { UNI_ID: `P${100 + i}`, PRICE })));
}

test('a row has the station’s own name, its town, and a star once saved', async () => {
  changeStation(first, { name: ' 현대오일뱅크㈜ 직영 고대셀프주유소' });
  await launchIn();
  expect(rows()[0]).toHaveTextContent('1고대셀프주유소1,659 ₩/LSK Energy · 예시동Lowest');
  await starRow(1);
  expect(rows()[0]).toHaveTextContent(/고대셀프주유소 ★/);
  expect(rows()[0]).toHaveProp('accessibilityHint', 'Lowest, 예시동, Favourite');
});

test('in a region’s list a row names its district', async () => {
  await launch();
  for (const step of ['area-chip', 'region-01', 'entire-region']) await tap(step);
  expect(rows()[0]).toHaveTextContent(/SK Energy · Guro-gu/);
});

test('an unusual first place keeps its rank, with a caution on row, marker and sheet', async () => {
  changeStation(first, { prices: { GASOLINE: 1410 } });
  await launchIn();
  const spoken = 'Rank 1, SK Energy, 1,410 won. 가람주유소. Unusually low';
  expect([rows()[0], markers()[0]].map(spokenLabel)).toEqual([spoken, spoken]);
  expect(rows()[0]).toHaveTextContent(/Unusually low/);
  expect(screen.queryByText('Lowest')).toBeNull();
  await tap('rank-row-1');
  expect(stationSheet()).toHaveTextContent(/Check with the station before driving/);
});

test('a first place whose detail is dearer is ranked again', async () => {
  await launchIn();
  changeStation(first, { prices: { GASOLINE: 1859 } });
  await tap('rank-row-1');
  expect(stationSheet()).toHaveTextContent(/1,859.*up 200 won/);
  expect(stationSheet()).not.toHaveTextContent(/Rank/);
  await tap('station-close');
  expect(rows()[0]).toHaveTextContent(/1,675.*Lowest/);
  expect(pricesIn(markers())).toEqual(pricesIn(rows()));
  expect(pricesIn(rows()).at(-1)).toBe('1,799');
});

test.each([
  ['3 more at 1,819', [...Array(9).fill(1800), ...Array(4).fill(1819), 1820]],
  ['At least 10 more at 1,819', [...Array(9).fill(1800), ...Array(11).fill(1819)]],
])('a tie beyond tenth reads "%s"', async (text, prices) => {
  servePrices(prices);
  await launchIn();
  expect(rows()).toHaveLength(10);
  expect(screen.getByTestId('more-at-price')).toHaveTextContent(text);
});

test('with no tie at tenth there is no last line', async () => {
  await launchIn();
  expect(screen.queryByTestId('more-at-price')).toBeNull();
});

test('an empty district offers its entire region', async () => {
  fake.stations = fake.stations.filter(({ districtCode }) => districtCode !== GURO);
  await launchIn();
  expect(screen.getByText('No stations report this fuel here.')).toBeOnTheScreen();
  await tapButton('Show all of Seoul');
  expect(pricesIn(rows())[0]).toBe('1,859');
});

test('offline with nothing saved for this fuel, a saved fuel is offered', async () => {
  await launchIn();
  await setOnline(false);
  await tap('fuel-DIESEL');
  await tapButton('Saved: Gasoline');
  expect(pricesIn(rows())[0]).toBe('1,659');
  expect(source.topTen).toHaveBeenCalledTimes(1);
});
