import { AccessibilityInfo } from 'react-native';

/** Reports the current setting, then each change. Reanimated's own hook reads it only at launch. */
export function watchReducedMotion(onChange: (isReduced: boolean) => void): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(onChange);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', onChange);
  return () => subscription.remove();
}
