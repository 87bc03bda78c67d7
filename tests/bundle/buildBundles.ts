import { PLATFORMS } from '../../scripts/builds/plan';
import { buildBundles, bundleFolder } from './runner/bundles';

export default async function globalSetup() {
  if (!process.env.REUSE_BUILDS)
    await buildBundles(bundleFolder('current'), { platforms: PLATFORMS });
}
