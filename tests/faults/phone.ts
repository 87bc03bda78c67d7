import { createFakeSource } from '@/api/fakeSource';
import { findArea } from '@/model/areas/areas';
import { chooseArea } from '@/store/choices';
import { start } from '@/store/lifecycle';
import { createStores } from '@/store/stores';
import { keyOf } from '@/store/topTenStore';

import { numbered, settle, station } from './builders';

export const GURO = '0116';
export const HAEUNDAE = '1009';

/** Storage in memory. Its fields may be changed at any time. */
export function memoryDisk(contents = {}) {
  const disk = {
    texts: { ...contents },
    written: [],
    isUnreadable: false,
    isFull: (_key) => false,
    /** Reads wait for this. */
    slowness: Promise.resolve(),
    async read(key) {
      await disk.slowness;
      if (disk.isUnreadable) throw new Error('Cannot read');
      return disk.texts[key] ?? null;
    },
    async write(key, text) {
      if (disk.isFull(key)) throw new Error('Disk full');
      disk.written.push(key);
      disk.texts[key] = text;
    },
    /** Holds every read until the returned function is called. */
    stall() {
      let resume;
      disk.slowness = new Promise((resolve) => (resume = resolve));
      return () => (resume(), settle());
    },
  };
  return disk;
}

/** Twelve stations in Guro, S00 to S11, whose gasoline costs 1,600 won and up. */
export function fakeOpinet() {
  const stations = numbered(12).map((id, index) => ({
    ...station(id),
    districtCode: GURO,
    prices: { GASOLINE: 1600 + index, DIESEL: 1500 + index },
  }));
  const behaviour = { stations, failure: null };
  const source = createFakeSource(behaviour);
  const lists = jest.spyOn(source, 'topTen');
  return Object.assign(behaviour, { source, lists, lookUps: jest.spyOn(source, 'detail') });
}

/** The stores as the app starts them, with the map in front, and what a driver would see. */
export function launch(source, disk = memoryDisk()) {
  const stores = createStores(source, disk);
  stores.session.setState({ isMapInFront: true });
  const list = () => stores.topTen.getState();
  const stars = () => stores.favourites.getState();

  const phone = {
    stores,
    disk,
    list,
    stars,
    started: start(stores).then(settle),
    shown: () => stores.savedLists.getState().lists.get(keyOf(list().query)),
    trouble: () => list().failure?.trouble ?? null,
    starredIds: () => stars().favourites.map(({ stationId }) => stationId),
    lookup: (id) => stores.details.getState().lookups.get(id),
    /** Waits for the running list request, and starts none. */
    async rest() {
      if (list().request) await list().refresh();
      await settle();
    },
    async choose(areaCode) {
      const isSaved = await chooseArea(stores, findArea(areaCode));
      await phone.rest();
      return isSaved;
    },
  };
  return phone;
}

export async function launched(source, disk = memoryDisk()) {
  const phone = launch(source, disk);
  await phone.started;
  await phone.rest();
  return phone;
}
