import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionButton } from './ActionButton';
import { AppIcon } from './AppIcon';
import { AppText } from './AppText';

type EmptyStateProps = {
  /** Left out where there is little room. */
  icon?: LucideIcon;
  text: string;
  action?: { text: string; testID?: string; onPress: () => void };
};

/** An empty or failed state, and what to do about it. */
export function EmptyState({ icon, text, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-3 px-4 py-2">
      {icon && <AppIcon icon={icon} size={48} colour="muted" />}
      <AppText role="alert" tone="muted" className="text-center">
        {text}
      </AppText>
      {action && <ActionButton {...action} />}
    </View>
  );
}
