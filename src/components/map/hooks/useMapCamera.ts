import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useActiveStation } from '@/hooks/useActiveStation';
import { fitCamera, isSameCamera, revealCamera, zoomCamera, type Camera } from '@/model/map/camera';
import type { MapSpace } from '@/model/map/geometry';
import type { MapScreenLayout } from '@/model/map/screenLayout';

import { useCameraTarget } from './useCameraTarget';

type MapCamera = {
  camera: Camera;
  /** The driver has panned or zoomed away from the fit. */
  isOffFit: boolean;
  onUserMove: (camera: Camera) => void;
  zoomBy: (steps: number) => void;
  refit: () => void;
};

/** Where the driver left the camera, and what was on the screen at the time. */
type UserMove = { camera: Camera; targetKey: string; stationId?: string; space: MapSpace };

/** Fits the target into the free space until the driver moves the map, then leaves it there. */
export function useMapCamera({ space, fitSpace }: MapScreenLayout): MapCamera {
  const target = useCameraTarget();
  const station = useActiveStation()?.station;
  // Memoised apart from the reveal, so that opening a station in view lays no label out again.
  const fit = useMemo(() => fitCamera(target.points, fitSpace), [target, fitSpace]);
  if (!fit) throw new Error('Every camera target has a point.');
  const fitted = useMemo(
    () => (station ? revealCamera(fit, station, space) : fit),
    [fit, station, space],
  );

  const [userMove, setUserMove] = useState<UserMove | null>(null);
  const moveTo = (camera: Camera): void =>
    setUserMove({ camera, targetKey: target.key, stationId: station?.id, space });

  if (userMove && userMove.targetKey !== target.key) setUserMove(null);
  else if (userMove && (userMove.stationId !== station?.id || userMove.space !== space)) {
    moveTo(station ? revealCamera(userMove.camera, station, space) : userMove.camera);
  }
  const camera = userMove?.camera ?? fitted;

  // The callbacks read a ref, so that the controls do not render again when the camera moves.
  const latest = useRef({ camera, space, moveTo });
  useEffect(() => {
    latest.current = { camera, space, moveTo };
  });
  const onUserMove = useCallback((moved: Camera) => latest.current.moveTo(moved), []);
  const zoomBy = useCallback((steps: number) => {
    const now = latest.current;
    now.moveTo(zoomCamera(now.camera, steps, now.space));
  }, []);
  const refit = useCallback(() => setUserMove(null), []);

  const isOffFit = userMove !== null && !isSameCamera(camera, fitted, space.view);
  return { camera, isOffFit, onUserMove, zoomBy, refit };
}
