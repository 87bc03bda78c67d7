import type { Favourite } from '@/model/favourite';

import type { TextStorage } from './deviceStorage';
import { decodeFavourites, encodeFavourites, FAVOURITES_SLOT } from './favouritesFormat';

export type StoredFavourites = {
  favourites: readonly Favourite[];
  /** False where nothing is stored, or some of it could not be read. */
  isIntact: boolean;
  /** Writes only if something changed. Text that was not read whole is set aside first. */
  save: (next: readonly Favourite[]) => Promise<void>;
};

/** Never overwrites an earlier copy, and makes no second one when a failed save is tried again. */
async function setAside(storage: TextStorage, text: string, copy = 1): Promise<void> {
  const key = `${FAVOURITES_SLOT}/damaged/${copy}`;
  const held = await storage.read(key);
  if (held === null) await storage.write(key, text);
  else if (held !== text) await setAside(storage, text, copy + 1);
}

/** The only way to a save is through a read, so nothing unread is ever overwritten. */
export async function readFavourites(storage: TextStorage): Promise<StoredFavourites> {
  const stored = await storage.read(FAVOURITES_SLOT);
  const text = stored ?? encodeFavourites([]);
  const favourites = decodeFavourites(text);
  const isDamaged = encodeFavourites(favourites) !== text;
  return {
    favourites,
    isIntact: stored !== null && !isDamaged,
    async save(next) {
      const nextText = encodeFavourites(next);
      if (nextText === text) return;
      if (isDamaged) await setAside(storage, text);
      await storage.write(FAVOURITES_SLOT, nextText);
    },
  };
}
