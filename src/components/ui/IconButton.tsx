import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FLOATING_SHADOW, RADIUS, TOUCH_SIZE } from '@/theme/metrics';
import type { ColourName } from '@/theme/palette';
import { useColours } from '@/theme/useColours';

import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  floating: { borderRadius: RADIUS.full, ...FLOATING_SHADOW },
});

export type IconButtonProps = Omit<AppPressableProps, 'children'> & {
  icon: LucideIcon;
  label: string;
  shape?: 'bare' | 'floating';
  colour?: ColourName;
  fill?: ColourName;
  isSpinning?: boolean;
};

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, shape = 'bare', colour = 'ink', fill, isSpinning, style, ...rest } = props;
  const colours = useColours();
  const floating = [styles.floating, { backgroundColor: colours.raised }];
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, shape === 'floating' && floating, style]}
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
