import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppIcon } from './AppIcon';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';

const KINDS = { filled: 'bg-accent px-4', tinted: 'bg-card px-4', plain: 'px-1' };

type ActionButtonProps = Omit<AppPressableProps, 'children'> & {
  text: string;
  icon?: LucideIcon;
  kind?: keyof typeof KINDS;
};

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { text, icon, kind = 'filled', className, ...rest } = props;
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  return (
    <AppPressable
      className={`flex-row items-center justify-center gap-2 rounded-card py-2 ${KINDS[kind]} ${className ?? ''}`}
      {...rest}
    >
      {icon && <AppIcon icon={icon} size={18} colour={tone} />}
      <AppText bold tone={tone} className="shrink text-center">
        {text}
      </AppText>
    </AppPressable>
  );
}
