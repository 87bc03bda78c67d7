import { memo, type ReactElement } from 'react';

import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import type { Area } from '@/model/areas/areas';
import { areaCodeOf } from '@/model/prefs';

import { AreaOption } from './AreaOption';

type AreaChoiceProps = {
  area: Area;
  /** A search result, which may be in any region and so names its own. */
  isMatch?: boolean;
  isHalf?: boolean;
};

/** A row that chooses its area. A new choice renders only the two rows that it changes. */
export const AreaChoice = memo(function AreaChoice(props: AreaChoiceProps): ReactElement {
  const { area, isMatch, isHalf } = props;
  const { code, region, district } = area;
  const { t, placeName } = useFormatters();
  const { chooseArea } = useAppActions();
  const isCurrent = useAppStore('prefs', (prefs) => areaCodeOf(prefs) === code);

  const wording = district
    ? {
        testID: `district-${code}`,
        name: placeName(district),
        note: isMatch ? placeName(region) : undefined,
      }
    : isMatch
      ? { testID: `entire-region-${code}`, name: placeName(region), note: t('area.entire') }
      : { testID: 'entire-region', name: t('area.entire') };
  return (
    <AreaOption
      {...wording}
      isCurrent={isCurrent}
      isHalf={isHalf}
      onPress={() => chooseArea(area)}
    />
  );
});
