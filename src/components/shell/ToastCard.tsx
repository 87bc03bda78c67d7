import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';

import { announceAlert } from '@/device/screenReader';
import { FLOATING_SHADOW } from '@/theme/metrics';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

const READING_MS = 4000;
const DECIDING_MS = 8000;

type ToastCardProps = {
  /** When this changes, the toast is announced and its timer restarts, even with the same text. */
  subject: object;
  text: string;
  action?: { label: string; testID: string; onPress: () => void };
  onExpire: () => void;
};

export function ToastCard({ subject, text, action, onExpire }: ToastCardProps): ReactElement {
  const start = useEffectEvent(() => {
    announceAlert(action ? `${text}. ${action.label}` : text);
    return setTimeout(onExpire, action ? DECIDING_MS : READING_MS);
  });
  useEffect(() => {
    const timer = start();
    return () => clearTimeout(timer);
  }, [subject]);

  return (
    <View
      testID="toast"
      className="min-h-touch w-full flex-row flex-wrap content-center items-center justify-end rounded-card border border-accent bg-screen"
      style={FLOATING_SHADOW}
    >
      {/* Without a basis, Yoga would squeeze the text to any width before it wrapped the row. */}
      <AppText role="alert" size="small" className="grow basis-3/5 px-4 py-2">
        {text}
      </AppText>
      {action && (
        <AppPressable
          testID={action.testID}
          className="justify-center px-4"
          onPress={action.onPress}
        >
          <AppText size="small" bold tone="accent">
            {action.label}
          </AppText>
        </AppPressable>
      )}
    </View>
  );
}
