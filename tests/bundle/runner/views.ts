// Stands in for Fabric, React Native's native renderer. It keeps the tree of views and lays nothing out.
import type { Realm } from './realm';
import { nativeModule } from './standIns';

export type View = {
  tag: number;
  name: string;
  props: Record<string, unknown>;
  children: View[];
};

type Measured = (...box: number[]) => void;

export const SCREEN = { x: 0, y: 0, width: 360, height: 780 };
export const SAFE_AREA = { frame: SCREEN, insets: { top: 24, right: 0, bottom: 24, left: 0 } };
const ROW_HEIGHT = 60;
const STATION_SHEET_HEIGHT = 380;

export const isMarker = ({ name }: View): boolean => /^RNMaps\w*Marker$/.test(name);
const isMap = ({ name }: View): boolean => /^RNMaps\w*MapView$/.test(name);

/** A guess from the view's own style: its set size, the screen if it stretches, or else one row. */
function boxOf({ props }: View): typeof SCREEN {
  const width = typeof props.width === 'number' ? props.width : SCREEN.width;
  const box = (height: number): typeof SCREEN => ({ x: 0, y: 0, width, height });
  if (typeof props.height === 'number') return box(props.height);
  if (props.testID === 'station-sheet') return box(STATION_SHEET_HEIGHT);
  const stretches = props.flex || props.flexGrow || (props.top === 0 && props.bottom === 0);
  return box(stretches ? SCREEN.height : ROW_HEIGHT);
}

/** React holds a view by a handle. As on a phone it is empty, so no library can copy the tree. */
type Handle = object;

export class Views {
  /** How many native views have been made. */
  created = 0;
  private roots: View[] = [];
  private readonly byHandle = new WeakMap<Handle, View>();
  private readonly fibers = new Map<number, unknown>();
  private readonly unannounced: View[] = [];
  private dispatch?: (fiber: unknown, type: string, event: object) => void;

  constructor(private readonly realm: Realm) {}

  private handleFor(view: View): Handle {
    const handle = this.realm.copy({});
    this.byHandle.set(handle, view);
    return handle;
  }

  private viewOf(handle: Handle): View {
    return this.byHandle.get(handle) as View;
  }

  /** Every view, parents first, without those under a view that `enters` refuses. */
  all(enters: (view: View) => boolean = () => true, from = this.roots): View[] {
    const found: View[] = [];
    const visit = (view: View): void => {
      if (!enters(view)) return;
      found.push(view);
      view.children.forEach(visit);
    };
    from.forEach(visit);
    return found;
  }

  fire({ tag }: View, type: string, event: object = {}): void {
    this.dispatch?.(this.fibers.get(tag), type, this.realm.copy({ target: tag, ...event }));
  }

  /** Sends new views the events that a phone sends once it has drawn them. */
  announceNewViews(): void {
    for (const view of this.unannounced.splice(0)) {
      if (view.name === 'RNCSafeAreaProvider') this.fire(view, 'topInsetsChange', SAFE_AREA);
      if (view.props.onLayout) this.fire(view, 'topLayout', { layout: boxOf(view) });
      if (isMap(view)) this.fire(view, 'topMapReady');
    }
  }

  readonly measurements = {
    getBoundingClientRect: (handle: Handle): number[] => Object.values(boxOf(this.viewOf(handle))),
    measure: (handle: Handle, done: Measured): void =>
      done(...this.measurements.getBoundingClientRect(handle), 0, 0),
    measureInWindow: (handle: Handle, done: Measured): void =>
      done(...this.measurements.getBoundingClientRect(handle)),
    measureLayout: (handle: Handle, _parent: Handle, _fail: unknown, done: Measured): void =>
      done(...this.measurements.getBoundingClientRect(handle)),
  };

  /** The `nativeFabricUIManager` global. */
  uiManager(): object {
    const clone = (handle: Handle, props: object, children: View[]): Handle => {
      const view = this.viewOf(handle);
      return this.handleFor({ ...view, props: { ...view.props, ...props }, children });
    };
    return nativeModule({
      ...this.measurements,
      createNode: (tag: number, name: string, _root: number, props: object, fiber: unknown) => {
        this.created++;
        this.fibers.set(tag, fiber);
        const view = { tag, name, props: { ...props }, children: [] };
        this.unannounced.push(view);
        return this.handleFor(view);
      },
      cloneNodeWithNewProps: (handle: Handle, props: object) =>
        clone(handle, props, [...this.viewOf(handle).children]),
      cloneNodeWithNewChildren: (handle: Handle) => clone(handle, {}, []),
      cloneNodeWithNewChildrenAndProps: (handle: Handle, props: object) => clone(handle, props, []),
      appendChild: (parent: Handle, child: Handle) =>
        this.viewOf(parent).children.push(this.viewOf(child)),
      createChildSet: () => [],
      appendChildToSet: (set: View[], child: Handle) => set.push(this.viewOf(child)),
      completeRoot: (_root: number, set: View[]) => (this.roots = set),
      registerEventHandler: (dispatch: Views['dispatch']) => (this.dispatch = dispatch),
      unstable_DiscreteEventPriority: 1,
      unstable_DefaultEventPriority: 2,
      unstable_getCurrentEventPriority: () => 2,
    });
  }
}
