import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { announce } from '@/device/screenReader';
import type { Area } from '@/model/areas/areas';

import { AreaChoice } from './AreaChoice';
import { EmptyState } from '../ui/EmptyState';

const FIRST_SCREENFUL = 14;
const TYPING_PAUSE_MS = 700;

type SearchResultsProps = { matches: readonly Area[] };

export function SearchResults({ matches }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  // One consonant matches a hundred districts. Those below the fold wait until typing allows.
  const isSettled = useDeferredValue<readonly Area[] | null>(matches, null) === matches;
  const n = matches.length;

  useEffect(() => {
    const pause = setTimeout(() => announce(t('area.matches', { n })), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [t, n]);

  if (n === 0) return <EmptyState icon={SearchX} text={t('area.noMatch')} />;
  return (
    <>
      {(isSettled ? matches : matches.slice(0, FIRST_SCREENFUL)).map((area) => (
        <AreaChoice key={area.code} area={area} isMatch />
      ))}
    </>
  );
}
