import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { appVersion } from '@/config/settings';
import { useSlice } from '@/hooks/storesContext';
import { useControls } from '@/hooks/useControls';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { useWords } from '@/hooks/useWords';
import { FUEL_TYPES } from '@/model/fuel';
import { PRICE_UNITS } from '@/model/prefs';

import { Page } from '../shell/Page';
import { ChoiceRow, Group, ValueRow } from './SettingsRows';

const EXAMPLE_PRICE = 1689;

export function SettingsPage(): ReactElement {
  const { t, price, priceUnit } = useWords();
  const { aboveTabs } = useScreenEdges();
  const { chooseDefaultFuel, choosePriceUnit, clearCache } = useControls();
  const defaultFuel = useSlice('prefs', ({ prefs }) => prefs.fuel);
  const n = useSlice('savedLists', ({ lists }) => lists.size);

  return (
    <Page title={t('tab.settings')}>
      <ScrollView contentContainerStyle={{ paddingBottom: aboveTabs }}>
        <View className="gap-3 px-4 pb-2">
          <Group title={t('options.defaultFuel')} isChoice>
            {FUEL_TYPES.map((fuel) => (
              <ChoiceRow
                key={fuel}
                testID={`default-fuel-${fuel}`}
                label={t(`fuel.${fuel}`)}
                isChosen={fuel === defaultFuel}
                onPress={() => chooseDefaultFuel(fuel)}
              />
            ))}
          </Group>
          <Group title={t('options.priceUnit')} isChoice>
            {PRICE_UNITS.map((unit) => (
              <ChoiceRow
                key={unit}
                testID={`price-unit-${unit}`}
                label={price(EXAMPLE_PRICE, unit)}
                isChosen={unit === priceUnit}
                onPress={() => choosePriceUnit(unit)}
              />
            ))}
          </Group>
          <Group title={t('options.storage')}>
            <ValueRow
              label={t('options.clearCache')}
              value={t('options.savedLists', { n })}
              onPress={clearCache}
            />
          </Group>
          <Group title={t('options.sources')}>
            <ValueRow label={t('options.prices')} value={t('options.pricesCredit')} />
            <ValueRow label={t('options.outlines')} value={t('options.outlinesCredit')} />
            <ValueRow label={t('options.font')} value={t('options.fontCredit')} />
          </Group>
          <Group title={t('options.about')}>
            <ValueRow label={t('appName')} value={`${t('options.version')} ${appVersion}`} />
            <ValueRow label={t('options.privacy')} value={t('options.privacyNote')} />
          </Group>
        </View>
      </ScrollView>
    </Page>
  );
}
