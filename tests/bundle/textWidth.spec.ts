// Here rather than beside the model, because Jest cannot load fontkit's ES modules.
import { join } from 'node:path';

import { expect, test } from '@playwright/test';
import { openSync } from 'fontkit';

import { textWidth } from '@/model/map/textWidth';
import { FONT_FAMILY } from '@/theme/metrics';

import { ROOT } from '../../scripts/builds/sandbox';

const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const CHARACTERS = [...`${LETTERS}${LETTERS.toUpperCase()}0123456789 ,.·/()&#-—…가힘`];
const FAMILIES = { regular: FONT_FAMILY.regular, bold: FONT_FAMILY.strong };

for (const [weight, family] of Object.entries(FAMILIES)) {
  test(`no ${weight} character is wider in the font than textWidth says`, () => {
    const font = openSync(join(ROOT, 'assets/fonts', `${family}.otf`));
    const isWider = (character) =>
      font.layout(character, { tnum: weight === 'bold' }).advanceWidth >
      textWidth(character, font.unitsPerEm, weight);
    expect(CHARACTERS.filter(isWider)).toEqual([]);
  });
}
