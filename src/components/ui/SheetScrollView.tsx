import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';

import { useGuardedScrollHandlers } from './useGuardedScrollHandlers';

type SheetScrollViewProps = ComponentProps<typeof BottomSheetScrollView>;

/** A scroll view inside a sheet. */
export function SheetScrollView(props: SheetScrollViewProps): ReactElement {
  return <BottomSheetScrollView scrollEventsHandlersHook={useGuardedScrollHandlers} {...props} />;
}
