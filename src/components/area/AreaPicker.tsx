import { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useSheetFocus } from '@/hooks/useSheetFocus';

import { PickerSteps } from './PickerSteps';
import { ModalSheet } from '../shell/ModalSheet';

const FULL_HEIGHT = ['100%'];
const MAP_GLIMPSE = 12;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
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
  const isOpen = useAppStore('session', ({ isPickerOpen }) => isPickerOpen);
  const { closePicker } = useAppActions();
  const { top } = useScreenEdges();
  const { heading, enter } = useSheetFocus(isOpen, 'area');
  return (
    <ModalSheet
      isOpen={isOpen}
      onDismiss={closePicker}
      onArrive={enter}
      snapPoints={FULL_HEIGHT}
      topInset={top + MAP_GLIMPSE}
      backdropComponent={Backdrop}
    >
      <PickerSteps heading={heading} isOpen={isOpen} />
    </ModalSheet>
  );
}
