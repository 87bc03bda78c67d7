// Stands in for react-native-maps. It records what it is told, and keeps a camera with arithmetic of
// its own, so that tests can ask where on the screen a place is.
import { Component } from 'react';
import { Platform, View } from 'react-native';

import { SCREEN } from './phone';

export const PROVIDER_GOOGLE = 'google';
const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };
const DEGREES = 180 / Math.PI;

const project = ({ latitude, longitude }) => ({
  x: longitude,
  y: -Math.asinh(Math.tan(latitude / DEGREES)) * DEGREES,
});
const latitudeOf = (y) => Math.atan(Math.sinh(-y / DEGREES)) * DEGREES;

const initialState = () => ({
  /** False leaves `becomeReady` and `takeSize` to the test. */
  startsByItself: true,
  /** Thrown while drawing. */
  fault: null,
  /** How many of the next moves stop where they began, as new padding makes them on Android. */
  movesToDrop: 0,
  current: null,
  /** Each camera call: `{ corners, animated }`. */
  moves: [],
  /** Each marker ever mounted. */
  markers: [],
  /** Each line ever mounted. */
  lines: [],
  /** The marker that Google on iOS holds as selected. */
  selected: null,
  /** How often a selected marker was unmounted, which leaves the library a dangling reference. */
  danglingSelections: 0,
});

export const nativeMap = initialState();
export const resetNativeMap = () => Object.assign(nativeMap, initialState());

const isGoogleOnIos = () =>
  Platform.OS === 'ios' && nativeMap.current?.props.provider === PROVIDER_GOOGLE;

export default class MapView extends Component {
  /** The projected point at the screen's top left corner, and dp per projected degree. */
  camera = null;
  firstProps = this.props;

  componentDidMount() {
    nativeMap.current = this;
    if (!nativeMap.startsByItself) return;
    this.later(() => {
      this.takeSize();
      this.becomeReady();
    });
  }

  componentWillUnmount() {
    clearTimeout(this.timer);
    nativeMap.current = null;
  }

  later(report) {
    clearTimeout(this.timer);
    this.timer = setTimeout(report, 0);
  }

  takeSize(size = SCREEN) {
    this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...size } } });
  }

  becomeReady() {
    this.camera = null;
    this.props.onMapReady?.();
  }

  /** Android keeps the scheme that it was built with, and Google on iOS is light unless told. */
  scheme() {
    return (Platform.OS === 'ios' ? this.props : this.firstProps).userInterfaceStyle ?? 'light';
  }

  /** The part of the screen inside the map's padding. */
  window(edge = NO_PADDING) {
    const padding = this.props.mapPadding ?? NO_PADDING;
    const inset = (side) => padding[side] + edge[side];
    return {
      left: inset('left'),
      top: inset('top'),
      right: SCREEN.width - inset('right'),
      bottom: SCREEN.height - inset('bottom'),
    };
  }

  fitToCoordinates(corners, { edgePadding, animated }) {
    nativeMap.moves.push({ corners, animated });
    this.later(() => this.reportRegion(false));
    if (nativeMap.movesToDrop-- > 0) return;
    const { left, top, right, bottom } = this.window(edgePadding);
    const [[west, east], [north, south]] = ['x', 'y'].map((axis) => {
      const values = corners.map((corner) => project(corner)[axis]);
      return [Math.min(...values), Math.max(...values)];
    });
    const scale = Math.min((right - left) / (east - west), (bottom - top) / (south - north));
    this.camera = {
      x: (west + east - (left + right) / scale) / 2,
      y: (north + south - (top + bottom) / scale) / 2,
      scale,
    };
  }

  /** Google centres a tapped marker, and only Android can be told not to. */
  tapMarker(marker) {
    const { coordinate, onPress } = marker.props;
    const { provider, moveOnMarkerPress = true, onMarkerPress } = this.props;
    if (Platform.OS === 'ios' ? provider === PROVIDER_GOOGLE : moveOnMarkerPress) {
      const { left, top, right, bottom } = this.window();
      const { x, y } = this.pointOf(coordinate);
      this.camera.x += (x - (left + right) / 2) / this.camera.scale;
      this.camera.y += (y - (top + bottom) / 2) / this.camera.scale;
    }
    if (isGoogleOnIos()) nativeMap.selected = marker;
    onPress?.();
    onMarkerPress?.();
  }

  /** A finger drags the map by so many dp, and pinches it about the middle of the screen. */
  gesture({ dx = 0, dy = 0, pinch = 1 }) {
    const { x, y, scale } = this.camera;
    const shift = (length, drag) => ((length / 2) * (1 - 1 / pinch) - drag / pinch) / scale;
    this.camera = {
      x: x + shift(SCREEN.width, dx),
      y: y + shift(SCREEN.height, dy),
      scale: scale * pinch,
    };
    this.reportRegion(true);
  }

  reportRegion(isGesture) {
    if (!this.camera) return;
    const { x, y, scale } = this.camera;
    const { left, top, right, bottom } = this.window();
    const region = {
      latitude: latitudeOf(y + (top + bottom) / 2 / scale),
      longitude: x + (left + right) / 2 / scale,
      latitudeDelta: latitudeOf(y + top / scale) - latitudeOf(y + bottom / scale),
      longitudeDelta: (right - left) / scale,
    };
    // Apple's map does not say what moved it.
    const details = this.props.provider === PROVIDER_GOOGLE ? { isGesture } : {};
    this.props.onRegionChangeComplete?.(region, details);
  }

  pointOf(coordinate) {
    const { x, y } = project(coordinate);
    const { camera } = this;
    return { x: (x - camera.x) * camera.scale, y: (y - camera.y) * camera.scale };
  }

  render() {
    if (nativeMap.fault) throw nativeMap.fault;
    return <View testID={this.props.testID}>{this.props.children}</View>;
  }
}

/** Records what a native marker would have been asked to do. */
export class Marker extends Component {
  zIndexes = new Set();
  renders = 0;
  redraws = 0;
  /** Changes of position, each of which Google on iOS animates. */
  moves = 0;
  resizes = 0;

  componentDidMount() {
    nativeMap.markers.push(this);
  }

  componentDidUpdate(before) {
    const differs = (read) => JSON.stringify(read(before)) !== JSON.stringify(read(this.props));
    if (differs(({ coordinate }) => coordinate)) this.moves++;
    if (differs(({ children }) => children.props.style)) this.resizes++;
  }

  componentWillUnmount() {
    if (nativeMap.selected === this) nativeMap.danglingSelections++;
  }

  redraw() {
    this.redraws++;
  }

  hideCallout() {
    nativeMap.selected = null;
  }

  render() {
    this.renders++;
    this.zIndexes.add(this.props.zIndex);
    return <View {...this.props} onPress={() => nativeMap.current.tapMarker(this)} />;
  }
}

export class Polyline extends Component {
  componentDidMount() {
    nativeMap.lines.push(this);
  }

  render() {
    return null;
  }
}

export const Polygon = () => null;
