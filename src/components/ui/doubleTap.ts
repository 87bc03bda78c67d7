import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const FINGER_WIDTH = 24;

let first = { at: -Infinity, x: 0, y: 0, count: 0 };

/**
 * Records a press and gives its place in a burst on one spot: 1 for a single tap, 2 for the second
 * half of a double tap. It must see every press, since the halves may land on different controls.
 */
export function countTaps(event: GestureResponderEvent | undefined): number {
  if (!event?.nativeEvent) return 1;
  // A browser counts clicks itself, and gives a key press none.
  if (Platform.OS === 'web') return (event as unknown as MouseEvent).detail || 1;
  const { timestamp: at, pageX: x, pageY: y } = event.nativeEvent;
  const isRepeat =
    at - first.at < DOUBLE_TAP_MS && Math.hypot(x - first.x, y - first.y) < FINGER_WIDTH;
  first = isRepeat ? { ...first, count: first.count + 1 } : { at, x, y, count: 1 };
  return first.count;
}
