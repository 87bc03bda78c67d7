import axe from 'axe-core';

import { expect, GURO, test } from './driver';
import { cutPrices, smallTargets } from './layoutChecks';

/** Visits every screen, and checks each once it has stopped moving. */
async function onEveryScreen(app, check) {
  const steps = {
    'first run': () => app.open(),
    regions: () => app.tap('area-chip'),
    districts: () => app.tap('region-01'),
    search: () => app.get('area-search').fill('구로'),
    map: async () => {
      await app.tap(`district-${GURO}`);
      await expect(app.rows()).toHaveCount(10);
    },
    station: async () => {
      await app.tap('rank-row-1');
      await app.tap('station-star');
      await expect(app.sheet().getByRole('button', { name: /02-123-4567/ })).toBeVisible();
    },
    'full list': async () => {
      await app.tap('station-close');
      await app.tap('list-toggle');
    },
    offline: () => app.page.context().setOffline(true),
    'nothing saved': () => app.tap('fuel-DIESEL'),
    favourites: () => app.tap('tab-favourites'),
    'undo toast': () => app.page.getByTestId(/^delete-/).click(),
    settings: () => app.tap('tab-settings'),
  };
  for (const [screen, step] of Object.entries(steps)) {
    await step();
    await app.settle();
    expect.soft(await check(), screen).toEqual([]);
  }
}

for (const [locale, colorScheme] of [
  ['en-US', 'light'],
  ['ko-KR', 'dark'],
] as const) {
  test.describe(`${locale}, ${colorScheme}`, () => {
    test.use({ locale, colorScheme });

    test('axe finds no violation, and every target is 44 dp', async ({ app, page }) => {
      await page.addInitScript(axe.source);
      await onEveryScreen(app, async () => [
        ...(await page.evaluate(async () =>
          (await window.axe.run({ elementRef: true })).violations.flatMap(({ id, nodes }) =>
            nodes
              // A station is spoken as a sentence that holds its name, not as its figures in drawn order.
              .filter(
                ({ element }) =>
                  id !== 'label-content-name-mismatch' ||
                  !/^(rank|favourite)-/.test(element.dataset.testid),
              )
              .map(({ html }) => `${id}: ${html}`),
          ),
        )),
        ...(await smallTargets(page)),
      ]);
    });

    for (const textSize of [100, 200]) {
      test(`no price is cut at 320 dp with ${textSize}% text`, async ({ app, page, context }) => {
        await page.setViewportSize({ width: 320, height: 640 });
        const browser = await context.newCDPSession(page);
        await browser.send('Page.setFontSizes', { fontSizes: { standard: 0.16 * textSize } });
        await onEveryScreen(app, () => cutPrices(page));
      });
    }
  });
}

test('the focus goes into each sheet and comes back, and results are announced', async ({
  app,
  page,
}) => {
  await app.openOn(GURO);
  const [first] = app.ten(GURO);
  await expect(page.getByRole('status')).toHaveText(
    `Seoul · Guro-gu, Gasoline: 10 cheapest, from ${first.won} won.`,
  );
  for (const [opener, heading] of [
    ['rank-row-1', first.ownName],
    ['rank-marker-1', first.ownName],
    ['area-chip', 'Choose region'],
  ]) {
    await app.get(opener).press('Enter');
    await expect(page.getByRole('heading', { name: heading })).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.get(opener)).toBeFocused();
  }
});

test('the fuel and the tabs answer to the keyboard', async ({ app }) => {
  await app.openOn(GURO);
  await app.get('fuel-DIESEL').press('Enter');
  await app.expectTen(GURO, 'DIESEL');
  await app.get('tab-settings').press('Enter');
  await expect(app.get('default-fuel-last-used')).toBeChecked();
});
