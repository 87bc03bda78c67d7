import { Platform } from 'react-native';

import { settings } from '@/config/settings';

/** react-native-maps has a separate implementation, with faults of its own, for each of these. */
type NativeMap = 'googleAndroid' | 'googleIos' | 'apple';

export function currentNativeMap(): NativeMap {
  if (Platform.OS === 'android') return 'googleAndroid';
  // Apple's map needs no key.
  return settings.iosMapProvider === 'google' && settings.hasIosMapKey ? 'googleIos' : 'apple';
}

/** Android has only Google's map, which crashes without a key. */
export function hasMap(): boolean {
  return Platform.OS !== 'android' || settings.hasAndroidMapKey;
}
