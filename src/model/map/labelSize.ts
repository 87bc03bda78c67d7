import { TOUCH_SIZE } from '@/theme/metrics';

import type { Size } from './geometry';
import { textWidth } from './textWidth';

/**
 * A full label from left to right: inset, border, paddingStart, badge, gap, text, padding, border,
 * inset. The badge, the font sizes and the line heights grow with the text scale.
 */
export const LABEL = {
  /** From the touch target to the visible pill, so that pills stay apart when targets touch. */
  inset: 2,
  cornerRadius: 10,
  /** Room is always kept for the boldest border, so that selecting a label never resizes it. */
  borderWidth: 2,
  paddingStart: 2,
  /** Between the border and the end of a line of text. */
  padding: 5,
  paddingVertical: 2,
  badgeSize: 20,
  /** The badge above the price, in a label without its name. */
  smallBadgeSize: 16,
  gap: 4,
  nameFontSize: 11,
  nameLineHeight: 14,
  /** Seven Hangul syllables, at 100% text. */
  maxNameWidth: 68,
  priceFontSize: 13,
  priceLineHeight: 16,
} as const;

/** What a label shows, from the most to the least. Where room runs out, the name goes first. */
export const LABEL_FORMS = ['full', 'price', 'rank'] as const;
export type LabelForm = (typeof LABEL_FORMS)[number];

export type LabelText = { name: string; price: string; rank: number | null };

/** Phones round text up to whole pixels, and would cut a price that fits exactly. */
const TEXT_SLACK = 1;

const FRAME = 2 * (LABEL.inset + LABEL.borderWidth);

/** A label's touch target in each form. Native markers need their size before they are drawn. */
export function labelSizes(text: LabelText, textScale: number): Record<LabelForm, Size> {
  const { name, price, rank } = text;
  const priceWidth = textWidth(price, LABEL.priceFontSize * textScale, 'bold') + TEXT_SLACK;
  const nameWidth = textWidth(name, LABEL.nameFontSize * textScale, 'regular') + TEXT_SLACK;
  const badge = LABEL.badgeSize * textScale;
  const lines = (LABEL.nameLineHeight + LABEL.priceLineHeight) * textScale;
  const height = touchable(FRAME + 2 * LABEL.paddingVertical + lines);

  const beforeText = rank === null ? LABEL.padding : LABEL.paddingStart + badge + LABEL.gap;
  const fullWidth = FRAME + beforeText + Math.max(nameWidth, priceWidth) + LABEL.padding;
  const full = { width: touchable(fullWidth), height };
  // A station outside the ten has no rank to be known by, so it keeps its name.
  if (rank === null) return { full, price: full, rank: full };

  const side = touchable(FRAME + 2 * LABEL.paddingStart + badge);
  return {
    full,
    price: { width: touchable(FRAME + priceWidth + 2 * LABEL.gap), height },
    rank: { width: side, height: side },
  };
}

function touchable(length: number): number {
  return Math.max(TOUCH_SIZE, Math.ceil(length));
}
