import type { ReactElement } from 'react';
import { Platform, ScrollView, View } from 'react-native';

import { appVersion, settings } from '@/config/settings';
import { useAppActions } from '@/hooks/useAppActions';
import { useAppStore } from '@/hooks/useAppStore';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenEdges } from '@/hooks/useScreenEdges';
import { FUEL_TYPES } from '@/model/fuel';
import { PRICE_UNITS } from '@/model/prefs';

import { ChoiceRow, Group, LinkRow, NoteRow, ValueRow } from './SettingsRows';
import { ScreenLayout } from '../shell/ScreenLayout';

const EXAMPLE_PRICE = 1689;

export function SettingsScreen(): ReactElement {
  const { t, price, priceUnit } = useFormatters();
  const { aboveTabs } = useScreenEdges();
  const { chooseDefaultFuel, choosePriceUnit, clearCache, openInApp } = useAppActions();
  const defaultFuel = useAppStore('prefs', (prefs) => prefs.defaultFuel);
  const n = useAppStore('book', ({ lists }) => lists.size);
  const { crashReports, privacyPolicyUrl } = settings;

  return (
    <ScreenLayout title={t('tab.settings')}>
      <ScrollView contentContainerStyle={{ paddingBottom: aboveTabs }}>
        <View className="gap-3 px-4 pb-2">
          <Group title={t('settings.defaultFuel')} isChoice>
            {[null, ...FUEL_TYPES].map((fuel) => (
              <ChoiceRow
                key={fuel}
                testID={`default-fuel-${fuel ?? 'last-used'}`}
                label={fuel ? t(`fuel.${fuel}`) : t('settings.lastUsed')}
                isChosen={fuel === defaultFuel}
                onPress={() => chooseDefaultFuel(fuel)}
              />
            ))}
          </Group>
          <Group title={t('settings.priceUnit')} isChoice>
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
          <Group title={t('settings.storage')}>
            <ValueRow
              label={t('settings.clearCache')}
              value={t('settings.savedLists', { n })}
              onPress={clearCache}
            />
          </Group>
          <Group title={t('settings.privacy')}>
            <NoteRow text={t('settings.privacyNote')} />
            {Platform.select(crashReports) && <NoteRow text={t('settings.crashNote')} />}
            {privacyPolicyUrl !== '' && (
              <LinkRow
                label={t('settings.privacyPolicy')}
                onPress={() => openInApp('browser', privacyPolicyUrl)}
              />
            )}
          </Group>
          <Group title={t('settings.sources')}>
            <ValueRow label={t('settings.prices')} value={t('settings.pricesCredit')} />
            <ValueRow label={t('settings.outlines')} value={t('settings.outlinesCredit')} />
            <ValueRow label={t('settings.font')} value={t('settings.fontCredit')} />
          </Group>
          <Group title={t('settings.about')}>
            <ValueRow label={t('appName')} value={`${t('settings.version')} ${appVersion}`} />
          </Group>
        </View>
      </ScrollView>
    </ScreenLayout>
  );
}
