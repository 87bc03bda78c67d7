import { useSyncExternalStore } from 'react';

import { watchForeground } from '@/device/foreground';

const TICK_MS = 15_000;

const listeners = new Set<() => void>();
const tick = (): void => listeners.forEach((listener) => listener());
let stopTicking = (): void => undefined;

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) {
    const timer = setInterval(tick, TICK_MS);
    const stopWatching = watchForeground(tick);
    stopTicking = () => {
      clearInterval(timer);
      stopWatching();
    };
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking();
  };
}

/** Rounded up, so that a price fetched this instant never seems to come from the future. */
const endOfTick = (): number => (Math.floor(Date.now() / TICK_MS) + 1) * TICK_MS - 1;

/** A coarse clock, so that "14:05" gains its day at midnight and a list shows when it grows old. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, endOfTick);
}
