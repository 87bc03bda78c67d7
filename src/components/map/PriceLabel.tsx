import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { LABEL, type LabelText } from '@/model/map/labelSize';
import { FONT_FAMILY } from '@/theme/metrics';
import type { Colours } from '@/theme/palette';

export type PriceLabelProps = LabelText & {
  textScale: number;
  isRankOnly: boolean;
  isOpen: boolean;
  colours: Colours;
};

type Paint = { fill: string; text: string; edge: string; edgeWidth: number };

/** Rank 1 has a bold outline, and the open station is light where the others are dark. */
function paintFor({ rank, isOpen, colours }: PriceLabelProps): Paint {
  const { accent, onAccent, marker, onMarker, ink } = colours;
  const body = isOpen
    ? { fill: onMarker, text: marker }
    : rank === 1
      ? { fill: accent, text: onAccent }
      : { fill: marker, text: onMarker };
  if (rank === 1) return { ...body, edge: isOpen ? accent : ink, edgeWidth: 3 };
  return { ...body, edge: isOpen ? accent : onMarker, edgeWidth: isOpen ? LABEL.borderWidth : 1 };
}

/** Sized by labelSize before it is drawn, so its text is scaled here and not by the device. */
export function PriceLabel(props: PriceLabelProps): ReactElement {
  const { name, price, rank, textScale, isRankOnly, colours } = props;
  const { fill, text, edge, edgeWidth } = paintFor(props);
  const badgeSize = LABEL.badgeSize * textScale;
  const font = (fontFamily: string, size: number, line: number): TextStyle => ({
    fontFamily,
    fontSize: size * textScale,
    lineHeight: line * textScale,
    color: text,
  });
  const figures: TextStyle = {
    ...font(FONT_FAMILY.strong, LABEL.priceFontSize, LABEL.priceLineHeight),
    fontVariant: ['tabular-nums'],
  };

  return (
    <View style={[styles.row, isRankOnly && styles.centred]}>
      {rank === 1 && <View style={[styles.halo, { backgroundColor: colours.screen }]} />}
      <View
        style={[
          styles.pill,
          { backgroundColor: fill, borderColor: edge, borderWidth: edgeWidth },
          rank === 1 && styles.boldPill,
        ]}
      />
      {rank !== null && (
        <View
          style={[
            styles.badge,
            { width: badgeSize, height: badgeSize },
            rank === 1 && { backgroundColor: text },
          ]}
        >
          <Text allowFontScaling={false} style={[figures, rank === 1 && { color: fill }]}>
            {rank}
          </Text>
        </View>
      )}
      {!isRankOnly && (
        <View
          style={[
            styles.words,
            { marginStart: rank === null ? LABEL.paddingEnd : LABEL.gap - LABEL.paddingStart },
          ]}
        >
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={font(FONT_FAMILY.regular, LABEL.nameFontSize, LABEL.nameLineHeight)}
          >
            {name}
          </Text>
          {price !== '' && (
            <Text allowFontScaling={false} style={[figures, styles.price]}>
              {price}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: LABEL.inset + LABEL.borderWidth,
  },
  centred: { justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: LABEL.cornerRadius + LABEL.inset },
  pill: { position: 'absolute', inset: LABEL.inset, borderRadius: LABEL.cornerRadius },
  boldPill: { inset: LABEL.inset - 1, borderRadius: LABEL.cornerRadius + 1 },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LABEL.badgeSize,
    marginHorizontal: LABEL.paddingStart,
  },
  words: { flex: 1 },
  // Runs into the end padding instead of wrapping, should a font be wider than measured.
  price: { marginEnd: -LABEL.inset - LABEL.borderWidth },
});
