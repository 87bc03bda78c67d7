import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppPressable } from './AppPressable';

let now = 0;
const touch = (afterMs, pageX = 100) => ({
  nativeEvent: { timestamp: now + afterMs, pageX, pageY: 200 },
});

test.each([
  ['a guarded control ignores its own second tap', 'guarded', 'guarded', () => touch(200), 1],
  ["a guarded control ignores another's second tap", 'plain', 'guarded', () => touch(200), 1],
  ['a plain control takes every tap', 'plain', 'plain', () => touch(200), 2],
  ['a tap after a pause counts', 'guarded', 'guarded', () => touch(400), 2],
  ['a tap elsewhere counts', 'plain', 'guarded', () => touch(200, 160), 2],
  ["a screen reader's activation counts", 'guarded', 'guarded', () => ({ nativeEvent: {} }), 2],
])('%s', (_, first, second, secondTouch, presses) => {
  now += 10_000;
  const onPress = jest.fn();
  render(
    <>
      <AppPressable testID="plain" onPress={onPress} />
      <AppPressable testID="guarded" onPress={onPress} guardDoubleTap />
    </>,
  );
  fireEvent.press(screen.getByTestId(first), touch(0));
  fireEvent.press(screen.getByTestId(second), secondTouch());
  expect(onPress).toHaveBeenCalledTimes(presses);
});
