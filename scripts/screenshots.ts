// Paints the bundle tour into build/screenshots: each stop, and one sheet of them all, for each phone.
//   npm run screenshots [-- PATTERN] [--dark]     PATTERN picks among names such as ios-ko-360-100.
import { chromium, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { FONT_FAMILY } from '@/theme/metrics';

import buildBundles from '../tests/bundle/buildBundles';
import { App } from '../tests/bundle/runner/app';
import { bundleFolder, readBundle } from '../tests/bundle/runner/bundles';
import { Device } from '../tests/bundle/runner/device';
import { PHONES } from '../tests/bundle/tour/phones';
import { tour } from '../tests/bundle/tour/route';
import { PLATFORMS } from './builds/plan';
import { ROOT } from './builds/sandbox';
import { chromiumPath } from './chromium';
import { toHtml } from './screenshots/toHtml';

const FOLDER = join(ROOT, 'build/screenshots');

function fontFace(family: string): string {
  const data = readFileSync(join(ROOT, 'assets/fonts', `${family}.otf`), 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/otf;base64,${data}) }`;
}

const STYLE = `${Object.values(FONT_FAMILY).map(fontFace).join('')}
  body { display: inline-grid; grid-template-columns: repeat(8, auto); gap: 12px; padding: 12px;
    margin: 0; font: 16px/24px ${FONT_FAMILY.strong} }
  article > div { position: relative; outline: 1px solid #888 }
  div { position: absolute }
  p { margin: 0; white-space: pre; font-size: 0 }
  span { display: inline-block; text-align: left }
  svg { display: block; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round }`;

async function paintTour(page: Page, phone: string, device: Device): Promise<void> {
  const first = await new App(
    readBundle(bundleFolder('current'), device.platform),
    device,
  ).launch();
  const stops = new Map<string, string>();
  for await (const { name, app } of tour(first)) stops.set(name, toHtml(app));

  const cells = [...stops].map(([name, html]) => `<article id="${name}">${name}${html}</article>`);
  await page.setContent(`<style>${STYLE}</style>${cells.join('')}`);
  await page.evaluate('document.fonts.ready');
  await page.locator('body').screenshot({ path: join(FOLDER, `${phone}.png`), scale: 'css' });
  for (const name of stops.keys())
    await page.locator(`#${name} > div`).screenshot({ path: join(FOLDER, phone, `${name}.png`) });
  console.log(`${join(FOLDER, phone)}.png`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { dark: { type: 'boolean' } },
    allowPositionals: true,
  });
  const pattern = new RegExp(positionals[0] ?? '');
  const colourScheme = values.dark ? 'dark' : 'light';

  await buildBundles();
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage({ deviceScaleFactor: 2 });
    for (const platform of PLATFORMS) {
      for (const [name, settings] of PHONES) {
        const phone = `${platform}-${name}${values.dark ? '-dark' : ''}`;
        if (!pattern.test(phone)) continue;
        await paintTour(page, phone, new Device(platform, { ...settings, colourScheme }));
      }
    }
  } finally {
    await browser.close();
  }
}

void main();
