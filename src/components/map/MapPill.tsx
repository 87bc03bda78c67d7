import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_SHADOW, RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppPressable, type AppPressableProps } from '../ui/AppPressable';

/** A button with round ends that floats on the map. */
export function MapPill({ style, ...rest }: AppPressableProps): ReactElement {
  const { raised } = useColours();
  return <AppPressable style={[styles.pill, { backgroundColor: raised }, style]} {...rest} />;
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderRadius: RADIUS.full,
    ...FLOATING_SHADOW,
  },
});
