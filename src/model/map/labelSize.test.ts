import * as fc from 'fast-check';

import { LABEL, labelSize, rankOnlySize } from './labelSize';

const label = { name: '궁동', price: '₩1,819', rank: 1 };
const widthOf = (changes: Partial<Parameters<typeof labelSize>[0]>, textScale = 1) =>
  labelSize({ ...label, ...changes }, textScale).width;

test('sizes are whole, and large enough for a thumb', () => {
  const text = fc.record({
    name: fc.string({ unit: 'grapheme' }),
    price: fc.constantFrom('', '₩999', '₩1,819'),
    rank: fc.option(fc.integer({ min: 1, max: 10 })),
  });
  fc.assert(
    fc.property(text, fc.double({ min: 1, max: 1.3, noNaN: true }), (each, textScale) => {
      for (const { width, height } of [labelSize(each, textScale), rankOnlySize(textScale)]) {
        expect([width % 1, height % 1]).toEqual([0, 0]);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      }
    }),
  );
});

test.each([1, 1.15, 1.3])('the price and both lines fit at text scale %d', (textScale) => {
  // The width of ₩1,819 as Chromium draws it in Pretendard SemiBold 13.
  const price = 48.8 * textScale;
  const frame = 2 * (LABEL.inset + LABEL.borderWidth);
  const badge = LABEL.paddingStart + LABEL.badgeSize * textScale + LABEL.gap;
  const lines = (LABEL.nameLineHeight + LABEL.priceLineHeight) * textScale;
  const { width, height } = labelSize(label, textScale);
  expect(width).toBeGreaterThan(frame + badge + price + LABEL.paddingEnd);
  expect(height).toBeGreaterThanOrEqual(frame + lines);
});

test('a name widens its label up to six syllables and no further', () => {
  expect(widthOf({ name: '구로셀프' })).toBe(widthOf({}));
  expect(widthOf({ name: '행복가득효천' })).toBeGreaterThan(widthOf({}));
  expect(widthOf({ name: '행복가득효천'.repeat(5) })).toBeLessThanOrEqual(
    widthOf({ name: '행복가득효천' }) + 1,
  );
});

test('a label without a rank or a price is narrower', () => {
  expect(widthOf({ rank: null })).toBeLessThan(widthOf({}));
  expect(widthOf({ price: '' })).toBeLessThan(widthOf({}));
});
