import { withSettings, type Bundle } from './bundles';
import { Clock, FRAME_MS } from './clock';
import type { Device } from './device';
import { TOUCH_SLOP, type Finger } from './finger';
import { boxOf, centreOf, visibleBoxOf, type Box, type Point } from './geometry';
import { GestureHandlers } from './gestureHandlers';
import { startLayout } from './layout';
import { nativeGlobals } from './nativeGlobals';
import type { NativeMap } from './nativeMap';
import { paragraphOf, type Paragraph } from './paragraph';
import { networkState } from './reactNativeModules';
import { BUNDLE_FILE, Realm } from './realm';
import { Screen } from './screen';
import { axisOf, distanceIntoView } from './scrollViews';
import type { NativeSide } from './standIns';
import { isScrollView, isShown, lineage, textOf, type View } from './view';
import { ROOT_TAG, Views } from './views';

// Node has one time zone for all realms.
process.env.TZ = 'Asia/Seoul';

const FIRST_LAUNCH = Date.parse('2027-01-05T14:05:00+09:00');
/** Longer than a reply and a sheet's slide together. */
const SETTLE_MS = 900;
const TOUCH_MS = 40;
const DRAG_MS = 320;
const FLICK_MS = 96;

/** A testID, a view, or a point on the screen. A touch must be able to reach the first two. */
export type Target = string | View | Point;

/** One run of a bundle, from its launch. Its methods are what a driver does and sees. */
export class App {
  readonly realm = new Realm(BUNDLE_FILE, () => this.launchTime + this.clock.now);
  readonly views = new Views();
  readonly screen: Screen;
  // A phone treats an error in a timer as fatal.
  private readonly clock = new Clock((error) =>
    this.realm.globals.ErrorUtils.reportFatalError(error),
  );
  private readonly native: NativeSide;

  constructor(
    private readonly bundle: Bundle,
    readonly device: Device,
    private readonly launchTime = FIRST_LAUNCH,
  ) {
    const { clock, views, realm, emit } = this;
    const gestures = new GestureHandlers(views, device);
    this.native = { device, clock, views, gestures, realm, emit };
    this.screen = new Screen(this.native);
    Object.assign(realm.globals, nativeGlobals(this.native, bundle.appConfig));
  }

  /** Sends JavaScript a device event. */
  readonly emit = (name: string, event?: unknown): void =>
    this.realm.globals.__rctDeviceEventEmitter.emit(name, this.realm.copy(event));

  async launch(): Promise<this> {
    await startLayout(this.native);
    this.realm.evaluate(this.bundle.code);
    this.realm.evaluate(
      `RN$AppRegistry.runApplication('main', { rootTag: ${ROOT_TAG}, initialProps: {} })`,
    );
    await this.wait();
    return this;
  }

  /** Only the device, with its storage, survives. `settings` are laid over the build's. */
  restart(afterMs = 0, settings = {}): Promise<App> {
    const bundle = withSettings(this.bundle, settings);
    return new App(bundle, this.device, this.launchTime + this.clock.now + afterMs).launch();
  }

  wait(ms = SETTLE_MS): Promise<void> {
    return this.clock.advance(ms);
  }

  /** Waits a frame at a time. */
  async waitUntil(isDone: () => unknown, limitMs = SETTLE_MS): Promise<void> {
    for (let waited = 0; !isDone(); waited += FRAME_MS) {
      if (waited >= limitMs) throw new Error(`Still waiting after ${limitMs} ms for ${isDone}`);
      await this.wait(FRAME_MS);
    }
  }

  find(testID: string): View | undefined {
    return this.views.all(isShown).find(({ props }) => props.testID === testID);
  }

  get(target: string | View): View {
    const view = typeof target === 'string' ? this.find(target) : target;
    if (!view) throw new Error(`No ${target} is on the screen, which reads: ${this.text()}`);
    return view;
  }

  testIDs(pattern: RegExp): string[] {
    const ids = this.views.all(isShown).map(({ props }) => String(props.testID));
    return ids.filter((id) => pattern.test(id));
  }

