import plist from '@expo/plist';
import type { InfoPlist } from 'expo/config-plugins';

import locales from '../../config/locales.json';
import { type Checks, FIREBASE_PACKAGES, FONTS, onlyWhen } from './expectations';
import { XCODE_PROJECT } from './plan';
import type { Project } from './prebuild';

const APP = `ios/${XCODE_PROJECT}`;
/** The app asks for the first alone. Apple wants the others because linked code could ask. */
const PURPOSES = [
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const LOCAL_NETWORK_KEYS = ['NSBonjourServices', 'NSLocalNetworkUsageDescription'];

export function checkIos({ settings, has, read, libraries }: Project): Checks {
  const info: InfoPlist = plist.parse(read(`${APP}/Info.plist`));
  const pods: Record<string, string> = JSON.parse(read('ios/Podfile.properties.json'));
  const podfile = read('ios/Podfile');
  const appDelegate = read(`${APP}/AppDelegate.swift`);
  const xcodeProject = read(`${APP}.xcodeproj/project.pbxproj`);
  const linked = libraries('ios');
  const hasFirebase = 'FIREBASE_IOS_FILE' in settings;

  const purposes = Object.keys(info)
    .filter((key) => key.endsWith('UsageDescription') && !LOCAL_NETWORK_KEYS.includes(key))
    .sort();
  // Local networking is how a development build reaches Metro. It opens no public host.
  const transportExceptions = Object.entries(info.NSAppTransportSecurity ?? {}).filter(
    ([key, value]) => value && key !== 'NSAllowsLocalNetworking',
  );

  return {
    'a scene starts React Native, as iOS 27 requires':
      JSON.stringify(info.UIApplicationSceneManifest ?? {}).includes('EXExpoAppSceneDelegate') &&
      appDelegate.includes('ExpoReactNativeFactoryProvider') &&
      !appDelegate.includes('startReactNative'),
    'Google Maps is linked only when it is the provider and has a key': onlyWhen(
      settings.IOS_MAP_PROVIDER !== 'apple' && 'GOOGLE_MAPS_IOS_KEY' in settings,
      [
        appDelegate.includes(`provideAPIKey("${settings.GOOGLE_MAPS_IOS_KEY}")`),
        podfile.includes("pod 'react-native-maps/Google'"),
      ],
    ),
    [`the purpose strings are ${PURPOSES.join()} (found ${purposes.join()})`]:
      purposes.join() === PURPOSES.join(),
    'only a development build asks for the local network': onlyWhen(
      settings.NODE_ENV === 'development',
      LOCAL_NETWORK_KEYS.map((key) => key in info),
    ),
    "Expo's Tools button is off": info.EXDevMenuShowFloatingActionButton === false,
    'nothing runs in the background': !info.UIBackgroundModes,
    'no cleartext traffic to public hosts is allowed': transportExceptions.length === 0,
    'the fonts are included': FONTS.every(
      (font) =>
        Array.isArray(info.UIAppFonts) &&
        info.UIAppFonts.includes(font) &&
        xcodeProject.includes(`${font} in Resources`),
    ),
    'the name and the purpose strings are localised': Object.entries(locales).every(
      ([language, { ios }]: [string, { ios: Record<string, string> }]) =>
        ['CFBundleDisplayName', ...PURPOSES].every((key) =>
          read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`).includes(
            `${key} = "${ios[key]}"`,
          ),
        ),
    ),
    'Firebase is linked only when its file is given': onlyWhen(hasFirebase, [
      ...FIREBASE_PACKAGES.map((name) => linked.has(name)),
      has(`${APP}/GoogleService-Info.plist`),
      appDelegate.includes('FirebaseApp.configure()'),
    ]),
    'Firebase comes with static frameworks from CocoaPods': onlyWhen(hasFirebase, [
      pods['ios.useFrameworks'] === 'static',
      pods['ios.forceStaticLinking'] === '["RNFBApp","RNFBCrashlytics"]',
      podfile.includes('$RNFirebaseDisableSPM = true'),
    ]),
  };
}
