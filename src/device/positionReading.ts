import type { LatLng } from '@/model/geo';

export const FIX_TIMEOUT_MS = 10_000;

export type PositionProblem = 'denied' | 'off' | 'noFix';

export type PositionFix = { position: LatLng; accuracyM: number | null };

export type PositionReading = PositionFix | { problem: PositionProblem };

type Coordinates = { latitude: number; longitude: number; accuracy?: number | null };

export function toPositionFix({ latitude, longitude, accuracy }: Coordinates): PositionFix {
  return { position: { lat: latitude, lng: longitude }, accuracyM: accuracy ?? null };
}
