// The twelve acceptance checks, which tests/browser/ repeats in Chromium.
import { screen, within } from 'expo-router/testing-library';

import {
  chooseArea,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  restart,
  setOnline,
  source,
  starRow,
  tap,
  tapButton,
} from '../support/app';
import { favouriteRow, storeFavourites, swipeLeft } from '../support/favourites';
import {
  GANGNAM,
  gasolineTen,
  GURO,
  HAEUNDAE,
  IN_HAEUNDAE,
  stationNamed,
} from '../support/fixedStations';
import { nativeMap } from '../support/mapStandIn';
import { listRow, serveRows } from '../support/opinetRows';
import { phone } from '../support/phone';
import {
  favouriteRows,
  markers,
  obscuredLabels,
  outsideLastMove,
  pricesIn,
  rows,
  spokenLabel,
  stationSheet,
  textsIn,
} from '../support/queries';

const GASOLINE = '1,659 1,675 1,689 1,699 1,715 1,725 1,735 1,745 1,755 1,765'.split(' ');
const DIESEL = '1,505 1,515 1,525 1,535 1,545 1,555 1,565 1,579 1,589 1,599'.split(' ');
const third = stationNamed('다온');

test('1. Seoul, then a district: ten markers and rows by price, with the camera on them', async () => {
  await launch();
  expect(screen.getByText('Choose a region, or use your current location.')).toBeOnTheScreen();
  expect(source.topTen).not.toHaveBeenCalled();

  // The area chip has the same name as the prompt's button.
  await tap(screen.getAllByRole('button', { name: 'Choose region' }).at(-1));
  expect(screen.getAllByTestId(/^region-/)).toHaveLength(17);
  await tapButton('Seoul');
  await tapButton('Guro-gu');

  expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Guro-gu');
  expect(screen.getByRole('radio', { name: 'Gasoline' })).toBeChecked();
  expect(screen.getByText('Updated 14:05')).toBeOnTheScreen();
  expect(pricesIn(rows())).toEqual(GASOLINE);
  expect(markers().map(textsIn)).toEqual(
    gasolineTen().map(({ name }, i) => [`${i + 1}`, name.slice(0, 2), `₩${GASOLINE[i]}`]),
  );
  expect(markers().map(spokenLabel)).toEqual(rows().map(spokenLabel));
  expect(source.topTen).toHaveBeenCalledTimes(1);

  expect(outsideLastMove(gasolineTen())).toEqual([]);
  // The whole country would hold them too. They span 0.042°.
  const [west, east] = nativeMap.moves.at(-1).corners.map(({ longitude }) => longitude);
  expect(Math.abs(east - west)).toBeLessThan(0.1);
  expect(obscuredLabels()).toEqual([]);
});

test('2. Switching to diesel reloads the list and the markers', async () => {
  await launchIn();
  await tap('fuel-DIESEL');

  expect(pricesIn(rows())).toEqual(DIESEL);
  expect(pricesIn(markers())).toEqual(DIESEL);
  expect(spokenLabel(rows()[0])).toBe('Rank 1, GS Caltex, 1,505 won. 한결주유소');
  expect(outsideLastMove([stationNamed('한결'), stationNamed('해솔')])).toEqual([]);
});

test('3. The rank-3 marker opens the station of row 3', async () => {
  await launchIn();
  expect(spokenLabel(rows()[2])).toBe('Rank 3, S-OIL, 1,689 won. 다온주유소');
  await tap('rank-marker-3');

  const sheet = within(stationSheet());
  expect(sheet.getByRole('heading', { name: '다온주유소' })).toBeOnTheScreen();
  expect(sheet.getByText('S-OIL · Rank 3')).toBeOnTheScreen();
  expect(sheet.getByTestId('price-GASOLINE')).toHaveTextContent('Gasoline1,689 ₩/L');
  expect(sheet.getByText('서울 구로구 예시로 2')).toBeOnTheScreen();
});

test('4. A starred station is listed with its price and time, also after a restart', async () => {
  const listed = ['다온주유소, S-OIL, Seoul · Guro-gu, Gasoline, 1,689 won, Updated 14:05'];
  await launchIn();
  await starRow(3);
  await tap('tab-favourites');
  expect(favouriteRows().map(spokenLabel)).toEqual(listed);
  expect(favouriteRow(third)).toHaveTextContent(/1,689 ₩\/L.*Updated 14:05/);

  await restart();
  await tap('tab-favourites');
  expect(favouriteRows().map(spokenLabel)).toEqual(listed);
});

