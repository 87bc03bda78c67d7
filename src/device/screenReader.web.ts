import type { View } from 'react-native';

// A live region must be in the page before its text changes.
const liveRegion = document.createElement('div');
liveRegion.role = 'status';
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;clip-path:inset(50%)';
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
