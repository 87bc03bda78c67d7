// Stands in for @gorhom/bottom-sheet, whose own mock never calls back. The rules are the library's:
// onAnimate starts a slide, onChange ends it, and a sheet that mounts without sliding calls neither.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

export const SLIDE_MS = 220;

export default function BottomSheet(props) {
  const { ref, index = 0, animateOnMount = true, backgroundComponent: Background } = props;
  const isInstant = props.overrideReduceMotion === 'always';
  const resting = useRef(animateOnMount ? -1 : index);
  const [goal, setGoal] = useState({ index, asked: index });
  if (goal.asked !== index) setGoal({ index, asked: index });
  const slideTo = (to) => setGoal({ index: to, asked: index });
  useImperativeHandle(ref, () => ({ close: () => slideTo(-1), snapToIndex: slideTo }));

  const start = useEffectEvent((to) => props.onAnimate?.(resting.current, to));
  const finish = useEffectEvent((to) => {
    resting.current = to;
    props.onChange?.(to);
    if (to === -1) props.onClose?.();
  });
  useEffect(() => {
    if (goal.index === resting.current) return;
    start(goal.index);
    const slide = setTimeout(() => finish(goal.index), isInstant ? 0 : SLIDE_MS);
    return () => clearTimeout(slide);
  }, [goal.index, isInstant]);

  const dragDown = () => slideTo(props.enablePanDownToClose ? -1 : 0);
  return (
    <View testID="sheet" {...{ stop: goal.index, isInstant, onDragDown: dragDown }}>
      {Background && <Background style={StyleSheet.absoluteFill} />}
      {props.children}
    </View>
  );
}

export const BottomSheetScrollView = ScrollView;
export const BottomSheetView = View;
export const BottomSheetBackdrop = () => null;
const renderScrollable = (props) => <ScrollView {...props} />;
export const useBottomSheetScrollableCreator = () => renderScrollable;
