import { useShallow } from 'zustand/react/shallow';

import { FUEL_TYPES, type FuelType } from '@/model/fuel';
import { listKey } from '@/model/priceBook';

import { useAppStore } from './useAppStore';

/** The fuels for which the area has saved prices. */
export function useSavedFuels(areaCode: string): FuelType[] {
  return useAppStore(
    'book',
    useShallow(({ lists }) =>
      FUEL_TYPES.filter((fuel) => lists.get(listKey({ areaCode, fuel }))?.rows.length),
    ),
  );
}
