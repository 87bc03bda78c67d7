import type { PositionFix, PositionProblem } from '@/device/positionReading';
import { findArea, type Area } from '@/model/areas/areas';
import { districtAt, districtsNear } from '@/model/areas/locate';
import { ageOf } from '@/model/freshness';

import type { UserPosition } from '../sessionStore';
import type { ActionContext } from './context';

/** A driver moves on, so distances from an old position would mislead. */
const POSITION_LIFETIME_MS = 10 * 60_000;
const MAX_PRECISE_ACCURACY_M = 500;
const NEARBY_M = 3000;

export type LocateActions = { locate: () => Promise<void>; expirePosition: () => void };

function toUserPosition({ position, accuracyM }: PositionFix): UserPosition {
  return {
    position,
    isApproximate: accuracyM !== null && accuracyM > MAX_PRECISE_ACCURACY_M,
    readAt: new Date().toISOString(),
  };
}

export function createLocateActions(
  { session, readPosition, showToast, hideToast, t }: ActionContext,
  chooseArea: (area: Area) => void,
): LocateActions {
  let expiry: ReturnType<typeof setTimeout> | undefined;

  /** Also runs on a return to the foreground, because Android's timers stop while it sleeps. */
  function expirePosition(): void {
    clearTimeout(expiry);
    const readAt = session.getState().userPosition?.readAt;
    if (!readAt) return;
    const forget = (): void => session.setState({ userPosition: null });
    const leftMs = POSITION_LIFETIME_MS - ageOf(readAt, Date.now());
    if (leftMs > 0) expiry = setTimeout(forget, leftMs);
    else forget();
  }

  const showProblem = (problem: PositionProblem | 'outsideKorea' | 'approximate'): void =>
    showToast({ text: t(`locate.${problem}`), topic: 'locate', offersPicker: true });

  return {
    async locate() {
      const { isLocating, areaChoice } = session.getState();
      if (isLocating) return;
      hideToast('locate');
      session.setState({ isLocating: true, activeStation: null });
      const reading = await readPosition();
      session.setState({ isLocating: false });

      const latest = session.getState();
      const isChoosing = latest.areaChoice !== areaChoice || latest.isPickerOpen;
      if ('problem' in reading) return isChoosing ? undefined : showProblem(reading.problem);

      const area = findArea(districtAt(reading.position)?.code ?? null);
      const userPosition = area && toUserPosition(reading);
      const nearby = area ? [area, ...districtsNear(reading.position, NEARBY_M)] : [];
      session.setState({ userPosition, nearbyCodes: nearby.map(({ code }) => code) });
      expirePosition();

      if (isChoosing) return;
      if (!area) return showProblem('outsideKorea');
      // If a station or another tab was opened meanwhile, the fix only draws the dot and shortcuts.
      if (!latest.activeStation && latest.isMapInFront) chooseArea(area);
      if (userPosition?.isApproximate) showProblem('approximate');
    },

    expirePosition,
  };
}
