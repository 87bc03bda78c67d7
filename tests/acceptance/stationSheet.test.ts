import { screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import {
  changeStation,
  fake,
  HOUR,
  launchIn,
  leaveFor,
  MINUTE,
  SECOND,
  source,
  tap,
  tapButton,
  wait,
} from '../support/app';
import { stationNamed } from '../support/fixedStations';
import { reported, serveDetail } from '../support/opinetRows';
import { clipboard } from '../support/phone';
import { priceTiles, stationSheet } from '../support/queries';

const third = stationNamed('다온');
const FROM_THE_ROW = ['Gasoline, 1,689 won', 'Diesel, Not known yet', 'Premium, Not known yet'];
const IN_FULL = ['Gasoline, 1,689 won', 'Diesel, 1,599 won', 'Premium, 1,949 won'];

describe('the detail', () => {
  test('adds the other fuels, the report time, the facilities and the phone', async () => {
    serveDetail(third, {
      TEL: '02-000-0123',
      CAR_WASH_YN: 'Y',
      CVS_YN: 'N',
      MAINT_YN: 'Y',
      KPETRO_YN: 'Y',
      OIL_PRICE: [reported('B034', 1949), reported('B027', 1689), reported('D047', 1599)],
    });
    await launchIn();
    await tap('rank-row-1');

    expect(priceTiles()).toEqual(IN_FULL);
    expect(
      screen.getByText('Reported 09:30 · Updated 14:05 Car wash · Repairs · Quality certified'),
    ).toBeOnTheScreen();
    await tapButton('Call 02-000-0123');
    expect(Linking.openURL).toHaveBeenCalledWith('tel:020000123');
  });

  test.each(['0', '000-000-0000'])('shows no number and no Call button for %s', async (TEL) => {
    serveDetail(third, { TEL, OIL_PRICE: [reported('B027', 1689)] });
    await launchIn();
    await tap('rank-row-1');
    expect(stationSheet()).toHaveTextContent(/Updated 14:05Navigate/);
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  test("warns of a slip on another fuel's tile", async () => {
    changeStation(third, { prices: { GASOLINE: 1689, DIESEL: 1159, PREMIUM: 1949 } });
    await launchIn();
    await tap('rank-row-3');
    expect(priceTiles()[1]).toBe('Diesel, 1,159 won, Unusually low');
    expect(screen.getByTestId('price-DIESEL')).toHaveTextContent(/Unusually low/);
  });

  test('does not hold up what the row knew', async () => {
    await launchIn();
    fake.delayMs = 5 * SECOND;
    await tap('rank-row-3');
    expect(priceTiles()).toEqual(FROM_THE_ROW);
    expect(stationSheet()).toHaveTextContent(/서울 구로구 예시로 2.*Loading details…/s);
    await wait(5 * SECOND);
    expect(priceTiles()).toEqual(IN_FULL);
  });

  test('is asked for once in 30 minutes, however often the station is opened', async () => {
    await launchIn();
    for (const step of ['rank-row-3', 'station-close', 'rank-marker-3']) await tap(step);
    expect(priceTiles()).toEqual(IN_FULL);
    expect(source.detail.mock.calls.map(([id]) => id)).toEqual([third.id]);

    await tap('station-close');
    await leaveFor(31 * MINUTE);
    await tap('rank-row-3');
    expect(source.detail).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['timeout', /took too long/],
    ['refused', /refused the request/],
    ['failed', /Couldn't get prices/],
  ])('keeps what the row knew after "%s", and can be tried again', async (failure, words) => {
    await launchIn();
    fake.failure = failure;
    await tap('rank-row-3');
    expect(screen.getByRole('alert', { name: words })).toBeOnTheScreen();
    expect(stationSheet()).toHaveTextContent(/다온주유소.*S-OIL.*서울 구로구 예시로 2/s);
    expect(priceTiles()).toEqual(FROM_THE_ROW);

    fake.failure = null;
    await tapButton('Retry');
    expect(priceTiles()).toEqual(IN_FULL);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('left open for hours', () => {
  beforeEach(async () => {
    await launchIn();
    await tap('rank-row-3');
    changeStation(third, { prices: { GASOLINE: 1690, DIESEL: 1600, PREMIUM: 1950 } });
  });
  const RENEWED = ['Gasoline, 1,690 won', 'Diesel, 1,600 won', 'Premium, 1,950 won'];

  test('it is renewed when the app comes back', async () => {
    await leaveFor(3 * HOUR);
    expect(priceTiles()).toEqual(RENEWED);
    expect(stationSheet()).toHaveTextContent(/Reported 17:05/);
  });

  test('a refresh that fails for the other fuels leaves them their own time', async () => {
    await tap('station-close');
    await wait(10 * MINUTE);
    await tap('refresh');
    fake.failure = 'failed';
    await tap('rank-row-3');
    expect(priceTiles().slice(0, 2)).toEqual(['Gasoline, 1,690 won', 'Diesel, 1,599 won']);
    expect(stationSheet()).toHaveTextContent(/Updated 14:05/);
  });

  test('in front, it says that it is old, and offers Refresh', async () => {
    await wait(HOUR);
    expect(screen.getByRole('alert', { name: 'Over 30 minutes old.' })).toBeOnTheScreen();
    await tapButton('Refresh');
    expect(priceTiles()).toEqual(RENEWED);
  });
});

test('the heading is the station’s own name, and the registered one stands below', async () => {
  changeStation(third, { name: '(주)서울에너지 궁동주유소' });
  await launchIn();
  await tap('rank-row-3');
  expect(screen.getByRole('heading', { name: '궁동주유소' })).toBeOnTheScreen();
  expect(screen.getByText(/\(주\)서울에너지 궁동주유소/)).toBeOnTheScreen();
});

test('a registered name that adds nothing is left out', async () => {
  changeStation(third, { name: '(주)궁동주유소' });
  await launchIn();
  await tap('rank-row-3');
  expect(stationSheet()).not.toHaveTextContent(/\(주\)/);
});

describe('Copy address', () => {
  test.each([
    ['the road address', {}, '서울 구로구 예시로 2'],
    ['the lot address if there is no other', { roadAddress: '' }, '서울 구로구 예시동 102'],
  ])('copies %s', async (_, change, address) => {
    changeStation(third, change);
    await launchIn();
    await tap('rank-row-3');
    await tapButton('Copy address');
    expect(screen.getByText(address)).toBeOnTheScreen();
    expect(clipboard.setStringAsync.mock.calls).toEqual([[address]]);
    expect(screen.getByText('Address copied')).toBeOnTheScreen();
  });

  test('says when it failed', async () => {
    await launchIn();
    await tap('rank-row-3');
    clipboard.setStringAsync.mockRejectedValueOnce(new Error('No clipboard'));
    await tapButton('Copy address');
    expect(screen.getByText("Couldn't copy the address")).toBeOnTheScreen();
  });
});

describe('Navigate', () => {
  const name = 'A%26B%20%23%28%ED%95%98%29';
  const tmapIos = Platform.OS === 'ios' ? `&rGoName=${name}&rGoX=126.8641&rGoY=37.4994` : '';
  const systemLink = Platform.select({
    android: 'geo:37.4994,126.8641?q=37.4994,126.8641',
    ios: 'https://maps.apple.com/?daddr=37.4994,126.8641&dirflg=d',
  });

  test.each([
    ['Navigate', 'the maps app', systemLink],
    [
      'Navigate with TMAP',
      'TMAP',
      `tmap://route?goalname=${name}&goalx=126.8641&goaly=37.4994${tmapIos}`,
    ],
    [
      'Navigate with Naver Map',
      'Naver Map',
      `nmap://route/car?dlat=37.4994&dlng=126.8641&dname=${name}&appname=test.fuel.app`,
    ],
    ['Navigate with KakaoMap', 'KakaoMap', 'kakaomap://route?ep=37.4994,126.8641&by=car'],
  ])('"%s" opens %s, or says that it could not', async (button, app, link) => {
    changeStation(third, { name: 'A&B #(하)' });
    await launchIn();
    await tap('rank-row-3');
    await tapButton(button);
    expect(Linking.openURL.mock.calls).toEqual([[link]]);
    expect(screen.queryByRole('alert')).toBeNull();

    Linking.openURL.mockRejectedValueOnce(new Error('No app took the link'));
    await tapButton(button);
    expect(screen.getByText(`Couldn't open ${app}. Is it installed?`)).toBeOnTheScreen();
    expect(Linking.canOpenURL).not.toHaveBeenCalled();
  });
});