  /** The text within a view, or on the whole screen. */
  text(target: string | View = this.views.root): string {
    return textOf(this.get(target));
  }

  box(target: string | View): Box {
    return boxOf(this.get(target));
  }

  /** The lines of a view that has `glyphs`. */
  paragraph(target: string | View): Paragraph {
    return paragraphOf(this.get(target), this.device.platform);
  }

  get map(): NativeMap {
    if (!this.screen.map) throw new Error(`No map is on the screen, which reads: ${this.text()}`);
    return this.screen.map;
  }

  /** What the map has drawn for a marker. */
  drawnText(marker: string | View): string {
    return this.map.drawnText(this.get(marker));
  }

  /** Where a finger lands on a target. It throws if the target is off screen or covered. */
  pointOn(target: Target): Point {
    return typeof target === 'object' && 'x' in target
      ? target
      : this.screen.aimAt(this.get(target));
  }

  /** Puts a finger down, for the test to move and lift. */
  press(target: Target): Finger {
    return this.screen.press(this.pointOn(target));
  }

  /** Puts a finger down and lifts it, and does not wait for what follows. */
  async touch(target: Target): Promise<void> {
    const finger = this.press(target);
    await this.wait(TOUCH_MS);
    await finger.lift();
  }

  /** Taps each in turn, and lets the app settle after each. */
  async tap(...targets: Target[]): Promise<void> {
    for (const target of targets) {
      await this.touch(target);
      await this.wait();
    }
  }

  /** Drags by each distance in turn, stops, and only then lets go. */
  async drag(from: Target, ...distances: Partial<Point>[]): Promise<void> {
    const finger = this.press(from);
    for (const distance of distances) await finger.moveBy(distance, DRAG_MS);
    await finger.moveBy({}, TOUCH_MS);
    await finger.lift();
    await this.wait();
  }

  /** Drags quickly, and lets go while moving. */
  async flick(from: Target, by: Partial<Point>): Promise<void> {
    const finger = this.press(from);
    await finger.moveBy(by, FLICK_MS);
    await finger.lift();
    await this.wait();
  }

  /** Drags the list around a view, if any of the view lies outside that list. */
  async scrollTo(target: string | View): Promise<void> {
    const view = this.get(target);
    const list = lineage(view.parent).find(isScrollView);
    const window = list && visibleBoxOf(list);
    if (!window) return;
    const axis = axisOf(list);
    const distance = distanceIntoView(boxOf(view), window, axis);
    if (distance === 0) return;
    // The list follows only once the finger has clearly moved.
    const runUp = Math.sign(distance) * TOUCH_SLOP[this.device.platform];
    await this.drag(centreOf(window), { [axis]: runUp }, { [axis]: distance });
  }

  /** Like `tap`, but first scrolls to each. */
  async scrollAndTap(...testIDs: string[]): Promise<void> {
    for (const testID of testIDs) {
      await this.scrollTo(testID);
      await this.tap(testID);
    }
  }

  /** Taps a field and replaces its text. No keyboard appears. */
  async type(testID: string, text: string): Promise<void> {
    const field = this.get(testID);
    await this.touch(field);
    const eventCount = Number(field.props.mostRecentEventCount ?? 0) + 1;
    this.views.animate([[field, { text }]]);
    this.views.fire(field, 'topFocus');
    this.views.fire(field, 'topChange', { text, eventCount });
    await this.wait();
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

  setColourScheme(colorScheme: Device['colourScheme']): Promise<void> {
    this.device.colourScheme = colorScheme;
    this.emit('appearanceChanged', { colorScheme });
    return this.wait();
  }

  setReducedMotion(isReduced: boolean): Promise<void> {
    this.device.reducesMotion = isReduced;
    const event = { android: 'reduceMotionDidChange', ios: 'reduceMotionChanged' };
    this.emit(event[this.device.platform], isReduced);
    return this.wait();
  }
}
