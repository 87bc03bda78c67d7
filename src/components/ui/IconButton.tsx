import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { FLOATING_SHADOW } from '@/theme/metrics';
import type { ColourName } from '@/theme/palette';
import { useColours } from '@/theme/useColours';

import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';

const SHAPES = { bare: '', tile: 'rounded-card bg-card', floating: 'rounded-full bg-raised' };

export type IconButtonProps = Omit<AppPressableProps, 'children' | 'style'> & {
  icon: LucideIcon;
  label: string;
  shape?: keyof typeof SHAPES;
  colour?: ColourName;
  fill?: ColourName;
  isSpinning?: boolean;
};

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, shape = 'bare', colour = 'ink', fill, isSpinning, ...rest } = props;
  const colours = useColours();
  return (
    <AppPressable
      aria-label={label}
      className={`h-touch w-touch items-center justify-center ${SHAPES[shape]}`}
      style={shape === 'floating' ? FLOATING_SHADOW : undefined}
      {...rest}
    >
      {isSpinning ? (
        <ActivityIndicator color={colours[colour]} aria-hidden />
      ) : (
        <AppIcon icon={icon} colour={colour} fill={fill} />
      )}
    </AppPressable>
  );
}
