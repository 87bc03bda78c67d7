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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,scripts,tests}/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dist/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['<rootDir>/tests/support/seed.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '\\.css$': '<rootDir>/tests/support/empty.ts',
  },
});

// A cold run compiles React Native inside the first test of each file.
module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 120_000 };
