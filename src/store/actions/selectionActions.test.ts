import { freezeDate } from '../../../tests/faults/clock';
import { HAEUNDAE, launchedInGuro } from '../../../tests/faults/testApp';

let opinet, app;

beforeEach(async () => {
  freezeDate();
  ({ opinet, app } = await launchedInGuro());
});

test('a returning diesel driver sees her prices with no tap and no call', async () => {
  await app.run('chooseFuel', 'DIESEL');
  opinet.lists.mockClear();
  expect((await app.restart()).topTen().items[0].priceKrw).toBe(1500);
  expect(opinet.lists).not.toHaveBeenCalled();
});

test('a default fuel starts the map, until it is "Last used" again', async () => {
  await app.run('chooseDefaultFuel', 'PREMIUM');
  await app.run('chooseFuel', 'DIESEL');
  app = await app.restart();
  expect(app.prefs().fuel).toBe('PREMIUM');

  await app.run('chooseDefaultFuel', null);
  await app.run('chooseFuel', 'DIESEL');
  expect((await app.restart()).prefs().fuel).toBe('DIESEL');
});

test('the four most recent areas are kept, each once, and a saved one costs no call', async () => {
  for (const code of ['02', '01', HAEUNDAE, '11', HAEUNDAE]) await app.choose(code);
  expect((await app.restart()).prefs().recentAreas).toEqual([HAEUNDAE, '11', '01', '02']);
  expect(opinet.lists).toHaveBeenCalledTimes(5);
});

test('a shortcut leaves the list open, and the picker closes it', async () => {
  app.actions.setListExpanded(true);
  await app.choose(HAEUNDAE);
  expect(app.session().isListExpanded).toBe(true);
  app.actions.openPicker();
  await app.choose('01');
  expect(app.session().isListExpanded).toBe(false);
});

test('choosing a region from another tab shows the map, with one call', async () => {
  expect(app.device.showMapTab).not.toHaveBeenCalled();
  app.actions.setMapInFront(false);
  app.actions.openPicker();
  await app.choose(HAEUNDAE);
  expect(app.session()).toMatchObject({ isMapInFront: true, isPickerOpen: false });
  expect([app.list().areaCode, opinet.lists.mock.calls.length]).toEqual([HAEUNDAE, 2]);
});

test('a choice that could not be saved holds, and says so until one is saved', async () => {
  app.disk.isFull = () => true;
  await app.run('chooseFuel', 'DIESEL');
  expect([app.topTen().fuel, app.toast()]).toEqual(['DIESEL', 'settings.notSaved']);
  app.disk.isFull = () => false;
  await app.run('choosePriceUnit', 'word');
  expect(app.toast()).toBeNull();
  expect((await app.restart()).prefs()).toMatchObject({ fuel: 'DIESEL', priceUnit: 'word' });
});
