import { FontDisplay, loadAsync } from 'expo-font';

import { FONT_FAMILY } from '@/theme/metrics';

import regular from '../../assets/fonts/Pretendard-Regular.otf';
import strong from '../../assets/fonts/Pretendard-SemiBold.otf';

/** Text shows in a system font until these arrive, or if they never do. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILY.regular]: { uri: regular, display: FontDisplay.SWAP },
    [FONT_FAMILY.strong]: { uri: strong, display: FontDisplay.SWAP },
  }).catch(() => undefined);
}
