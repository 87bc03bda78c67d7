import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from '../ui/AppIcon';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';

const ROW =
  'min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-4 px-4 py-2';

type GroupProps = { title: string; isChoice?: boolean; children: ReactNode };

export function Group({ title, isChoice, children }: GroupProps): ReactElement {
  return (
    <View className="rounded-card bg-raised pb-1">
      <AppText role="heading" size="small" tone="muted" bold className="px-4 pb-1 pt-3">
        {title}
      </AppText>
      <View role={isChoice ? 'radiogroup' : 'group'} aria-label={title}>
        {Children.map(
          children,
          (child, index) =>
            child && (
              <>
                {index > 0 && <View className="mx-4 h-px bg-divider" />}
                {child}
              </>
            ),
        )}
      </View>
    </View>
  );
}

type ChoiceRowProps = { testID: string; label: string; isChosen: boolean; onPress: () => void };

export function ChoiceRow({ testID, label, isChosen, onPress }: ChoiceRowProps): ReactElement {
  return (
    <AppPressable
      testID={testID}
      role="radio"
      aria-checked={isChosen}
      onPress={onPress}
      className={ROW}
    >
      <AppText>{label}</AppText>
      {isChosen && <AppIcon icon={Check} colour="accent" />}
    </AppPressable>
  );
}

type ValueRowProps = { label: string; value: string; onPress?: () => void };

export function ValueRow({ label, value, onPress }: ValueRowProps): ReactElement {
  const Row = onPress ? AppPressable : View;
  return (
    <Row accessible className={ROW} {...(onPress && { onPress, guardDoubleTap: true })}>
      <AppText tone={onPress ? 'accent' : 'ink'} bold={onPress !== undefined}>
        {label}
      </AppText>
      <AppText size="small" tone="muted" className="shrink">
        {value}
      </AppText>
    </Row>
  );
}

export function NoteRow({ text }: { text: string }): ReactElement {
  return (
    <AppText size="small" className="px-4 py-2">
      {text}
    </AppText>
  );
}

type LinkRowProps = { label: string; onPress: () => void };

export function LinkRow({ label, onPress }: LinkRowProps): ReactElement {
  return (
    <AppPressable role="link" guardDoubleTap onPress={onPress} className={ROW}>
      <AppText tone="accent" bold>
        {label}
      </AppText>
      <AppIcon icon={ExternalLink} colour="accent" />
    </AppPressable>
  );
}
