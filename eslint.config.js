const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer may import only from those after it. */
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/api'],
  ['src/device'],
  ['src/model'],
  ['src/utils', 'src/config', 'src/theme', 'src/i18n'],
];

const upwardImports = LAYERS.slice(1).map((target, above) => ({
  target,
  from: [...LAYERS.slice(0, above + 1).flat(), 'scripts', 'tests'],
}));

const missingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  // React Native's AbortSignal is a polyfill without these.
  { property: 'throwIfAborted' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
].map((banned) => ({ ...banned, message: 'Node has this, but phones do not.' }));

/** NativeWind sees only the `className` of React Native's core components (see src/theme/jsx). */
const ignoredClassNames = [
  'JSXAttribute[name.name=/ClassName$/]',
  'JSXOpeningElement:matches([name.object.name="Animated"], [name.name=/^(BottomSheet|FlashList|GestureHandler)/]) > JSXAttribute[name.name="className"]',
].map((selector) => ({ selector, message: 'These class names would be ignored. Use a style.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'build', 'android', 'ios', '.expo', 'test-results', 'expo-env.d.ts'] },
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{app,src,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...upwardImports,
            { target: 'src/components/ui', from: LAYERS.slice(2, -1).flat() },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-restricted-syntax': ['error', ...ignoredClassNames],
      'no-restricted-properties': ['error', ...missingInHermes],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import icons singly: the barrel adds 2.6 MB.',
            },
          ],
        },
      ],
    },
  },
  {
    // Jest's mock factories are hoisted above imports, so they must require.
    files: ['tests/**/*.{ts,tsx}', '**/*.test.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
