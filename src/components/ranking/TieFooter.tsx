import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTopTen } from '@/hooks/useTopTen';
import { formatAmount } from '@/i18n/formats';
import { GUTTER } from '@/theme/metrics';

import { AppText } from '../ui/AppText';

/** Tenth place usually ties with stations that are not shown. */
export function TieFooter(): ReactElement | null {
  const { t } = useTranslation();
  const tie = useTopTen()?.tie;
  if (!tie) return null;
  const parts = { n: tie.count, amount: formatAmount(tie.priceKrw) };
  return (
    <AppText testID="more-at-price" size="small" tone="muted" style={styles.footer}>
      {t(tie.isOpenEnded ? 'ranking.atLeastMore' : 'ranking.more', parts)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  footer: { textAlign: 'center', paddingHorizontal: GUTTER, paddingBottom: 6 },
});
