import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

type AreaOptionProps = {
  testID: string;
  name: string;
  /** The region's name, in search results: five districts are called 중구. */
  note?: string;
  isCurrent: boolean;
  isHalf?: boolean;
  onPress: () => void;
};

export function AreaOption(props: AreaOptionProps): ReactElement {
  const { testID, name, note, isCurrent, isHalf, onPress } = props;
  const { t } = useTranslation();
  const area = note ? `${name}, ${note}` : name;
  return (
    <AppPressable
      testID={testID}
      aria-label={isCurrent ? t('area.current', { area }) : area}
      onPress={onPress}
      guardDoubleTap
      className={`mb-1.5 flex-row items-center gap-1 rounded-card px-3 py-1 ${isHalf ? 'w-[49%]' : 'w-full'} ${isCurrent ? 'bg-accent' : 'bg-card'}`}
    >
      <AppText tone={isCurrent ? 'onAccent' : 'ink'} bold={isCurrent} className="shrink grow">
        {name}
      </AppText>
      {note && (
        <AppText size="small" tone={isCurrent ? 'onAccent' : 'muted'} className="shrink text-right">
          {note}
        </AppText>
      )}
      {isCurrent && <AppIcon icon={Check} size={18} colour="onAccent" />}
    </AppPressable>
  );
}
