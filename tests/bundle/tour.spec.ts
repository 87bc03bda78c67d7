import { expect, test } from './fixtures';
import { boxFaults } from './tour/boxFaults';
import { mapFaults } from './tour/mapFaults';
import { PHONES } from './tour/phones';
import { tour } from './tour/route';

/** What shows that a stop reached its state, where the route's own taps do not. */
const SIGNS = {
  'map-moved': 'search-here',
  'station-saving': 'station-saving',
  loading: 'skeleton-row',
  'no-stations': 'show-region',
  merging: 'skeleton-row',
  refused: 'retry',
  'offline-unsaved': 'saved-fuel-GASOLINE',
  'favourite-open': 'station-retry',
  undo: 'toast-undo',
  approximate: 'toast-action',
  crash: 'crash-back',
};

for (const [phone, settings] of PHONES) {
  test.describe(phone, () => {
    test.use({ settings });

    test('on every screen, text is whole and each part has its room', async ({ app: first }) => {
      for await (const { name, app } of tour(first)) {
        if (name in SIGNS) expect.soft(app.testIDs(/./), name).toContain(SIGNS[name]);
        expect.soft([...boxFaults(app), ...mapFaults(app)], name).toEqual([]);
      }
    });
  });
}
