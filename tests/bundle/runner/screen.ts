import { Finger, type Recognizer } from './finger';
import { centreOf, visibleBoxOf, type Point } from './geometry';
import { hitTest } from './hitTest';
import { NativeMap } from './nativeMap';
import { ScrollViews } from './scrollViews';
import type { NativeSide } from './standIns';
import { isMap, isScrollView, lineage, nameOf, type View } from './view';

/** The touch screen, and the native views on it that act by themselves. */
export class Screen {
  map?: NativeMap;
  private readonly scrollViews: ScrollViews;

  constructor(private readonly native: NativeSide) {
    const { views, clock } = native;
    this.scrollViews = new ScrollViews(native);
    views.on('mount', (view) => {
      if (isMap(view)) clock.after(0, () => (this.map = new NativeMap(native, view)));
    });
    views.on('unmount', (view) => {
      if (view === this.map?.view) this.map = undefined;
    });
    views.on('command', (...command) => this.map?.obey(...command));
    clock.everyFrame(() => this.map?.drawFrame());
  }

  /** The view that a touch at this point goes to. */
  viewAt(point: Point): View {
    const { views, device } = this.native;
    return hitTest(views.root, point, device.platform) ?? views.root;
  }

  /** The middle of what shows of a view. It throws unless a touch there reaches the view. */
  aimAt(view: View): Point {
    const box = visibleBoxOf(view);
    if (!box) throw new Error(`${nameOf(view)} is off the screen, or scrolled out of view.`);
    const hit = this.viewAt(centreOf(box));
    if (!lineage(hit).includes(view))
      throw new Error(`A touch on ${nameOf(view)} would go to ${nameOf(hit)}.`);
    return centreOf(box);
  }

  press(point: Point): Finger {
    const { gestures } = this.native;
    const target = this.viewAt(point);
    const ownRecognizers = (view: View): Recognizer[] => {
      if (view === this.map?.view) return this.map.recognizersFor(target);
      return isScrollView(view) ? [gestures.wrap(this.scrollViews.recognizerOf(view))] : [];
    };
    const innermostFirst = [
      ...gestures.recognizersAt(point),
      ...lineage(target).flatMap(ownRecognizers),
    ].sort((a, b) => lineage(b.view).length - lineage(a.view).length);
    return new Finger(this.native, point, target, innermostFirst);
  }
}
