// Runs the real routes, stores and screens on the test phone, and acts as a driver does. The clock
// is fake and moves only when a test waits.
import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';

import { createFakeSource } from '@/api/fakeSource';

import { fixedStations, GURO } from './fixedStations';
import { resetNativeMap } from './mapStandIn';
import { emit, phone, storage } from './phone';
import { SLIDE_MS } from './sheetStandIn';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
const LAUNCH_TIME = Date.parse('2027-01-05T14:05:00+09:00');

/** What the fake source holds and how it answers. A test may change it at any time. */
export const fake = {};
/** Every call that reaches the source is recorded here. */
export const source = Object.fromEntries(
  Object.keys(createFakeSource(fake)).map((method) => [method, jest.fn()]),
);

let mockConfigured;
jest.mock('@/api/configuredSource', () => ({ configuredSource: () => mockConfigured() }));

export function serveFrom(answering) {
  for (const [name, call] of Object.entries(source)) call.mockImplementation(answering[name]);
  mockConfigured = () => ({ source, isSample: false });
}

/** Lets the app choose its own source, as a build without an Opinet key does. */
export function serveAsBuilt() {
  mockConfigured = jest.requireActual('@/api/configuredSource').configuredSource;
}

export function changeStation({ id }, change) {
  fake.stations = fake.stations.map((each) => (each.id === id ? { ...each, ...change } : each));
}

// Compiles the app now, outside any test's time limit: a cold run on a busy machine takes minutes.
const routes = getMockContext('./app');
routes.keys().forEach((route) => routes(route));

export const consoleNoise = [];

beforeEach(() => {
  jest.useFakeTimers({ now: LAUNCH_TIME });
  resetNativeMap();
  Object.assign(fake, { stations: fixedStations(), delayMs: 0, failure: null });
  serveFrom(createFakeSource(fake));
  for (const level of ['log', 'warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...words) => consoleNoise.push(words.join(' ')));
  }
});

// Any console output fails the test. An act() warning means that it did not wait for the app.
afterEach(() => expect(consoleNoise.splice(0)).toEqual([]));

/** Takes several rounds: React commits only between them, and a commit may start more timers. */
export async function wait(ms = 0) {
  for (const step of [0, ms, 0, 0]) await act(() => jest.advanceTimersByTimeAsync(step));
}

/** Long enough for a sheet to slide in or away. */
export const settle = () => wait(2 * SLIDE_MS);

export async function launch(initialUrl = '/') {
  renderRouter('./app', { initialUrl });
  await settle();
}

/** Only storage survives. */
export async function restart() {
  screen.unmount();
  await launch();
}

const find = (target) => (typeof target === 'string' ? screen.getByTestId(target) : target);

/** Taps an element or a testID, without waiting for a sheet to finish sliding. */
export async function startTap(target) {
  fireEvent.press(find(target));
  await wait();
}

export async function tap(target) {
  await startTap(target);
  await settle();
}

export const tapButton = (name) => tap(screen.getByRole('button', { name }));

export async function chooseArea(code) {
  await tap('area-chip');
  await tap(`region-${code.slice(0, 2)}`);
  await tap(`district-${code}`);
}

/** As a driver who chose this district in an earlier run, and has no saved prices. */
export async function launchIn(districtCode = GURO) {
  const prefs = { regionCode: districtCode.slice(0, 2), districtCode, onboardingDone: true };
  await storage.setItem('live/prefs/1', JSON.stringify(prefs));
  await launch();
}

export async function starRow(rank) {
  await tap(`rank-row-${rank}`);
  await tap('station-star');
  await tap('station-close');
}

export async function actAndSettle(event) {
  act(() => void event());
  await settle();
}

export function setOnline(isOnline) {
  phone.isOnline = isOnline;
  fake.failure = isOnline ? null : 'unreachable';
  return actAndSettle(() => emit('network', { isConnected: isOnline }));
}

export function setColourScheme(scheme) {
  phone.colourScheme = scheme;
  return actAndSettle(() => emit('scheme', scheme));
}

/** A phone runs no timers for an app in the background. */
export async function leaveFor(ms) {
  await actAndSettle(() => emit('change', 'background'));
  jest.setSystemTime(Date.now() + ms);
  await actAndSettle(() => emit('change', 'active'));
}
