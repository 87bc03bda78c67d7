import { contentWidth, TYPE_SCALE } from '@/theme/metrics';

export const HALF_WIDTH_PERCENT = 49;
export const CELL_PADDING = 12;
export const TICK_SIZE = 16;
export const CELL_GAP = 6;

/** Average letter widths in em, rounded up. */
const HANGUL_EM = 0.88;
const LATIN_EM = 0.57;
/** The width of 1,819원~ in the smaller type, which may stand under a name. */
const PRICE_EM = 4;

/**
 * Whether each name fits half a row beside a tick, breaking only at spaces. Two columns put all 17
 * regions, and most regions' districts, on one screen.
 */
export function fitsTwoColumns(
  names: readonly string[],
  screenWidth: number,
  textScale: number,
): boolean {
  const rowWidth = contentWidth(screenWidth);
  const room = (rowWidth * HALF_WIDTH_PERCENT) / 100 - 2 * CELL_PADDING - CELL_GAP - TICK_SIZE;
  const roomEm = room / (TYPE_SCALE.body[0] * textScale);
  return (
    PRICE_EM <= roomEm &&
    names
      .flatMap((name) => name.split(' '))
      .every((word) => word.length * (/[가-힣]/.test(word) ? HANGUL_EM : LATIN_EM) <= roomEm)
  );
}
