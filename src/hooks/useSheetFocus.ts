import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { focusedView, focusOn } from '@/device/screenReader';

const returnPoints = new Map<string, View>();

/** A ref that names a control, so that a closing sheet can hand the focus back to it. */
export function useFocusReturnRef(name: string): RefObject<View | null> {
  const control = useRef<View>(null);
  // Not a ref callback's clean-up, which React Native Web never calls.
  useEffect(() => {
    if (control.current) returnPoints.set(name, control.current);
    return () => void returnPoints.delete(name);
  }, [name]);
  return control;
}

type SheetFocus = { heading: RefObject<View | null>; enter: () => void };

/** `enter` moves the focus to the heading. Closing returns it to where it was, or to `returnTo`. */
export function useSheetFocus(isOpen: boolean, returnTo: string): SheetFocus {
  const heading = useRef<View>(null);
  const opener = useRef<View | null>(null);
  const wasOpen = useRef(false);

  useEffect(() => {
    if (isOpen === wasOpen.current) return;
    wasOpen.current = isOpen;
    if (isOpen) {
      opener.current = focusedView();
      return;
    }
    const target = opener.current ?? returnPoints.get(returnTo) ?? returnPoints.get('area');
    if (target) focusOn(target);
    opener.current = null;
  }, [isOpen, returnTo]);

  const enter = useCallback(() => {
    if (heading.current && wasOpen.current) focusOn(heading.current);
  }, []);

  return { heading, enter };
}
