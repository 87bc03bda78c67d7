import { Platform } from 'react-native';

import { settings } from '@/config/settings';

/** react-native-maps has a separate implementation, with faults of its own, for each of these. */
type NativeMap = 'googleAndroid' | 'googleIos' | 'apple';

export function currentNativeMap(): NativeMap {
  if (Platform.OS === 'android') return 'googleAndroid';
  return settings.iosMapProvider === 'google' ? 'googleIos' : 'apple';
}
