import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppActions } from '@/hooks/useAppActions';
import { GUTTER } from '@/theme/metrics';

import { IconButton } from '../ui/IconButton';
import { SheetHeading } from '../ui/SheetHeading';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 8 },
  withBack: { paddingLeft: 4 },
  title: { flex: 1 },
});

type PickerHeaderProps = {
  heading: RefObject<View | null>;
  title: string;
  /** Null at the first step, which has no Back button. */
  backLabel: string | null;
  onBack: () => void;
};

export const PickerHeader = memo(function PickerHeader(props: PickerHeaderProps): ReactElement {
  const { heading, title, backLabel, onBack } = props;
  const { t } = useTranslation();
  const { closePicker } = useAppActions();
  return (
    <View style={[styles.header, backLabel !== null && styles.withBack]}>
      {backLabel !== null && (
        <IconButton testID="picker-back" icon={ChevronLeft} label={backLabel} onPress={onBack} />
      )}
      <View style={styles.title}>
        <SheetHeading ref={heading} text={title} />
      </View>
      <IconButton testID="picker-close" icon={X} label={t('action.close')} onPress={closePicker} />
    </View>
  );
});
