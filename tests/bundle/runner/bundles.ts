import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportedFile } from '../../../scripts/builds/exportBundles';
import type { Platform } from '../../../scripts/builds/plan';
import {
  completeSettings,
  inTemporaryFolder,
  ROOT,
  runExpo,
} from '../../../scripts/builds/sandbox';

/** A release bundle as JavaScript, and the app config that its native build would embed. */
export type Bundle = { code: string; appConfig: object };

const APP_CONFIG = 'app-config.json';

export const bundleFolder = (name: string): string => join(ROOT, 'build/bundles', name);

export const isBuilt = (folder: string): boolean => existsSync(join(folder, APP_CONFIG));

type BuildOptions = { platforms: readonly Platform[]; project?: string; exportOptions?: string[] };

/** Exports a project through its own Metro config, with placeholder keys and with Firebase. */
export function buildBundles(
  folder: string,
  { platforms, project = ROOT, exportOptions = [] }: BuildOptions,
): Promise<void> {
  return inTemporaryFolder((temporary) => {
    const expo = (...args: string[]): string => runExpo(args, project, completeSettings(temporary));
    const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
    expo('export', ...platformOptions, '--no-bytecode', ...exportOptions, '--output-dir', folder);
    writeFileSync(join(folder, APP_CONFIG), expo('config', '--type', 'public', '--json'));
  });
}

export function readBundle(folder: string, platform: Platform): Bundle {
  return {
    code: readFileSync(exportedFile(folder, platform, '.js'), 'utf8'),
    appConfig: JSON.parse(readFileSync(join(folder, APP_CONFIG), 'utf8')),
  };
}
