import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useAppActions } from '@/hooks/useAppActions';
import { useNow } from '@/hooks/useNow';
import { useFetchError, useIsPending } from '@/hooks/useRequest';
import { formatAmount } from '@/i18n/formats';
import { isFresh } from '@/model/freshness';
import type { Quote } from '@/model/quote';
import type { SavedDetail } from '@/model/savedDetail';
import { stationKey } from '@/store/selectors';
import { RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { ActionButton } from '../ui/ActionButton';
import { AppIcon } from '../ui/AppIcon';
import { AppText } from '../ui/AppText';

type StationWarningsProps = {
  quote: Quote;
  detail: SavedDetail | undefined;
  tappedKrw: number | null;
};

/** Every reason to doubt the price, with Retry where asking again could help. */
export function StationWarnings(props: StationWarningsProps): ReactElement | null {
  const { quote, detail, tappedKrw } = props;
  const { station, priceKrw, caution } = quote;
  const { t } = useTranslation();
  const colours = useColours();
  const now = useNow();
  const { refreshStation } = useAppActions();
  const key = stationKey(station.id);
  const fetchError = useFetchError(key);
  const isPending = useIsPending(key);

  const hasFreshDetail = detail !== undefined && isFresh(detail, now);
  const isSettled = !isPending && !hasFreshDetail;
  const error = isSettled ? fetchError : null;
  const isStale = isSettled && !error && !isFresh(quote, now);
  const change = priceKrw && tappedKrw ? priceKrw - tappedKrw : 0;
  // A list that lags behind the details has brought the old price back.
  const reported = hasFreshDetail ? detail.prices[quote.fuel] : null;
  const isDisputed = reported?.isValid && reported.priceKrw !== priceKrw && change === 0;
  const text = [
    caution === 'notFound' && t('station.gone'),
    caution === 'withdrawn' && priceKrw && t('station.withdrawn'),
    change !== 0 &&
      t(change > 0 ? 'station.rose' : 'station.fell', { amount: formatAmount(Math.abs(change)) }),
    isDisputed &&
      !isPending &&
      !fetchError &&
      t('station.disputed', { amount: formatAmount(reported.priceKrw) }),
    quote.isUnusual && t('station.unusual'),
    caution === 'oldReport' && t('station.oldReport'),
    error && t(`fetchError.${error}`),
    isStale && `${t('ranking.old')}.`,
  ]
    .filter(Boolean)
    .join(' ');
  useAlertAnnouncement(text);
  if (!text) return null;

  const canRetry = !isPending && (error !== null || isStale || caution === 'notFound');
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
  text: { flexGrow: 1, flexBasis: '60%', paddingVertical: 4, paddingRight: 4 },
});
