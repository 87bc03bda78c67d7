import { districtsOf } from '@/model/areas/areas';
import { RANKING_LENGTH, rankStations } from '@/model/ranking';
import type { PricedStation, Station } from '@/model/station';

// Opinet has one code for these two regions, so neither has a call of its own.
export const GWANGJU = '16';
export const SOUTH_JEOLLA = '07';

function isAddressedIn(regionCode: string, { roadAddress, lotAddress }: Station): boolean {
  // The prefix before the district varies freely, and may be missing.
  const words = [roadAddress, lotAddress ?? ''].flatMap((address) => address.split(' ', 2));
  return districtsOf(regionCode).some(({ name }) => words.includes(name));
}

/** Gwangju's rows among the shared region's cheapest, or null if its ten cannot be told from them. */
export function gwangjuRowsAmong(
  rows: readonly PricedStation[],
  isCutOff: boolean,
): PricedStation[] | null {
  const inGwangju = rows.filter(({ station }) => isAddressedIn(GWANGJU, station));
  const inSouthJeolla = rows.filter(({ station }) => isAddressedIn(SOUTH_JEOLLA, station));
  const areAllPlaced = inGwangju.length + inSouthJeolla.length === rows.length;
  const areEnough = !isCutOff || rankStations(inGwangju).length === RANKING_LENGTH;
  return areAllPlaced && areEnough ? inGwangju : null;
}
