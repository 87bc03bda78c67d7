import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useAppActions } from '@/hooks/useAppActions';
import { useNow } from '@/hooks/useNow';
import { useFetchError, useIsPending } from '@/hooks/useRequest';
import { formatAmount } from '@/i18n/formats';
import { isFresh, isOldReport } from '@/model/freshness';
import type { FuelType } from '@/model/fuel';
import { hasFreshDetail, isUnreported, type StationRecord } from '@/model/stationRecord';
import { stationKey } from '@/store/selectors';
import { RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { ActionButton } from '../ui/ActionButton';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

type StationWarningsProps = {
  record: StationRecord;
  fuel: FuelType;
  initialPriceKrw: number | null;
  isUnusual: boolean;
};

/** Every reason to doubt the price, with Retry where asking again could help. */
export function StationWarnings(props: StationWarningsProps): ReactElement | null {
  const { record, fuel, initialPriceKrw, isUnusual } = props;
  const { t } = useTranslation();
  const colours = useColours();
  const now = useNow();
  const { refreshStation } = useAppActions();
  const key = stationKey(record.station.id);
  const fetchError = useFetchError(key);
  const isPending = useIsPending(key);

  const quote = record.quotes[fuel];
  const isSettled = !isPending && !hasFreshDetail(record, now);
  const error = isSettled ? fetchError : null;
  const isStale = isSettled && !error && !isFresh(quote?.fetchedAt, now);
  const change = quote && initialPriceKrw ? quote.priceKrw - initialPriceKrw : 0;
  const text = [
    record.notFound && t('station.gone'),
    quote && isUnreported(record, fuel) && t('station.withdrawn'),
    !quote && initialPriceKrw !== null && t('station.slip'),
    change !== 0 &&
      t(change > 0 ? 'station.rose' : 'station.fell', { amount: formatAmount(Math.abs(change)) }),
    isUnusual && t('station.unusual'),
    isOldReport(quote?.reportedAt, now) && t('station.oldReport'),
    error && t(`fetchError.${error}`),
    isStale && `${t('ranking.old')}.`,
  ]
    .filter(Boolean)
    .join(' ');
  useAlertAnnouncement(text);
  if (!text) return null;

  const canRetry = !isPending && (error !== null || isStale || record.notFound);
  return (
    <View style={[styles.warning, { backgroundColor: colours.caution }]}>
      <AppIcon icon={TriangleAlert} size={16} />
      <AppText role="alert" size="small" bold style={styles.text}>
        {text}
      </AppText>
      {canRetry && (
        <ActionButton
          testID="station-retry"
          text={t(isStale ? 'station.refresh' : 'action.retry')}
          onPress={refreshStation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    paddingLeft: 10,
    borderRadius: RADIUS.card,
  },
  text: { flexGrow: 1, flexBasis: '50%', paddingVertical: 4, paddingRight: 4 },
});
