import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useColours } from '@/theme/useColours';

import { AppIcon } from '../ui/AppIcon';
import { IconButton } from '../ui/IconButton';

type SearchFieldProps = { onChange: (text: string) => void; onSubmit: () => void };

/** Uncontrolled: writing the text back would break a syllable that is still being composed. */
export function SearchField({ onChange, onSubmit }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { muted, accent } = useColours();
  const input = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function change(text: string): void {
    setHasText(text !== '');
    onChange(text);
  }

  return (
    <View className="mx-4 mb-3 mt-1 flex-row items-center gap-2 rounded-card bg-card pl-3">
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
        onChangeText={change}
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
            change('');
          }}
        />
      )}
    </View>
  );
}
