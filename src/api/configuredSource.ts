import { settings } from '@/config/settings';

import type { FuelSource } from './fuelSource';
import { createOpinetClient } from './opinet/client';
import { createOpinetSource } from './opinet/opinetSource';

type ConfiguredSource = { source: FuelSource; isSample: boolean };

/** Null for a phone release with no key, which must never show invented prices. */
export function configuredSource(): ConfiguredSource | null {
  if (settings.opinetKey) {
    // Opinet sends no CORS header, so the development server forwards a browser's calls.
    const baseUrl = __DEV__ && process.env.EXPO_OS === 'web' ? '/opinet' : settings.opinetBaseUrl;
    const client = createOpinetClient({ key: settings.opinetKey, baseUrl });
    return { source: createOpinetSource(client), isSample: false };
  }
  if (__DEV__ || process.env.EXPO_OS === 'web') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- so that releases leave it out
    const samples = require('./sample/sampleSource') as typeof import('./sample/sampleSource');
    return { source: samples.createSampleSource(), isSample: true };
  }
  return null;
}
