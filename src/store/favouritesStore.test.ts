import {
  holdClock,
  minute,
  numbered,
  passMinutes,
  settle,
  sighting,
} from '../../tests/faults/builders';
import { fakeOpinet, GURO, launched } from '../../tests/faults/phone';

let opinet, phone;
const toggle = (...given) => phone.stars().toggle(sighting(...given));
const starAll = (ids) => Promise.all(ids.map((id) => toggle(id)));
const lookUp = (id) => phone.stores.details.getState().lookUp(id).then(settle);
const newest = () => phone.stars().favourites[0];

beforeEach(async () => {
  holdClock();
  opinet = fakeOpinet();
  phone = await launched(opinet.source);
});

test('the star belongs to the station under every fuel, and quick taps count in order', async () => {
  const taps = [toggle('A'), toggle('A', 1500, minute(0), 'DIESEL'), toggle('A')];
  expect((await Promise.all(taps)).map(({ kind }) => kind)).toEqual(['added', 'removed', 'added']);
  expect(phone.starredIds()).toEqual(['A']);
});

test('the 51st is refused, whether starred or restored', async () => {
  expect((await starAll(numbered(51))).at(-1)).toEqual({ kind: 'full' });
  const removal = await phone.stars().remove('S07');
  await toggle('S50');
  expect(await phone.stars().restore(removal)).toEqual({ kind: 'full' });
  expect(phone.starredIds()).toHaveLength(50);
});

test('"full" is still the answer while a full disk holds back newer prices', async () => {
  await starAll(numbered(50));
  phone.disk.isFull = () => true;
  await lookUp('S00');
  expect(await toggle('A')).toEqual({ kind: 'full' });
});

test('undo restores a favourite to its place, once', async () => {
  await starAll(['A', 'B', 'C']);
  const before = phone.stars().favourites;
  const removal = await phone.stars().remove('B');
  await Promise.all([phone.stars().restore(removal), phone.stars().restore(removal)]);
  expect(phone.stars().favourites).toEqual(before);
});

test('a refresh never brings back a deleted row', async () => {
  await starAll(['S00', 'S01']);
  await Promise.all([phone.stars().refresh(), phone.stars().remove('S00')]).then(settle);
  expect(phone.starredIds()).toEqual(['S01']);
});

test('a list that passes by renews the price of its own fuel only', async () => {
  await toggle('S00', 1689, minute(-60));
  await toggle('S01', 1589, minute(-60), 'DIESEL');
  await phone.choose(GURO);
  expect(phone.stars().favourites.map(({ lastPriceKrw }) => lastPriceKrw)).toEqual([1589, 1600]);
});

describe('what a detail has already told', () => {
  test('is kept by a star given afterwards', async () => {
    await lookUp('S00');
    await toggle('S00', 1689, minute(-20));
    expect(newest()).toMatchObject({ lastPriceKrw: 1600, lastCheckedAt: minute(0) });
  });

  test('reaches a favourite that was deleted just then and restored', async () => {
    await toggle('S00', 1689, minute(-20));
    const removal = await phone.stars().remove('S00');
    await lookUp('S00');
    await phone.stars().restore(removal);
    expect(newest().lastPriceKrw).toBe(1600);
  });

  test('marks a station that is gone', async () => {
    await lookUp('GONE');
    await toggle('GONE', 1689, minute(-20));
    expect(newest()).toMatchObject({ lastPriceKrw: 1689, notFound: true });
  });

  test.each(['S00', 'GONE'])('gives way to a newer row (%s)', async (id) => {
    await lookUp(id);
    passMinutes(5);
    await toggle(id, 1689, minute(5));
    expect(newest()).toMatchObject({ lastPriceKrw: 1689, notFound: false });
  });
});
