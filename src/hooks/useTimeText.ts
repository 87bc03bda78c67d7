import { useTranslation } from 'react-i18next';

import { formatDeviceTime } from '@/i18n/formats';
import type { Instant } from '@/model/station';

import { useNow } from './useNow';

export function useTimeText(): (instant: Instant) => string {
  const { t } = useTranslation();
  const now = useNow();
  return (instant) => formatDeviceTime(t, instant, now);
}
