import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER, RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

type ActionButtonProps = Omit<AppPressableProps, 'children' | 'className'> & {
  text: string;
  icon?: LucideIcon;
  kind?: 'filled' | 'tinted';
};

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { text, icon, kind = 'filled', style, ...rest } = props;
  const colours = useColours();
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  const backgroundColor = kind === 'filled' ? colours.accent : colours.card;
  return (
    <AppPressable style={[styles.button, { backgroundColor }, style]} {...rest}>
      {icon && <AppIcon icon={icon} size={18} colour={tone} />}
      <AppText bold tone={tone} style={styles.text}>
        {text}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS.card,
  },
  text: { flexShrink: 1, textAlign: 'center' },
});
