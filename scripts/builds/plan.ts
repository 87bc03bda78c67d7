import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import appConfig, { setting } from '../../app.config';
import type { BuildSettings } from '../../src/config/settings';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];
export type Step = { command: string; args: string[]; cwd?: string };

/** Prebuild derives this from the app's name. The build checks fail if the two differ. */
export const XCODE_PROJECT = 'GasPrices';

const FILE_SETTINGS = {
  android: ['FIREBASE_ANDROID_FILE', 'ANDROID_KEYSTORE_FILE'],
  ios: ['FIREBASE_IOS_FILE'],
};

function requiredSettings(platform: Platform, { iosMapProvider }: BuildSettings): string[] {
  if (platform === 'ios') {
    const mapKey = iosMapProvider === 'google' ? ['GOOGLE_MAPS_IOS_KEY'] : [];
    return ['OPINET_API_KEY', ...mapKey, 'APPLE_TEAM_ID'];
  }
  // Without a keystore, Expo's project would sign the release with its public debug key.
  return [
    'OPINET_API_KEY',
    'GOOGLE_MAPS_ANDROID_KEY',
    'ANDROID_KEYSTORE_FILE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
  ];
}

/** Everything that stands in the way of a release, one sentence each. */
export function releaseProblems(platform: Platform): string[] {
  const settings = appConfig().extra as BuildSettings;
  const missing = requiredSettings(platform, settings).filter((name) => !setting(name));
  const notFound = FILE_SETTINGS[platform].filter((name) => {
    const path = setting(name);
    return path && !existsSync(path);
  });
  const secure =
    /^https:\/\//i.test(settings.opinetBaseUrl) && URL.canParse(settings.opinetBaseUrl);
  return [
    ...missing.map((name) => `${name} is not set.`),
    ...notFound.map((name) => `${name} names a file that does not exist.`),
    ...(secure ? [] : ['OPINET_BASE_URL must be a full https:// address.']),
  ];
}

export function expoStep(...args: string[]): Step {
  return { command: process.execPath, args: [require.resolve('expo/bin/cli'), ...args] };
}

/** Always clean: a plugin does not undo its changes when its setting is removed. */
const prebuild = (platform: Platform): Step =>
  expoStep('prebuild', '--clean', '--platform', platform);

export function developmentSteps(platform: Platform, runOptions: string[]): Step[] {
  return [prebuild(platform), expoStep(`run:${platform}`, ...runOptions)];
}

function gradleBundle(): Step {
  const signing = {
    'store.file': resolve(setting('ANDROID_KEYSTORE_FILE') ?? ''),
    'store.password': setting('ANDROID_KEYSTORE_PASSWORD'),
    'key.alias': setting('ANDROID_KEY_ALIAS'),
    // A PKCS12 keystore, keytool's default, has one password for the store and its keys.
    'key.password': setting('ANDROID_KEYSTORE_PASSWORD'),
  };
  const properties = Object.entries(signing).map(
    ([name, value]) => `-Pandroid.injected.signing.${name}=${value}`,
  );
  return { command: './gradlew', args: [':app:bundleRelease', ...properties], cwd: 'android' };
}

function xcodeArchive(): Step {
  const options = {
    '-workspace': `ios/${XCODE_PROJECT}.xcworkspace`,
    '-scheme': XCODE_PROJECT,
    '-configuration': 'Release',
    '-destination': 'generic/platform=iOS',
    '-archivePath': `build/${XCODE_PROJECT}.xcarchive`,
  };
  return {
    command: 'xcodebuild',
    args: ['archive', '-allowProvisioningUpdates', ...Object.entries(options).flat()],
  };
}

export function releaseSteps(platform: Platform): Step[] {
  return [prebuild(platform), platform === 'android' ? gradleBundle() : xcodeArchive()];
}
