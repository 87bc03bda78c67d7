import type { Config } from 'tailwindcss';

import { FONT_FAMILY, MAX_COLUMN_WIDTH, RADIUS, TOUCH_SIZE, TYPE_SCALE } from './src/theme/metrics';
import { PALETTE } from './src/theme/palette';

const mapValues = <Value, Mapped>(
  record: Record<string, Value>,
  map: (value: Value, name: string) => Mapped,
): Record<string, Mapped> =>
  Object.fromEntries(Object.entries(record).map(([name, value]) => [name, map(value, name)]));

const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 5, 6, 7, 8, 12, 14];

export default {
  content: ['./app/**/*.tsx', './src/**/*.tsx'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- its types are not a module
  presets: [require('nativewind/preset')],
  // Colours come from variables set at the root, so no class has a dark variant.
  darkMode: 'class',
  theme: {
    colors: mapValues(PALETTE.light, (_, name) => `var(--${name})`),
    fontFamily: FONT_FAMILY,
    // Text is in rem and spacing in px, so that a browser's text size acts like a phone's.
    fontSize: mapValues(TYPE_SCALE, ([size, line]): [string, string] => [
      `${size / 16}rem`,
      `${line / 16}rem`,
    ]),
    spacing: {
      ...Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
      px: '1px',
      touch: `${TOUCH_SIZE}px`,
    },
    borderRadius: mapValues(RADIUS, (radius) => `${radius}px`),
    extend: { maxWidth: { column: `${MAX_COLUMN_WIDTH}px` } },
  },
} satisfies Config;
