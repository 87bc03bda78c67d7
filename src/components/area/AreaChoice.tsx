import { memo, type ReactElement } from 'react';

import { useSlice } from '@/hooks/storesContext';
import { useControls } from '@/hooks/useControls';
import { useWords } from '@/hooks/useWords';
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
  const { t, placeName } = useWords();
  const { chooseArea } = useControls();
  const isCurrent = useSlice('prefs', ({ prefs }) => areaCodeOf(prefs) === code);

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
