// A touch acts only on what the driver aimed at.
import { chooseGuro, expect, GURO, test } from './fixtures';
import { App } from './runner/app';
import { Device } from './runner/device';
import { centreOf } from './runner/geometry';
import { nameOf } from './runner/view';

const BETWEEN_HALVES_MS = 280;
const STATION = /^rank-(row|marker)-/;

/** From the top down. The list reuses its rows, so their order in the tree says nothing. */
const favourites = (app) => app.testIDs(/^favourite-T/).sort((a, b) => app.box(a).y - app.box(b).y);
const deleteButtonOf = (row) => row.replace('favourite', 'delete');

async function openFavourites(app, count) {
  await chooseGuro(app);
  for (let rank = 1; rank <= count; rank++)
    await app.tap(`rank-marker-${rank}`, 'station-star', 'station-close');
  await app.tap('tab-favourites');
}

async function leaveDistrict(app) {
  for (let drags = 0; drags < 2; drags++) await app.drag({ x: 10, y: 300 }, { x: 250 });
}

function pointsIn({ x, y, width, height }) {
  const steps = (length) => Array.from({ length: length / 4 - 1 }, (_, step) => 4 * (step + 1));
  return steps(width).flatMap((across) =>
    steps(height).map((down) => ({ x: x + across, y: y + down })),
  );
}

/**
 * Double-taps the control that `prepare` leads to, at a spot where the first half brings one that
 * matches `appears` under the finger. A rehearsal on a second phone finds that spot.
 */
async function doubleTap(app, bundle, prepare, appears) {
  const rehearsal = await new App(bundle, new Device(app.device.platform)).launch();
  const isOn = (pattern) => (point) => pattern.test(nameOf(rehearsal.screen.viewAt(point)));
  const control = await prepare(rehearsal);
  const spots = pointsIn(rehearsal.box(control)).filter(isOn(new RegExp(`^${control}$`)));
  await rehearsal.touch(control);
  await rehearsal.wait(BETWEEN_HALVES_MS);
  const spot = spots.find(isOn(appears));
  if (!spot) throw new Error(`Nothing like ${appears} takes the place of ${control}.`);

  await prepare(app);
  await app.touch(spot);
  await app.wait(BETWEEN_HALVES_MS);
  expect(nameOf(app.screen.viewAt(spot))).toMatch(appears);
  await app.tap(spot);
}

test.describe('a double tap', () => {
  test("on the top favourite leaves the map's fuel", async ({ app, bundle }) => {
    async function prepare(app) {
      await openFavourites(app, 1);
      return favourites(app)[0];
    }
    await doubleTap(app, bundle, prepare, /^fuel-DIESEL$/);
    expect(app.find('station-sheet')).toBeDefined();
    expect(app.get('fuel-GASOLINE').props.accessibilityState).toMatchObject({ checked: true });
  });

  test('on Undo opens no station', async ({ app, bundle }) => {
    async function prepare(app) {
      await openFavourites(app, 8);
      await app.tap(deleteButtonOf(favourites(app)[0]));
      return 'toast-undo';
    }
    await doubleTap(app, bundle, prepare, /^favourite-/);
    expect(app.find('station-sheet')).toBeUndefined();
    expect(app.text()).toMatch(/8 of 50/);
  });

  for (const control of ['search-here', 'show-all']) {
    test(`on ${control} opens no station`, async ({ app, bundle }) => {
      async function prepare(app) {
        await chooseGuro(app);
        // The next district's list is saved, so that its markers appear at once.
        await leaveDistrict(app);
        await app.tap('search-here', `area-shortcut-${GURO}`);
        await leaveDistrict(app);
        return control;
      }
      await doubleTap(app, bundle, prepare, STATION);
      expect(app.find('station-sheet')).toBeUndefined();
    });
  }

  for (const [list, taps] of [
    ['resting', []],
    ['full', ['list-toggle']],
  ]) {
    test(`on the title of the ${list} list opens no station`, async ({ app, bundle }) => {
      async function prepare(app) {
        await chooseGuro(app);
        await app.tap(...taps);
        return 'list-toggle';
      }
      await doubleTap(app, bundle, prepare, STATION);
      expect(app.find('station-sheet')).toBeUndefined();
    });
  }

  test('on Navigate opens one link, and on zoom counts twice', async ({ app, device }) => {
    await chooseGuro(app);
    const before = app.map.region.longitudeDelta;
    await app.touch('zoom-in');
    await app.tap('zoom-in');
    expect(before / app.map.region.longitudeDelta).toBeCloseTo(4, 1);

    await app.tap('rank-row-1');
    await app.touch('station-navigate');
    await app.tap('station-navigate');
    expect(device.links).toHaveLength(1);
  });
});

test.describe('a swipe', () => {
  test('on an error toast spares the favourite under it', async ({ app }) => {
    await openFavourites(app, 8);
    await app.setOnline(false);
    await app.tap('refresh-favourites');
    const spot = centreOf(app.box('toast'));
    await app.drag(spot, { x: -170 });
    expect(app.text()).toMatch(/8 of 50/);

    await app.waitUntil(() => !app.find('toast'), 5000);
    await app.drag(spot, { x: -170 });
    expect(app.text()).toMatch(/7 of 50/);
  });

  test('deletes one favourite, scrolls nothing, and leaves every row in order', async ({ app }) => {
    await openFavourites(app, 10);
    const [first, second, third] = favourites(app);
    const [top, next] = [app.box(first), app.box(second)];
    await app.drag(second, { x: -30 }, { x: -120, y: -60 });
    expect(app.find(second)).toBeUndefined();
    expect([app.box(first), app.box(third)]).toEqual([top, next]);

    await app.tap('toast-undo');
    expect(app.box(second)).toEqual(next);
    expect(new Set(favourites(app).map((row) => app.box(row).x))).toEqual(new Set([top.x]));
    await app.tap(second);
    expect(app.find('station-sheet')).toBeDefined();
  });

  test('that is short, or to the right, does nothing', async ({ app }) => {
    await openFavourites(app, 1);
    const [row] = favourites(app);
    const place = app.box(row);
    for (const x of [-60, 150]) await app.drag(row, { x });
    expect(app.box(row)).toEqual(place);
    await app.tap(row);
    expect(app.find('station-sheet')).toBeDefined();
  });
});
