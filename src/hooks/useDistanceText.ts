import { formatMetres } from '@/i18n/formats';
import { metresBetween, type LatLng } from '@/model/geo';

import { useAppStore } from './useAppStore';

/** Straight-line, and null until the driver has been located. */
export function useDistanceText(place: LatLng): string | null {
  const userPosition = useAppStore('session', (session) => session.userPosition);
  return userPosition && formatMetres(metresBetween(userPosition.position, place));
}
