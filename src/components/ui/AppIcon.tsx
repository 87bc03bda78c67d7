import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColourName } from '@/theme/palette';
import { useColours } from '@/theme/useColours';

type AppIconProps = { icon: LucideIcon; size?: number; colour?: ColourName; fill?: ColourName };

export function AppIcon({
  icon: Drawing,
  size = 20,
  colour = 'ink',
  fill,
}: AppIconProps): ReactElement {
  const colours = useColours();
  return (
    <Drawing size={size} color={colours[colour]} fill={fill ? colours[fill] : 'none'} aria-hidden />
  );
}
