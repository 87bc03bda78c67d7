import { settings } from '@/config/settings';

import { configuredSource } from './configuredSource';
import { createOpinetClient } from './opinet/client';

jest.mock('@/config/settings', () => ({ settings: {} }));
jest.mock('./opinet/client', () => ({ createOpinetClient: jest.fn() }));

function configured(isDevelopment, opinetKey) {
  Object.assign(settings, { opinetKey, opinetBaseUrl: 'https://prices.example.test' });
  jest.replaceProperty(globalThis, '__DEV__', isDevelopment);
  return configuredSource();
}

afterEach(() => jest.restoreAllMocks());

test('a phone release with no key has no source, and never samples', () => {
  expect(configured(false, '')).toBeNull();
});

test('a development build with no key runs on samples, and says so', async () => {
  const { source, isSample } = configured(true, '');
  expect(isSample).toBe(true);
  expect((await source.topTen('0116', 'DIESEL')).rows).toHaveLength(12);
});

test.each([true, false])('a key means Opinet at the set address (development: %s)', (isDev) => {
  expect(configured(isDev, 'KEY').isSample).toBe(false);
  expect(createOpinetClient).toHaveBeenLastCalledWith({
    key: 'KEY',
    baseUrl: 'https://prices.example.test',
  });
});
