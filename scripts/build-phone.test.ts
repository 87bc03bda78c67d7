import { spawnSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { envWithoutSettings, inTemporaryFolder, ROOT, type Settings } from './builds/sandbox';

/** Runs the command in a folder that holds only the given files. */
function buildPhone(args: string[], files: Record<string, string> = {}, settings: Settings = {}) {
  return inTemporaryFolder((cwd) => {
    for (const [name, text] of Object.entries(files)) writeFileSync(join(cwd, name), text);
    const { status, stderr } = spawnSync(
      join(ROOT, 'node_modules/.bin/tsx'),
      [join(__dirname, 'build-phone.ts'), ...args],
      { cwd, env: { ...envWithoutSettings(), EXPO_NO_DOTENV: '0', ...settings }, encoding: 'utf8' },
    );
    const named = [...stderr.matchAll(/^ {2}- (\w+)/gm)].map(([, name]) => name);
    return { status, stderr, named, made: readdirSync(cwd).filter((name) => !(name in files)) };
  });
}

test('a release with nothing set names every missing key and makes nothing', async () => {
  expect(await buildPhone(['release', 'android'])).toMatchObject({
    status: 1,
    made: [],
    named: [
      'OPINET_API_KEY',
      'PRIVACY_POLICY_URL',
      'GOOGLE_MAPS_ANDROID_KEY',
      'ANDROID_KEYSTORE_FILE',
      'ANDROID_KEYSTORE_PASSWORD',
      'ANDROID_KEY_ALIAS',
    ],
  });
});

test('a release reads the production .env files, and the environment wins over them', async () => {
  const files = {
    '.env': 'OPINET_API_KEY="secret-value"\nOPINET_BASE_URL=https://prices.example.test',
    '.env.production': 'GOOGLE_MAPS_IOS_KEY=secret-value\nPRIVACY_POLICY_URL=https://example.test',
    '.env.development': 'APPLE_TEAM_ID=TEAM',
  };
  const { named, stderr } = await buildPhone(['release', 'ios'], files, {
    OPINET_BASE_URL: '/api',
  });
  expect(named).toEqual(['APPLE_TEAM_ID', 'OPINET_BASE_URL']);
  expect(stderr).not.toContain('secret-value');
});

test('an unknown platform gets the usage line', async () => {
  const { status, stderr } = await buildPhone(['release', 'web']);
  expect([status, stderr]).toEqual([1, expect.stringContaining('Usage:')]);
});
