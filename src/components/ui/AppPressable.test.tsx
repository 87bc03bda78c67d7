import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppPressable } from './AppPressable';
import { recordTouch } from './doubleTap';

jest.useFakeTimers();

/** A finger comes down after so long. It presses the control, if one is named. */
function touch(testID, afterMs, pageX = 100) {
  jest.advanceTimersByTime(afterMs);
  recordTouch({ nativeEvent: { timestamp: performance.now(), pageX, pageY: 200 } });
  if (testID) activate(testID);
}

/** Screen readers and keyboards press without a touch. */
const activate = (testID) => fireEvent.press(screen.getByTestId(testID));

let presses;

beforeEach(() => {
  jest.advanceTimersByTime(10_000);
  presses = [];
  render(
    <>
      <AppPressable testID="a" onPress={() => presses.push('a')} />
      <AppPressable testID="b" onPress={() => presses.push('b')} />
      <AppPressable testID="guarded" onPress={() => presses.push('guarded')} guardDoubleTap />
    </>,
  );
});

test.each([
  ['counts on the same control', 'a', 'a', ['a', 'a']],
  ['is ignored on another control', 'a', 'b', ['a']],
  ['is ignored on a guarded control', 'guarded', 'guarded', ['guarded']],
  ['is ignored if the first half pressed nothing', null, 'a', []],
])('the second half of a double tap %s', (_, first, second, expected) => {
  touch(first, 0);
  touch(second, 200, 110);
  expect(presses).toEqual(expected);
});

test('every one of many quick taps on one control counts', () => {
  for (let count = 0; count < 6; count++) touch('a', 100);
  expect(presses).toHaveLength(6);
});

test('no later tap of a burst counts on another control', () => {
  for (const testID of ['a', 'b', 'b', 'b']) touch(testID, 200);
  expect(presses).toEqual(['a']);
});

test('quick taps on different places all count', () => {
  touch('a', 0, 100);
  touch('b', 100, 160);
  touch('a', 100, 100);
  expect(presses).toEqual(['a', 'b', 'a']);
});

test('a tap on the same place counts after a pause', () => {
  touch('a', 0);
  touch('guarded', 400);
  expect(presses).toEqual(['a', 'guarded']);
});

test("a screen reader's presses count, even straight after a double tap", () => {
  touch('a', 0);
  touch('b', 200);
  ['b', 'guarded', 'guarded'].forEach(activate);
  expect(presses).toEqual(['a', 'b', 'guarded', 'guarded']);
});

test('a double tap that pressed nothing does not swallow a later key press', () => {
  touch(null, 0);
  touch(null, 200);
  jest.advanceTimersByTime(1000);
  activate('guarded');
  expect(presses).toEqual(['guarded']);
});
