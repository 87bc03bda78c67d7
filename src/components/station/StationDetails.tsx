import { memo, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { usePrecisePosition } from '@/hooks/useSelection';
import { useTopTen } from '@/hooks/useTopTen';
import type { FuelType } from '@/model/fuel';
import { isUnusualInBook } from '@/model/ranking';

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
  // The map's ranks do not apply to a favourite that is open on another fuel.
  const items = topTen?.fuel === fuel ? topTen.items : [];
  const item = items.find(({ station }) => station.id === stationId);
  const isUnusual = useAppStore(
    'book',
    (book) => item?.isUnusual ?? isUnusualInBook(book, { stationId, fuel }, Date.now()),
  );
  if (!record) return null;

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
