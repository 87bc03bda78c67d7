import { SHEET_HANDLE_HEIGHT, GUTTER, isLargeText, rowPitch, TOUCH_SIZE } from '@/theme/metrics';

import { RANKING_LENGTH } from '../ranking';
import { clamp, type MapSpace, type Size } from './geometry';

export const CONTROL_GAP = 8;

/** Ten full labels fit in this height on a 360 dp phone. */
const LABEL_ROOM = 270;
/** With less than this above the station sheet, fitting all ten would leave none readable. */
const MIN_LABEL_ROOM = 240;
const WELCOME_HEIGHT = 164;
const EDGE = 4;
/** Google's terms keep its logo uncovered. */
const LOGO: Size = { width: 76, height: 30 };

type Screen = {
  view: Size;
  top: number;
  aboveTabs: number;
  textScale: number;
  hasArea: boolean;
  /** The open station sheet's height, or 0. */
  stationSheet: number;
};

export type MapScreenLayout = {
  space: MapSpace;
  /** Where the camera fits the ten. It may reach under a tall station sheet. */
  fitSpace: MapSpace;
  controlsTop: number;
  /** How much of the map's bottom lies under a sheet. */
  covered: number;
  /** The ranked sheet's heights: at rest, opened, and with the first-run prompt. */
  ranked: { rest: number; full: number; welcome: number; rowsAtRest: number };
};

/** Shares the screen's height between the controls, the labels and the sheet. */
export function mapScreenLayout(screen: Screen): MapScreenLayout {
  const { view, top, aboveTabs, textScale, hasArea, stationSheet } = screen;
  const step = TOUCH_SIZE + CONTROL_GAP;
  const controlsTop = top + CONTROL_GAP;
  const freeTop = controlsTop + 2 * step - EDGE;

  const pitch = rowPitch(textScale);
  const header = isLargeText(textScale) ? Math.ceil(TOUCH_SIZE * textScale) : TOUCH_SIZE;
  const frame = SHEET_HANDLE_HEIGHT + header + aboveTabs;
  const spare = view.height - freeTop - EDGE - LABEL_ROOM - frame;
  const rowsAtRest = clamp(Math.floor(spare / pitch), isLargeText(textScale) ? 1 : 2, 3);
  const tallest = view.height - freeTop;
  const rest = Math.min(frame + rowsAtRest * pitch, tallest - 1);

  const welcome = Math.min(
    SHEET_HANDLE_HEIGHT + WELCOME_HEIGHT * Math.max(textScale, 1) + aboveTabs,
    tallest,
  );

  const spaceAbove = (sheet: number): MapSpace => {
    const bottom = Math.max(view.height - sheet - EDGE, freeTop);
    const free = { x: EDGE, y: freeTop, width: view.width - 2 * EDGE, height: bottom - freeTop };
    const zoomOut = { x: 0, y: freeTop, width: GUTTER + TOUCH_SIZE + EDGE, height: step };
    const logo = { x: 0, y: bottom + EDGE - LOGO.height, ...LOGO };
    return { view, free, obstacles: [zoomOut, logo] };
  };
  const resting = hasArea ? rest : welcome;
  const covered = Math.max(resting, stationSheet);
  const space = spaceAbove(covered);

  return {
    space,
    fitSpace: space.free.height >= MIN_LABEL_ROOM ? space : spaceAbove(resting),
    controlsTop,
    covered,
    ranked: {
      rest,
      full: clamp(frame + RANKING_LENGTH * pitch, rest + 1, tallest),
      welcome,
      rowsAtRest,
    },
  };
}
