import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';

import { useFrame } from '@/device/frame';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { stationName } from '@/model/shortName';

import { ToastCard } from './ToastCard';
import { useMapLayout } from '../map/hooks/useMapLayout';

const GAP = 8;

/** Undo has a card of its own, so that no other message can take it away. */
function ToastStack(): ReactElement {
  const { t } = useTranslation();
  const { dismissToast, dismissUndo, undoRemoval, openPicker } = useAppActions();
  const toast = useAppStore('session', (session) => session.toast);
  const removal = useAppStore('favourites', ({ lastRemoval }) => lastRemoval);
  const { top, aboveTabs } = useScreenEdges();
  const { toastBottom } = useMapLayout();
  const isOverMap = useAppStore('session', (now) => now.isMapInFront && !now.isPickerOpen);
  const maxHeight = useFrame().height - top - 2 * GAP;
  const picker = { label: t('action.chooseRegion'), testID: 'toast-action', onPress: openPicker };
  return (
    <View
      pointerEvents="box-none"
      className="w-full max-w-column items-center gap-2 px-4"
      style={{ maxHeight }}
    >
      {toast && (
        <ToastCard
          subject={toast}
          text={toast.text}
          action={toast.offersPicker ? picker : undefined}
          onExpire={dismissToast}
        />
      )}
      {removal && (
        <ToastCard
          subject={removal}
          text={t('favourites.removed', { name: stationName(removal.favourite.station.name) })}
          action={{ label: t('action.undo'), testID: 'toast-undo', onPress: undoRemoval }}
          onExpire={dismissUndo}
        />
      )}
      {/* Lifts the cards over the sheet, and shrinks if they would leave the top of the screen. */}
      <View
        pointerEvents="none"
        style={{ height: isOverMap ? toastBottom - GAP : aboveTabs, flexShrink: 1 }}
      />
    </View>
  );
}

// The library shows one toast at a time, so both cards share it.
const CONFIG = { stack: () => <ToastStack /> };

/** Toasts float above the sheets, the map's buttons and the tab bar. */
function ToastHost(): ReactElement {
  useEffect(() => Toast.show({ autoHide: false }), []);
  return (
    <Toast
      config={CONFIG}
      type="stack"
      position="bottom"
      bottomOffset={GAP}
      keyboardOffset={GAP}
      swipeable={false}
      animationConfig={{ type: 'timing', duration: 0 }}
    />
  );
}

export function Toasts(): ReactElement | null {
  const hasToast = useAppStore('session', ({ toast }) => toast !== null);
  const hasUndo = useAppStore('favourites', ({ lastRemoval }) => lastRemoval !== null);
  return hasToast || hasUndo ? <ToastHost /> : null;
}
