import type { Bundle } from './bundles';
import { Clock } from './clock';
import type { Device } from './device';
import { nativeGlobals } from './nativeGlobals';
import { networkState } from './reactNativeModules';
import { Realm } from './realm';
import { isMarker, Views, type View } from './views';

const FIRST_LAUNCH = Date.parse('2027-01-05T14:05:00+09:00');
/** Longer than a reply and a sheet's slide together. */
const SETTLE_MS = 900;
/** New views are measured this often. */
const LAYOUT_MS = 50;
const TOUCH_MS = 40;

/** Leaves out closed tabs and spare markers. Other views may be fading in on the native side. */
const isShown = (view: View): boolean => {
  const { display, opacity, pointerEvents } = view.props;
  return display !== 'none' && !(opacity === 0 && (isMarker(view) || pointerEvents === 'none'));
};
const takesTouches = (view: View): boolean => isShown(view) && view.props.pointerEvents !== 'none';

/** One run of a release bundle, from its launch. Its methods are what a driver does and sees. */
export class App {
  readonly realm = new Realm(() => this.launchTime + this.clock.now);
  readonly views = new Views(this.realm);
  // A phone treats an error in a timer as fatal.
  private readonly clock = new Clock((error) =>
    this.realm.globals.ErrorUtils.reportFatalError(error),
  );

  constructor(
    private readonly bundle: Bundle,
    readonly device: Device,
    private readonly launchTime = FIRST_LAUNCH,
  ) {
    const { clock, views, realm, emit } = this;
    const native = { device, clock, views, realm, emit };
    Object.assign(realm.globals, nativeGlobals(native, bundle.appConfig));
  }

  private readonly emit = (name: string, event?: unknown): void =>
    this.realm.globals.__rctDeviceEventEmitter.emit(name, this.realm.copy(event));

  async launch(): Promise<this> {
    this.realm.evaluate(this.bundle.code);
    this.realm.evaluate(`RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {} })`);
    await this.wait();
    return this;
  }

  /** Only the device, with its storage, survives. */
  restart(): Promise<App> {
    return new App(this.bundle, this.device, this.launchTime + this.clock.now).launch();
  }

  async wait(ms = SETTLE_MS): Promise<void> {
    for (let left = ms; left > 0; left -= LAYOUT_MS) {
      await this.clock.advance(Math.min(left, LAYOUT_MS));
      this.views.announceNewViews();
    }
  }

  find(testID: string, enters = isShown): View | undefined {
    return this.views.all(enters).find(({ props }) => props.testID === testID);
  }

  get(testID: string, enters = isShown): View {
    const view = this.find(testID, enters);
    if (!view) throw new Error(`No ${testID} is on the screen, which reads: ${this.text()}`);
    return view;
  }

  testIDs(pattern: RegExp): string[] {
    const ids = this.views.all(isShown).map(({ props }) => String(props.testID));
    return ids.filter((id) => pattern.test(id));
  }

  /** The text within a view, or on the whole screen. */
  text(testID?: string): string {
    const views = this.views.all(isShown, testID ? [this.get(testID)] : undefined);
    return views.flatMap(({ name, props }) => (name === 'RCTRawText' ? props.text : [])).join(' ');
  }

  /** Puts a finger down and lifts it. With no layout, every control lies under the same point. */
  async touch(target: string | View): Promise<void> {
    const view = typeof target === 'string' ? this.get(target, takesTouches) : target;
    if (isMarker(view)) return this.views.fire(view, 'topPress', { action: 'marker-press' });
    const send = (type: string, isDown: boolean): void => {
      const point = { pageX: 10, pageY: 10, locationX: 10, locationY: 10 };
      const touch = { ...point, identifier: 0, target: view.tag, timestamp: this.clock.now };
      const touches = isDown ? [touch] : [];
      this.views.fire(view, type, { ...touch, touches, changedTouches: [touch] });
    };
    send('topTouchStart', true);
    await this.wait(TOUCH_MS);
    send('topTouchEnd', false);
  }

  /** Taps each in turn, and lets the app settle after each. */
  async tap(...targets: (string | View)[]): Promise<void> {
    for (const target of targets) {
      await this.touch(target);
      await this.wait();
    }
  }

  refreshControl(): View {
    const control = this.views.all(isShown).find(({ name }) => /Refresh/.test(name));
    if (!control) throw new Error('Nothing on the screen can be pulled to refresh.');
    return control;
  }

  pullToRefresh(): void {
    this.views.fire(this.refreshControl(), 'topRefresh');
  }

  pressBack(): Promise<void> {
    this.emit('hardwareBackPress');
    return this.wait();
  }

  setOnline(isOnline: boolean): Promise<void> {
    this.device.isOnline = isOnline;
    this.emit('netInfo.networkStatusDidChange', networkState(this.device));
    return this.wait();
  }
}
