import { createStore, type StoreApi } from 'zustand/vanilla';

import type { StationQuote } from '@/model/favourite';
import type { FuelType } from '@/model/fuel';
import type { LatLng } from '@/model/geo';
import type { Timestamp } from '@/model/station';

/** What belongs to this run alone. None of it is ever stored, the position least of all. */
export type SessionState = {
  /** Prefs and saved lists have been read. */
  isReady: boolean;
  isOnline: boolean;
  /** True until the device says otherwise. */
  reduceMotion: boolean;
  isMapInFront: boolean;
  /** Chosen on the map; null follows the default fuel. */
  fuel: FuelType | null;
  isPickerOpen: boolean;
  /** The station whose sheet is open, as it was when tapped. */
  activeStation: StationQuote | null;
  userPosition: { position: LatLng; readAt: Timestamp } | null;
  isLocating: boolean;
  /** The serial grows with each choice, even of the same area. */
  areaChoice: { serial: number; by: 'picker' | 'locate' };
};

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isReady: false,
    isOnline: true,
    reduceMotion: true,
    isMapInFront: false,
    fuel: null,
    isPickerOpen: false,
    activeStation: null,
    userPosition: null,
    isLocating: false,
    areaChoice: { serial: 0, by: 'picker' },
  }));
}
