import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useLowestPrices } from '@/hooks/useLowestPrices';
import { useNow } from '@/hooks/useNow';
import { useChosenArea, useChosenFuel, useRecentAreas } from '@/hooks/useSelection';
import { findArea, type Area, type Region } from '@/model/areas/areas';
import type { AreaMatch } from '@/model/areas/searchRank';

import { AreaSection } from './AreaSection';
import { fitsTwoColumns } from './columns';
import {
  districtSection,
  matchSection,
  recentSection,
  regionSection,
  type PickerContext,
} from './pickerSections';
import { EmptyState } from '../ui/EmptyState';

const FIRST_SCREENFUL = 14;

type AreaListProps = {
  region: Region | null;
  /** Null when nothing is being searched for. */
  matches: readonly AreaMatch[] | null;
  onOpenRegion: (code: string) => void;
};

type SectionsProps = Omit<AreaListProps, 'onOpenRegion'> & {
  context: PickerContext;
  recentAreas: readonly Area[];
  isClosing: boolean;
};

const Sections = memo(
  function Sections({ context, region, matches, recentAreas }: SectionsProps): ReactElement {
    if (matches?.length === 0) {
      return <EmptyState icon={SearchX} text={context.format.t('area.noMatch')} />;
    }
    const section = matches
      ? matchSection(context, matches)
      : region
        ? districtSection(context, region)
        : regionSection(context);
    const showsRecent = !matches && !region && recentAreas.length > 0;
    return (
      <>
        {showsRecent && <AreaSection {...recentSection(context, recentAreas)} />}
        <AreaSection {...section} />
      </>
    );
  },
  // Does not render while the picker closes, or the choice would reorder the recent areas in view.
  (_, next) => next.isClosing,
);

/** The cells of the current step, or the search results. */
export const AreaList = memo(function AreaList(props: AreaListProps): ReactElement {
  const { region, matches, onOpenRegion } = props;
  const { chooseArea } = useAppActions();
  const isClosing = useAppStore('session', ({ isPickerOpen }) => !isPickerOpen);
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  // One consonant matches a hundred districts. Those below the fold wait for a pause in typing.
  const isSettled = useDeferredValue(matches) === matches;

  const context: PickerContext = {
    format: useFormatters(),
    now: useNow(),
    lowestPriceOf: useLowestPrices(),
    fuel: useChosenFuel(),
    current: useChosenArea(),
    fitsTwoColumns: (names) => fitsTwoColumns(names, width, textScale),
    onOpenRegion,
    onChoose: useCallback(
      (code) => {
        const area = findArea(code);
        if (area) chooseArea(area);
      },
      [chooseArea],
    ),
  };
  return (
    <Sections
      context={context}
      region={region}
      matches={isSettled ? matches : (matches?.slice(0, FIRST_SCREENFUL) ?? null)}
      recentAreas={useRecentAreas()}
      isClosing={isClosing}
    />
  );
});
