import { useId, type ReactElement, type Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { isStrayTap } from './doubleTap';

export type AppPressableProps = PressableProps & { ref?: Ref<View> };

/** Anything that can be pressed: at least 44 dp each way, and dimmed under the finger. */
export function AppPressable({ className, onPress, ...rest }: AppPressableProps): ReactElement {
  // With the testID, because a list reuses one control for several rows.
  const control = `${useId()} ${rest.testID}`;
  return (
    <Pressable
      role="button"
      className={`min-h-touch min-w-touch active:opacity-70 ${className ?? ''}`}
      onPress={(event) => isStrayTap(control, event) || onPress?.(event)}
      {...rest}
    />
  );
}
