/** Pure logic, which runs once in plain Node. Every other test runs as both phones. */
const LOGIC_TESTS = [
  '/src/(model|api|store|utils|theme)/.*\\.test\\.ts$',
  '/(scripts|tests/faults)/.*\\.test\\.ts$',
  '/tests/[^/]*\\.test\\.ts$',
];

const UNCOMPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'nativewind',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // Looking up a global is slow in Jest's sandbox, and the geometry tests do it millions of times.
  sandboxInjectedGlobals: ['Math'],
};

const logic = {
  ...shared,
  displayName: 'logic',
  testRegex: LOGIC_TESTS,
  globals: { __DEV__: true },
  // Compiled as for a phone, so that the tests run the code that ships.
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  transformIgnorePatterns: ['/node_modules/(?!p-limit|yocto-queue|expo/virtual)'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,tests}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: LOGIC_TESTS,
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    // As Metro does. Reanimated's Babel plugin misses worklets in the compiled copy.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '\\.css$': '<rootDir>/tests/support/empty.ts',
  },
});

module.exports = {
  projects: [logic, phone('ios'), phone('android')],
  // A cold run compiles React Native inside the first test of each file.
  testTimeout: 120_000,
};
