// Uses the app at random, with animations on, and checks after each step that it is still usable.
// A long run: STEPS=10000 SEED=7 npm run test:browser -- monkey --workers=6
import { expect, test } from './driver';
import { perform, randomSteps } from './monkeyActions';
import { deadControls, sheetsAtRest, strandedSheets } from './sheetChecks';

const STEPS = Number(process.env.STEPS ?? 200);
const SEED = Number(process.env.SEED ?? 1);
/** Each page starts from a first run, and workers share the pages between them. */
const PAGES = Math.max(2, Math.ceil(STEPS / 250));
const RECOVERY_MS = 8000;

test.use({
  permissions: ['geolocation', 'clipboard-write'],
  geolocation: { latitude: 37.4868, longitude: 126.8575 },
});

for (let pageIndex = 0; pageIndex < PAGES; pageIndex++) {
  const seed = SEED + pageIndex;
  const steps = randomSteps(seed, Math.ceil(STEPS / PAGES));

  test(`the app survives ${steps.length} random steps from seed ${seed}`, async ({ app, page }) => {
    test.setTimeout(30_000 + steps.length * 2000);
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    // Navigation links lead to other apps.
    await page.addInitScript(() => (window.open = () => window));
    await app.open();

    async function faults() {
      await sheetsAtRest(page);
      return [...errors, ...(await strandedSheets(page)), ...(await deadControls(page))];
    }

    const log = [];
    for (const step of steps) {
      log.push(`${log.length + 1}. ${await perform(app, step)}`);
      const message = `The last steps were:\n${log.slice(-8).join('\n')}`;
      await expect.poll(faults, { message, intervals: [30], timeout: RECOVERY_MS }).toEqual([]);
    }
  });
}
