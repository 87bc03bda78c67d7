import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './keyValueStorage';

/** Samples get their own namespace, so that invented prices never mix with real ones. */
export function openDeviceStorage(namespace: 'live' | 'sample'): KeyValueStorage {
  const prefix = `${namespace}/`;
  const prefixed = (key: string): string => prefix + key;
  const unprefixed = (key: string): string => key.slice(prefix.length);
  return {
    keys: async () =>
      (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map(unprefixed),
    read: (key) => AsyncStorage.getItem(prefixed(key)),
    readMany: async (keys) =>
      (await AsyncStorage.multiGet(keys.map(prefixed))).map(([key, text]) => [
        unprefixed(key),
        text,
      ]),
    write: (key, text) => AsyncStorage.setItem(prefixed(key), text),
    remove: (keys) => AsyncStorage.multiRemove(keys.map(prefixed)),
  };
}
