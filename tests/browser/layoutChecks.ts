import type { Page } from '@playwright/test';

/** Labels that have no price, leave the map, or overlap another label, a control or the sheet. */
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

/** Text in labels and map controls that is cut, wraps, or comes within 3 dp of its box's side. */
export function crampedMapText(page: Page) {
  return page.evaluate(() => {
    const boxes = [
      'rank-marker-',
      'area-chip',
      'area-shortcut-',
      'fuel-',
      'show-all',
      'search-here',
    ]
      .map((id) => `[data-testid^="${id}"]`)
      .join();
    return [...document.querySelectorAll(`:is(${boxes}) [dir="auto"]`)]
      .filter((text) => {
        const range = document.createRange();
        range.selectNodeContents(text);
        const { left, right, height } = range.getBoundingClientRect();
        const box = text.parentElement.closest(boxes).getBoundingClientRect();
        const isWrapped = height > 1.6 * parseFloat(getComputedStyle(text).fontSize);
        const isCut = text.scrollWidth > text.clientWidth;
        return isWrapped || isCut || left < box.left + 3 || right > box.right - 3;
      })
      .map((text) => text.textContent);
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
