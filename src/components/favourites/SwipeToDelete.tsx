import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { GUTTER, RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppText } from '../ui/AppText';

const DELETE_DISTANCE = 80;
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

/** One pan gesture a row. The gesture library's Swipeable takes several times as long to build. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-START_DISTANCE)
        .failOffsetY([-START_DISTANCE, START_DISTANCE])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({ translationX }) => translateX.setValue(Math.min(translationX, 0)))
        .onEnd(({ translationX }, isCompleted) => {
          const isDeleting = isCompleted && translationX <= -DELETE_DISTANCE;
          // The list reuses this row for another station, so it goes back to rest either way.
          void (isDeleting ? onDelete() : Promise.resolve()).then(() => {
            translateX.setValue(0);
            setTimeout(() => setIsSwiping(false), CLICK_DELAY_MS);
          });
        }),
    [onDelete, translateX],
  );
  return (
    <>
      {isSwiping && <DeleteBackground />}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>{children(isSwiping)}</Animated.View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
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
