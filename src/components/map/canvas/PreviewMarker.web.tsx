import type { MouseEvent, ReactElement } from 'react';

import type { CanvasMarker, MapCanvasProps } from './canvasProps';
import { AppPressable } from '../../ui/AppPressable';
import { useDoubleTapGuard } from '../../ui/doubleTap';

type PreviewMarkerProps = CanvasMarker & Pick<MapCanvasProps, 'onStationPress'>;

/** A marker in the browser. MapCanvas moves it to its place, in step with the drawing beneath. */
export function PreviewMarker(props: PreviewMarkerProps): ReactElement {
  const { width, height, zIndex, content, stationId, accessibilityLabel, testID, isActive } = props;
  const onPress = stationId ? () => props.onStationPress(stationId) : undefined;
  const isIntended = useDoubleTapGuard();
  const clickDot = (click: MouseEvent): void => {
    click.stopPropagation();
    if (isIntended(click)) onPress?.();
  };
  const style = {
    width,
    height,
    position: 'absolute',
    zIndex,
    left: -width / 2,
    top: -height / 2,
  } as const;

  if (onPress && accessibilityLabel) {
    return (
      <AppPressable
        style={style}
        testID={testID}
        aria-label={accessibilityLabel}
        aria-expanded={isActive}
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
      role={accessibilityLabel && 'img'}
      aria-label={accessibilityLabel}
      onClick={onPress && clickDot}
    >
      {content}
    </div>
  );
}
