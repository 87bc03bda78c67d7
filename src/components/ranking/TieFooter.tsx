import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { usePrecisePosition } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { formatAmount, formatMetres, joinFacts } from '@/i18n/formats';
import { metresBetween } from '@/model/geo';
import { nearerTiedStation } from '@/model/saving';
import { stationName } from '@/model/shortName';
import { GUTTER } from '@/theme/metrics';

import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

/** Tenth place usually ties with stations that are not shown. It offers one that is nearer. */
export function TieFooter(): ReactElement | null {
  const { t } = useTranslation();
  const { openStation } = useAppActions();
  const position = usePrecisePosition();
  const topTen = useTopTen();
  if (!topTen?.tie) return null;

  const { items, priceKrw, isOpenEnded } = topTen.tie;
  const parts = { n: items.length, amount: formatAmount(priceKrw) };
  const count = t(isOpenEnded ? 'ranking.atLeastMore' : 'ranking.more', parts);
  const station = position && nearerTiedStation(topTen, position)?.station;
  if (!position || !station) {
    return (
      <AppText
        testID="more-at-price"
        size="small"
        tone="muted"
        style={[styles.text, styles.footer]}
      >
        {count}
      </AppText>
    );
  }

  const offer = joinFacts([
    stationName(station.name),
    formatMetres(metresBetween(position, station)),
  ]);
  return (
    <AppPressable
      testID="more-at-price"
      aria-label={`${count}. ${offer}`}
      onPress={() => openStation(station.id)}
      style={styles.footer}
    >
      <AppText size="small" tone="muted" style={styles.text}>
        {count}
      </AppText>
      <AppText size="small" tone="accent" bold style={styles.text}>
        {offer}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: GUTTER, paddingBottom: 6 },
  text: { textAlign: 'center' },
});
