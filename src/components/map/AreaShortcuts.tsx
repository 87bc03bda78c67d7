import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { useFormatters } from '@/hooks/useFormatters';
import { useLowestPrices } from '@/hooks/useLowestPrices';
import { useShortcutAreas } from '@/hooks/useSelection';
import { formatAmount } from '@/i18n/formats';
import { DISTRICTS, type Area } from '@/model/areas/areas';

import { MapPill } from './MapPill';
import { AppText } from '../ui/AppText';

/** In characters. A longer name has the price below it, so that more of the row is in view. */
const MAX_INLINE_LENGTH = 6;

/** Five districts are called 중구, so those need their region's name. */
function isAmbiguous({ district }: Area): boolean {
  return DISTRICTS.some((other) => other !== district && other.name === district?.name);
}

type AreaShortcutProps = { area: Area; lowestKrw: number | null };

const AreaShortcut = memo(function AreaShortcut(props: AreaShortcutProps): ReactElement {
  const { area, lowestKrw } = props;
  const { t, areaName, placeName } = useFormatters();
  const { chooseArea } = useAppActions();
  const fullName = areaName(area);
  const name = area.district && !isAmbiguous(area) ? placeName(area.district) : fullName;
  const isStacked = name.length > MAX_INLINE_LENGTH;
  const amount = lowestKrw && formatAmount(lowestKrw);
  return (
    <MapPill
      testID={`area-shortcut-${area.code}`}
      aria-label={amount ? t('map.shortcutSpoken', { area: fullName, amount }) : fullName}
      // The shortcuts change places when one is tapped.
      guardDoubleTap
      style={isStacked && styles.stacked}
      onPress={() => chooseArea(area)}
    >
      <AppText size="small" bold limitScale numberOfLines={1}>
        {name}
      </AppText>
      {amount ? (
        <AppText
          size={isStacked ? 'tiny' : 'small'}
          tone="muted"
          tabular
          limitScale
          numberOfLines={1}
        >
          {t('map.shortcutPrice', { amount })}
        </AppText>
      ) : null}
    </MapPill>
  );
});

/** The previous, nearby and recent areas, each with its lowest price if a fresh list is saved. */
export function AreaShortcuts(): ReactElement[] {
  const lowestIn = useLowestPrices();
  return useShortcutAreas().map((area, slot) => {
    const lowest = lowestIn(area.code);
    // By slot, so that a new area reuses the views.
    return (
      <AreaShortcut key={slot} area={area} lowestKrw={lowest?.isFresh ? lowest.priceKrw : null} />
    );
  });
}

const styles = StyleSheet.create({ stacked: { flexDirection: 'column', gap: 0 } });
