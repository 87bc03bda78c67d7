import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useNow } from '@/hooks/useNow';
import { useIsPending } from '@/hooks/useRequest';
import { formatDeviceTime, formatKoreanTime, joinFacts } from '@/i18n/formats';
import type { FuelType } from '@/model/fuel';
import { phoneLink } from '@/model/navigationLinks';
import { stationName } from '@/model/shortName';
import { addressOf } from '@/model/station';
import type { StationRecord } from '@/model/stationRecord';
import { stationKey } from '@/store/selectors';
import { FILL_ROW, TOUCH_SIZE, TYPE_SCALE } from '@/theme/metrics';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

type StationInfoProps = { record: StationRecord; fuel: FuelType };

/** The address, the registered name and facilities, and the price's age. */
export function StationInfo({ record, fuel }: StationInfoProps): ReactElement {
  const { station, phone, facilities = [] } = record;
  const { t } = useTranslation();
  const { copyAddress, openInApp } = useAppActions();
  const now = useNow();
  const isLoading = useIsPending(stationKey(station.id));
  const address = addressOf(station);
  const callLink = phone ? phoneLink(phone) : null;

  const { reportedAt, fetchedAt = record.fetchedAt } = record.quotes[fuel] ?? {};
  const times = joinFacts([
    reportedAt && t('station.reported', { time: formatKoreanTime(t, reportedAt, now) }),
    t('time.checked', { time: formatDeviceTime(t, fetchedAt, now) }),
    isLoading && t('station.loading'),
  ]);
  // The phone number is first, so that it does not break at a hyphen.
  const extras = joinFacts([
    phone,
    ...facilities.map((facility) => t(`facility.${facility}`)),
    station.name !== stationName(station.name) && station.name,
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
            guardDoubleTap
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
