// Measures each character of a text in the app's own fonts, at the device's text size.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { create, type Font } from 'fontkit';

import { ROOT } from '../../../scripts/builds/sandbox';
import { ceilToPixel, type Device } from './device';
import { isTextField, type Props, type View } from './view';

export type TextStyle = Props & {
  fontFamily?: string;
  fontSize?: number;
  fontVariant?: string[];
  lineHeight?: number;
  maxFontSizeMultiplier?: number;
};

/** Lengths are in dp, and already scaled. */
export type Glyph = {
  char: string;
  width: number;
  fontSize: number;
  lineHeight: number;
  style: TextStyle;
};

const DEFAULT_FAMILY = 'Pretendard-Regular';
const DEFAULT_SIZE = 14;
const ZERO_WIDTH = /[\n\u200b\u2060]/;

const fonts = new Map<string, Font>();
const widths = new Map<string, number[]>();

function remembered<Value>(cache: Map<string, Value>, key: string, make: () => Value): Value {
  const value = cache.get(key) ?? make();
  cache.set(key, value);
  return value;
}

const fontOf = ({ fontFamily = DEFAULT_FAMILY }: TextStyle): Font =>
  remembered(
    fonts,
    fontFamily,
    () => create(readFileSync(join(ROOT, 'assets/fonts', `${fontFamily}.otf`))) as Font,
  );

/** In ems. A character that the font lacks comes from the system's font, and counts as a square. */
function widthsOf(text: string, style: TextStyle): number[] {
  const tnum = Boolean(style.fontVariant?.includes('tabular-nums'));
  return remembered(widths, `${style.fontFamily} ${tnum} ${text}`, () => {
    const font = fontOf(style);
    // A phone draws a no-break space as a space. Without ligatures, each character is one glyph.
    const spaced = text.replaceAll('\u00a0', ' ');
    const { glyphs, positions } = font.layout(spaced, { tnum, liga: false, calt: false });
    return positions.map(({ xAdvance }, at) => (glyphs[at]?.id ? xAdvance / font.unitsPerEm : 1));
  });
}

function shape(text: string, style: TextStyle, { platform, textScale }: Device): Glyph[] {
  const { maxFontSizeMultiplier: limit = 0 } = style;
  const scale = style.allowFontScaling === false ? 1 : textScale;
  const limitedScale = limit >= 1 ? Math.min(scale, limit) : scale;
  // Android rounds up to whole pixels, and does not limit a line's height (TextAttributeProps.kt).
  const round = platform === 'android' ? ceilToPixel : Number;
  const lineScale = platform === 'android' ? scale : limitedScale;

  const { ascent, descent, unitsPerEm } = fontOf(style);
  const fontSize = round((style.fontSize ?? DEFAULT_SIZE) * limitedScale);
  const lineHeight = round(
    style.lineHeight ? style.lineHeight * lineScale : (fontSize * (ascent - descent)) / unitsPerEm,
  );
  const ems = widthsOf(text, style);
  return [...text].map((char, at) => {
    const width = ZERO_WIDTH.test(char) ? 0 : (ems[at] ?? 1) * fontSize;
    return { char, width, fontSize, lineHeight, style };
  });
}

export function glyphsOf(view: View, device: Device, inherited: TextStyle = {}): Glyph[] {
  if (view.name === 'RCTRawText') return shape(String(view.props.text), inherited, device);
  const own = Object.entries(view.props).filter(([, value]) => value != null);
  const style: TextStyle = { ...inherited, ...Object.fromEntries(own) };
  if (isTextField(view))
    return shape(String(style.text || style.placeholder || ' '), style, device);
  return view.children.flatMap((child) => glyphsOf(child, device, style));
}
