// Profiles one action in the Android release bundle. See docs/performance.md.
import { readFileSync, writeFileSync } from 'node:fs';
import type { Profiler } from 'node:inspector';
import { SourceMap } from 'node:module';
import { join } from 'node:path';

import { ACTIONS, playActions, warmedDevices } from '../tests/bundle/actions';
import { buildBundles, bundleFolder, readBundle } from '../tests/bundle/runner/bundles';
import { BUNDLE_FILE } from '../tests/bundle/runner/realm';
import { appStacks, profileOf } from './bench/appProfiler';
import { printProfile } from './bench/profileTables';
import { exportedFile } from './builds/exportBundles';

const ROUNDS = 3;

/** Points each function of the bundle at its own source file. */
function nameSources({ nodes }: Profiler.Profile, sources: SourceMap): void {
  for (const { callFrame } of nodes) {
    if (!callFrame.url.endsWith(BUNDLE_FILE)) continue;
    const origin = sources.findEntry(callFrame.lineNumber, callFrame.columnNumber);
    if (!('originalSource' in origin && origin.originalSource)) continue;
    callFrame.url = origin.originalSource.replace(/^\//, '');
    callFrame.lineNumber = origin.originalLine;
    callFrame.columnNumber = origin.originalColumn;
  }
}

async function main(): Promise<void> {
  const wanted = ACTIONS.find((action) => action === process.argv[2]);
  if (!wanted) {
    console.error(`Usage: npm run profile -- <${ACTIONS.join('|')}>`);
    process.exit(1);
  }
  const folder = bundleFolder('readable');
  const exportOptions = ['--no-minify', '--source-maps'];
  if (!process.env.REUSE_BUILDS)
    await buildBundles(folder, { platforms: ['android'], exportOptions });
  const bundle = readBundle(folder, 'android');
  const newDevice = await warmedDevices(bundle);

  const profiles: Profiler.Profile[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    await playActions(bundle, newDevice(), async (action, work) => {
      if (action === wanted) profiles.push(await profileOf(work));
      else await work();
    });
  }

  const stacks = profiles.flatMap(appStacks);
  const map = readFileSync(exportedFile(folder, 'android', '.map'), 'utf8');
  const sources = new SourceMap(JSON.parse(map));
  for (const profile of profiles) nameSources(profile, sources);
  printProfile(stacks);
  const file = join(folder, `${wanted}.cpuprofile`);
  writeFileSync(file, JSON.stringify(profiles.at(-1)));
  console.log(`\nThe last of ${profiles.length} runs, for Chrome's DevTools: ${file}`);
}

void main();
