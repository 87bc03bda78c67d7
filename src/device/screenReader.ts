import { AccessibilityInfo, type View } from 'react-native';

export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** For text that is on screen with the alert role, which phones do not announce by themselves. */
export const announceAlert = announce;

export function focusOn(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}

/** Phones do not tell where the screen reader is. */
export function focusedView(): View | null {
  return null;
}
