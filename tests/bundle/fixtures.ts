import { test as base, expect } from '@playwright/test';

import { App } from './runner/app';
import { bundleFolder, readBundle, withSettings } from './runner/bundles';
import { Device } from './runner/device';

export { expect };

/** Each test gets a first launch on a new device, and fails on any error or warning. */
export const test = base.extend({
  platform: ['android', { option: true }],
  settings: [{}, { option: true }],
  device: async ({ platform, settings }, run) => {
    const device = new Device(platform, settings);
    await run(device);
    expect(device.errors).toEqual([]);
  },
  /** Laid over those in the bundle's app config. */
  buildSettings: [{}, { option: true }],
  bundle: ({ platform, buildSettings }, run) =>
    run(withSettings(readBundle(bundleFolder('current'), platform), buildSettings)),
  app: async ({ bundle, device }, run) => run(await new App(bundle, device).launch()),
});

export const GURO = '0116';

export const chooseGuro = (app) => app.scrollAndTap('area-chip', 'region-01', `district-${GURO}`);

export const GASOLINE = 'B027';
export const DIESEL = 'D047';

/** The stations that the list should rank, worked out from what the stand-in for Opinet holds. */
export const cheapestIn = ({ stations }, code, product = GASOLINE) =>
  stations
    .filter(({ district }) => district.startsWith(code))
    .sort((a, b) => a.prices[product] - b.prices[product] || a.id.localeCompare(b.id))
    .slice(0, 10);

export const priceOf = ({ prices }, product = GASOLINE) => prices[product].toLocaleString('en');

export function expectTopTen(app, code, product = GASOLINE) {
  for (const [index, station] of cheapestIn(app.device, code, product).entries()) {
    expect(app.drawnText(`rank-marker-${index + 1}`)).toContain(priceOf(station, product));
    expect(app.text(`rank-row-${index + 1}`)).toContain(priceOf(station, product));
  }
}
