import { useMemo } from 'react';

import { findArea, type Area } from '@/model/areas/areas';
import type { FuelType } from '@/model/fuel';
import type { LatLng } from '@/model/geo';
import { selectArea } from '@/store/selectors';

import { useAppStore } from './useAppStore';

const MAX_SHORTCUTS = 2;

const toAreas = (codes: readonly string[]): Area[] => codes.flatMap((code) => findArea(code) ?? []);

export function useChosenArea(): Area | null {
  return useAppStore('prefs', selectArea);
}

export function useChosenFuel(): FuelType {
  return useAppStore('prefs', ({ fuel }) => fuel);
}

/** Latest first, starting with the chosen area. */
export function useRecentAreas(): readonly Area[] {
  const codes = useAppStore('prefs', ({ recentAreas }) => recentAreas);
  return useMemo(() => toAreas(codes), [codes]);
}

/** The other districts around the driver while her position is known, or else her recent areas. */
export function useShortcutAreas(): readonly Area[] {
  const chosen = useChosenArea();
  const recent = useRecentAreas();
  const nearbyCodes = useAppStore('session', ({ userPosition }) => userPosition?.nearbyCodes);
  return useMemo(() => {
    const others = (areas: readonly Area[]): Area[] => areas.filter((area) => area !== chosen);
    const nearby = others(toAreas(nearbyCodes ?? []));
    return (nearby.length > 0 ? nearby : others(recent)).slice(0, MAX_SHORTCUTS);
  }, [chosen, recent, nearbyCodes]);
}

/** The driver's position, if it is exact enough to measure distances from. */
export function usePrecisePosition(): LatLng | null {
  return useAppStore('session', ({ userPosition }) =>
    userPosition && !userPosition.isApproximate ? userPosition.position : null,
  );
}
