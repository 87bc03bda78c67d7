// When each of react-native-maps' three maps draws a marker's content anew.
import { isDeepStrictEqual } from 'node:util';

import { FRAME_MS } from './clock';
import { isShown, textOf, type Props, type View } from './view';

export type MapKind = 'googleAndroid' | 'googleIos' | 'apple';

/** What has happened to a marker since the last frame. */
type Frame = {
  changed: (prop: string) => boolean;
  /** Also true in its first frame. */
  isResized: boolean;
  isToldToRedraw: boolean;
  tracksViewChanges: boolean;
};

/** Says, once for each frame, whether the marker is drawn in it. */
type Rule = (frame: Frame) => boolean;

const ANDROID_TRACKER_MS = 40;
const ANDROID_COUNTED_PROPS = ['coordinate', 'anchor', 'opacity', 'zIndex'];

/**
 * MapMarker.java and ViewChangesTracker.java. The tracker draws once for each counted update, and
 * then drops the marker. Only a new size or a new `tracksViewChanges` brings it back. New content
 * counts for nothing.
 */
function googleAndroid(): Rule {
  let updates = 0;
  let isTracked = false;
  let untilTracker = ANDROID_TRACKER_MS;
  return ({ changed, isResized, isToldToRedraw, tracksViewChanges }) => {
    const isLetGo = isTracked && !tracksViewChanges;
    updates += ANDROID_COUNTED_PROPS.filter(changed).length + (isResized ? 2 : 0);
    if (isResized || changed('tracksViewChanges')) isTracked = tracksViewChanges;

    untilTracker -= FRAME_MS;
    const isTrackerDue = untilTracker <= 0;
    if (isTrackerDue) {
      untilTracker += ANDROID_TRACKER_MS;
      isTracked &&= updates > 0;
      if (isTracked) updates--;
    }
    return isResized || isToldToRedraw || isLetGo || (isTrackerDue && isTracked);
  };
}

const RULES: Record<MapKind, () => Rule> = {
  googleAndroid,
  // RNMapsGoogleMarkerView.mm and AIRGoogleMapMarker.m.
  googleIos: () => (frame) => frame.tracksViewChanges || frame.isResized || frame.isToldToRedraw,
  // AIRMapMarker.m puts the view itself on the map, not a picture of it.
  apple: () => () => true,
};

/** What a map shows for one marker. */
export class MarkerDrawing {
  text = '';
  /** For how long it has shown other text than its views hold. */
  staleMs = 0;
  isToldToRedraw = false;
  private last?: { props: Props; width: number; height: number };
  private readonly isDrawn: Rule;

  constructor(
    private readonly marker: View,
    kind: MapKind,
  ) {
    this.isDrawn = RULES[kind]();
  }

  drawFrame(): void {
    const { marker, last, isToldToRedraw } = this;
    const { props, frame } = marker;
    const isDrawn = this.isDrawn({
      changed: (prop) => last !== undefined && !isDeepStrictEqual(last.props[prop], props[prop]),
      isResized: last?.width !== frame.width || last.height !== frame.height,
      isToldToRedraw,
      tracksViewChanges: props.tracksViewChanges !== false,
    });
    const current = textOf(marker);
    if (isDrawn) this.text = current;
    this.staleMs = isShown(marker) && this.text !== current ? this.staleMs + FRAME_MS : 0;
    this.isToldToRedraw = false;
    this.last = { props, width: frame.width, height: frame.height };
  }
}
