import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type AppViewProps = Omit<ViewProps, 'className'> & { ref?: Ref<View> };

/**
 * A View that takes `style` only, for components that render in tens. NativeWind otherwise wraps
 * every View in a component of its own, with or without class names.
 */
export function AppView(props: AppViewProps): ReactElement {
  return <View {...props} />;
}
