import { test as base, expect } from '@playwright/test';

import { App } from './runner/app';
import { bundleFolder, readBundle } from './runner/bundles';
import { Device } from './runner/device';

export { expect };

/** Each test gets a first launch on a new device, and fails on any JavaScript error. */
export const test = base.extend({
  platform: ['android', { option: true }],
  settings: [{}, { option: true }],
  device: async ({ platform, settings }, run) => {
    const device = new Device(platform, settings);
    await run(device);
    expect(device.errors).toEqual([]);
  },
  bundle: ({ platform }, run) => run(readBundle(bundleFolder('current'), platform)),
  app: async ({ bundle, device }, run) => run(await new App(bundle, device).launch()),
});

export const GURO = '0116';

export const chooseGuro = (app) => app.scrollAndTap('area-chip', 'region-01', `district-${GURO}`);

/** The stations that the list should rank, worked out from what the stand-in for Opinet holds. */
export const cheapestIn = ({ stations }, code) =>
  stations
    .filter(({ district }) => district === code)
    .sort((a, b) => a.prices.B027 - b.prices.B027 || a.id.localeCompare(b.id))
    .slice(0, 10);

export const priceOf = ({ prices }) => prices.B027.toLocaleString('en');

export function expectTopTen(app, code) {
  for (const [index, station] of cheapestIn(app.device, code).entries()) {
    expect(app.drawnText(`rank-marker-${index + 1}`)).toContain(priceOf(station));
    expect(app.text(`rank-row-${index + 1}`)).toContain(priceOf(station));
  }
}
