import type { Favourite } from '@/model/favourite';

import type { TextStorage } from './deviceStorage';
import { decodeFavourites, encodeFavourites, FAVOURITES_SLOT } from './favouritesFormat';

export type StoredFavourites = {
  favourites: readonly Favourite[];
  /** Writes only if something changed. Text that was not read whole is set aside first. */
  save: (next: readonly Favourite[]) => Promise<void>;
};

/** The only way to a save is through a read, so nothing unread is ever overwritten. */
export async function readFavourites(storage: TextStorage): Promise<StoredFavourites> {
  const text = (await storage.read(FAVOURITES_SLOT)) ?? encodeFavourites([]);
  const favourites = decodeFavourites(text);
  return {
    favourites,
    async save(next) {
      const nextText = encodeFavourites(next);
      if (nextText === text) return;
      if (encodeFavourites(favourites) !== text) {
        await storage.write(`${FAVOURITES_SLOT}/damaged/${Date.now()}`, text);
      }
      await storage.write(FAVOURITES_SLOT, nextText);
    },
  };
}
