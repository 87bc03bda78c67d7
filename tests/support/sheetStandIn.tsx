// Stands in for @gorhom/bottom-sheet, which needs layout, gestures and a UI thread. The bundle and
// browser tests check the real sheet.
import { ScrollView, StyleSheet, View } from 'react-native';

export { SLIDE_MS } from '@/theme/metrics';

export default function BottomSheet({ backgroundComponent: Background, children }) {
  return (
    <View>
      <Background style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetView = View;
const renderScrollable = (props) => <ScrollView {...props} />;
export const useBottomSheetScrollableCreator = () => renderScrollable;
