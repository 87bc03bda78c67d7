// Stands in for @gorhom/bottom-sheet, which needs layout, gestures and a UI thread. Its `stop` prop is
// the index of the snap point that the app asks for. Firing its `dragTo` event simulates a drag to
// one. The browser tests check the real sheet.
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SheetControlContext } from '@/components/ui/sheetControl';

export { SLIDE_MS } from '@/theme/metrics';

export default function BottomSheet(props) {
  const { backgroundComponent: Background, overrideReduceMotion, children } = props;
  const { index, onDragEnd } = use(SheetControlContext);
  const isInstant = overrideReduceMotion === 'always';
  return (
    <View testID="sheet" {...{ stop: index, isInstant, onDragTo: onDragEnd }}>
      <Background style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetView = View;
const renderScrollable = (props) => <ScrollView {...props} />;
export const useBottomSheetScrollableCreator = () => renderScrollable;
