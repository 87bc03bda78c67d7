import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import { Tap, type TapProps } from './Tap';
import { Type } from './Type';

const KINDS = { filled: 'bg-accent px-4', tinted: 'bg-card px-4', plain: 'px-1' };

type ActionButtonProps = Omit<TapProps, 'children'> & {
  text: string;
  icon?: LucideIcon;
  kind?: keyof typeof KINDS;
};

export function ActionButton(props: ActionButtonProps): ReactElement {
  const { text, icon, kind = 'filled', className, ...rest } = props;
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  return (
    <Tap
      className={`flex-row items-center justify-center gap-2 rounded-card py-2 ${KINDS[kind]} ${className ?? ''}`}
      {...rest}
    >
      {icon && <Glyph icon={icon} size={18} colour={tone} />}
      <Type isStrong tone={tone} className="shrink text-center">
        {text}
      </Type>
    </Tap>
  );
}
