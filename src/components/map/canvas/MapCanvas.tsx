import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Details,
  type Region,
} from 'react-native-maps';

import { settings } from '@/config/settings';
import { outlineOf } from '@/model/areas/outlines';
import { isSameCamera, MAX_ZOOM, MIN_ZOOM, type Camera } from '@/model/map/camera';
import { useColours } from '@/theme/useColours';

import { LINE_STROKES, OUTLINE_WIDTH, type MapCanvasProps } from './canvasProps';
import { cameraOfRegion, isNear, paddedCorners, regionBetween, toCoordinate } from './phoneCamera';
import { EmptyState } from '../../ui/EmptyState';

const CENTRED = { x: 0.5, y: 0.5 };
const NO_EDGE = { top: 0, right: 0, bottom: 0, left: 0 };
/** How often a move that Android dropped is asked for again. */
const MAX_REPEATS = 3;

const usesGoogle = (): boolean => Platform.OS === 'android' || settings.iosMapProvider === 'google';

type AreaOutlineProps = { areaCode: string };

const AreaOutline = memo(function AreaOutline({ areaCode }: AreaOutlineProps) {
  const { accent } = useColours();
  return outlineOf(areaCode).map((ring, index) => (
    <Polygon
      key={`${areaCode} ${index}`}
      coordinates={ring.map(toCoordinate)}
      strokeColor={accent}
      strokeWidth={OUTLINE_WIDTH}
      fillColor="transparent"
    />
  ));
});

function PhoneMap(props: MapCanvasProps): ReactElement {
  const { camera, view, padding, reduceMotion, outlinedArea, lines, markers, onUserMove } = props;
  const colours = useColours();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() =>
    regionBetween(paddedCorners(camera, { view, padding: NO_EDGE })),
  );
  // Android reports ready again after it rebuilds the map, which has then lost its camera.
  const [readyCount, setReadyCount] = useState(0);
  const [hasSize, setHasSize] = useState(false);
  const shown = useRef<{ camera: Camera; padding: typeof padding; readyCount: number }>(null);
  const repeatsLeft = useRef(0);

  const move = useCallback(
    (animated: boolean) =>
      map.current?.fitToCoordinates(paddedCorners(camera, { view, padding }), {
        edgePadding: NO_EDGE,
        animated,
      }),
    [camera, view, padding],
  );

  useEffect(() => {
    if (readyCount === 0 || !hasSize) return;
    const before = shown.current?.readyCount === readyCount ? shown.current : null;
    // A change of padding shifts the map, so it needs the camera again too.
    if (before?.padding === padding && isSameCamera(before.camera, camera, view)) return;
    shown.current = { camera, padding, readyCount };
    // Android runs a command before the props of the same frame, and new padding stops a move.
    repeatsLeft.current = Platform.OS === 'android' ? MAX_REPEATS : 0;
    move(before !== null && !reduceMotion);
  }, [camera, view, padding, reduceMotion, readyCount, hasSize, move]);

  function onSettle(region: Region, { isGesture }: Details): void {
    if (!shown.current) return;
    const settled = cameraOfRegion(region, props);
    // Only Google tells a gesture from an animation.
    const isOurs = usesGoogle() && !isGesture;
    if (isOurs && repeatsLeft.current > 0 && !isNear(settled, camera, view)) {
      repeatsLeft.current -= 1;
      move(!reduceMotion);
      return;
    }
    repeatsLeft.current = 0;
    if (isOurs || isSameCamera(settled, camera, view)) return;
    shown.current.camera = settled;
    onUserMove(settled);
  }

  /** Google on iOS centres a tapped marker whatever `moveOnMarkerPress` says. */
  function stayPut(): void {
    if (Platform.OS === 'ios' && usesGoogle()) move(!reduceMotion);
  }

  return (
    <MapView
      ref={map}
      testID="phone-map"
      provider={usesGoogle() ? PROVIDER_GOOGLE : undefined}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={readyCount > 0 ? { ...NO_EDGE, ...padding } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Labels are laid out for a flat map with north up.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      onMapReady={() => setReadyCount((count) => count + 1)}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width * layout.height > 0)}
      onRegionChangeComplete={onSettle}
      onMarkerPress={stayPut}
    >
      {outlinedArea && <AreaOutline areaCode={outlinedArea} />}
      {LINE_STROKES.flatMap(({ colour, width }, layer) =>
        lines.map(({ id, ends }) => (
          // Android redraws a reordered line as it first was, so a changed line is a new one.
          <Polyline
            key={`${id} ${colours[colour]} ${ends.map(({ lat, lng }) => `${lat} ${lng}`).join()}`}
            coordinates={ends.map(toCoordinate)}
            strokeColor={colours[colour]}
            strokeWidth={width}
            zIndex={layer + 1}
          />
        )),
      )}
      {markers.map(({ id, position, size, layer, look, content, onPress, spoken, testID }) => (
        // Google draws a marker as a bitmap, so a new look or layer needs a new marker.
        <Marker
          key={`${id} ${layer} ${size.width} ${size.height} ${look}`}
          testID={testID}
          accessibilityLabel={spoken}
          coordinate={toCoordinate(position)}
          anchor={CENTRED}
          zIndex={layer}
          onPress={onPress}
        >
          <View collapsable={false} style={size}>
            {content}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const hasKey = Platform.OS === 'android' ? settings.hasAndroidMapKey : settings.hasIosMapKey;
  if (hasKey || !usesGoogle()) return <PhoneMap {...props} />;

  // A Google map with no key crashes Android.
  return (
    <View className="absolute left-12 right-12 justify-center" style={props.padding}>
      <EmptyState text={t('map.noKey')} />
    </View>
  );
}
