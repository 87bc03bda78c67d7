import {
  useScrollEventsHandlersDefault,
  type ScrollEventHandlerCallbackType,
  type ScrollEventsHandlersHookType,
} from '@gorhom/bottom-sheet';
import { useCallback } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

function useWithoutReentry(
  handler: ScrollEventHandlerCallbackType | undefined,
  isHandling: SharedValue<boolean>,
): ScrollEventHandlerCallbackType {
  return useCallback(
    (event, context) => {
      'worklet';
      if (isHandling.get()) return;
      isHandling.set(true);
      handler?.(event, context);
      isHandling.set(false);
    },
    [handler, isHandling],
  );
}

/**
 * The `scrollEventsHandlersHook` of every scroll view in a sheet. Three of the library's handlers
 * hold a lowered sheet's content still with `scrollTo`. iOS reports that scroll before the call
 * returns, so they would call each other until the stack overflows.
 */
export const useGuardedScrollHandlers: ScrollEventsHandlersHookType = (ref, contentOffsetY) => {
  const handlers = useScrollEventsHandlersDefault(ref, contentOffsetY);
  const isHandling = useSharedValue(false);
  return {
    ...handlers,
    handleOnScroll: useWithoutReentry(handlers.handleOnScroll, isHandling),
    handleOnEndDrag: useWithoutReentry(handlers.handleOnEndDrag, isHandling),
    handleOnMomentumEnd: useWithoutReentry(handlers.handleOnMomentumEnd, isHandling),
  };
};
