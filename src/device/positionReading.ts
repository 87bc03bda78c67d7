import type { LatLng } from '@/model/geo';

/** With Precise Location off, iOS takes about 10 s to answer. */
export const FIX_TIMEOUT_MS = 15_000;

export type PositionProblem = 'denied' | 'off' | 'noFix';

export type PositionFix = { position: LatLng; accuracyM: number | null };

export type PositionReading = PositionFix | { problem: PositionProblem };

type Coordinates = { latitude: number; longitude: number; accuracy?: number | null };

export function toPositionFix({ latitude, longitude, accuracy }: Coordinates): PositionFix {
  return { position: { lat: latitude, lng: longitude }, accuracyM: accuracy ?? null };
}
