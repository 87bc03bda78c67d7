import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { expoStep } from '../../scripts/builds/plan';
import { offlineEnv, ROOT } from '../../scripts/builds/sandbox';
import { startOpinetServer, TEST_KEY } from '../support/opinetServer';
import { expect, GURO, test } from './driver';

test.describe('with no key', () => {
  test.use({ build: 'keyless' });

  test('samples are marked, call nobody, and are stored apart', async ({ app, page }) => {
    await app.open();
    await app.choose(GURO);
    await expect(app.markers()).toHaveCount(10);
    await app.star(1);
    await expect(page.getByText('Sample data — not real stations or prices')).toBeInViewport();
    expect(app.opinet.calls).toEqual([]);
    expect(await page.evaluate(() => Object.keys(localStorage).sort())).toEqual([
      expect.stringMatching('^sample/detail/3/'),
      'sample/favourites/3',
      `sample/list/3/${GURO}|GASOLINE`,
      'sample/prefs/2',
    ]);
  });
});

async function freePort() {
  const { origin, close } = await startOpinetServer();
  await close();
  return new URL(origin).port;
}

test('the development server forwards calls to a host that sends no CORS header', async ({
  app,
  page,
}) => {
  test.setTimeout(600_000);
  const port = await freePort();
  const { args } = expoStep('start', '--web', '--localhost', '--port', port);
  const settings = { OPINET_API_KEY: TEST_KEY, OPINET_BASE_URL: app.opinet.baseUrl };
  const env = offlineEnv({ ...settings, BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' });
  const server = spawn(process.execPath, args, { cwd: ROOT, env, stdio: 'ignore' });
  const exited = once(server, 'exit');
  try {
    await expect(() => page.goto(`http://localhost:${port}`, { timeout: 0 })).toPass();
    await app.choose(GURO);
    await app.expectTen(GURO);
  } finally {
    await page.close();
    server.kill();
    await exited;
  }
});
