import {
  TabList,
  Tabs,
  TabSlot,
  TabTrigger,
  useTabTrigger,
  type TabsDescriptor,
  type TabsSlotRenderOptions,
} from 'expo-router/ui';
import MapIcon from 'lucide-react-native/icons/map';
import Cog from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { FLOATING_SHADOW, MAX_COLUMN_WIDTH, RADIUS, TAB_PILL } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { InertView } from '../ui/InertView';

const DESTINATIONS = [
  { name: 'map', href: '/', icon: MapIcon },
  { name: 'favourites', href: '/favourites', icon: Star },
  { name: 'settings', href: '/settings', icon: Cog },
] as const;

const styles = StyleSheet.create({
  band: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingTop: TAB_PILL.lift,
    paddingHorizontal: TAB_PILL.side,
  },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.full,
  },
  hiddenTab: { opacity: 0, ...Platform.select({ web: { visibility: 'hidden' } }) },
});

type TabButtonProps = (typeof DESTINATIONS)[number];

function TabButton({ name, icon }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { tint } = useColours();
  const { triggerProps, switchTab } = useTabTrigger({ name });
  const { isFocused } = triggerProps;
  const tone = isFocused ? 'onTint' : 'muted';
  return (
    <AppPressable
      // VoiceOver has no trait for a tab, and would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isFocused}
      testID={`tab-${name}`}
      onPress={() => switchTab(name, {})}
      style={[styles.button, isFocused && { backgroundColor: tint }]}
    >
      <AppIcon icon={icon} colour={tone} />
      <AppText size="tiny" tone={tone} bold={isFocused} limitScale>
        {t(`tab.${name}`)}
      </AppText>
    </AppPressable>
  );
}

const TabPill = memo(function TabPill(): ReactElement {
  return (
    <View
      role="tablist"
      className="flex-row rounded-full bg-raised p-1"
      style={[FLOATING_SHADOW, { height: TAB_PILL.height }]}
    >
      {DESTINATIONS.map((destination) => (
        <TabButton key={destination.name} {...destination} />
      ))}
    </View>
  );
});

/** The pill lies on an opaque band, so that no list shows or takes taps in the gap around it. */
function TabBar(): ReactElement {
  const { aboveTabs } = useScreenEdges();
  const { screen } = useColours();
  const hasActiveStation = useAppStore('session', ({ activeStation }) => activeStation !== null);
  return (
    <InertView
      isInert={hasActiveStation}
      style={[styles.band, { height: aboveTabs, backgroundColor: screen }]}
    >
      <TabPill />
    </InertView>
  );
}

/** A tab that was left keeps its size and its native views, so the map is not rebuilt. */
function renderTab(tab: TabsDescriptor, state: TabsSlotRenderOptions): ReactElement | null {
  const { isFocused, loaded } = state;
  if (!isFocused && !loaded) return null;
  return (
    <InertView
      isInert={!isFocused}
      pointerEvents={isFocused ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, !isFocused && styles.hiddenTab]}
    >
      {tab.render()}
    </InertView>
  );
}

export function TabLayout(): ReactElement {
  return (
    <Tabs>
      <TabSlot detachInactiveScreens={false} renderFn={renderTab} />
      <TabBar />
      {/* This list only declares the routes; TabBar draws them. */}
      <TabList style={{ display: 'none' }}>
        {DESTINATIONS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  );
}
