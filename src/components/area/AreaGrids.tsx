import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useFormatters } from '@/hooks/useFormatters';
import { useChosenArea } from '@/hooks/useSelection';
import { districtsOf, findArea, REGIONS, type Region } from '@/model/areas/areas';
import { isLargeText } from '@/theme/metrics';

import { AreaChoice } from './AreaChoice';
import { AreaOption } from './AreaOption';

// Two columns put all 17 regions, and most regions' districts, on one screen.
const GRID = 'flex-row flex-wrap justify-between';

type RegionGridProps = { onOpen: (region: Region) => void };

export function RegionGrid({ onOpen }: RegionGridProps): ReactElement {
  const { placeName } = useFormatters();
  const current = useChosenArea();
  const isHalf = !isLargeText(useTextScale());
  return (
    <View className={GRID}>
      {REGIONS.map((region) => (
        <AreaOption
          key={region.code}
          testID={`region-${region.code}`}
          name={placeName(region)}
          isCurrent={region === current?.region}
          isHalf={isHalf}
          onPress={() => onOpen(region)}
        />
      ))}
    </View>
  );
}

type DistrictGridProps = { region: Region };

export function DistrictGrid({ region }: DistrictGridProps): ReactElement {
  const { placeName } = useFormatters();
  const isHalf = !isLargeText(useTextScale());
  const districts = [...districtsOf(region.code)].sort((a, b) =>
    placeName(a) < placeName(b) ? -1 : 1,
  );
  const areas = [region, ...districts].flatMap(({ code }) => findArea(code) ?? []);

  return (
    <View className={GRID}>
      {areas.map((area) => (
        <AreaChoice key={area.code} area={area} isHalf={isHalf && area.district !== null} />
      ))}
    </View>
  );
}
