import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, ROW_GAP } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { CELL_PADDING, HALF_WIDTH_PERCENT, CELL_GAP, TICK_SIZE } from './columns';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

const styles = StyleSheet.create({
  // The details drop under the name when the line is full, so nothing is ever cut.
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
  note: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: CELL_GAP,
  },
});

export type AreaOptionProps = {
  testID: string;
  code: string;
  name: string;
  /** A search result's region, or the time of a recent area's price. */
  note?: string;
  price?: string;
  isPriceBold?: boolean;
  spokenLabel: string;
  isCurrent: boolean;
  isHalf?: boolean;
  onPress: (code: string) => void;
};

export const AreaOption = memo(function AreaOption(props: AreaOptionProps): ReactElement {
  const { testID, code, name, note, price, isPriceBold, spokenLabel, isCurrent, isHalf, onPress } =
    props;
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
      {(note || price || isCurrent) && (
        <View style={styles.details}>
          {note && (
            <AppText size="small" tone="muted" style={styles.note}>
              {note}
            </AppText>
          )}
          {price && (
            <AppText tabular {...(isPriceBold ? { bold: true } : { size: 'small', tone: 'muted' })}>
              {price}
            </AppText>
          )}
          {isCurrent && <AppIcon icon={Check} size={TICK_SIZE} colour="accent" />}
        </View>
      )}
    </AppPressable>
  );
});
