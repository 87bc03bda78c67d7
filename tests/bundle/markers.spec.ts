// What each map has drawn. The runner also fails any test in which a marker lags behind its views.
import { cheapestIn, chooseGuro, DIESEL, expect, expectTopTen, GURO, test } from './fixtures';
import { isMarker } from './runner/view';

const MAPS = {
  googleAndroid: { platform: 'android' },
  googleIos: { platform: 'ios', iosMapProvider: 'google' },
  apple: { platform: 'ios', iosMapProvider: 'apple' },
};

const markersOf = (app) => app.views.all().filter(isMarker);

for (const [kind, { platform: home, ...buildSettings }] of Object.entries(MAPS)) {
  test.describe(kind, () => {
    test.skip(({ platform }) => platform !== home, 'The other platform has this map.');
    test.use({ buildSettings });
    test.beforeEach(async ({ app }) => {
      await chooseGuro(app);
      expect(app.map.kind).toBe(kind);
    });

    test('a quick Gasoline, Diesel, Gasoline leaves the prices of gasoline', async ({ app }) => {
      await app.tap('fuel-DIESEL');
      expectTopTen(app, GURO, DIESEL);
      await app.tap('fuel-GASOLINE');
      for (const pauseMs of [30, 200, 450]) {
        await app.touch('fuel-DIESEL');
        await app.wait(pauseMs);
        await app.tap('fuel-GASOLINE');
        expectTopTen(app, GURO);
      }
    });

    test('a refresh draws new prices on markers that stay where they are', async ({
      app,
      device,
    }) => {
      for (let refresh = 0; refresh < 2; refresh++) {
        for (const { prices } of device.stations) prices.B027 += 11;
        await app.tap('refresh');
        expectTopTen(app, GURO);
      }
    });

    test('a marker opens its station', async ({ app, device }) => {
      await app.tap('rank-marker-3');
      expect(app.text('station-sheet')).toContain(cheapestIn(device, GURO)[2].road);
    });

    if (kind === 'apple') {
      test("the last list's markers leave while the next loads, as the map may show transparent ones", async ({
        app,
      }) => {
        await app.touch('fuel-DIESEL');
        await app.wait(100);
        expect(markersOf(app)).toHaveLength(0);
      });
    }

    if (kind === 'googleIos') {
      test('markers stop redrawing once they are drawn', async ({ app }) => {
        await app.tap('fuel-DIESEL');
        await app.wait();
        const tracking = markersOf(app).map(({ props }) => props.tracksViewChanges);
        expect(new Set(tracking)).toEqual(new Set([false]));
      });

      test('a tapped marker is not rebuilt while Google holds it as selected', async ({ app }) => {
        const { tag } = app.get('rank-marker-3');
        await app.tap('rank-marker-3', 'rank-marker-5');
        expect(app.get('rank-marker-3').tag).toBe(tag);
      });
    }
  });
}
