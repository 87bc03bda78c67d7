import {
  isLargeText,
  MAX_CONTROL_TEXT_SCALE,
  rowPitch,
  SHEET_HANDLE_HEIGHT,
  TOUCH_SIZE,
  TYPE_SCALE,
} from '@/theme/metrics';

import { RANKING_LENGTH } from '../savedList';
import { clamp, type MapSpace, type Rect, type Size } from './geometry';

export const CONTROL_GAP = 8;
/** From the screen's sides to the map's controls. */
export const CONTROL_MARGIN = 12;

/** Ten full labels fit in this height on a 360 dp phone, at 100% text. */
const LABEL_ROOM = 280;
/** With less than this above the station sheet, fitting all ten would leave none readable. */
const MIN_LABEL_ROOM = 240;
const WELCOME_HEIGHT = 164;
const MAX_ROWS_AT_REST = 3;
/** A message and its buttons are as tall as this many rows. Rows of large text are taller. */
const MESSAGE_ROWS = { usual: 3, largeText: 2 };
const EDGE = 4;
/** Google's terms keep its logo uncovered. The map draws it at the bottom left of its padding. */
const LOGO: Size = { width: 76, height: 30 };
/** At 100% text, for the longest wording and district name in either language. */
const BUTTON_WIDTH = { showAll: 140, searchHere: 212 };
/** A row of buttons on the map, with the gap below it. */
const BUTTON_ROW = TOUCH_SIZE + CONTROL_GAP;
/** Around the two lines of the list's header. */
const HEADER_PADDING = 4;

type Screen = {
  view: Size;
  top: number;
  aboveTabs: number;
  textScale: number;
  hasArea: boolean;
  /** The open station sheet's height, or 0. */
  stationSheet: number;
  /** The measured height of the list's header, whose status may wrap. */
  listHeader?: number;
  /** The ranked sheet shows a message in place of rows. */
  hasMessage?: boolean;
  /** The ranked sheet is open and in view. */
  isListExpanded?: boolean;
};

/** "Search here" is left out where the map has room for only one row of buttons. */
export type MapButtonFrames = { locate: Rect; showAll: Rect; searchHere?: Rect };

export type MapScreenLayout = {
  /** Where labels may go. Opening the list does not change it. */
  space: MapSpace;
  /** Where the camera fits the ten. It may reach under a tall station sheet. */
  fitSpace: MapSpace;
  controlsTop: number;
  /** Null if the open list, a station or the first run's prompt leaves them no room. */
  buttons: MapButtonFrames | null;
  /** How much of the map's bottom lies under a sheet. */
  covered: number;
  /** A toast above this height covers neither Google's logo nor a button at the map's bottom. */
  toastBottom: number;
  /** The ranked sheet's heights: at rest (with rows or a message), open, and on a first run. */
  ranked: { rest: number; full: number; welcome: number; rowsAtRest: number };
};

/** How far the text of labels and map buttons grows. */
export function mapTextScale(textScale: number): number {
  return clamp(textScale, 1, MAX_CONTROL_TEXT_SCALE);
}

/** The list's title and one line of status. Keeping both spares the sheet a jump as a list loads. */
export function minListHeaderHeight(textScale: number): number {
  const lines = TYPE_SCALE.heading[1] * mapTextScale(textScale) + TYPE_SCALE.small[1] * textScale;
  return Math.max(Math.ceil(lines) + HEADER_PADDING, TOUCH_SIZE);
}

