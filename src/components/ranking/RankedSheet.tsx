import { memo, useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addBackHandler } from '@/device/backButton';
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
  const reduceMotion = useAppStore('session', ({ reduceMotion }) => reduceMotion);
  const hasOpenSheet = useAppStore('session', ({ activeStation }) => activeStation !== null);
  const choice = useAppStore('session', ({ areaChoice }) => areaChoice);

  // A new area brings the map back. An open station does so only until it is closed.
  const [expandedFor, setExpandedFor] = useState<typeof choice | null>(null);
  const isExpanded = expandedFor === choice;
  const setExpanded = (expanded: boolean): void => setExpandedFor(expanded ? choice : null);
  const isInFront = useAppStore('session', (now) => now.isMapInFront && !now.isPickerOpen);
  const coversMap = isExpanded && !hasOpenSheet;
  useEffect(
    () => (coversMap && isInFront ? addBackHandler(() => setExpandedFor(null)) : undefined),
    [coversMap, isInFront],
  );
  const revealRow = useCallback(
    (rank: number) => rank > rowsAtRest && setExpandedFor(choice),
    [rowsAtRest, choice],
  );
  const snapPoints = useMemo(
    () => (hasArea ? [rest, full] : [welcome]),
    [hasArea, rest, full, welcome],
  );

  return (
    <InertView
      isInert={hasOpenSheet}
      pointerEvents={hasOpenSheet ? 'none' : 'box-none'}
      // Hidden rather than lowered: the library drops a move asked for just as another starts.
      style={[StyleSheet.absoluteFill, { opacity: isExpanded && hasOpenSheet ? 0 : 1 }]}
    >
      <SheetFrame
        reduceMotion={reduceMotion}
        snapPoints={snapPoints}
        index={isExpanded ? 1 : 0}
        onDragEnd={(index) => setExpanded(index === 1)}
      >
        <View className="flex-1" style={{ paddingBottom: aboveTabs }}>
          {hasArea ? (
            <>
              <RankedHeader isExpanded={isExpanded} onToggle={() => setExpanded(!isExpanded)} />
              <RankedList
                hasRoom={isExpanded || rowsAtRest > 2}
                isExpanded={isExpanded}
                onRowFocus={revealRow}
              />
            </>
          ) : (
            <FirstRunPrompt />
          )}
        </View>
      </SheetFrame>
      {/* Rows below the fold would otherwise show around the tab bar. */}
      <View
        className="absolute bottom-0 w-full max-w-column self-center bg-screen"
        style={{ height: aboveTabs }}
      />
    </InertView>
  );
});
