import { chooseGuro, expect, expectTopTen, GURO, test } from './fixtures';

test('the map follows a change to dark mode, and keeps its place', async ({ app, device }) => {
  await chooseGuro(app);
  await app.tap('zoom-out');
  const { view, region } = app.map;
  await app.setColourScheme('dark');

  expect(app.map.view.props.userInterfaceStyle).toBe('dark');
  // Android reads the scheme only when it builds the map.
  expect(app.map.view !== view).toBe(device.platform === 'android');
  expect(app.map.region.longitudeDelta).toBeCloseTo(region.longitudeDelta, 4);
  expect(app.map.region.latitude).toBeCloseTo(region.latitude, 4);
  expectTopTen(app, GURO);
});

test.describe('with no map key', () => {
  test.use({ buildSettings: { hasAndroidMapKey: false, hasIosMapKey: false } });
  test.beforeEach(({ app }) => chooseGuro(app));

  test("iOS draws the ten on Apple's map", ({ app, device }) => {
    test.skip(device.platform !== 'ios', 'Android has no other map.');
    expect(app.map.kind).toBe('apple');
    expectTopTen(app, GURO);
  });

  test('Android names the missing setting, and has no zoom buttons', ({ app, device }) => {
    test.skip(device.platform !== 'android', 'iOS has another map.');
    expect(app.text()).toContain('GOOGLE_MAPS_ANDROID_KEY');
    expect(app.testIDs(/^zoom-|^phone-map$/)).toEqual([]);
    expect(app.testIDs(/^rank-row-/)).toHaveLength(10);
  });
});
