import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_MS = 350;
const FINGER_WIDTH = 24;

type Press = { control: unknown; at: number; x: number; y: number };

let last: Press | null = null;

function repeats(press: Press, before: Press, event: GestureResponderEvent): boolean {
  // A browser counts the clicks itself.
  if (Platform.OS === 'web') return (event as unknown as MouseEvent).detail > 1;
  const distance = Math.hypot(press.x - before.x, press.y - before.y);
  return press.at - before.at < DOUBLE_TAP_MS && distance < FINGER_WIDTH;
}

/**
 * Whether a press is the second half of a double tap, landing on a control that has only just slid
 * under the finger: the next row's Delete, say, or the opening sheet's star.
 */
export function isStrayTap(control: unknown, event: GestureResponderEvent | undefined): boolean {
  if (!event?.nativeEvent) return false;
  const { timestamp: at, pageX: x, pageY: y } = event.nativeEvent;
  const press = { control, at, x, y };
  if (last && last.control !== control && repeats(press, last, event)) return true;
  last = press;
  return false;
}
