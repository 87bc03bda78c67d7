import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { GUTTER, RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppText } from '../ui/AppText';

/** The library adds a little for the finger's speed. */
const DELETE_DISTANCE = 100;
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

const renderBackground = (): ReactElement => <DeleteBackground />;

type SwipeToDeleteProps = {
  onDelete: () => Promise<void>;
  children: (isSwiping: boolean) => ReactNode;
};

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isSwiping, setIsSwiping] = useState(false);
  const [deletions, setDeletions] = useState(0);
  const start = useCallback(() => setIsSwiping(true), []);
  const end = useCallback(() => void setTimeout(() => setIsSwiping(false), CLICK_DELAY_MS), []);
  const remove = useCallback(() => {
    void onDelete().then(() => setDeletions((count) => count + 1));
    end();
  }, [onDelete, end]);

  return (
    <ReanimatedSwipeable
      // The list reuses this row for another station, and `reset` leaves a tap gesture on over it.
      key={deletions}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderBackground}
      onSwipeableOpenStartDrag={start}
      onSwipeableWillOpen={remove}
      onSwipeableWillClose={end}
    >
      {children(isSwiping)}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  background: {
    flex: 1,
    // Just inside the row, so that no colour shows at its corners.
    margin: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: GUTTER,
    borderRadius: RADIUS.card,
  },
});
