import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { MAX_FAVOURITES } from '@/model/favourite';

import { FavouriteRow } from './FavouriteRow';
import { BusyButton } from '../shell/BusyButton';
import { ScreenLayout } from '../shell/ScreenLayout';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

// Swipeable rows are slow to build, so few are built beyond the screen.
const DRAW_DISTANCE = 100;

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  const { aboveTabs } = useScreenEdges();
  const { reload } = useFavouriteActions();
  const status = useAppStore('favourites', (state) => state.status);
  const retry = { text: t('action.retry'), onPress: reload };
  return (
    <View className="flex-1 justify-center" style={{ paddingBottom: aboveTabs }}>
      {status === 'loading' && <EmptyState text={t('ranking.loading')} />}
      {status === 'ready' && <EmptyState icon={Star} text={t('favourites.empty')} />}
      {status === 'unreadable' && (
        <EmptyState icon={TriangleAlert} text={t('favourites.unreadable')} action={retry} />
      )}
    </View>
  );
}

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const { aboveTabs } = useScreenEdges();
  const actions = useFavouriteActions();
  const { refresh } = actions;
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const isRefreshing = useAppStore('favourites', (state) => state.isRefreshing);

  if (favourites.length === 0) {
    return (
      <ScreenLayout title={t('tab.favourites')}>
        <NoFavourites />
      </ScreenLayout>
    );
  }

  const accessory = (
    <View className="flex-row items-center">
      <AppText size="small" tone="muted" tabular>
        {t('favourites.tally', { n: favourites.length, most: MAX_FAVOURITES })}
      </AppText>
      <BusyButton
        testID="refresh-favourites"
        icon={RefreshCw}
        label={t('action.refresh')}
        isBusy={isRefreshing}
        onPress={refresh}
      />
    </View>
  );

  return (
    <ScreenLayout title={t('tab.favourites')} accessory={accessory}>
      <FlashList
        testID="favourites-list"
        data={favourites}
        keyExtractor={({ stationId }) => stationId}
        renderItem={({ item }) => <FavouriteRow favourite={item} actions={actions} />}
        drawDistance={DRAW_DISTANCE}
        refreshing={isRefreshing}
        onRefresh={refresh}
        // Anchoring would hide a row that is added or restored at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: aboveTabs }}
      />
    </ScreenLayout>
  );
}
