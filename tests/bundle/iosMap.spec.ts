import { cheapestIn, chooseGuro, expect, expectTopTen, GURO, test } from './fixtures';
import { App } from './runner/app';
import { isMarker } from './runner/view';

test.skip(({ platform }) => platform !== 'ios', 'Only iOS has two maps.');

const markersOf = (app) => app.views.all().filter(isMarker);

test("Google's markers stop redrawing once they are drawn", async ({ app }) => {
  await chooseGuro(app);
  await app.tap('fuel-DIESEL');
  await app.wait();
  const tracking = markersOf(app).map(({ props }) => props.tracksViewChanges);
  expect(new Set(tracking)).toEqual(new Set([false]));
});

test('a tapped marker is not rebuilt while Google holds it as selected', async ({ app }) => {
  await chooseGuro(app);
  const { tag } = app.get('rank-marker-3');
  await app.tap('rank-marker-3', 'rank-marker-5');
  expect(app.get('rank-marker-3').tag).toBe(tag);
});

test('the Apple map shows the ten and opens one', async ({ bundle, device }) => {
  const extra = { ...bundle.appConfig.extra, iosMapProvider: 'apple' };
  const appConfig = { ...bundle.appConfig, extra };
  const app = await new App({ ...bundle, appConfig }, device).launch();
  await chooseGuro(app);
  expect(app.get('phone-map').name).toBe('RNMapsMapView');
  expectTopTen(app, GURO);
  await app.tap('rank-marker-3');
  expect(app.text('station-sheet')).toContain(cheapestIn(device, GURO)[2].road);
});
