import type { View } from 'react-native';

// A live region must be in the page before its text changes.
const liveRegion = document.createElement('div');
liveRegion.role = 'status';
liveRegion.className = 'sr-only';
document.body.append(liveRegion);

export function announce(text: string): void {
  liveRegion.textContent = text;
}

/** Browsers read out an alert themselves. */
export function announceAlert(): void {}

export function focusOn(view: View): void {
  (view as unknown as HTMLElement).focus({ preventScroll: true });
}

export function focusedView(): View | null {
  const element = document.activeElement;
  return element === document.body ? null : (element as unknown as View);
}
