import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LatLng } from '@/model/geo';
import type { Quote } from '@/model/quote';
import type { Timestamp } from '@/model/station';
import { TOUCH_SIZE } from '@/theme/metrics';

export type UserPosition = {
  position: LatLng;
  /** Good enough to pick a district, but not to show distances. */
  isApproximate: boolean;
  readAt: Timestamp;
};

/** The station whose sheet is open. */
export type ActiveStation = {
  /** The price that was tapped. The station may since have left every list. */
  tapped: Quote;
  isFromFavourites: boolean;
};

export type Toast = {
  text: string;
  /** Lets an action hide the toast once it is out of date. */
  topic?: 'list' | 'station' | 'favourites' | 'locate' | 'save';
  offersPicker?: boolean;
};

/** State for this run of the app. None of it is stored, so the position never reaches the disk. */
export type SessionState = {
  /** Storage has been read. */
  isReady: boolean;
  isOnline: boolean;
  /** True until the device says otherwise. */
  reduceMotion: boolean;
  isMapInFront: boolean;
  isPickerOpen: boolean;
  isListExpanded: boolean;
  activeStation: ActiveStation | null;
  stationSheetHeight: number;
  listHeaderHeight: number;
  userPosition: UserPosition | null;
  /** The districts around the last position, its own first. They outlast it, so no shortcut moves. */
  nearbyCodes: readonly string[];
  isLocating: boolean;
  /** The serial grows with each choice, even of the same area. */
  areaChoice: { serial: number; includesUser: boolean };
  toast: Toast | null;
};

export function createSessionStore(): StoreApi<SessionState> {
  return createStore<SessionState>(() => ({
    isReady: false,
    isOnline: true,
    reduceMotion: true,
    isMapInFront: false,
    isPickerOpen: false,
    isListExpanded: false,
    activeStation: null,
    stationSheetHeight: 0,
    listHeaderHeight: TOUCH_SIZE,
    userPosition: null,
    nearbyCodes: [],
    isLocating: false,
    areaChoice: { serial: 0, includesUser: false },
    toast: null,
  }));
}
