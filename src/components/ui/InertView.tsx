import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type InertViewProps = ViewProps & { isInert: boolean };

/** Keeps screen readers and the keyboard out of what lies behind a sheet. */
export function InertView({ isInert, ...rest }: InertViewProps): ReactElement {
  // Only the browser has `inert`, so React Native's types lack it.
  const browserProps = { inert: isInert };
  // If it were collapsable, changing `isInert` would rebuild the native views inside, the map too.
  return <View aria-hidden={isInert} collapsable={false} {...browserProps} {...rest} />;
}
