import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useBookValue } from '@/hooks/useBookValue';
import type { Formatters } from '@/hooks/useFormatters';
import { formatDeviceTime, isToday, joinFacts } from '@/i18n/formats';
import { districtOf } from '@/model/areas/address';
import { findArea } from '@/model/areas/areas';
import { updateFavourite, type Favourite } from '@/model/favourite';
import { stationName } from '@/model/shortName';
import { FILL_ROW, GUTTER, RADIUS, ROW_GAP } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { SwipeToDelete } from './SwipeToDelete';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

type FavouriteRowProps = {
  favourite: Favourite;
  formatters: Formatters;
  now: number;
  /** Puts the price under the name. */
  isStacked: boolean;
};

export const FavouriteRow = memo(function FavouriteRow(props: FavouriteRowProps): ReactElement {
  const { formatters, now, isStacked } = props;
  const favourite = useBookValue((book) => updateFavourite(book, props.favourite, now));
  const { stationId, station, fuel, priceKrw, fetchedAt } = favourite;
  const { t, price, spokenPrice, cautionText, brandName, areaName } = formatters;
  const colours = useColours();
  const { openFavourite, removeFavourite } = useAppActions();
  const remove = useCallback(() => removeFavourite(stationId), [removeFavourite, stationId]);

  const name = stationName(station.name);
  const area = findArea(districtOf(station)?.code ?? null);
  const facts = [brandName(station.brand), area && areaName(area)];
  const fuelName = t(`fuel.${fuel}`);
  const isWithdrawn = favourite.caution === 'withdrawn';
  const noPrice = t(isWithdrawn ? 'station.notReported' : 'station.unknown');
  const updated = priceKrw && t('time.updated', { time: formatDeviceTime(t, fetchedAt, now) });
  // An older day's price would otherwise pass for the cheapest.
  const isDated = priceKrw !== null && !isToday(fetchedAt, now);
  const caution = isWithdrawn && !priceKrw ? null : cautionText(favourite);
  const spokenAmount = priceKrw ? spokenPrice(priceKrw) : noPrice;
  const spoken = [name, caution, ...facts, fuelName, spokenAmount, updated];

  const line = !isStacked && styles.line;
  const fill = !isStacked && styles.fill;
  const renderCard = (isSwiping: boolean): ReactElement => (
    <View style={[styles.card, { backgroundColor: colours.card }]}>
      <AppPressable
        testID={`favourite-${stationId}`}
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => isSwiping || openFavourite(favourite)}
        style={styles.content}
      >
        <View style={line}>
          <AppText bold style={fill}>
            {name}
          </AppText>
          <View style={styles.price}>
            {isDated && <AppIcon icon={ClockAlert} size={14} colour="muted" />}
            <AppText
              size={priceKrw ? 'heading' : 'small'}
              tone={caution || isDated ? 'muted' : 'ink'}
              bold={!isDated}
              tabular
            >
              {priceKrw ? price(priceKrw) : noPrice}
            </AppText>
          </View>
        </View>
        <View style={line}>
          <AppText size="small" tone="muted" style={fill}>
            {updated}
          </AppText>
          <AppText size="small" tone="muted">
            {fuelName}
          </AppText>
        </View>
        <AppText size="small" tone="muted">
          {joinFacts(facts)}
        </AppText>
        {caution && (
          <AppText size="small" tone={favourite.caution === 'notFound' ? 'danger' : 'warning'} bold>
            {caution}
          </AppText>
        )}
      </AppPressable>
      <IconButton
        testID={`delete-${stationId}`}
        guardDoubleTap
        icon={Trash}
        colour="muted"
        label={`${t('favourites.delete')} ${name}`}
        onPress={remove}
      />
    </View>
  );

  return (
    <View style={styles.row}>
      <SwipeToDelete onDelete={remove}>{renderCard}</SwipeToDelete>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: GUTTER, marginBottom: ROW_GAP },
  card: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.card },
  content: { flex: 1, paddingVertical: 8, paddingLeft: 12 },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  price: { flexDirection: 'row', alignItems: 'center', columnGap: 4 },
  fill: FILL_ROW,
});
