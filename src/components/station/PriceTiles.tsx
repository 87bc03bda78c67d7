import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { formatDeviceTime } from '@/i18n/formats';
import type { Quote } from '@/model/quote';
import { RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { hasOwnTime, shownPrice } from './tileTimes';
import { AppText } from '../ui/AppText';

type PriceTileProps = { quote: Quote; isLead?: boolean; time?: string };

const PriceTile = memo(function PriceTile(props: PriceTileProps): ReactElement {
  const { quote, isLead = false, time } = props;
  const { fuel } = quote;
  const { t, price, spokenPrice, cautionText } = useFormatters();
  const colours = useColours();
  const name = t(`fuel.${fuel}`);
  const priceKrw = shownPrice(quote, isLead);
  const isUnreported = quote.caution === 'withdrawn';
  const missing = t(isUnreported ? 'station.notReported' : 'station.unknown');
  const caution = priceKrw ? cautionText(quote) : null;
  const spoken = [name, priceKrw ? spokenPrice(priceKrw) : missing, caution, time].filter(Boolean);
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
          {isUnreported ? missing : '–'}
        </AppText>
      )}
      {/* The first tile's caution is spelled out under the tiles. */}
      {caution && !isLead && (
        <AppText size="tiny" tone="warning" bold style={styles.centred}>
          {caution}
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

type PriceTilesProps = { quote: Quote; others: readonly Quote[] };

/** The fuel that was tapped comes first and largest. */
export function PriceTiles({ quote, others }: PriceTilesProps): ReactElement {
  const { t } = useFormatters();
  const now = useNow();
  return (
    <View style={styles.tiles}>
      <PriceTile quote={quote} isLead />
      {others.map((other, slot) => {
        const isDated = shownPrice(other, false) && hasOwnTime(other, quote, now);
        const time = isDated ? formatDeviceTime(t, other.fetchedAt, now) : undefined;
        return <PriceTile key={slot} quote={other} time={time} />;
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
  centred: { textAlign: 'center' },
  lead: { minWidth: '40%', borderWidth: 2 },
});
