import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addBackHandler } from '@/device/backButton';
import { useAppStore } from '@/hooks/useAppStore';

import { InertView } from '../ui/InertView';
import { SheetFrame, type SheetFrameProps } from '../ui/SheetFrame';

/** A little longer than the slide. */
const LEAVING_MS = 250;

type ModalSheetProps = Omit<SheetFrameProps, 'reduceMotion' | 'ref'> & {
  isOpen: boolean;
  /** The driver dragged it away or went back. */
  onDismiss: () => void;
  onArrive: () => void;
};

/**
 * A sheet that is mounted only while it is open or sliding away. Each opening gets a new one,
 * because the library ignores a sheet that is opened while it closes.
 */
export function ModalSheet(props: ModalSheetProps): ReactElement | null {
  const { isOpen, onDismiss, onArrive, ...rest } = props;
  const reduceMotion = useAppStore('session', ({ reduceMotion }) => reduceMotion);
  const sheet = useRef<BottomSheet>(null);
  const [visit, setVisit] = useState({ serial: 0, isOpen, isMounted: isOpen });
  if (isOpen !== visit.isOpen) {
    setVisit({ serial: visit.serial + Number(isOpen), isOpen, isMounted: isOpen || !reduceMotion });
  }

  useEffect(() => (isOpen ? addBackHandler(onDismiss) : undefined), [isOpen, onDismiss]);

  // The sheet of an earlier visit may still report that it closed.
  const current = useRef(visit);
  useEffect(() => {
    current.current = visit;
    if (visit.isOpen || !visit.isMounted) return;
    sheet.current?.close();
    const leaving = setTimeout(() => setVisit({ ...visit, isMounted: false }), LEAVING_MS);
    return () => clearTimeout(leaving);
  }, [visit]);

  const dismissIfCurrent = (): void => {
    if (current.current.isOpen && current.current.serial === visit.serial) onDismiss();
  };

  if (!visit.isMounted) return null;
  return (
    <InertView
      isInert={!isOpen}
      pointerEvents={isOpen ? 'box-none' : 'none'}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onDismiss}
    >
      <SheetFrame
        key={visit.serial}
        ref={sheet}
        reduceMotion={reduceMotion}
        enablePanDownToClose
        onAnimate={(_, toIndex) => toIndex === -1 && dismissIfCurrent()}
        onChange={(index) => (index === -1 ? dismissIfCurrent() : onArrive())}
        {...rest}
      />
    </InertView>
  );
}
