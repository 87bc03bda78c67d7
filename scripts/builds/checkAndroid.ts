import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import locales from '../../config/locales.json';
import { type Checks, FIREBASE_PACKAGES, FONTS, KEYSTORE_PASSWORD, onlyWhen } from './expectations';
import type { Project } from './prebuild';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;

const MAIN = 'android/app/src/main';
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'VIBRATE',
  'WAKE_LOCK',
].join(', ');

/** react-native-maps brings WorkManager from Maven, so its manifest is not in node_modules. */
const WORK_MANAGER_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
];

/** What Gradle would merge from these manifests and WorkManager's. */
async function mergedPermissions(paths: string[]): Promise<string> {
  const manifests = await Promise.all(paths.filter(existsSync).map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const names = new Set([
    ...WORK_MANAGER_PERMISSIONS,
    ...entries.map(({ $ }) => $['android:name']),
  ]);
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
  mentions,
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
  const jvmArguments = read('android/gradle.properties')
    .match(/(?<=^org\.gradle\.jvmargs=).*/gm)
    ?.join();
  const metaData = (name: string): string | undefined =>
    getMainApplicationMetaDataValue(manifest, name) ?? undefined;

  return {
    'the map key, if any, is in the manifest':
      metaData('com.google.android.geo.API_KEY') === settings.GOOGLE_MAPS_ANDROID_KEY,
    [`the permissions are ${PERMISSIONS} (found ${permissions})`]: permissions === PERMISSIONS,
    // Of several assignments, the last one holds.
    'a release is signed with the upload key':
      gradle.match(/^.*\bsigningConfig\b.*$/gm)?.at(-1) ===
      'android.buildTypes.release.signingConfig = android.signingConfigs.release',
    "Gradle reads the keystore's password from the environment, and no file holds it":
      gradle.includes("System.getenv('ANDROID_KEYSTORE_PASSWORD')") &&
      !mentions('android', KEYSTORE_PASSWORD),
    'Gradle has the memory for a release': jvmArguments === '-Xmx4g -XX:MaxMetaspaceSize=1536m',
    "Expo's Tools button is off": metaData('EXDevMenuShowFloatingActionButton') === 'false',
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
