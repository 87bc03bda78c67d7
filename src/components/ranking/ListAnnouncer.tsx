import { useEffect } from 'react';

import { announce } from '@/device/screenReader';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenArea } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { formatAmount } from '@/i18n/formats';
import { cautionOf } from '@/model/ranking';

/** Tells a screen reader when the ten change. */
export function ListAnnouncer(): null {
  const { t, areaName } = useFormatters();
  const area = useChosenArea();
  const topTen = useTopTen();
  const isMapInFront = useAppStore('session', (session) => session.isMapInFront);
  const first = topTen?.items[0];
  const caution = first && cautionOf(first);
  const summary =
    area &&
    first &&
    t('ranking.announce', {
      area: areaName(area),
      fuel: t(`fuel.${topTen.fuel}`),
      n: topTen.items.length,
      amount: formatAmount(first.priceKrw),
    });
  const text = summary && caution ? `${summary} ${t(`caution.${caution}`)}` : summary;
  useEffect(() => {
    if (text && isMapInFront) announce(text);
  }, [text, isMapInFront]);
  return null;
}
