import { useLocales } from 'expo-localization';
import { useEffect, useState } from 'react';

import { configuredSource } from '@/api/configuredSource';
import { loadFonts } from '@/device/fonts';
import { watchForeground } from '@/device/foreground';
import { watchReducedMotion } from '@/device/motion';
import { watchNetwork } from '@/device/network';
import { undoStrayScrolls } from '@/device/strayScroll';
import { i18n, languageFor } from '@/i18n';
import { changeNetwork, returnToForeground, start } from '@/store/lifecycle';
import { openDeviceStorage } from '@/store/storage/deviceStorage';
import { createStores } from '@/store/stores';

import type { Runtime } from './useAppStore';

function createRuntime(): Runtime | null {
  const configured = configuredSource();
  if (!configured) return null;
  const { source, isSample } = configured;
  return {
    stores: createStores(source, openDeviceStorage(isSample ? 'sample' : 'live')),
    isSample,
  };
}

/** Builds the stores and connects them to the device. Null if the build has no source of prices. */
export function useStartUp(): Runtime | null {
  const [runtime] = useState(createRuntime);
  const language = languageFor(useLocales());

  useEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [language]);

  useEffect(() => {
    void loadFonts();
    if (!runtime) return;
    const { stores } = runtime;
    const watchers = [
      watchNetwork((isOnline) => changeNetwork(stores, isOnline)),
      watchForeground(() => returnToForeground(stores)),
      watchReducedMotion((reduceMotion) => stores.session.setState({ reduceMotion })),
      undoStrayScrolls(),
    ];
    void start(stores);
    return () => watchers.forEach((stop) => stop());
  }, [runtime]);

  return runtime;
}
