// How the ranked list, the picker and the station sheet come and go.
import { SLIDE_MS } from '@/theme/metrics';

import { cheapestIn, chooseGuro, expect, GURO, test } from './fixtures';
import { lineage } from './runner/view';

const MODAL_SHEETS = [
  { sheet: 'station-sheet', opener: 'rank-row-1', closer: 'station-close' },
  { sheet: 'area-picker', opener: 'area-chip', closer: 'picker-close' },
];

const listTop = (app) => app.box('list-toggle').y;
const isListExpanded = (app) => app.get('list-toggle').props.accessibilityState.expanded;

function expectStation(app, rank) {
  expect(app.text('station-sheet')).toContain(cheapestIn(app.device, GURO)[rank - 1].road);
  expect(() => app.pointOn('station-navigate')).not.toThrow();
}

test.beforeEach(({ app }) => chooseGuro(app));

test('a second marker replaces the station, while the sheet is open or as it closes', async ({
  app,
}) => {
  await app.tap('rank-marker-1', 'rank-marker-2');
  expectStation(app, 2);

  const openTop = app.box('station-sheet').y;
  await app.touch('station-close');
  await app.wait(SLIDE_MS / 2);
  expect(app.box('station-sheet').y).toBeGreaterThan(openTop);
  await app.tap('rank-marker-3');
  expectStation(app, 3);
});

for (const { sheet, opener, closer } of MODAL_SHEETS) {
  test(`${sheet} returns from a short drag, leaves with a long one, and opens again`, async ({
    app,
  }) => {
    await app.tap(opener);
    const open = app.box(sheet);
    await app.drag(closer, { y: 40 });
    expect(app.box(sheet)).toEqual(open);

    await app.drag(closer, { y: open.height * 0.7 });
    expect(app.find(sheet)).toBeUndefined();
    await app.tap(opener);
    expect(app.box(sheet)).toEqual(open);
  });

  test(`${sheet} can be flicked away while it opens`, async ({ app, device }) => {
    await app.touch(opener);
    await app.waitUntil(() => app.find(closer) && app.box(closer).y < device.screen.height - 200);
    await app.flick(closer, { y: 150 });
    expect(app.find(sheet)).toBeUndefined();
  });

  test(`VoiceOver's escape gesture closes ${sheet}`, async ({ app, device }) => {
    test.skip(device.platform !== 'ios', 'Android has Back.');
    await app.tap(opener);
    const frame = lineage(app.get(sheet)).find(({ props }) => props.onAccessibilityEscape);
    app.views.fire(frame, 'topAccessibilityEscape');
    await app.wait();
    expect(app.find(sheet)).toBeUndefined();
  });
}

test("the list's title and a drag move it between the same two places", async ({ app }) => {
  const rest = listTop(app);
  await app.tap('list-toggle');
  const full = listTop(app);
  expect(full).toBeLessThan(rest);
  expect(isListExpanded(app)).toBe(true);

  await app.drag('list-toggle', { y: (rest - full) * 0.7 });
  expect([listTop(app), isListExpanded(app)]).toEqual([rest, false]);
  // All the way, after which the library itself reports nothing.
  await app.drag('list-toggle', { y: full - rest - 50 });
  expect([listTop(app), isListExpanded(app)]).toEqual([full, true]);
  await app.tap('list-toggle');
  expect(listTop(app)).toBe(rest);
});

test('the full list makes way for a station, and returns when that closes', async ({ app }) => {
  const rest = listTop(app);
  await app.flick('rank-row-1', { y: -200 });
  const full = listTop(app);
  await app.scrollAndTap('rank-row-8');
  expectStation(app, 8);
  expect(listTop(app)).toBe(rest);
  await app.tap('station-close');
  expect(listTop(app)).toBe(full);
  expect(full).toBeLessThan(rest);
});

test('the picker starts afresh when it is opened again as it closes', async ({ app }) => {
  await app.tap('area-chip', 'region-02');
  await app.touch('picker-close');
  await app.wait(SLIDE_MS / 2);
  expect(app.find('entire-region')).toBeDefined();
  await app.tap('area-chip');
  expect(() => app.pointOn('region-01')).not.toThrow();
});

test('sheets stop sliding as soon as reduced motion is turned on', async ({ app }) => {
  async function isStillMovingAfter(control, moved) {
    await app.touch(control);
    await app.wait(SLIDE_MS / 2);
    const halfWay = app.box(moved).y;
    await app.wait();
    return app.box(moved).y !== halfWay;
  }
  expect(await isStillMovingAfter('list-toggle', 'list-toggle')).toBe(true);
  expect(await isStillMovingAfter('rank-row-1', 'station-sheet')).toBe(true);
  await app.tap('station-close');

  await app.setReducedMotion(true);
  expect(await isStillMovingAfter('list-toggle', 'list-toggle')).toBe(false);
  expect(await isStillMovingAfter('rank-row-1', 'station-sheet')).toBe(false);
  expectStation(app, 1);
});
