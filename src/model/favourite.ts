import type { FuelType } from './fuel';
import type { Timestamp } from './station';

export const MAX_FAVOURITES = 50;

/** Its station and prices are in the price book. */
export type Favourite = {
  stationId: string;
  /** The fuel that it was saved with. */
  fuel: FuelType;
  createdAt: Timestamp;
};
