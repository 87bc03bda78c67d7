import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusReturnRef } from '@/hooks/useSheetFocus';
import {
  FILL_ROW,
  GUTTER,
  isLargeText,
  RADIUS,
  ROW_GAP,
  rowPitch,
  TYPE_SCALE,
} from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import type { RankRowText } from './useRankRows';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

const BADGE_SIZE = 28;
const PADDING = 4;

/** The rank and the price keep to the top, since a long name can reach below the resting sheet. */
function badgeTop(textScale: number): number {
  const height = isLargeText(textScale)
    ? TYPE_SCALE.heading[1] * textScale + 2 * PADDING
    : rowPitch(textScale) - ROW_GAP;
  return (height - BADGE_SIZE) / 2;
}

function renderNote({ note, noteKind }: RankRowText): ReactElement | null {
  if (note === '') return null;
  if (noteKind === 'caution') {
    return (
      <View style={[styles.line, styles.shrink]}>
        <AppIcon icon={TriangleAlert} size={14} colour="warning" />
        <AppText size="small" tone="warning" bold tabular style={styles.shrink}>
          {note}
        </AppText>
      </View>
    );
  }
  const isLowest = noteKind === 'lowest';
  return (
    <AppText size="small" tone={isLowest ? 'cheapest' : 'muted'} bold={isLowest} tabular>
      {note}
    </AppText>
  );
}

type RankRowProps = RankRowText & {
  textScale: number;
  onOpen: (stationId: string) => void;
  onFocus: (rank: number) => void;
};

export const RankRow = memo(function RankRow(props: RankRowProps): ReactElement {
  const { rank, stationId, name, facts, price, noteKind, isStarred, nearestTag } = props;
  const { spoken, hint, textScale, onOpen, onFocus } = props;
  const colours = useColours();
  const isLarge = isLargeText(textScale);
  const hasCaution = noteKind === 'caution';

  const nameText = (
    <AppText bold style={!isLarge && styles.name}>
      {name}
      {isStarred && <AppText style={{ color: colours.starEdge }}>{'\u00a0★'}</AppText>}
      {nearestTag !== null && (
        <AppText size="small" tone="accent" bold>{`  ${nearestTag}`}</AppText>
      )}
    </AppText>
  );
  const priceText = (
    <AppText size="heading" bold tabular>
      {price}
    </AppText>
  );
  const factsText = (
    <AppText size="small" tone="muted" style={!isLarge && (hasCaution ? styles.grow : styles.fill)}>
      {facts}
    </AppText>
  );

  return (
    <AppPressable
      ref={useFocusReturnRef(stationId)}
      testID={`rank-row-${rank}`}
      aria-label={spoken}
      accessibilityHint={hint}
      onPress={() => onOpen(stationId)}
      onFocus={() => onFocus(rank)}
      style={[
        styles.card,
        { minHeight: rowPitch(textScale) - ROW_GAP, backgroundColor: colours.card },
      ]}
    >
      <View
        style={[
          styles.badge,
          { top: badgeTop(textScale) },
          rank === 1 && { backgroundColor: colours.accent },
        ]}
      >
        <AppText tone={rank === 1 ? 'onAccent' : 'ink'} bold limitScale tabular>
          {rank}
        </AppText>
      </View>
      {isLarge ? (
        <>
          {/* The price leads, since a long name can fill the resting sheet. */}
          <View style={[styles.line, styles.wrapping]}>
            {priceText}
            {renderNote(props)}
          </View>
          {nameText}
          {factsText}
        </>
      ) : (
        <>
          <View style={styles.firstLine}>
            {nameText}
            {priceText}
          </View>
          <View style={[styles.line, hasCaution && styles.cautionFirst]}>
            {factsText}
            {renderNote(props)}
          </View>
        </>
      )}
    </AppPressable>
  );
});

type SkeletonRowProps = { textScale: number };

/** As tall as the row to come, so that nothing jumps when it does. */
export const SkeletonRow = memo(function SkeletonRow({ textScale }: SkeletonRowProps) {
  const backgroundColor = useColours().card;
  const height = rowPitch(textScale) - ROW_GAP;
  return <View testID="skeleton-row" style={[styles.card, { height, backgroundColor }]} />;
});

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    marginHorizontal: GUTTER,
    marginBottom: ROW_GAP,
    paddingVertical: PADDING,
    paddingLeft: BADGE_SIZE + 16,
    paddingRight: 12,
    borderRadius: RADIUS.card,
  },
  badge: {
    position: 'absolute',
    left: 8,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: 6 },
  firstLine: { flexDirection: 'row', alignItems: 'flex-start', columnGap: 6 },
  name: { ...FILL_ROW, alignSelf: 'center' },
  wrapping: { flexWrap: 'wrap' },
  // A caution that leaves the facts too little room stays under the price, and they go below it.
  cautionFirst: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end' },
  fill: FILL_ROW,
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
