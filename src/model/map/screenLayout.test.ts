import * as fc from 'fast-check';

import en from '@/i18n/locales/en.json';
import ko from '@/i18n/locales/ko.json';
import { isLargeText, rowPitch, TOUCH_SIZE, TYPE_SCALE } from '@/theme/metrics';

import { DISTRICTS } from '../areas/areas';
import { overlaps } from './geometry';
import { mapScreenLayout } from './screenLayout';
import { textWidth } from './textWidth';

const PHONE = {
  view: { width: 390, height: 844 },
  top: 47,
  aboveTabs: 110,
  textScale: 1,
  hasArea: true,
  stationSheet: 0,
};
const SMALL_PHONE = { ...PHONE, view: { width: 360, height: 640 }, top: 24, aboveTabs: 76 };

const anyScreen = fc.record({
  view: fc.record({
    width: fc.integer({ min: 320, max: 1024 }),
    height: fc.integer({ min: 568, max: 1366 }),
  }),
  top: fc.integer({ min: 0, max: 86 }),
  aboveTabs: fc.integer({ min: 76, max: 124 }),
  textScale: fc.constantFrom(0.82, 1, 1.15, 1.3, 1.5, 2, 3.1),
  hasArea: fc.boolean(),
  listHeader: fc.integer({ min: TOUCH_SIZE, max: 200 }),
  stationSheet: fc.constantFrom(0, 280, 360),
  hasMessage: fc.boolean(),
});

test.each([
  ['a usual phone', PHONE, 3],
  ['a 375×667 phone', { ...SMALL_PHONE, view: { width: 375, height: 667 }, top: 20 }, 2],
  ['a small phone', SMALL_PHONE, 1],
  ['a small phone with a message', { ...SMALL_PHONE, hasMessage: true }, 3],
  ['a small phone at 200% text', { ...SMALL_PHONE, textScale: 2 }, 1],
])('the resting sheet of %s shows whole rows', (_, screen, count) => {
  const { rest, full, rowsAtRest } = mapScreenLayout(screen).ranked;
  expect(rowsAtRest).toBe(count);
  expect(rest - screen.aboveTabs).toBeGreaterThanOrEqual(
    TOUCH_SIZE + count * rowPitch(screen.textScale),
  );
  expect(full).toBeGreaterThan(rest);
});

test.each([
  [390, 844],
  [360, 740],
])('%i×%i leaves 280 dp for the labels', (width, height) => {
  const { space } = mapScreenLayout({ ...SMALL_PHONE, view: { width, height } });
  expect(space.free.height).toBeGreaterThanOrEqual(280);
});

test('on a tablet the full sheet is no taller than its ten rows and the line about ties', () => {
  const { ranked } = mapScreenLayout({ ...PHONE, view: { width: 820, height: 1180 } });
  expect(ranked.full - ranked.rest).toBe((11 - ranked.rowsAtRest) * rowPitch(1));
});

test('the map is covered by the prompt, the list or a taller station sheet', () => {
  const { ranked } = mapScreenLayout(PHONE);
  const changes = [{ hasArea: false }, {}, { stationSheet: 100 }, { stationSheet: 400 }];
  expect(changes.map((change) => mapScreenLayout({ ...PHONE, ...change }).covered)).toEqual([
    ranked.welcome,
    ranked.rest,
    ranked.rest,
    400,
  ]);
});

test('the ten are fitted above a station sheet, unless it leaves too little room', () => {
  const low = mapScreenLayout({ ...PHONE, stationSheet: 400 });
  const tall = mapScreenLayout({ ...PHONE, stationSheet: 560 });
  expect(low.fitSpace).toEqual(low.space);
  expect(tall.fitSpace).toEqual(mapScreenLayout(PHONE).space);
  expect(tall.space.free.height).toBeLessThan(low.space.free.height);
});

test("labels are kept off Google's logo and the locate button", () => {
  const { space, covered, buttons } = mapScreenLayout(PHONE);
  const [logo, locate] = space.obstacles;
  expect([logo.x, logo.y + logo.height]).toEqual([0, PHONE.view.height - covered]);
  expect(locate).toEqual(buttons.locate);
});

