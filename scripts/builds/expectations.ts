/** A statement about a build, and whether it holds. */
export type Checks = Record<string, boolean>;

export const FONTS = ['Pretendard-Regular.otf', 'Pretendard-SemiBold.otf'];
export const KEYSTORE_PASSWORD = 'placeholder-keystore-password';
export const FIREBASE_PACKAGES = [
  '@react-native-firebase/app',
  '@react-native-firebase/crashlytics',
];

/** Checks that a wanted feature leaves all of its evidence, and an unwanted one none. */
export function onlyWhen(wanted: boolean, evidence: boolean[]): boolean {
  return evidence.every((present) => present === wanted);
}
