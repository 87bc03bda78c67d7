import { expect, GURO, test } from './driver';
import { strandedSheets } from './sheetChecks';

test('the station sheet closes by button, Escape and drag, and costs one call', async ({
  app,
  page,
}) => {
  await app.openOn(GURO);
  const closers = [
    () => app.tap('station-close'),
    () => page.keyboard.press('Escape'),
    async () => app.drag({ x: 195, y: (await app.sheet().boundingBox()).y - 4 }, { x: 0, y: 280 }),
  ];
  for (const close of closers) {
    await app.tap('rank-row-1');
    await expect(app.sheet()).toContainText(/Reported 5 Jan.* 07:57/);
    await app.settle();
    await close();
    await expect(app.sheet()).toHaveCount(0);
  }
  expect(app.opinet.calls.filter(({ pathname }) => pathname.includes('detail'))).toHaveLength(1);
});

test('a marker tapped while the sheet closes opens its station', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.tap('rank-marker-1');
  await app.settle();
  await page.evaluate(async () => {
    document.querySelector('[data-testid="station-close"]').click();
    await new Promise((resume) => setTimeout(resume, 80));
    document.querySelector('[data-testid="rank-marker-2"]').click();
  });
  await app.settle();
  await expect(app.sheet()).toContainText('Rank 2');
  await expect(app.get('station-navigate')).toBeInViewport({ ratio: 1 });
});

test('a name full of markup stays text, and the address is copied', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const name = '<img src=x onerror=alert(1)> & #{{rank}} $t(appName)';
  const first = app.opinet.stations.find(({ district }) => district === GURO);
  Object.assign(first, { name, prices: { B027: 1500 } });
  await app.openOn(GURO);
  await app.tap('rank-marker-1');
  await expect(app.sheet()).toContainText(name);
  await expect(page.locator('img[src="x"]')).toHaveCount(0);

  await app.button('Copy address').click();
  await expect(app.alert('Address copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(first.road);
});

test('search keeps up with a Korean keyboard', async ({ app, page, context }) => {
  await app.open();
  await app.tap('area-chip');
  await app.tap('area-search');
  const keyboard = await context.newCDPSession(page);
  for (const [steps, syllable] of [
    [['ㄱ', '가', '강'], '강'],
    [['ㄴ', '나', '남'], '남'],
  ]) {
    for (const text of steps) {
      await keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
      await expect(app.get('district-0113')).toBeAttached();
    }
    await keyboard.send('Input.insertText', { text: syllable });
  }
  await expect(app.get('area-search')).toHaveValue('강남');
  await expect(app.get('district-0113')).toHaveText('Gangnam-guSeoul');
  await app.tap('district-0113');
  await app.expectTen('0113');
});

test('the picker marks the current choice, and going back saves nothing', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.tap('area-chip');
  await expect(app.get('region-01')).toHaveAccessibleName('Seoul, current choice');
  await app.tap('region-10');
  await page.keyboard.press('Escape');
  await app.tap('region-01');
  await expect(app.get(`district-${GURO}`)).toHaveAccessibleName(/^Guro-gu, .*current choice$/);

  await app.get('area-search').fill('x'.repeat(100_000));
  await expect(app.alert('No district matches')).toBeVisible();
  await app.tap('picker-close');
  await expect(app.get('area-chip')).toHaveText('Seoul · Guro-gu');
});

test('a favourite from another area opens unranked, and the area stays', async ({ app }) => {
  const { id, name } = app.ten(GURO)[0];
  await app.openOn(GURO);
  await app.star(1);
  await app.choose('11');
  await app.tap('tab-favourites');
  await app.tap(`favourite-${id}`);
  await expect(app.sheet()).toContainText(name);
  await expect(app.get('unranked-marker')).toBeInViewport({ ratio: 1 });
  await expect(app.get('area-chip')).toHaveText('Jeju');
  await app.tap('station-close');
  await app.expectTen('11');
});

