import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { settings } from '@/config/settings';
import { copyText } from '@/device/clipboard';
import { openLink } from '@/device/links';
import { navigatorLink, systemMapsLink, type KoreanNavigator } from '@/model/navigationLinks';
import type { Station } from '@/model/station';

import { showToast } from './toasts';

export type StationLinks = {
  copyAddress: (address: string) => Promise<void>;
  navigate: (station: Station) => Promise<void>;
  navigateWith: (app: KoreanNavigator, station: Station) => Promise<void>;
  call: (link: string) => Promise<void>;
};

export function useStationLinks(): StationLinks {
  const { t } = useTranslation();

  async function open(url: string, app: KoreanNavigator | 'maps' | 'phone'): Promise<void> {
    if (!(await openLink(url))) showToast(t('station.cannotOpen', { app: t(`app.${app}`) }));
  }

  return {
    async copyAddress(address) {
      showToast(t((await copyText(address)) ? 'station.copied' : 'station.copyFailed'));
    },
    navigate: (station) => open(systemMapsLink(station, Platform.OS), 'maps'),
    navigateWith: (app, station) => open(navigatorLink(app, station, settings.appId), app),
    call: (link) => open(link, 'phone'),
  };
}
