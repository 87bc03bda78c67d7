import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppText } from '../ui/AppText';

const DELETE_DISTANCE = 70;
const START_DISTANCE = 12;
/** In a browser, the press that began a swipe still ends as a click. */
const CLICK_DELAY_MS = 100;

function DeleteBackground(): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: useColours().danger }]}>
      <AppText tone="onAccent" bold>
        {t('favourites.delete')}
      </AppText>
    </View>
  );
}

type SwipeToDeleteProps = {
  onDelete: () => Promise<void>;
  children: (isSwiping: boolean) => ReactNode;
};

/** Uses PanResponder, because a gesture handler for each row made the tab slow to open. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const { panHandlers } = useMemo(() => {
    // The list reuses this row for another station, so it goes back even after a deletion.
    function reset(): void {
      translateX.setValue(0);
      setTimeout(() => setIsSwiping(false), CLICK_DELAY_MS);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        Math.abs(dx) > Math.max(START_DISTANCE, 2 * Math.abs(dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_, { dx }) => translateX.setValue(Math.min(dx, 0)),
      onPanResponderRelease: (_, { dx }) =>
        dx <= -DELETE_DISTANCE ? void onDelete().then(reset) : reset(),
      onPanResponderTerminate: reset,
    });
  }, [onDelete, translateX]);

  return (
    <>
      {isSwiping && <DeleteBackground />}
      <Animated.View {...panHandlers} style={[styles.row, { transform: [{ translateX }] }]}>
        {children(isSwiping)}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take a sideways drag for a pan or a text selection.
  row: { ...Platform.select({ web: { touchAction: 'pan-y', userSelect: 'none' } }) },
  background: {
    position: 'absolute',
    // Just inside the row, so that no colour shows at its corners.
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: GUTTER,
    borderRadius: RADIUS.card,
  },
});
