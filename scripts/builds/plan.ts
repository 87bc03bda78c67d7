import { existsSync } from 'node:fs';

import appConfig, { setting } from '../../app.config';
import type { BuildSettings } from '../../src/config/settings';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];
export type Step = { command: string; args: string[]; cwd?: string; env?: Record<string, string> };

/** Prebuild derives this from the app's name. The build checks fail if the two differ. */
export const XCODE_PROJECT = 'GasPrices';

/** Tells the config plugins, and Expo's tools inside Gradle and Xcode, that this is a release. */
export const RELEASE_ENV = { NODE_ENV: 'production' };

const URL_SETTINGS = ['OPINET_BASE_URL', 'PRIVACY_POLICY_URL'];
const FILE_SETTINGS = {
  android: ['FIREBASE_ANDROID_FILE', 'ANDROID_KEYSTORE_FILE'],
  ios: ['FIREBASE_IOS_FILE'],
};

function requiredSettings(platform: Platform, { iosMapProvider }: BuildSettings): string[] {
  const common = ['OPINET_API_KEY', 'PRIVACY_POLICY_URL'];
  if (platform === 'ios') {
    const mapKey = iosMapProvider === 'google' ? ['GOOGLE_MAPS_IOS_KEY'] : [];
    return [...common, ...mapKey, 'APPLE_TEAM_ID'];
  }
  return [
    ...common,
    'GOOGLE_MAPS_ANDROID_KEY',
    'ANDROID_KEYSTORE_FILE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
  ];
}

const isHttps = (url: string): boolean => /^https:\/\//i.test(url) && URL.canParse(url);

/** Those of the settings that are set, but to a bad value. */
function invalid(names: string[], isValid: (value: string) => boolean): string[] {
  return names.filter((name) => {
    const value = setting(name);
    return value && !isValid(value);
  });
}

/** Everything that stands in the way of a release, one sentence each. */
export function releaseProblems(platform: Platform): string[] {
  const settings = appConfig().extra as BuildSettings;
  const missing = requiredSettings(platform, settings).filter((name) => !setting(name));
  const notFound = invalid(FILE_SETTINGS[platform], existsSync);
  const insecure = invalid(URL_SETTINGS, isHttps);
  return [
    ...missing.map((name) => `${name} is not set.`),
    ...notFound.map((name) => `${name} names a file that does not exist.`),
    ...insecure.map((name) => `${name} must be a full https:// address.`),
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

/** Gradle reads the upload key from the environment: see config/withAndroidRelease.ts. */
const GRADLE_BUNDLE: Step = { command: './gradlew', args: [':app:bundleRelease'], cwd: 'android' };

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
  const steps = [prebuild(platform), platform === 'android' ? GRADLE_BUNDLE : xcodeArchive()];
  return steps.map((step) => ({ ...step, env: RELEASE_ENV }));
}
