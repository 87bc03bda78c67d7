import { districtsOf } from '@/model/areas/areas';
import { isInPriceRange, isValidPrice, median } from '@/model/price';
import { RANKING_LENGTH } from '@/model/ranking';
import type { ListReply, Station } from '@/model/station';

// Opinet has one code for these two regions, so neither has a call of its own.
export const GWANGJU = '16';
export const SOUTH_JEOLLA = '07';

function isAddressedIn(regionCode: string, { roadAddress, lotAddress }: Station): boolean {
  // The prefix before the district varies freely, and may be missing.
  const words = [roadAddress, lotAddress ?? ''].flatMap((address) => address.split(' ', 2));
  return districtsOf(regionCode).some(({ name }) => words.includes(name));
}

/** Gwangju's rows of the shared list, or null if they are not enough to be sure of its ten. */
export function gwangjuPartOf(shared: ListReply): ListReply | null {
  const rows = shared.rows.filter(({ station }) => isAddressedIn(GWANGJU, station));
  const others = shared.rows.filter(({ station }) => isAddressedIn(SOUTH_JEOLLA, station));
  const areAllPlaced = rows.length + others.length === shared.rows.length;

  const medianKrw = median(rows.map(({ priceKrw }) => priceKrw).filter(isInPriceRange));
  const valid = rows.filter(({ priceKrw }) => isValidPrice(priceKrw, medianKrw));
  const validCount = new Set(valid.map(({ station }) => station.id)).size;
  const areEnough = shared.cutoffKrw === null || validCount >= RANKING_LENGTH;
  return areAllPlaced && areEnough ? { ...shared, rows } : null;
}
