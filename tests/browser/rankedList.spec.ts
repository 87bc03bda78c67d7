import { expect, GURO, test } from './driver';
import { cutPrices } from './layoutChecks';

async function setTextSize(page, percent) {
  const browser = await page.context().newCDPSession(page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * percent } });
}

/** Whether a tap on the element's middle would reach it, rather than the tab bar or a toast. */
const isUncovered = (locator) =>
  locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });

for (const percent of [100, 125, 150, 200]) {
  test(`at 320 dp and ${percent}% text, names are whole, and a price or Retry is in view`, async ({
    app,
    page,
    context,
  }) => {
    const [{ id, won }, second] = app.ten(GURO);
    const name = 'SK에너지(주) 예시고속도로고인돌휴게소(서울방향)셀프주유소';
    app.opinet.stations.find((station) => station.id === id).name = name;
    app.opinet.stations.find((station) => station.id === second.id).name =
      '예시드림월드제일셀프주유소';
    await page.setViewportSize({ width: 320, height: 693 });
    await setTextSize(page, percent);
    await app.open();
    await app.choose(GURO);
    await expect(app.get('rank-row-1')).toContainText('(서울방향)셀프주유소');
    const cutTexts = await app
      .rows()
      .locator('[dir="auto"]')
      .evaluateAll((all) => all.filter((text) => text.scrollWidth > text.clientWidth + 1).length);
    expect(cutTexts).toBe(0);
    expect(await cutPrices(page)).toEqual([]);

    await context.setOffline(true);
    await expect(app.alert('Offline — prices from')).toBeVisible();
    await app.settle();
    expect(await isUncovered(app.get('rank-row-1').getByText(`${won} ₩/L`))).toBe(true);

    await app.tap('fuel-DIESEL');
    await app.settle();
    expect(await isUncovered(app.get('retry'))).toBe(true);
  });
}

for (const [width, height, percent] of [
  [390, 844, 100],
  [320, 568, 100],
  [360, 740, 125],
]) {
  test(`at ${width}×${height} and ${percent}% text, a failure and all its buttons are in view`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height });
    await setTextSize(page, percent);
    await app.openOn(GURO);
    await app.tap('fuel-DIESEL');
    await app.expectTen(GURO, 'DIESEL');
    await context.setOffline(true);
    await app.tap('fuel-PREMIUM');
    await app.settle();
    const message = app.alert('No connection and no saved prices');
    const buttons = ['retry', 'saved-fuel-GASOLINE', 'saved-fuel-DIESEL'].map(app.get);
    for (const part of [message, ...buttons]) await expect(part).toBeInViewport({ ratio: 0.99 });
  });
}

test('"Locate me" stays in reach above a message in large text', async ({ app, page, context }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextSize(page, 200);
  await app.open();
  await app.choose(GURO);
  await expect(app.get('rank-row-1')).toBeVisible();
  await context.setOffline(true);
  await app.tap('fuel-DIESEL');
  await app.settle();
  expect(await isUncovered(app.get('retry'))).toBe(true);
  expect(await isUncovered(app.get('locate'))).toBe(true);
});

test('toasts in large text stay on a small screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setTextSize(page, 200);
  await app.open();
  await app.choose(GURO);
  await app.tap('rank-row-1');
  await app.tap('station-star');
  await app.button('Remove from favourites').click();
  await app.get('station-copy').dispatchEvent('click');
  await expect(app.alert(/address/i)).toBeInViewport({ ratio: 0.99 });
  expect(await isUncovered(app.get('toast-undo'))).toBe(true);
});

test('the stale banner takes no height from the rows', async ({ app, context }) => {
  await app.openOn(GURO);
  await app.settle();
  const before = await app.get('rank-row-3').boundingBox();
  await context.setOffline(true);
  await expect(app.alert('Offline — prices from')).toBeVisible();
  expect(await app.get('rank-row-3').boundingBox()).toEqual(before);
});

test('another fuel starts at rank 1, and another station at its name', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await setTextSize(page, 200);
  await app.openOn(GURO);
  await app.tap('list-toggle');
  await app.settle();
  await app.get('rank-row-10').scrollIntoViewIfNeeded();
  await app.tap('fuel-DIESEL');
  await expect(app.get('rank-row-1')).toBeInViewport();

  await app.tap('rank-row-1');
  await app.settle();
  await app.get('navigate-kakao').scrollIntoViewIfNeeded();
  await expect(app.get('station-star')).not.toBeInViewport();
  await page
    .getByTestId(/^rank-marker-(?!1$)/)
    .first()
    .dispatchEvent('click');
  await expect(app.get('station-star')).toBeInViewport();
});

test('a last favourite restored by Undo lands clear of the tab bar', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.star(1);
  await app.seedFavourites(20);
  await app.tap('tab-favourites');
  await app.get('favourite-F0').hover();
  await page.mouse.wheel(0, 5000);
  await app.tap('delete-F19');
  await app.tap('toast-undo');
  await expect.poll(() => isUncovered(app.get('favourite-F19'))).toBe(true);
});
