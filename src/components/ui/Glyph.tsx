import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColourName } from '@/theme/palette';
import { useColours } from '@/theme/useColours';

type GlyphProps = { icon: LucideIcon; size?: number; colour?: ColourName; fill?: ColourName };

export function Glyph({
  icon: Drawing,
  size = 20,
  colour = 'ink',
  fill,
}: GlyphProps): ReactElement {
  const colours = useColours();
  return (
    <Drawing size={size} color={colours[colour]} fill={fill ? colours[fill] : 'none'} aria-hidden />
  );
}
