import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import { createContext, use, useMemo, useReducer, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ReduceMotion } from 'react-native-reanimated';

import { columnMargin, RADIUS, SHEET_HANDLE_HEIGHT, SLIDE_MS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { CLOSED, SheetControlContext, type SheetControl } from './sheetControl';
import { useControlledSheet } from './useControlledSheet';

const SLIDE = { duration: SLIDE_MS };

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  grip: { width: 32, height: 4, borderRadius: RADIUS.full },
  surface: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: '0 -1px 8px rgba(0, 0, 0, 0.14)',
  },
});

// The library's own handle and background announce themselves, in English, as sliders.

function SheetHandle(): ReactElement {
  const backgroundColor = useColours().grip;
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor }]} />
    </View>
  );
}

function SheetSurface({ style }: BottomSheetBackgroundProps): ReactElement {
  const backgroundColor = useColours().screen;
  return <View pointerEvents="none" style={[style, styles.surface, { backgroundColor }]} />;
}

// Children go by context, because as a prop each change would render the whole BottomSheet again.
const ChildrenContext = createContext<ReactNode>(null);

function SheetChildren(): ReactNode {
  return use(ChildrenContext);
}

const SHEET_CHILDREN = <SheetChildren />;

export type SheetLayoutProps = Pick<
  BottomSheetProps,
  'snapPoints' | 'enableDynamicSizing' | 'maxDynamicContentSize' | 'topInset' | 'backdropComponent'
>;

type SheetFrameProps = SheetLayoutProps &
  Pick<SheetControl, 'index' | 'onDragEnd'> & {
    /** It slides in when it mounts, and can be dragged away. */
    isClosable?: boolean;
    reduceMotion: boolean;
    children: ReactNode;
  };

/** A bottom sheet in the app's look, whose place is controlled by `index`. */
export function SheetFrame(props: SheetFrameProps): ReactElement {
  const { index, onDragEnd, isClosable = false, reduceMotion, children, ...layout } = props;
  const mountIndex = isClosable ? CLOSED : 0;
  const [build, rebuild] = useReducer(() => 'second', 'first');
  const control = useMemo(
    () => ({ index, onDragEnd, mountIndex, onStuck: rebuild }),
    [index, onDragEnd, mountIndex],
  );
  const { width } = useWindowDimensions();
  const style = useMemo(() => ({ marginHorizontal: columnMargin(width) }), [width]);
  return (
    <SheetControlContext value={control}>
      <ChildrenContext value={children}>
        <BottomSheet
          key={build}
          index={mountIndex}
          animateOnMount={false}
          enablePanDownToClose={isClosable}
          gestureEventsHandlersHook={useControlledSheet}
          // Otherwise the whole sheet is one element to a screen reader.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          overrideReduceMotion={reduceMotion ? ReduceMotion.Always : ReduceMotion.Never}
          enableDynamicSizing={false}
          enableOverDrag={false}
          // Over-drag padding would let a browser scroll the whole sheet to a focused field.
          overDragResistanceFactor={0}
          handleComponent={SheetHandle}
          backgroundComponent={SheetSurface}
          style={style}
          {...layout}
        >
          {SHEET_CHILDREN}
        </BottomSheet>
      </ChildrenContext>
    </SheetControlContext>
  );
}
