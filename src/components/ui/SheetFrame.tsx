import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';

import { columnMargin, SHEET_HANDLE_HEIGHT } from '@/theme/metrics';

const SLIDE = { duration: 220 };
const SHADOW = { boxShadow: '0 -1px 8px rgba(0, 0, 0, 0.14)' };

// The library's own grip and background announce themselves, in English, as sliders.

function SheetHandle(): ReactElement {
  return (
    <View className="items-center justify-end" style={{ height: SHEET_HANDLE_HEIGHT }}>
      <View className="h-1 w-8 rounded-full bg-grip" />
    </View>
  );
}

function SheetSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  return (
    <View pointerEvents="none" style={style}>
      <View className="flex-1 rounded-t-sheet bg-screen" style={SHADOW} />
    </View>
  );
}

export type SheetFrameProps = BottomSheetProps & { ref?: Ref<BottomSheet>; reduceMotion: boolean };

export function SheetFrame({ reduceMotion, ...rest }: SheetFrameProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <BottomSheet
      // Otherwise the whole sheet is one element to a screen reader.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      overrideReduceMotion={reduceMotion ? ReduceMotion.Always : ReduceMotion.Never}
      enableDynamicSizing={false}
      enableOverDrag={false}
      // Its spare padding lets a browser scroll the whole sheet to a focused field.
      overDragResistanceFactor={0}
      handleComponent={SheetHandle}
      backgroundComponent={SheetSurface}
      style={{ marginHorizontal: columnMargin(width) }}
      {...rest}
    />
  );
}