/** Shares the screen's height between the controls, the labels and the sheet. */
export function mapScreenLayout(screen: Screen): MapScreenLayout {
  const { view, top, aboveTabs, textScale, hasArea, stationSheet, isListExpanded } = screen;
  const controlsTop = top + CONTROL_GAP;
  const controlsBottom = controlsTop + 2 * TOUCH_SIZE + CONTROL_GAP;
  const freeTop = controlsBottom + EDGE;
  const ranked = rankedSheetHeights(screen, controlsBottom);

  const buttonsAbove = (sheet: number): MapButtonFrames | null =>
    buttonFrames(
      view.width,
      controlsBottom + CONTROL_GAP,
      view.height - sheet - CONTROL_GAP,
      textScale,
    );

  const spaceAbove = (sheet: number): MapSpace => {
    const bottom = Math.max(view.height - sheet - EDGE, freeTop);
    const free = { x: EDGE, y: freeTop, width: view.width - 2 * EDGE, height: bottom - freeTop };
    const logo = { x: 0, y: bottom + EDGE - LOGO.height, ...LOGO };
    const locate = buttonsAbove(sheet)?.locate;
    return { view, free, obstacles: locate ? [logo, locate] : [logo] };
  };

  const resting = hasArea ? ranked.rest : ranked.welcome;
  const belowLabels = Math.max(resting, stationSheet);
  const space = spaceAbove(belowLabels);
  const buttons = isListExpanded ? null : buttonsAbove(belowLabels);

  return {
    space,
    fitSpace: space.free.height >= MIN_LABEL_ROOM ? space : spaceAbove(resting),
    controlsTop,
    buttons,
    covered: isListExpanded ? ranked.full : belowLabels,
    toastBottom: isListExpanded ? aboveTabs : belowLabels + (buttons ? BUTTON_ROW : LOGO.height),
    ranked,
  };
}

function rankedSheetHeights(screen: Screen, controlsBottom: number): MapScreenLayout['ranked'] {
  const { view, aboveTabs, textScale, listHeader = 0, hasMessage } = screen;
  const pitch = rowPitch(textScale);
  const header = Math.max(listHeader, minListHeaderHeight(textScale));
  const frame = SHEET_HANDLE_HEIGHT + header + aboveTabs;
  const belowControls = view.height - controlsBottom;
  // The open list stops short of the controls, so that the logo shows between them.
  const tallest = belowControls - LOGO.height;

  // Larger labels get only part of the room that they would need, since they can drop their names.
  const labelRoom = LABEL_ROOM * Math.sqrt(mapTextScale(textScale));
  const spare = belowControls - 2 * EDGE - labelRoom - frame;
  const messageRows = isLargeText(textScale) ? MESSAGE_ROWS.largeText : MESSAGE_ROWS.usual;
  const minRows = hasMessage ? messageRows : 1;
  const rowsAtRest = clamp(Math.floor(spare / pitch), minRows, MAX_ROWS_AT_REST);
  // The resting list always leaves room for "Locate me".
  const rest = Math.min(frame + rowsAtRest * pitch, belowControls - CONTROL_GAP - BUTTON_ROW);
  const welcome = SHEET_HANDLE_HEIGHT + WELCOME_HEIGHT * Math.max(textScale, 1) + aboveTabs;
  // The extra row holds the line about ties beyond tenth place.
  const full = clamp(frame + (RANKING_LENGTH + 1) * pitch, rest + 1, tallest);
  return { rest, full, welcome: Math.min(welcome, tallest), rowsAtRest };
}

/** "Search here" is centred at the top. "Show the stations" lies between the logo and "Locate me". */
function buttonFrames(
  viewWidth: number,
  top: number,
  bottom: number,
  textScale: number,
): MapButtonFrames | null {
  const height = TOUCH_SIZE;
  if (bottom - top < height) return null;

  const scale = mapTextScale(textScale);
  const y = bottom - height;
  const locate = { x: viewWidth - CONTROL_MARGIN - TOUCH_SIZE, y, width: TOUCH_SIZE, height };
  const showAllRight = locate.x - CONTROL_GAP;
  const showAllWidth = Math.min(BUTTON_WIDTH.showAll * scale, showAllRight - LOGO.width);
  const showAll = { x: showAllRight - showAllWidth, y, width: showAllWidth, height };
  const searchWidth = Math.min(BUTTON_WIDTH.searchHere * scale, viewWidth - 2 * CONTROL_MARGIN);
  const searchHere = { x: (viewWidth - searchWidth) / 2, y: top, width: searchWidth, height };
  return y - top < BUTTON_ROW ? { locate, showAll } : { locate, showAll, searchHere };
}
