import { screen } from 'expo-router/testing-library';

import {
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
import {
  announcements,
  favouriteRows,
  priceTiles,
  rows,
  spokenLabel,
  textsIn,
} from '../support/seen';

beforeEach(() => {
  phone.language = 'ko';
});

test('a Korean phone gets Korean places, brands, prices and speech', async () => {
  await launch();
  for (const button of ['지역 선택', '서울', '구로구']) await tapButton(button);

  expect(screen.getByTestId('area-chip')).toHaveTextContent('서울 구로구');
  expect(screen.getByText('14:05 업데이트')).toBeOnTheScreen();
  expect(rows()[0]).toHaveTextContent(/SK에너지.*1,659원\/L.*최저가/);
  expect(spokenLabel(rows()[0])).toBe('1위, SK에너지, 1,659원. 가람주유소');
  expect(announcements()).toEqual(['서울 구로구, 휘발유 최저가 10곳, 1,659원부터.']);

  await tap('rank-row-1');
  expect(priceTiles()).toEqual(['휘발유, 1,659원', '경유, 1,589원', '고급휘발유, 가격 정보 없음']);
});

test('old prices are dated in Korean', async () => {
  await launchIn();
  await starRow(1);
  await setOnline(false);
  await leaveFor(24 * HOUR);
  expect(screen.getByText('오프라인 — 1월 5일 14:05 기준 가격')).toBeOnTheScreen();
  await tap('tab-favourites');
  expect(textsIn(favouriteRows()[0])).toContain('1월 5일 14:05 업데이트');
});

test('a language that the app lacks falls back to English', async () => {
  phone.language = 'ja';
  await launch();
  expect(screen.getByText('Find the ten cheapest stations')).toBeOnTheScreen();
});
