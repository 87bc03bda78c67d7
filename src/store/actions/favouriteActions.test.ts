import { numbered } from '../../../tests/faults/builders';
import { advanceMinutes, freezeDate, minute } from '../../../tests/faults/clock';
import { diskWithFavourites } from '../../../tests/faults/memoryDisk';
import { launchedInGuro } from '../../../tests/faults/testApp';

let opinet, app;

async function startWith(ids, fuel = 'GASOLINE') {
  ({ opinet, app } = await launchedInGuro(diskWithFavourites(ids, fuel)));
}
const remove = (id) => app.run('removeFavourite', id);
const undo = () => app.run('undoRemoval');
const undoableId = () => app.favourites().lastRemoval?.favourite.stationId ?? null;

beforeEach(() => freezeDate());

describe('the star', () => {
  test('belongs to the station under every fuel', async () => {
    await startWith(['S00'], 'DIESEL');
    await app.toggleStar('S00');
    expect(app.favouriteIds()).toEqual([]);
  });

  test('counts quick taps in order, and saves the time of the tap beside that of the price', async () => {
    await startWith([]);
    await app.run('openStation', 'S00');
    advanceMinutes(5);
    await Promise.all([1, 2, 3].map(() => app.actions.toggleStar()));
    app = await app.restart();
    expect(app.favourites().favourites).toMatchObject([
      { stationId: 'S00', fuel: 'GASOLINE', createdAt: minute(5) },
    ]);
    expect(app.quote('S00')).toMatchObject({ priceKrw: 1600, fetchedAt: minute(0) });
  });

  test('keeps its station if that leaves every list while a slow disk is saving', async () => {
    await startWith([]);
    await app.run('openStation', 'S00');
    const resume = app.disk.stall();
    void app.actions.toggleStar();
    app.actions.closeStation();
    opinet.stations.shift();
    await app.run('refreshList');
    await resume();
    app = await app.restart();
    expect([app.favouriteIds(), app.quote('S00').priceKrw, app.toast()]).toEqual([
      ['S00'],
      1600,
      null,
    ]);
  });

  test.each([false, true])(
    'is refused as the 51st, until there is room (disk full: %s)',
    async (isFull) => {
      await startWith(numbered(50, 'OLD'));
      app.disk.isFull = () => isFull;
      await app.toggleStar('S00');
      expect([app.toast(), app.favouriteIds().length]).toEqual(['favourites.full', 50]);
      app.disk.isFull = () => false;
      await remove('OLD07');
      expect(app.toast()).toBeNull();
    },
  );
});

describe('Undo', () => {
  test('restores a favourite to its place, once', async () => {
    await startWith(['A', 'B', 'C']);
    const before = app.favourites().favourites;
    await remove('B');
    await Promise.all([undo(), undo()]);
    expect([app.favourites().favourites, undoableId()]).toEqual([before, null]);
    expect((await app.restart()).favourites().favourites).toEqual(before);
  });

  test('restores the last removal only', async () => {
    await startWith(['A', 'B', 'C']);
    for (const id of ['A', 'B', 'C']) await remove(id);
    await undo();
    await undo();
    expect(app.favouriteIds()).toEqual(['C']);
  });

  test('outlasts other messages, a refresh and Clear cache, with its price', async () => {
    await startWith(['A']);
    await remove('A');
    await app.run('copyAddress', '예시로 1');
    await app.run('clearCache');
    opinet.failure = 'failed';
    await app.run('refreshList');
    app.actions.dismissToast();
    await undo();
    expect((await app.restart()).quote('A').priceKrw).toBe(1689);
  });

  test.each([
    ['while it is being saved', () => undefined],
    ['while it waits behind another save', () => void app.actions.toggleStar()],
  ])('keeps its station if the card expires %s', async (_, before) => {
    await startWith(['A']);
    await remove('A');
    await app.run('openStation', 'S00');
    const resume = app.disk.stall();
    before();
    void app.actions.undoRemoval();
    await app.idle();
    app.actions.dismissUndo();
    await app.run('refreshList');
    await resume();
    app = await app.restart();
    expect([app.favouriteIds()[0], app.favourite('A').priceKrw, app.toast()]).toEqual([
      'A',
      1689,
      null,
    ]);
  });

  test('is refused if it would make 51', async () => {
    await startWith(numbered(50, 'OLD'));
    await remove('OLD07');
    await app.toggleStar('S00');
    await undo();
    expect([app.toast(), app.favouriteIds().length]).toEqual(['favourites.full', 50]);
  });

  test('can be tried again after a full disk', async () => {
    await startWith(['A']);
    await remove('A');
    app.disk.isFull = () => true;
    await undo();
    expect([app.toast(), app.favouriteIds()]).toEqual(['favourites.notSaved', []]);
    app.disk.isFull = () => false;
    await undo();
    expect([app.toast(), app.favouriteIds()]).toEqual([null, ['A']]);
  });

  test('goes once its station is starred again, and not for another', async () => {
    await startWith(['S00']);
    await remove('S00');
    await app.toggleStar('S01');
    expect(undoableId()).toBe('S00');
    await app.toggleStar('S00');
    expect(undoableId()).toBeNull();
  });

  test('brings the price that arrived meanwhile', async () => {
    await startWith(['S00']);
    await remove('S00');
    opinet.stations[0].prices.GASOLINE = 1650;
    await app.run('refreshList');
    await undo();
    await app.run('clearCache');
    app.disk.texts['prefs/2'] = '{}';
    expect((await app.restart()).quote('S00').priceKrw).toBe(1650);
  });
});

test('a refresh never brings back a deleted row', async () => {
  await startWith(['S00', 'S01']);
  app.actions.refreshFavourites();
  await remove('S00');
  expect([app.favouriteIds(), (await app.restart()).favouriteIds()]).toEqual([['S01'], ['S01']]);
});

test("a list renews only its own fuel's price", async () => {
  await startWith(['S00'], 'DIESEL');
  expect(app.quote('S00', 'DIESEL')).toMatchObject({ priceKrw: 1689, fetchedAt: minute(-60) });
  await app.run('chooseFuel', 'DIESEL');
  expect(app.quote('S00', 'DIESEL')).toMatchObject({ priceKrw: 1500, fetchedAt: minute(0) });
});

test('a reply that concerns no favourite does not write them', async () => {
  await startWith(['A']);
  expect(app.disk.written).toEqual(['prefs/2', 'list/3/0116|GASOLINE']);
});
