import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';

import type { CanvasMarker } from './canvasProps';
import { currentNativeMap } from './nativeMap';
import { toCoordinate } from './phoneCamera';
import { useDoubleTapGuard } from '../../ui/doubleTap';

const CENTRED = { x: 0.5, y: 0.5 };
/** Long enough for new content to be laid out and drawn. */
const TRACKING_MS = 500;

type PhoneMarkerProps = CanvasMarker & {
  isHidden?: boolean;
  onStationPress?: (stationId: string) => void;
};

/** A React key that keeps a marker mounted unless its map cannot apply the change. */
export function markerKey(marker: CanvasMarker, reduceMotion: boolean): string {
  const { id, lat, lng, width, height } = marker;
  const nativeMap = currentNativeMap();
  // An Apple marker's bounds grow but never shrink, which would draw smaller content off centre.
  if (nativeMap === 'apple') return `${id} ${width} ${height}`;
  // Google on iOS animates every change of position, and the library has no switch for that.
  if (nativeMap === 'googleIos' && reduceMotion) return `${id} ${lat} ${lng}`;
  return id;
}

function isUnchanged(before: PhoneMarkerProps, after: PhoneMarkerProps): boolean {
  const names = Object.keys(after) as (keyof PhoneMarkerProps)[];
  return names.every((name) => name === 'content' || before[name] === after[name]);
}

/** One marker on a phone's map. Google draws it as a bitmap, which must be renewed with its content. */
export const PhoneMarker = memo(function PhoneMarker(props: PhoneMarkerProps): ReactElement {
  const { width, height, zIndex, content, contentKey, stationId, isHidden, onStationPress } = props;
  const nativeMap = currentNativeMap();
  const marker = useRef<MapMarker>(null);
  const isIntended = useDoubleTapGuard();

  // Google draws new content only if it happens to be tracking the marker, so it is told to.
  const drawnKey = useRef(contentKey);
  useEffect(() => {
    if (nativeMap !== 'apple' && drawnKey.current !== contentKey) marker.current?.redraw();
    drawnKey.current = contentKey;
  }, [nativeMap, contentKey]);

  // Google on iOS redraws a tracked marker on every frame. Android stops tracking by itself.
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    if (nativeMap !== 'googleIos') return;
    const timer = setTimeout(() => setSettledKey(contentKey), TRACKING_MS);
    return () => clearTimeout(timer);
  }, [nativeMap, contentKey]);

  function press(): void {
    // Google on iOS selects a tapped marker, and at the next tap sends it an event even if it has
    // been unmounted. This deselects it while it still exists.
    if (nativeMap === 'googleIos') marker.current?.hideCallout();
    if (stationId && !isHidden && isIntended()) onStationPress?.(stationId);
  }

  return (
    <Marker
      ref={marker}
      testID={isHidden ? undefined : props.testID}
      accessibilityLabel={isHidden ? undefined : props.accessibilityLabel}
      coordinate={toCoordinate(props)}
      anchor={CENTRED}
      zIndex={zIndex}
      opacity={isHidden ? 0 : 1}
      tappable={!isHidden}
      tracksViewChanges={settledKey !== contentKey}
      onPress={press}
    >
      <View collapsable={false} aria-hidden={isHidden} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
}, isUnchanged);
