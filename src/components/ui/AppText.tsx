import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_CONTROL_TEXT_SCALE, TYPE_SCALE, type TypeSize } from '@/theme/metrics';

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

type AppTextProps = Omit<TextProps, 'style'> & {
  size?: TypeSize;
  tone?: Tone;
  bold?: boolean;
  /** Equal-width digits, so that prices line up. */
  tabular?: boolean;
  /** For text in a control of fixed height: it grows less with the device's text size. */
  limitScale?: boolean;
};

export function AppText(props: AppTextProps): ReactElement {
  const { size = 'body', tone = 'ink', bold, tabular, limitScale, className, ...rest } = props;
  const [fontSize, lineHeight] = TYPE_SCALE[size];
  const face = bold ? 'font-strong' : 'font-regular';
  return (
    <Text
      className={`${SIZES[size]} ${TONES[tone]} ${face} web:break-keep ${className ?? ''}`}
      style={[tabular && { fontVariant: ['tabular-nums'] }, limitScale && { fontSize, lineHeight }]}
      maxFontSizeMultiplier={limitScale ? MAX_CONTROL_TEXT_SCALE : undefined}
      lineBreakStrategyIOS="hangul-word"
      {...rest}
    />
  );
}
