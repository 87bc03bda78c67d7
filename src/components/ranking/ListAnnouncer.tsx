import { useEffect } from 'react';

import { announce } from '@/device/screenReader';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenArea } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { formatAmount } from '@/i18n/formats';

/** Tells a screen reader when the ten change. */
export function ListAnnouncer(): null {
  const { t, areaName, cautionText } = useFormatters();
  const area = useChosenArea();
  const topTen = useTopTen();
  const isMapInFront = useAppStore('session', (session) => session.isMapInFront);
  const first = topTen?.items[0];
  const caution = first && cautionText(first);
  const summary =
    area &&
    first &&
    t('ranking.announce', {
      area: areaName(area),
      fuel: t(`fuel.${topTen.fuel}`),
      n: topTen.items.length,
      amount: formatAmount(first.priceKrw),
    });
  const text = summary && caution ? `${summary} ${caution}` : summary;
  useEffect(() => {
    if (text && isMapInFront) announce(text);
  }, [text, isMapInFront]);
  return null;
}
