import { expect, GURO, HAEUNDAE, test } from './driver';
import { hiddenLabels } from './layoutChecks';

test('1. a district shows its ten, cheapest first, with the camera on them', async ({
  app,
  page,
}) => {
  await app.open();
  await expect(page.getByText('Choose a region, or use your current location.')).toBeVisible();
  expect(app.opinet.calls).toEqual([]);

  await app.choose(GURO);
  await app.expectTen(GURO);
  await expect(app.get('area-chip')).toHaveText('Seoul · Guro-gu');
  await app.settle();
  expect(await hiddenLabels(page)).toEqual([]);
  expect(app.opinet.calls).toHaveLength(1);
});

test('2. switching to diesel reloads the list and the markers', async ({ app }) => {
  await app.openOn(GURO);
  await app.tap('fuel-DIESEL');
  await app.expectTen(GURO, 'DIESEL');
});

test('3. the rank-3 marker opens the details of row 3', async ({ app }) => {
  const { id } = app.ten(GURO)[2];
  app.opinet.stations.find((station) => station.id === id).brand = 'SOL';
  const third = app.ten(GURO)[2];
  await app.openOn(GURO);
  await expect(app.get('rank-row-3')).toHaveAccessibleName(
    // Rank 7 has the same name, so this one keeps its company's.
    `Rank 3, S-OIL, ${third.won} won. 예시석유 ${third.ownName}`,
  );
  await app.tap('rank-marker-3');
  for (const fact of [third.name, 'S-OIL', `${third.won} ₩/L`, third.road]) {
    await expect(app.sheet()).toContainText(fact);
  }
});

test('4. a starred station is listed with price and time, also after a restart', async ({
  app,
  page,
}) => {
  const { id, won } = app.ten(GURO)[1];
  await app.openOn(GURO);
  await app.star(2);
  await app.tap('tab-favourites');
  await expect(app.get(`favourite-${id}`)).toContainText(`${won} ₩/L`);

  await page.reload();
  await expect(app.get(`favourite-${id}`)).toContainText(`${won} ₩/L`);
  await expect(app.get(`favourite-${id}`)).toContainText(/Updated .*\d\d:\d\d/);
});

test('5. a swipe deletes, Undo restores, and deleting again leaves the empty state', async ({
  app,
}) => {
  const row = app.get(`favourite-${app.ten(GURO)[0].id}`);
  const empty = app.alert('No favourites yet — tap the star on any station.');
  const swipe = async () => {
    await app.settle();
    const { x, y, width } = await row.boundingBox();
    await app.drag({ x: x + width - 20, y: y + 30 }, { x: -220, y: 0 });
  };
  await app.openOn(GURO);
  await app.star(1);
  await app.tap('tab-favourites');

  await swipe();
  await expect(empty).toBeVisible();
  await app.button('Undo').click();
  await expect(row).toBeVisible();
  await swipe();
  await expect(empty).toBeVisible();
  await expect(app.sheet()).toHaveCount(0);
});

test('6. a denied permission is explained, and the picker still works', async ({
  app,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open();
  await app.tap('locate');
  await expect(app.alert('Location permission was denied')).toBeVisible();
  await app.button('Choose region').last().click();
  await app.tap('region-01');
  await app.tap(`district-${GURO}`);
  await app.expectTen(GURO);
});

test('7. locating in Busan chooses the district, and the position goes nowhere', async ({
  app,
  context,
  page,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 35.163177, longitude: 129.163634 });
  await app.open();
  await app.tap('locate');
  await expect(app.get('area-chip')).toHaveText('Busan · Haeundae-gu');
  await app.expectTen(HAEUNDAE);
  await expect(app.get('driver-dot')).toBeInViewport();
  await expect(app.get('rank-row-1')).toContainText(/\d\sk?m/);

  const stored = await page.evaluate(() => JSON.stringify({ ...localStorage }));
  expect(stored + app.opinet.calls.join()).not.toMatch(/35\.16317|129\.16363/);
});

test('8. offline, a saved area shows its prices and their time', async ({ app, context, page }) => {
  await page.clock.setFixedTime('2027-01-06T14:05:00+09:00');
  await app.openOn(GURO);
  await app.choose(HAEUNDAE);
  await context.setOffline(true);
  await app.choose(GURO);
  await app.expectTen(GURO);
  await expect(app.alert('Offline — prices from 14:05')).toBeVisible();
});

test('9. offline, a new area says so and offers Retry, then loads by itself', async ({
  app,
  context,
}) => {
  await app.openOn(GURO);
  await context.setOffline(true);
  await app.choose(HAEUNDAE);
  await expect(app.alert('No connection and no saved prices for this area')).toBeVisible();
  await expect(app.button('Retry')).toBeInViewport();
  await expect(app.markers()).toHaveCount(0);

  await context.setOffline(false);
  await app.expectTen(HAEUNDAE);
});

test('10. a price of 0 is left out, and an unknown brand reads "Other"', async ({ app }) => {
  const [free, unknown] = app.opinet.stations.filter(({ district }) => district === GURO);
  Object.assign(free, { name: '공짜주유소', brand: 'ZZZ', prices: { B027: 0 } });
  Object.assign(unknown, { brand: 'ZZZ', prices: { B027: 1500 } });
  await app.openOn(GURO);
  await expect(app.get('rank-row-1')).toContainText('Other');
  await expect(app.rows().filter({ hasText: '공짜' })).toHaveCount(0);
});

for (const [reducedMotion, outcome] of [
  ['reduce', 'jumps'],
  ['no-preference', 'glides'],
] as const) {
  test(`11. with motion set to ${reducedMotion}, the camera ${outcome}`, async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion });
    await app.openOn(HAEUNDAE);
    await app.choose(GURO);
    await app.expectTen(GURO);
    await app.settle();
    await page.evaluate(() => {
      window.places = new Set();
      new MutationObserver(() => {
        const marker = document.querySelector('[data-testid="rank-marker-1"]');
        window.places.add(JSON.stringify(marker.getBoundingClientRect()));
      }).observe(document.querySelector('[data-testid="marker-layer"]'), {
        subtree: true,
        attributes: true,
      });
    });

    await app.choose(HAEUNDAE);
    await app.expectTen(HAEUNDAE);
    await app.settle();
    expect((await page.evaluate(() => window.places.size)) > 1 ? 'glides' : 'jumps').toBe(outcome);
  });
}

test('12. the 51st star says "Favourites full", and the count stays 50', async ({ app, page }) => {
  await app.openOn(GURO);
  await app.star(1);
  await app.seedFavourites(50);

  await app.tap('rank-row-2');
  await app.tap('station-star');
  await expect(app.alert('Favourites full')).toBeVisible();
  await app.tap('station-close');
  await app.tap('tab-favourites');
  await expect(page.getByText('50 of 50')).toBeVisible();
});
