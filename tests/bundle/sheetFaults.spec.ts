// Faults of the sheet library that only a phone meets.
import { chooseGuro, expect, test } from './fixtures';
import { App } from './runner/app';
import { isScrollView, lineage } from './runner/view';

const SHEETS = [
  { name: 'the ranked list', openers: [], handle: 'list-toggle', content: 'rank-row-1' },
  { name: 'the picker', openers: ['area-chip'], handle: 'picker-close', content: 'region-01' },
  { name: 'a station', openers: ['rank-row-1'], handle: 'station-close', content: 'price-DIESEL' },
];

for (const { name, openers, handle, content } of SHEETS) {
  test(`${name} does not chase an offset that it cannot reach`, async ({ app, device }) => {
    test.skip(device.platform !== 'ios', 'Only iOS reports a scroll from within scrollTo.');
    await chooseGuro(app);
    await app.tap(...openers);
    const finger = app.press(handle);
    await finger.moveBy({ y: 40 }, 100);

    const list = lineage(app.get(content)).find(isScrollView);
    const betweenPixels = { contentOffset: { x: 0, y: 10.1 } };
    const commands = [];
    app.views.on('command', (view, command) => view === list && commands.push(command));
    for (const type of ['onScrollBeginDrag', 'onScroll', 'onScrollEndDrag'])
      app.views.emit('workletEvent', list, type, betweenPixels);
    expect(commands).toEqual(['scrollTo', 'scrollTo']);
  });
}

/** Until it is undone, each `useAnimatedReaction` that reaches the UI thread does nothing. */
function deadenReactions({ realm }) {
  let isDeadening = true;
  let installed;
  Object.defineProperty(realm.globals, '__workletsModuleProxy', {
    get: () => installed,
    set(proxy) {
      installed = Object.create(proxy);
      installed.createSerializableObject = (closure, ...rest) => {
        if (isDeadening && closure.prepare && closure.react) closure.react = closure.prepare;
        return proxy.createSerializableObject(closure, ...rest);
      };
    },
  });
  return () => (isDeadening = false);
}

const promptOf = (app) =>
  app.views.all().find((view) => view.glyphs && app.text(view) === 'Use my location');

test('the first sheet appears although no reaction ran at the start', async ({
  bundle,
  device,
}) => {
  const app = new App(bundle, device);
  const undo = deadenReactions(app);
  await app.launch();
  undo();
  expect(() => app.pointOn(promptOf(app))).toThrow('off the screen');
  await app.wait(2000);
  expect(() => app.pointOn(promptOf(app))).not.toThrow();
});

test('a sheet that was placed is not built again', async ({ app }) => {
  const { tag } = promptOf(app);
  await app.wait(3000);
  expect(promptOf(app).tag).toBe(tag);
});
