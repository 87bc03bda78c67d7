import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import locales from '../../config/locales.json';
import { type Checks, FIREBASE_PACKAGES, FONTS, onlyWhen } from './expectations';
import type { Project } from './prebuild';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;

const MAIN = 'android/app/src/main';
const USED_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'VIBRATE',
].join(', ');

/** What Gradle would merge from these manifests. Maven dependencies' own cannot be read here. */
async function mergedPermissions(paths: string[]): Promise<string> {
  const manifests = await Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') names.delete($['android:name']);
  return [...names]
    .map((name) => name.replace('android.permission.', ''))
    .sort()
    .join(', ');
}

export async function checkAndroid({
  settings,
  path,
  has,
  read,
  libraries,
}: Project): Promise<Checks> {
  const manifestPath = path(`${MAIN}/AndroidManifest.xml`);
  const manifest = await readAndroidManifestAsync(manifestPath);
  const application = getMainApplicationOrThrow(manifest).$;
  const linked = libraries('android');
  const permissions = await mergedPermissions([
    manifestPath,
    ...[...linked.values()].map((folder) => join(folder, 'android/src/main/AndroidManifest.xml')),
  ]);
  const gradle = read('android/app/build.gradle');

  return {
    'the map key is in the manifest':
      getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY') ===
      settings.GOOGLE_MAPS_ANDROID_KEY,
    [`the permissions are ${USED_PERMISSIONS} (found ${permissions})`]:
      permissions === USED_PERMISSIONS,
    'a release allows no cleartext traffic':
      application['android:usesCleartextTraffic'] === 'false' &&
      !application['android:networkSecurityConfig'] &&
      !has('android/app/src/release/AndroidManifest.xml'),
    'nothing is backed up to the cloud': application['android:allowBackup'] === 'false',
    'the fonts are included': FONTS.every((font) => has(`${MAIN}/assets/fonts/${font}`)),
    'the name is localised': Object.entries(locales).every(([language, { android }]) =>
      read(`${MAIN}/res/values-b+${language}/strings.xml`).includes(android.app_name),
    ),
    'Firebase is linked only when its file is given': onlyWhen(
      'FIREBASE_ANDROID_FILE' in settings,
      [
        ...FIREBASE_PACKAGES.map((name) => linked.has(name)),
        has('android/app/google-services.json'),
        gradle.includes('com.google.gms.google-services'),
        gradle.includes('com.google.firebase.crashlytics'),
      ],
    ),
  };
}
