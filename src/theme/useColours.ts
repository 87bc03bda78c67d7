import { useColorScheme } from 'react-native';

import { PALETTE, type Colours } from './palette';

/** For icons, maps and library components, which take no class names. */
export function useColours(): Colours {
  return PALETTE[useColorScheme() === 'dark' ? 'dark' : 'light'];
}
