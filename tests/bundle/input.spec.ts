import { cheapestIn, chooseGuro, expect, GURO, test } from './fixtures';
import { nameOf } from './runner/view';

test("Android's Back undoes one step at a time, and only then leaves", async ({ app, device }) => {
  test.skip(device.platform !== 'android', 'iOS has no Back button.');
  await chooseGuro(app);

  await app.tap('area-chip', 'region-02');
  await app.pressBack();
  expect(app.find('region-02')).toBeDefined();
  await app.pressBack();
  expect(app.find('area-picker')).toBeUndefined();
  expect(app.text('area-chip')).toContain('Guro-gu');

  await app.tap('rank-marker-1');
  await app.pressBack();
  expect(app.find('station-sheet')).toBeUndefined();

  await app.tap('tab-settings');
  await app.pressBack();
  expect(app.find('default-fuel-DIESEL')).toBeUndefined();
  expect(device.hasLeftApp).toBe(false);

  await app.pressBack();
  expect(device.hasLeftApp).toBe(true);
});

test('a search finds a district from a half-typed syllable', async ({ app }) => {
  await app.tap('area-chip');
  await app.type('area-search', '해운ㄷ');
  await app.tap('district-1009');
  expect(app.text('area-chip')).toContain('Haeundae-gu');
});

test('a double tap on Delete spares the row that slides under the finger', async ({
  app,
  device,
}) => {
  const [first, second] = cheapestIn(device, GURO).map(({ id }) => id);
  await chooseGuro(app);
  for (const row of ['rank-row-1', 'rank-row-2'])
    await app.tap(row, 'station-star', 'station-close');
  await app.tap('tab-favourites');

  await app.touch(`delete-${second}`);
  await app.wait(100);
  await app.tap(`delete-${first}`);
  expect(app.testIDs(/^favourite-T/)).toEqual([`favourite-${first}`]);

  await app.tap(`delete-${first}`);
  expect(app.text()).toContain('No favourites yet — tap the star on any station.');
});

test("a double tap on a row does not press the opening sheet's star", async ({ app }) => {
  await chooseGuro(app);
  await app.tap('rank-row-1');
  const { x } = app.pointOn('station-star');
  await app.tap('station-close');
  const spot = { ...app.pointOn('rank-row-1'), x };

  await app.touch(spot);
  await app.waitUntil(() => nameOf(app.screen.viewAt(spot)) === 'station-star', 250);
  await app.tap(spot, 'station-close', 'tab-favourites');
  expect(app.text()).toContain('No favourites yet');
});
