import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useSheetFocus } from '@/hooks/useSheetFocus';
import { stationName } from '@/model/shortName';
import { GUTTER, SHEET_HANDLE_HEIGHT } from '@/theme/metrics';

import { StationDetails } from './StationDetails';
import { useMapLayout } from '../map/hooks/useMapLayout';
import { ModalSheet } from '../shell/ModalSheet';
import { SheetScrollView } from '../ui/SheetScrollView';

/** Left above the sheet for the controls and the open station's label. */
const MIN_MAP_HEIGHT = 190;

export function StationSheet(): ReactElement | null {
  const activeStation = useAppStore('session', (session) => session.activeStation);
  const { closeStation, setStationSheetHeight } = useAppActions();
  const { top, bottom } = useScreenEdges();
  // At least as tall as the resting list, so that it covers the list and the map need not move.
  const minHeight = useMapLayout().ranked.rest - SHEET_HANDLE_HEIGHT;
  const maxHeight = useFrame().height - top - MIN_MAP_HEIGHT;

  // The last station stays on the sheet while it slides away.
  const [shown, setShown] = useState(activeStation);
  if (activeStation && activeStation !== shown) setShown(activeStation);
  const stationId = shown?.tapped.station.id ?? '';
  const { heading, enter } = useSheetFocus(activeStation !== null, stationId);

  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [shown]);

  if (!shown) return null;
  return (
    <ModalSheet
      isOpen={activeStation !== null}
      onDismiss={closeStation}
      onArrive={enter}
      enableDynamicSizing
      maxDynamicContentSize={maxHeight}
    >
      <SheetScrollView ref={scrollView}>
        <View
          testID="station-sheet"
          role="dialog"
          aria-label={stationName(shown.tapped.station.name)}
          style={[styles.content, { minHeight, paddingBottom: bottom + 12 }]}
          onLayout={({ nativeEvent: { layout } }) =>
            setStationSheetHeight(Math.min(layout.height + SHEET_HANDLE_HEIGHT, maxHeight))
          }
        >
          <StationDetails tapped={shown.tapped} heading={heading} />
        </View>
      </SheetScrollView>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: 6, paddingTop: 4, paddingHorizontal: GUTTER } });
