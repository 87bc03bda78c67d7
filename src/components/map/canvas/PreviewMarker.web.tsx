import type { ReactElement } from 'react';

import type { CanvasMarker } from './canvasProps';
import { AppPressable } from '../../ui/AppPressable';

/** One element a marker. MapCanvas moves it to its place, in step with the drawing beneath. */
export function PreviewMarker(props: CanvasMarker): ReactElement {
  const { size, layer, content, onPress, spoken, testID, isOpen } = props;
  const style = {
    ...size,
    position: 'absolute',
    zIndex: layer,
    left: -size.width / 2,
    top: -size.height / 2,
  } as const;

  if (onPress && spoken) {
    return (
      <AppPressable
        style={style}
        testID={testID}
        aria-label={spoken}
        aria-expanded={isOpen}
        onPress={onPress}
      >
        {content}
      </AppPressable>
    );
  }
  return (
    <div
      style={{ ...style, display: 'flex' }}
      data-testid={testID}
      role={spoken && 'img'}
      aria-label={spoken}
      onClick={onPress}
    >
      {content}
    </div>
  );
}
