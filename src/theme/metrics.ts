/** Font size and line height. */
export const TYPE_SCALE = {
  title: [22, 28],
  heading: [17, 22],
  body: [15, 20],
  small: [13, 18],
  tiny: [11, 14],
} as const;

export type TypeSize = keyof typeof TYPE_SCALE;

export const FONT_FAMILY = { regular: 'Pretendard-Regular', strong: 'Pretendard-SemiBold' };

/** How far text may grow where it lies on the map or in a bar of fixed height. */
export const MAX_CONTROL_TEXT_SCALE = 1.3;

export const RADIUS = { tile: 8, card: 12, sheet: 16, full: 999 };

export const TOUCH_SIZE = 44;
export const GUTTER = 16;
/** Sheets, lists and the tab bar grow no wider on a tablet. */
export const MAX_COLUMN_WIDTH = 560;

export const TAB_PILL = { height: 60, side: 14, lift: 8 };
export const SAMPLE_BANNER_HEIGHT = 24;
export const SHEET_HANDLE_HEIGHT = 12;
/** How long a sheet takes to move. */
export const SLIDE_MS = 220;

/** A shadow is invisible on a dark background, so there is also a pale outline. */
export const FLOATING_SHADOW = {
  boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.12), 0 1px 6px rgba(0, 0, 0, 0.18)',
};

/** For text that fills a row. Without `minWidth`, a browser widens it to its longest word. */
export const FILL_ROW = { flex: 1, minWidth: 0 };

/** The margin that centres a column of at most MAX_COLUMN_WIDTH. */
export function columnMargin(width: number): number {
  return Math.max(0, (width - MAX_COLUMN_WIDTH) / 2);
}

/** The width between the gutters of a sheet or a list. */
export function contentWidth(screenWidth: number): number {
  return Math.min(screenWidth, MAX_COLUMN_WIDTH) - 2 * GUTTER;
}

export const ROW_GAP = 6;

/** Large text leaves no room for the price beside the name. */
export function isLargeText(textScale: number): boolean {
  return textScale > MAX_CONTROL_TEXT_SCALE;
}

/** A list row's height with its gap. */
export function rowPitch(textScale: number): number {
  const textHeight = isLargeText(textScale) ? 60 : 40;
  return Math.ceil(textHeight * Math.max(textScale, 1)) + 10 + ROW_GAP;
}
