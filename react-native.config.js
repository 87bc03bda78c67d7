const { loadProjectEnv } = require('@expo/env');
const { getConfig } = require('expo/config');

// Gradle and CocoaPods run this file without Expo's CLI, so `.env` may not be loaded yet.
loadProjectEnv(__dirname, { silent: true });
const { crashReports } = getConfig(__dirname, { skipPlugins: true }).exp.extra;

// Firebase's native code cannot start without its file. Null leaves a platform unlinked.
const firebase = {
  platforms: {
    android: crashReports.android ? undefined : null,
    ios: crashReports.ios ? undefined : null,
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
