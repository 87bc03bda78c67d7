import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { FONTS } from './expectations';
import { type Platform, PLATFORMS } from './plan';
import { completeSettings, inTemporaryFolder, ROOT, runExpo, type Settings } from './sandbox';

/** The Android bytecode and assets of Siphon, an open-source fuel price app on the same Expo SDK. */
export const SIPHON_BYTES = 10_782_217;
export const MAX_SIZE_RATIO = 0.68;

type AppSize = { bytecode: number; assets: number; fonts: number; total: number };

const filesIn = (folder: string): string[] => readdirSync(folder).map((name) => join(folder, name));

export function exportedFile(folder: string, platform: Platform, extension: string): string {
  const bundles = filesIn(join(folder, '_expo/static/js', platform));
  const file = bundles.find((path) => path.endsWith(extension));
  if (!file) throw new Error(`The ${platform} export has no ${extension} file.`);
  return file;
}

/** The path of every module in each phone's release bundle. */
export function bundledModules(settings: Settings): Promise<[Platform, string[]][]> {
  return inTemporaryFolder((folder) => {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    const options = ['--no-bytecode', '--source-maps', '--output-dir', folder];
    runExpo(['export', ...platformOptions, ...options], ROOT, settings);
    return PLATFORMS.map((platform) => {
      const map = readFileSync(exportedFile(folder, platform, '.map'), 'utf8');
      return [platform, (JSON.parse(map) as { sources: string[] }).sources];
    });
  });
}

const totalBytes = (files: string[]): number =>
  files.reduce((sum, file) => sum + statSync(file).size, 0);

/**
 * What the app adds to an Android install, in bytes, at its largest: with Firebase. Undefined on
 * Linux on Arm, for which Hermes ships no compiler.
 */
export async function androidSize(): Promise<AppSize | undefined> {
  if (process.platform === 'linux' && process.arch !== 'x64') return undefined;
  return inTemporaryFolder((folder) => {
    const output = join(folder, 'export');
    // No source maps, as in Siphon's measurement: they move debug data out of the bytecode.
    const args = ['export', '--platform', 'android', '--output-dir', output];
    runExpo(args, ROOT, completeSettings(folder));
    const bytecode = totalBytes([exportedFile(output, 'android', '.hbc')]);
    const assets = totalBytes(filesIn(join(output, 'assets')));
    // The fonts are linked natively, so the export does not hold them.
    const fonts = totalBytes(FONTS.map((font) => join(ROOT, 'assets/fonts', font)));
    return { bytecode, assets, fonts, total: bytecode + assets + fonts };
  });
}

export function describeSize({ bytecode, assets, fonts, total }: AppSize): string {
  const bytes = (count: number): string => count.toLocaleString('en');
  return `${bytes(total)} bytes: bytecode ${bytes(bytecode)}, assets ${bytes(assets)}, fonts ${bytes(fonts)}`;
}
