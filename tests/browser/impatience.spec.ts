import { expect, GURO, test } from './driver';
import { hiddenLabels } from './layoutChecks';

async function doubleTap({ page }, control, gapMs) {
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.move(x + width - 20, y + height / 2);
  for (const clickCount of [1, 2]) {
    await page.mouse.down({ clickCount });
    await page.mouse.up({ clickCount });
    await page.waitForTimeout(gapMs);
  }
}

/** The first half presses one control, and the second lands on another that has since appeared. */
async function doubleTapOnto(app, first, second) {
  await app.settle();
  await first.click();
  await app.settle();
  await second.hover();
  await app.page.mouse.down({ clickCount: 2 });
  await app.page.mouse.up({ clickCount: 2 });
  await app.settle();
}

async function withFourFavourites(app) {
  await app.openOn(GURO);
  for (const rank of [1, 2, 3]) await app.star(rank);
  await app.tap('list-toggle');
  await app.star(4);
  await app.tap('tab-favourites');
  const rows = app.page.getByTestId(/^favourite-/);
  await expect(rows).toHaveCount(4);
  await app.settle();
  return { rows, ids: app.ten(GURO).map(({ id }) => id) };
}

test('a double tap on Delete removes one favourite', async ({ app }) => {
  const { rows, ids } = await withFourFavourites(app);
  await doubleTap(app, app.get(`delete-${ids[2]}`), 200);
  await expect(rows).toHaveCount(3);
});

test('Undo brings back the last removal, in its place', async ({ app }) => {
  const { rows, ids } = await withFourFavourites(app);
  await app.tap(`delete-${ids[0]}`);
  await expect(rows).toHaveCount(3);
  await app.settle();
  const place = await app.get(`favourite-${ids[2]}`).boundingBox();
  await app.tap(`delete-${ids[2]}`);
  await expect(app.alert(`Removed ${app.ten(GURO)[2].ownName}`)).toBeVisible();
  await app.button('Undo').click();
  await expect(rows).toHaveCount(3);
  await expect.poll(() => app.get(`favourite-${ids[2]}`).boundingBox()).toEqual(place);
});

test('a hasty swipe deletes one row, opens none, and leaves the next in place', async ({
  app,
  page,
}) => {
  const { rows, ids } = await withFourFavourites(app);
  const { x, y } = await app.get(`favourite-${ids[2]}`).boundingBox();
  await page.mouse.move(x + 280, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 6 });
  await page.mouse.up();
  await expect(rows).toHaveCount(3);
  await app.settle();
  await expect(app.sheet()).toHaveCount(0);
  expect(await app.get(`favourite-${ids[1]}`).boundingBox()).toMatchObject({ x, y });
});

test('a short swipe neither deletes nor opens a favourite', async ({ app }) => {
  const { rows, ids } = await withFourFavourites(app);
  const place = await app.get(`favourite-${ids[2]}`).boundingBox();
  await app.drag({ x: place.x + 200, y: place.y + 30 }, { x: -40, y: 0 });
  await expect.poll(() => app.get(`favourite-${ids[2]}`).boundingBox()).toEqual(place);
  await expect(rows).toHaveCount(4);
  await expect(app.sheet()).toHaveCount(0);
});

test('a swipe on an error toast spares the favourite under it', async ({ app, page, context }) => {
  const { rows, ids } = await withFourFavourites(app);
  await page.setViewportSize({ width: 390, height: 480 });
  await context.setOffline(true);
  await app.settle();
  const row = await app.get(`favourite-${ids[0]}`).boundingBox();
  await app.tap('refresh-favourites');
  const { y, height } = await app.get('toast').boundingBox();
  const from = { x: 300, y: y + height / 2 };
  expect(from.y).toBeLessThan(row.y + row.height);

  await app.drag(from, { x: -240, y: 0 });
  await expect(app.get('toast')).toHaveCount(0);
  await expect(rows).toHaveCount(4);
  await app.drag(from, { x: -240, y: 0 });
  await expect(rows).toHaveCount(3);
});

test("a double tap on the top favourite leaves the map's fuel", async ({ app }) => {
  const { ids } = await withFourFavourites(app);
  await doubleTapOnto(app, app.get(`favourite-${ids[3]}`), app.get('fuel-DIESEL'));
  await expect(app.get('fuel-GASOLINE')).toBeChecked();
  await expect(app.sheet()).toBeVisible();
});

test('a double tap on Undo opens no station', async ({ app }) => {
  const { rows, ids } = await withFourFavourites(app);
  await app.tap(`delete-${ids[0]}`);
  await doubleTapOnto(app, app.button('Undo'), app.get(`favourite-${ids[1]}`));
  await expect(rows).toHaveCount(4);
  await expect(app.sheet()).toHaveCount(0);
});

for (const control of ['search-here', 'show-all']) {
  test(`a double tap on ${control} opens no station`, async ({ app }) => {
    await app.openOn(GURO);
    await app.settle();
    await app.drag({ x: 380, y: 300 }, { x: -370, y: 0 });
    await doubleTapOnto(app, app.get(control), app.get('rank-marker-1'));
    await expect(app.get(control)).toHaveCount(0);
    await expect(app.sheet()).toHaveCount(0);
  });
}

