import appConfig from '../app.config';
import { envWithoutSettings, PLACEHOLDER_KEYS, type Settings } from '../scripts/builds/sandbox';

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
  });
});

test('an unknown iOS map provider is refused by name', () => {
  expect(() => configWith({ IOS_MAP_PROVIDER: 'naver' })).toThrow(/IOS_MAP_PROVIDER.*"naver"/);
});
