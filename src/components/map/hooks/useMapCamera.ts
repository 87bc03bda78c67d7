import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { useActiveStation } from '@/hooks/useActiveStation';
import { useAppStore } from '@/hooks/useAppStore';
import { useChosenArea } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { boundsOf, COUNTRY_BOUNDS } from '@/model/areas/places';
import type { LatLng } from '@/model/geo';
import { fitCamera, revealCamera, zoomCamera, type Camera } from '@/model/map/camera';
import type { MapSpace } from '@/model/map/geometry';
import type { MapScreenLayout } from '@/model/map/screenLayout';

/** What the camera should show. A new `name` takes the camera back from the driver. */
type Subject = { name: string; points: readonly LatLng[] };

function useSubject(): Subject {
  const area = useChosenArea();
  const result = useTopTen();
  const activeStation = useActiveStation();
  const lone =
    activeStation?.rank === null && activeStation.isFromFavourites ? activeStation.station : null;
  const choice = useAppStore('session', ({ areaChoice }) => areaChoice);
  const userPosition = useAppStore('session', (session) => session.userPosition);
  const located = choice.includesUser ? userPosition?.position : undefined;

  const subject = useMemo((): Subject | null => {
    if (lone) return { name: lone.id, points: [lone] };
    if (!area) return { name: 'country', points: COUNTRY_BOUNDS };
    if (!result?.items.length) return null;
    const stations = result.items.map(({ station }) => station);
    return {
      name: `${choice.serial} ${result.key}`,
      points: located ? [...stations, located] : stations,
    };
  }, [lone, area, result, choice, located]);

  const waiting = useMemo(
    (): Subject => ({
      name: `${choice.serial}`,
      points: located ? [located] : area ? boundsOf(area.code) : COUNTRY_BOUNDS,
    }),
    [choice, located, area],
  );

  // While another fuel loads, the camera stays on the area's last list.
  const [last, setLast] = useState<{ subject: Subject; waiting: Subject } | null>(null);
  if (subject && !lone && last?.subject !== subject) setLast({ subject, waiting });
  return subject ?? (last?.waiting === waiting ? last.subject : waiting);
}

export type MapCamera = {
  camera: Camera;
  onUserMove: (camera: Camera) => void;
  zoomBy: (steps: number) => void;
  /** Null while the camera is on its fit. */
  refit: (() => void) | null;
};

type Held = { camera: Camera; subjectName: string; openId: string | undefined; space: MapSpace };

/** Fits the subject into the free space until the driver moves the map, then leaves it there. */
export function useMapCamera({ space, fitSpace }: MapScreenLayout): MapCamera {
  const subject = useSubject();
  const open = useActiveStation()?.station;
  // Apart from the reveal, so that opening another station in view lays no label out again.
  const fit = useMemo(() => fitCamera(subject.points, fitSpace), [subject, fitSpace]);
  if (!fit) throw new Error('Every subject has a point.');
  const fitted = useMemo(() => (open ? revealCamera(fit, open, space) : fit), [fit, open, space]);
  const [held, setHeld] = useState<Held | null>(null);
  const hold = (camera: Camera): void =>
    setHeld({ camera, subjectName: subject.name, openId: open?.id, space });

  if (held && held.subjectName !== subject.name) setHeld(null);
  else if (held && (held.openId !== open?.id || held.space !== space)) {
    hold(open ? revealCamera(held.camera, open, space) : held.camera);
  }

  const camera = held?.camera ?? fitted;
  // Through a ref, so that the controls do not render again for each move of the camera.
  const zoom = useRef<MapCamera['zoomBy']>(null);
  useEffect(() => {
    zoom.current = (steps) => hold(zoomCamera(camera, steps, space));
  });
  const zoomBy = useCallback((steps: number) => zoom.current?.(steps), []);
  return { camera, onUserMove: hold, zoomBy, refit: held && (() => setHeld(null)) };
}
