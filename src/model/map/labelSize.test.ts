import * as fc from 'fast-check';

import { LABEL, labelSizes } from './labelSize';

const label = { name: '궁동', price: '₩1,819', rank: 1 };
const widthOf = (changes: Partial<Parameters<typeof labelSizes>[0]>, textScale = 1) =>
  labelSizes({ ...label, ...changes }, textScale).full.width;

test('sizes are whole, and large enough for a thumb', () => {
  const text = fc.record({
    name: fc.string({ unit: 'grapheme' }),
    price: fc.constantFrom('', '₩999', '₩1,819'),
    rank: fc.option(fc.integer({ min: 1, max: 10 })),
  });
  fc.assert(
    fc.property(text, fc.double({ min: 1, max: 1.3, noNaN: true }), (each, textScale) => {
      for (const { width, height } of Object.values(labelSizes(each, textScale))) {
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
  const { full, price: priceOnly } = labelSizes(label, textScale);
  expect(full.width).toBeGreaterThan(frame + badge + price + LABEL.padding);
  expect(priceOnly.width).toBeGreaterThan(frame + price + LABEL.padding);
  expect(full.height).toBeGreaterThanOrEqual(frame + lines + 2 * LABEL.paddingVertical);
});

test('only a name wider than the price widens its label', () => {
  expect(widthOf({ name: '구로셀프' })).toBe(widthOf({}));
  expect(widthOf({ name: '행복가득효천' })).toBeGreaterThan(widthOf({}));
});

test('a label without a rank or a price is narrower', () => {
  expect(widthOf({ rank: null })).toBeLessThan(widthOf({}));
  expect(widthOf({ price: '' })).toBeLessThan(widthOf({}));
});
