import { FAVOURITES_KEY } from '@/store/storage/keys';

import { favourite } from './builders';
import { minute, settle } from './clock';

/** Storage in memory. Its fields may be changed at any time. */
export function memoryDisk(contents = {}) {
  const disk = {
    texts: { ...contents },
    /** The key of each write. */
    written: [],
    /** Asked with no key when the keys are listed. */
    isUnreadable: (_key) => false,
    /** Asked before each key is written or removed. */
    isFull: (_key) => false,
    stalled: Promise.resolve(),

    async keys() {
      await disk.stalled;
      if (disk.isUnreadable()) throw new Error('Cannot read');
      return Object.keys(disk.texts);
    },
    async read(key) {
      if (disk.isUnreadable(key)) throw new Error('Cannot read');
      return disk.texts[key] ?? null;
    },
    readMany: (keys) => Promise.all(keys.map(async (key) => [key, await disk.read(key)])),
    async write(key, text) {
      await disk.stalled;
      if (disk.isFull(key)) throw new Error('Disk full');
      disk.written.push(key);
      disk.texts[key] = text;
    },
    async remove(keys) {
      for (const key of keys) {
        if (disk.isFull(key)) throw new Error('Disk full');
        delete disk.texts[key];
      }
    },

    /** Holds reads and writes until the returned function is called. */
    stall() {
      let resume;
      disk.stalled = new Promise((resolve) => (resume = resolve));
      return () => (resume(), settle());
    },
  };
  return disk;
}

/** A disk with these favourites, each last seen at 1,689 won an hour before noon. */
export function diskWithFavourites(ids, fuel = 'GASOLINE') {
  const favourites = ids.map((id) => favourite(id, { fuel, fetchedAt: minute(-60) }));
  return memoryDisk({ [FAVOURITES_KEY]: JSON.stringify(favourites) });
}
