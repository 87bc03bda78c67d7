import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFrame } from '@/device/frame';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { scaleToFit } from '@/model/map/textWidth';
import { SAMPLE_BANNER_HEIGHT } from '@/theme/metrics';

import { AppText } from '../ui/AppText';

export function SampleBanner(): ReactElement {
  const { t } = useTranslation();
  const { top } = useScreenEdges();
  const text = t('sampleBanner');
  const maxScale = scaleToFit(text, 'small', useFrame().width);
  return (
    <View
      className="absolute left-0 right-0 top-0 items-center justify-center bg-caution"
      style={{ height: top, paddingTop: top - SAMPLE_BANNER_HEIGHT }}
    >
      <AppText size="small" bold maxFontSizeMultiplier={maxScale} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
}
