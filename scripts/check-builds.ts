// Generates the native projects and the release bundles, and checks what is in them. It needs no
// phone toolchain, no key and no network.
import { checkAndroid } from './builds/checkAndroid';
import { checkBundle } from './builds/checkBundle';
import { checkIos } from './builds/checkIos';
import { type Checks, KEYSTORE_PASSWORD } from './builds/expectations';
import {
  androidSize,
  bundledModules,
  describeSize,
  MAX_SIZE_RATIO,
  SIPHON_BYTES,
} from './builds/exportBundles';
import { type Platform, PLATFORMS, RELEASE_ENV } from './builds/plan';
import { prebuild } from './builds/prebuild';
import {
  completeSettings,
  inTemporaryFolder,
  PLACEHOLDER_KEYS,
  placeholderFirebase,
  type Settings,
} from './builds/sandbox';

const RELEASE = {
  ...RELEASE_ENV,
  ...PLACEHOLDER_KEYS,
  ANDROID_KEYSTORE_PASSWORD: KEYSTORE_PASSWORD,
};

const PROJECTS: { name: string; firebase: readonly Platform[]; settings: Settings }[] = [
  { name: 'release without Firebase', firebase: [], settings: RELEASE },
  { name: 'release with Firebase', firebase: PLATFORMS, settings: RELEASE },
  {
    name: 'release with Firebase on Android only, and Apple Maps',
    firebase: ['android'],
    settings: { ...RELEASE, IOS_MAP_PROVIDER: 'apple' },
  },
  {
    name: 'development build with Firebase on iOS only, and no keys',
    firebase: ['ios'],
    settings: { NODE_ENV: 'development' },
  },
];

function report(title: string, checks: Checks): void {
  const failed = Object.keys(checks).filter((statement) => !checks[statement]);
  console.log(`${failed.length > 0 ? 'FAIL' : 'ok  '} ${title}`);
  for (const statement of failed) console.log(`       expected: ${statement}`);
  if (failed.length > 0) process.exitCode = 1;
}

async function checkProjects(): Promise<void> {
  for (const { name, firebase, settings } of PROJECTS) {
    await inTemporaryFolder(async (folder) => {
      const project = prebuild(folder, { ...settings, ...placeholderFirebase(folder, firebase) });
      report(`android ${name}`, await checkAndroid(project));
      report(`ios ${name}`, checkIos(project));
    });
  }
}

async function checkBundles(): Promise<void> {
  // A build with no key is the one most likely to reach for the samples.
  for (const [platform, modules] of await bundledModules({})) {
    report(`${platform} bundle with nothing set`, checkBundle(modules, false));
  }
  const complete = await inTemporaryFolder((folder) => bundledModules(completeSettings(folder)));
  for (const [platform, modules] of complete) {
    report(`${platform} bundle with keys and Firebase`, checkBundle(modules, true));
  }
}

async function checkSize(): Promise<void> {
  const size = await androidSize();
  if (!size) return console.log('skip android size: no Hermes compiler for this CPU');
  const maxBytes = Math.floor(MAX_SIZE_RATIO * SIPHON_BYTES);
  report(`android size, ${describeSize(size)}`, {
    [`at most ${maxBytes.toLocaleString('en')} bytes`]: size.total <= maxBytes,
  });
}

async function main(): Promise<void> {
  await checkProjects();
  await checkBundles();
  await checkSize();
}

void main();
