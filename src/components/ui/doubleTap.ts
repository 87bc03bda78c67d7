import { useId } from 'react';
import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const FINGER_WIDTH = 24;
/** A press that comes later than this after a touch is from a screen reader or a keyboard. */
const TOUCH_TO_PRESS_MS = 1000;

let lastTouch = { at: -Infinity, x: 0, y: 0 };
/** When the last touch arrived, if it repeated the one before and has pressed nothing yet. */
let repeatedAt: number | null = null;
/** The control that the first half pressed. */
let aimedAt: string | null = null;

/** The root view reports every touch here, because a marker's press does not say where it was. */
export function recordTouch({ nativeEvent }: GestureResponderEvent): void {
  // A browser counts clicks itself.
  if (Platform.OS === 'web') return;
  const { timestamp: at, pageX: x, pageY: y } = nativeEvent;
  const distance = Math.hypot(x - lastTouch.x, y - lastTouch.y);
  const isRepeat = at - lastTouch.at < DOUBLE_TAP_MS && distance < FINGER_WIDTH;
  lastTouch = { at, x, y };
  repeatedAt = isRepeat ? Date.now() : null;
  if (!isRepeat) aimedAt = null;
}

function isSecondHalf(press: object | undefined): boolean {
  if (Platform.OS === 'web') return (press as UIEvent).detail > 1;
  return repeatedAt !== null && Date.now() - repeatedAt < TOUCH_TO_PRESS_MS;
}

/**
 * Gives a control a check to run on each press. The second half of a double tap passes only if the
 * first half pressed this same control, since any other has merely come under the finger. With
 * `ignoresOwn` no second half passes.
 */
export function useDoubleTapGuard(ignoresOwn = false): (press?: object) => boolean {
  const control = useId();
  return (press) => {
    const isRepeat = isSecondHalf(press);
    repeatedAt = null;
    if (isRepeat && (ignoresOwn || aimedAt !== control)) return false;
    aimedAt = control;
    return true;
  };
}
