import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Keyboard, Platform, StyleSheet, View, type TextInput } from 'react-native';

import { addBackHandler } from '@/device/backButton';
import { useKeyboardHeight } from '@/device/keyboard';
import { announce, focusOn } from '@/device/screenReader';
import { useAppActions } from '@/hooks/useAppActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { findArea, type Region } from '@/model/areas/areas';
import { searchAreas, unambiguousArea } from '@/model/areas/search';
import { GUTTER } from '@/theme/metrics';

import { AreaList } from './AreaList';
import { PickerHeader } from './PickerHeader';
import { SearchField } from './SearchField';
import { SheetScrollView } from '../ui/SheetScrollView';

const TYPING_PAUSE_MS = 700;

// React Native Web takes any scroll for a drag, so a search's own scroll would end the typing.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

const styles = StyleSheet.create({ dialog: { flex: 1 } });

type PickerStepsProps = { heading: RefObject<View | null>; isOpen: boolean };

/** Nothing is saved until a district or an entire region is chosen. */
export function PickerSteps({ heading: headingRef, isOpen }: PickerStepsProps): ReactElement {
  const { t, placeName } = useFormatters();
  const { chooseArea } = useAppActions();
  const paddingBottom = useScreenEdges().bottom + useKeyboardHeight() + GUTTER;
  const input = useRef<TextInput>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [region, setRegion] = useState<Region | null>(null);
  const [query, setQuery] = useState('');

  const isSearching = query.trim() !== '';
  const matches = useMemo(
    () => (isSearching ? searchAreas(query, region) : null),
    [isSearching, query, region],
  );

  const search = useCallback((text: string) => {
    setQuery(text);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const showStep = useCallback(
    (regionCode: string | null) => {
      input.current?.clear();
      search('');
      setRegion(findArea(regionCode)?.region ?? null);
      if (headingRef.current) focusOn(headingRef.current);
    },
    [headingRef, search],
  );

  // A search covers every region, so at step 2 it has its own heading and Back ends it.
  const searchedFrom = isSearching ? region : null;
  const goBack = useCallback(() => showStep(searchedFrom?.code ?? null), [showStep, searchedFrom]);
  const [title, backLabel] = searchedFrom
    ? [t('area.searchTitle'), t('area.backTo', { region: placeName(searchedFrom) })]
    : region
      ? [placeName(region), t('area.back')]
      : [t('action.chooseRegion'), null];

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
    else if (region) return addBackHandler(goBack);
  }, [isOpen, region, goBack]);

  const matchCount = isOpen ? matches?.length : undefined;
  useEffect(() => {
    if (matchCount === undefined) return;
    const pause = setTimeout(() => announce(t('area.matches', { n: matchCount })), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [t, matchCount]);

  const submit = useCallback(() => {
    const area = matches && unambiguousArea(matches, region);
    if (area) chooseArea(area);
  }, [matches, region, chooseArea]);

  // Memoised, so that closing the picker does not render the scroll view again.
  const list = useMemo(
    () => (
      <SheetScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      >
        <AreaList region={region} matches={matches} onOpenRegion={showStep} />
      </SheetScrollView>
    ),
    [paddingBottom, region, matches, showStep],
  );

  return (
    <View testID="area-picker" role="dialog" aria-modal aria-label={title} style={styles.dialog}>
      <PickerHeader heading={headingRef} title={title} backLabel={backLabel} onBack={goBack} />
      <SearchField input={input} hasText={query !== ''} onChange={search} onSubmit={submit} />
      {list}
    </View>
  );
}
