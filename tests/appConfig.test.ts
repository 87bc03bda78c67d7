import appConfig from '../app.config';
import locales from '../config/locales.json';
import { envWithoutSettings, PLACEHOLDER_KEYS, type Settings } from '../scripts/builds/sandbox';
import korean from '../src/i18n/locales/ko.json';

function configWith(settings: Settings) {
  jest.replaceProperty(process, 'env', { ...envWithoutSettings(), ...settings });
  return appConfig();
}

afterEach(() => jest.restoreAllMocks());

test('blank settings are unset', () => {
  const blank = { OPINET_API_KEY: ' ', OPINET_BASE_URL: '', APP_ID: '\n', FIREBASE_IOS_FILE: ' ' };
  expect(configWith(blank).extra).toEqual({
    opinetKey: '',
    opinetBaseUrl: 'https://www.opinet.co.kr/api',
    hasAndroidMapKey: false,
    hasIosMapKey: false,
    iosMapProvider: 'google',
    crashReports: { android: false, ios: false },
    appId: 'app.gasstationpricemap',
    privacyPolicyUrl: '',
  });
});

test('settings are trimmed, and the map keys stay out of what the app reads', () => {
  const config = configWith({
    ...PLACEHOLDER_KEYS,
    OPINET_API_KEY: ' key\n',
    OPINET_BASE_URL: ' /api ',
    IOS_MAP_PROVIDER: 'apple ',
    FIREBASE_ANDROID_FILE: './google-services.json',
    APP_ID: 'kr.example.fuel',
  });
  expect(config).toMatchObject({
    android: { package: 'kr.example.fuel' },
    ios: { bundleIdentifier: 'kr.example.fuel' },
  });
  expect(config.extra).toEqual({
    opinetKey: 'key',
    opinetBaseUrl: '/api',
    hasAndroidMapKey: true,
    hasIosMapKey: true,
    iosMapProvider: 'apple',
    crashReports: { android: true, ios: false },
    appId: 'kr.example.fuel',
    privacyPolicyUrl: PLACEHOLDER_KEYS.PRIVACY_POLICY_URL,
  });
});

test('an unknown iOS map provider is refused by name', () => {
  expect(() => configWith({ IOS_MAP_PROVIDER: 'naver' })).toThrow(/IOS_MAP_PROVIDER.*"naver"/);
});

test('the app has one Korean name, on both home screens and inside', () => {
  const { android, ios } = locales.ko;
  expect([android.app_name, ios.CFBundleDisplayName]).toEqual([korean.appName, korean.appName]);
});
