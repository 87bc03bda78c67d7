// Builds the app with the Android or Apple toolchain. See docs/building.md.
import { parseProjectEnv } from '@expo/env';
import { spawnSync } from 'node:child_process';

import {
  developmentSteps,
  PLATFORMS,
  releaseProblems,
  releaseSteps,
  type Step,
} from './builds/plan';

function fail(...lines: string[]): never {
  console.error(lines.join('\n'));
  process.exit(1);
}

function run({ command, args, cwd, env }: Step): void {
  const { status, error } = spawnSync(command, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (error) fail(`Could not start ${command}. Is the toolchain in docs/building.md installed?`);
  if (status !== 0) process.exit(status ?? 1);
}

const [kind, platformName, ...runOptions] = process.argv.slice(2);
const platform = PLATFORMS.find((name) => name === platformName);
if (!platform || (kind !== 'development' && kind !== 'release')) {
  fail('Usage: build-phone.ts <development|release> <android|ios> [options for expo run]');
}

// Read once and handed down. Left alone, prebuild would read the development files even for a
// release, and so build with other values than those checked here.
const mode = kind === 'release' ? 'production' : 'development';
const { env } = parseProjectEnv(process.cwd(), { mode });
Object.assign(process.env, { ...env, ...process.env, EXPO_NO_DOTENV: '1' });

if (kind === 'development') {
  developmentSteps(platform, runOptions).forEach(run);
} else {
  const problems = releaseProblems(platform);
  if (problems.length > 0) {
    fail(
      `Cannot build the ${platform} release:`,
      ...problems.map((problem) => `  - ${problem}`),
      'Fix these in .env or the environment. See docs/building.md.',
    );
  }
  releaseSteps(platform).forEach(run);
}
