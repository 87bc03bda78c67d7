import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseEnv } from 'node:util';

import { type Platform, PLATFORMS } from './plan';

export type Settings = Record<string, string>;

export const ROOT = resolve(__dirname, '../..');

export const PLACEHOLDER_KEYS = {
  OPINET_API_KEY: 'placeholder-opinet-key',
  GOOGLE_MAPS_ANDROID_KEY: 'placeholder-android-map-key',
  GOOGLE_MAPS_IOS_KEY: 'placeholder-ios-map-key',
  PRIVACY_POLICY_URL: 'https://example.test/privacy',
};

/** Writes stand-ins for Firebase's files, and returns the settings that name them. */
export function placeholderFirebase(folder: string, platforms: readonly Platform[]): Settings {
  const contents = { android: '{}', ios: '<plist version="1.0"><dict/></plist>' };
  return Object.fromEntries(
    platforms.map((platform) => {
      const path = join(folder, `firebase-${platform}`);
      writeFileSync(path, contents[platform]);
      return [`FIREBASE_${platform.toUpperCase()}_FILE`, path];
    }),
  );
}

/** Every key and both Firebase files. Exports with equal settings share Metro's cache. */
export function completeSettings(folder: string): Settings {
  return { ...PLACEHOLDER_KEYS, ...placeholderFirebase(folder, PLATFORMS) };
}

/** The environment without any of the app's settings, so that a developer's own keys stay out. */
export function envWithoutSettings(): NodeJS.ProcessEnv {
  const env = { ...process.env };
  const names = Object.keys(parseEnv(readFileSync(join(ROOT, '.env.example'), 'utf8')));
  for (const name of names) delete env[name];
  return env;
}

export async function inTemporaryFolder<T>(work: (folder: string) => T | Promise<T>): Promise<T> {
  const folder = mkdtempSync(join(tmpdir(), 'gas-prices-'));
  try {
    return await work(folder);
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}

/** An environment in which Expo works offline, with only the given settings. */
export function offlineEnv(settings: Settings): NodeJS.ProcessEnv {
  const offline = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', CI: '1' };
  return { ...envWithoutSettings(), ...offline, ...settings };
}

/** Returns Node's output, or throws with it. */
export function runNode(args: string[], cwd: string, settings: Settings): string {
  const env = offlineEnv(settings);
  return execFileSync(process.execPath, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' });
}

/** Runs the Expo CLI that is installed in `project`. */
export function runExpo(args: string[], project: string, settings: Settings): string {
  return runNode(
    [require.resolve('expo/bin/cli', { paths: [project] }), ...args],
    project,
    settings,
  );
}
