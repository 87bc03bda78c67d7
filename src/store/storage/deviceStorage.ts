import AsyncStorage from '@react-native-async-storage/async-storage';

/** Keys carry their format's version, so a later format is written beside this one, not over it. */
export type TextStorage = {
  read: (key: string) => Promise<string | null>;
  write: (key: string, text: string) => Promise<void>;
};

/** Samples get a shelf of their own, so that invented prices never mix with real ones. */
export function openDeviceStorage(namespace: 'live' | 'sample'): TextStorage {
  return {
    read: (key) => AsyncStorage.getItem(`${namespace}/${key}`),
    write: (key, text) => AsyncStorage.setItem(`${namespace}/${key}`, text),
  };
}
