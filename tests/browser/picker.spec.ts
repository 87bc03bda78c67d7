import { expect, GURO, test } from './driver';
import { smallTargets } from './layoutChecks';

const YEONGDEUNGPO = '0111';

/** Cells whose tick is squeezed, or whose text overflows or breaks anywhere but at a space. */
function faultyCells(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[data-testid="area-picker"] button[data-testid]')]
      .filter((cell) => {
        const edge = cell.getBoundingClientRect();
        const tick = cell.querySelector('svg')?.getBoundingClientRect();
        if (tick && (tick.width < 16 || tick.right > edge.right)) return true;
        return [...cell.querySelectorAll('[dir="auto"]')].some(({ firstChild: text }) =>
          [...text.textContent.matchAll(/\S+/g)].some(({ 0: word, index }) => {
            const range = document.createRange();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            const [box, rest] = range.getClientRects();
            return rest || box.right > edge.right || box.bottom > edge.bottom;
          }),
        );
      })
      .map((cell) => cell.ariaLabel),
  );
}

for (const locale of ['en-US', 'ko-KR']) {
  for (const percent of [100, 130, 200]) {
    test.describe(`${locale}, 320 wide, ${percent}% text`, () => {
      test.use({ locale, viewport: { width: 320, height: 568 } });

      test('every cell is whole, and the current one has its tick', async ({
        app,
        page,
        context,
      }) => {
        const browser = await context.newCDPSession(page);
        await browser.send('Page.setFontSizes', {
          fontSizes: { standard: Math.round(0.16 * percent) },
        });
        await app.open();
        for (const code of ['01', GURO, YEONGDEUNGPO]) await app.choose(code);
        await app.tap('area-chip');
        await expect(app.get(`recent-area-${GURO}`)).toContainText(app.ten(GURO)[0].won);
        expect(await faultyCells(page)).toEqual([]);

        await app.tap('region-01');
        await expect(app.get(`district-${YEONGDEUNGPO}`).locator('svg')).toBeVisible();
        expect(await faultyCells(page)).toEqual([]);
        expect(await smallTargets(page)).toEqual([]);

        await app.get('area-search').fill('중구');
        await expect(app.get('district-1512')).toBeAttached();
        expect(await faultyCells(page)).toEqual([]);
      });
    });
  }
}

test('each step starts at its top, and Back ends a search at step 2', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await app.open();
  await app.tap('area-chip');
  await app.settle();
  await app.tap('region-09');
  await expect(app.get('entire-region')).toBeInViewport({ ratio: 1 });

  await app.get('area-search').fill('서울 구로구 구로동');
  await expect(page.getByRole('heading', { name: 'All regions' })).toBeVisible();
  await expect(app.get(`district-${GURO}`)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('heading', { name: 'South Gyeongsang' })).toBeVisible();
  await expect(app.get('area-search')).toHaveValue('');

  await app.get('area-search').fill('rnfhrn');
  await page.keyboard.press('Enter');
  await expect(app.get('area-chip')).toHaveText('Seoul · Guro-gu');
});

test('a search typed over a scrolled list keeps every letter', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 420 });
  await app.open();
  await app.tap('area-chip');
  await app.settle();
  await app.get('region-09').scrollIntoViewIfNeeded();
  await app.settle();
  await expect(app.get('region-01')).not.toBeInViewport();

  // The first letter scrolls the list back to its top.
  await app.get('area-search').pressSequentially('guro', { delay: 150 });
  await expect(app.get('area-search')).toHaveValue('guro');
  await page.keyboard.press('Enter');
  await expect(app.get('area-chip')).toHaveText('Seoul · Guro-gu');
});
