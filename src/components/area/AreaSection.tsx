import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_GAP } from '@/theme/metrics';

import { AreaOption } from './AreaOption';
import type { PickerSection } from './pickerSections';
import { AppText } from '../ui/AppText';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  caption: { width: '100%', marginVertical: ROW_GAP },
});

export function AreaSection({ caption, options }: PickerSection): ReactElement {
  return (
    <View style={styles.grid}>
      <AppText role="heading" size="small" tone="muted" style={styles.caption}>
        {caption}
      </AppText>
      {options.map((option, position) => (
        // Keyed by position, so that a new step or keystroke reuses the mounted cells.
        <AreaOption key={position} {...option} />
      ))}
    </View>
  );
}
