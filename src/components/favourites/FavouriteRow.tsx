import Trash from 'lucide-react-native/icons/trash';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import type { Formatters } from '@/hooks/useFormatters';
import { formatDeviceTime, joinFacts } from '@/i18n/formats';
import { districtOf } from '@/model/areas/address';
import { findArea } from '@/model/areas/areas';
import type { Favourite } from '@/model/favourite';
import { cautionInBook } from '@/model/ranking';
import { stationName } from '@/model/shortName';
import { isUnreported } from '@/model/stationRecord';
import { FILL_ROW, GUTTER, RADIUS, ROW_GAP } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { SwipeToDelete } from './SwipeToDelete';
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

export const FavouriteRow = memo(function FavouriteRow(
  props: FavouriteRowProps,
): ReactElement | null {
  const { favourite, formatters, now, isStacked } = props;
  const { stationId, fuel } = favourite;
  const { t, price, spokenPrice, brandName, areaName } = formatters;
  const colours = useColours();
  const { openFavourite, removeFavourite } = useAppActions();
  const record = useAppStore('book', ({ stations }) => stations.get(stationId));
  const bookCaution = useAppStore('book', (book) => cautionInBook(book, favourite, now));
  const remove = useCallback(() => removeFavourite(stationId), [removeFavourite, stationId]);
  if (!record) return null;

  const { station, notFound } = record;
  const quote = record.quotes[fuel];
  const name = stationName(station.name);
  const area = findArea(districtOf(station)?.code ?? null);
  const facts = [brandName(station.brand), area && areaName(area)];
  const fuelName = t(`fuel.${fuel}`);
  const isWithdrawn = isUnreported(record, fuel);
  const noPrice = quote ? '' : t(isWithdrawn ? 'station.notReported' : 'station.unknown');
  const time = formatDeviceTime(t, quote?.fetchedAt ?? record.fetchedAt, now);
  const updated = t('time.updated', { time });
  const cautionKey = quote && isWithdrawn && !notFound ? 'withdrawn' : bookCaution;
  const caution = cautionKey && t(`caution.${cautionKey}`);
  const spokenAmount = quote ? spokenPrice(quote.priceKrw) : noPrice;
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
          <AppText size={quote ? 'heading' : 'small'} tone={caution ? 'muted' : 'ink'} bold tabular>
            {quote ? price(quote.priceKrw) : noPrice}
          </AppText>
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
          <AppText size="small" tone={notFound ? 'danger' : 'warning'} bold>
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
  fill: FILL_ROW,
});
