import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import type { Platform } from './plan';
import { ROOT, runExpo, runNode, type Settings } from './sandbox';

/** A generated native project. */
export type Project = {
  settings: Settings;
  path(file: string): string;
  has(file: string): boolean;
  read(file: string): string;
  /** Whether any file in the platform's project holds this text. */
  mentions(platform: Platform, text: string): boolean;
  /** The folder of each native library that autolinking adds, by package name. */
  libraries(platform: Platform): Map<string, string>;
};

const INPUTS = ['app.config.ts', 'assets', 'config', 'package.json', 'react-native.config.js'];

type ReactNativeLinks = { dependencies: Record<string, { root: string }> };

/** Generates both native projects in an empty folder, leaving the working tree untouched. */
export function prebuild(folder: string, settings: Settings): Project {
  const path = (file: string): string => join(folder, file);
  for (const input of INPUTS) cpSync(join(ROOT, input), path(input), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), path('node_modules'));
  runExpo(['prebuild', '--no-install'], folder, settings);

  const autolinking = (command: string, platform: string): unknown => {
    const cli = require.resolve('expo/bin/autolinking');
    return JSON.parse(runNode([cli, command, '--json', '--platform', platform], folder, settings));
  };

  return {
    settings,
    path,
    has: (file) => existsSync(path(file)),
    read: (file) => readFileSync(path(file), 'utf8'),
    mentions: (platform, text) =>
      readdirSync(path(platform), { recursive: true, withFileTypes: true }).some(
        (entry) =>
          entry.isFile() && readFileSync(join(entry.parentPath, entry.name)).includes(text),
      ),
    libraries: (platform) => {
      const { dependencies } = autolinking('react-native-config', platform) as ReactNativeLinks;
      const expo = autolinking('search', platform) as Record<string, { path: string }>;
      return new Map([
        ...Object.entries(dependencies).map(([name, { root }]) => [name, root] as const),
        ...Object.entries(expo).map(([name, library]) => [name, library.path] as const),
      ]);
    },
  };
}
