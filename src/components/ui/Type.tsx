import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { TIGHT_TEXT_SCALE, TYPE_SCALE, type TypeSize } from '@/theme/metrics';

const SIZES: Record<TypeSize, string> = {
  title: 'text-title',
  heading: 'text-heading',
  body: 'text-body',
  small: 'text-small',
  tiny: 'text-tiny',
};

const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onMarker: 'text-onMarker',
  cheapest: 'text-cheapest',
  danger: 'text-danger',
};

export type Tone = keyof typeof TONES;

type TypeProps = Omit<TextProps, 'style'> & {
  size?: TypeSize;
  tone?: Tone;
  isStrong?: boolean;
  /** Equal-width digits, so that prices line up. */
  isFigure?: boolean;
  /** For text in a control of fixed height: it grows less with the device's text size. */
  isTight?: boolean;
};

export function Type(props: TypeProps): ReactElement {
  const { size = 'body', tone = 'ink', isStrong, isFigure, isTight, className, ...rest } = props;
  const [fontSize, lineHeight] = TYPE_SCALE[size];
  const face = isStrong ? 'font-strong' : 'font-regular';
  return (
    <Text
      className={`${SIZES[size]} ${TONES[tone]} ${face} web:break-keep ${className ?? ''}`}
      style={[isFigure && { fontVariant: ['tabular-nums'] }, isTight && { fontSize, lineHeight }]}
      maxFontSizeMultiplier={isTight ? TIGHT_TEXT_SCALE : undefined}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
    />
  );
}
