import { memo, useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Polygon, PROVIDER_GOOGLE, type Details, type Region } from 'react-native-maps';

import { outlineOf } from '@/model/areas/outlines';
import { isSameCamera, MAX_ZOOM, MIN_ZOOM, type Camera } from '@/model/map/camera';
import { useColours } from '@/theme/useColours';

import { OUTLINE_WIDTH, type MapCanvasProps } from './canvasProps';
import { currentNativeMap, hasMap } from './nativeMap';
import { cameraOfRegion, isNear, paddedCorners, regionBetween, toCoordinate } from './phoneCamera';
import { markerKey, PhoneMarker } from './PhoneMarker';
import { PhoneStations } from './PhoneStations';
import { EmptyState } from '../../ui/EmptyState';

const NO_EDGE = { top: 0, right: 0, bottom: 0, left: 0 };
/** How often a move that Android dropped is asked for again. */
const MAX_REPEATS = 3;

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

type PhoneMapProps = MapCanvasProps & { scheme: 'light' | 'dark' };

function PhoneMap(props: PhoneMapProps): ReactElement {
  const { camera, view, padding, reduceMotion, outlinedArea, userMarker, onUserMove } = props;
  const nativeMap = currentNativeMap();
  const map = useRef<MapView>(null);
  const [initialRegion] = useState(() =>
    regionBetween(paddedCorners(camera, { view, padding: NO_EDGE })),
  );
  // Android reports ready again after it rebuilds the map, which has then lost its camera.
  const [readyCount, setReadyCount] = useState(0);
  const [hasSize, setHasSize] = useState(false);
  const lastMove = useRef<{ camera: Camera; padding: typeof padding; readyCount: number }>(null);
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
    const before = lastMove.current?.readyCount === readyCount ? lastMove.current : null;
    const isNewCamera = before !== null && !isSameCamera(before.camera, camera, view);
    // A change of padding shifts the map, so it needs the same camera again, at once.
    if (before?.padding === padding && !isNewCamera) return;
    lastMove.current = { camera, padding, readyCount };
    // Android runs a command before the props of the same frame, and new padding stops a move.
    repeatsLeft.current = nativeMap === 'googleAndroid' ? MAX_REPEATS : 0;
    move(isNewCamera && !reduceMotion);
  }, [camera, view, padding, reduceMotion, readyCount, hasSize, nativeMap, move]);

  function onRegionChangeComplete(region: Region, { isGesture }: Details): void {
    if (!lastMove.current) return;
    const settled = cameraOfRegion(region, props);
    // Only Google tells a gesture from an animation.
    const isAppMove = nativeMap !== 'apple' && !isGesture;
    if (isAppMove && repeatsLeft.current > 0 && !isNear(settled, camera, view)) {
      repeatsLeft.current -= 1;
      move(!reduceMotion);
      return;
    }
    repeatsLeft.current = 0;
    if (isAppMove || isSameCamera(settled, camera, view)) return;
    lastMove.current.camera = settled;
    onUserMove(settled);
  }

  /** Google on iOS centres a tapped marker whatever `moveOnMarkerPress` says. */
  function undoMarkerCentring(): void {
    if (nativeMap === 'googleIos') move(!reduceMotion);
  }

  return (
    <MapView
      ref={map}
      testID="phone-map"
      provider={nativeMap === 'apple' ? undefined : PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      // Google on iOS is light unless it is told, and the library does not pass its default on.
      userInterfaceStyle={props.scheme}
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
      onRegionChangeComplete={onRegionChangeComplete}
      onMarkerPress={undoMarkerCentring}
    >
      {outlinedArea && <AreaOutline areaCode={outlinedArea} />}
      <PhoneStations
        stations={props.stations}
        reduceMotion={reduceMotion}
        rebuildCount={Math.max(readyCount - 1, 0)}
        onStationPress={props.onStationPress}
      />
      {userMarker && <PhoneMarker key={markerKey(userMarker, reduceMotion)} {...userMarker} />}
    </MapView>
  );
}

export const MapCanvas = memo(function MapCanvas(props: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  // Android reads the scheme only when it builds the map.
  const key = currentNativeMap() === 'googleAndroid' ? scheme : undefined;
  if (hasMap()) return <PhoneMap key={key} {...props} scheme={scheme} />;

  return (
    <View className="absolute left-12 right-12 justify-center" style={props.padding}>
      <EmptyState text={t('map.noKey')} />
    </View>
  );
});
