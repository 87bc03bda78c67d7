import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import type { ActiveStation } from '@/hooks/useActiveStation';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import type { PriceQuote } from '@/model/station';

import { BrandLine } from './BrandLine';
import { IconButton } from '../ui/IconButton';
import { SheetHeading } from '../ui/SheetHeading';

/** Longer names are set smaller, so that most stay on one line. */
const MAX_TITLE_LENGTH = 11;

type StationHeaderProps = {
  activeStation: ActiveStation;
  change: PriceQuote | null;
  heading: Ref<View>;
};

export function StationHeader({
  activeStation,
  change,
  heading,
}: StationHeaderProps): ReactElement {
  const { station, quote, rank } = activeStation;
  const { t } = useTranslation();
  const { closeStation } = useAppActions();
  const { toggle } = useFavouriteActions();
  const textScale = useTextScale();
  const distance = useDistanceText(station);
  const isStarred = useAppStore('favourites', ({ favourites }) =>
    favourites.some(({ stationId }) => stationId === station.id),
  );

  return (
    <View className="flex-row gap-2">
      <View className="min-h-12 flex-1 justify-center gap-0.5">
        <SheetHeading
          ref={heading}
          text={station.name}
          size={station.name.length * textScale > MAX_TITLE_LENGTH ? 'heading' : 'title'}
        />
        <BrandLine
          brand={station.brand}
          facts={[rank === null ? null : t('ranking.rank', { rank }), distance]}
        />
      </View>
      <IconButton
        testID="station-star"
        shape="tile"
        icon={Star}
        colour={isStarred ? 'starEdge' : 'ink'}
        fill={isStarred ? 'star' : undefined}
        label={t(isStarred ? 'station.unstar' : 'station.star')}
        onPress={() => toggle({ station, quote: change ?? quote })}
      />
      <IconButton
        testID="station-close"
        shape="tile"
        icon={X}
        label={t('action.close')}
        onPress={closeStation}
      />
    </View>
  );
}
