import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ActiveStation } from '@/hooks/useActiveStation';
import { useAlertAnnouncement } from '@/hooks/useAlertAnnouncement';
import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useTimeText } from '@/hooks/useTimeText';
import { formatAmount, formatKoreanTime } from '@/i18n/formats';
import type { StationPrices } from '@/model/stationPrices';

import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';

type StationFactsProps = { activeStation: ActiveStation; prices: StationPrices };

/** What the driver should know before trusting the tapped price, if anything. */
function useWarning({
  activeStation: { lookup, quote },
  prices: { change },
}: StationFactsProps): string | null {
  const { t } = useTranslation();
  const time = useTimeText()(quote.fetchedAt);
  if (lookup?.status === 'failed') return t(`fetchError.${lookup.trouble}`);
  if (lookup?.status === 'answered' && !lookup.detail) return t('station.gone');
  if (!change) return null;
  if (change.priceKrw === null) return t('station.withdrawn', { time });
  return t('station.changed', { amount: formatAmount(change.priceKrw), time });
}

export function StationFacts(props: StationFactsProps): ReactElement {
  const { station, quote, detail, lookup } = props.activeStation;
  const { reportedAt } = props.prices;
  const { t } = useTranslation();
  const now = useNow();
  const timeText = useTimeText();
  const lookUp = useAppStore('details', (details) => details.lookUp);
  const warning = useWarning(props);
  useAlertAnnouncement(warning);

  // The tiles come from two calls; the older one dates them all.
  const oldest = detail && detail.fetchedAt < quote.fetchedAt ? detail : quote;
  const times = [
    t('time.updated', { time: timeText(oldest.fetchedAt) }),
    reportedAt && t('station.reported', { time: formatKoreanTime(t, reportedAt, now) }),
  ];
  const extras = detail
    ? [...detail.facilities.map((facility) => t(`facility.${facility}`)), detail.phone]
    : [lookup?.status === 'loading' && t('station.loading')];

  return (
    <View className="justify-center gap-1 py-0.5">
      {warning && (
        <View className="mt-1 flex-row items-center gap-2">
          <AppText
            role="alert"
            size="small"
            bold
            className="flex-1 rounded-tile bg-caution px-3 py-1"
          >
            {warning}
          </AppText>
          {lookup?.status === 'failed' && (
            <ActionButton
              kind="plain"
              text={t('action.retry')}
              onPress={() => lookUp(station.id)}
            />
          )}
        </View>
      )}
      {/* Two lines are kept, so that the sheet does not grow when the detail arrives. */}
      <AppText size="small" tone="muted" className="min-h-[36px]">
        {[times, extras]
          .map((facts) => facts.filter(Boolean).join(' · '))
          .filter(Boolean)
          .join('\n')}
      </AppText>
    </View>
  );
}