test('no button or toast covers the logo, and no toast covers a button at the bottom', () => {
  fc.assert(
    fc.property(anyScreen, (screen) => {
      const { space, covered, buttons, toastBottom } = mapScreenLayout(screen);
      const [logo] = space.obstacles;
      const bottomRow = buttons ? [buttons.showAll, buttons.locate] : [];
      expect(bottomRow.filter((button) => overlaps(button, logo))).toEqual([]);
      expect(toastBottom).toBeGreaterThanOrEqual(covered + logo.height);
      for (const { y } of bottomRow)
        expect(screen.view.height - toastBottom).toBeLessThanOrEqual(y);
    }),
  );
});

test('the open list leaves the logo a strip below the controls, and moves no label', () => {
  fc.assert(
    fc.property(anyScreen, (screen) => {
      const open = mapScreenLayout({ ...screen, isListExpanded: true });
      const logoTop = screen.view.height - open.covered - open.space.obstacles[0].height;
      expect(open.covered).toBe(open.ranked.full);
      expect(logoTop).toBeGreaterThan(open.controlsTop + 2 * TOUCH_SIZE);
      expect(open.space).toEqual(mapScreenLayout(screen).space);
    }),
  );
});

test('the resting sheet grows with its header, so that its rows stay whole', () => {
  const restWith = (change) => mapScreenLayout({ ...SMALL_PHONE, ...change }).ranked.rest;
  expect(restWith({ listHeader: 62 }) - restWith({})).toBe(18);
  expect(restWith({ textScale: 1.3 }) - restWith({})).toBe(12 + rowPitch(1.3) - rowPitch(1));
});

test('on any screen, "Locate me" lies above the resting list, and no two buttons overlap', () => {
  fc.assert(
    fc.property(anyScreen, (screen) => {
      const { buttons, covered } = mapScreenLayout({ ...screen, hasArea: true, stationSheet: 0 });
      expect(buttons.locate.y + TOUCH_SIZE).toBeLessThan(screen.view.height - covered);
      const frames = Object.values(buttons);
      expect(frames.filter((a) => frames.some((b) => a !== b && overlaps(a, b)))).toEqual([]);
    }),
  );
});

test.each([1, 1.15, 1.3])('at 320 wide and text scale %d, "Search here" cuts no name', (scale) => {
  const view = { width: 320, height: 568 };
  const { searchHere } = mapScreenLayout({ ...SMALL_PHONE, view, textScale: scale }).buttons;
  const paddingAndIcon = 44;
  const texts = DISTRICTS.flatMap(({ name, nameEn }) => [
    ko.map.searchHere.replace('{{district}}', name),
    en.map.searchHere.replace('{{district}}', nameEn),
  ]);
  const widthOf = (text) => textWidth(text, TYPE_SCALE.small[0] * scale, 'bold') + paddingAndIcon;
  expect(texts.filter((text) => widthOf(text) > searchHere.width)).toEqual([]);
});

test('rows are stacked only above 130% text, and are never too low to tap', () => {
  expect([1, 1.3, 1.31, 2].map(isLargeText)).toEqual([false, false, true, true]);
  expect(rowPitch(0.82)).toBe(rowPitch(1));
  expect(rowPitch(1)).toBeGreaterThan(TOUCH_SIZE);
});

test('on any screen, the sheets stay below the controls and the labels between the two', () => {
  fc.assert(
    fc.property(anyScreen, (screen) => {
      const { space, controlsTop, covered, ranked } = mapScreenLayout(screen);
      const { view } = screen;
      const { x, y, width, height } = space.free;
      const controlsBottom = controlsTop + 2 * TOUCH_SIZE;

      expect(controlsTop).toBeGreaterThan(screen.top);
      // The sheet library needs snap points that differ.
      expect(ranked.full).toBeGreaterThan(ranked.rest);
      expect(view.height - Math.max(ranked.full, ranked.welcome)).toBeGreaterThan(controlsBottom);
      expect(y).toBeGreaterThan(controlsBottom);
      expect(Math.min(x, height, view.width - x - width)).toBeGreaterThanOrEqual(0);
      if (height > 0) expect(y + height).toBeLessThanOrEqual(view.height - covered);
    }),
  );
});
