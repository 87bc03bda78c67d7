import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { memo, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useColours } from '@/theme/useColours';

import { AppIcon } from '../ui/AppIcon';
import { IconButton } from '../ui/IconButton';

type SearchFieldProps = {
  input: RefObject<TextInput | null>;
  hasText: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
};

/** Uncontrolled: writing the text back would break a syllable that is still being composed. */
export const SearchField = memo(function SearchField(props: SearchFieldProps): ReactElement {
  const { input, hasText, onChange, onSubmit } = props;
  const { t } = useTranslation();
  const { muted, accent } = useColours();
  return (
    <View className="mx-4 mb-1.5 mt-1 flex-row items-center gap-2 rounded-card bg-card pl-3">
      <AppIcon icon={Search} size={18} colour="muted" />
      <TextInput
        ref={input}
        testID="area-search"
        aria-label={t('area.search')}
        placeholder={t('area.search')}
        placeholderTextColor={muted}
        selectionColor={accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        className="min-h-touch min-w-0 flex-1 py-0 font-regular text-heading text-ink web:outline-none"
      />
      {hasText && (
        <IconButton
          icon={CircleX}
          colour="muted"
          label={t('area.clearSearch')}
          onPress={() => {
            input.current?.clear();
            input.current?.focus();
            onChange('');
          }}
        />
      )}
    </View>
  );
});
