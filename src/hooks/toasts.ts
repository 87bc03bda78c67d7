import Toast from 'react-native-toast-message';

import { announceAlert } from '@/device/screenReader';

export type ToastAction = { label: string; onPress: () => void };

const READING_MS = 4000;
const DECIDING_MS = 8000;

let offered: ToastAction | undefined;

export function showToast(text: string, action?: ToastAction): void {
  offered = action;
  Toast.show({
    text1: text,
    props: { action },
    onHide: () => (offered = undefined),
    visibilityTime: action ? DECIDING_MS : READING_MS,
  });
  // The toast library announces nothing itself.
  announceAlert(action ? `${text}. ${action.label}` : text);
}

/** For when the driver has moved on, and a toast would speak of something no longer shown. */
export function dropToast(): void {
  Toast.hide();
}

export function isOnOffer(action: ToastAction): boolean {
  return action === offered;
}
