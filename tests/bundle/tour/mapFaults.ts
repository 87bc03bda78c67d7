// Whether the map's sheets, controls and labels take the room that screenLayout keeps for them.
import { CONTROL_GAP, mapScreenLayout } from '@/model/map/screenLayout';
import { rowPitch, SHEET_HANDLE_HEIGHT, TAB_PILL, TOUCH_SIZE } from '@/theme/metrics';

import type { App } from '../runner/app';
import { visibleBoxOf } from '../runner/geometry';
import { isScrollView, lineage, subtree, textOf, type Sides, type View } from '../runner/view';
import { overlap, PRICE, SLACK } from './boxFaults';

const CONTROLS = /^(area-chip|area-shortcut-|fuel-|zoom-|locate|show-all|search-here)/;
const LABELS = /^rank-marker-/;
/** Labels are placed in whole dp, and their targets may touch. */
const LABEL_SLACK = 2;

/** Also true if either is not a number. */
const differ = (a: number, b: number): boolean => !(Math.abs(a - b) <= SLACK);

function scrollViewAround(app: App, testID: string): View | undefined {
  return lineage(app.find(testID)).find(isScrollView);
}

/** The top of the sheet that is in front. */
function sheetTop(app: App): number {
  const content = scrollViewAround(app, 'station-sheet') ?? scrollViewAround(app, 'find-near-me');
  return app.box(content ?? 'list-header').y - SHEET_HANDLE_HEIGHT;
}

function sheetFaults(app: App): string[] {
  const { screen } = app.device;
  const covered = screen.height - sheetTop(app);
  const kept = (app.map.view.props.mapPadding as Sides).bottom;
  return differ(covered, kept) ? [`The sheet covers ${covered} dp, where ${kept} are kept`] : [];
}

/** It shows the first price, and whole rows unless it is as tall as "Locate me" allows. */
function restingListFaults(app: App): string[] {
  const { screen: view, insets, textScale } = app.device;
  if (!app.find('locate')) return ['"Locate me" is missing'];
  const aboveTabs = insets.bottom + TAB_PILL.height + 2 * TAB_PILL.lift;
  const screen = { view, top: insets.top, aboveTabs, textScale, hasArea: true, stationSheet: 0 };
  const { free } = mapScreenLayout(screen).space;
  const isTallest = app.box('locate').y < free.y + CONTROL_GAP;

  const list = subtree(app.get('list-header').parent ?? app.views.root).find(isScrollView);
  const height = view.height - aboveTabs - app.box(list ?? 'list-header').y;
  const pitch = rowPitch(textScale);
  const hasPartRow = differ(height, Math.round(height / pitch) * pitch);
  if (hasPartRow && !isTallest) return [`The list shows ${height} dp of ${pitch} dp rows`];

  const firstRow = app.find('rank-row-1');
  const price =
    firstRow && subtree(firstRow).find((part) => part.glyphs && PRICE.test(textOf(part)));
  const tabBar = { x: 0, y: view.height - aboveTabs, ...view };
  return price && overlap(app.box(price), tabBar) ? ['The first price is under the tab bar'] : [];
}

/** No control or label covers another, or lies under the sheet. */
function crowding(app: App, testIDs: string[]): string[] {
  const sheet = { x: 0, y: sheetTop(app), ...app.device.screen };
  const boxes = testIDs.map((id) => ({ id, box: visibleBoxOf(app.get(id)) }));
  return boxes.flatMap(({ id, box }, at) =>
    [...boxes.slice(at + 1), { id: 'the sheet', box: sheet }]
      .filter((other) => overlap(box, other.box, LABEL_SLACK))
      .map((other) => `${id} overlaps ${other.id}`),
  );
}

export function mapFaults(app: App): string[] {
  if (!app.find('area-chip')) return [];
  const controls = app.testIDs(CONTROLS);
  const toggle = app.find('list-toggle')?.props.accessibilityState as { expanded: boolean };
  const hasStation = Boolean(app.find('station-sheet'));
  // The open list covers the labels, so that they need not move.
  const isCovered = toggle?.expanded && !hasStation;
  return [
    ...controls
      .filter((id) => differ(app.box(id).height, TOUCH_SIZE))
      .map((id) => `${id} is ${app.box(id).height} dp high`),
    ...sheetFaults(app),
    ...crowding(app, isCovered ? controls : [...controls, ...app.testIDs(LABELS)]),
    ...(toggle && !toggle.expanded && !hasStation ? restingListFaults(app) : []),
  ];
}
