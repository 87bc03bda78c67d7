import { developmentSteps, PLATFORMS, releaseProblems, releaseSteps, type Step } from './plan';
import { envWithoutSettings, PLACEHOLDER_KEYS, type Settings } from './sandbox';

const COMPLETE = {
  ...PLACEHOLDER_KEYS,
  ANDROID_KEYSTORE_FILE: 'package.json',
  ANDROID_KEYSTORE_PASSWORD: 'two words',
  ANDROID_KEY_ALIAS: 'upload',
  APPLE_TEAM_ID: 'TEAM',
};

function given(settings: Settings): void {
  jest.replaceProperty(process, 'env', { ...envWithoutSettings(), ...settings });
}

const expoArgs = (step?: Step) => step?.args.slice(1).join(' ');

afterEach(() => jest.restoreAllMocks());

describe('release problems', () => {
  test('are none with every key, Firebase or not', () => {
    given(COMPLETE);
    expect([releaseProblems('android'), releaseProblems('ios')]).toEqual([[], []]);
  });

  test("name each blank key, and only this platform's", () => {
    given({ ...COMPLETE, OPINET_API_KEY: '  ', GOOGLE_MAPS_IOS_KEY: '' });
    expect(releaseProblems('android')).toEqual(['OPINET_API_KEY is not set.']);
    expect(releaseProblems('ios')).toEqual([
      'OPINET_API_KEY is not set.',
      'GOOGLE_MAPS_IOS_KEY is not set.',
    ]);
  });

  test("include no Google key for Apple's map", () => {
    given({ ...COMPLETE, GOOGLE_MAPS_IOS_KEY: '', IOS_MAP_PROVIDER: 'apple' });
    expect(releaseProblems('ios')).toEqual([]);
  });

  describe.each(['OPINET_BASE_URL', 'PRIVACY_POLICY_URL'])('include %s', (name) => {
    test.each(['http://example.test/page', 'example.test', '/page', 'https://', 'https:page'])(
      'set to %s',
      (address) => {
        given({ ...COMPLETE, [name]: address });
        expect(releaseProblems('ios')).toEqual([`${name} must be a full https:// address.`]);
      },
    );
  });

  test.each(PLATFORMS)('include a missing privacy policy on %s', (platform) => {
    given({ ...COMPLETE, PRIVACY_POLICY_URL: '' });
    expect(releaseProblems(platform)).toEqual(['PRIVACY_POLICY_URL is not set.']);
  });

  test('include a file that is named but missing', () => {
    given({ ...COMPLETE, FIREBASE_ANDROID_FILE: 'nowhere.json' });
    expect(releaseProblems('android')).toEqual([
      'FIREBASE_ANDROID_FILE names a file that does not exist.',
    ]);
  });
});

test('a development build starts from a clean project and passes options on', () => {
  expect(developmentSteps('ios', ['--device']).map(expoArgs)).toEqual([
    'prebuild --clean --platform ios',
    'run:ios --device',
  ]);
});

test("an Android release puts nothing about the keystore on Gradle's command line", () => {
  given(COMPLETE);
  const [prebuild, gradle] = releaseSteps('android');
  expect(expoArgs(prebuild)).toBe('prebuild --clean --platform android');
  expect(gradle?.args).toEqual([':app:bundleRelease']);
});

test.each(PLATFORMS)('every step of the %s release runs in production mode', (platform) => {
  const modes = releaseSteps(platform).map(({ env }) => env?.NODE_ENV);
  expect(modes).toEqual(['production', 'production']);
});

test('an iOS release is archived in the Release configuration', () => {
  const [, xcode] = releaseSteps('ios');
  expect(xcode?.args.join(' ')).toMatch(/^archive .*-configuration Release/);
});
