// What the monkey can do. Each action is plain data, so that a failure can print what led to it.
import * as fc from 'fast-check';

const WIDTH = 390;
const HEIGHT = 844;
const PLACES = [
  { latitude: 37.4868, longitude: 126.8575, accuracy: 20 },
  { latitude: 35.1632, longitude: 129.1636, accuracy: 5000 },
  { latitude: 33.59, longitude: 130.4, accuracy: 20 },
];
const SHEET_CONTROLS = /^(area-chip|list-toggle|rank-(row|marker)-|favourite-|tab-map)|-close$/;

const between = (min, max) => fc.integer({ min, max });
const point = fc.record({ x: between(5, WIDTH - 5), y: between(5, HEIGHT - 5) });
const fault = fc.constantFrom('refuse', 'error', 'html', 'cut', 'drop', 'hang');
const mostly = (usual, rare) => fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, rare);

/** The centre of one of the controls that a finger could reach now. */
function findControl(page, pick, pattern) {
  return page.evaluate(
    ([pick, pattern]) => {
      const reachable = [
        ...document.querySelectorAll(
          'button, input, [role="button"], [role="tab"], [role="radio"]',
        ),
      ]
        .filter((each) => new RegExp(pattern).test(each.dataset.testid ?? ''))
        .flatMap((each) => {
          const box = each.getBoundingClientRect();
          const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
          const name = each.dataset.testid ?? each.ariaLabel ?? each.textContent;
          return each.contains(document.elementFromPoint(x, y)) ? [{ x, y, name }] : [];
        });
      return reachable[pick % reachable.length];
    },
    [pick, pattern?.source ?? ''],
  );
}

const tapAmong = (pattern) => ({
  args: { pick: fc.nat(9999), clickCount: mostly(1, fc.constant(2)) },
  async run({ page }, { pick, clickCount }) {
    const control = await findControl(page, pick, pattern);
    if (control) await page.mouse.click(control.x, control.y, { clickCount });
    return control?.name;
  },
});

async function swipe(page, from, to, midway) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move((from.x + to.x) / 2, (from.y + to.y) / 2, { steps: 2 });
  await midway?.();
  await page.mouse.move(to.x, to.y, { steps: 2 });
  await page.mouse.up();
}

const ACTIONS = {
  tapControl: { weight: 30, ...tapAmong() },
  tapSheetControl: { weight: 22, ...tapAmong(SHEET_CONTROLS) },
  tapAnywhere: {
    weight: 6,
    args: { at: point },
    run: ({ page }, { at }) => page.mouse.click(at.x, at.y),
  },
  swipeAnywhere: {
    weight: 6,
    args: { from: point, to: point },
    run: ({ page }, { from, to }) => swipe(page, from, to),
  },
  swipeSheet: {
    weight: 14,
    args: { y: between(100, 760), by: between(-500, 600), goesBack: mostly(false, fc.boolean()) },
    run: ({ page }, { y, by, goesBack }) =>
      swipe(
        page,
        { x: 195, y },
        { x: 195, y: y + by },
        () => goesBack && page.keyboard.press('Escape'),
      ),
  },
  back: { weight: 8, run: ({ page }) => page.keyboard.press('Escape') },
  type: {
    weight: 2,
    args: { text: fc.constantFrom('gu', '중구', 'rkdska', '?', ' ') },
    run: ({ page }, { text }) => page.keyboard.insertText(text),
  },
  network: {
    weight: 4,
    args: { isOffline: mostly(false, fc.constant(true)) },
    run: ({ page }, { isOffline }) => page.context().setOffline(isOffline),
  },
  source: {
    weight: 4,
    args: { fault: mostly(null, fault), delayMs: mostly(0, between(50, 1500)) },
    run: ({ opinet }, { fault, delayMs }) => void Object.assign(opinet, { fault, delayMs }),
  },
  travel: {
    weight: 1,
    args: { to: fc.constantFrom(...PLACES) },
    run: ({ page }, { to }) => page.context().setGeolocation(to),
  },
};

const action = fc.oneof(
  ...Object.entries(ACTIONS).map(([kind, { weight, args }]) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), afterMs: between(0, 160), ...args }),
  })),
);

/** A step is one to three actions in quick succession, so that the later ones meet a transition. */
export function randomSteps(seed, count) {
  const step = fc.oneof(
    fc.tuple(action),
    fc.tuple(action),
    fc.tuple(action, action),
    fc.tuple(action, action, action),
  );
  return fc.sample(fc.noBias(step), { seed, numRuns: count });
}

/** Resolves to a line for the log. */
export async function perform(app, step) {
  const lines = [];
  for (const [index, action] of step.entries()) {
    if (index > 0) await app.page.waitForTimeout(action.afterMs);
    const target = await ACTIONS[action.kind].run(app, action);
    lines.push(JSON.stringify({ ...action, target }));
  }
  return lines.join(' then ');
}
