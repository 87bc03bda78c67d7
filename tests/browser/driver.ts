import { test as base, expect, type Page } from '@playwright/test';

import type { OpinetServer } from '../support/opinetServer';
import { servePreview, type PreviewKind } from '../support/preview';

export const GURO = '0116';
export const HAEUNDAE = '1009';

const PRODUCTS = { GASOLINE: 'B027', DIESEL: 'D047', PREMIUM: 'B034' };

/** Uses the preview as a driver would. */
class Driver {
  constructor(
    readonly page: Page,
    readonly opinet: OpinetServer,
  ) {}

  get = (testId: string) => this.page.getByTestId(testId);
  tap = (testId: string) => this.get(testId).click();
  button = (name: string) => this.page.getByRole('button', { name, exact: true });
  alert = (text: string | RegExp) => this.page.getByRole('alert').filter({ hasText: text });
  rows = () => this.page.getByTestId(/^rank-row-/);
  markers = () => this.page.getByTestId(/^rank-marker-/);
  sheet = () => this.get('station-sheet');

  async open() {
    await this.page.goto(this.opinet.origin);
    await expect(this.get('area-chip')).toBeVisible();
  }

  async choose(areaCode: string) {
    await this.tap('area-chip');
    await this.tap(`region-${areaCode.slice(0, 2)}`);
    await this.tap(areaCode.length === 2 ? 'entire-region' : `district-${areaCode}`);
    await expect(this.get('area-picker')).toHaveCount(0);
  }

  async openOn(areaCode: string) {
    await this.open();
    await this.choose(areaCode);
    await this.expectTen(areaCode);
  }

  async star(rank: number) {
    await this.tap(`rank-row-${rank}`);
    await this.tap('station-star');
    await expect(this.button('Remove from favourites')).toBeVisible();
    await this.tap('station-close');
  }

  /** Replaces the one saved favourite by copies with the ids F0, F1 and so on, and restarts. */
  async seedFavourites(count: number) {
    await this.page.evaluate((length) => {
      const [saved] = JSON.parse(localStorage['live/favourites/3']);
      const copies = Array.from({ length }, (_, n) => ({
        ...saved,
        station: { ...saved.station, id: `F${n}` },
      }));
      localStorage['live/favourites/3'] = JSON.stringify(copies);
    }, count);
    await this.page.reload();
  }

  /** The right list, worked out from the served stations without the app's code. */
  ten(areaCode: string, fuel = 'GASOLINE') {
    return this.opinet.stations
      .map((station) => ({ ...station, price: station.prices[PRODUCTS[fuel]] }))
      .filter(({ district, price }) => district.startsWith(areaCode) && price > 0)
      .sort((a, b) => a.price - b.price || a.id.localeCompare(b.id))
      .slice(0, 10)
      .map((station) => ({
        ...station,
        won: station.price.toLocaleString('en'),
        ownName: station.name.replace('(주)예시석유 ', ''),
      }));
  }

  async expectTen(areaCode: string, fuel = 'GASOLINE') {
    const ten = this.ten(areaCode, fuel);
    const spoken = ten.map(({ won, ownName }) =>
      expect.stringMatching(`${won}.+ ${literal(ownName)}(\\. [^.]+)?$`),
    );
    for (const shown of [this.rows(), this.markers()]) {
      await expect
        .poll(() =>
          shown.evaluateAll((all) =>
            all
              .sort((a, b) =>
                a.dataset.testid.localeCompare(b.dataset.testid, 'en', { numeric: true }),
              )
              .map((each) => each.ariaLabel),
          ),
        )
        .toEqual(spoken);
    }
  }

  markerBoxes = () =>
    this.markers().evaluateAll((all) => all.map((each) => each.getBoundingClientRect().toJSON()));

  /** Waits until the camera and the sheets have stopped. */
  async settle() {
    let last;
    await expect
      .poll(
        async () => {
          const before = last;
          last = await this.page
            .locator('[data-testid]')
            .evaluateAll((all) => JSON.stringify(all.map((each) => each.getBoundingClientRect())));
          return last === before;
        },
        { intervals: [200] },
      )
      .toBe(true);
  }

  async drag(from: { x: number; y: number }, by: { x: number; y: number }) {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    for (let step = 1; step <= 10; step++) {
      await this.page.mouse.move(from.x + (by.x * step) / 10, from.y + (by.y * step) / 10);
      await this.page.evaluate(() => new Promise(requestAnimationFrame));
    }
    await this.page.mouse.up();
  }
}

const literal = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** Every test also fails on an uncaught error, or on a request to any host but its own. */
export const test = base.extend<{ build: PreviewKind; opinet: OpinetServer; app: Driver }>({
  build: ['keyed', { option: true }],
  opinet: async ({ build }, run) => {
    const opinet = await servePreview(build);
    await run(opinet);
    await opinet.close();
  },
  app: async ({ page, opinet }, run) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.stack));
    await page.context().route(
      ({ hostname }) => !['127.0.0.1', 'localhost'].includes(hostname),
      (route) => {
        faults.push(route.request().url());
        return route.abort();
      },
    );
    await run(new Driver(page, opinet));
    expect(faults).toEqual([]);
  },
});

export { expect };
