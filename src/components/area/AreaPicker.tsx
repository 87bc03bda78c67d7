import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { useSlice } from '@/hooks/storesContext';
import { useControls } from '@/hooks/useControls';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useSheetFocus } from '@/hooks/useSheetFocus';

import { PassingSheet } from '../shell/PassingSheet';
import { PickerSteps } from './PickerSteps';

const FULL_HEIGHT = ['100%'];
const MAP_GLIMPSE = 12;

function Shade(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      // Screen readers have the Close button.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

export function AreaPicker(): ReactElement {
  const isOpen = useSlice('session', ({ isPickerOpen }) => isPickerOpen);
  const { closePicker } = useControls();
  const { top } = useScreenEdges();
  const { heading, enter } = useSheetFocus(isOpen, 'area');
  return (
    <PassingSheet
      isOpen={isOpen}
      onDismiss={closePicker}
      onArrive={enter}
      snapPoints={FULL_HEIGHT}
      topInset={top + MAP_GLIMPSE}
      backdropComponent={Shade}
    >
      <PickerSteps heading={heading} isOpen={isOpen} />
    </PassingSheet>
  );
}
