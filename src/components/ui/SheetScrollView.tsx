import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';

type SheetScrollViewProps = ComponentProps<typeof BottomSheetScrollView>;

/** A scroll view inside a sheet. */
export function SheetScrollView(props: SheetScrollViewProps): ReactElement {
  return <BottomSheetScrollView {...props} />;
}
