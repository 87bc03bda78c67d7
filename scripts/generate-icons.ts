// Draws the app's mark, a map pin that holds a drop of fuel, into assets/images.
import { chromium } from '@playwright/test';
import { join } from 'node:path';

import { chromiumPath } from './chromium';

const TEAL = '#0B7A8D';
const LIGHT_TEAL = '#22B8CD';
const WHITE = '#FFFFFF';

// Drawn around the origin, about 100 high. The drop is a hole, so one colour is enough.
const PIN =
  'M-29.4 14.1A39 39 0 1 1 29.4 14.1C21.5 23.2 12 35 4 47.6a4.7 4.7 0 0 1-8 0C-12 35-21.5 23.2-29.4 14.1Z';
const DROP =
  'M-1.7-35.6a2.2 2.2 0 0 1 3.4 0C9-26.5 18-16.5 18-6A18 18 0 0 1-18-6C-18-16.5-9-26.5-1.7-35.6Z';
const GLINT = 'M-10.5-6A10.5 10.5 0 0 0-1.5 4.4';

type Image = {
  name: string;
  pixels: number;
  colour: string;
  /** The mark's height as a share of the image's. */
  scale: number;
  tile?: { radius: number };
};

// Android's launchers keep only a central circle of 61%, and its splash screen crops to one too.
const IMAGES: Image[] = [
  { name: 'icon', pixels: 1024, colour: WHITE, scale: 0.68, tile: { radius: 0 } },
  { name: 'adaptive-icon', pixels: 432, colour: WHITE, scale: 0.45 },
  { name: 'monochrome-icon', pixels: 432, colour: '#000000', scale: 0.45 },
  { name: 'splash', pixels: 640, colour: TEAL, scale: 0.8 },
  { name: 'splash-dark', pixels: 640, colour: LIGHT_TEAL, scale: 0.8 },
  { name: 'favicon', pixels: 48, colour: WHITE, scale: 0.78, tile: { radius: 22 } },
];

function toSvg({ pixels, colour, scale, tile }: Image): string {
  return `<svg width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    ${tile ? `<rect x="-50" y="-50" width="100" height="100" rx="${tile.radius}" fill="${TEAL}"/>` : ''}
    <g transform="scale(${scale}) translate(0 2)">
      <path d="${PIN}${DROP}" fill="${colour}" fill-rule="evenodd"/>
      <path d="${GLINT}" fill="none" stroke="${colour}" stroke-width="3.6" stroke-linecap="round"/>
    </g>
  </svg>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath() });
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.pixels, height: image.pixels });
      await page.setContent(`<body style="margin:0;line-height:0">${toSvg(image)}</body>`);
      const path = join(__dirname, '../assets/images', `${image.name}.png`);
      await page.screenshot({ path, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void main();
