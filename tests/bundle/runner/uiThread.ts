import { version } from 'react-native-worklets/package.json';

import { FRAME_MS } from './clock';
import { Realm } from './realm';
import { serializers, unpack } from './serializables';
import { nativeModule, type NativeSide } from './standIns';

export type Worklet = (...args: unknown[]) => unknown;

const UI_RUNTIME_KIND = 2;

/** Runs the bundle's own worklets in a second realm, as react-native-worklets does. */
export class UiThread {
  readonly realm: Realm;

  constructor(private readonly native: NativeSide) {
    const { clock } = native;
    this.realm = new Realm('worklets', native.realm.wallClock);
    const { globals } = this.realm;
    for (const [name, method] of Object.entries(serializers(this.realm, this.realm)))
      globals[`_${name}`] = method;
    // As in WorkletRuntimeDecorator.cpp.
    Object.assign(globals, {
      global: globals,
      _WORKLET: true,
      __RUNTIME_KIND: UI_RUNTIME_KIND,
      __RUNTIME_NAME: 'UI',
      __workletsModuleProxy: this.proxyFor(this.realm),
      _toString: String,
      performance: { now: () => clock.now },
      __nativeRequestAnimationFrame: (run: Worklet) =>
        this.schedule(() => run(clock.now), FRAME_MS),
    });
  }

  nativeModule(): object {
    const { realm } = this.native;
    return {
      installTurboModule: () => {
        realm.globals.__workletsModuleProxy = this.proxyFor(realm);
        realm.globals._WORKLETS_VERSION_CPP = version;
        this.realm.globals.__DEV__ = realm.globals.__DEV__;
        return true;
      },
    };
  }

  private schedule(job: () => unknown, ms = 0): void {
    this.native.clock.after(ms, () => {
      try {
        job();
        this.realm.globals.__callMicrotasks?.();
      } catch (error) {
        this.native.device.errors.push(`On the UI thread: ${(error as Error).stack}`);
      }
    });
  }

  /** The `__workletsModuleProxy` global of either thread. */
  private proxyFor(own: Realm): object {
    const { realm: main, clock } = this.native;
    const ui = this.realm;
    const run = (worklet: unknown): unknown => unpack<Worklet>(worklet, ui)();
    return nativeModule({
      ...serializers(own, ui),
      // Each unpacker comes as its code, its file and its source map.
      loadUnpackers: (...parts: string[]) =>
        parts.filter((_, at) => at % 3 === 0).forEach((code) => ui.evaluate(`(${code}\n)()`)),
      runOnUISync: (worklet: unknown) => unpack(run(worklet), own),
      runOnRuntimeSyncWithId: (_id: number, worklet: unknown) => unpack(run(worklet), own),
      scheduleOnUI: (worklets: unknown) =>
        this.schedule(() => unpack<Worklet[]>(worklets, ui).forEach((worklet) => worklet())),
      scheduleOnRuntimeWithId: (_id: number, worklet: unknown) => this.schedule(() => run(worklet)),
      scheduleOnRN: (callback: unknown, args: unknown) =>
        clock.after(0, () =>
          unpack<Worklet>(callback, main)(...(unpack<unknown[]>(args, main) ?? [])),
        ),
    });
  }
}
