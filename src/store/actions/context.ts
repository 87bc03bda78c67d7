import type { TFunction } from 'i18next';

import type { HapticKind } from '@/device/haptics';
import type { PositionReading } from '@/device/positionReading';

import type { Revalidate } from '../revalidate';
import type { Toast } from '../sessionStore';
import type { AppStorage } from '../storage/appStorage';
import type { Stores } from '../stores';

/** What actions need from the phone and the router. */
export type Device = {
  t: TFunction;
  triggerHaptic: (kind: HapticKind) => void;
  announce: (text: string) => void;
  readPosition: () => Promise<PositionReading>;
  openLink: (url: string) => Promise<boolean>;
  copyText: (text: string) => Promise<boolean>;
  showMapTab: () => void;
};

export type ActionContext = Stores &
  Device & {
    storage: AppStorage;
    revalidate: Revalidate;
    showToast: (toast: Toast) => void;
    /** Hides the toast if it is about one of the topics. */
    hideToast: (...topics: Toast['topic'][]) => void;
  };
