import plist from '@expo/plist';
import type { InfoPlist } from 'expo/config-plugins';

import locales from '../../config/locales.json';
import { type Checks, FIREBASE_PACKAGES, FONTS, onlyWhen } from './expectations';
import { XCODE_PROJECT } from './plan';
import type { Project } from './prebuild';

const APP = `ios/${XCODE_PROJECT}`;

export function checkIos({ settings, has, read, libraries }: Project): Checks {
  const info: InfoPlist = plist.parse(read(`${APP}/Info.plist`));
  const pods: Record<string, string> = JSON.parse(read('ios/Podfile.properties.json'));
  const podfile = read('ios/Podfile');
  const appDelegate = read(`${APP}/AppDelegate.swift`);
  const xcodeProject = read(`${APP}.xcodeproj/project.pbxproj`);
  const linked = libraries('ios');
  const hasFirebase = 'FIREBASE_IOS_FILE' in settings;

  const permissions = Object.keys(info)
    .filter((key) => key.endsWith('UsageDescription'))
    // The development client asks for the local network, and has a build phase to take that back.
    .filter(
      (key) =>
        key !== 'NSLocalNetworkUsageDescription' ||
        !xcodeProject.includes('Strip Local Network Keys for Release'),
    )
    .join(', ');
  // Local networking is how a development build reaches Metro. It opens no public host.
  const transportExceptions = Object.entries(info.NSAppTransportSecurity ?? {}).filter(
    ([key, value]) => value && key !== 'NSAllowsLocalNetworking',
  );

  return {
    'Google Maps and its key are there unless the provider is Apple': onlyWhen(
      settings.IOS_MAP_PROVIDER !== 'apple',
      [
        appDelegate.includes(`provideAPIKey("${settings.GOOGLE_MAPS_IOS_KEY}")`),
        podfile.includes("pod 'react-native-maps/Google'"),
      ],
    ),
    [`the only permission is location while in use (found ${permissions})`]:
      permissions === 'NSLocationWhenInUseUsageDescription',
    'nothing runs in the background': !info.UIBackgroundModes,
    'no cleartext traffic to public hosts is allowed': transportExceptions.length === 0,
    'the fonts are included': FONTS.every(
      (font) =>
        Array.isArray(info.UIAppFonts) &&
        info.UIAppFonts.includes(font) &&
        xcodeProject.includes(`${font} in Resources`),
    ),
    'the name and the permission text are localised': Object.entries(locales).every(
      ([language, { ios }]) =>
        Object.entries(ios).every(([key, text]) =>
          read(`${APP}/Supporting/${language}.lproj/InfoPlist.strings`).includes(
            `${key} = "${text}"`,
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
