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

/** Resolves once no sheet has moved for two frames. */
export function sheetsAtRest(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const places = () =>
      ['area-picker', 'station-sheet', 'list-toggle']
        .map((id) => document.querySelector(`[data-testid="${id}"]`)?.getBoundingClientRect().top)
        .join();
    for (let stillFrames = 0; stillFrames < 2;) {
      const before = places();
      await new Promise(requestAnimationFrame);
      stillFrames = places() === before ? stillFrames + 1 : 0;
    }
  });
}

/**
 * Presses the way out of whatever is in front (a sheet's Close, or else a tab) and expects it to dim.
 * The press is then cancelled, so that nothing changes.
 */
export function deadControls(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const exits = ['picker-close', 'station-close', 'tab-settings'];
    const exit = exits.map((id) => document.querySelector(`[data-testid="${id}"]`)).find(Boolean);
    if (!exit) return [`the app is gone: ${document.body.innerText}`];
    const name = exit.dataset.testid;
    const box = exit.getBoundingClientRect();
    const [clientX, clientY] = [box.x + box.width / 2, box.y + box.height / 2];
    if (!exit.contains(document.elementFromPoint(clientX, clientY))) return [`${name} is covered`];

    const send = (type) =>
      exit.dispatchEvent(new MouseEvent(type, { bubbles: true, buttons: 1, clientX, clientY }));
    const isDimmed = () => getComputedStyle(exit).opacity < 1;
    send('mousedown');
    for (let frame = 0; frame < 20 && !isDimmed(); frame++)
      await new Promise(requestAnimationFrame);
    const hasResponded = isDimmed();
    send('dragstart');
    return hasResponded ? [] : [`${name} does not respond`];
  });
}
