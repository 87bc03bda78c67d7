import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';

import type { ColourName } from '@/theme/palette';
import { useColours } from '@/theme/useColours';

// A browser would squeeze the icon to make room for long text beside it.
const NO_SHRINK = Platform.select({ web: { flexShrink: 0 } });

type AppIconProps = { icon: LucideIcon; size?: number; colour?: ColourName; fill?: ColourName };

/** Memoised, because an SVG parses its colours and props again on each render. */
export const AppIcon = memo(function AppIcon(props: AppIconProps): ReactElement {
  const { icon: Icon, size = 20, colour = 'ink', fill } = props;
  const colours = useColours();
  return (
    <Icon
      size={size}
      color={colours[colour]}
      fill={fill ? colours[fill] : 'none'}
      style={NO_SHRINK}
      aria-hidden
    />
  );
});
