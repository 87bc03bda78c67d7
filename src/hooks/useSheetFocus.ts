import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

import { focusedView, focusOn } from '@/device/screenReader';

const returnTargets = new Map<string, View>();

/** Registers a control under a name, so that a closing sheet can return the focus to it. */
export function useFocusReturnRef(name: string): RefObject<View | null> {
  const control = useRef<View>(null);
  // An effect, because React Native Web never calls a ref callback's clean-up.
  useEffect(() => {
    if (control.current) returnTargets.set(name, control.current);
    return () => void returnTargets.delete(name);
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
    const target = opener.current ?? returnTargets.get(returnTo) ?? returnTargets.get('area');
    if (target) focusOn(target);
    opener.current = null;
  }, [isOpen, returnTo]);

  const enter = useCallback(() => {
    // The driver may have tapped a field while the sheet was still rising.
    const focused = focusedView();
    const hasFocusMoved = focused !== null && focused !== opener.current;
    if (heading.current && !hasFocusMoved) focusOn(heading.current);
  }, []);

  return { heading, enter };
}
