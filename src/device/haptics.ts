import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const FEEDBACK = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  tick: () => selectionAsync(),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function triggerHaptic(kind: keyof typeof FEEDBACK): void {
  // Not every device has a motor.
  FEEDBACK[kind]().catch(() => undefined);
}
