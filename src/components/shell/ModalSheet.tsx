import {
  Fragment,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { addBackHandler } from '@/device/backButton';
import { useAppStore } from '@/hooks/useAppStore';
import { SLIDE_MS } from '@/theme/metrics';

import { InertView } from '../ui/InertView';
import { CLOSED } from '../ui/sheetControl';
import { SheetFrame, type SheetLayoutProps } from '../ui/SheetFrame';

/** A slide starts a frame or two after the render that asks for it. */
const SETTLE_MS = SLIDE_MS + 30;

type ModalSheetProps = SheetLayoutProps & {
  isOpen: boolean;
  /** The driver dragged it away or went back. */
  onDismiss: () => void;
  /** It has finished opening. */
  onArrive: () => void;
  children: ReactNode;
};

/**
 * A sheet that opens and closes with `isOpen`. The frame is costly to mount, so it stays after its
 * first use. The children are mounted afresh for each opening, and leave once it has slid away.
 */
export function ModalSheet(props: ModalSheetProps): ReactElement | null {
  const { isOpen, onDismiss, onArrive, children, ...layout } = props;
  const reduceMotion = useAppStore('session', (session) => session.reduceMotion);
  const [status, setStatus] = useState<'open' | 'closing' | 'closed'>('closed');
  const [openings, setOpenings] = useState(0);
  if (isOpen && status !== 'open') {
    setStatus('open');
    setOpenings(openings + 1);
  } else if (!isOpen && status === 'open') {
    setStatus(reduceMotion ? 'closed' : 'closing');
  }

  const settle = useEffectEvent(() => (isOpen ? onArrive() : setStatus('closed')));
  useEffect(() => {
    if (status === 'closed') return;
    const timer = setTimeout(settle, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [status]);

  useEffect(() => (isOpen ? addBackHandler(onDismiss) : undefined), [isOpen, onDismiss]);
  const onDragEnd = useCallback((index: number) => index === CLOSED && onDismiss(), [onDismiss]);

  if (openings === 0) return null;
  return (
    <InertView
      isInert={!isOpen}
      pointerEvents={isOpen ? 'box-none' : 'none'}
      // A closed sheet's shadow would show at the screen's edge.
      style={[StyleSheet.absoluteFill, { opacity: status === 'closed' ? 0 : 1 }]}
      onAccessibilityEscape={onDismiss}
    >
      <SheetFrame
        index={isOpen ? 0 : CLOSED}
        onDragEnd={onDragEnd}
        isClosable
        reduceMotion={reduceMotion}
        {...layout}
      >
        {status !== 'closed' && <Fragment key={openings}>{children}</Fragment>}
      </SheetFrame>
    </InertView>
  );
}
