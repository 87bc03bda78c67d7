import { FlashList } from '@shopify/flash-list';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSlice } from '@/hooks/storesContext';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { MOST_FAVOURITES } from '@/model/favourite';

import { BusyButton } from '../shell/BusyButton';
import { Page } from '../shell/Page';
import { Notice } from '../ui/Notice';
import { Type } from '../ui/Type';
import { FavouriteRow } from './FavouriteRow';

// Swipeable rows are slow to build, so few are built beyond the screen.
const DRAW_DISTANCE = 100;

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  const { aboveTabs } = useScreenEdges();
  const { reload } = useFavouriteActions();
  const status = useSlice('favourites', (state) => state.status);
  const retry = { text: t('action.retry'), onPress: reload };
  return (
    <View className="flex-1 justify-center" style={{ paddingBottom: aboveTabs }}>
      {status === 'loading' && <Notice text={t('ranking.loading')} />}
      {status === 'ready' && <Notice icon={Star} text={t('starred.empty')} />}
      {status === 'unreadable' && (
        <Notice icon={TriangleAlert} text={t('starred.unreadable')} action={retry} />
      )}
    </View>
  );
}

export function FavouritesPage(): ReactElement {
  const { t } = useTranslation();
  const { aboveTabs } = useScreenEdges();
  const actions = useFavouriteActions();
  const { refresh } = actions;
  const favourites = useSlice('favourites', (state) => state.favourites);
  const isRefreshing = useSlice('favourites', (state) => state.isRefreshing);

  if (favourites.length === 0) {
    return (
      <Page title={t('tab.favourites')}>
        <NoFavourites />
      </Page>
    );
  }

  const accessory = (
    <View className="flex-row items-center">
      <Type size="small" tone="muted" isFigure>
        {t('starred.tally', { n: favourites.length, most: MOST_FAVOURITES })}
      </Type>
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
    <Page title={t('tab.favourites')} accessory={accessory}>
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
    </Page>
  );
}
