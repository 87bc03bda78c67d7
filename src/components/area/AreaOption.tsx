import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW_GAP } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { CELL_PADDING, HALF_WIDTH_PERCENT, CELL_GAP, TICK_SIZE } from './columns';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

const PRICE_TEXT = {
  plain: { size: 'small', tone: 'muted' },
  bold: { bold: true },
  dated: { tone: 'muted' },
} as const;

const styles = StyleSheet.create({
  // What does not fit drops under the name, so nothing is ever cut.
  cell: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: CELL_GAP,
    marginBottom: ROW_GAP,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
  half: { width: `${HALF_WIDTH_PERCENT}%` },
  name: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  ending: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: CELL_GAP,
    marginStart: 'auto',
  },
});

export type AreaOptionProps = {
  testID: string;
  code: string;
  name: string;
  /** A search result's region, or the time of a recent area's price. */
  note?: string;
  price?: string;
  /** A price that is not from today is dated, or it would pass for the cheapest. */
  priceStyle?: 'bold' | 'dated';
  spokenLabel: string;
  isCurrent: boolean;
  isHalf?: boolean;
  onPress: (code: string) => void;
};

export const AreaOption = memo(function AreaOption(props: AreaOptionProps): ReactElement {
  const { testID, code, name, note, price, spokenLabel, isCurrent, isHalf, onPress } = props;
  const { priceStyle = 'plain' } = props;
  const { card } = useColours();
  return (
    <AppPressable
      testID={testID}
      aria-label={spokenLabel}
      onPress={() => onPress(code)}
      guardDoubleTap
      style={[styles.cell, isHalf && styles.half, { backgroundColor: card }]}
    >
      <AppText tone={isCurrent ? 'accent' : 'ink'} style={styles.name}>
        {name}
      </AppText>
      {note && (
        <AppText size="small" tone="muted" style={styles.shrink}>
          {note}
        </AppText>
      )}
      {(price || isCurrent) && (
        <View style={styles.ending}>
          {price && priceStyle === 'dated' && (
            <AppIcon icon={ClockAlert} size={14} colour="muted" />
          )}
          {price && (
            <AppText tabular {...PRICE_TEXT[priceStyle]} style={styles.shrink}>
              {price}
            </AppText>
          )}
          {isCurrent && <AppIcon icon={Check} size={TICK_SIZE} colour="accent" />}
        </View>
      )}
    </AppPressable>
  );
});
