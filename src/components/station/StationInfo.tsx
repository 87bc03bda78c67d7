import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useNow } from '@/hooks/useNow';
import { useIsPending } from '@/hooks/useRequest';
import { formatDeviceTime, formatKoreanTime, formatMetres, joinFacts } from '@/i18n/formats';
import { metresBetween, type LatLng } from '@/model/geo';
import { phoneLink } from '@/model/navigationLinks';
import type { Quote } from '@/model/quote';
import type { SavedDetail } from '@/model/savedDetail';
import { hasUsefulRegisteredName } from '@/model/shortName';
import { addressOf } from '@/model/station';
import { stationKey } from '@/store/selectors';
import { FILL_ROW, TOUCH_SIZE, TYPE_SCALE } from '@/theme/metrics';

import { sharedTime } from './tileTimes';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

type StationInfoProps = {
  quote: Quote;
  others: readonly Quote[];
  detail: SavedDetail | undefined;
  position: LatLng | null;
};

/** The address, the prices' age, the distance and the facilities. */
export function StationInfo({ quote, others, detail, position }: StationInfoProps): ReactElement {
  const { station } = quote;
  const { phone, facilities = [] } = detail ?? {};
  const { t } = useTranslation();
  const { copyAddress, openInApp } = useAppActions();
  const now = useNow();
  const isLoading = useIsPending(stationKey(station.id));
  const address = addressOf(station);
  const callLink = phone ? phoneLink(phone) : null;

  const reported = detail?.prices[quote.fuel];
  const reportedAt = reported?.priceKrw === quote.priceKrw && reported.reportedAt;
  const fetchedAt = sharedTime(quote, others, now) ?? detail?.fetchedAt;
  const times = joinFacts([
    reportedAt && t('station.reported', { time: formatKoreanTime(t, reportedAt, now) }),
    fetchedAt && t('time.checked', { time: formatDeviceTime(t, fetchedAt, now) }),
    isLoading && t('station.loading'),
  ]);
  const extras = joinFacts([
    position && t('station.distance', { distance: formatMetres(metresBetween(position, station)) }),
    ...facilities.map((facility) => t(`facility.${facility}`)),
    hasUsefulRegisteredName(station.name) && station.name,
  ]);

  return (
    <View>
      <View style={styles.addressRow}>
        <AppText style={styles.address}>{address ?? t('station.noAddress')}</AppText>
        <View style={styles.callSlot}>
          {callLink !== null && (
            <IconButton
              guardDoubleTap
              icon={Phone}
              colour="muted"
              label={t('station.call', { phone })}
              onPress={() => openInApp('phone', callLink)}
            />
          )}
        </View>
        {address !== null && (
          <IconButton
            testID="station-copy"
            icon={Copy}
            colour="muted"
            label={t('station.copy')}
            onPress={() => copyAddress(address)}
          />
        )}
      </View>
      <AppText size="small" tone="muted" style={styles.facts}>
        {extras ? `${times}\n${extras}` : times}
      </AppText>
    </View>
  );
}

// The call button's place and the second line are kept, so nothing moves when the detail arrives.
const styles = StyleSheet.create({
  addressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE,
    marginRight: -8,
    marginVertical: -2,
  },
  address: FILL_ROW,
  callSlot: { width: TOUCH_SIZE },
  facts: { minHeight: 2 * TYPE_SCALE.small[1] },
});
