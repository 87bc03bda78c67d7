// The phone that the app runs on in tests. Importing this replaces the native libraries, for that
// test file only. A test sets `phone` before it launches the app.
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState, Dimensions, useColorScheme } from 'react-native';

import { setTimeZone } from './timeZone';

export const SCREEN = { width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const newPhone = () => ({
  language: 'en',
  colourScheme: 'light',
  isOnline: true,
  reduceMotion: false,
  location: { isOn: true, isGranted: true, wasAsked: false, fixMs: 0, position: null, last: null },
});

const newBuild = () => ({
  opinetKey: '',
  opinetBaseUrl: '',
  hasAndroidMapKey: true,
  hasIosMapKey: true,
  iosMapProvider: 'google',
  crashReports: { android: false, ios: false },
  appId: 'test.fuel.app',
  privacyPolicyUrl: '',
});

export const phone = newPhone();
/** What app.config.ts would pass to the app. */
export const build = newBuild();

const listeners = new Map();

function listen(event, listener) {
  listeners.set(listener, event);
  return { remove: () => listeners.delete(listener) };
}

const onSchemeChange = (listener) => listen('scheme', listener).remove;

export function emit(event, value) {
  for (const [listener, wanted] of [...listeners]) if (wanted === event) listener(value);
}

export { storage };
export const clipboard = { setStringAsync: jest.fn(async () => true) };
const toFix = ({ lat, lng }, accuracy = 20) => ({
  coords: { latitude: lat, longitude: lng, accuracy },
});
export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  hasServicesEnabledAsync: jest.fn(async () => phone.location.isOn),
  getForegroundPermissionsAsync: jest.fn(async () => ({
    granted: phone.location.wasAsked && phone.location.isGranted,
  })),
  requestForegroundPermissionsAsync: jest.fn(async () => {
    phone.location.wasAsked = true;
    return { granted: phone.location.isGranted };
  }),
  getLastKnownPositionAsync: jest.fn(async ({ maxAge = Infinity }) => {
    const { last } = phone.location;
    return last && Date.now() - last.at <= maxAge ? toFix(last.position) : null;
  }),
  getCurrentPositionAsync: jest.fn(async () => {
    const { position, fixMs, accuracy } = phone.location;
    await new Promise((resolve) => setTimeout(resolve, fixMs));
    if (!position) throw new Error('Location is unavailable');
    return toFix(position, accuracy);
  }),
};
export const netInfo = {
  configure() {},
  addEventListener(listener) {
    void Promise.resolve({ isConnected: phone.isOnline }).then(listener);
    return listen('network', listener).remove;
  },
};

/** The next write fails. */
export const fillStorage = () => storage.setItem.mockRejectedValueOnce(new Error('Disk full'));

const mockPhone = () => require('./phone');

jest.mock('react-native-maps', () => require('./mapStandIn'));
jest.mock('@gorhom/bottom-sheet', () => require('./sheetStandIn'));
jest.mock('@react-native-async-storage/async-storage', () => mockPhone().storage);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(700),
    measureFirstChildLayout: sized(700),
    measureItemLayout: sized(60),
  };
});
jest.mock('react-native-safe-area-context', () => {
  const { SCREEN, INSETS } = mockPhone();
  const frame = { x: 0, y: 0, ...SCREEN };
  return {
    ...require('react-native-safe-area-context/jest/mock').default,
    useSafeAreaFrame: () => frame,
    useSafeAreaInsets: () => INSETS,
  };
});
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { version: '1.2.3', extra: mockPhone().build };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-localization', () => {
  const getLocales = () => [{ languageCode: mockPhone().phone.language }];
  return { getLocales, useLocales: getLocales };
});
jest.mock('@react-native-community/netinfo', () => mockPhone().netInfo);
jest.mock('expo-location', () => mockPhone().location);
jest.mock('expo-clipboard', () => mockPhone().clipboard);

beforeEach(async () => {
  jest.clearAllMocks();
  Object.assign(phone, newPhone());
  Object.assign(build, newBuild());
  setTimeZone('Asia/Seoul');
  const window = { ...SCREEN, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  useColorScheme.mockImplementation(() =>
    useSyncExternalStore(onSchemeChange, () => phone.colourScheme),
  );
  AppState.addEventListener.mockImplementation(listen);
  AccessibilityInfo.addEventListener.mockImplementation(listen);
  AccessibilityInfo.isReduceMotionEnabled.mockImplementation(async () => phone.reduceMotion);
  await storage.clear();
});
