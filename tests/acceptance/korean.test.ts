import { screen } from 'expo-router/testing-library';

import {
  fake,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  setOnline,
  starRow,
  tap,
  tapButton,
} from '../support/app';
import { phone } from '../support/phone';
import { announcements, favouriteRows, priceTiles, rows, spokenLabel } from '../support/queries';

beforeEach(() => {
  phone.language = 'ko';
});

test('a Korean phone gets Korean places, brands, prices and speech', async () => {
  await launch();
  await tap('area-chip');
  for (const button of ['서울', '구로구']) await tapButton(button);

  expect(screen.getByTestId('area-chip')).toHaveTextContent('서울 구로구');
  expect(screen.getByText('14:05 업데이트')).toBeOnTheScreen();
  expect(rows()[0]).toHaveTextContent(/1,659원\/L.*SK에너지.*최저가/);
  expect(rows()[1]).toHaveTextContent(/\+16원/);
  expect(screen.getByText('휘발유 최저가 10곳')).toBeOnTheScreen();
  expect(spokenLabel(rows()[0])).toBe('1위, SK에너지, 1,659원. 가람주유소');
  expect(announcements()).toEqual(['서울 구로구, 휘발유 최저가 10곳, 1,659원부터.']);

  await tap('rank-row-1');
  expect(priceTiles()).toEqual(['휘발유, 1,659원', '경유, 1,589원', '고급휘발유, 정보 없음']);
});

test('old prices are dated in Korean', async () => {
  await launchIn();
  await starRow(1);
  await setOnline(false);
  await leaveFor(24 * HOUR);
  expect(screen.getByText('오프라인 — 어제 14:05 기준 가격')).toBeOnTheScreen();
  await leaveFor(24 * HOUR);
  expect(screen.getByText('오프라인 — 1월 5일 14:05 기준 가격')).toBeOnTheScreen();
  await tap('tab-favourites');
  expect(favouriteRows()[0]).toHaveTextContent(/1월 5일 14:05 업데이트/);
});

test('an empty list names its district and fuel', async () => {
  fake.stations = [];
  await launchIn();
  expect(screen.getByText('구로구에는 휘발유 가격 정보가 없습니다')).toBeOnTheScreen();
});

test('a language that the app lacks falls back to English', async () => {
  phone.language = 'ja';
  await launch();
  expect(screen.getByText('Find the ten cheapest stations')).toBeOnTheScreen();
});
