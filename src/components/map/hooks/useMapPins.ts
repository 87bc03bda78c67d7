import { useMemo } from 'react';

import { useTextScale } from '@/device/textScale';
import { useActiveStation } from '@/hooks/useActiveStation';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useTopTen } from '@/hooks/useTopTen';
import { formatAmount } from '@/i18n/formats';
import type { LatLng } from '@/model/geo';
import { toLatLng, toScreen, type Camera } from '@/model/map/camera';
import { middleOf, type MapSpace, type Size } from '@/model/map/geometry';
import { layOutLabels } from '@/model/map/labelLayout';
import { labelSize, rankOnlySize, type LabelText } from '@/model/map/labelSize';
import { shortName } from '@/model/shortName';
import type { Station } from '@/model/station';
import { MAX_CONTROL_TEXT_SCALE } from '@/theme/metrics';

type Unplaced = { station: Station; text: LabelText; spoken: string };

export type PinLabel = {
  position: LatLng;
  size: Size;
  textScale: number;
  isRankOnly: boolean;
  lineEnd: LatLng;
};

/** A station on the map. It has no label while its dot is out of view. */
export type Pin = Unplaced & { label: PinLabel | null };

function labelText(name: string, priceKrw: number | null, rank: number | null): LabelText {
  return { name: shortName(name), price: priceKrw ? `₩${formatAmount(priceKrw)}` : '', rank };
}

function useRankedPins(): Unplaced[] {
  const result = useTopTen();
  const { spokenRow } = useFormatters();
  return useMemo(
    () =>
      result?.items.map((row) => ({
        station: row.station,
        text: labelText(row.station.name, row.priceKrw, row.rank),
        spoken: spokenRow(row),
      })) ?? [],
    [result, spokenRow],
  );
}

/** An open favourite from outside the ten. */
function useUnrankedPin(): Unplaced | null {
  const activeStation = useActiveStation();
  const unranked = activeStation?.rank === null ? activeStation : null;
  const { spokenPrice } = useFormatters();
  return useMemo(() => {
    if (!unranked) return null;
    const { station, priceKrw } = unranked;
    return {
      station,
      text: labelText(station.name, priceKrw, null),
      spoken: priceKrw ? `${spokenPrice(priceKrw)}. ${station.name}` : station.name,
    };
  }, [unranked, spokenPrice]);
}

type Scene = {
  camera: Camera;
  space: MapSpace;
  userPosition: LatLng | undefined;
  textScale: number;
};

/** Earlier pins keep their full label longer when room runs out. */
function place(
  pins: readonly Unplaced[],
  { camera, space, userPosition, textScale }: Scene,
): Pin[] {
  const { view } = space;
  const placements = layOutLabels(
    pins.map(({ station, text }) => ({
      dot: toScreen(camera, view, station),
      size: labelSize(text, textScale),
      rankOnlySize: rankOnlySize(textScale),
    })),
    space,
    userPosition ? [toScreen(camera, view, userPosition)] : [],
  );
  return pins.map((pin, index) => {
    const placed = placements[index];
    if (!placed) return { ...pin, label: null };
    const { box, isRankOnly } = placed;
    const size = { width: box.width, height: box.height };
    const position = toLatLng(camera, view, middleOf(box));
    const lineEnd = toLatLng(camera, view, placed.lineEnd);
    return { ...pin, label: { position, size, textScale, isRankOnly, lineEnd } };
  });
}

export function useMapPins(camera: Camera, space: MapSpace): Pin[] {
  const ranked = useRankedPins();
  const unranked = useUnrankedPin();
  const openId = useAppStore('session', ({ activeStation }) => activeStation?.stationId);
  const userPosition = useAppStore('session', (session) => session.userPosition?.position);
  const textScale = Math.min(Math.max(useTextScale(), 1), MAX_CONTROL_TEXT_SCALE);

  const scene = useMemo(
    () => ({ camera, space, userPosition, textScale }),
    [camera, space, userPosition, textScale],
  );
  const pins = useMemo(
    () => place(unranked ? [unranked, ...ranked] : ranked, scene),
    [ranked, unranked, scene],
  );

  // Opening a station moves no label, unless its own needs the room.
  return useMemo(() => {
    const open = pins.find(({ station }) => station.id === openId);
    if (!open || open.label?.isRankOnly === false) return pins;
    return place([open, ...pins.filter((pin) => pin !== open)], scene);
  }, [pins, openId, scene]);
}
