import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStationLinks } from '@/hooks/useStationLinks';
import { KOREAN_NAVIGATORS } from '@/model/navigationLinks';
import type { Station } from '@/model/station';

import { ActionButton } from '../ui/ActionButton';

type NavigateButtonsProps = { station: Station };

export function NavigateButtons({ station }: NavigateButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate, navigateWith } = useStationLinks();
  return (
    <View>
      <ActionButton
        testID="station-navigate"
        icon={Navigation}
        text={t('station.navigate')}
        onPress={() => navigate(station)}
      />
      <View className="flex-row flex-wrap">
        {KOREAN_NAVIGATORS.map((app) => (
          <ActionButton
            key={app}
            kind="plain"
            className="min-w-[33%] grow"
            text={t(`app.${app}`)}
            aria-label={t('station.navigateWith', { app: t(`app.${app}`) })}
            onPress={() => navigateWith(app, station)}
          />
        ))}
      </View>
    </View>
  );
}