test('5. A swipe deletes a favourite, Undo restores it, and a second swipe leaves none', async () => {
  await storeFavourites([third]);
  await launch('/favourites');
  await swipeLeft(third);
  expect(favouriteRows()).toEqual([]);
  await tapButton('Undo');
  expect(favouriteRow(third)).toBeOnTheScreen();

  await swipeLeft(third);
  await restart();
  await tap('tab-favourites');
  expect(screen.getByText('No favourites yet — tap the star on any station.')).toBeOnTheScreen();
});

test('6. A denied permission is explained, and the picker still works', async () => {
  phone.location.isGranted = false;
  await launchIn();
  await tap('locate');
  expect(screen.getByRole('alert', { name: /Location permission was denied/ })).toBeOnTheScreen();

  await tapButton('Choose region');
  await tapButton('Busan');
  await tapButton('Haeundae-gu');
  expect(spokenLabel(rows()[0])).toBe('Rank 1, SK Energy, 1,629 won. 가람주유소');
});

test('7. Located in Busan: the chip names the district, and its ten load', async () => {
  phone.location.position = IN_HAEUNDAE;
  await launch();
  await tap('locate');

  expect(screen.getByTestId('area-chip')).toHaveTextContent('Busan · Haeundae-gu');
  expect(rows()).toHaveLength(10);
  expect(screen.getByTestId('driver-dot')).toBeOnTheScreen();
  expect(outsideLastMove([...gasolineTen(HAEUNDAE), IN_HAEUNDAE])).toEqual([]);
});

test.each([
  ['at once', 0],
  ['two hours later', 2 * HOUR],
])('8. A saved area reopened offline %s shows its prices and their time', async (_, away) => {
  await launchIn(GURO);
  await chooseArea(GANGNAM);
  await setOnline(false);
  await leaveFor(away);
  await restart();
  expect(screen.getByTestId('area-chip')).toHaveTextContent('Seoul · Gangnam-gu');
  await chooseArea(GURO);

  expect(screen.getByText('Offline — prices from 14:05')).toBeOnTheScreen();
  expect(pricesIn(rows())).toEqual(GASOLINE);
  expect(pricesIn(markers())).toEqual(GASOLINE);
});

test('9. A new district chosen offline says so, and offers Retry', async () => {
  const message = 'No connection and no saved prices for this area';
  await launchIn(GURO);
  await setOnline(false);
  await chooseArea(GANGNAM);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect([...rows(), ...markers()]).toEqual([]);

  await tapButton('Retry');
  expect(source.topTen).toHaveBeenLastCalledWith(GANGNAM, 'GASOLINE', expect.anything());
  expect(screen.getByText(message)).toBeOnTheScreen();

  await setOnline(true);
  expect(rows()).toHaveLength(10);
});

test('10. A price of 0 is left out, and brand ZZZ reads "Other"', async () => {
  serveRows([listRow(stationNamed('가람'), { PRICE: 0 }), listRow(third, { POLL_DIV_CD: 'ZZZ' })]);
  await launchIn();

  expect(rows().map(spokenLabel)).toEqual(['Rank 1, Other, 1,689 won. 다온주유소']);
  expect(textsIn(rows()[0])).toContain('Other · 예시동');
  expect(pricesIn(markers())).toEqual(['1,689']);
});

test.each([
  ['jumps with reduced motion', true],
  ['glides without it', false],
])('11. On a change of region the camera %s', async (_, reduceMotion) => {
  phone.reduceMotion = reduceMotion;
  await launchIn(GURO);
  nativeMap.moves = [];
  await chooseArea(HAEUNDAE);

  expect(outsideLastMove(gasolineTen(HAEUNDAE))).toEqual([]);
  expect(new Set(nativeMap.moves.map(({ animated }) => animated))).toEqual(
    new Set([!reduceMotion]),
  );
});

test('12. A 51st star says "Favourites full", and the count stays 50', async () => {
  await storeFavourites(Array.from({ length: 50 }, (_, i) => ({ ...third, id: `B${i}` })));
  await launchIn();
  await tap('rank-row-1');
  await tap('station-star');
  expect(screen.getByText('Favourites full')).toBeOnTheScreen();
  expect(screen.getByTestId('station-star')).toHaveAccessibleName('Add to favourites');

  await restart();
  await tap('tab-favourites');
  expect(screen.getByText('50 of 50')).toBeOnTheScreen();
});
