import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useIsPending } from '@/hooks/useRequest';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { MAX_FAVOURITES } from '@/model/favourite';
import { FAVOURITES_REQUEST } from '@/store/selectors';

import { FavouritesList } from './FavouritesList';
import { BusyButton } from '../shell/BusyButton';
import { ScreenLayout } from '../shell/ScreenLayout';
import { AppText } from '../ui/AppText';
import { EmptyState } from '../ui/EmptyState';

function NoFavourites(): ReactElement {
  const { t } = useTranslation();
  const { aboveTabs } = useScreenEdges();
  const { reloadFavourites } = useAppActions();
  const isUnreadable = useAppStore('favourites', (state) => state.isUnreadable);
  const retry = { text: t('action.retry'), onPress: reloadFavourites };
  return (
    <View className="flex-1 justify-center" style={{ paddingBottom: aboveTabs }}>
      {isUnreadable ? (
        <EmptyState icon={TriangleAlert} text={t('favourites.unreadable')} action={retry} />
      ) : (
        <EmptyState icon={Star} text={t('favourites.empty')} />
      )}
    </View>
  );
}

type CountAndRefreshProps = { count: number };

function CountAndRefresh({ count }: CountAndRefreshProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <AppText size="small" tone="muted" tabular>
        {t('favourites.count', { n: count, max: MAX_FAVOURITES })}
      </AppText>
      <BusyButton
        testID="refresh-favourites"
        icon={RefreshCw}
        label={t('action.refresh')}
        isBusy={useIsPending(FAVOURITES_REQUEST)}
        onPress={useAppActions().refreshFavourites}
      />
    </View>
  );
}

export function FavouritesScreen(): ReactElement {
  const { t } = useTranslation();
  const count = useAppStore('favourites', ({ favourites }) => favourites.length);
  const wasDamaged = useAppStore('favourites', (state) => state.wasDamaged);
  return (
    <ScreenLayout
      title={t('tab.favourites')}
      accessory={count > 0 && <CountAndRefresh count={count} />}
    >
      {wasDamaged && (
        <AppText size="small" bold className="mx-4 mb-2 rounded-tile bg-caution px-3 py-1">
          {t('favourites.damaged')}
        </AppText>
      )}
      {count > 0 ? <FavouritesList /> : <NoFavourites />}
    </ScreenLayout>
  );
}
