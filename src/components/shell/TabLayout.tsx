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
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useAppStore } from '@/hooks/useAppStore';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { FLOATING_SHADOW, TAB_PILL } from '@/theme/metrics';

import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { InertView } from '../ui/InertView';

const DESTINATIONS = [
  { name: 'map', href: '/', icon: MapIcon },
  { name: 'favourites', href: '/favourites', icon: Star },
  { name: 'settings', href: '/settings', icon: Cog },
] as const;

type TabButtonProps = (typeof DESTINATIONS)[number];

function TabButton({ name, icon }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const { triggerProps, switchTab } = useTabTrigger({ name });
  const { isFocused } = triggerProps;
  const tone = isFocused ? 'onAccent' : 'muted';
  return (
    <AppPressable
      // VoiceOver has no trait for a tab, and would read it as plain text.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-selected={isFocused}
      testID={`tab-${name}`}
      onPress={() => switchTab(name, {})}
      className={`flex-1 items-center justify-center gap-0.5 rounded-full ${isFocused ? 'bg-accent' : ''}`}
    >
      <AppIcon icon={icon} colour={tone} />
      <AppText size="tiny" tone={tone} bold={isFocused} limitScale>
        {t(`tab.${name}`)}
      </AppText>
    </AppPressable>
  );
}

function TabBar(): ReactElement {
  const { bottom } = useScreenEdges();
  const hasOpenSheet = useAppStore('session', ({ activeStation }) => activeStation !== null);
  return (
    <InertView
      isInert={hasOpenSheet}
      pointerEvents="box-none"
      className="absolute bottom-0 w-full max-w-column self-center"
      style={{ paddingBottom: bottom + TAB_PILL.lift, paddingHorizontal: TAB_PILL.side }}
    >
      <View
        role="tablist"
        className="flex-row rounded-full bg-raised p-1"
        style={[FLOATING_SHADOW, { height: TAB_PILL.height }]}
      >
        {DESTINATIONS.map((destination) => (
          <TabButton key={destination.name} {...destination} />
        ))}
      </View>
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
      className={isFocused ? 'opacity-100' : 'opacity-0 web:invisible'}
      style={StyleSheet.absoluteFill}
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
