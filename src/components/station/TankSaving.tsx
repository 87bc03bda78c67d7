import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBaseline } from '@/hooks/useBaseline';
import { useBookValue } from '@/hooks/useBookValue';
import { useNow } from '@/hooks/useNow';
import { formatAmount, formatMetres } from '@/i18n/formats';
import { metresBetween, type LatLng } from '@/model/geo';
import type { Quote } from '@/model/quote';
import { TANK_LITRES, tankSaving } from '@/model/saving';
import { shortName } from '@/model/shortName';

import { AppText } from '../ui/AppText';

type TankSavingProps = { quote: Quote; position: LatLng };

/** What a tank here saves against the driver's nearest station, if it is worth the drive. */
export function TankSaving({ quote, position }: TankSavingProps): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const baseline = useBaseline(quote.fuel);
  const savingKrw = useBookValue(
    (book) => baseline && tankSaving(book, { quote, baseline, position }, now),
  );
  if (!baseline || !savingKrw) return null;

  const name = shortName(baseline.station.name);
  const distance = formatMetres(metresBetween(position, baseline.station));
  return (
    <AppText testID="station-saving" size="small" tone="muted">
      <AppText size="small" tone="cheapest" bold>
        {t('station.saving', { litres: TANK_LITRES, amount: formatAmount(savingKrw) })}
      </AppText>
      {` ${t('station.savingAgainst', { name, distance })}`}
    </AppText>
  );
}
