// Tours the real screens and measures each piece of text against what is drawn behind it, so that a
// new pairing is checked without anyone listing it.
import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { PALETTE } from '@/theme/palette';

import { fake, HOUR, launch, leaveFor, serveAsBuilt, tap, wait } from '../support/app';
import { storeFavourites } from '../support/favourites';
import { GURO, stationNamed } from '../support/fixedStations';
import { phone } from '../support/phone';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const isHost = (node) => typeof node.type === 'string';

/** Under Jest, class names are not turned into styles. */
function colourOf(node, property, prefix) {
  const classes = node.props.className?.split(/\s+/) ?? [];
  const named = Object.entries(PALETTE[phone.colourScheme]).find(([name]) =>
    classes.includes(prefix + name),
  );
  return styleOf(node)[property] ?? named?.[1];
}

const fillOf = (node) => (isHost(node) ? colourOf(node, 'backgroundColor', 'bg-') : undefined);

/** A sheet's paper and a marker's pill are stretched behind their content, not wrapped around it. */
function backdropOf(node) {
  const view = typeof node === 'string' ? undefined : node.findAll(isHost)[0];
  const { position, inset, top, bottom } = view ? styleOf(view) : {};
  const isStretched = inset !== undefined || (top === 0 && bottom === 0);
  if (position !== 'absolute' || !isStretched) return undefined;
  const layers = view.findAll(isHost);
  return layers.every(({ type }) => type === 'View')
    ? layers.map(fillOf).findLast(Boolean)
    : undefined;
}

function backgroundOf(node) {
  if (fillOf(node)) return fillOf(node);
  const siblings = node.parent.children;
  const earlier = siblings.slice(0, siblings.indexOf(node));
  return earlier.map(backdropOf).findLast(Boolean) ?? backgroundOf(node.parent);
}

/** Each pair on the screen, with an example of its text. */
function pairsOnScreen() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'Text' || type === 'TextInput').flatMap(
    (node) => {
      const { placeholder, placeholderTextColor } = node.props;
      const inks = [
        colourOf(node, 'color', 'text-'),
        ...(placeholder ? [placeholderTextColor] : []),
      ];
      const paper = backgroundOf(node);
      return inks.map((ink) => [
        `${ink} on ${paper}`,
        { ink, paper, text: placeholder ?? node.children[0] },
      ]);
    },
  );
}

async function tour() {
  const pairs = [];
  const look = () => pairs.push(...pairsOnScreen());
  async function visit(...steps) {
    for (const step of steps) {
      await tap(step);
      look();
    }
  }

  const gone = { ...stationNamed('해솔'), id: 'gone' };
  await storeFavourites([gone]);
  await launch();
  look();
  await visit('area-chip', 'region-01', `district-${GURO}`, 'area-chip');
  fireEvent.changeText(screen.getByTestId('area-search'), 'gu');
  await wait();
  look();
  await visit('picker-close', 'rank-marker-1', 'rank-marker-3', 'station-star', 'station-star');
  await visit('station-close', 'tab-settings', 'tab-favourites', 'refresh-favourites');
  await visit('favourite-gone', 'station-close');
  await wait(HOUR);
  look();
  fake.failure = 'timeout';
  await leaveFor(HOUR);
  await visit('rank-row-2', 'station-close', 'fuel-DIESEL');

  screen.unmount();
  serveAsBuilt();
  await launch();
  look();
  return [...new Map(pairs).values()];
}

test('the measure agrees with known values', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

test.each(['light', 'dark'])('all text reaches 4.5:1 in the %s theme', async (theme) => {
  phone.colourScheme = theme;
  const pairs = await tour();
  expect(pairs.filter(({ ink, paper }) => !ink || contrast(ink, paper) < 4.5)).toEqual([]);

  // The tour must reach the rarer pairs, and find the right layer behind each.
  const colours = PALETTE[theme];
  const rarer = [
    ['onMarker', 'marker'],
    ['marker', 'onMarker'],
    ['onAccent', 'accent'],
    ['onTint', 'tint'],
    ['cheapest', 'card'],
    ['danger', 'card'],
    ['danger', 'screen'],
    ['ink', 'caution'],
    ['accent', 'raised'],
  ];
  const isSeen = ([ink, paper]) =>
    pairs.some((pair) => pair.ink === colours[ink] && pair.paper === colours[paper]);
  expect(rarer.filter((pair) => !isSeen(pair))).toEqual([]);
});

test.each([
  ['onAccent', 'danger'],
  ['warning', 'card'],
  ['warning', 'screen'],
])('%s on %s, which the tour does not reach, has 4.5:1 too', (ink, paper) => {
  for (const colours of Object.values(PALETTE)) {
    expect(contrast(colours[ink], colours[paper])).toBeGreaterThanOrEqual(4.5);
  }
});
