import { freezeDate } from '../../../tests/faults/clock';
import { launchedInGuro } from '../../../tests/faults/testApp';

let opinet, app;

beforeEach(async () => {
  freezeDate();
  ({ opinet, app } = await launchedInGuro());
  await app.toggleStar('S00');
  app.actions.setMapInFront(false);
});

test('Clear cache removes the saved prices alone, and the map then asks again', async () => {
  const { 'list/3/0116|GASOLINE': _list, 'detail/3/S00': _detail, ...others } = app.disk.texts;
  await app.run('clearCache');
  expect([app.toast(), app.disk.texts]).toEqual(['settings.cleared', others]);
  expect([app.book().lists.size, app.book().details.size, app.favourite('S00').priceKrw]).toEqual([
    0, 0, 1600,
  ]);
  await app.run('setMapInFront', true);
  expect([opinet.lists.mock.calls.length, app.rankedIds().length]).toEqual([2, 10]);
});

test('on a full disk it says that it failed, and the lists are still counted', async () => {
  app.disk.isFull = () => true;
  await app.run('clearCache');
  expect([app.toast(), app.book().lists.size]).toEqual(['settings.notCleared', 1]);
});

test('a list that was on its way is dropped too', async () => {
  app.actions.refreshList();
  await app.run('clearCache');
  expect(Object.keys(app.disk.texts).sort()).toEqual(['favourites/3', 'prefs/2']);
});

test('a driver who is back on the map before it ends gets her prices again', async () => {
  const resume = app.disk.stall();
  void app.actions.clearCache();
  await app.run('setMapInFront', true);
  await resume();
  await app.idle();
  expect(app.rankedIds()).toHaveLength(10);
});

test("a favourite's price that a full disk held back is saved once there is room", async () => {
  app.disk.isFull = () => true;
  opinet.stations[0].prices.GASOLINE = 1650;
  await app.run('refreshFavourites');
  app.disk.isFull = () => false;
  await app.run('clearCache');
  opinet.failure = 'refused';
  expect((await app.restart()).quote('S00').priceKrw).toBe(1650);
});
