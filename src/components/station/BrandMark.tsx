import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Brand } from '@/model/brand';
import { RADIUS } from '@/theme/metrics';
import { useColours } from '@/theme/useColours';

import { AppText } from '../ui/AppText';

/** Our own marks, told apart by letters and shape. Company logos are not ours to use. */
const MARKS: Record<Brand, { letters: string; isRound?: boolean }> = {
  SK: { letters: 'SK' },
  GS: { letters: 'GS' },
  HYUNDAI: { letters: 'HD' },
  SOIL: { letters: 'SO' },
  ECONOMY: { letters: '알뜰', isRound: true },
  NH: { letters: 'NH', isRound: true },
  EXPRESSWAY_ECONOMY: { letters: 'EX', isRound: true },
  INDEPENDENT: { letters: 'PB' },
  UNKNOWN: { letters: '?' },
};

type BrandMarkProps = { brand: Brand };

export function BrandMark({ brand }: BrandMarkProps): ReactElement {
  const { letters, isRound } = MARKS[brand];
  const border = { borderColor: useColours().muted, borderRadius: isRound ? RADIUS.full : 4 };
  return (
    <View aria-hidden style={[styles.mark, border]}>
      <AppText size="tiny" tone="muted" bold limitScale>
        {letters}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: 24, alignItems: 'center', paddingHorizontal: 3, borderWidth: 1 },
});
