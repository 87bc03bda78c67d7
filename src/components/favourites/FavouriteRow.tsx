import Trash from 'lucide-react-native/icons/trash-2';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTextScale } from '@/device/textScale';
import type { FavouriteActions } from '@/hooks/useFavouriteActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useTimeText } from '@/hooks/useTimeText';
import type { Favourite } from '@/model/favourite';
import { isLargeText } from '@/theme/metrics';

import { BrandLine } from '../station/BrandLine';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

const SWIPE_TO_DELETE = 80;
const CLICK_LAG_MS = 100;

function DeleteStrip(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-1 items-end justify-center rounded-card bg-danger pr-4">
      <AppText tone="onAccent" bold>
        {t('favourites.delete')}
      </AppText>
    </View>
  );
}

const renderDeleteStrip = (): ReactElement => <DeleteStrip />;

type FavouriteRowProps = { favourite: Favourite; actions: FavouriteActions };

export const FavouriteRow = memo(function FavouriteRow({
  favourite,
  actions: { remove, showOnMap },
}: FavouriteRowProps): ReactElement {
  const { stationId, station, fuel, lastPriceKrw, lastCheckedAt, notFound } = favourite;
  const { t, price, spokenPrice } = useFormatters();
  const timeText = useTimeText();
  const isTall = isLargeText(useTextScale());
  const swipe = useRef<SwipeableMethods>(null);
  // In a browser the press that began a swipe still ends as a click.
  const isSwiping = useRef(false);
  const endSwipe = (): void => void setTimeout(() => (isSwiping.current = false), CLICK_LAG_MS);

  // The list reuses rows, and a swiped one must not pass its offset on to the next station.
  useLayoutEffect(() => {
    const row = swipe.current;
    return () => row?.reset();
  }, [stationId]);

  const noPrice = t(lastCheckedAt ? 'station.notReported' : 'station.unknown');
  const updated = lastCheckedAt && t('time.updated', { time: timeText(lastCheckedAt) });
  const spoken = [
    station.name,
    notFound && t('favourites.notFound'),
    t(`brand.${station.brand}`),
    t(`fuel.${fuel}`),
    lastPriceKrw ? spokenPrice(lastPriceKrw) : noPrice,
    updated,
  ];

  return (
    <View className="mx-4 mb-1.5">
      <Swipeable
        ref={swipe}
        rightThreshold={SWIPE_TO_DELETE}
        renderRightActions={renderDeleteStrip}
        onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
        onSwipeableWillClose={endSwipe}
        onSwipeableWillOpen={() => {
          endSwipe();
          // A row that could not be removed slides back.
          void remove(stationId).then(() => swipe.current?.close());
        }}
      >
        <View className="flex-row items-center rounded-card bg-card">
          <AppPressable
            testID={`favourite-${stationId}`}
            aria-label={spoken.filter(Boolean).join(', ')}
            onPress={() => isSwiping.current || showOnMap(favourite)}
            className={`flex-1 gap-x-2 py-2 pl-3 ${isTall ? '' : 'flex-row items-center'}`}
          >
            <View className={isTall ? '' : 'flex-1 gap-0.5'}>
              <AppText bold numberOfLines={2}>
                {station.name}
              </AppText>
              <BrandLine brand={station.brand} />
              <AppText size="small" tone="muted">
                {updated}
              </AppText>
            </View>
            <View className={isTall ? '' : 'items-end'}>
              <AppText
                size={lastPriceKrw ? 'heading' : 'small'}
                tone={notFound ? 'muted' : 'ink'}
                bold
                tabular
              >
                {lastPriceKrw ? price(lastPriceKrw) : noPrice}
              </AppText>
              <AppText size="small" tone="muted">
                {t(`fuel.${fuel}`)}
              </AppText>
              {notFound && (
                <AppText size="small" tone="danger" bold>
                  {t('favourites.notFound')}
                </AppText>
              )}
            </View>
          </AppPressable>
          <IconButton
            testID={`delete-${stationId}`}
            icon={Trash}
            colour="muted"
            label={`${t('favourites.delete')} ${station.name}`}
            onPress={() => remove(stationId)}
          />
        </View>
      </Swipeable>
    </View>
  );
});
