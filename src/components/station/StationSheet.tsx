import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useActiveStation } from '@/hooks/useActiveStation';
import { useAppActions } from '@/hooks/useAppActions';
import { useScreenEdges, useSheetHeights } from '@/hooks/useScreenEdges';
import { useSheetFocus } from '@/hooks/useSheetFocus';
import { stationPrices } from '@/model/stationPrices';
import { isLargeText, SHEET_HANDLE_HEIGHT } from '@/theme/metrics';

import { AddressRow } from './AddressRow';
import { NavigateButtons } from './NavigateButtons';
import { PriceTiles } from './PriceTiles';
import { StationFacts } from './StationFacts';
import { StationHeader } from './StationHeader';
import { ModalSheet } from '../shell/ModalSheet';

/** Left above the sheet for the controls and the open station's label. */
const MAP_KEPT = 190;

export function StationSheet(): ReactElement | null {
  const activeStation = useActiveStation();
  const { closeStation } = useAppActions();
  const { top, bottom } = useScreenEdges();
  const tallest = useFrame().height - top - MAP_KEPT;
  // With large text, the address would push every price below the fold.
  const isPriceFirst = isLargeText(useTextScale());

  // The last station stays on the sheet while it slides away.
  const [shown, setShown] = useState(activeStation);
  if (activeStation && activeStation !== shown) setShown(activeStation);
  const { heading, enter } = useSheetFocus(activeStation !== null, shown?.station.id ?? '');

  if (!shown) return null;
  const { station, quote, detail } = shown;
  const prices = stationPrices(quote, detail);
  const address = <AddressRow station={station} detail={detail} />;

  return (
    <ModalSheet
      isOpen={activeStation !== null}
      onDismiss={closeStation}
      onArrive={enter}
      enableDynamicSizing
      maxDynamicContentSize={tallest}
    >
      <BottomSheetScrollView>
        <View
          testID="station-sheet"
          role="dialog"
          aria-label={station.name}
          className="gap-1 px-4 pt-1"
          style={{ paddingBottom: bottom }}
          onLayout={({ nativeEvent: { layout } }) =>
            useSheetHeights.setState({
              station: Math.min(layout.height + SHEET_HANDLE_HEIGHT, tallest),
            })
          }
        >
          <StationHeader activeStation={shown} change={prices.change} heading={heading} />
          {!isPriceFirst && address}
          <PriceTiles prices={prices} leadFuel={quote.fuel} />
          <StationFacts activeStation={shown} prices={prices} />
          {isPriceFirst && address}
          <NavigateButtons station={station} />
        </View>
      </BottomSheetScrollView>
    </ModalSheet>
  );
}
