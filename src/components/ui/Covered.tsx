import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type CoveredProps = ViewProps & { isCovered: boolean };

/** Keeps screen readers and the keyboard out of what lies behind a sheet. */
export function Covered({ isCovered, ...rest }: CoveredProps): ReactElement {
  // Only the browser has `inert`, so React Native's types lack it.
  const browserProps = { inert: isCovered };
  // Not collapsable, or a change would rebuild the native views within, the map among them.
  return <View aria-hidden={isCovered} collapsable={false} {...browserProps} {...rest} />;
}
