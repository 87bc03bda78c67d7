import Check from 'lucide-react-native/icons/check';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';
import { Type } from '../ui/Type';

const ROW =
  'min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-4 px-4 py-2';

type GroupProps = { title: string; isChoice?: boolean; children: ReactNode };

export function Group({ title, isChoice, children }: GroupProps): ReactElement {
  return (
    <View className="rounded-card bg-raised pb-1">
      <Type role="heading" size="small" tone="muted" isStrong className="px-4 pb-1 pt-3">
        {title}
      </Type>
      <View role={isChoice ? 'radiogroup' : 'group'} aria-label={title}>
        {Children.map(children, (child, index) => (
          <>
            {index > 0 && <View className="mx-4 h-px bg-divider" />}
            {child}
          </>
        ))}
      </View>
    </View>
  );
}

type ChoiceRowProps = { testID: string; label: string; isChosen: boolean; onPress: () => void };

export function ChoiceRow({ testID, label, isChosen, onPress }: ChoiceRowProps): ReactElement {
  return (
    <Tap testID={testID} role="radio" aria-checked={isChosen} onPress={onPress} className={ROW}>
      <Type>{label}</Type>
      {isChosen && <Glyph icon={Check} colour="accent" />}
    </Tap>
  );
}

type ValueRowProps = { label: string; value: string; onPress?: () => void };

export function ValueRow({ label, value, onPress }: ValueRowProps): ReactElement {
  const Row = onPress ? Tap : View;
  return (
    <Row accessible className={ROW} {...(onPress && { onPress })}>
      <Type tone={onPress ? 'accent' : 'ink'} isStrong={onPress !== undefined}>
        {label}
      </Type>
      <Type size="small" tone="muted" className="shrink">
        {value}
      </Type>
    </Row>
  );
}
