import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GUTTER } from '@/theme/metrics';

import { ActionButton } from '../ui/ActionButton';

type ShowAllButtonProps = { above: number; onPress: () => void };

/** The way back for a driver who has moved the map off every station. */
export function ShowAllButton({ above, onPress }: ShowAllButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="absolute self-center" style={{ bottom: above + 2 * GUTTER }}>
      <ActionButton testID="show-all" icon={Scan} text={t('map.showAll')} onPress={onPress} />
    </View>
  );
}
