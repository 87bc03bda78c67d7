import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenEdges } from '@/hooks/useScreenEdges';
import { SAMPLE_BANNER_HEIGHT } from '@/theme/metrics';

import { AppText } from '../ui/AppText';

export function SampleBanner(): ReactElement {
  const { t } = useTranslation();
  const { top } = useScreenEdges();
  return (
    <View
      className="absolute left-0 right-0 top-0 items-center justify-center bg-caution"
      style={{ height: top, paddingTop: top - SAMPLE_BANNER_HEIGHT }}
    >
      <AppText size="small" bold limitScale numberOfLines={1}>
        {t('sampleBanner')}
      </AppText>
    </View>
  );
}