test('a double tap zooms the map only if it began on the map', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.tap('zoom-out');
  await app.tap('show-all');
  await app.settle();
  await page.mouse.move(3, 300);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await app.settle();
  await expect(app.get('show-all')).toHaveCount(0);

  await page.mouse.dblclick(3, 300);
  await expect(app.get('show-all')).toBeVisible();
});

test('a double tap on a region chooses no area', async ({ app }) => {
  await app.open();
  await app.tap('area-chip');
  await app.settle();
  await doubleTap(app, app.get('region-02'), 150);
  await expect(app.get('entire-region')).toBeVisible();
  expect(app.opinet.calls).toEqual([]);
});

test('a double tap on the area chip leaves the picker open', async ({ app }) => {
  await app.open();
  await doubleTap(app, app.get('area-chip'), 60);
  await app.settle();
  await expect(app.get('region-01')).toBeInViewport();
});

test('a double tap on Navigate opens one link', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.tap('rank-row-1');
  await app.settle();
  const links = await page.evaluateHandle(() => {
    const opened = [];
    window.open = (url) => void opened.push(url);
    return opened;
  });
  await doubleTap(app, app.get('station-navigate'), 100);
  expect(await links.jsonValue()).toHaveLength(1);
});

test("a double tap on a station's Close costs no call", async ({ app }) => {
  await app.openOn(GURO);
  await app.tap('rank-row-1');
  await app.settle();
  const callCount = app.opinet.calls.length;
  await doubleTap(app, app.get('station-close'), 200);
  await app.settle();
  await expect(app.sheet()).toHaveCount(0);
  expect(app.opinet.calls).toHaveLength(callCount);
});

test("a double tap on the list's title opens no station", async ({ app }) => {
  await app.openOn(GURO);
  await app.settle();
  await doubleTap(app, app.get('list-toggle'), 300);
  await app.settle();
  await expect(app.get('list-toggle')).toHaveAttribute('aria-expanded', 'true');
  await expect(app.sheet()).toHaveCount(0);

  await doubleTapOnto(app, app.get('list-toggle'), app.get('rank-marker-1'));
  await expect(app.get('list-toggle')).toHaveAttribute('aria-expanded', 'false');
  await expect(app.sheet()).toHaveCount(0);
});

test('starring again takes "Removed" away', async ({ app }) => {
  await app.openOn(GURO);
  await app.star(1);
  await app.tap('rank-row-1');
  await app.tap('station-star');
  await expect(app.button('Undo')).toBeVisible();
  await app.tap('station-star');
  await expect(app.button('Remove from favourites')).toBeVisible();
  expect(await app.button('Undo').count()).toBe(0);
});

test('a map moved off every station offers the way back', async ({ app }) => {
  await app.openOn(GURO);
  for (let swipe = 0; swipe < 2; swipe++) {
    await app.settle();
    await app.drag({ x: 380, y: 300 }, { x: -370, y: 0 });
  }
  await app.tap('show-all');
  await app.expectTen(GURO);
});

test('a resized window is fitted again', async ({ app, page }) => {
  await page.setViewportSize({ width: 1280, height: 720 });
  await app.openOn(GURO);
  await page.setViewportSize({ width: 360, height: 740 });
  await app.settle();
  await expect(app.get('fuel-PREMIUM')).toBeInViewport({ ratio: 1 });
  await expect(app.get('rank-row-3')).toBeInViewport({ ratio: 1 });
  await app.expectTen(GURO);
  expect(await hiddenLabels(page)).toEqual([]);
});

test('going back closes the full list', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.tap('list-toggle');
  await expect(app.get('rank-row-10')).toBeInViewport();
  await page.keyboard.press('Escape');
  await expect(app.get('rank-row-10')).not.toBeInViewport();
});

test('a sheet opened offline fills in when the network returns', async ({ app, context }) => {
  await app.openOn(GURO);
  await context.setOffline(true);
  await expect(app.alert('Offline')).toBeVisible();
  await app.tap('rank-row-1');
  await expect(app.sheet()).toContainText('No connection');
  await context.setOffline(false);
  await expect(app.sheet()).toContainText('Car wash');
});

test("a favourite's sheet leads with the price that it has just fetched", async ({ app, page }) => {
  const { id } = app.ten(GURO)[0];
  await app.openOn(GURO);
  await app.star(1);
  await app.choose('11');
  await app.expectTen('11');
  app.opinet.stations.find((station) => station.id === id).prices.B027 = 1983;
  // Leaflet times a flight by the clock, so the camera must have landed.
  await app.settle();
  // A detail is reused for 30 minutes.
  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await page.reload();
  await app.tap('tab-favourites');
  await app.tap(`favourite-${id}`);
  await expect(app.get('price-GASOLINE')).toContainText('1,983');
  await expect(app.get('unranked-marker')).toContainText('₩1,983');
});

test('a row opened as the list starts to rise leaves the map in view', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.settle();
  await app.get('rank-row-8').press('Enter');
  await expect(app.sheet()).toContainText('Rank 8');
  await expect.poll(() => hiddenLabels(page)).toEqual([]);
  await app.settle();
  expect(await hiddenLabels(page)).toEqual([]);
});

test('a sheet that the browser scrolled over the map returns to its place', async ({
  app,
  page,
}) => {
  await app.openOn(GURO);
  await app.settle();
  await app.get('rank-row-1').evaluate((row) => row.scrollIntoView());
  await expect.poll(() => hiddenLabels(page)).toEqual([]);
});
