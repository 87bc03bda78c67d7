import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useSlice } from '@/hooks/storesContext';
import { useControls } from '@/hooks/useControls';
import { useDistanceText } from '@/hooks/useDistanceText';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import type { OpenedStation } from '@/hooks/useOpenedStation';
import type { PriceQuote } from '@/model/station';

import { IconButton } from '../ui/IconButton';
import { SheetHeading } from '../ui/SheetHeading';
import { BrandLine } from './BrandLine';

/** Longer names are set smaller, so that most stay on one line. */
const LONGEST_TITLE = 11;

type StationHeaderProps = { opened: OpenedStation; change: PriceQuote | null; heading: Ref<View> };

export function StationHeader({ opened, change, heading }: StationHeaderProps): ReactElement {
  const { station, quote, rank } = opened;
  const { t } = useTranslation();
  const { closeStation } = useControls();
  const { toggle } = useFavouriteActions();
  const textScale = useTextScale();
  const distance = useDistanceText(station);
  const isStarred = useSlice('favourites', ({ favourites }) =>
    favourites.some(({ stationId }) => stationId === station.id),
  );

  return (
    <View className="flex-row gap-2">
      <View className="min-h-12 flex-1 justify-center gap-0.5">
        <SheetHeading
          ref={heading}
          text={station.name}
          size={station.name.length * textScale > LONGEST_TITLE ? 'heading' : 'title'}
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