for (const [sheet, opener] of [
  ['area-picker', 'area-chip'],
  ['station-sheet', 'rank-row-1'],
]) {
  test(`${sheet} swiped while it rises ends up either open or closed`, async ({ app, page }) => {
    await app.openOn(GURO);
    for (const delayMs of [40, 60, 80, 100, 120, 140, 160, 200]) {
      await app.settle();
      await app.tap(opener);
      await page.waitForTimeout(delayMs);
      await page.mouse.move(195, 640);
      await page.mouse.down();
      await page.mouse.move(195, 840, { steps: 4 });
      await page.mouse.up();
      await app.settle();
      await expect.poll(() => strandedSheets(page)).toEqual([]);
      await page.keyboard.press('Escape');
      await expect(app.get(sheet)).toHaveCount(0);
    }
  });

  test(`${sheet} closes when dragged all the way down and let go`, async ({ app }) => {
    await app.openOn(GURO);
    await app.tap(opener);
    await app.settle();
    const { y } = await app.get(sheet).boundingBox();
    await app.drag({ x: 195, y: y - 4 }, { x: 0, y: 1000 });
    await expect(app.get(sheet)).toHaveCount(0);
  });
}

test('the list toggle can be tapped in the frame in which it appears', async ({ app, page }) => {
  await app.open();
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      const toggle = document.querySelector('[data-testid="list-toggle"]');
      if (!toggle) return;
      observer.disconnect();
      toggle.click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await app.choose(GURO);
  await expect(app.get('rank-row-10')).toBeInViewport();
});

test('the list is where its toggle says, however quickly that is tapped', async ({ app, page }) => {
  await app.openOn(GURO);
  for (const frames of [0, 1, 2, 6]) {
    await app.settle();
    await app.get('list-toggle').evaluate(async (toggle, frames) => {
      toggle.click();
      // React renders the first tap in a microtask.
      await Promise.resolve();
      for (let frame = 0; frame < frames; frame++) await new Promise(requestAnimationFrame);
      toggle.click();
    }, frames);
    await app.settle();
    await expect(app.get('list-toggle')).toHaveAttribute('aria-expanded', 'false');
    expect(await strandedSheets(page)).toEqual([]);
  }
});

test('a list dragged to its very top counts as open', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.settle();
  const { y } = await app.get('list-toggle').boundingBox();
  await app.drag({ x: 195, y: y - 4 }, { x: 0, y: -y });
  await expect(app.get('list-toggle')).toHaveAttribute('aria-expanded', 'true');
  await page.keyboard.press('Escape');
  await expect(app.get('rank-row-10')).not.toBeInViewport();
});

test('a search field tapped while the picker rises keeps the focus', async ({ app, page }) => {
  await app.open();
  await app.get('area-chip').evaluate(async (chip) => {
    chip.click();
    await new Promise((resume) => setTimeout(resume, 100));
    document.querySelector('[data-testid="area-search"]').focus({ preventScroll: true });
  });
  await app.settle();
  await page.keyboard.insertText('gu');
  await expect(app.get('area-search')).toHaveValue('gu');
});

test('a drag still ends when the rows under it are replaced', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.tap('list-toggle');
  await app.settle();
  Object.assign(app.opinet, { fault: 'error', delayMs: 1500 });
  await app.tap('fuel-DIESEL');
  await page.mouse.move(195, 430);
  await page.mouse.down();
  await page.mouse.move(195, 715, { steps: 2 });
  await expect(app.get('retry')).toBeAttached();
  // Released over the tab bar, which is outside the sheet.
  await page.mouse.move(195, 830);
  await page.mouse.up();
  await app.settle();
  expect(await strandedSheets(page)).toEqual([]);

  const before = await app.get('list-toggle').boundingBox();
  await app.get('retry').hover();
  await app.settle();
  expect(await app.get('list-toggle').boundingBox()).toEqual(before);
});
