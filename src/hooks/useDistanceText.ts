import { formatMetres } from '@/i18n/formats';
import { metresBetween, type LatLng } from '@/model/geo';

import { useSlice } from './storesContext';

/** Straight-line, and null until the driver has been located. */
export function useDistanceText(place: LatLng): string | null {
  const driver = useSlice('session', (session) => session.driver);
  return driver && formatMetres(metresBetween(driver.position, place));
}
