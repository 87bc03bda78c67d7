import { median } from '../../scripts/bench/report';
import { playActions } from './actions';
import { expect, test } from './fixtures';

/** Making views is most of what an action costs, and unlike times, the counts do not vary. */
const MAX_NEW_VIEWS = {
  start: 111,
  'open-picker': 93,
  'new-area': 195,
  'new-fuel': 186,
  'cached-fuel': 62,
  'unchanged-refresh': 8,
  'open-station': 75,
};

test('no action makes more native views than its limit', async ({ bundle, device }) => {
  const counts = {};
  await playActions(bundle, device, async (action, work) => {
    (counts[action] ??= []).push(await work());
  });
  for (const [action, limit] of Object.entries(MAX_NEW_VIEWS)) {
    const label = `${action}, the median of ${counts[action]}`;
    expect.soft(median(counts[action]), label).toBeLessThanOrEqual(limit);
  }
});

test('class names reach the native views, with the colours of the theme', async ({ app }) => {
  const tabBar = app.views.all().find(({ props }) => props.role === 'tablist');
  expect(tabBar.props).toMatchObject({ flexDirection: 'row', padding: 4 });
  // #F6FAFB, opaque. Android's colours are signed.
  expect(tabBar.props.backgroundColor >>> 0).toBe(0xfff6fafb);
});
