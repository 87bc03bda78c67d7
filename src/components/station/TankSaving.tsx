import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatAmount, formatMetres } from '@/i18n/formats';
import { metresBetween, type LatLng } from '@/model/geo';
import { nearestOf, TANK_LITRES, tankSaving, type RankedStation } from '@/model/ranking';
import { shortName } from '@/model/shortName';

import { AppText } from '../ui/AppText';

type TankSavingProps = { item: RankedStation; items: readonly RankedStation[]; position: LatLng };

/** What a tank here saves against the nearest of the ten. */
export const TankSaving = memo(function TankSaving(props: TankSavingProps): ReactElement | null {
  const { item, items, position } = props;
  const { t } = useTranslation();
  const nearest = nearestOf(items, position);
  const savingKrw = nearest && tankSaving(item, nearest);
  if (!nearest || !savingKrw) return null;

  const name = shortName(nearest.station.name);
  const distance = formatMetres(metresBetween(position, nearest.station));
  return (
    <AppText testID="station-saving" size="small" tone="muted">
      <AppText size="small" tone="cheapest" bold>
        {t('station.saving', { litres: TANK_LITRES, amount: formatAmount(savingKrw) })}
      </AppText>
      {` ${t('station.savingAgainst', { name, distance })}`}
    </AppText>
  );
});
