import { type ConfigPlugin, type ExportedConfig, withPlugins } from 'expo/config-plugins';

/**
 * Adds Crashlytics to each platform that has a Firebase file. Firebase's own plugins change both
 * platforms and fail prebuild on one with no file, so their changes to such a platform are dropped.
 */
const withCrashlytics: ConfigPlugin = (config: ExportedConfig) => {
  const withoutFile = (['android', 'ios'] as const).filter(
    (platform) => !config[platform]?.googleServicesFile,
  );
  // Copied first, because plugins add their mods in place.
  const untouched = withoutFile.map((platform) => [platform, { ...config.mods?.[platform] }]);

  const linked: ExportedConfig = withPlugins(config, [
    // Firebase from Swift Package Manager cannot be linked statically.
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
  ]);
  return { ...linked, mods: { ...linked.mods, ...Object.fromEntries(untouched) } };
};

export default withCrashlytics;
