import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';

import type { Brand } from '@/model/brand';

import { AppText } from '../ui/AppText';

/** Our own marks, told apart by letters and shape. Company logos are not ours to use. */
const MARKS: Record<Brand, { letters: string; isRound?: boolean }> = {
  SK: { letters: 'SK' },
  GS: { letters: 'GS' },
  HYUNDAI: { letters: 'HD' },
  SOIL: { letters: 'S' },
  ECONOMY: { letters: '₩', isRound: true },
  NH: { letters: 'NH', isRound: true },
  EXPRESSWAY_ECONOMY: { letters: 'EX', isRound: true },
  INDEPENDENT: { letters: 'PB' },
  UNKNOWN: { letters: '?' },
};

type BrandLineProps = {
  brand: Brand;
  /** Rank, distance and the like, after the brand. */
  facts?: readonly (string | null)[];
  lines?: number;
};

export function BrandLine({ brand, facts = [], lines }: BrandLineProps): ReactElement {
  const { t } = useTranslation();
  const { letters, isRound } = MARKS[brand];
  return (
    <View className="flex-row items-center gap-1">
      <View
        aria-hidden
        className={`h-4 w-6 items-center justify-center border border-muted ${isRound ? 'rounded-full' : 'rounded-[4px]'}`}
      >
        <Text
          allowFontScaling={false}
          className="font-strong text-[10px] leading-[12px] text-muted"
        >
          {letters}
        </Text>
      </View>
      <AppText size="small" tone="muted" numberOfLines={lines} className="shrink">
        {[t(`brand.${brand}`), ...facts].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}
