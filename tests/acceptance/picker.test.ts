import { fireEvent, screen } from 'expo-router/testing-library';

import {
  chooseArea,
  HOUR,
  launch,
  launchIn,
  leaveFor,
  MINUTE,
  restart,
  setOnline,
  settle,
  source,
  tap,
  wait,
} from '../support/app';
import { GURO, HAEUNDAE } from '../support/fixedStations';
import { phone } from '../support/phone';
import { announcements, spokenLabel, textsIn } from '../support/queries';

const cell = (testId) => screen.getByTestId(testId);
const recentIds = () => screen.queryAllByTestId(/^recent-area-/).map(({ props }) => props.testID);
const title = () => cell('area-picker').props['aria-label'];

async function search(text) {
  fireEvent.changeText(cell('area-search'), text);
  await wait();
}

async function pressSearchKey() {
  fireEvent(cell('area-search'), 'submitEditing');
  await settle();
}

describe('comparing areas', () => {
  test('a first run lists the regions, with no recent areas and no prices', async () => {
    await launch();
    await tap('area-chip');

    expect(recentIds()).toEqual([]);
    expect(screen.getAllByTestId(/^region-/)).toHaveLength(17);
    expect(cell('area-picker')).not.toHaveTextContent(/₩/);
  });

  test('the last three areas lead, with saved prices, and one tap returns without a call', async () => {
    await launchIn('0101');
    await chooseArea('0102');
    await chooseArea(GURO);
    await wait(5 * MINUTE);
    await chooseArea(HAEUNDAE);
    await restart();
    source.topTen.mockClear();
    await tap('area-chip');

    expect(recentIds()).toEqual([HAEUNDAE, GURO, '0102'].map((code) => `recent-area-${code}`));
    expect(screen.getByText('Recent · Gasoline prices')).toBeOnTheScreen();
    expect(textsIn(cell(`recent-area-${GURO}`))).toEqual([
      'Seoul · Guro-gu',
      '14:05',
      'from ₩1,659',
    ]);
    expect(spokenLabel(cell(`recent-area-${GURO}`))).toBe('Seoul · Guro-gu, from 1,659 won, 14:05');
    expect(spokenLabel(cell(`recent-area-${HAEUNDAE}`))).toMatch(/14:10, current choice$/);

    await tap(`recent-area-${GURO}`);
    expect(cell('area-chip')).toHaveTextContent('Seoul · Guro-gu');
    expect(source.topTen).not.toHaveBeenCalled();
  });

  test('a district shows its lowest price only while it is fresh, and a recent area dates an old one', async () => {
    await launchIn();
    await tap('area-chip');
    await tap('region-01');
    expect(textsIn(cell(`district-${GURO}`))).toEqual(['Guro-gu', 'from ₩1,659']);
    expect(textsIn(cell('entire-region'))).toEqual(['Entire region']);

    await setOnline(false);
    await leaveFor(HOUR);
    expect(textsIn(cell(`district-${GURO}`))).toEqual(['Guro-gu']);
    await tap('picker-back');
    expect(textsIn(cell(`recent-area-${GURO}`))).toEqual([
      'Seoul · Guro-gu',
      '14:05',
      'from ₩1,659',
    ]);
  });

  test('a region shows the price of its entire list, for the chosen fuel, in Korean', async () => {
    phone.language = 'ko';
    await launch();
    for (const step of ['area-chip', 'region-01']) await tap(step);
    expect(cell('entire-region')).toHaveTextContent('서울 전체');
    for (const step of ['entire-region', 'fuel-DIESEL']) await tap(step);
    const [lowest] = textsIn(cell('rank-row-1')).flatMap((text) => text.match(/\d,\d{3}원/) ?? []);
    await tap('area-chip');

    expect(screen.getByText('시·도 · 경유 최저가')).toBeOnTheScreen();
    expect(textsIn(cell('region-01'))).toEqual(['서울', `${lowest}~`]);
    expect(textsIn(cell('region-10'))).toEqual(['부산']);
  });
});

describe('search', () => {
  beforeEach(async () => {
    await launch();
    await tap('area-chip');
  });

  test('says which name found a district, and how many matched', async () => {
    await search('중구');
    expect(textsIn(cell('district-0102'))).toEqual(['Jung-gu', 'Seoul']);
    expect(spokenLabel(cell('district-1512'))).toBe('Yeongjong-gu, Incheon · formerly Jung-gu');

    await search('분당');
    expect(textsIn(cell('district-0202'))).toEqual([
      'Seongnam-si',
      'Gyeonggi · includes Bundang-gu',
    ]);
    await wait(1000);
    expect(announcements()).toEqual(['Matches: 1']);
  });

  test("at step 2 it is headed as nationwide, and Back returns to the region's districts", async () => {
    await tap('region-10');
    await search('중구');
    expect(title()).toBe('All regions');
    expect(screen.getAllByTestId(/^district-/)[0].props.testID).toBe('district-1001');
    expect(cell('district-0102')).toBeOnTheScreen();
    expect(spokenLabel(cell('picker-back'))).toBe('Back to Busan');

    await tap('picker-back');
    expect(title()).toBe('Busan');
    expect(screen.getAllByTestId(/^district-/)).toHaveLength(16);

    await tap('picker-back');
    expect(title()).toBe('Choose region');
  });

  test('the search key chooses an exact name, and waits while several have it', async () => {
    await search('Jung-gu');
    await pressSearchKey();
    expect(source.topTen).not.toHaveBeenCalled();

    await search('Yangju-si');
    expect(screen.getAllByTestId(/^district-/)).toHaveLength(2);
    await pressSearchKey();
    expect(cell('area-chip')).toHaveTextContent('Gyeonggi · Yangju-si');
  });
});
