import { useMemo } from 'react';

import { findArea, type Area } from '@/model/areas/areas';
import type { FuelType } from '@/model/fuel';
import type { LatLng } from '@/model/geo';
import { selectArea } from '@/store/selectors';

import { useAppStore } from './useAppStore';

const MAX_SHORTCUTS = 3;
const MAX_RECENT_IN_PICKER = 3;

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
  return useMemo(() => toAreas(codes).slice(0, MAX_RECENT_IN_PICKER), [codes]);
}

/** The previous area, so that a commuter's tap never moves; then nearby districts; then recent areas. */
export function useShortcutAreas(): readonly Area[] {
  const chosen = useChosenArea();
  const recentCodes = useAppStore('prefs', ({ recentAreas }) => recentAreas);
  const nearbyCodes = useAppStore('session', (session) => session.nearbyCodes);
  return useMemo(() => {
    const recent = recentCodes.filter((code) => code !== chosen?.code);
    const nearby = nearbyCodes.filter((code) => code !== chosen?.code);
    const codes = new Set([...recent.slice(0, 1), ...nearby, ...recent]);
    return toAreas([...codes]).slice(0, MAX_SHORTCUTS);
  }, [chosen, recentCodes, nearbyCodes]);
}

/** The driver's position, if it is exact enough to measure distances from. */
export function usePrecisePosition(): LatLng | null {
  return useAppStore('session', ({ userPosition }) =>
    userPosition && !userPosition.isApproximate ? userPosition.position : null,
  );
}
