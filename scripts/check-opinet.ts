// Tries a key against Opinet, and compares its area codes with ours. See docs/opinet.md.
import { parseProjectEnv } from '@expo/env';

import appConfig from '../app.config';
import { createOpinetClient } from '../src/api/opinet/client';
import type { BuildSettings } from '../src/config/settings';
import { checkOpinet } from './check-opinet-steps';

// The files that a release reads, since its key is the one that matters.
const { env } = parseProjectEnv(process.cwd(), { mode: 'production' });
Object.assign(process.env, { ...env, ...process.env });
const { opinetKey: key, opinetBaseUrl: baseUrl } = appConfig().extra as BuildSettings;

if (!key) {
  console.error('OPINET_API_KEY is not set. Put it in .env or the environment.');
  process.exit(1);
}

// Lines quote what the server sent, which could echo the key.
const print = (line: string): void => console.log(line.replaceAll(key, '[key]'));

void checkOpinet(createOpinetClient({ key, baseUrl }), print).then((hasPassed) => {
  process.exitCode = hasPassed ? 0 : 1;
});
