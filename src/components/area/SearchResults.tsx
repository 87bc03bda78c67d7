import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useEffect, type ReactElement } from 'react';

import { announce } from '@/device/screenReader';
import { useChosenArea, useControls } from '@/hooks/useControls';
import { useWords } from '@/hooks/useWords';
import type { Area } from '@/model/areas/areas';

import { Notice } from '../ui/Notice';
import { AreaOption } from './AreaOption';

const FIRST_SCREENFUL = 14;
const TYPING_PAUSE_MS = 700;

type MatchProps = { area: Area };

const Match = memo(function Match({ area }: MatchProps): ReactElement {
  const { t, placeName } = useWords();
  const { chooseArea } = useControls();
  const { code, region, district } = area;
  return (
    <AreaOption
      testID={district ? `district-${code}` : `entire-region-${code}`}
      name={placeName(district ?? region)}
      note={district ? placeName(region) : t('area.entire')}
      isCurrent={useChosenArea() === area}
      onPress={() => chooseArea(area)}
    />
  );
});

type SearchResultsProps = { matches: readonly Area[] };

export function SearchResults({ matches }: SearchResultsProps): ReactElement {
  const { t } = useWords();
  // One consonant matches a hundred districts. Those below the fold wait until typing allows.
  const isSettled = useDeferredValue<readonly Area[] | null>(matches, null) === matches;
  const n = matches.length;

  useEffect(() => {
    const pause = setTimeout(() => announce(t('area.matches', { n })), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [t, n]);

  if (n === 0) return <Notice icon={SearchX} text={t('area.noMatch')} />;
  return (
    <>
      {(isSettled ? matches : matches.slice(0, FIRST_SCREENFUL)).map((area) => (
        <Match key={area.code} area={area} />
      ))}
    </>
  );
}
