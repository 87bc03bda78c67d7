import { use, type ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { FONT_FAMILY, MAX_CONTROL_TEXT_SCALE, TYPE_SCALE, type TypeSize } from '@/theme/metrics';
import { TextScaleContext } from '@/theme/textScaleContext';
import { useColours } from '@/theme/useColours';
import { memoize } from '@/utils/memoize';

export type Tone =
  | 'ink'
  | 'muted'
  | 'accent'
  | 'onAccent'
  | 'onTint'
  | 'onMarker'
  | 'cheapest'
  | 'warning'
  | 'danger';

function sizeStyles(toLength: (dp: number) => number | string): Record<TypeSize, TextStyle> {
  const styles = Object.entries(TYPE_SCALE).map(([size, [fontSize, lineHeight]]) => [
    size,
    { fontSize: toLength(fontSize), lineHeight: toLength(lineHeight) },
  ]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<TypeSize, TextStyle>);
}

// In rem, a browser's text size acts like a phone's.
const DEVICE_SIZES = sizeStyles((dp) => (Platform.OS === 'web' ? `${dp / 16}rem` : dp));
// Limited text is scaled here: Android would not limit its line height, nor a browser its size.
const sizesAt = memoize((scale: number) => sizeStyles((dp) => dp * scale));

// Keeps Korean words whole in a browser, as `lineBreakStrategyIOS` does on an iPhone.
const wholeWords = Platform.select({ web: { wordBreak: 'keep-all' } });

const styles = StyleSheet.create({
  regular: { fontFamily: FONT_FAMILY.regular, ...wholeWords },
  bold: { fontFamily: FONT_FAMILY.strong, ...wholeWords },
  tabular: { fontVariant: ['tabular-nums'] },
});

type AppTextProps = TextProps & {
  size?: TypeSize;
  tone?: Tone;
  bold?: boolean;
  /** Equal-width digits, so that prices line up. */
  tabular?: boolean;
  /** For text in a control of fixed height: it grows less with the device's text size. */
  limitScale?: boolean;
};

/** Text in the theme's type and colours. It is cheapest without a `className`. */
export function AppText(props: AppTextProps): ReactElement {
  const {
    size = 'body',
    tone = 'ink',
    bold,
    tabular,
    limitScale,
    maxFontSizeMultiplier: maxScale = limitScale ? MAX_CONTROL_TEXT_SCALE : undefined,
    style,
    ...rest
  } = props;
  const colours = useColours();
  const sizes = maxScale ? sizesAt(Math.min(use(TextScaleContext), maxScale)) : DEVICE_SIZES;
  return (
    <Text
      style={[
        sizes[size],
        bold ? styles.bold : styles.regular,
        tabular && styles.tabular,
        { color: colours[tone] },
        style,
      ]}
      allowFontScaling={!maxScale}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
    />
  );
}
