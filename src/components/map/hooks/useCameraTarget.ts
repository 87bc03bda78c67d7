import { useMemo, useState } from 'react';

import { useActiveStation } from '@/hooks/useActiveStation';
import { useAppStore } from '@/hooks/useAppStore';
import { useChosenArea } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { boundsOf, COUNTRY_BOUNDS } from '@/model/areas/places';
import type { LatLng } from '@/model/geo';

/** What the camera fits. A new `key` also ends the driver's own pan or zoom. */
type CameraTarget = { key: string; points: readonly LatLng[] };

type ListTarget = CameraTarget & { choiceSerial: number; stationIds: readonly string[] };

/** An open favourite from outside the ten, else the ten, else the chosen area or the country. */
export function useCameraTarget(): CameraTarget {
  const area = useChosenArea();
  const topTen = useTopTen();
  const active = useActiveStation();
  const { serial, includesUser } = useAppStore('session', (session) => session.areaChoice);
  const userPosition = useAppStore('session', (session) =>
    includesUser ? session.userPosition?.position : undefined,
  );

  const areaTarget = useMemo(
    (): CameraTarget => ({
      key: `${serial}`,
      points: userPosition ? [userPosition] : area ? boundsOf(area.code) : COUNTRY_BOUNDS,
    }),
    [serial, userPosition, area],
  );

  const listTarget = useMemo((): ListTarget | null => {
    if (!topTen?.items.length) return null;
    const stations = topTen.items.map(({ station }) => station);
    return {
      key: `${serial} ${topTen.key}`,
      points: userPosition ? [...stations, userPosition] : stations,
      choiceSerial: serial,
      stationIds: stations.map(({ id }) => id),
    };
  }, [topTen, serial, userPosition]);

  const unranked = active?.rank === null ? active : null;
  const favourite = unranked?.isFromFavourites ? unranked.station : null;
  const favouriteTarget = useMemo(
    () => favourite && { key: favourite.id, points: [favourite] },
    [favourite],
  );

  const [lastList, setLastList] = useState(listTarget);
  const hasDroppedOut =
    unranked &&
    lastList?.key === listTarget?.key &&
    lastList?.stationIds.includes(unranked.station.id);
  // A station that leaves the ten while its sheet is open moves nothing until it is closed.
  if (lastList && hasDroppedOut) return lastList;
  if (listTarget && listTarget !== lastList) setLastList(listTarget);

  // While another fuel loads, the camera stays on the area's last list.
  const whileLoading = lastList?.choiceSerial === serial ? lastList : areaTarget;
  return favouriteTarget ?? listTarget ?? whileLoading;
}
