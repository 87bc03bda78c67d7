import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { type Phone, PHONES } from './plan';
import { completeSettings, inTemporaryFolder, ROOT, runExpo, type Settings } from './sandbox';

/** The Android bytecode of Siphon, an open-source fuel price app on the same Expo SDK. */
export const MODEL_BYTECODE = 5_692_124;
export const BYTECODE_LIMIT = Math.floor(0.95 * MODEL_BYTECODE);

function exportedFile(folder: string, phone: Phone, extension: string): string {
  const bundles = join(folder, '_expo/static/js', phone);
  const name = readdirSync(bundles).find((file) => file.endsWith(extension));
  if (!name) throw new Error(`The ${phone} export has no ${extension} file.`);
  return join(bundles, name);
}

/** The path of every module in each phone's release bundle. */
export function bundledModules(settings: Settings): Promise<[Phone, string[]][]> {
  return inTemporaryFolder((folder) => {
    const platforms = PHONES.flatMap((phone) => ['--platform', phone]);
    const options = ['--no-bytecode', '--source-maps', '--output-dir', folder];
    runExpo(['export', ...platforms, ...options], ROOT, settings);
    return PHONES.map((phone) => {
      const map = readFileSync(exportedFile(folder, phone, '.map'), 'utf8');
      return [phone, (JSON.parse(map) as { sources: string[] }).sources];
    });
  });
}

/**
 * The Android bundle's size in bytes, at its largest: with Firebase. Undefined on Linux on Arm, for
 * which Hermes ships no compiler.
 */
export async function androidBytecodeSize(): Promise<number | undefined> {
  if (process.platform === 'linux' && process.arch !== 'x64') return undefined;
  return inTemporaryFolder((folder) => {
    const output = join(folder, 'export');
    // No source maps, as in the limit's measurement: they move debug data out of the bytecode.
    const args = ['export', '--platform', 'android', '--output-dir', output];
    runExpo(args, ROOT, completeSettings(folder));
    return statSync(exportedFile(output, 'android', '.hbc')).size;
  });
}
