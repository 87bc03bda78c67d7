// One drive through every screen and state of the app.
import { centreOf } from '@/model/areas/places';

import { katecProjection, type ServedStation } from '../../support/inventedStations';
import type { App } from '../runner/app';
import { TOUCH_SLOP } from '../runner/finger';
import { HARD_DISTRICT, harden, hardStations } from './stations';

export type Stop = { name: string; app: App };

type Leg = AsyncGenerator<string>;

/** Its English name is the longest. */
const YEONGDEUNGPO = '0111';
const TOAST_MS = 8000;
const BEFORE_REPLY_MS = 200;
const TWO_DAYS_MS = 48 * 3_600_000;
const ROUGH_METRES = 2000;
const FAR = 3000;

function standAt({ device }: App, station: ServedStation | undefined, accuracy = 20): void {
  const { x, y } = katecProjection.forward({ x: (station?.x ?? 0) + 50, y: station?.y ?? 0 });
  device.location.fix = { latitude: y, longitude: x, accuracy };
}

/** Opinet answers every list call with this, until the result is called. */
function answerLists({ device }: App, body: string): () => void {
  const { reply } = device;
  device.reply = (url) => (url.pathname.includes('lowTop10') ? body : reply(url));
  return () => (device.reply = reply);
}

/** Brings a district's centre halfway between the controls and the list. */
async function dragMapTo(app: App, districtCode: string): Promise<void> {
  const { lat, lng } = centreOf(districtCode);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = app.map.region;
  const top = app.box('area-chip').y;
  const zoom = app.box('zoom-in');
  const height = app.box('list-header').y - top;
  const runUp = { x: -TOUCH_SLOP[app.device.platform] };
  await app.drag({ x: 1, y: app.box('locate').y }, runUp, {
    x: ((longitude - lng) / longitudeDelta) * app.device.screen.width,
    y: ((lat - latitude) / latitudeDelta) * height + (zoom.y + zoom.height - top) / 2,
  });
}

async function* firstRun(app: App): Leg {
  yield 'first-run';
  app.device.location.isGranted = false;
  await app.scrollAndTap('find-near-me');
  yield 'locate-denied';
  app.device.location.isGranted = true;
  await app.tap('toast-action');
  yield 'regions';
  await app.scrollAndTap('region-02');
  yield 'districts';
  await app.type('area-search', 'zzz');
  yield 'no-match';
  await app.type('area-search', 'ㅂ');
  yield 'matches';
  await app.type('area-search', '구로');
  await app.tap(`district-${HARD_DISTRICT}`);
}

async function* listAndStation(app: App): Leg {
  yield 'ten';
  await dragMapTo(app, YEONGDEUNGPO);
  yield 'map-moved';
  standAt(app, hardStations(app.device.stations).at(-1));
  await app.tap('locate');
  yield 'located';
  await app.tap('list-toggle');
  yield 'list-open';
  await app.scrollTo('more-at-price');
  yield 'list-end';
  await app.tap('list-toggle', 'rank-marker-2');
  yield 'station-saving';
  await app.tap('station-star', 'station-close', 'rank-marker-1');
  yield 'station-unusual';
  await app.tap('station-star');
  await app.scrollTo('navigate-kakao');
  yield 'station-end';
  await app.scrollAndTap('station-close');
  await app.touch('fuel-DIESEL');
  await app.wait(BEFORE_REPLY_MS);
  yield 'loading';
  await app.wait();
  yield 'nearest';
  await app.tap('fuel-PREMIUM');
  await app.wait();
  yield 'no-stations';
}

async function* failures(app: App): Leg {
  await app.tap('fuel-GASOLINE', 'refresh');
  const mend = answerLists(app, '<html></html>');
  Object.assign(hardStations(app.device.stations)[0]?.prices ?? {}, { B027: 1919 });
  await app.tap('rank-marker-1');
  yield 'price-changed';
  await app.scrollAndTap('station-close');
  await app.tap('refresh');
  yield 'stale';
  mend();
  await app.wait(TOAST_MS);

  await app.tap('area-chip');
  await app.scrollAndTap('region-07');
  await app.touch('entire-region');
  await app.wait();
  yield 'merging';
  await app.wait(TOAST_MS);
  yield 'region';
  const endRefusal = answerLists(app, '{"RESULT":{"OIL":[]}}');
  await app.tap('fuel-DIESEL');
  await app.wait(TOAST_MS);
  yield 'refused';
  endRefusal();
  await app.setOnline(false);
  yield 'offline-unsaved';
  await app.tap('area-chip');
  yield 'recent-areas';
  await app.scrollAndTap(`recent-area-${HARD_DISTRICT}`);
  yield 'offline';
}

/** Every time then carries its day. */
async function* daysLater(app: App): Leg {
  yield 'offline-dated';
  await app.tap('area-chip');
  yield 'recent-dated';
  await app.tap('picker-close', 'tab-favourites');
  yield 'favourites';
  const [favourite = ''] = app.testIDs(/^favourite-/);
  await app.tap(favourite);
  yield 'favourite-open';
  await app.scrollAndTap('station-close');
  await app.tap('tab-favourites');
  // Opinet drops the station.
  Object.assign(hardStations(app.device.stations)[0] ?? {}, { id: 'other' });
  await app.setOnline(true);
  await app.tap('refresh-favourites');
  await app.wait(TOAST_MS);
  yield 'favourite-not-found';
  for (const [index, button] of app.testIDs(/^delete-/).entries()) {
    await app.scrollAndTap(button);
    if (index === 0) yield 'undo';
    await app.wait(TOAST_MS);
  }
  yield 'no-favourites';
  await app.tap('tab-settings');
  yield 'settings';
  await app.drag('default-fuel-last-used', { y: -FAR });
  yield 'settings-end';
  standAt(app, app.device.stations[0], ROUGH_METRES);
  await app.tap('tab-map', 'locate');
  yield 'approximate';
}

async function* breakdowns(app: App): Leg {
  await app.wait(TOAST_MS);
  await app.tap('tab-favourites');
  yield 'favourites-damaged';
  // The list's time is then an error while rendering.
  app.realm.evaluate('Date.prototype.getTimezoneOffset = null');
  await app.tap('tab-map', 'refresh');
  await app.wait();
  app.device.errors.splice(0);
  yield 'crash';
}

/** Takes a first launch on a new device, and pauses at each stop. */
export async function* tour(first: App): AsyncGenerator<Stop> {
  hardStations(first.device.stations).forEach(harden);
  for (const leg of [firstRun, listAndStation, failures])
    for await (const name of leg(first)) yield { name, app: first };
  const app = await first.restart(TWO_DAYS_MS);
  for await (const name of daysLater(app)) yield { name, app };
  app.device.storage.set('live/favourites/3', '[{');
  const damaged = await app.restart();
  for await (const name of breakdowns(damaged)) yield { name, app: damaged };
  yield { name: 'unconfigured', app: await damaged.restart(0, { opinetKey: '' }) };
}
