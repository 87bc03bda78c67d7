import {
  AndroidConfig,
  type ConfigPlugin,
  withAppBuildGradle,
  withGradleProperties,
  withPlugins,
} from 'expo/config-plugins';

// Read from the environment when Gradle runs, so that no file or command line holds the password.
// A PKCS12 keystore, keytool's default, has one password for the store and its keys.
const SIGNING = `
android.signingConfigs.create('release') {
    def keystore = System.getenv('ANDROID_KEYSTORE_FILE')?.trim()
    storeFile = keystore ? rootDir.toPath().resolveSibling(keystore).toFile() : null
    storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')?.trim()
    keyAlias = System.getenv('ANDROID_KEY_ALIAS')?.trim()
    keyPassword = storePassword
}
android.buildTypes.release.signingConfig = android.signingConfigs.release
`;

/** Expo's template signs a release with its public debug key. This leaves only the upload key. */
const withUploadKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });

/** A release's lint tasks run out of the template's 512 MB of Metaspace. */
const withGradleMemory: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4g -XX:MaxMetaspaceSize=1536m',
    );
    return mod;
  });

const withAndroidRelease: ConfigPlugin = (config) =>
  withPlugins(config, [withUploadKey, withGradleMemory]);

export default withAndroidRelease;
