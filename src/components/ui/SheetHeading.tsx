import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

type SheetHeadingProps = { ref: Ref<View>; text: string; size?: 'title' | 'heading' };

/** Takes the focus when its sheet opens. */
export function SheetHeading({ ref, text, size = 'title' }: SheetHeadingProps): ReactElement {
  return (
    <View ref={ref} accessible role="heading" tabIndex={-1} className="web:outline-none">
      <AppText size={size} bold>
        {text}
      </AppText>
    </View>
  );
}
