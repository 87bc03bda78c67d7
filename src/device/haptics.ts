import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEEDBACK = {
  impact: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export type HapticKind = keyof typeof FEEDBACK;

export function triggerHaptic(kind: HapticKind): void {
  // Not every device has a motor.
  FEEDBACK[kind]().catch(() => undefined);
}
