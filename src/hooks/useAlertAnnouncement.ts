import { useEffect } from 'react';

import { announceAlert } from '@/device/screenReader';

/** Reads out a message that has appeared on screen with the alert role. */
export function useAlertAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) announceAlert(text);
  }, [text]);
}
