import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { Type } from './Type';

type NoticeProps = {
  /** Left out where there is little room. */
  icon?: LucideIcon;
  text: string;
  action?: { text: string; onPress: () => void };
};

/** An empty or failed state, and what to do about it. */
export function Notice({ icon, text, action }: NoticeProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-2">
      {icon && <Glyph icon={icon} size={48} colour="muted" />}
      <Type role="alert" tone="muted" className="text-center">
        {text}
      </Type>
      {action && <ActionButton {...action} className="px-6" />}
    </View>
  );
}
