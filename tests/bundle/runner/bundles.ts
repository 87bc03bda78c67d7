import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { exportedFile } from '../../../scripts/builds/exportBundles';
import type { Platform } from '../../../scripts/builds/plan';
import {
  completeSettings,
  inTemporaryFolder,
  ROOT,
  runExpo,
  type Settings,
} from '../../../scripts/builds/sandbox';

/** A bundle as JavaScript, and the app config that its native build would embed. */
export type Bundle = { code: string; appConfig: { extra?: object } };

const APP_CONFIG = 'app-config.json';

export const bundleFolder = (name: string): string => join(ROOT, 'build/bundles', name);

export const isBuilt = (folder: string): boolean => existsSync(join(folder, APP_CONFIG));

export const appConfigFor = (settings: Settings, project = ROOT): object =>
  JSON.parse(runExpo(['config', '--type', 'public', '--json'], project, settings));

type BuildOptions = { platforms: readonly Platform[]; project?: string; exportOptions?: string[] };

/**
 * Exports a project through its own Metro config, with placeholder keys and with Firebase. Run one
 * at a time: as Metro starts, NativeWind empties the files that hold every platform's styles.
 */
export function buildBundles(
  folder: string,
  { platforms, project = ROOT, exportOptions = [] }: BuildOptions,
): Promise<void> {
  return inTemporaryFolder((temporary) => {
    const settings = completeSettings(temporary);
    const platformOptions = platforms.flatMap((platform) => ['--platform', platform]);
    const options = [...platformOptions, '--no-bytecode', ...exportOptions, '--output-dir', folder];
    runExpo(['export', ...options], project, settings);
    writeFileSync(join(folder, APP_CONFIG), JSON.stringify(appConfigFor(settings, project)));
  });
}

export function readBundle(folder: string, platform: Platform): Bundle {
  return {
    code: readFileSync(exportedFile(folder, platform, '.js'), 'utf8'),
    appConfig: JSON.parse(readFileSync(join(folder, APP_CONFIG), 'utf8')),
  };
}

/** The same code, with `settings` laid over those in its app config. */
export function withSettings({ code, appConfig }: Bundle, settings: object): Bundle {
  return { code, appConfig: { ...appConfig, extra: { ...appConfig.extra, ...settings } } };
}
