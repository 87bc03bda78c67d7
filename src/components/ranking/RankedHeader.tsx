import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useTextScale } from '@/device/textScale';
import { useAppActions } from '@/hooks/useAppActions';
import { useIsPending } from '@/hooks/useRequest';
import { useChosenFuel } from '@/hooks/useSelection';
import { useListKey, useTopTen } from '@/hooks/useTopTen';
import { minListHeaderHeight } from '@/model/map/screenLayout';
import { scaleToFit } from '@/model/map/textWidth';
import { contentWidth, GUTTER, TOUCH_SIZE, TYPE_SCALE } from '@/theme/metrics';

import { ListAnnouncer } from './ListAnnouncer';
import { ListStatus } from './ListStatus';
import { BusyButton } from '../shell/BusyButton';
import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

/** What the chevron and Refresh take from the title's line. */
const WIDTH_BESIDE_TITLE = 58;

function RefreshButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <BusyButton
      testID="refresh"
      icon={RefreshCw}
      label={t('action.refresh')}
      isBusy={useIsPending(useListKey())}
      onPress={useAppActions().refreshList}
    />
  );
}

type RankedHeaderProps = { isExpanded: boolean; onToggle: () => void };

function ListToggle({ isExpanded, onToggle }: RankedHeaderProps): ReactElement {
  const { t } = useTranslation();
  const n = useTopTen()?.items.length;
  const fuel = t(`fuel.${useChosenFuel()}`);
  const title = n ? t('ranking.title', { n, fuel }) : t('ranking.untitled', { fuel });
  const maxScale = scaleToFit(
    title,
    'heading',
    contentWidth(useFrame().width) - WIDTH_BESIDE_TITLE,
  );
  return (
    <AppPressable
      testID="list-toggle"
      aria-label={t(isExpanded ? 'ranking.collapse' : 'ranking.expand', { title })}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.toggle}
    >
      <AppText size="heading" bold maxFontSizeMultiplier={maxScale} style={styles.shrink}>
        {title}
      </AppText>
      <AppIcon icon={isExpanded ? ChevronDown : ChevronUp} size={18} colour="muted" />
    </AppPressable>
  );
}

export const RankedHeader = memo(function RankedHeader(props: RankedHeaderProps): ReactElement {
  const { setListHeaderHeight } = useAppActions();
  const minHeight = minListHeaderHeight(useTextScale());
  return (
    <View
      testID="list-header"
      style={[styles.header, { minHeight }]}
      onLayout={({ nativeEvent }) => setListHeaderHeight(Math.round(nativeEvent.layout.height))}
    >
      <View style={styles.lines}>
        <ListToggle {...props} />
        <ListStatus />
      </View>
      <RefreshButton />
      <ListAnnouncer />
    </View>
  );
});

/** The title's touch target reaches beyond its line, so that a second line fits in the header. */
const TOGGLE_OVERHANG = (TOUCH_SIZE - TYPE_SCALE.heading[1]) / 2;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8 },
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    marginVertical: -TOGGLE_OVERHANG,
    paddingVertical: TOGGLE_OVERHANG,
  },
  shrink: { flexShrink: 1 },
});
