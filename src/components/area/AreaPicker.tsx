import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useSheetFocus } from '@/hooks/useSheetFocus';

import { PickerSteps } from './PickerSteps';
import { ModalSheet } from '../shell/ModalSheet';
import { AppPressable } from '../ui/AppPressable';

const FULL_HEIGHT = ['100%'];
const MAP_GLIMPSE = 12;
const BACKDROP_OPACITY = 0.5;

const styles = StyleSheet.create({
  backdrop: { backgroundColor: 'black' },
  closeArea: { flex: 1 },
});

/** The library's backdrop would close the sheet without telling the store. */
function Backdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactElement {
  const { closePicker } = useAppActions();
  const fade = useAnimatedStyle(() => ({ opacity: (animatedIndex.get() + 1) * BACKDROP_OPACITY }));
  return (
    <Animated.View style={[style, styles.backdrop, fade]}>
      {/* Screen readers and keyboards have the Close button. */}
      <AppPressable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={closePicker}
        style={styles.closeArea}
      />
    </Animated.View>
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
