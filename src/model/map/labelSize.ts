import type { Size } from './geometry';

/**
 * A label from left to right: inset, border, paddingStart, badge, gap, text, paddingEnd, border,
 * inset. The badge, the font sizes, the line heights and maxNameWidth grow with the text scale.
 */
export const LABEL = {
  minTouchSize: 44,
  /** From the touch target to the visible pill, so that pills stay apart when targets touch. */
  inset: 2,
  cornerRadius: 10,
  /** Room is always kept for the boldest border, so that selecting a label never resizes it. */
  borderWidth: 2,
  paddingStart: 2,
  /** Also the start padding of a label with no badge. */
  paddingEnd: 5,
  badgeSize: 20,
  gap: 4,
  nameFontSize: 11,
  nameLineHeight: 14,
  /** Six Hangul syllables. A longer name is ellipsised. */
  maxNameWidth: 58,
  priceFontSize: 13,
  priceLineHeight: 16,
} as const;

export type LabelText = { name: string; price: string; rank: number | null };

type Advances = readonly (readonly [characters: RegExp, ems: number])[];

/** The widest advance of each class in Pretendard Regular. */
const NAME_ADVANCES: Advances = [
  [/[가-힣]/, 0.865],
  [/[ ().,/·Iijlfrt]/, 0.35],
  [/[MWmw]/, 0.915],
  [/[A-Z]/, 0.73],
  [/[\da-z&#-]/, 0.625],
];
/** The same in Pretendard SemiBold, with tabular figures. */
const PRICE_ADVANCES: Advances = [
  [/\d/, 0.643],
  [/,/, 0.28],
  [/[₩원]/, 0.914],
];
/** ㈜, the widest character in station names. */
const OTHER_ADVANCE = 1.14;
/** Phones round text up to whole pixels, and would cut a price that fits exactly. */
const TEXT_SLACK = 1;

const FRAME = 2 * (LABEL.inset + LABEL.borderWidth);

/** A label's touch target. Native markers need their size before their text is drawn. */
export function labelSize({ name, price, rank }: LabelText, textScale: number): Size {
  const textWidth = Math.max(
    Math.min(emsOf(name, NAME_ADVANCES) * LABEL.nameFontSize, LABEL.maxNameWidth),
    emsOf(price, PRICE_ADVANCES) * LABEL.priceFontSize,
  );
  const beforeText =
    rank === null ? LABEL.paddingEnd : LABEL.paddingStart + LABEL.badgeSize * textScale + LABEL.gap;
  return {
    width: touchable(FRAME + beforeText + textWidth * textScale + TEXT_SLACK + LABEL.paddingEnd),
    height: touchable(FRAME + (LABEL.nameLineHeight + LABEL.priceLineHeight) * textScale),
  };
}

export function rankOnlySize(textScale: number): Size {
  const side = touchable(FRAME + 2 * LABEL.paddingStart + LABEL.badgeSize * textScale);
  return { width: side, height: side };
}

function emsOf(text: string, advances: Advances): number {
  let ems = 0;
  for (const character of text) {
    ems += advances.find(([characters]) => characters.test(character))?.[1] ?? OTHER_ADVANCE;
  }
  return ems;
}

function touchable(length: number): number {
  return Math.max(LABEL.minTouchSize, Math.ceil(length));
}
