// Runs Firebase's and React Native's real JavaScript as a release build would. Only the native
// modules and Hermes's rejection tracker are stand-ins.
import axios, { AxiosError } from 'axios';

type Handler = (error: unknown, isFatal?: boolean) => void;

const PRIVATE = {
  key: 'F000TESTKEY',
  host: 'prices.example.test',
  area: 'area=0113',
  stationId: 'A0001234',
  station: '개봉주유소',
  lat: '37.49791',
  lng: '127.02761',
};

async function failedRequest(): Promise<unknown> {
  const url = `https://${PRIVATE.host}/api/lowTop10.do?code=${PRIVATE.key}&${PRIVATE.area}`;
  const details = `${url}\n    at ${Object.values(PRIVATE).join(' ')}`;
  return axios
    .get(url, {
      params: PRIVATE,
      adapter: (config) =>
        Promise.reject(AxiosError.from(new Error(details), 'ERR_NETWORK', config)),
    })
    .catch((error: unknown) => error);
}

const settle = (ms = 20) => new Promise((resolve) => setTimeout(resolve, ms));

function launch({ linked = true, development = false } = {}) {
  jest.resetModules();
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', development);
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const { Platform, TurboModuleRegistry } = require('react-native');
  const onlyThisPlatform = { android: !linked, ios: !linked, [Platform.OS]: linked };
  jest.doMock('@/config/settings', () => ({ settings: { crashReports: onlyThisPlatform } }));

  const crashlytics = {
    getConstants: () => ({
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
    }),
    logPromise: jest.fn(),
    setAttribute: jest.fn(),
    recordErrorPromise: jest.fn(),
  };
  const firebaseModules: Record<string, object> = {
    NativeRNFBTurboCrashlytics: crashlytics,
    NativeRNFBTurboUtils: {},
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      FIREBASE_RAW_JSON: '{}',
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
  };
  const getModule = TurboModuleRegistry.get;
  const nativeLookups = jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation((name) => firebaseModules[String(name)] ?? getModule(name));

  const nativeCrash = jest.fn();
  jest.doMock('react-native/Libraries/Core/NativeExceptionsManager', () => ({
    __esModule: true,
    default: { reportException: nativeCrash },
  }));
  const trackRejections = jest.fn();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker: trackRejections } });
  const reactNativeHandler: Handler = require('react-native/Libraries/Core/ExceptionsManager')
    .default.handleException;
  ErrorUtils.setGlobalHandler(reactNativeHandler);

  return {
    ...(require('./crashReports') as typeof import('./crashReports')),
    crashlytics,
    nativeCrash,
    reactNativeHandler,
    rejectUnhandled: (reason: unknown) => trackRejections.mock.calls[0][0].onUnhandled(1, reason),
    loadedFirebase: () => nativeLookups.mock.calls.some(([name]) => String(name).includes('RNFB')),
    /** The private values that reached a native module. */
    leaks: () => {
      const { logPromise, setAttribute, recordErrorPromise } = crashlytics;
      const receivers = [logPromise, setAttribute, recordErrorPromise, nativeCrash];
      const sent = JSON.stringify(receivers.map((receiver) => receiver.mock.calls));
      return Object.values(PRIVATE).filter((value) => sent.includes(value));
    },
  };
}

type App = ReturnType<typeof launch>;

const throwUncaught: Handler = (error, isFatal) => ErrorUtils.getGlobalHandler()(error, isFatal);
const throwInRender = (error: unknown) =>
  require('react-native/src/private/renderer/errorhandling/ErrorHandlers').onUncaughtError(error, {
    componentStack: '\n    at RankRow',
  });
async function rejectPolyfill(error: unknown) {
  require('promise/setimmediate/es6-extensions').reject(error);
  // The polyfill's tracker waits two seconds before it reports.
  await settle(2100);
}

const PATHS: [
  string,
  (app: App, error: unknown) => unknown,
  { records: number; crashes: boolean },
][] = [
  ['the error screen', (app, error) => app.reportError(error), { records: 1, crashes: false }],
  ['a fatal error', (_, error) => throwUncaught(error, true), { records: 1, crashes: true }],
  ['a non-fatal error', (_, error) => throwUncaught(error, false), { records: 1, crashes: false }],
  ['an uncaught render error', (_, error) => throwInRender(error), { records: 0, crashes: true }],
  [
    'an unhandled rejection',
    (app, error) => app.rejectUnhandled(error),
    { records: 1, crashes: false },
  ],
];

afterEach(() => jest.restoreAllMocks());

describe.each(PATHS)('%s', (_path, fail, { records, crashes }) => {
  test('sends the type and frames of an axios error, and nothing private', async () => {
    const error = await failedRequest();
    const app = launch();
    app.startCrashReports();
    fail(app, error);
    await settle();

    expect(app.leaks()).toEqual([]);
    const recorded = app.crashlytics.recordErrorPromise.mock.calls.map(([report]) => report);
    const fatal = app.nativeCrash.mock.calls.map(([report]) => report).filter((r) => r.isFatal);
    expect([recorded.length, fatal.length]).toEqual([records, Number(crashes)]);
    for (const report of [...recorded, ...fatal]) {
      expect(report.message).toMatch(/^(Axios)?Error$/);
      expect(JSON.stringify(report.frames ?? report.stack)).toContain('crashReports.test.ts');
    }
  });

  test('sends nothing private from a thrown string', async () => {
    const app = launch();
    app.startCrashReports();
    fail(app, Object.values(PRIVATE).join(' '));
    await settle();
    expect(app.leaks()).toEqual([]);
  });
});

test("Firebase's own rejection tracker sends nothing", async () => {
  const error = await failedRequest();
  const app = launch();
  app.startCrashReports();
  await rejectPolyfill(error);
  expect(app.leaks()).toEqual([]);
});

test.each([
  ['a fatal error', (error: unknown) => throwUncaught(error, true)],
  ['an uncaught render error', throwInRender],
  ['a rejected polyfill promise', rejectPolyfill],
])('control: Firebase alone leaks everything from %s', async (_path, fail) => {
  const error = await failedRequest();
  const app = launch();
  require('@react-native-firebase/crashlytics').getCrashlytics();
  await fail(error);
  await settle();
  expect(app.leaks()).toEqual(Object.values(PRIVATE));
});

test('a non-fatal error is not counted as a crash, nor recorded twice after a second start', async () => {
  const app = launch();
  app.startCrashReports();
  app.startCrashReports();
  throwUncaught(new RangeError('x'), false);
  await settle();
  expect(app.crashlytics.setAttribute).not.toHaveBeenCalled();
  expect(app.crashlytics.recordErrorPromise.mock.calls).toMatchObject([
    [{ message: 'RangeError' }],
  ]);
});

test.each([
  ['without a Firebase file for this platform', { linked: false }],
  ['in development', { development: true }],
])('Firebase is not loaded %s', (_when, build) => {
  const app = launch(build);
  app.startCrashReports();
  app.reportError(new Error('x'));
  expect(app.loadedFirebase()).toBe(false);
  expect(ErrorUtils.getGlobalHandler()).toBe(app.reactNativeHandler);
});
