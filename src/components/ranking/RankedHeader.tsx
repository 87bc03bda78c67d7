import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useNow } from '@/hooks/useNow';
import { useTimeText } from '@/hooks/useTimeText';
import { useTopTen } from '@/hooks/useTopTen';
import { isFresh } from '@/model/freshness';

import { BusyButton } from '../shell/BusyButton';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

function Age(): ReactElement {
  const { t } = useTranslation();
  const timeText = useTimeText();
  const now = useNow();
  const fetchedAt = useTopTen()?.fetchedAt;
  const request = useAppStore('topTen', (topTen) => topTen.request);
  const isOld = fetchedAt !== undefined && !isFresh(fetchedAt, now);

  return (
    <View className="shrink items-end">
      {fetchedAt && (
        <View className="flex-row items-center gap-1">
          {isOld && (
            <View accessible role="img" aria-label={t('ranking.old')}>
              <AppIcon icon={ClockAlert} size={14} colour="danger" />
            </View>
          )}
          <AppText size="small" tone={isOld ? 'danger' : 'muted'} className="shrink">
            {t('time.updated', { time: timeText(fetchedAt) })}
          </AppText>
        </View>
      )}
      {request && (request.progress || !fetchedAt) && (
        <AppText size="small" tone="muted" tabular accessibilityLiveRegion="polite">
          {request.progress ? t('ranking.progress', request.progress) : t('ranking.loading')}
        </AppText>
      )}
    </View>
  );
}

type RankedHeaderProps = { isExpanded: boolean; onToggle: () => void };

export function RankedHeader({ isExpanded, onToggle }: RankedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const n = useTopTen()?.items.length;
  const isBusy = useAppStore('topTen', ({ request }) => request !== null);
  const refresh = useAppStore('topTen', (topTen) => topTen.refresh);
  const title = n ? t('ranking.title', { n }) : t('ranking.untitled');

  return (
    <View className="flex-row items-center pl-4 pr-2">
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <AppPressable
          testID="list-toggle"
          aria-label={t(isExpanded ? 'ranking.collapse' : 'ranking.expand', { title })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          className="max-w-full flex-row items-center gap-1"
        >
          <AppText size="heading" bold className="shrink">
            {title}
          </AppText>
          <AppIcon icon={isExpanded ? ChevronDown : ChevronUp} size={18} colour="muted" />
        </AppPressable>
        <Age />
      </View>
      <BusyButton
        testID="refresh"
        icon={RefreshCw}
        label={t('action.refresh')}
        isBusy={isBusy}
        onPress={refresh}
      />
    </View>
  );
}
