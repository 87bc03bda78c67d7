import { centreOf } from '@/model/areas/places';

import { expect, expectTopTen, test } from './fixtures';

const HAEUNDAE = '1009';
const { lat, lng } = centreOf(HAEUNDAE);
const fixInHaeundae = (accuracy) => ({ latitude: lat, longitude: lng, accuracy });
const DISTANCE = /\d\s?k?m\b/;

test('a fix chooses its district, shows distances and is never sent or stored', async ({
  app,
  device,
}) => {
  device.location.fix = fixInHaeundae(20);
  await app.tap('locate');
  expect(app.text('area-chip')).toContain('Haeundae');
  expectTopTen(app, HAEUNDAE);
  expect(app.text('rank-row-1')).toMatch(DISTANCE);
  const sentOrStored = [...device.requests.map(({ url }) => url), ...device.storage.values()];
  expect(sentOrStored.join()).not.toMatch(new RegExp(`${lat}\\b.*${lng}\\b`));
});

test('a rough fix chooses its district, says so and shows no distances', async ({
  app,
  device,
}) => {
  device.location.fix = fixInHaeundae(2000);
  await app.tap('locate');
  expectTopTen(app, HAEUNDAE);
  expect(app.text()).toMatch(/approximate/i);
  expect(app.text('rank-row-1')).not.toMatch(DISTANCE);
  await expectPickerOffered(app);
});

test('a denied permission is explained', async ({ app, device }) => {
  device.location.isGranted = false;
  await app.tap('locate');
  expect(app.text()).toMatch(/permission was denied/i);
  await expectPickerOffered(app);
});

test('location being off is explained', async ({ app, device }) => {
  device.location.isOn = false;
  await app.tap('locate');
  expect(app.text()).toMatch(/turned off/i);
  await expectPickerOffered(app);
});

test('the app gives up on a fix after 15 s', async ({ app }) => {
  await app.touch('locate');
  await app.wait(14_900);
  expect(app.text()).not.toMatch(/couldn't find your position/i);
  await app.wait(200);
  expect(app.text()).toMatch(/couldn't find your position/i);
  await expectPickerOffered(app);
});

async function expectPickerOffered(app) {
  expect(app.text('toast-action')).toBe('Choose region');
  await app.tap('toast-action');
  expect(app.find('region-01')).toBeDefined();
}
