// Scroll views follow a finger and obey commands. They neither bounce nor coast.
import { PIXELS_PER_DP } from './device';
import { TOUCH_SLOP, type Recognizer } from './finger';
import { clamp, type Box } from './geometry';
import type { NativeSide } from './standIns';
import { isScrollView, type View } from './view';

type Axis = 'x' | 'y';

const LENGTH = { x: 'width', y: 'height' } as const;
/** The least range that iOS allows a command (RCTScrollViewComponentView.mm). */
const MIN_IOS_RANGE = 0.01;

export const axisOf = ({ props }: View): Axis => (props.flexDirection === 'row' ? 'x' : 'y');

/** On iOS, a refresh control comes before the content. */
const contentOf = (view: View): Box => (view.children.at(-1) ?? view).frame;

function rangeOf(view: View): number {
  const length = LENGTH[axisOf(view)];
  return Math.max(contentOf(view)[length] - view.frame[length], 0);
}

/** How far a box must move to lie within a window, in whole dp. */
export function distanceIntoView(box: Box, window: Box, axis: Axis): number {
  const toStart = window[axis] - box[axis];
  const toEnd = toStart + window[LENGTH[axis]] - box[LENGTH[axis]];
  return Math.round(clamp(0, toStart, toEnd));
}

export class ScrollViews {
  private readonly mounted = new Set<View>();

  constructor(private readonly native: NativeSide) {
    const { views, clock } = native;
    views.on('mount', (view) => isScrollView(view) && this.mounted.add(view));
    views.on('unmount', (view) => this.mounted.delete(view));
    views.on('command', (view, name, [x, y]) => {
      if (name === 'scrollTo') this.obey(view, Number(axisOf(view) === 'x' ? x : y));
      if (name === 'scrollToEnd') this.obey(view, rangeOf(view));
    });
    // Content that shrinks takes the offset with it.
    clock.everyFrame(() => this.mounted.forEach((view) => this.scrollBy(view, 0)));
  }

  recognizerOf(view: View): Recognizer {
    const { platform } = this.native.device;
    const axis = axisOf(view);
    // A vertical list on iOS takes a drag even if its content fits.
    const canScroll = rangeOf(view) > 0 || (platform === 'ios' && axis === 'y');
    const isEnabled = canScroll && view.props.scrollEnabled !== false;
    return {
      view,
      wants: (travel) => isEnabled && Math.abs(travel[axis]) >= TOUCH_SLOP[platform],
      start: () => this.report(view, 'topScrollBeginDrag'),
      move: ({ step }) => this.scrollBy(view, -step[axis]),
      end: () => this.report(view, 'topScrollEndDrag'),
    };
  }

  private obey(view: View, offset: number): void {
    const isIos = this.native.device.platform === 'ios';
    const wanted = clamp(offset, 0, Math.max(rangeOf(view), isIos ? MIN_IOS_RANGE : 0));
    if (wanted === view.scroll[axisOf(view)]) return;
    this.setOffset(view, wanted);
    // iOS says this even when the nearest pixel is the one that it was already at.
    if (isIos) this.report(view, 'topMomentumScrollEnd');
  }

  private scrollBy(view: View, distance: number): void {
    this.setOffset(view, clamp(view.scroll[axisOf(view)] + distance, 0, rangeOf(view)));
  }

  private setOffset(view: View, offset: number): void {
    const onPixel = Math.round(offset * PIXELS_PER_DP) / PIXELS_PER_DP;
    if (onPixel === view.scroll[axisOf(view)]) return;
    view.scroll = { ...view.scroll, [axisOf(view)]: onPixel };
    this.report(view, 'topScroll');
  }

  private report(view: View, type: string): void {
    const sizeOf = ({ width, height }: Box): object => ({ width, height });
    this.native.views.fire(view, type, {
      contentOffset: view.scroll,
      contentSize: sizeOf(contentOf(view)),
      layoutMeasurement: sizeOf(view.frame),
      velocity: { x: 0, y: 0 },
    });
  }
}
