// Breaks text into lines. It fills each line in turn, by a small part of Unicode's rules.
import type { Platform } from '../../../scripts/builds/plan';
import type { Glyph } from './glyphs';
import { isTextField, type View } from './view';

export type Line = {
  text: string;
  glyphs: Glyph[];
  width: number;
  height: number;
  /** It ends where no break is allowed, because a word is wider than the line. */
  splitsWord: boolean;
};

export type Paragraph = {
  /** Those that `numberOfLines` allows. */
  lines: Line[];
  /** Those that give way to an ellipsis. */
  droppedLines: Line[];
  /** Lines were dropped, or the rest are taller than the view. */
  isCut: boolean;
};

const BETWEEN_WORDS = /^([ \u200b][^\u2060]|[-–—/][^\d\u00a0\u2060]|[가-힣]\()/;
const BETWEEN_SYLLABLES = /^([가-힣][가-힣\w]|[\w)][가-힣])/;
/** Yoga's lengths are 32-bit floats. */
const FLOAT_ERROR = 0.01;
const ROUNDING_ERROR = 0.5;

function canBreak(before: Glyph, after: Glyph, platform: Platform): boolean {
  const pair = before.char + after.char;
  const keepsWords = platform === 'ios' && before.style.lineBreakStrategyIOS === 'hangul-word';
  return BETWEEN_WORDS.test(pair) || (!keepsWords && BETWEEN_SYLLABLES.test(pair));
}

/** How many glyphs the first line takes, and whether that splits a word. */
function firstBreak(glyphs: Glyph[], room: number, platform: Platform): [number, boolean] {
  let used = 0;
  let lastBreak = 0;
  for (const [at, glyph] of glyphs.entries()) {
    if (glyph.char === '\n') return [at + 1, false];
    used += glyph.width;
    const before = glyphs[at - 1];
    if (!before || glyph.char === ' ') continue;
    if (canBreak(before, glyph, platform)) lastBreak = at;
    if (used > room + FLOAT_ERROR) return [lastBreak || at, lastBreak === 0];
  }
  return [glyphs.length, false];
}

export const heightOf = (lines: Line[]): number =>
  lines.reduce((sum, { height }) => sum + height, 0);

/** A text's lines in the given width. */
export function wrap(view: View, room: number, platform: Platform): Omit<Paragraph, 'isCut'> {
  const rest = [...(view.glyphs ?? [])];
  const lines: Line[] = [];
  while (rest.length > 0) {
    const [count, splitsWord] = firstBreak(rest, room, platform);
    const glyphs = rest.splice(0, count);
    const height = Math.max(...glyphs.map(({ lineHeight }) => lineHeight));
    while (rest.length > 0 && /[ \n]/.test(glyphs.at(-1)?.char ?? '')) glyphs.pop();
    const width = glyphs.reduce((sum, glyph) => sum + glyph.width, 0);
    lines.push({
      text: glyphs.map(({ char }) => char).join(''),
      glyphs,
      width,
      height,
      splitsWord,
    });
  }
  const limit = isTextField(view) ? 1 : Number(view.props.numberOfLines) || Infinity;
  return { lines: lines.slice(0, limit), droppedLines: lines.slice(limit) };
}

/** A text as it is drawn in the frame that it was given. */
export function paragraphOf(view: View, platform: Platform): Paragraph {
  const { frame, inset } = view;
  const { lines, droppedLines } = wrap(view, frame.width - inset.left - inset.right, platform);
  const isTooTall = heightOf(lines) > frame.height - inset.top - inset.bottom + ROUNDING_ERROR;
  return { lines, droppedLines, isCut: droppedLines.length > 0 || isTooTall };
}
