import type { Page } from '@playwright/test';

/** Labels that leave the map, or that overlap another label, a control or the sheet. */
export function hiddenLabels(page: Page) {
  return page.evaluate(() => {
    const boxOf = (element) => element.getBoundingClientRect();
    const labels = [...document.querySelectorAll('[data-testid^="rank-marker-"]')];
    return labels.flatMap((label) => {
      const { left, right, top, bottom } = boxOf(label);
      const corners = [left + 3, right - 3].flatMap((x) =>
        [top + 3, bottom - 3].map((y) => [x, y]),
      );
      const isOnTop = corners.every(([x, y]) => label.contains(document.elementFromPoint(x, y)));
      const overlaps = labels.some((other) => {
        const box = boxOf(other);
        const across = Math.min(right, box.right) - Math.max(left, box.left);
        const down = Math.min(bottom, box.bottom) - Math.max(top, box.top);
        // Each position is rounded to a whole pixel.
        return other !== label && across > 2 && down > 2;
      });
      return isOnTop && !overlaps && label.textContent.includes('₩') ? [] : [label.ariaLabel];
    });
  });
}

/** Prices that wrap, or that reach outside their control or the screen. */
export function cutPrices(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"]')]
      .filter(
        (text) => /^₩?[\d,]{5}( ₩\/L|원\/L)?$/.test(text.textContent) && !text.closest('[inert]'),
      )
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const box = range.getBoundingClientRect();
        const holder = text.closest('[data-testid]').getBoundingClientRect();
        const isWrapped = box.height > 1.6 * parseFloat(getComputedStyle(text).fontSize);
        return (
          isWrapped || box.left < holder.left || box.right > Math.min(holder.right, innerWidth)
        );
      })
      .map((text) => text.textContent),
  );
}

export function smallTargets(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('button, input, [role="tab"], [role="radio"]')]
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return control.checkVisibility() && Math.min(width, height) < 43.9;
      })
      .map((control) => control.outerHTML.slice(0, 200)),
  );
}
