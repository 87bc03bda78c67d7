import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export type TapProps = PressableProps & { ref?: Ref<View> };

/** Anything that can be pressed: at least 44 dp each way, and dimmed under the finger. */
export function Tap({ className, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={`min-h-touch min-w-touch active:opacity-70 ${className ?? ''}`}
      {...rest}
    />
  );
}
