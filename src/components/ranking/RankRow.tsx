import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFocusReturnRef } from '@/hooks/useSheetFocus';
import { FILL_ROW, GUTTER, isLargeText, RADIUS, ROW_GAP, rowPitch } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import type { RankRowText } from './useRankRows';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText, type Tone } from '../ui/AppText';

const BADGE_SIZE = 28;

const NOTE_TONES: Record<RankRowText['noteKind'], Tone> = {
  lowest: 'cheapest',
  dearer: 'muted',
  caution: 'warning',
};

type RankRowProps = RankRowText & {
  textScale: number;
  onOpen: (stationId: string) => void;
  onFocus: (rank: number) => void;
};

export const RankRow = memo(function RankRow(props: RankRowProps): ReactElement {
  const { rank, stationId, name, facts, price, note, noteKind, isStarred, nearestTag } = props;
  const { spoken, hint, textScale, onOpen, onFocus } = props;
  const colours = useColours();
  const isLarge = isLargeText(textScale);

  const nameText = (
    <AppText bold style={!isLarge && styles.fill}>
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
    <AppText size="small" tone="muted" style={!isLarge && styles.fill}>
      {facts}
    </AppText>
  );
  const sign = noteKind === 'caution' && (
    <AppIcon icon={TriangleAlert} size={14} colour="warning" />
  );
  const noteText = (
    <AppText size="small" tone={NOTE_TONES[noteKind]} bold={noteKind !== 'dearer'} tabular>
      {note}
    </AppText>
  );

  return (
    <AppPressable
      ref={useFocusReturnRef(stationId)}
      testID={`rank-row-${rank}`}
      aria-label={spoken}
      accessibilityHint={hint}
      guardDoubleTap
      onPress={() => onOpen(stationId)}
      onFocus={() => onFocus(rank)}
      style={[
        styles.card,
        { minHeight: rowPitch(textScale) - ROW_GAP, backgroundColor: colours.card },
      ]}
    >
      <View style={[styles.badge, rank === 1 && { backgroundColor: colours.accent }]}>
        <AppText tone={rank === 1 ? 'onAccent' : 'ink'} bold limitScale tabular>
          {rank}
        </AppText>
      </View>
      {isLarge ? (
        <>
          {/* The price leads, since a long name can fill the resting sheet. */}
          <View style={[styles.line, styles.wrapping]}>
            {priceText}
            {sign}
            {noteText}
          </View>
          {nameText}
          {factsText}
        </>
      ) : (
        <>
          <View style={styles.line}>
            {nameText}
            {priceText}
          </View>
          <View style={styles.line}>
            {factsText}
            {sign}
            {noteText}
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
    paddingVertical: 4,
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
  wrapping: { flexWrap: 'wrap' },
  fill: FILL_ROW,
});
