import { openURL } from 'expo-linking';

/** Resolves to whether an app took the link. `canOpenURL` would need each scheme declared. */
export function openLink(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}
