import { useTranslation } from 'react-i18next';

import { formatDeviceTime } from '@/i18n/formats';
import type { Timestamp } from '@/model/station';

import { useNow } from './useNow';

export function useTimeText(): (instant: Timestamp) => string {
  const { t } = useTranslation();
  const now = useNow();
  return (instant) => formatDeviceTime(t, instant, now);
}
