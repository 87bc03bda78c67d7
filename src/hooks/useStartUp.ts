import { useLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { configuredSource } from '@/api/configuredSource';
import { copyText } from '@/device/clipboard';
import { loadFonts } from '@/device/fonts';
import { watchForeground } from '@/device/foreground';
import { triggerHaptic } from '@/device/haptics';
import { openLink } from '@/device/links';
import { cancelLostDrags } from '@/device/lostDrags';
import { watchReducedMotion } from '@/device/motion';
import { watchNetwork } from '@/device/network';
import { readPosition } from '@/device/position';
import { announce } from '@/device/screenReader';
import { undoStrayScrolls } from '@/device/strayScroll';
import { i18n, languageFor } from '@/i18n';
import { createActions } from '@/store/actions';
import type { Device } from '@/store/actions/context';
import { createAppStorage } from '@/store/storage/appStorage';
import { openDeviceStorage } from '@/store/storage/deviceStorage';
import { createStores } from '@/store/stores';

import type { AppContextValue } from './useAppStore';

const device: Device = {
  t: i18n.t,
  triggerHaptic,
  announce,
  readPosition,
  openLink,
  copyText,
  showMapTab: () => router.navigate('/'),
};

function createApp(): AppContextValue | null {
  const configured = configuredSource();
  if (!configured) return null;
  const { source, isSample } = configured;
  const storage = createAppStorage(openDeviceStorage(isSample ? 'sample' : 'live'));
  const stores = createStores(storage);
  return { stores, actions: createActions(stores, { source, storage, device }), isSample };
}

/** Builds the stores and connects them to the device. Null if the build has no source of prices. */
export function useStartUp(): AppContextValue | null {
  const [app] = useState(createApp);
  const language = languageFor(useLocales());

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void loadFonts();
    if (!app) return;
    const { actions } = app;
    const watchers = [
      watchNetwork(actions.setOnline),
      watchForeground(actions.returnToForeground),
      watchReducedMotion(actions.setReduceMotion),
      undoStrayScrolls(),
      cancelLostDrags(),
    ];
    void actions.start();
    return () => watchers.forEach((stop) => stop());
  }, [app]);

  return app;
}
