import { FRAME_MS } from './clock';
import { TOUCH_SLOP, type Recognizer } from './finger';
import type { Box, Point } from './geometry';
import {
  centredOn,
  cornersOf,
  draggedBy,
  fitting,
  latitudeAt,
  partWay,
  pointOf,
  regionOf,
  type Camera,
  type Coordinate,
  type Region,
} from './mapCamera';
import { MarkerDrawing, type MapKind } from './markerDrawing';
import type { NativeSide } from './standIns';
import { isMarker, lineage, nameOf, NO_SIDES, textOf, type Sides, type View } from './view';

const ANIMATION_MS = 300;
/** A marker may take a few frames to catch up. Longer is an error, in every test. */
const MAX_STALE_MS = 6 * FRAME_MS;
const CENTRED = { x: 0.5, y: 0.5 };

/** One mounted map: its camera, and where and how it shows its markers. It has no tiles or lines. */
export class NativeMap {
  readonly kind: MapKind;
  private camera: Camera;
  private move?: { from: Camera; to: Camera; endsAt: number };
  private readonly drawings = new WeakMap<View, MarkerDrawing>();

  constructor(
    private readonly native: NativeSide,
    readonly view: View,
  ) {
    const iosKind = view.name.includes('Google') ? 'googleIos' : 'apple';
    this.kind = native.device.platform === 'android' ? 'googleAndroid' : iosKind;
    this.camera = fitting(cornersOf(view.props.initialRegion as Region), this.paddedArea);
    native.views.fire(view, 'topMapReady');
  }

  /** The part of the world within the map's padding. */
  get region(): Region {
    const region = regionOf(this.camera, this.paddedArea);
    // Apple gives the latitude in the middle of the view, and Google the mean of its edges.
    return this.kind === 'apple'
      ? { ...region, latitude: latitudeAt(this.camera.centre.y) }
      : region;
  }

  /** What a driver reads on a marker, which may not be what its views hold. */
  drawnText(marker: View): string {
    return this.drawingOf(marker).text;
  }

  obey(target: View, command: string, [coordinates, , isAnimated]: unknown[]): void {
    if (target.parent === this.view && command === 'redraw')
      this.drawingOf(target).isToldToRedraw = true;
    if (target !== this.view) return;
    if (command === 'fitToCoordinates')
      this.moveTo(fitting(JSON.parse(String(coordinates)), this.paddedArea), Boolean(isAnimated));
    else this.native.device.errors.push(`The runner's map has no ${command}.`);
  }

  drawFrame(): void {
    if (this.move) {
      const left = Math.max(this.move.endsAt - this.native.clock.now, 0);
      this.camera = partWay(this.move.to, this.move.from, left / ANIMATION_MS);
      if (left === 0) this.comeToRest(false);
    }
    for (const marker of this.view.children.filter(isMarker)) {
      this.place(marker);
      const drawing = this.drawingOf(marker);
      drawing.drawFrame();
      if (drawing.staleMs === MAX_STALE_MS)
        this.native.device.errors.push(
          `${nameOf(marker)} is drawn as "${drawing.text}", but holds "${textOf(marker)}".`,
        );
    }
  }

  /** A pan, and a tap if the touch landed in a marker. */
  recognizersFor(touched: View): Recognizer[] {
    const { view } = this;
    const pan: Recognizer = {
      view,
      wants: ({ x, y }) => Math.hypot(x, y) >= TOUCH_SLOP[this.native.device.platform],
      start: () => (this.move = undefined),
      move: ({ step }) => (this.camera = draggedBy(step, this.camera)),
      end: () => this.comeToRest(true),
    };
    const marker = lineage(touched).find(isMarker);
    if (!marker) return [pan];
    return [pan, { view, wants: (_, isLifting) => isLifting, end: () => this.press(marker) }];
  }

  private get paddedArea(): Box {
    const { width, height } = this.view.frame;
    const { left, top, right, bottom } = (this.view.props.mapPadding ?? NO_SIDES) as Sides;
    return { x: left, y: top, width: width - left - right, height: height - top - bottom };
  }

  private drawingOf(marker: View): MarkerDrawing {
    const drawing = this.drawings.get(marker) ?? new MarkerDrawing(marker, this.kind);
    this.drawings.set(marker, drawing);
    return drawing;
  }

  private place(marker: View): void {
    const { x, y } = pointOf(marker.props.coordinate as Coordinate, this.camera, this.paddedArea);
    const anchor =
      this.kind === 'apple' ? CENTRED : ((marker.props.anchor ?? { x: 0.5, y: 1 }) as Point);
    const { width, height } = marker.frame;
    marker.frame = { x: x - anchor.x * width, y: y - anchor.y * height, width, height };
  }

  private moveTo(to: Camera, isAnimated: boolean): void {
    const endsAt = this.native.clock.now + (isAnimated ? ANIMATION_MS : 0);
    this.move = { from: this.camera, to, endsAt };
  }

  private comeToRest(isGesture: boolean): void {
    this.move = undefined;
    // Only Google tells a gesture from an animation.
    const event = { region: this.region, ...(this.kind !== 'apple' && { isGesture }) };
    this.native.views.fire(this.view, 'topRegionChangeComplete', event);
  }

  private press(marker: View): void {
    const coordinate = marker.props.coordinate as Coordinate;
    const event = { action: 'marker-press', coordinate };
    this.native.views.fire(marker, 'topPress', event);
    this.native.views.fire(this.view, 'topMarkerPress', event);
    // AIRGoogleMap.mm leaves Google to centre a tapped marker.
    if (this.kind === 'googleIos') this.moveTo(centredOn(coordinate, this.camera), true);
  }
}
