import type { ExpoConfig } from 'expo/config';

import locales from './config/locales.json';
import { version } from './package.json';
import type { BuildSettings } from './src/config/settings';

// Expo compiles this file alone, so it can import JSON and types but no other TypeScript.

/** A setting from the environment. Blank means unset. */
export const setting = (name: string): string | undefined => process.env[name]?.trim() || undefined;

function readIosMapProvider(): BuildSettings['iosMapProvider'] {
  const provider = setting('IOS_MAP_PROVIDER') ?? 'google';
  if (provider === 'google' || provider === 'apple') return provider;
  throw new Error(`IOS_MAP_PROVIDER must be "google" or "apple", not "${provider}".`);
}

/** The stores want a number that grows with each upload: 1.2.3 gives 10203. */
const buildNumber = version.split('.').reduce((sum, part) => sum * 100 + parseInt(part, 10), 0);

export default function appConfig(): ExpoConfig {
  const appId = setting('APP_ID') ?? 'app.gasstationpricemap';
  const androidMapKey = setting('GOOGLE_MAPS_ANDROID_KEY');
  const iosMapKey = setting('GOOGLE_MAPS_IOS_KEY');
  const iosMapProvider = readIosMapProvider();
  const firebase = { android: setting('FIREBASE_ANDROID_FILE'), ios: setting('FIREBASE_IOS_FILE') };

  const extra: BuildSettings = {
    opinetKey: setting('OPINET_API_KEY') ?? '',
    opinetBaseUrl: setting('OPINET_BASE_URL') ?? 'https://www.opinet.co.kr/api',
    hasAndroidMapKey: Boolean(androidMapKey),
    hasIosMapKey: Boolean(iosMapKey),
    iosMapProvider,
    crashReports: { android: Boolean(firebase.android), ios: Boolean(firebase.ios) },
    appId,
    privacyPolicyUrl: setting('PRIVACY_POLICY_URL') ?? '',
  };

  return {
    // Shown under the icon in languages that have no entry in `locales`, so it is the short name.
    name: locales.en.ios.CFBundleDisplayName,
    slug: 'gas-station-price-map',
    scheme: 'gasstationpricemap',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales,
    extra,
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      appleTeamId: setting('APPLE_TEAM_ID'),
      supportsTablet: true,
      googleServicesFile: firebase.ios,
      config: { usesNonExemptEncryption: false },
      // Apple refuses an upload whose libraries could ask for something that has no sentence, even
      // if the app never asks. Firebase and expo-file-system link Photos, and expo-location Motion.
      infoPlist: { NSPhotoLibraryUsageDescription: locales.en.ios.NSPhotoLibraryUsageDescription },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      // Favourites and recent areas show where a driver goes, so they stay out of the cloud.
      allowBackup: false,
      googleServicesFile: firebase.android,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/monochrome-icon.png',
        backgroundColor: '#0B7A8D',
      },
      blockedPermissions: [
        // Expo's template, expo-file-system and NetInfo ask for these; the app uses none of them.
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.ACCESS_WIFI_STATE',
        // From WorkManager, which react-native-maps uses only for tile overlays. Its WAKE_LOCK
        // stays: Google's closed libraries may take one, and would crash without it.
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.FOREGROUND_SERVICE',
      ],
    },
    web: {
      name: 'Gas Station Price Map',
      bundler: 'metro',
      output: 'single',
      favicon: './assets/images/favicon.png',
    },
    // Of two plugins that edit one file, the one listed first edits it last.
    plugins: [
      './config/withAndroidRelease.ts',
      './config/withIosRelease.ts',
      // The floating button would cover the map's zoom buttons.
      ['expo-dev-client', { toolsButton: false }],
      ['expo-router', { sitemap: false }],
      ['expo-localization', { supportedLocales: Object.keys(locales) }],
      [
        'expo-font',
        // Android names a family after its file and iOS after its PostScript name. They agree.
        { fonts: ['Regular', 'SemiBold'].map((face) => `./assets/fonts/Pretendard-${face}.otf`) },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash.png',
          imageWidth: 160,
          backgroundColor: '#FFFFFF',
          dark: { image: './assets/images/splash-dark.png', backgroundColor: '#0D1717' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: locales.en.ios.NSLocationWhenInUseUsageDescription,
          motionUsagePermission: locales.en.ios.NSMotionUsageDescription,
          // The plugin adds each of these unless it is false.
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
        },
      ],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: androidMapKey,
          // The key is also what links Google's iOS SDK.
          iosGoogleMapsApiKey: iosMapProvider === 'google' ? iosMapKey : undefined,
        },
      ],
      [
        'expo-build-properties',
        {
          android: { usesCleartextTraffic: false },
          ios: {
            // Built with Xcode 27, an app without scenes stops at launch on iOS 27.
            enableSceneSupport: true,
            // Firebase's pods need frameworks, and Google Maps needs those to be static.
            ...(firebase.ios && {
              useFrameworks: 'static',
              forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'],
            }),
          },
        },
      ],
      './config/withCrashlytics.ts',
    ],
  };
}
