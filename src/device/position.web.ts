import { FIX_TIMEOUT_MS, toPositionFix, type PositionReading } from './positionReading';

/** expo-location's web version reads twice, and accepts a cached position of any age. */
export function readPosition(): Promise<PositionReading> {
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(toPositionFix(coords)),
      (error) => resolve({ problem: error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix' }),
      { timeout: FIX_TIMEOUT_MS },
    ),
  );
}
