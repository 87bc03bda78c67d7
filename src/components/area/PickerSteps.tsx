import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type RefObject,
} from 'react';
import { Keyboard, View } from 'react-native';

import { addBackHandler } from '@/device/backButton';
import { useKeyboardHeight } from '@/device/keyboard';
import { focusOn } from '@/device/screenReader';
import { useAppActions } from '@/hooks/useAppActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import type { Region } from '@/model/areas/areas';
import { searchAreas } from '@/model/areas/search';
import { GUTTER } from '@/theme/metrics';

import { DistrictGrid, RegionGrid } from './AreaGrids';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { IconButton } from '../ui/IconButton';
import { SheetHeading } from '../ui/SheetHeading';

type PickerStepsProps = { heading: RefObject<View | null>; isOpen: boolean };

/** Nothing is saved until a district or an entire region is chosen. */
export function PickerSteps({ heading, isOpen }: PickerStepsProps): ReactElement {
  const { t, placeName } = useFormatters();
  const { closePicker, chooseArea } = useAppActions();
  const { bottom } = useScreenEdges();
  const keyboardHeight = useKeyboardHeight();
  const [region, setRegion] = useState<Region | null>(null);
  const [query, setQuery] = useState('');

  const matches = useMemo(() => {
    if (query.trim() === '') return null;
    return searchAreas(query, region).map(({ area }) => area);
  }, [query, region]);

  const goTo = useCallback(
    (step: Region | null) => {
      setRegion(step);
      if (heading.current) focusOn(heading.current);
    },
    [heading],
  );

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
    else if (region) return addBackHandler(() => goTo(null));
  }, [isOpen, region, goTo]);

  const title = region ? placeName(region) : t('action.chooseRegion');
  return (
    <View testID="area-picker" role="dialog" aria-modal aria-label={title} className="flex-1">
      <View className={`flex-row items-center pr-2 ${region ? 'pl-1' : 'pl-4'}`}>
        {region && (
          <IconButton
            testID="picker-back"
            icon={ChevronLeft}
            label={t('area.back')}
            onPress={() => goTo(null)}
          />
        )}
        <View className="flex-1">
          <SheetHeading ref={heading} text={title} />
        </View>
        <IconButton
          testID="picker-close"
          icon={X}
          label={t('action.close')}
          onPress={closePicker}
        />
      </View>
      <SearchField
        onChange={setQuery}
        onSubmit={() => matches?.length === 1 && matches[0] && chooseArea(matches[0])}
      />
      <BottomSheetScrollView
        // Each step starts at its top.
        key={matches ? 'matches' : (region?.code ?? 'regions')}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: GUTTER,
          paddingBottom: bottom + keyboardHeight + GUTTER,
        }}
      >
        {matches ? (
          <SearchResults matches={matches} />
        ) : region ? (
          <DistrictGrid region={region} />
        ) : (
          <RegionGrid onOpen={goTo} />
        )}
      </BottomSheetScrollView>
    </View>
  );
}
