/** A statement about a build, and whether it holds. */
export type Checks = Record<string, boolean>;

export const FONTS = ['Pretendard-Regular.otf', 'Pretendard-SemiBold.otf'];
export const FIREBASE_PACKAGES = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

/** True when every sign of a feature is there if it is wanted, and none is if it is not. */
export function onlyWhen(wanted: boolean, signs: boolean[]): boolean {
  return signs.every((present) => present === wanted);
}
