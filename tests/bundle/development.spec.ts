// React and the libraries give most of their warnings only in a development bundle.
import { centreOf } from '@/model/areas/places';

import { PLATFORMS } from '../../scripts/builds/plan';
import { chooseGuro, expect, GURO, test } from './fixtures';
import { App } from './runner/app';
import { appConfigFor, buildBundles, bundleFolder, isBuilt, readBundle } from './runner/bundles';

const FOLDER = bundleFolder('development');
const BUILD_MS = 10 * 60_000;

test.beforeAll(async () => {
  test.setTimeout(BUILD_MS);
  if (process.env.REUSE_BUILDS && isBuilt(FOLDER)) return;
  await buildBundles(FOLDER, { platforms: PLATFORMS, exportOptions: ['--dev', '--no-minify'] });
});

async function walk(app) {
  app.device.location.isGranted = false;
  await app.tap('locate', 'toast-action');
  await app.type('area-search', '해운대');
  await app.tap('district-1009');
  await chooseGuro(app);
  await app.tap('fuel-DIESEL', 'fuel-GASOLINE', 'refresh');
  const { lat, lng } = centreOf(GURO);
  Object.assign(app.device.location, {
    isGranted: true,
    fix: { latitude: lat, longitude: lng, accuracy: 20 },
  });
  await app.tap('locate');

  await app.tap('rank-row-1', 'station-star', 'station-copy', 'station-navigate');
  await app.drag('station-close', { y: 300 });
  await app.flick('rank-row-1', { y: -200 });
  await app.scrollAndTap('rank-row-10', 'station-star', 'station-close', 'list-toggle');
  if (app.screen.map) {
    await app.tap('rank-marker-2', 'station-close', 'zoom-in');
    await app.drag('phone-map', { x: 120 });
  }

  await app.tap('tab-favourites', 'refresh-favourites');
  await app.flick(app.testIDs(/^favourite-/)[0], { x: -170 });
  await app.tap(app.testIDs(/^delete-/).at(-1), 'toast-undo', 'tab-settings');
  await app.scrollAndTap('default-fuel-DIESEL', 'tab-map');
  await app.setColourScheme('dark');
  await app.setOnline(false);
  await app.tap('fuel-PREMIUM');
  await app.setOnline(true);
  const restarted = await app.restart();
  expect(restarted.find('rank-row-1')).toBeDefined();
}

for (const platform of PLATFORMS) {
  test.describe(platform, () => {
    test.use({ platform });

    test('with keys, a walk through the app gives no warning', async ({ device }) => {
      await walk(await new App(readBundle(FOLDER, platform), device).launch());
      expect(device.requests).not.toEqual([]);
    });

    test('without keys, it shows samples and gives no warning', async ({ device }) => {
      // A phone reads the settings from the app config, so the same code serves.
      const bundle = { ...readBundle(FOLDER, platform), appConfig: appConfigFor({}) };
      await walk(await new App(bundle, device).launch());
      expect(device.requests).toEqual([]);
    });
  });
}
