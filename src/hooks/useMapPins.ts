import { useMemo } from 'react';

import { useTextScale } from '@/device/textScale';
import { formatAmount } from '@/i18n/formats';
import type { Sighting } from '@/model/favourite';
import type { LatLng } from '@/model/geo';
import { toLatLng, toScreen, type Camera } from '@/model/map/camera';
import { middleOf, type MapSpace, type Size } from '@/model/map/geometry';
import { layOutLabels } from '@/model/map/labelLayout';
import { labelSize, rankOnlySize, type LabelText } from '@/model/map/labelSize';
import { sightingOfRow } from '@/model/ranking';
import { shortName } from '@/model/shortName';
import { stationPrices } from '@/model/stationPrices';
import { TIGHT_TEXT_SCALE } from '@/theme/metrics';

import { useSlice } from './storesContext';
import { useChosenFuel } from './useControls';
import { useOpenedStation } from './useOpenedStation';
import { useShownResult } from './useTopTen';
import { useWords } from './useWords';

type Unplaced = { sighting: Sighting; text: LabelText; spoken: string };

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
  const result = useShownResult();
  const { spokenRow } = useWords();
  return useMemo(
    () =>
      result?.items.map((row) => ({
        sighting: sightingOfRow(result, row),
        text: labelText(row.station.name, row.priceKrw, row.rank),
        spoken: spokenRow(row),
      })) ?? [],
    [result, spokenRow],
  );
}

/** An open favourite from outside the ten. Like every label, it shows the map's fuel or no price. */
function useUnrankedPin(): Unplaced | null {
  const opened = useOpenedStation();
  const unranked = opened?.rank === null ? opened : null;
  const fuel = useChosenFuel();
  const { spokenPrice } = useWords();
  return useMemo(() => {
    if (!unranked) return null;
    const { station, quote, detail } = unranked;
    const priceKrw = stationPrices(quote, detail).byFuel[fuel] ?? null;
    return {
      sighting: { station, quote },
      text: labelText(station.name, priceKrw, null),
      spoken: priceKrw ? `${spokenPrice(priceKrw)}. ${station.name}` : station.name,
    };
  }, [unranked, fuel, spokenPrice]);
}

type Scene = { camera: Camera; space: MapSpace; driver: LatLng | undefined; textScale: number };

/** Earlier pins keep their full label longer when room runs out. */
function place(pins: readonly Unplaced[], { camera, space, driver, textScale }: Scene): Pin[] {
  const { view } = space;
  const placements = layOutLabels(
    pins.map(({ sighting, text }) => ({
      dot: toScreen(camera, view, sighting.station),
      size: labelSize(text, textScale),
      rankOnlySize: rankOnlySize(textScale),
    })),
    space,
    driver ? [toScreen(camera, view, driver)] : [],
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
  const openId = useSlice('session', ({ opened }) => opened?.station.id);
  const driver = useSlice('session', (session) => session.driver?.position);
  const textScale = Math.min(Math.max(useTextScale(), 1), TIGHT_TEXT_SCALE);

  const scene = useMemo(
    () => ({ camera, space, driver, textScale }),
    [camera, space, driver, textScale],
  );
  const pins = useMemo(
    () => place(unranked ? [unranked, ...ranked] : ranked, scene),
    [ranked, unranked, scene],
  );

  // Opening a station moves no label, unless its own needs the room.
  return useMemo(() => {
    const open = pins.find(({ sighting }) => sighting.station.id === openId);
    if (!open || open.label?.isRankOnly === false) return pins;
    return place([open, ...pins.filter((pin) => pin !== open)], scene);
  }, [pins, openId, scene]);
}
