import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { joinFacts } from '@/i18n/formats';
import { stationName } from '@/model/shortName';
import type { Station } from '@/model/station';

import { BrandMark } from './BrandMark';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { SheetHeading } from '../ui/SheetHeading';

type StationHeaderProps = { station: Station; rank: number | null; heading: Ref<View> };

export const StationHeader = memo(function StationHeader(props: StationHeaderProps): ReactElement {
  const { station, rank, heading } = props;
  const { t, brandName } = useFormatters();
  const { closeStation, toggleStar } = useAppActions();
  const isStarred = useAppStore('favourites', ({ favourites }) =>
    favourites.some(({ stationId }) => stationId === station.id),
  );
  const facts = [brandName(station.brand), rank !== null && t('ranking.rank', { rank })];

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <SheetHeading ref={heading} text={stationName(station.name)} size="heading" />
        <View style={styles.brand}>
          <BrandMark brand={station.brand} />
          <AppText size="small" tone="muted" style={styles.shrink}>
            {joinFacts(facts)}
          </AppText>
        </View>
      </View>
      <IconButton
        testID="station-star"
        guardDoubleTap
        icon={Star}
        colour={isStarred ? 'starEdge' : 'ink'}
        fill={isStarred ? 'star' : undefined}
        label={t(isStarred ? 'station.unstar' : 'station.star')}
        onPress={toggleStar}
      />
      <IconButton
        testID="station-close"
        icon={X}
        label={t('action.close')}
        onPress={closeStation}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  // The negative margin lines the icons up with the gutter.
  header: { flexDirection: 'row', marginRight: -8 },
  titles: { flex: 1, justifyContent: 'center', gap: 2 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  shrink: { flexShrink: 1 },
});
