import { memo, useCallback, useEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addBackHandler } from '@/device/backButton';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useChosenArea } from '@/hooks/useSelection';
import type { MapScreenLayout } from '@/model/map/screenLayout';

import { FirstRunPrompt } from './FirstRunPrompt';
import { RankedHeader } from './RankedHeader';
import { RankedList } from './RankedList';
import { InertView } from '../ui/InertView';
import { SheetFrame } from '../ui/SheetFrame';

type RankedSheetProps = MapScreenLayout['ranked'];

export const RankedSheet = memo(function RankedSheet(props: RankedSheetProps): ReactElement {
  const { rest, full, welcome, rowsAtRest } = props;
  const { aboveTabs } = useScreenEdges();
  const hasArea = useChosenArea() !== null;
  const { setListExpanded } = useAppActions();
  const reduceMotion = useAppStore('session', (session) => session.reduceMotion);
  const isExpanded = useAppStore('session', (session) => session.isListExpanded);
  const hasActiveStation = useAppStore('session', (session) => session.activeStation !== null);
  // An open station needs the map, so the list is lowered until it closes.
  const isRaised = isExpanded && !hasActiveStation;

  const handlesBack = useAppStore(
    'session',
    (session) => isRaised && session.isMapInFront && !session.isPickerOpen,
  );
  useEffect(
    () => (handlesBack ? addBackHandler(() => setListExpanded(false)) : undefined),
    [handlesBack, setListExpanded],
  );

  const toggle = useCallback(() => setListExpanded(!isExpanded), [isExpanded, setListExpanded]);
  const onDragEnd = useCallback((index: number) => setListExpanded(index === 1), [setListExpanded]);
  const revealRow = useCallback(
    (rank: number) => rank > rowsAtRest && setListExpanded(true),
    [rowsAtRest, setListExpanded],
  );
  const snapPoints = useMemo(
    () => (hasArea ? [rest, full] : [welcome]),
    [hasArea, rest, full, welcome],
  );

  return (
    <InertView
      isInert={hasActiveStation}
      pointerEvents={hasActiveStation ? 'none' : 'box-none'}
      style={StyleSheet.absoluteFill}
    >
      <SheetFrame
        reduceMotion={reduceMotion}
        snapPoints={snapPoints}
        index={isRaised ? 1 : 0}
        onDragEnd={onDragEnd}
      >
        <View style={{ flex: 1, paddingBottom: aboveTabs }}>
          {hasArea ? (
            <>
              <RankedHeader isExpanded={isExpanded} onToggle={toggle} />
              <RankedList isExpanded={isExpanded} onRowFocus={revealRow} />
            </>
          ) : (
            <FirstRunPrompt />
          )}
        </View>
      </SheetFrame>
    </InertView>
  );
});
