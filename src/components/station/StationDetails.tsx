import { memo, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { usePrecisePosition } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import type { FuelType } from '@/model/fuel';

import { NavigateButtons } from './NavigateButtons';
import { PriceTiles } from './PriceTiles';
import { StationHeader } from './StationHeader';
import { StationInfo } from './StationInfo';
import { StationWarnings } from './StationWarnings';
import { TankSaving } from './TankSaving';

type StationDetailsProps = {
  stationId: string;
  fuel: FuelType;
  initialPriceKrw: number | null;
  heading: Ref<View>;
};

export const StationDetails = memo(function StationDetails(
  props: StationDetailsProps,
): ReactElement | null {
  const { stationId, fuel, initialPriceKrw, heading } = props;
  const record = useAppStore('book', ({ stations }) => stations.get(stationId));
  const topTen = useTopTen();
  const position = usePrecisePosition();
  if (!record) return null;

  // A favourite may be open on another fuel than the map's, where the map's ranks say nothing.
  const items = topTen?.fuel === fuel ? topTen.items : [];
  const item = items.find(({ station }) => station.id === stationId);
  const isUnusual = item?.isUnusual ?? false;
  return (
    <>
      <StationHeader station={record.station} rank={item?.rank} heading={heading} />
      <PriceTiles record={record} leadFuel={fuel} />
      <StationWarnings
        record={record}
        fuel={fuel}
        initialPriceKrw={initialPriceKrw}
        isUnusual={isUnusual}
      />
      {item && position && <TankSaving item={item} items={items} position={position} />}
      <StationInfo record={record} fuel={fuel} />
      {!record.notFound && <NavigateButtons station={record.station} />}
    </>
  );
});
