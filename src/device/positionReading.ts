import type { LatLng } from '@/model/geo';

export const FIX_TIMEOUT_MS = 10_000;

export type PositionProblem = 'denied' | 'off' | 'noFix';

export type PositionReading = { position: LatLng } | { problem: PositionProblem };
