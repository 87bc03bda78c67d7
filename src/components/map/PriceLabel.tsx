import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

import { LABEL, type LabelForm, type LabelText } from '@/model/map/labelSize';
import { FONT_FAMILY } from '@/theme/metrics';
import type { Colours } from '@/theme/palette';
import { memoize } from '@/utils/memoize';

type PriceLabelProps = LabelText & {
  form: LabelForm;
  textScale: number;
  isLowest: boolean;
  /** The price is unusually low or was reported long ago, or the station was not found. */
  hasCaution: boolean;
  isActive: boolean;
  colours: Colours;
};

const BOLD_BORDER = 3;
const CAUTION_SIZE = 14;

type LabelColours = { fill: string; text: string; border: string };

/** All at the lowest price share a fill, and the open station is light where the others are dark. */
function coloursFor({ rank, isLowest, isActive, colours }: PriceLabelProps): LabelColours {
  const { accent, onAccent, marker, onMarker, ink } = colours;
  if (isActive) return { fill: onMarker, text: marker, border: accent };
  const border = rank === 1 ? ink : onMarker;
  return isLowest
    ? { fill: accent, text: onAccent, border }
    : { fill: marker, text: onMarker, border };
}

/**
 * A station's label on the map. It is sized by labelSizes before it is drawn, so its text is scaled
 * here and not by the device. Rank 1 alone has a filled badge and a bold outline.
 */
export const PriceLabel = memo(function PriceLabel(props: PriceLabelProps): ReactElement {
  const { name, price, rank, form, textScale, hasCaution, isActive, colours } = props;
  const { fill, text, border } = coloursFor(props);
  const scaled = scaledStyles(textScale);
  const isFirst = rank === 1;
  const isFull = form === 'full';
  const isCentred = !isFull || rank === null;
  const borderWidth = isFirst ? BOLD_BORDER : isActive ? LABEL.borderWidth : 1;

  return (
    <>
      {isFirst && <View style={[styles.halo, { backgroundColor: colours.screen }]} />}
      <View
        style={[
          styles.pill,
          isFirst && styles.boldPill,
          { backgroundColor: fill, borderColor: border, borderWidth },
        ]}
      >
        {rank !== null && (
          <Text
            allowFontScaling={false}
            style={[
              form === 'price' ? scaled.smallBadge : scaled.badge,
              isFull && styles.besideText,
              isFirst ? { backgroundColor: text, color: fill } : { color: text },
            ]}
          >
            {rank}
          </Text>
        )}
        {isFull && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[scaled.name, !isCentred && scaled.afterBadge, { color: text }]}
          >
            {name}
          </Text>
        )}
        {form !== 'rank' && price !== '' && (
          <Text
            allowFontScaling={false}
            style={[scaled.price, !isCentred && scaled.afterBadge, { color: text }]}
          >
            {price}
          </Text>
        )}
      </View>
      {hasCaution && (
        <Text
          allowFontScaling={false}
          style={[styles.caution, { backgroundColor: colours.star, color: colours.marker }]}
        >
          !
        </Text>
      )}
    </>
  );
});

/** One Text that draws a disc around its own characters, which saves a view. */
function disc(size: number, fontSize: number): TextStyle {
  return {
    width: size,
    height: size,
    borderRadius: size / 2,
    overflow: 'hidden',
    fontFamily: FONT_FAMILY.strong,
    fontSize,
    lineHeight: size,
    textAlign: 'center',
  };
}

const scaledStyles = memoize((scale: number) =>
  StyleSheet.create({
    badge: disc(LABEL.badgeSize * scale, LABEL.priceFontSize * scale),
    smallBadge: disc(LABEL.smallBadgeSize * scale, LABEL.nameFontSize * scale),
    afterBadge: {
      alignSelf: 'flex-start',
      marginStart: LABEL.paddingStart + LABEL.badgeSize * scale + LABEL.gap,
    },
    name: {
      fontFamily: FONT_FAMILY.regular,
      fontSize: LABEL.nameFontSize * scale,
      lineHeight: LABEL.nameLineHeight * scale,
    },
    price: {
      fontFamily: FONT_FAMILY.strong,
      fontSize: LABEL.priceFontSize * scale,
      lineHeight: LABEL.priceLineHeight * scale,
      fontVariant: ['tabular-nums'],
    },
  }),
);

const styles = StyleSheet.create({
  halo: { position: 'absolute', inset: 0, borderRadius: LABEL.cornerRadius + LABEL.inset },
  pill: {
    position: 'absolute',
    inset: LABEL.inset,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: LABEL.cornerRadius,
  },
  boldPill: { inset: LABEL.inset - 1, borderRadius: LABEL.cornerRadius + 1 },
  besideText: { position: 'absolute', start: LABEL.paddingStart },
  caution: { ...disc(CAUTION_SIZE, LABEL.nameFontSize), position: 'absolute', top: 0, start: 0 },
});
