import { cheapestIn, chooseGuro, expect, expectTopTen, GURO, priceOf, test } from './fixtures';

test('an area and a starred station survive a restart, with no new call', async ({
  app,
  device,
}) => {
  const third = cheapestIn(device, GURO)[2];
  await chooseGuro(app);
  expectTopTen(app, GURO);
  await app.tap('rank-marker-3');
  expect(app.text('station-sheet')).toContain(third.road);
  await app.tap('station-star', 'station-close');
  expect(app.find('station-sheet')).toBeUndefined();
  expect(device.requests).toHaveLength(2);

  const restarted = await app.restart();
  expectTopTen(restarted, GURO);
  await restarted.tap('tab-favourites');
  expect(restarted.text(`favourite-${third.id}`)).toContain(priceOf(third));
  expect(device.requests).toHaveLength(2);
});

test('"Entire region" ranks all its districts together', async ({ app }) => {
  await app.tap('area-chip', 'region-01', 'entire-region');
  expectTopTen(app, '01');
});

test('pulling the favourites refreshes them, and the spinner stops', async ({ app, device }) => {
  const [cheapest] = cheapestIn(device, GURO);
  await chooseGuro(app);
  await app.tap('rank-row-1', 'station-star', 'station-close', 'tab-favourites');
  cheapest.prices.B027 += 7;

  app.pullToRefresh();
  await app.wait(100);
  expect(app.refreshControl().props.refreshing).toBe(true);
  await app.wait();
  expect(app.refreshControl().props.refreshing).toBe(false);
  expect(app.text(`favourite-${cheapest.id}`)).toContain(priceOf(cheapest));
});

test('saved prices stay offline, and missing ones load when the network returns', async ({
  app,
}) => {
  await chooseGuro(app);
  await app.setOnline(false);
  expect(app.text()).toMatch(/Offline — prices from \d\d:\d\d/);
  expectTopTen(app, GURO);

  await app.tap('area-chip', 'region-10', 'district-1009');
  expect(app.text()).toContain('No connection and no saved prices for this area');
  expect(app.testIDs(/^rank-/)).toEqual([]);

  await app.setOnline(true);
  expect(app.text()).not.toMatch(/Offline|No connection/);
  expectTopTen(app, '1009');
});

test('no call can be answered from a cache, and none carries cookies', async ({ app, device }) => {
  await chooseGuro(app);
  await app.tap('refresh', 'refresh', 'rank-row-1');
  expect(device.requests.map(({ sendsCookies }) => sendsCookies)).toEqual(Array(4).fill(false));
  // A phone's HTTP cache goes by the address.
  expect(new Set(device.requests.map(({ url }) => url.href)).size).toBe(4);
});
