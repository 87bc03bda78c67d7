import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenEdges } from '@/hooks/useScreenEdges';
import { SAMPLE_STRIP_HEIGHT } from '@/theme/metrics';

import { Type } from '../ui/Type';

export function SampleStrip(): ReactElement {
  const { t } = useTranslation();
  const { top } = useScreenEdges();
  return (
    <View
      className="absolute left-0 right-0 top-0 items-center justify-center bg-caution"
      style={{ height: top, paddingTop: top - SAMPLE_STRIP_HEIGHT }}
    >
      <Type size="small" isStrong isTight numberOfLines={1}>
        {t('sampleStrip')}
      </Type>
    </View>
  );
}
