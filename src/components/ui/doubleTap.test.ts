import { isStrayTap } from './doubleTap';

const press = (timestamp, pageX = 100) => ({ nativeEvent: { timestamp, pageX, pageY: 200 } });

test.each([
  ['another control, at once, on the same spot', 'next', press(1200), true],
  ['the same control', 'first', press(1200), false],
  ['another control after a pause', 'next', press(1400), false],
  ['another control elsewhere', 'next', press(1200, 160), false],
  ["a screen reader's activation, which has no place", 'next', { nativeEvent: {} }, false],
])('after a tap, %s', (_, control, event, isStray) => {
  isStrayTap('first', press(1000, 900));
  isStrayTap('first', press(1000));
  expect(isStrayTap(control, event)).toBe(isStray);
});
