import type { ReactElement } from 'react';
import { View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastAction } from '@/hooks/toasts';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges, useSheetHeights } from '@/hooks/useScreenEdges';
import { FLOATING_SHADOW } from '@/theme/metrics';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastCardProps): ReactElement | null {
  // The library only fades a hidden toast, which would leave its button to be pressed.
  if (!isVisible) return null;
  return (
    <View pointerEvents="box-none" className="w-full max-w-column items-center px-4">
      <View
        pointerEvents={action ? 'auto' : 'none'}
        className="min-h-touch max-w-full flex-row flex-wrap content-center items-center justify-end rounded-card border border-accent bg-screen"
        style={FLOATING_SHADOW}
      >
        <AppText role="alert" size="small" className="shrink grow px-4 py-2">
          {text1}
        </AppText>
        {action && (
          <AppPressable
            className="justify-center px-4"
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <AppText size="small" bold tone="accent">
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </View>
  );
}

const CARDS = { card: (props: ToastCardProps) => <ToastCard {...props} /> };
const GAP = 8;

/** Toasts float above the sheets and the tab bar, so that they cover no button. */
export function Toasts(): ReactElement {
  const { aboveTabs } = useScreenEdges();
  const overMap = useSheetHeights((heights) => heights.overMap);
  const isOverMap = useAppStore('session', (now) => now.isMapInFront && !now.isPickerOpen);
  return (
    <View
      pointerEvents="box-none"
      className="absolute left-0 right-0 top-0"
      style={{ bottom: isOverMap ? overMap : aboveTabs }}
    >
      <Toast
        config={CARDS}
        type="card"
        position="bottom"
        bottomOffset={GAP}
        swipeable={false}
        animationConfig={{ type: 'timing', duration: 0 }}
      />
    </View>
  );
}
