import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';

/**
 * Takes the development launcher's local-network keys out of a release. The launcher has a build
 * phase for this, but Xcode can run it before the Info.plist that it edits exists.
 */
const withIosRelease: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    if (process.env.NODE_ENV === 'production') {
      delete mod.modResults.NSBonjourServices;
      delete mod.modResults.NSLocalNetworkUsageDescription;
    }
    return mod;
  });

export default withIosRelease;
