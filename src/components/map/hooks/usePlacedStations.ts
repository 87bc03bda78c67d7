import { useMemo } from 'react';

import { useActiveStation } from '@/hooks/useActiveStation';
import { useAppStore } from '@/hooks/useAppStore';
import { useBookValue } from '@/hooks/useBookValue';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenFuel } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import { formatAmount } from '@/i18n/formats';
import type { LatLng } from '@/model/geo';
import { labelName, labelNames } from '@/model/map/labelName';
import type { LabelText } from '@/model/map/labelSize';
import { placeLabels, type LabelScene, type PlacedLabel } from '@/model/map/placeLabels';
import { stationName, stationNames } from '@/model/shortName';
import { selectSheetQuote } from '@/store/selectors';

type MapStation = {
  stationId: string;
  position: LatLng;
  text: LabelText;
  isLowest: boolean;
  hasCaution: boolean;
  accessibilityLabel: string;
};

/** A station has no label while its dot is out of view. */
export type PlacedStation = MapStation & { label: PlacedLabel | null };

const labelPrice = (priceKrw: number): string => `₩${formatAmount(priceKrw)}`;

function useRankedStations(): MapStation[] {
  const items = useTopTen()?.items;
  const { spokenRow } = useFormatters();
  return useMemo(() => {
    const registered = items?.map(({ station }) => station.name) ?? [];
    const [drawn, spoken] = [labelNames(registered), stationNames(registered)];
    return (items ?? []).map((item, index) => ({
      stationId: item.station.id,
      position: item.station,
      text: { name: drawn[index] ?? '', price: labelPrice(item.priceKrw), rank: item.rank },
      isLowest: item.isLowest,
      hasCaution: item.caution !== null,
      accessibilityLabel: spokenRow(item, spoken[index] ?? ''),
    }));
  }, [items, spokenRow]);
}

/** The open station if it is outside the ten. Its price names its fuel if the map shows another. */
function useUnrankedStation(): MapStation | null {
  const active = useActiveStation();
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const quote = useBookValue((book, now) =>
    active?.rank === null ? selectSheetQuote(book, favourites, active.tapped, now) : null,
  );
  const mapFuel = useChosenFuel();
  const { t, spokenPrice, cautionText } = useFormatters();
  return useMemo(() => {
    if (!quote) return null;
    const { station, fuel, priceKrw, caution } = quote;
    const name = stationName(station.name);
    const prefix = fuel === mapFuel ? '' : `${t(`fuel.${fuel}`)} `;
    const spoken = [priceKrw && prefix + spokenPrice(priceKrw), name, cautionText(quote)];
    return {
      stationId: station.id,
      position: station,
      text: {
        name: labelName(station.name),
        price: priceKrw ? prefix + labelPrice(priceKrw) : '',
        rank: null,
      },
      isLowest: false,
      hasCaution: caution !== null,
      accessibilityLabel: spoken.filter(Boolean).join('. '),
    };
  }, [quote, mapFuel, t, spokenPrice, cautionText]);
}

/** The result keeps the order of `stations`, since Android mishandles lines that change order. */
function place(stations: MapStation[], scene: LabelScene, first?: MapStation): PlacedStation[] {
  const byPriority = first ? [first, ...stations.filter((each) => each !== first)] : stations;
  const labels = placeLabels(byPriority, scene);
  return stations.map((each) => ({ ...each, label: labels[byPriority.indexOf(each)] ?? null }));
}

/** The stations on the map, each with a place for its label. */
export function usePlacedStations(scene: LabelScene, activeStationId?: string): PlacedStation[] {
  const ranked = useRankedStations();
  const unranked = useUnrankedStation();
  const placed = useMemo(() => {
    // A favourite that is open on another fuel takes the place of its own ranked marker.
    const rest = ranked.filter(({ stationId }) => stationId !== unranked?.stationId);
    return place(unranked ? [unranked, ...rest] : ranked, scene);
  }, [ranked, unranked, scene]);

  // Opening a station moves no label, unless its own needs the room.
  return useMemo(() => {
    const active = placed.find(({ stationId }) => stationId === activeStationId);
    return !active || active.label?.form === 'full' ? placed : place(placed, scene, active);
  }, [placed, activeStationId, scene]);
}
