import { memo, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import { useRank } from '@/hooks/useActiveStation';
import { useAppStore } from '@/hooks/useAppStore';
import { useBookValue } from '@/hooks/useBookValue';
import { usePrecisePosition } from '@/hooks/useSelection';
import { FUEL_TYPES } from '@/model/fuel';
import { unknownQuote, type Quote } from '@/model/quote';
import { selectSheetQuote } from '@/store/selectors';

import { NavigateButtons } from './NavigateButtons';
import { PriceTiles } from './PriceTiles';
import { StationHeader } from './StationHeader';
import { StationInfo } from './StationInfo';
import { StationWarnings } from './StationWarnings';
import { TankSaving } from './TankSaving';

type StationDetailsProps = { tapped: Quote; heading: Ref<View> };

export const StationDetails = memo(function StationDetails(
  props: StationDetailsProps,
): ReactElement {
  const { tapped, heading } = props;
  const favourites = useAppStore('favourites', (state) => state.favourites);
  const detail = useAppStore('book', ({ details }) => details.get(tapped.station.id));
  const quote = useBookValue((book, now) => selectSheetQuote(book, favourites, tapped, now));
  const others = useBookValue((book, now) =>
    FUEL_TYPES.filter((fuel) => fuel !== tapped.fuel).map((fuel) =>
      selectSheetQuote(book, favourites, unknownQuote(tapped.station, fuel), now),
    ),
  );
  const position = usePrecisePosition();

  return (
    <>
      <StationHeader station={quote.station} rank={useRank(tapped)} heading={heading} />
      <PriceTiles quote={quote} others={others} />
      <StationWarnings quote={quote} detail={detail} tappedKrw={tapped.priceKrw} />
      {position && <TankSaving quote={quote} position={position} />}
      <StationInfo quote={quote} others={others} detail={detail} position={position} />
      {quote.caution !== 'notFound' && <NavigateButtons station={quote.station} />}
    </>
  );
});
