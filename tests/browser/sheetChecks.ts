import type { Page } from '@playwright/test';

/** Names each sheet that is not where the app says it is. */
export function strandedSheets(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const find = (testId) => document.querySelector(`[data-testid="${testId}"]`);
    const topOf = (element) => element.getBoundingClientRect().top;
    const faults = [];

    for (const [sheet, close] of [
      ['area-picker', 'picker-close'],
      ['station-sheet', 'station-close'],
    ]) {
      const element = find(sheet);
      if (!element) continue;
      // The picker makes an open station inert without closing it.
      const isLeaving =
        element.closest('[inert]') && !(sheet === 'station-sheet' && find('area-picker'));
      if (isLeaving) faults.push(`${sheet} is closed but still there`);
      else if (topOf(find(close)) > innerHeight - 150)
        faults.push(`${sheet} is open but off screen`);
    }

    const toggle = find('list-toggle');
    if (toggle && !toggle.closest('[inert]')) {
      const isHigh = topOf(toggle) < innerHeight / 3;
      if (isHigh !== (toggle.ariaExpanded === 'true'))
        faults.push('the list and its toggle disagree');
      if (topOf(toggle) > innerHeight - 150) faults.push('the list is off screen');
    }
    return faults;
  });
}
