import Constants from 'expo-constants';

/** What app.config.ts passes to the running app. */
export type BuildSettings = {
  /** Empty when the build has no key. */
  opinetKey: string;
  opinetBaseUrl: string;
  hasAndroidMapKey: boolean;
  hasIosMapKey: boolean;
  iosMapProvider: 'google' | 'apple';
  /** Whether Crashlytics is linked, for each platform. */
  crashReports: { android: boolean; ios: boolean };
  appId: string;
  /** Empty when unset, which the release scripts refuse. */
  privacyPolicyUrl: string;
};

export const settings = Constants.expoConfig?.extra as BuildSettings;
export const appVersion = Constants.expoConfig?.version ?? '';
