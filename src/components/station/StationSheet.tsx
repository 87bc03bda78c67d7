import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useControls } from '@/hooks/useControls';
import { useOpenedStation } from '@/hooks/useOpenedStation';
import { useScreenEdges, useSheetHeights } from '@/hooks/useScreenEdges';
import { useSheetFocus } from '@/hooks/useSheetFocus';
import { isStacked } from '@/model/map/screenLayout';
import { stationPrices } from '@/model/stationPrices';
import { GRIP_HEIGHT } from '@/theme/metrics';

import { PassingSheet } from '../shell/PassingSheet';
import { AddressRow } from './AddressRow';
import { NavigateButtons } from './NavigateButtons';
import { PriceTiles } from './PriceTiles';
import { StationFacts } from './StationFacts';
import { StationHeader } from './StationHeader';

/** Left above the sheet for the controls and the open station's label. */
const MAP_KEPT = 190;

export function StationSheet(): ReactElement | null {
  const opened = useOpenedStation();
  const { closeStation } = useControls();
  const { top, bottom } = useScreenEdges();
  const tallest = useFrame().height - top - MAP_KEPT;
  // With large text, the address would push every price below the fold.
  const isPriceFirst = isStacked(useTextScale());

  // The last station stays on the sheet while it slides away.
  const [shown, setShown] = useState(opened);
  if (opened && opened !== shown) setShown(opened);
  const { heading, enter } = useSheetFocus(opened !== null, shown?.station.id ?? '');

  if (!shown) return null;
  const { station, quote, detail } = shown;
  const prices = stationPrices(quote, detail);
  const address = <AddressRow station={station} detail={detail} />;

  return (
    <PassingSheet
      isOpen={opened !== null}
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
            useSheetHeights.setState({ station: Math.min(layout.height + GRIP_HEIGHT, tallest) })
          }
        >
          <StationHeader opened={shown} change={prices.change} heading={heading} />
          {!isPriceFirst && address}
          <PriceTiles prices={prices} leadFuel={quote.fuel} />
          <StationFacts opened={shown} prices={prices} />
          {isPriceFirst && address}
          <NavigateButtons station={station} />
        </View>
      </BottomSheetScrollView>
    </PassingSheet>
  );
}
