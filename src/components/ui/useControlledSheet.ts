import {
  ANIMATION_SOURCE,
  ANIMATION_STATUS,
  useBottomSheetInternal,
  useGestureEventsHandlersDefault,
  type GestureEventHandlerCallbackType,
  type GestureEventsHandlersHookType,
} from '@gorhom/bottom-sheet';
import { use, useCallback, useEffect, useReducer } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CLOSED, SheetControlContext } from './sheetControl';

/** How long a sheet that has just mounted may take to be placed. */
const PLACING_MS = 2000;

/**
 * Makes a sheet a controlled component: whenever no finger holds it, it is sent to `index`, and only
 * the end of a drag is reported back. It is given to the library as `gestureEventsHandlersHook`.
 *
 * The library's own `index`, `onChange` and `onAnimate` cannot do this. It drops a move that is
 * asked for before layout or just as another starts, and it reports nothing when a sheet is swiped
 * away while it opens, or is dragged all the way to a snap point.
 */
export const useControlledSheet: GestureEventsHandlersHookType = () => {
  const control = use(SheetControlContext);
  if (!control) throw new Error('useControlledSheet is used outside a SheetFrame.');
  const { index, onDragEnd, mountIndex, onStuck } = control;
  const {
    animatedAnimationState: animation,
    animatedDetentsState: snapPoints,
    animatedPosition: position,
    animateToPosition,
    stopAnimation,
  } = useBottomSheetInternal();

  // The UI thread's copy of `index`. It is null from a drag's first move until React has its result.
  const goal = useSharedValue<number | null>(index);
  const [dragCount, countDrag] = useReducer((count: number) => count + 1, 0);
  useEffect(() => goal.set(index), [goal, index, dragCount]);

  useAnimatedReaction(
    () => {
      const to = goal.get();
      const { status, nextPosition } = animation.get();
      const isUnplaced = status === ANIMATION_STATUS.UNDETERMINED;
      if (to === null || (isUnplaced && to === mountIndex)) return undefined;
      const { detents, closedDetentPosition } = snapPoints.get();
      const wanted = to === CLOSED ? closedDetentPosition : detents?.[to];
      const heading = status === ANIMATION_STATUS.RUNNING ? nextPosition : position.get();
      return wanted === heading ? undefined : wanted;
    },
    (wanted) => {
      if (wanted !== undefined) animateToPosition(wanted, ANIMATION_SOURCE.USER);
    },
  );

  useEffect(() => {
    const timer = setTimeout(() => {
      if (animation.get().status === ANIMATION_STATUS.UNDETERMINED) onStuck();
    }, PLACING_MS);
    return () => clearTimeout(timer);
  }, [animation, onStuck]);

  const finishDrag = useCallback(
    (to: number) => {
      onDragEnd(to);
      countDrag();
    },
    [onDragEnd],
  );

  const handlers = useGestureEventsHandlersDefault();
  const { handleOnChange: move, handleOnEnd: release } = handlers;

  const handleOnChange = useCallback<GestureEventHandlerCallbackType>(
    (source, event) => {
      'worklet';
      if (goal.get() !== null) {
        goal.set(null);
        stopAnimation();
      }
      move(source, event);
    },
    [goal, move, stopAnimation],
  );

  const handleOnEnd = useCallback<GestureEventHandlerCallbackType>(
    (source, event) => {
      'worklet';
      goal.set(null);
      release(source, event);
      const { status, nextPosition } = animation.get();
      const heading = status === ANIMATION_STATUS.RUNNING ? nextPosition : position.get();
      const { detents = [], closedDetentPosition } = snapPoints.get();
      const stop = detents.findIndex((detent) => detent === heading);
      scheduleOnRN(finishDrag, heading === closedDetentPosition ? CLOSED : Math.max(stop, 0));
    },
    [animation, finishDrag, goal, position, release, snapPoints],
  );

  return { ...handlers, handleOnChange, handleOnEnd };
};
