import { join } from 'node:path';

import sirv from 'sirv';

import { ROOT, runExpo } from '../../scripts/builds/sandbox';
import { startOpinetServer, TEST_KEY, type OpinetServer } from './opinetServer';

const BUILDS = {
  // A relative address lets each test serve the page and its own Opinet from one free port.
  keyed: { OPINET_API_KEY: TEST_KEY, OPINET_BASE_URL: '/api' },
  keyless: {},
};

export type PreviewKind = keyof typeof BUILDS;

const folderOf = (kind: PreviewKind): string => join(ROOT, 'build', `preview-${kind}`);

/** The production build of the browser preview. */
export function buildPreview(kind: PreviewKind): void {
  runExpo(['export', '--platform', 'web', '--output-dir', folderOf(kind)], ROOT, BUILDS[kind]);
}

export function servePreview(kind: PreviewKind): Promise<OpinetServer> {
  return startOpinetServer(sirv(folderOf(kind), { single: true, maxAge: 3600 }));
}
