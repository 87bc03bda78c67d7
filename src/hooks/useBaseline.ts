import type { FuelType } from '@/model/fuel';
import { findBaseline } from '@/model/saving';
import type { PricedStation } from '@/model/station';

import { useBookValue } from './useBookValue';
import { useNow } from './useNow';
import { usePrecisePosition } from './useSelection';

/** The driver's nearest station with a known price, which savings are measured against. */
export function useBaseline(fuel: FuelType): PricedStation | null {
  const position = usePrecisePosition();
  const now = useNow();
  return useBookValue((book) => position && findBaseline(book, { fuel, position }, now));
}
