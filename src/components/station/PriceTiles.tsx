import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { formatDeviceTime } from '@/i18n/formats';
import { isFresh } from '@/model/freshness';
import { FUEL_TYPES, type FuelType } from '@/model/fuel';
import { isUnreported, type StationRecord } from '@/model/stationRecord';
import { RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppText } from '../ui/AppText';

type PriceTileProps = {
  fuel: FuelType;
  isLead: boolean;
  priceKrw: number | undefined;
  isUnreported: boolean;
  /** Set if this price is stale and was fetched at another time than the first tile's. */
  time: string | undefined;
};

const PriceTile = memo(function PriceTile(props: PriceTileProps): ReactElement {
  const { fuel, isLead, priceKrw, time } = props;
  const { t, price, spokenPrice } = useFormatters();
  const colours = useColours();
  const name = t(`fuel.${fuel}`);
  const missing = t(props.isUnreported ? 'station.notReported' : 'station.unknown');
  const spoken = [name, priceKrw ? spokenPrice(priceKrw) : missing, time].filter(Boolean);
  const paint = isLead ? { borderColor: colours.accent } : { backgroundColor: colours.card };
  return (
    <View
      accessible
      role="group"
      testID={`price-${fuel}`}
      aria-label={spoken.join(', ')}
      style={[styles.tile, isLead && styles.lead, paint]}
    >
      <AppText size="small" tone={isLead ? 'ink' : 'muted'}>
        {name}
      </AppText>
      {priceKrw ? (
        <AppText size={isLead ? 'title' : 'body'} bold tabular>
          {price(priceKrw)}
        </AppText>
      ) : (
        <AppText size="small" tone="muted">
          {props.isUnreported ? missing : '–'}
        </AppText>
      )}
      {time !== undefined && (
        <AppText size="tiny" tone="muted">
          {time}
        </AppText>
      )}
    </View>
  );
});

type PriceTilesProps = { record: StationRecord; leadFuel: FuelType };

/** The fuel that was tapped comes first and largest. It keeps its last price if it is withdrawn. */
export function PriceTiles({ record, leadFuel }: PriceTilesProps): ReactElement {
  const { t } = useFormatters();
  const now = useNow();
  const leadFetchedAt = record.quotes[leadFuel]?.fetchedAt;
  return (
    <View style={styles.tiles}>
      {[...new Set([leadFuel, ...FUEL_TYPES])].map((fuel, index) => {
        const isWithdrawn = isUnreported(record, fuel);
        const quote = fuel === leadFuel || !isWithdrawn ? record.quotes[fuel] : undefined;
        const isDated =
          quote && quote.fetchedAt !== leadFetchedAt && !isFresh(quote.fetchedAt, now);
        return (
          <PriceTile
            key={index}
            fuel={fuel}
            isLead={fuel === leadFuel}
            priceKrw={quote?.priceKrw}
            isUnreported={isWithdrawn}
            time={isDated ? formatDeviceTime(t, quote.fetchedAt, now) : undefined}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexGrow: 1,
    minWidth: '27%',
    alignItems: 'center',
    justifyContent: 'center',
    padding: 3,
    borderRadius: RADIUS.card,
  },
  lead: { minWidth: '40%', borderWidth: 2 },
});
