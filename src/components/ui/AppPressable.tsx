import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { TOUCH_SIZE } from '@/theme/metrics';

import { useDoubleTapGuard } from './doubleTap';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  pressed: { opacity: 0.7 },
});

export type AppPressableProps = Omit<PressableProps, 'style'> & {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /**
   * Every control ignores the second half of a double tap that began elsewhere. This one ignores
   * its own too, because it deletes, opens a link, spends a call or changes meaning when pressed.
   */
  guardDoubleTap?: boolean;
};

/**
 * Anything that can be pressed: at least 44 dp each way, and dimmed under the finger. It is cheapest
 * without a `className`.
 */
export function AppPressable(props: AppPressableProps): ReactElement {
  const { className, style, guardDoubleTap, onPress, ...rest } = props;
  const isIntended = useDoubleTapGuard(guardDoubleTap);
  const press = (event: GestureResponderEvent): void => {
    if (isIntended(event)) onPress?.(event);
  };
  // NativeWind drops a style that is a function, so with class names the dimming is a class too.
  const styling: PressableProps =
    className === undefined
      ? {
          style: ({ pressed }) => [styles.target, style, pressed && styles.pressed],
        }
      : { className: `min-h-touch min-w-touch active:opacity-70 ${className}`, style };
  return <Pressable role="button" onPress={press} {...styling} {...rest} />;
}
