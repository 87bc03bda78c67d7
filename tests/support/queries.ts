// Queries for what is on the screen, and for what a screen reader is told.
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { nativeMap } from './mapStandIn';

/** Each piece of text within an element, in order. */
export const textsIn = (element) =>
  element
    .findAll((node) => node.type === 'Text')
    .map((text) => text.children.filter((child) => typeof child === 'string').join(''));

export const spokenLabel = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;

const topOf = (node) => StyleSheet.flatten(node.props.style)?.top ?? topOf(node.parent);
/** A list reuses its cells, so only their positions give the order on the screen. */
const listed = (testID) => screen.queryAllByTestId(testID).sort((a, b) => topOf(a) - topOf(b));

export const rows = () => listed(/^rank-row-\d+$/);
export const favouriteRows = () => listed(/^favourite-/);

const rankOf = ({ props }) => Number(/\d+$/.exec(props.testID));
export const markers = () =>
  screen.queryAllByTestId(/^rank-marker-\d+$/).sort((a, b) => rankOf(a) - rankOf(b));

/** The amount printed in each element, such as "1,689". */
export const pricesIn = (elements) =>
  elements.map((element) => /\d,\d{3}/.exec(textsIn(element).join(' '))?.[0]);

export const stationSheet = () => screen.getByTestId('station-sheet');
export const priceTiles = () => screen.getAllByTestId(/^price-[A-Z]+$/).map(spokenLabel);

export const announcements = () =>
  AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([text]) => text);

/** The element that the screen reader was last sent to, if it is still there. */
export function focused() {
  const [view] = AccessibilityInfo.sendAccessibilityEvent.mock.lastCall ?? [];
  return (
    (view && screen.UNSAFE_root.findAll((node) => node.instance === view)[0]?.children[0]) ?? null
  );
}

export const pointOf = ({ lat, lng }) =>
  nativeMap.current.pointOf({ latitude: lat, longitude: lng });

/** Where a marker lies on the screen. */
export function boxOf({ props: { coordinate, anchor, children } }) {
  const { width, height } = StyleSheet.flatten(children.props.style);
  const { x, y } = nativeMap.current.pointOf(coordinate);
  const [left, top] = [x - width * anchor.x, y - height * anchor.y];
  return { left, top, right: left + width, bottom: top + height };
}

/** Clear of the status bar and the sheet. */
export function isInView(place) {
  const { x, y } = pointOf(place);
  const { left, top, right, bottom } = nativeMap.current.window();
  return x > left && x < right && y > top && y < bottom;
}

/** Allows for rounding when points are converted to degrees and back. */
const SLACK = 0.5;

/** The testIDs of labels that are cut off, or that lie on another. */
export function obscuredLabels() {
  const window = nativeMap.current.window();
  const labels = markers().map((marker) => ({ id: marker.props.testID, ...boxOf(marker) }));
  const across = (a, b) => Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const down = (a, b) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  const isCut = (a) =>
    across(a, window) < across(a, a) - SLACK || down(a, window) < down(a, a) - SLACK;
  const isOn = (a, b) => a !== b && across(a, b) > SLACK && down(a, b) > SLACK;
  return labels.filter((a) => isCut(a) || labels.some((b) => isOn(a, b))).map(({ id }) => id);
}

/** The places outside the box that the camera was last asked to fit. */
export function outsideLastMove(places) {
  const { corners } = nativeMap.moves.at(-1);
  const isBetween = (value, axis) =>
    corners.some((corner) => corner[axis] < value) &&
    corners.some((corner) => corner[axis] > value);
  return places.filter(
    ({ lat, lng }) => !isBetween(lat, 'latitude') || !isBetween(lng, 'longitude'),
  );
}
